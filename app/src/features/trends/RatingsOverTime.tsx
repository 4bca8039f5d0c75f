import { useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { readLatestRatings } from '@/journal/trends/ratings';
import type { DatedRating } from '@/journal/trends/ratings';
import { formatDay } from '@/ui/dates';
import { Group } from '@/ui/Group';
import { Row } from '@/ui/Row';
import { Circle, Line, Polyline, Svg } from '@/ui/svg';
import { Text } from '@/ui/Text';
import { useColors } from '@/ui/theme';
import { space } from '@/ui/tokens';
import { ANSWER_NAMES } from '@/parts/activity/wording';
import { Loaded } from '@/toolkit/Loaded';
import { useJournalQuery } from '@/toolkit/useJournalQuery';

const MOST_POINTS = 40;
const STARS = [5, 4, 3, 2, 1];
const STEP = 22;
const INSET = 5;

function RatingsLine({ ratings }: { ratings: DatedRating[] }): ReactNode {
  const { accent, line } = useColors();
  const [width, setWidth] = useState(0);
  const [first, last] = [ratings[0]!, ratings.at(-1)!].map(({ day }) => formatDay(day));
  const yOf = (stars: number): number => (5.5 - stars) * STEP;
  const points = ratings.map(({ overall }, index) => ({
    x: INSET + (index * (width - 2 * INSET)) / (ratings.length - 1),
    y: yOf(overall),
  }));
  return (
    <View
      accessible
      role="img"
      aria-label={`Overall ratings from ${first} to ${last}: ${ratings.map(({ overall }) => overall).join(', ')}`}
      style={styles.chart}
    >
      <View style={styles.plot}>
        <View>
          {STARS.map((stars) => (
            <Text key={stars} color="muted" allowFontScaling={false} style={styles.tick}>
              {stars}
            </Text>
          ))}
        </View>
        <View style={styles.area} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
          {width > 0 && (
            <Svg width={width} height={STARS.length * STEP}>
              {STARS.map((stars) => (
                <Line key={stars} x1={0} x2={width} y1={yOf(stars)} y2={yOf(stars)} stroke={line} />
              ))}
              <Polyline
                points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
                fill="none"
                stroke={accent}
                strokeWidth={2}
                strokeLinejoin="round"
              />
              {points.map(({ x, y }) => (
                <Circle key={x} cx={x} cy={y} r={3.5} fill={accent} />
              ))}
            </Svg>
          )}
        </View>
      </View>
      <View style={styles.ends}>
        <Text variant="caption" color="muted">
          {first}
        </Text>
        <Text variant="caption" color="muted">
          {last}
        </Text>
      </View>
    </View>
  );
}

/** A profile's overall ratings in order, and the latest "would see again". Nothing, until there is a rating. */
export function RatingsOverTime({ contactId }: { contactId: string }): ReactNode {
  const query = useJournalQuery(readLatestRatings, [contactId, MOST_POINTS + 1]);
  if (query.isPending) return null;
  return (
    <Loaded query={query}>
      {(ratings) =>
        ratings.length > 0 && (
          <Group
            title="Ratings over time"
            footer={ratings.length > MOST_POINTS ? `The latest ${MOST_POINTS} are drawn.` : undefined}
          >
            {ratings.length > 1 && <RatingsLine ratings={ratings.slice(-MOST_POINTS)} />}
            {ratings
              .filter(({ seeAgain }) => seeAgain)
              .slice(-1)
              .map(({ day, seeAgain }) => (
                <Row
                  key={day}
                  title="Would see again"
                  value={ANSWER_NAMES[seeAgain!]}
                  detail={`After ${formatDay(day)}`}
                />
              ))}
          </Group>
        )
      }
    </Loaded>
  );
}

const styles = StyleSheet.create({
  chart: { padding: space.lg, paddingVertical: space.md },
  plot: { flexDirection: 'row' },
  // The axis keeps its size, to stay level with its lines.
  tick: { width: space.lg, fontSize: 11, lineHeight: STEP },
  area: { flex: 1, overflow: 'hidden' },
  ends: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', paddingLeft: space.lg },
});
