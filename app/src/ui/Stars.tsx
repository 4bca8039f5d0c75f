import { t } from '@lingui/core/macro';
import { memo } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { formatNumber } from '@/wording/numbers';
import { Box, useTouchable } from './elements';
import { Field } from './Field';
import type { FieldProps } from './Field';
import { Path, Svg } from './svg';
import { useColors } from './theme';
import { radius, TARGET } from './tokens';
import { useSteady } from './useSteady';

const SCORES = [1, 2, 3, 4, 5];
const BOX = 24;

/** The outline of the star in the nth box of a row. */
function starPath(box: number): string {
  const corners = Array.from({ length: 10 }, (_, corner) => {
    const reach = corner % 2 ? 4.9 : 10;
    const angle = (corner * Math.PI) / 5;
    return `${(box * BOX + 12 + reach * Math.sin(angle)).toFixed(2)} ${(12.8 - reach * Math.cos(angle)).toFixed(2)}`;
  });
  return `M${corners.join('L')}Z`;
}

const PATHS = SCORES.map((_, box) => starPath(box));

/** A score out of five, drawn as one picture because a long list shows many. */
export const Stars = memo(function Stars({ value, size = 15 }: { value: number; size?: number }): ReactNode {
  const { accent, line } = useColors();
  const filled = Math.round(value);
  const score = formatNumber(value, Number.isInteger(value) ? 0 : 1);
  return (
    <Box accessible role="img" aria-label={t`${score} of 5 stars`}>
      <Svg
        width={size * 5}
        height={size}
        viewBox={`0 0 ${BOX * 5} ${BOX}`}
        strokeWidth={2}
        strokeLinejoin="round"
      >
        <Path d={PATHS.slice(0, filled).join('')} fill={accent} stroke={accent} />
        {filled < 5 && <Path d={PATHS.slice(filled).join('')} fill={line} stroke={line} />}
      </Svg>
    </Box>
  );
});

interface StarProps {
  label: string;
  score: number;
  lit: boolean;
  checked: boolean;
  choose: (score: number) => void;
}

const Star = memo(function Star({ label, score, lit, checked, choose }: StarProps): ReactNode {
  const { accent, outline } = useColors();
  return useTouchable({
    role: 'radio',
    'aria-label': `${label} ${score}`,
    'aria-checked': checked,
    onPress: () => choose(score),
    style: styles.star,
    children: (
      <Svg width={34} height={34} viewBox={`0 0 ${BOX} ${BOX}`} strokeWidth={1.3} strokeLinejoin="round">
        <Path d={PATHS[0]} fill={lit ? accent : 'none'} stroke={lit ? accent : outline} />
      </Svg>
    ),
  });
});

interface StarsFieldProps extends FieldProps {
  value: number | null;
  onChange: (value: number) => void;
}

export function StarsField({ value, onChange, ...field }: StarsFieldProps): ReactNode {
  const choose = useSteady(onChange);
  return (
    <Field {...field} style={styles.field}>
      <Box role="radiogroup" aria-label={field.label} style={styles.row}>
        {SCORES.map((score) => (
          <Star
            key={score}
            label={field.label}
            score={score}
            lit={score <= (value ?? 0)}
            checked={score === value}
            choose={choose}
          />
        ))}
      </Box>
    </Field>
  );
}

const styles = StyleSheet.create({
  // The label and the stars share a line where there is room.
  field: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 0,
  },
  row: { flexDirection: 'row' },
  star: {
    width: TARGET,
    height: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sm,
  },
});
