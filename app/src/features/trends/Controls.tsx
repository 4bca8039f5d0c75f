import { t } from '@lingui/core/macro';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TIMEFRAMES } from '@/domain/trends/timeframes';
import type { Timeframe } from '@/domain/trends/timeframes';
import { PersonFilter, TagFilter } from '@/parts/activity/filters';
import { Chips } from '@/ui/Chip';
import { Box } from '@/ui/elements';
import { Segmented } from '@/ui/Segmented';
import { space } from '@/ui/tokens';
import { useChoice } from './choices';

const shortNames = (): Record<Timeframe, string> => ({
  '1M': t({ message: '1M', comment: 'One month, in two or three letters' }),
  '3M': t({ message: '3M', comment: 'Three months, in two or three letters' }),
  '6M': t({ message: '6M', comment: 'Six months, in two or three letters' }),
  '1Y': t({ message: '1Y', comment: 'One year, in two or three letters' }),
  '2Y': t({ message: '2Y', comment: 'Two years, in two or three letters' }),
  All: t({ message: 'All', context: 'timeframe' }),
});

function Timeframes(): ReactNode {
  const [timeframe, choose] = useChoice('timeframe');
  const names = shortNames();
  const options = TIMEFRAMES.map((value) => ({ value, label: names[value] }));
  return (
    <Segmented role="button" label={t`Timeframe`} options={options} value={timeframe} onChange={choose} />
  );
}

/** `children` stand at the end of the row. */
export function Filters({ children }: { children?: ReactNode }): ReactNode {
  const [person, choosePerson] = useChoice('person');
  const [tagId, chooseTag] = useChoice('tagId');
  return (
    <Chips>
      <PersonFilter value={person} onChange={choosePerson} />
      <TagFilter value={tagId} onChange={chooseTag} />
      {children && <Box style={styles.end}>{children}</Box>}
    </Chips>
  );
}

export function Controls({ children }: { children?: ReactNode }): ReactNode {
  return (
    <Box style={styles.controls}>
      <Timeframes />
      <Filters>{children}</Filters>
    </Box>
  );
}

const styles = StyleSheet.create({
  controls: { gap: space.xs, marginBottom: -space.md },
  end: { marginLeft: 'auto', maxWidth: '100%' },
});
