import fc from 'fast-check';
import ICAL from 'ical.js';
import Papa from 'papaparse';
import { selectActivities } from '@/journal/activities/read';
import { photoIdsOf, readPhotos } from '@/journal/photos';
import { contactColumns, newRow } from '@/journal/rows';
import { BLANK_CONTACT } from '@/domain/records';
import { anyEntries } from '@test/support/anyEntries';
import { readFile } from '@test/support/importing';
import { addActivity, emptyJournal, NOW } from '@test/support/journal';
import { importFile } from '@test/support/sampleJournal';
import { generateJournal } from '../../../../bench/generateJournal';
import { exportActivities } from './csv';
import { exportPeople } from './vcard';

const textOf = ({ bytes }) => new TextDecoder().decode(bytes);
const names = (list) => list.map(({ name }) => name);

async function activitiesIn(journal) {
  return (await selectActivities(journal, [], 'asc')).map(({ position, tags, ...values }) =>
    JSON.stringify({ ...values, tags: names(tags) }),
  );
}

async function expectRoundTrip(journal) {
  const file = await exportActivities(journal, NOW);
  setTimeZone('America/Los_Angeles');
  const copy = await emptyJournal();
  await importFile(copy, file.name, file.bytes);
  expect([...(await activitiesIn(copy))]).toEqual([...(await activitiesIn(journal))]);
  return file;
}

test('any activities come back from CSV in another zone, and no cell is a formula', () =>
  fc.assert(
    fc.asyncProperty(
      anyEntries,
      fc.constantFrom('Europe/Berlin', 'Pacific/Auckland', 'Asia/Kathmandu', 'America/St_Johns'),
      async (entries, zone) => {
        setTimeZone(zone);
        const journal = await emptyJournal();
        for (const entry of entries) await addActivity(journal, entry);
        const file = await expectRoundTrip(journal);
        const cells = Papa.parse(textOf(file), { delimiter: ',' }).data.flat();
        expect(cells.filter((cell) => /^[=+\-@\t\r]/.test(cell))).toEqual([]);
      },
    ),
    { seed: 5, numRuns: 60 },
  ));

test('a journal of many pages comes back from CSV', async () => {
  const journal = await emptyJournal();
  await generateJournal(journal, { seed: 2, activities: 1000, people: 30, photos: 0, now: NOW });
  await expectRoundTrip(journal);
});

test('a row of the spreadsheet', async () => {
  setTimeZone('Europe/Berlin');
  const journal = await emptyJournal();
  const rating = { overall: 4, note: '-1 for rain' };
  await addActivity(journal, {
    people: ['Sam', 'Ana'],
    place: 'Bar; "Zoo"',
    notes: '=1+1',
    tags: ['@home'],
    rating,
  });
  const file = await exportActivities(journal, NOW);
  expect([file.name, ...file.bytes.subarray(0, 3)]).toEqual(['diary-2026-11-18.csv', 0xef, 0xbb, 0xbf]);
  expect(
    textOf(file)
      .split('\r\n')[1]
      .replace(/,*#.*$/, ''),
  ).toBe(`2026-11-10,19:00,date,Ana | Sam,"Bar; ""Zoo""",,'@home,'=1+1,,4,,,unsure,UTC+01:00,,'-1 for rain`);
});

test('people come back from vCard with their picture, and another reader agrees', async () => {
  const journal = await emptyJournal();
  await generateJournal(journal, {
    seed: 4,
    activities: 0,
    people: 60,
    photos: 55,
    photoBytes: 3000,
    now: NOW,
  });
  const awkward = {
    ...BLANK_CONTACT,
    name: 'Lee; "Jr", \\n',
    notes: `${'寿司🙂 '.repeat(40)}\nEND:VCARD\nTEL:1`,
  };
  await journal.write((writer) =>
    writer.create('contacts', [{ ...newRow(NOW), ...contactColumns(awkward, NOW) }]),
  );
  const file = await exportPeople(journal, NOW);
  const { contacts: cards, skipped } = await readFile(file.bytes);
  expect([cards.length, skipped]).toEqual([61, []]);

  const hex = (photos) => photos.filter(Boolean).map((bytes) => Buffer.from(bytes).toString('hex'));
  for (const contact of await journal.select('contacts')) {
    const card = cards.find(({ name }) => name === contact.name);
    for (const field of Object.keys(BLANK_CONTACT)) expect(card[field]).toBe(contact[field]);
    const first = (await photoIdsOf(journal, contact.id)).slice(0, 1);
    expect(hex(card.photos)).toEqual(hex([...(await readPhotos(journal, 'thumbnail', first)).values()]));
  }

  expect(
    Math.max(
      ...textOf(file)
        .split('\r\n')
        .map((line) => Buffer.byteLength(line)),
    ),
  ).toBeLessThanOrEqual(75);
  const parsed = ICAL.parse(textOf(file)).map((card) => new ICAL.Component(card));
  expect(parsed.map((card) => card.getFirstPropertyValue('note') ?? '')).toEqual(
    cards.map(({ notes }) => notes),
  );
});
