import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import Plus from 'lucide/dist/esm/icons/plus.mjs';
import type { ReactNode } from 'react';
import { readHealth } from '@/journal/health/history';
import { Button } from '@/ui/Button';
import { Later } from '@/ui/Later';
import { Loaded } from '@/toolkit/Loaded';
import { Page } from '@/toolkit/Page';
import { routes } from '@/toolkit/routes';
import { usePreferences } from '@/toolkit/useJournal';
import { useJournalQuery } from '@/toolkit/useJournalQuery';
import { ClinicFigures } from './ClinicFigures';
import { PartnerList } from './PartnerList';
import { TestHistory } from './TestHistory';

export function HealthScreen(): ReactNode {
  const query = useJournalQuery(readHealth, [usePreferences().clinicLookBack], { keepPrevious: true });
  return (
    <Page
      title={t`Health`}
      footer={<Button label={t`Add test`} icon={Plus} onPress={() => router.navigate(routes.testEditor())} />}
    >
      <Loaded query={query}>
        {({ tests, period, history }) => (
          <>
            <TestHistory tests={tests} />
            <ClinicFigures period={period} history={history} />
            <Later>
              <PartnerList history={history} />
            </Later>
          </>
        )}
      </Loaded>
    </Page>
  );
}
