import { plural, t } from '@lingui/core/macro';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { LOOK_BACK_MONTHS } from '@/domain/clinic/lookBack';
import type { LookBack, LookBackPeriod } from '@/domain/clinic/lookBack';
import { checkPastDay } from '@/domain/clinic/tests';
import type { Day } from '@/domain/records';
import { setPreference } from '@/journal/preferences';
import { formatDay } from '@/ui/dates';
import { Box } from '@/ui/elements';
import { Field } from '@/ui/Field';
import { Segmented } from '@/ui/Segmented';
import { Text } from '@/ui/Text';
import { space } from '@/ui/tokens';
import { WhenInput } from '@/ui/WhenInput';
import { useAttempt } from '@/toolkit/useAttempt';
import { useJournal } from '@/toolkit/useJournal';
import { say } from '@/wording/problems';

function FirstDay({
  period,
  onChange,
}: {
  period: LookBackPeriod;
  onChange: (from: Day) => void;
}): ReactNode {
  // A browser reports each keystroke of a year, so what is typed is kept apart until it is a day.
  const [typed, setTyped] = useState(period.from);
  const problem = checkPastDay(typed, period.anchor);
  const latest = formatDay(period.anchor);
  const label = t`First day`;
  return (
    <Field
      label={label}
      problem={typed > period.anchor ? t`Choose ${latest} or an earlier day.` : say(problem)}
    >
      <WhenInput
        mode="date"
        label={label}
        value={typed}
        wrong={Boolean(problem)}
        onChange={(day) => {
          setTyped(day);
          if (!checkPastDay(day, period.anchor)) onChange(day);
        }}
      />
    </Field>
  );
}

interface Props {
  period: LookBackPeriod;
  /** Where the choice is kept, so that it outlasts a lock. */
  preference: 'clinicLookBack' | 'tellLookBack';
}

export function LookBackPicker({ period, preference }: Props): ReactNode {
  const journal = useJournal();
  const attempt = useAttempt();
  const { lookBack, from, lastTestDay } = period;
  const choose = (chosen: LookBack): void =>
    void attempt(() => setPreference(journal, preference, chosen, Date.now()));
  const fromADay = typeof lookBack === 'object';
  const sinceTest = preference === 'tellLookBack' ? t`Since the test before` : t`Since the last test`;
  const day = formatDay(from);

  return (
    <Box style={styles.picker}>
      <Segmented<LookBack>
        role="button"
        label={t`Look-back`}
        options={[
          ...LOOK_BACK_MONTHS.map((months) => ({
            value: months,
            label: plural(months, { one: '# month', other: '# months' }),
          })),
          ...(lastTestDay ? [{ value: 'lastTest' as const, label: sinceTest }] : []),
          { value: fromADay ? lookBack : { from }, label: t`From a day` },
        ]}
        value={lookBack}
        onChange={choose}
      />
      {fromADay && <FirstDay period={period} onChange={(from) => choose({ from })} />}
      <Text variant="caption" color="muted">
        {t`From ${day} to today. Your clinic decides how far to look back.`}
      </Text>
    </Box>
  );
}

const styles = StyleSheet.create({ picker: { gap: space.sm } });
