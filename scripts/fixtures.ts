import { copyFileSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { BLANK_ACTIVITY } from '@/domain/records';
import { startOn } from '@/domain/time';
import { saveActivity } from '@/journal/activities/write';
import { deleteContact, mergeContacts } from '@/journal/contacts/write';
import { saveTest, setTold } from '@/journal/health/write';
import { createJournal } from '@/journal/journal';
import type { Journal } from '@/journal/journal';
import { saveNote } from '@/journal/notes/write';
import { setPreference } from '@/journal/preferences';
import { schema } from '@/journal/store/schema';
import { DATABASE_FILE } from '@/platform/database/driver';
import { nodeStandalone } from '@/platform/database/nodeStandalone';
import { nodeStorage } from '@/platform/database/nodeStorage';
import { backUp } from '@/transfer/backup/backUp';
import { BACKUP_VERSION } from '@/transfer/backup/format';
import { NOW, PASSPHRASE } from '@test/support/defaults';
import { dumpOf } from '@test/support/dump';
import { generateJournal } from '../bench/generateJournal';

// Writes the fixtures of the current formats, each with what it holds. Those of a released version never change.

/** What the generated journal has none of. */
async function addTheRest(journal: Journal, now: number): Promise<void> {
  const people = ['Wren', 'Wrennie', 'Gone'].map((name) => ({ id: name.toLowerCase(), name }));
  const sex = {
    ...BLANK_ACTIVITY,
    kind: 'sex' as const,
    ...startOn('2026-11-01', '23:00'),
    tagNames: [],
    rating: null,
  };
  const details = { someoneElse: true, methods: ['condom', 'My own words'], cost: 12.5, ratingSkipped: true };
  await saveActivity(journal, { ...sex, id: 'together', people, protection: 'yes', ...details }, now);
  await saveActivity(journal, { ...sex, id: 'alone', people: [], solo: true }, now);
  await saveNote(
    journal,
    { id: 'note', contactId: 'wrennie', day: '2026-11-02', flag: 'red', text: 'Late' },
    now,
  );
  const results = [{ infection: 'chlamydia', result: 'positive' as const }];
  await saveTest(journal, { id: 'test', day: '2026-11-09', results, note: 'At the clinic' }, now);
  await setTold(journal, 'test', 'wren', true, now);
  await mergeContacts(journal, 'wren', 'wrennie', { status: 'paused', lineFor: (_, value) => value }, now);
  await deleteContact(journal, 'gone');
}

async function main(formats: string[]): Promise<void> {
  process.env.TZ = 'Europe/London';
  const now = Date.parse(NOW);
  const root = mkdtempSync(join(tmpdir(), 'diary-'));
  const journal = await createJournal(nodeStorage(root), 'journal', { hex: 'ab'.repeat(32) });
  await generateJournal(journal, { seed: 1, activities: 12, people: 5, photos: 3, photoBytes: 5000, now });
  await addTheRest(journal, now);
  await setPreference(journal, 'weekStartsOn', 0, now);
  journal.drafts.keep('/entry/edit', { notes: 'Half a thought' });
  const contents = `${JSON.stringify(await dumpOf(journal))}\n`;
  const backup = await backUp(journal, nodeStandalone(root), PASSPHRASE, now, () => undefined);
  await backup.save();
  await journal.close();

  for (const [format, name, file] of [
    ['journal', `journal-${schema.version}.db`, join(root, 'journal', DATABASE_FILE)],
    ['backup', `backup-${BACKUP_VERSION}.bak`, join(root, backup.name)],
  ] as const) {
    if (formats.length > 0 && !formats.includes(format)) continue;
    copyFileSync(file, `test/fixtures/${name}`);
    writeFileSync(`test/fixtures/${name}.json`, contents);
  }
  rmSync(root, { recursive: true });
}

void main(process.argv.slice(2));
