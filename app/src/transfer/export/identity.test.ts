import { readFileSync } from 'node:fs';
import { pickFields } from '@/domain/fields';
import { BLANK_CONTACT, CONTACT } from '@/domain/records';
import { selectActivities } from '@/journal/activities/read';
import { saveContact } from '@/journal/contacts/write';
import { saveTest, setTold } from '@/journal/health/write';
import { undoImport } from '@/journal/imports/undo';
import { saveNote } from '@/journal/notes/write';
import { setPreference, settleCurrency } from '@/journal/preferences';
import { backupOf, restoreInto } from '@test/support/backups';
import { mergePeople } from '@test/support/contacts';
import { dumpOf } from '@test/support/dump';
import { bytesAsFile } from '@test/support/files';
import { addActivity, emptyJournal, NOW } from '@test/support/journal';
import { importFile } from '@test/support/sampleJournal';
import { chosenFrom } from '../import/chosen';
import { previewImport } from '../import/preview';
import { exportActivities } from './csv';
import { exportTests } from './tests';
import { exportPeople } from './vcard';

const LATER = NOW + 60_000;

const contact = (journal, id, values, now = NOW) =>
  saveContact(journal, { ...BLANK_CONTACT, id, ...values, photoIds: [] }, now);
const withSam = (journal, id, person, values = {}) =>
  addActivity(journal, { id, people: [person], ...values });

/** Two people called Sam, each with their own activity, and a note and a test. */
async function original() {
  const journal = await emptyJournal();
  await contact(journal, 'first', { name: 'Sam', status: 'ended', phone: '07700 900123', notes: 'Tall ' });
  await contact(journal, 'second', { name: 'Sam', status: 'paused' });
  await withSam(journal, 'a', 'first', { rating: { overall: 4, seeAgain: null }, tags: ['gig'] });
  await withSam(journal, 'b', 'second', { kind: 'sex', methods: ['condom', 'a, b'], cost: 12.5 });
  await saveNote(
    journal,
    { id: 'note', contactId: 'second', day: '2026-11-11', flag: 'red', text: 'Late; "again"\nand rude' },
    NOW,
  );
  await saveTest(
    journal,
    {
      id: 'test',
      day: '2026-11-12',
      results: [
        { infection: 'HIV', result: 'negative' },
        { infection: 'x: y | z', result: 'positive' },
      ],
      note: '=1',
    },
    NOW,
  );
  await setTold(journal, 'test', 'second', true, NOW);
  return journal;
}

const filesOf = async (journal) => ({
  csv: (await exportActivities(journal, NOW)).bytes,
  vcard: (await exportPeople(journal, NOW)).bytes,
  tests: (await exportTests(journal, NOW)).bytes,
});

const withoutMarks = ({ importId, fingerprint, createdAt, ...row }) => row;
const byId = (rows) => rows.sort((a, b) => a.id.localeCompare(b.id));

const recordsIn = async (journal) => ({
  activities: byId(await selectActivities(journal, [], 'asc')).map(({ position, tags, ...rest }) => ({
    ...rest,
    tags: tags.map(({ name }) => name),
  })),
  contacts: byId(await journal.select('contacts')).map(withoutMarks),
  notes: byId(await journal.select('notes')).map(withoutMarks),
  tests: byId(await journal.select('tests')).map(withoutMarks),
});

const previewOf = (journal, content) => previewImport(journal, bytesAsFile('file', content), { now: LATER });

test.each([
  'csv vcard tests',
  'tests vcard csv',
  'csv vcard backup',
  'csv backup vcard tests',
  'vcard csv backup',
  'tests vcard backup csv',
  'backup csv vcard',
  'backup vcard tests csv',
])('%s gives the original journal', async (order) => {
  const [journal, copy] = [await original(), await emptyJournal()];
  const files = await filesOf(journal);
  for (const name of order.split(' ')) {
    if (name === 'backup') await restoreInto(copy, await backupOf(journal));
    else await importFile(copy, name, files[name], LATER);
  }
  expect(await recordsIn(copy)).toEqual(await recordsIn(journal));
});

test('a journal’s own exports hold nothing new for it, also after a merge', async () => {
  const journal = await original();
  const files = await filesOf(journal);
  await mergePeople(journal, 'first', 'second', LATER);
  for (const file of Object.values(files)) {
    const { tally } = chosenFrom(await previewOf(journal, file));
    expect(Object.values(tally)).toEqual([0, 0, 0, 0, 0]);
  }
  expect((await previewOf(journal, files.vcard)).cards).toEqual([]);
});

test('a later export changes its records, an earlier one is unticked, and each import is undone whole', async () => {
  const [journal, copy] = [await original(), await emptyJournal()];
  const [empty, earlier] = [await dumpOf(copy), await filesOf(journal)];
  const ids = [];
  for (const file of Object.values(earlier)) ids.push(await importFile(copy, 'file', file, LATER));
  await withSam(journal, 'a', 'second', { place: 'Quay', now: LATER });
  await contact(journal, 'first', { name: 'Samuel' }, LATER);
  await saveNote(
    journal,
    { id: 'note', contactId: 'second', day: '2026-11-11', flag: null, text: 'Fine' },
    LATER,
  );
  for (const file of Object.values(await filesOf(journal)))
    ids.push(await importFile(copy, 'file', file, LATER));
  expect(await recordsIn(copy)).toEqual(await recordsIn(journal));

  const stale = await previewOf(copy, earlier.csv);
  expect([stale.activities.length, chosenFrom(stale).activities]).toEqual([1, []]);

  for (const id of ids.reverse())
    if ((await copy.select('imports', { id })).length > 0) expect(await undoImport(copy, id)).toBe(0);
  expect(await dumpOf(copy)).toEqual(empty);
});

test('a row that is copied in a spreadsheet is a new activity, and a name that is changed there a new person', async () => {
  const [journal, copy] = [await original(), await emptyJournal()];
  const text = new TextDecoder().decode((await filesOf(journal)).csv);
  await importFile(copy, 'file', text + text.split('\r\n')[1].replace('Sam', 'Ana'), LATER);
  expect((await selectActivities(copy, [], 'asc')).map(({ id, people }) => [id, people[0]])).toEqual([
    ['a', { id: 'first', name: 'Sam' }],
    ['b', { id: 'second', name: 'Sam' }],
    [expect.stringMatching(/^\w{20}$/), { id: expect.stringMatching(/^\w{20}$/), name: 'Ana' }],
  ]);
});

test.each(['csv vcf', 'vcf csv'])(
  'the files that version 1.0.0 exported are read whole, as %s',
  async (order) => {
    const journal = await emptyJournal();
    for (const type of order.split(' '))
      await importFile(journal, type, readFileSync(`test/fixtures/export-1.${type}`));
    expect(
      (await journal.select('contacts'))
        .map((row) => pickFields(CONTACT, row))
        .sort((a, b) => a.name.localeCompare(b.name)),
    ).toEqual([
      { ...BLANK_CONTACT, name: 'Lee, Kim', status: 'paused' },
      {
        name: 'Zoë',
        nickname: 'Z',
        phone: '555-1234 / 555-9876',
        email: 'zoe@example.com',
        birthday: '--05-04',
        status: 'ended',
        howMet: 'Quiz',
        notes: 'Likes jazz\nand rain',
      },
    ]);
    expect(await selectActivities(journal, [], 'asc')).toMatchObject([
      {
        kind: 'both',
        startAt: Date.parse('2026-01-31T18:30Z'),
        time: '19:30',
        people: [{ name: 'Lee, Kim' }, { name: 'Zoë' }],
        tags: [{ name: 'a|b' }],
        notes: '=1+1',
        protection: 'yes',
        durationMin: 90,
        rating: { overall: 4, chemistry: 3, satisfaction: 5, seeAgain: 'unsure', note: 'Good' },
      },
      { day: '2026-02-01', time: null, cancelled: true },
    ]);
  },
);

test('an export names the currency of its costs, and a chosen one outlasts one that the region gave', async () => {
  const journal = await original();
  await setPreference(journal, 'currency', 'JPY', NOW);
  const other = await emptyJournal();
  const { csv } = await filesOf(journal);
  expect((await previewImport(other, bytesAsFile('a.csv', csv), { now: NOW })).costsIn).toBe('JPY');

  await other.write((writer) => settleCurrency(writer, 'GBP'));
  await other.write((writer) => settleCurrency(writer, 'EUR'));
  expect(other.preferences().currency).toBe('GBP');
  await restoreInto(journal, await backupOf(other));
  await restoreInto(other, await backupOf(journal));
  expect([journal, other].map((each) => each.preferences().currency)).toEqual(['JPY', 'JPY']);
});
