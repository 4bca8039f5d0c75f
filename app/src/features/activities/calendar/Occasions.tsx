import { router } from 'expo-router';
import Cake from 'lucide/dist/esm/icons/cake.mjs';
import TestTube from 'lucide/dist/esm/icons/test-tube.mjs';
import type { ReactNode } from 'react';
import type { Day } from '@/domain/records';
import type { MonthMarks } from '@/journal/activities/month';
import { routes } from '@/toolkit/routes';
import { useDiscreet } from '@/toolkit/useJournal';
import { formatDay } from '@/ui/dates';
import { Group } from '@/ui/Group';
import { Row } from '@/ui/Row';
import { useFirstFew } from '@/ui/useFirstFew';
import { birthdayOf, healthTest } from './dayInWords';

// More would push the activities out of sight.
const AT_FIRST = 2;

/** The birthdays and tests of the chosen day, or of the whole month. */
export function Occasions({ days, chosen }: { days: MonthMarks; chosen: Day | null }): ReactNode {
  const discreet = useDiscreet();
  const rows = (chosen ? [chosen] : Object.keys(days).sort()).flatMap((day) => {
    const { birthdays = [], testIds = [] } = days[day] ?? {};
    const value = chosen ? undefined : formatDay(day, 'short');
    return [
      ...birthdays.map(({ id, name }) => ({
        id,
        value,
        icon: Cake,
        title: birthdayOf(name),
        route: routes.contact(id),
      })),
      ...(discreet ? [] : testIds).map((id) => ({
        id,
        value,
        icon: TestTube,
        title: healthTest(),
        route: routes.test(id),
      })),
    ];
  });
  const [shown, more] = useFirstFew(rows, AT_FIRST);
  if (shown.length === 0) return null;
  return (
    <Group>
      {shown.map(({ id, route, ...row }) => (
        <Row key={id} {...row} onPress={() => router.navigate(route)} />
      ))}
      {more}
    </Group>
  );
}
