import { t } from '@lingui/core/macro';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { canTakeRating } from '@/domain/activity';
import { findActivity } from '@/journal/activities/read';
import { Gone } from '@/toolkit/Loaded';
import { LoadedPage } from '@/toolkit/Page';
import { goBack, routes } from '@/toolkit/routes';
import { useJournalSnapshot } from '@/toolkit/useJournalQuery';
import { useNow } from '@/toolkit/useNow';
import { useActivityScreens } from '../useActivityScreens';
import { RateForm } from './RateForm';

export function RateScreen(): ReactNode {
  const { id = '' } = useLocalSearchParams<{ id?: string }>();
  const now = useNow();
  const countScreens = useActivityScreens(id);
  const query = useJournalSnapshot((reader) => findActivity(reader, id));
  return (
    <LoadedPage query={query}>
      {(activity) =>
        activity && canTakeRating(activity, now) ? (
          <RateForm
            title={t({ message: 'Rate', context: 'give stars' })}
            activity={activity}
            aside={{ label: t`Edit`, go: () => router.replace(routes.activityEditor({ id })) }}
            onRated={() => (countScreens() > 1 ? goBack() : router.replace(routes.activity(id)))}
            onCancelled={goBack}
          />
        ) : (
          <Gone draftRoute={routes.rate(id)} />
        )
      }
    </LoadedPage>
  );
}
