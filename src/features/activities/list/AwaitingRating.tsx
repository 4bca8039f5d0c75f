import { router } from 'expo-router';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { countOf } from '@/domain/text';
import { countAwaitingRating } from '@/journal/activities/awaitingRating';
import { Group } from '@/ui/Group';
import { Row } from '@/ui/Row';
import { routes } from '../../shell/routes';
import { useJournalQuery } from '../../shell/useJournalQuery';

export function AwaitingRating(): ReactNode {
  const count = useJournalQuery(['awaiting rating'], countAwaitingRating).data;
  if (!count) return null;
  return (
    <Group>
      <Row
        icon={Star}
        title={`${countOf(count, 'activity awaits', 'activities await')} a rating`}
        onPress={() => router.navigate(routes.rateInTurn)}
      />
    </Group>
  );
}
