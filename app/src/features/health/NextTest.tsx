import { plural, t } from '@lingui/core/macro';
import CalendarClock from 'lucide/dist/esm/icons/calendar-clock.mjs';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { TEST_INTERVALS } from '@/domain/clinic/tests';
import type { TestInterval } from '@/domain/clinic/tests';
import type { Day, Test } from '@/domain/records';
import { dayOf, shiftDay, shiftMonths, startOn } from '@/domain/time';
import { setPreference } from '@/journal/preferences';
import { Choices } from '@/ui/Choices';
import { formatDay } from '@/ui/dates';
import { Group } from '@/ui/Group';
import { Row } from '@/ui/Row';
import { Sheet } from '@/ui/Sheet';
import { AddToCalendarRow } from '@/toolkit/AddToCalendarRow';
import { useAttempt } from '@/toolkit/useAttempt';
import { useJournal, usePreferences } from '@/toolkit/useJournal';
import { useNow } from '@/toolkit/useNow';

const intervalName = (months: TestInterval | null): string =>
  months ? plural(months, { one: 'Every month', other: 'Every # months' }) : t`No interval`;

function dueLine(due: Day, today: Day): string {
  const day = formatDay(due);
  if (due === today) return t`Next test due today`;
  return due > today ? t`Next test due ${day}` : t`A test was due ${day}`;
}

/** The interval that the owner tests at, if any, and the day that follows from it. */
export function NextTest({ last }: { last: Test }): ReactNode {
  const journal = useJournal();
  const attempt = useAttempt();
  const today = dayOf(useNow());
  const { testInterval } = usePreferences();
  const [choosing, setChoosing] = useState(false);
  const due = testInterval && shiftMonths(last.day, testInterval);
  const question = t`How often do you test?`;

  function choose(chosen: string): void {
    setChoosing(false);
    const months = TEST_INTERVALS.find((interval) => String(interval) === chosen) ?? null;
    void attempt(() => setPreference(journal, 'testInterval', months, Date.now()));
  }

  return (
    <>
      <Group>
        <Row
          icon={CalendarClock}
          title={due ? dueLine(due, today) : question}
          detail={due ? intervalName(testInterval) : undefined}
          onPress={() => setChoosing(true)}
        />
        {due && (
          <AddToCalendarRow
            event={{ id: last.id, ...startOn(due > today ? due : shiftDay(today, 1), null) }}
          />
        )}
      </Group>
      {choosing && (
        <Sheet title={question} onClose={() => setChoosing(false)}>
          <Choices
            question={question}
            titled={false}
            options={[null, ...TEST_INTERVALS].map((months) => ({
              value: String(months),
              label: intervalName(months),
            }))}
            value={String(testInterval)}
            onChange={choose}
          />
        </Sheet>
      )}
    </>
  );
}
