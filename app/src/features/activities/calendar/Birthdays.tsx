import { router } from 'expo-router';
import Cake from 'lucide-react-native/icons/cake';
import type { ReactNode } from 'react';
import type { MonthMarks } from '@/journal/activities/month';
import { formatDay } from '@/ui/dates';
import { Group } from '@/ui/Group';
import { Row } from '@/ui/Row';
import { useFirstFew } from '@/ui/useFirstFew';
import { routes } from '@/toolkit/routes';

// More would push the activities out of sight.
const AT_FIRST = 2;

/** `dated` says on which day each falls. */
export function Birthdays({
  birthdays,
  dated,
}: Pick<MonthMarks, 'birthdays'> & { dated: boolean }): ReactNode {
  const [shown, more] = useFirstFew(birthdays, AT_FIRST);
  if (shown.length === 0) return null;
  return (
    <Group>
      {shown.map((person) => (
        <Row
          key={person.id}
          icon={Cake}
          title={`${person.name}’s birthday`}
          value={dated ? formatDay(person.day, 'short') : undefined}
          onPress={() => router.navigate(routes.contact(person.id))}
        />
      ))}
      {more}
    </Group>
  );
}
