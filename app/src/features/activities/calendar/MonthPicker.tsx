import { t } from '@lingui/core/macro';
import ChevronLeft from 'lucide/dist/esm/icons/chevron-left.mjs';
import ChevronRight from 'lucide/dist/esm/icons/chevron-right.mjs';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { shiftMonth } from '@/domain/calendar';
import type { Month } from '@/domain/calendar';
import { Button, IconButton } from '@/ui/Button';
import { formatDay } from '@/ui/dates';
import { Box } from '@/ui/elements';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { space } from '@/ui/tokens';

interface Props {
  month: Month;
  onPick: (month: Month) => void;
  onClose: () => void;
}

export function MonthPicker({ month, onPick, onClose }: Props): ReactNode {
  const [year, setYear] = useState(Number(month.slice(0, 4)));
  const months = Array.from({ length: 12 }, (_, index) => shiftMonth(`${year}-01`, index));
  return (
    <Sheet title={t`Go to a month`} onClose={onClose}>
      <Box style={styles.year}>
        <IconButton
          label={t`Previous year`}
          icon={ChevronLeft}
          disabled={year <= 1970}
          onPress={() => setYear(year - 1)}
        />
        <Text variant="headline" aria-live="polite">
          {year}
        </Text>
        <IconButton label={t`Next year`} icon={ChevronRight} onPress={() => setYear(year + 1)} />
      </Box>
      <Box style={styles.months}>
        {months.map((each) => (
          <Button
            key={each}
            label={formatDay(`${each}-01`, 'month')}
            look={each === month ? 'primary' : 'neutral'}
            onPress={() => onPick(each)}
            style={styles.month}
          />
        ))}
      </Box>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  year: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  months: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  month: { flexGrow: 1, flexBasis: '30%', minWidth: 'auto' },
});
