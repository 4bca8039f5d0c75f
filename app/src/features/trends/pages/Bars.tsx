import type { ReactNode } from 'react';
import type { ActivityFilter } from '@/journal/activities/filter';
import { useShowEntries } from '@/parts/activity/selection';
import { Box } from '@/ui/elements';
import { Group } from '@/ui/Group';
import { Text } from '@/ui/Text';
import { makeStyles } from '@/ui/theme';
import { radius, space, TARGET } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';
import { useFirstFew } from '@/ui/useFirstFew';

export interface Bar {
  name: string;
  detail?: string;
  value: string;
  /** Its length, from 0 to 1. */
  share: number;
  color: 'date' | 'sex' | 'accent' | 'outline';
  /** Those behind it. Null when there are none. */
  entries: ActivityFilter | null;
}

/** In characters. A longer value, such as a sum of money, takes room from the bars. */
const SHORT_VALUE = 5;

function BarRow({ name, detail, value, share, color, entries, wide }: Bar & { wide: boolean }): ReactNode {
  const styles = useStyles();
  const showEntries = useShowEntries();
  const content = (
    <>
      <Box style={styles.name}>
        <Text variant="detail">{name}</Text>
        {detail ? (
          <Text variant="caption" color="muted">
            {detail}
          </Text>
        ) : null}
      </Box>
      <Box style={[styles.track, wide && styles.shortTrack]}>
        <Box style={[styles.bar, styles[color], { width: `${100 * share}%` }]} />
      </Box>
      <Text
        variant="detail"
        strong
        color={entries ? 'text' : 'muted'}
        style={[styles.value, wide && styles.wideValue]}
      >
        {value}
      </Text>
    </>
  );
  return entries ? (
    <Touchable onPress={() => showEntries(name, entries)} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <Box accessible style={styles.row}>
      {content}
    </Box>
  );
}

interface Props<T> {
  title: string;
  footer?: string;
  items: readonly T[];
  /** Called only for those that are shown. */
  barOf: (item: T) => Bar;
  atFirst?: number;
}

/** A group of rows with a bar each, or nothing if it has none. */
export function Bars<T>({ title, footer, items, barOf, atFirst = 8 }: Props<T>): ReactNode {
  const styles = useStyles();
  const [shown, more] = useFirstFew(items, atFirst);
  if (items.length === 0) return null;
  const bars = shown.map(barOf);
  const wide = bars.some(({ value }) => value.length > SHORT_VALUE);
  return (
    <Group title={title} footer={footer}>
      <Box style={styles.rows}>
        {bars.map((bar, index) => (
          <BarRow key={index} {...bar} wide={wide} />
        ))}
      </Box>
      {more}
    </Group>
  );
}

const useStyles = makeStyles((colors) => ({
  rows: { paddingVertical: space.xs },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: space.md,
    minHeight: TARGET,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.md,
  },
  name: { minWidth: '42%', maxWidth: '100%', flex: 1 },
  // One length in every row, so that the bars can be compared.
  track: { width: '30%', borderRadius: radius.full, backgroundColor: colors.fill },
  bar: { height: 8, borderRadius: radius.full },
  value: { minWidth: '16%', textAlign: 'right', fontVariant: ['tabular-nums'] },
  shortTrack: { width: '20%' },
  wideValue: { minWidth: '26%' },
  date: { backgroundColor: colors.date },
  sex: { backgroundColor: colors.sex },
  accent: { backgroundColor: colors.accent },
  outline: { backgroundColor: colors.outline },
}));
