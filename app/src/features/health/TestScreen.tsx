import { t } from '@lingui/core/macro';
import { router, useLocalSearchParams } from 'expo-router';
import CircleMinus from 'lucide/dist/esm/icons/circle-minus.mjs';
import CirclePlus from 'lucide/dist/esm/icons/circle-plus.mjs';
import Clock from 'lucide/dist/esm/icons/clock.mjs';
import Send from 'lucide/dist/esm/icons/send.mjs';
import Trash from 'lucide/dist/esm/icons/trash.mjs';
import type { ReactNode } from 'react';
import { isPositive } from '@/domain/clinic/tests';
import type { Test, TestResult } from '@/domain/records';
import { findTest } from '@/journal/health/tests';
import { deleteTest } from '@/journal/health/write';
import { Button } from '@/ui/Button';
import { useConfirm } from '@/ui/confirm';
import { formatDay } from '@/ui/dates';
import { Group } from '@/ui/Group';
import type { IconShape } from '@/ui/Icon';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { Gone } from '@/toolkit/Loaded';
import { LoadedPage, Page } from '@/toolkit/Page';
import { routes } from '@/toolkit/routes';
import { useUndoable } from '@/toolkit/useAttempt';
import { useJournal } from '@/toolkit/useJournal';
import { useJournalQuery } from '@/toolkit/useJournalQuery';
import { describeResults, infectionName, resultName } from '@/wording/health';

const RESULT_ICONS: Record<TestResult, IconShape> = {
  waiting: Clock,
  negative: CircleMinus,
  positive: CirclePlus,
};

function TestPage({ test }: { test: Test }): ReactNode {
  const { id, day, results, note } = test;
  const journal = useJournal();
  const confirm = useConfirm();
  const undoable = useUndoable();

  async function remove(): Promise<void> {
    const confirmed = await confirm({
      title: t`Delete this test?`,
      message: t`Its results, its note and the ticks of who was told go with it.`,
      action: t`Delete`,
      destructive: true,
    });
    if (confirmed) await undoable(t`Test deleted`, () => deleteTest(journal, id));
  }

  return (
    <Page
      title={t({ message: 'Test', context: 'medical' })}
      footer={<Button label={t`Edit`} onPress={() => router.navigate(routes.testEditor(id))} />}
    >
      <Text variant="title" heading={2} centered>
        {formatDay(day, 'full')}
      </Text>
      <Group>
        {results.map(({ infection, result }) => (
          <Row
            key={infection}
            icon={RESULT_ICONS[result]}
            color={result === 'positive' ? 'danger' : undefined}
            title={infectionName(infection)}
            value={resultName(result)}
          />
        ))}
        {results.length === 0 && <Row title={describeResults(test)} color="muted" />}
      </Group>
      {isPositive(test) && (
        <Button
          look="secondary"
          icon={Send}
          label={t`Who to tell`}
          onPress={() => router.navigate(routes.whoToTell(id))}
        />
      )}
      {note ? (
        <Group title={t`Note`} padded>
          <Text selectable>{note}</Text>
        </Group>
      ) : null}
      <Group>
        <Row icon={Trash} title={t`Delete`} color="danger" trailing={null} onPress={remove} />
      </Group>
    </Page>
  );
}

export function TestScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useJournalQuery(findTest, [id]);
  return <LoadedPage query={query}>{(test) => (test ? <TestPage test={test} /> : <Gone />)}</LoadedPage>;
}
