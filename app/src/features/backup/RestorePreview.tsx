import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { problemOf, Refusal } from '@/domain/failure';
import { dayOf } from '@/domain/time';
import type { PreferenceRow, Report } from '@/journal/merge/contents';
import { changesNothing } from '@/journal/merge/summary';
import type { Backup } from '@/transfer/backup/read';
import { restore } from '@/transfer/backup/restore';
import type { MergePreview } from '@/transfer/backup/restore';
import { Button } from '@/ui/Button';
import { formatDay } from '@/ui/dates';
import { Notice } from '@/ui/states';
import { Text } from '@/ui/Text';
import { useToast } from '@/ui/toast';
import { Page } from '@/toolkit/Page';
import { routes } from '@/toolkit/routes';
import { useJob } from '@/toolkit/useJob';
import { useJournal } from '@/toolkit/useJournal';
import { OtherCurrency } from '@/parts/money/OtherCurrency';
import { mergedLine } from '@/parts/person/mergedLine';
import { holdingsOf } from './counts';
import { Differences } from './Differences';
import { JobFooter } from './JobFooter';
import { MergeCounts } from './MergeCounts';

export interface OpenedBackup {
  preview: MergePreview;
  backup: Backup;
}

const currencyAmong = (preferences: PreferenceRow[]): string | undefined =>
  JSON.parse(preferences.find(({ name }) => name === 'currency')?.value ?? 'null') ?? undefined;

export function RestorePreview({ backup, preview }: OpenedBackup): ReactNode {
  const { summary, differences } = preview;
  const journal = useJournal();
  const toast = useToast();
  const job = useJob(t`Restore was stopped. Nothing was changed.`);
  const [preferred, setPreferred] = useState<ReadonlySet<string>>(new Set());
  const day = formatDay(dayOf(backup.madeAt));
  const holdings = holdingsOf((table) => backup.contents[table].length);

  async function add(report: Report): Promise<void> {
    report(0);
    const options = { now: Date.now(), lineFor: mergedLine, preferred, preview };
    const done = await restore(journal, backup, options, report).catch((error: unknown) => {
      throw new Refusal({ code: 'nothingRestored', cause: problemOf(error) });
    });
    toast({ message: changesNothing(done) ? t`There was nothing new to add.` : t`Backup restored.` });
    router.dismissTo(routes.home);
  }

  return (
    <Page
      title={t`Restore`}
      footer={
        <JobFooter job={job} doing={t`Restoring`}>
          <Button label={t`Add to journal`} busy={job.busy} onPress={() => job.run(add)} />
        </JobFooter>
      }
    >
      <Text variant="detail" color="muted">
        {t`This backup was made on ${day}. It holds ${holdings}.`}
      </Text>
      {changesNothing(summary) && differences.length === 0 && (
        <Notice>{t`There is nothing new in it for this journal.`}</Notice>
      )}
      <OtherCurrency
        theirs={currencyAmong(backup.contents.preferences)}
        kept={currencyAmong(preview.plan.preferences)}
      />
      <MergeCounts summary={summary} />
      <Differences
        differences={differences}
        preferred={preferred}
        disabled={job.busy}
        onChange={setPreferred}
      />
    </Page>
  );
}
