import { plural } from '@lingui/core/macro';
import { router } from 'expo-router';
import Star from 'lucide/dist/esm/icons/star.mjs';
import type { ReactNode } from 'react';
import { countAwaitingRating } from '@/journal/activities/awaitingRating';
import { Group } from '@/ui/Group';
import { Row } from '@/ui/Row';
import { routes } from '@/toolkit/routes';
import { useJournalQuery } from '@/toolkit/useJournalQuery';

export function AwaitingRating(): ReactNode {
  const count = useJournalQuery(countAwaitingRating, []).data;
  if (!count) return null;
  return (
    <Group>
      <Row
        icon={Star}
        title={plural(count, { one: '# activity awaits a rating', other: '# activities await a rating' })}
        onPress={() => router.navigate(routes.rateInTurn)}
      />
    </Group>
  );
}
