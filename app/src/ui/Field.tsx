import { createContext, use, useEffect, useEffectEvent, useRef } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { StyleProp, View, ViewStyle } from 'react-native';
import { Box } from './elements';
import { RevealContext } from './reveal';
import { Text } from './Text';

/** Changes each time that a form is refused, so that a problem which was there already is shown again. */
export const RefusalsContext = createContext(0);

export interface FieldProps {
  label: string;
  problem?: string;
  hint?: string;
}

interface Props extends FieldProps {
  /** The label and the control share a line where there is room. */
  inline?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A label above a control, and its problem or hint beneath. The control names itself. */
export function Field({ label, problem, hint, inline, style, children }: Props): ReactNode {
  const view = useRef<View>(null);
  const reveal = use(RevealContext);
  const wrong = Boolean(problem);
  const refusals = wrong ? use(RefusalsContext) : 0;
  const show = useEffectEvent(() => problem && view.current && reveal(view.current, problem));
  // Not when only its words change, as they may at each key.
  useEffect(() => {
    if (wrong) show();
  }, [wrong, refusals]);

  return (
    <Box ref={view} collapsable={false} style={[styles.field, inline && styles.inline, style]}>
      <Text variant="detail" color="muted" strong>
        {label}
      </Text>
      {children}
      {problem ? (
        // A browser reads an alert out when it is new.
        <Text key={`problem ${refusals}`} variant="detail" color="danger" role="alert" aria-live="assertive">
          {problem}
        </Text>
      ) : hint ? (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      ) : null}
    </Box>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  inline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
    rowGap: 2,
  },
});
