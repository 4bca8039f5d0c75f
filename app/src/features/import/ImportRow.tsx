import FileInput from 'lucide-react-native/icons/file-input';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { dayOf } from '@/domain/time';
import { lastImport } from '@/journal/imports/undo';
import { useConfirm } from '@/ui/confirm';
import { formatDay } from '@/ui/dates';
import { GroupItem } from '@/ui/Group';
import { Row } from '@/ui/Row';
import { useJournalQuery } from '@/toolkit/useJournalQuery';
import { useChooseFile } from './chosenFile';
import { recordsInWords, useUndoImport } from './useUndoImport';

function UndoRow(): ReactNode {
  const { data: last } = useJournalQuery(lastImport, []);
  const confirm = useConfirm();
  const undo = useUndoImport();
  if (!last) return null;
  const added = `${recordsInWords(last.activities, last.contacts)}, added ${formatDay(dayOf(last.createdAt))}`;
  async function ask(id: string): Promise<void> {
    const message = `${added}. Whatever you have edited or rated since then stays.`;
    if (await confirm({ title: 'Take out the last file?', message, action: 'Take out', destructive: true }))
      await undo(id);
  }
  return (
    <GroupItem first={false} last={false}>
      <Row title="Undo the last file" detail={added} icon={Undo2} onPress={() => ask(last.id)} />
    </GroupItem>
  );
}

/** Settings' way in to Import, and under it the way back while there is one. */
export function ImportRow(): ReactNode {
  return (
    <>
      <Row title="Import" icon={FileInput} onPress={useChooseFile('push')} />
      <UndoRow />
    </>
  );
}
