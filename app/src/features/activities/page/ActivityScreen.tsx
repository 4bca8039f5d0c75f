import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { KIND_NAMES, stateOf } from '@/domain/activity';
import type { Activity } from '@/domain/records';
import { findActivity } from '@/journal/activities/read';
import { Button } from '@/ui/Button';
import { Group } from '@/ui/Group';
import { Row } from '@/ui/Row';
import { Notice } from '@/ui/states';
import { Text } from '@/ui/Text';
import { Avatar } from '@/parts/person/Avatar';
import { Gone } from '@/toolkit/Loaded';
import { LoadedPage, Page } from '@/toolkit/Page';
import { routes } from '@/toolkit/routes';
import { useJournalQuery } from '@/toolkit/useJournalQuery';
import { useNow } from '@/toolkit/useNow';
import { ActivityHeading } from '../ActivityHeading';
import { ANSWER_NAMES, durationOf } from '@/parts/activity/wording';
import { ActivityActions } from './ActivityActions';
import { BeforeYouGo } from './BeforeYouGo';
import { RatingSummary } from './RatingSummary';

function ActivityPage({ activity }: { activity: Activity }): ReactNode {
  const { id, kind, people, notes, durationMin, protection } = activity;
  const state = stateOf(activity, useNow());
  return (
    <Page
      title={state === 'planned' ? `Planned ${KIND_NAMES[kind].toLowerCase()}` : KIND_NAMES[kind]}
      footer={<Button label="Edit" onPress={() => router.navigate(routes.activityEditor({ id }))} />}
    >
      <ActivityHeading activity={activity} />
      {state === 'cancelled' && <Notice>Cancelled. It stays in your list, and counts nowhere.</Notice>}
      {(state === 'rated' || state === 'unrated') && <RatingSummary activity={activity} />}
      {notes ? (
        <Group title="Notes" padded>
          <Text selectable>{notes}</Text>
        </Group>
      ) : null}
      {state === 'planned' &&
        people.map((person) => <BeforeYouGo key={person.id} contactId={person.id} day={activity.day} />)}
      {(durationMin || protection || (state !== 'planned' && people.length > 0)) && (
        <Group>
          {state !== 'planned' &&
            people.map((person) => (
              <Row
                key={person.id}
                title={person.name}
                leading={<Avatar person={person} size={28} />}
                onPress={() => router.navigate(routes.contact(person.id))}
              />
            ))}
          {durationMin && <Row title="Duration" value={durationOf(durationMin)} />}
          {protection && <Row title="Protection used" value={ANSWER_NAMES[protection]} />}
        </Group>
      )}
      <ActivityActions activity={activity} state={state} />
    </Page>
  );
}

export function ActivityScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useJournalQuery(findActivity, [id]);
  return (
    <LoadedPage query={query}>
      {(activity) => (activity ? <ActivityPage activity={activity} /> : <Gone />)}
    </LoadedPage>
  );
}
