import type { ReactNode, Ref } from 'react';
import { Platform, TextInput } from 'react-native';
import type { TextInputProps } from 'react-native';
import { Field } from './Field';
import type { FieldProps } from './Field';
import { makeStyles, useColors, useScheme } from './theme';
import { radius, space, TARGET, typeScale } from './tokens';

interface InputProps extends TextInputProps {
  label: string;
  wrong?: boolean;
  ref?: Ref<TextInput>;
}

/** A text box with a name and no visible label. */
export function Input({ label, wrong, style, ...rest }: InputProps): ReactNode {
  const styles = useInputStyles();
  const colors = useColors();
  return (
    <TextInput
      aria-label={label}
      aria-invalid={wrong}
      // Else the browser or the phone would keep what was typed, and offer it outside the lock.
      autoComplete="off"
      importantForAutofill="no"
      spellCheck={false}
      keyboardAppearance={useScheme()}
      placeholderTextColor={colors.muted}
      // Android paints a selection in this very colour, where iOS thins it.
      selectionColor={Platform.OS === 'android' ? `${colors.accent}4D` : colors.accent}
      cursorColor={colors.accent}
      selectionHandleColor={colors.accent}
      {...rest}
      style={[styles.box, styles.text, rest.multiline && styles.multiline, wrong && styles.wrong, style]}
    />
  );
}

export function TextField({ label, problem, hint, ...rest }: FieldProps & InputProps): ReactNode {
  return (
    <Field label={label} problem={problem} hint={hint}>
      <Input label={label} wrong={Boolean(problem)} {...rest} />
    </Field>
  );
}

export const useInputStyles = makeStyles((colors) => ({
  box: {
    minHeight: TARGET + 2,
    minWidth: 0,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.sm + 2,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.ground,
  },
  // A line height pushes the text of an iOS input off centre.
  text: { fontSize: typeScale.body.fontSize, color: colors.text },
  multiline: { minHeight: 104, paddingTop: space.md, textAlignVertical: 'top' },
  wrong: { borderColor: colors.danger },
}));
