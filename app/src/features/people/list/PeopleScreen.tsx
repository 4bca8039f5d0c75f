import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import Plus from 'lucide/dist/esm/icons/plus.mjs';
import Users from 'lucide/dist/esm/icons/users.mjs';
import { useState } from 'react';
import type { ReactNode } from 'react';
import type { Status } from '@/domain/records';
import { Loaded } from '@/toolkit/Loaded';
import { routes } from '@/toolkit/routes';
import { TabPage } from '@/toolkit/TabPage';
import { usePreferences } from '@/toolkit/useJournal';
import { Button, FloatingButton } from '@/ui/Button';
import { EmptyState } from '@/ui/states';
import { PeopleControls } from './PeopleControls';
import { PeopleList } from './PeopleList';
import { usePeople } from './usePeople';

const NOBODY: Record<Status, () => string> = {
  active: () => t`Nobody is marked active`,
  paused: () => t`Nobody is marked paused`,
  ended: () => t`Nobody is marked ended`,
};

function People(): ReactNode {
  const [status, setStatus] = useState<Status | null>(null);
  const [unfolded, setUnfolded] = useState(false);
  const { query, readMore } = usePeople({ order: usePreferences().peopleOrder, status, unfolded });
  return (
    <Loaded query={query}>
      {(arranged) => {
        const isEmpty = arranged.people.length === 0;
        if (isEmpty && !arranged.status && arranged.counts.ended === 0) {
          return (
            <EmptyState
              icon={Users}
              title={t`No one here yet`}
              message={t`Add someone with the + button, or name them when you add an activity.`}
            />
          );
        }
        return (
          <>
            <PeopleControls
              order={arranged.order}
              status={arranged.status}
              quiet={arranged.counts.quiet}
              onStatus={setStatus}
            />
            {isEmpty && arranged.status ? (
              <EmptyState icon={Users} title={NOBODY[arranged.status]()}>
                <Button label={t`Show everyone`} look="plain" onPress={() => setStatus(null)} />
              </EmptyState>
            ) : (
              <PeopleList arranged={arranged} onUnfolded={setUnfolded} onEnd={readMore} />
            )}
          </>
        );
      }}
    </Loaded>
  );
}

export function PeopleScreen(): ReactNode {
  return (
    <TabPage title={t`People`} scroll={false}>
      <People />
      <FloatingButton
        label={t`Add contact`}
        icon={Plus}
        onPress={() => router.navigate(routes.contactEditor())}
      />
    </TabPage>
  );
}
