import { t } from '@lingui/core/macro';
import ArrowUpDown from 'lucide/dist/esm/icons/arrow-up-down.mjs';
import ListFilter from 'lucide/dist/esm/icons/list-filter.mjs';
import { memo, useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { PeopleOrder } from '@/domain/people';
import type { Status } from '@/domain/records';
import { setPreference } from '@/journal/preferences';
import { useAttempt } from '@/toolkit/useAttempt';
import { useJournal } from '@/toolkit/useJournal';
import { Chip, Chips } from '@/ui/Chip';
import { Box } from '@/ui/elements';
import { MenuChip } from '@/ui/MenuChip';
import type { MenuOption } from '@/ui/MenuChip';
import { space } from '@/ui/tokens';
import { formatNumber } from '@/wording/numbers';
import { statusOptions } from '@/parts/person/statusOptions';
import { TidySheet } from './TidySheet';

const orders = (): MenuOption<PeopleOrder>[] => [
  { value: 'next', label: t`Who’s next`, detail: t`Plans first, then those you would see again` },
  { value: 'lastSeen', label: t`Last seen` },
  { value: 'rating', label: t`Rating` },
  { value: 'name', label: t`Name` },
];

interface Props {
  order: PeopleOrder;
  status: Status | null;
  /** How many could be tidied. */
  quiet: number;
  onStatus: (status: Status | null) => void;
}

export const PeopleControls = memo(function PeopleControls({
  order,
  status,
  quiet,
  onStatus,
}: Props): ReactNode {
  const journal = useJournal();
  const attempt = useAttempt();
  const [tidying, setTidying] = useState(false);
  return (
    <Box style={styles.controls}>
      <Chips>
        <MenuChip
          label={t`Sort by`}
          icon={ArrowUpDown}
          options={orders()}
          value={order}
          onChange={(value) => attempt(() => setPreference(journal, 'peopleOrder', value, Date.now()))}
        />
        <MenuChip
          label={t({ message: 'Show', comment: 'Which people are listed' })}
          icon={ListFilter}
          options={[{ value: null, label: t`Everyone` }, ...statusOptions()]}
          value={status}
          onChange={onStatus}
        />
        {quiet > 0 && (
          <Chip label={t`Tidy up`} detail={formatNumber(quiet)} onPress={() => setTidying(true)} />
        )}
      </Chips>
      {tidying && <TidySheet count={quiet} onClose={() => setTidying(false)} />}
    </Box>
  );
});

const styles = StyleSheet.create({ controls: { paddingHorizontal: space.lg, paddingBottom: space.sm } });
