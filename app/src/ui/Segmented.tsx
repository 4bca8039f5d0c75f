import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import type { IconShape } from './Icon';
import type { ColorName } from './palettes';
import { Text } from './Text';
import { makeStyles } from './theme';
import { radius, space, TARGET } from './tokens';
import { Touchable } from './Touchable';

export interface Option<T> {
  value: T;
  label: string;
  icon?: IconShape;
  /** The icon's colour while it is chosen. */
  color?: ColorName;
}

interface Props<T> {
  label: string;
  options: readonly Option<T>[];
  value: T;
  onChange: (value: T) => void;
  /** Radios for a form's value, buttons for switching a view. */
  role?: 'radio' | 'button';
}

export function Segmented<T>({ label, options, value, onChange, role = 'radio' }: Props<T>): ReactNode {
  const styles = useStyles();
  return (
    <View role={role === 'radio' ? 'radiogroup' : 'group'} aria-label={label} style={styles.track}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.label}
            role={role}
            aria-label={option.label}
            {...(role === 'radio' ? { 'aria-checked': chosen } : { pressed: chosen })}
            onPress={() => onChange(option.value)}
            style={[styles.segment, chosen && styles.chosen]}
          >
            {option.icon && <Icon shape={option.icon} size={17} color={chosen ? option.color : 'muted'} />}
            <Text variant="detail" strong color={chosen ? 'text' : 'muted'} centered style={styles.label}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: radius.md, backgroundColor: colors.fill },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: TARGET,
    maxWidth: '100%',
    minHeight: TARGET,
    paddingHorizontal: space.sm,
    borderRadius: radius.md,
    borderWidth: 3,
    borderColor: colors.fill,
  },
  chosen: { backgroundColor: colors.raised },
  label: { flexShrink: 1, minWidth: 0 },
}));
