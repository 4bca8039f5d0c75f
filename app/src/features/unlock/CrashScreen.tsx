import { t } from '@lingui/core/macro';
import { useState } from 'react';
import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { openJournalOf, useLock, useLockState } from '@/toolkit/useLock';
import { Button } from '@/ui/Button';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { Welcome } from './Welcome';

/** Stands in for a screen that could not be drawn. A draft that causes this would do so again, so it can be dropped. */
export function CrashScreen({ error, resetErrorBoundary }: FallbackProps): ReactNode {
  const { lockNow } = useLock();
  const journal = useLockState(openJournalOf);
  const [draftRoutes] = useState(() => journal?.drafts.routes() ?? []);

  function discard(): void {
    for (const route of draftRoutes) journal?.drafts.drop(route);
    resetErrorBoundary();
  }

  return (
    <Screen
      footer={
        <>
          <Button label={t`Start again`} onPress={() => resetErrorBoundary()} />
          {draftRoutes.length > 0 && (
            <Button label={t`Discard unsaved changes`} look="danger" onPress={discard} />
          )}
          {journal && <Button label={t`Lock now`} look="plain" onPress={lockNow} />}
        </>
      }
    >
      <Welcome
        title={t`This screen could not be shown`}
        message={t`Everything that you saved is still there.`}
      />
      {draftRoutes.length > 0 && (
        <Text variant="detail" color="muted" centered>
          {t`What you were typing is kept too. If this happens each time that it opens, discard it.`}
        </Text>
      )}
      <Text variant="caption" color="muted" centered selectable>
        {String(error)}
      </Text>
    </Screen>
  );
}
