import { t } from '@lingui/core/macro';
import FileInput from 'lucide/dist/esm/icons/file-input.mjs';
import Undo2 from 'lucide/dist/esm/icons/undo-2.mjs';
import type { ReactNode } from 'react';
import { dayOf } from '@/domain/time';
import { lastImport } from '@/journal/imports/undo';
import { tallyInWords } from '@/wording/importNames';
import { useConfirm } from '@/ui/confirm';
import { formatDay } from '@/ui/dates';
import { GroupItem } from '@/ui/Group';
import { Row } from '@/ui/Row';
import { useJournalQuery } from '@/toolkit/useJournalQuery';
import { useChooseFile } from './chosenFile';
import { useUndoImport } from './useUndoImport';

function UndoRow(): ReactNode {
  const { data: last } = useJournalQuery(lastImport, []);
  const confirm = useConfirm();
  const undo = useUndoImport();
  if (!last) return null;
  const [tally, day] = [tallyInWords(last), formatDay(dayOf(last.createdAt))];
  async function ask(id: string): Promise<void> {
    const message = t`${tally}, added ${day}. Whatever you have edited or rated since then stays.`;
    if (await confirm({ title: t`Take out the last file?`, message, action: t`Take out`, destructive: true }))
      await undo(id);
  }
  return (
    <GroupItem first={false} last={false}>
      <Row
        title={t`Undo the last file`}
        detail={t`${tally}, added ${day}`}
        icon={Undo2}
        onPress={() => ask(last.id)}
      />
    </GroupItem>
  );
}

/** Settings' way in to Import, and under it the way back while there is one. */
export function ImportRow(): ReactNode {
  return (
    <>
      <Row title={t`Import`} icon={FileInput} onPress={useChooseFile('push')} />
      <UndoRow />
    </>
  );
}
