import { t } from '@lingui/core/macro';
import ChevronLeft from 'lucide/dist/esm/icons/chevron-left.mjs';
import ChevronRight from 'lucide/dist/esm/icons/chevron-right.mjs';
import { memo, useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { dayOf } from '@/domain/time';
import { readYear } from '@/journal/trends/year';
import type { Year } from '@/journal/trends/year';
import { Loaded } from '@/toolkit/Loaded';
import { Page } from '@/toolkit/Page';
import { useJournalQuery } from '@/toolkit/useJournalQuery';
import { IconButton } from '@/ui/Button';
import { Box } from '@/ui/elements';
import { Group } from '@/ui/Group';
import { Text } from '@/ui/Text';
import { useColors } from '@/ui/theme';
import { space } from '@/ui/tokens';
import { useTrendsQuery } from '../choices';
import { Filters } from '../Controls';
import { ShareButton } from '../ShareButton';
import { Figures } from './Figures';
import { monthsName, yearFigures, yearName } from './yearFigures';
import { YearGrid } from './YearGrid';
import { yearPicture } from './yearPicture';

interface Props {
  year: Year;
  /** Null for the last twelve months, which come after this year. */
  onChoose: (year: number | null) => void;
}

const YearShown = memo(function YearShown({ year, onChoose }: Props) {
  const colors = useColors();
  const figures = yearFigures(year);
  const thisYear = Number(dayOf(year.scope.happenedBy).slice(0, 4));
  const place = year.year ?? thisYear + 1;
  return (
    <Box style={styles.page}>
      <Box style={styles.stepper}>
        <IconButton
          label={t`Previous year`}
          icon={ChevronLeft}
          disabled={place <= year.firstYear}
          onPress={() => onChoose(place - 1)}
        />
        <Box style={styles.heading} aria-live="polite">
          <Text variant="title" heading={2} centered>
            {yearName(year)}
          </Text>
          <Text variant="caption" color="muted" centered>
            {monthsName(year)}
          </Text>
        </Box>
        <IconButton
          label={t`Next year`}
          icon={ChevronRight}
          disabled={place > thisYear}
          onPress={() => onChoose(place < thisYear ? place + 1 : null)}
        />
      </Box>
      {figures.length > 0 && (
        <Group>
          <Figures of={yearName(year)} figures={figures} />
        </Group>
      )}
      <YearGrid year={year} />
      <ShareButton
        subject={t`My year`}
        hint={t`The picture has these figures and days, and no names.`}
        picture={figures.length ? () => yearPicture(year, colors) : undefined}
      />
    </Box>
  );
});

export function YearScreen(): ReactNode {
  const [wanted, setWanted] = useState<number | null>(null);
  const { weekStartsOn, filter } = useTrendsQuery();
  const query = useJournalQuery(readYear, [wanted, { weekStartsOn, filter }], { keepPrevious: true });
  return (
    <Page title={t`Your year`}>
      <Box style={styles.filters}>
        <Filters />
      </Box>
      <Loaded query={query}>{(year) => <YearShown year={year} onChoose={setWanted} />}</Loaded>
    </Page>
  );
}

const styles = StyleSheet.create({
  filters: { alignItems: 'center', marginTop: -space.sm, marginBottom: -space.md },
  page: { gap: space.md },
  stepper: { flexDirection: 'row', alignItems: 'center' },
  heading: { flex: 1 },
});
