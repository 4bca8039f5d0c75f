import { memo } from 'react';
import type { ReactNode } from 'react';
import { Box, useTouchable } from './elements';
import { Text } from './Text';
import { makeStyles } from './theme';
import { radius, space, TARGET } from './tokens';
import { useSteady } from './useSteady';

export interface Option<T> {
  value: T;
  label: string;
  /** Before the label. */
  leading?: ReactNode;
}

interface Props<T> {
  label: string;
  options: readonly Option<T>[];
  value: T;
  onChange: (value: T) => void;
  /** Radios for a form's value, buttons for switching a view. */
  role?: 'radio' | 'button';
}

interface SegmentProps extends Omit<Option<never>, 'value'> {
  at: number;
  role: 'radio' | 'button';
  chosen: boolean;
  choose: (at: number) => void;
}

const Segment = memo(function Segment({ label, leading, at, role, chosen, choose }: SegmentProps): ReactNode {
  const styles = useStyles();
  return useTouchable({
    role,
    'aria-label': label,
    ...(role === 'radio' ? { 'aria-checked': chosen } : { pressed: chosen }),
    onPress: () => choose(at),
    style: [styles.segment, chosen && styles.chosen],
    children: (
      <>
        {leading}
        <Text variant="detail" strong color={chosen ? 'text' : 'muted'} centered style={styles.label}>
          {label}
        </Text>
      </>
    ),
  });
});

export function Segmented<T>({ label, options, value, onChange, role = 'radio' }: Props<T>): ReactNode {
  const choose = useSteady((at: number) => onChange(options[at]!.value));
  return (
    <Box role={role === 'radio' ? 'radiogroup' : 'group'} aria-label={label} style={useStyles().track}>
      {options.map(({ value: own, ...option }, at) => (
        <Segment key={option.label} {...option} at={at} role={role} chosen={own === value} choose={choose} />
      ))}
    </Box>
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
