import { plural, t } from '@lingui/core/macro';
import { memo } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { driftOf, FEWEST_FOR_DRIFT } from '@/domain/drift';
import { STEADY_STARS } from '@/domain/trends/trendNote';
import { MOST_RATINGS } from '@/journal/contacts/story';
import type { DatedRating } from '@/journal/contacts/story';
import { formatDay } from '@/ui/dates';
import { Box } from '@/ui/elements';
import { Group } from '@/ui/Group';
import { Path, Svg } from '@/ui/svg';
import { Text } from '@/ui/Text';
import { useColors } from '@/ui/theme';
import { space } from '@/ui/tokens';
import { formatNumber } from '@/wording/numbers';

const STARS = [5, 4, 3, 2, 1];
const STEP = 20;
const HEIGHT = STARS.length * STEP;
// The drawing is stretched to the screen's width, so nothing has to be measured first.
const WIDTH = 300;
const INSET = 5;
const STROKE = {
  fill: 'none',
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
  vectorEffect: 'non-scaling-stroke',
} as const;
/** More would run together. */
const MOST_DOTS = 40;

const yOf = (stars: number): string => ((5.5 - stars) * STEP).toFixed(1);

const pointsOf = (values: number[]): string[] =>
  values.map(
    (value, at) => `${(INSET + (at * (WIDTH - 2 * INSET)) / (values.length - 1)).toFixed(1)} ${yOf(value)}`,
  );

const pathOf = (lines: string[][]): string => lines.map((points) => 'M' + points.join('L')).join('');

// A dot is a line of almost no length, with round ends.
const dotsOf = (values: number[]): string => pathOf(pointsOf(values).map((point) => [`${point}v.01`]));

const GRID = pathOf(STARS.map((stars) => [0, WIDTH].map((x) => `${x} ${yOf(stars)}`)));

function summaryOf(drift: number[]): string {
  const [first, latest] = [formatNumber(drift[0]!, 1), formatNumber(drift.at(-1)!, 1)];
  return Math.max(...drift) - Math.min(...drift) <= STEADY_STARS
    ? t({ message: `Steady at about ${latest}`, comment: 'A rating out of 5' })
    : t({ message: `About ${first} earlier, and ${latest} lately`, comment: 'Ratings out of 5' });
}

/** The drift of a person's overall ratings as a line, with each rating as a faint dot. */
export const RatingsOverTime = memo(function RatingsOverTime({
  ratings,
}: {
  ratings: DatedRating[];
}): ReactNode {
  const { accent, line, outline } = useColors();
  if (ratings.length < FEWEST_FOR_DRIFT) return null;
  const drawn = ratings.slice(-MOST_RATINGS);
  const stars = drawn.map(({ overall }) => overall);
  const drift = driftOf(stars);
  const [from, to] = [formatDay(drawn[0]!.day), formatDay(drawn.at(-1)!.day)];
  const each = stars.join(', ');
  const count = drawn.length;
  return (
    <Group
      title={t`Ratings over time`}
      footer={
        count < ratings.length
          ? plural(count, { one: 'The latest # rating is drawn.', other: 'The latest # ratings are drawn.' })
          : undefined
      }
    >
      <Box style={styles.chart}>
        <Text strong>{summaryOf(drift)}</Text>
        <Box
          accessible
          role="img"
          aria-label={t`Overall ratings from ${from} to ${to}: ${each}`}
          style={styles.plot}
        >
          <Text color="muted" allowFontScaling={false} style={styles.ticks}>
            {STARS.map((each) => formatNumber(each)).join('\n')}
          </Text>
          <Box style={styles.area}>
            <Svg width="100%" height={HEIGHT} viewBox={`0 0 ${WIDTH} ${HEIGHT}`} preserveAspectRatio="none">
              <Path d={GRID} {...STROKE} stroke={line} />
              {count <= MOST_DOTS && (
                <Path d={dotsOf(stars)} {...STROKE} stroke={outline} strokeOpacity={0.5} strokeWidth={6} />
              )}
              <Path d={pathOf([pointsOf(drift)])} {...STROKE} stroke={accent} strokeWidth={3} />
            </Svg>
          </Box>
        </Box>
        <Box style={styles.ends}>
          <Text variant="caption" color="muted">
            {from}
          </Text>
          <Text variant="caption" color="muted">
            {to}
          </Text>
        </Box>
      </Box>
    </Group>
  );
});

const styles = StyleSheet.create({
  chart: { gap: space.xs, paddingHorizontal: space.lg, paddingVertical: space.md },
  plot: { flexDirection: 'row' },
  // The axis keeps its size, to stay level with its lines.
  ticks: { width: space.lg, fontSize: 11, lineHeight: STEP },
  area: { flex: 1, overflow: 'hidden' },
  ends: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', paddingLeft: space.lg },
});
