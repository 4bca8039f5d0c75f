import { t } from '@lingui/core/macro';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { stateOf } from '@/domain/activity';
import type { Kind } from '@/domain/records';
import { Avatar } from '@/parts/person/Avatar';
import { Gone } from '@/toolkit/Loaded';
import { LoadedPage, Page } from '@/toolkit/Page';
import { routes } from '@/toolkit/routes';
import { useJournalQuery } from '@/toolkit/useJournalQuery';
import { useNow } from '@/toolkit/useNow';
import { Button } from '@/ui/Button';
import { Group } from '@/ui/Group';
import { Later } from '@/ui/Later';
import { Row } from '@/ui/Row';
import { Notice } from '@/ui/states';
import { kindName } from '@/wording/activities';
import { ActivityDetails } from '../ActivityDetails';
import { ActivityHeading } from '../ActivityHeading';
import { ActivityActions } from './ActivityActions';
import { BeforeYouGo } from './BeforeYouGo';
import { RatingSummary } from './RatingSummary';
import { readPage } from './readPage';
import type { WholePage } from './readPage';

const plannedTitle = (kind: Kind): string =>
  ({ date: t`Planned date`, sex: t`Planned sex`, both: t`Planned date with sex` })[kind];

function Shown({ activity, notEnded, reminders }: WholePage): ReactNode {
  const { id, kind, people } = activity;
  const state = stateOf(activity, useNow());
  const actions = <ActivityActions activity={activity} state={state} />;
  return (
    <Page
      title={state === 'planned' ? plannedTitle(kind) : kindName(kind)}
      footer={<Button label={t`Edit`} onPress={() => router.navigate(routes.activityEditor({ id }))} />}
    >
      <ActivityHeading activity={activity} />
      {state === 'cancelled' && <Notice>{t`Cancelled. It stays in your list, and counts nowhere.`}</Notice>}
      {(state === 'rated' || state === 'unrated') && (
        <RatingSummary activity={activity} notEnded={notEnded} />
      )}
      <ActivityDetails activity={activity} />
      {state === 'planned' &&
        reminders.map((reminder, at) => (
          <BeforeYouGo key={reminder.contact?.id ?? at} {...reminder} day={activity.day} />
        ))}
      {state !== 'planned' && people.length > 0 && (
        <Group>
          {people.map((person) => (
            <Row
              key={person.id}
              title={person.name}
              leading={<Avatar person={person} size={28} />}
              onPress={() => router.navigate(routes.contact(person.id))}
            />
          ))}
        </Group>
      )}
      {reminders.some(({ last }) => last) ? <Later>{actions}</Later> : actions}
    </Page>
  );
}

export function ActivityScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useJournalQuery(readPage, [id]);
  return <LoadedPage query={query}>{(page) => (page ? <Shown {...page} /> : <Gone />)}</LoadedPage>;
}
