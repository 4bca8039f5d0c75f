import { useState } from 'react';
import type { ReactNode } from 'react';
import { Refusal } from '@/domain/failure';
import { saveFile } from '@/platform/files/saveFile';
import { exportActivities } from '@/transfer/export/csv';
import { exportPeople } from '@/transfer/export/vcard';
import { Choices } from '@/ui/Choices';
import { Notice } from '@/ui/states';
import { useToast } from '@/ui/toast';
import { Page } from '@/toolkit/Page';
import { useJob } from '@/toolkit/useJob';
import { useJournal } from '@/toolkit/useJournal';
import { usePinCheck } from '@/parts/pin/usePinCheck';
import { JobFooter } from './JobFooter';

const FORMATS = [
  { value: 'csv', label: 'Activities as CSV', detail: 'A spreadsheet with names, notes and ratings' },
  { value: 'vcard', label: 'People as vCard', detail: 'Contact cards with notes and a picture' },
];

export function ExportScreen(): ReactNode {
  const journal = useJournal();
  const checkPin = usePinCheck();
  const toast = useToast();
  const job = useJob();
  const [format, setFormat] = useState('csv');

  async function save(): Promise<void> {
    if (!(await checkPin('Enter your PIN to export.'))) return;
    await job.run(async (report) => {
      const file = await (format === 'csv' ? exportActivities : exportPeople)(journal, Date.now());
      if (file.bytes.length === 0) throw new Refusal('There are no people to export yet.');
      // Stops here if the journal was locked in the meantime.
      report(1);
      await saveFile(file);
      toast({ message: `Made ${file.name}.` });
    });
  }

  return (
    <Page title="Export" footer={<JobFooter job={job} doing="Exporting" action="Save" onPress={save} />}>
      <Notice>
        This file is not encrypted: anyone who gets it can read it. To keep a private copy, use Back up
        instead.
      </Notice>
      <Choices question="What to export" options={FORMATS} value={format} onChange={setFormat} />
    </Page>
  );
}
