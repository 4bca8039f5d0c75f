import { t } from '@lingui/core/macro';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { Refusal } from '@/domain/failure';
import type { Destination, SaveOutcome } from '@/platform/files/fileToSave';
import { saveFile } from '@/platform/files/saveFile';
import { exportActivities } from '@/transfer/export/csv';
import { exportTests } from '@/transfer/export/tests';
import { exportPeople } from '@/transfer/export/vcard';
import { Choices } from '@/ui/Choices';
import { Notice } from '@/ui/states';
import { useToast } from '@/ui/toast';
import { Page } from '@/toolkit/Page';
import { useJob } from '@/toolkit/useJob';
import { useJournal } from '@/toolkit/useJournal';
import { usePinCheck } from '@/parts/pin/usePinCheck';
import { JobFooter } from './JobFooter';
import { SaveButtons } from './SaveButtons';

const EXPORTS = { activities: exportActivities, people: exportPeople, tests: exportTests };

type Subject = keyof typeof EXPORTS;

const options = (): { value: Subject; label: string; detail: string }[] => [
  {
    value: 'activities',
    label: t`Activities as CSV`,
    detail: t`A spreadsheet with names, notes and ratings`,
  },
  { value: 'people', label: t`People as vCard`, detail: t`Contact cards with notes and a picture` },
  { value: 'tests', label: t`Tests as CSV`, detail: t`A spreadsheet of your tests and their results` },
];

const messageFor = (outcome: SaveOutcome, name: string): string =>
  ({ kept: t`Saved ${name}.`, unknown: t`Made ${name}.`, notKept: t`The file was not saved.` })[outcome];

export function ExportScreen(): ReactNode {
  const journal = useJournal();
  const checkPin = usePinCheck();
  const toast = useToast();
  const job = useJob(t`The export was stopped. No file was made.`);
  const [subject, setSubject] = useState<Subject>('activities');

  async function save(to: Destination): Promise<void> {
    if (!(await checkPin(t`Enter your PIN to export.`))) return;
    await job.run(async (report) => {
      const file = await EXPORTS[subject](journal, Date.now());
      if (file.bytes.length === 0) throw new Refusal({ code: 'nothingToExport' });
      // Stops here if the journal was locked in the meantime.
      report(1);
      toast({ message: messageFor(await saveFile(file, to), file.name) });
    });
  }

  return (
    <Page
      title={t`Export`}
      footer={
        <JobFooter job={job} doing={t`Exporting`}>
          <SaveButtons label={t`Save`} busy={job.busy} onSave={save} />
        </JobFooter>
      }
    >
      <Notice>
        {t`This file is not encrypted: anyone who gets it can read it. To keep a private copy, use Back up instead.`}
      </Notice>
      <Choices
        question={t`What to export`}
        options={options()}
        value={subject}
        onChange={(value) => setSubject(value as Subject)}
      />
    </Page>
  );
}
