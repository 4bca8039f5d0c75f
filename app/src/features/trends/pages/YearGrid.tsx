import { plural } from '@lingui/core/macro';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KINDS } from '@/domain/records';
import { kindsIn } from '@/domain/trends/year';
import type { Month } from '@/domain/trends/year';
import type { Scope } from '@/journal/trends/scope';
import type { Year } from '@/journal/trends/year';
import { useShowEntries } from '@/parts/activity/selection';
import { KindDot } from '@/parts/activity/kinds';
import { joined } from '@/parts/activity/wording';
import { formatDay } from '@/ui/dates';
import { Box } from '@/ui/elements';
import { Group } from '@/ui/Group';
import { Path, Svg } from '@/ui/svg';
import { Text } from '@/ui/Text';
import { useColors } from '@/ui/theme';
import { radius, space } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';
import { kindName } from '@/wording/activities';
import { dayShapes } from '../drawing/paths';

const CELL = 10;

function MonthGrid({
  month: { from, to, cells, dates, sex },
  scope,
}: {
  month: Month;
  scope: Scope;
}): ReactNode {
  const colors = useColors();
  const showEntries = useShowEntries();
  // German shortens a month otherwise beside a year, and a name must hold the word that is shown.
  const name = formatDay(from, 'month');
  return (
    <Touchable
      aria-label={joined(
        `${name} ${from.slice(0, 4)}`,
        plural(dates, { one: '# date', other: '# dates' }),
        plural(sex, { one: 'Sex # time', other: 'Sex # times' }),
      )}
      onPress={() => showEntries(formatDay(from, 'monthAndYear'), { ...scope, from, to })}
      style={styles.month}
    >
      <Text variant="caption" color="muted" strong>
        {name}
      </Text>
      <Box style={styles.days}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${7 * CELL} ${6 * CELL}`}>
          {[null, ...KINDS].map((kind) => (
            <Path key={kind} d={dayShapes(cells, kind, CELL)} fill={colors[kind ?? 'line']} />
          ))}
        </Svg>
      </Box>
    </Touchable>
  );
}

/** A cell for each day. A month opens its entries. */
export function YearGrid({ year: { months, scope } }: { year: Year }): ReactNode {
  return (
    <Group>
      <Box style={styles.months}>
        {months.map((month) => (
          <MonthGrid key={month.from} month={month} scope={scope} />
        ))}
      </Box>
      <Box style={styles.legend}>
        {kindsIn(months).map((kind) => (
          <Box key={kind} style={styles.key}>
            <KindDot kind={kind} />
            <Text variant="caption" color="muted">
              {kindName(kind)}
            </Text>
          </Box>
        ))}
      </Box>
    </Group>
  );
}

const styles = StyleSheet.create({
  months: { flexDirection: 'row', flexWrap: 'wrap', padding: space.sm },
  month: { width: '25%', gap: 2, padding: 6, borderRadius: radius.sm },
  days: { aspectRatio: 7 / 6 },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.lg,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  key: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
