import { calendarOf, cardOf, eventOf, healthExportOf, healthRecordOf } from '@test/support/importFiles';
import { importFile } from '@test/support/sampleJournal';
import { emptyJournal } from '@test/support/journal';

const ROW = '2024-01-31,19:30,Zoë & أحمد,4,Café,gig,$45.00';

// Made by version 1.0.0. Journals hold these, so a file that it imported is known only while they stay the same.
test.each([
  [
    'rows',
    `Date,Time,Who,Rating,Where,Tags,Shoes\n${ROW}\n${ROW}\n`,
    ['ca9c528bda59bcf7-1 5c3fff4b045639e4', 'ca9c528bda59bcf7-2 5c3fff4b045639e4'],
  ],
  [
    'a date in three columns',
    'Year,Month,Day,Type,Name,Protection,Overall,See again\n2024,2,3,sex,Sam,yes,5,yes\n',
    ['901397e3f79cf4ee-1 70d63837572884b4'],
  ],
  ['a card', cardOf('FN:Sam Carter', 'TEL:+44 7700 900123', 'EMAIL:sam@example.com'), ['128c87d76b3a2852-1']],
  [
    'events',
    calendarOf(
      eventOf('UID:a1', 'SUMMARY:Dinner', 'DTSTART;TZID=Europe/Berlin:20240131T193000'),
      eventOf('SUMMARY:Walk', 'DTSTART;VALUE=DATE:20240201'),
      eventOf('UID:a2', 'DTSTART:20240202T100000'),
    ),
    ['4cd4eb6e448ef804-1', '9ab333990ef633a2-1', 'c28e840a61a07016-1'],
  ],
  ['a Health record', healthExportOf(healthRecordOf('2024-01-31 22:00:00 +0100')), ['ecf16fe24ea40c25-1']],
])('the fingerprints of %s never change', async (_, file, released) => {
  const journal = await emptyJournal();
  await importFile(journal, 'file', file);
  const rows = [...(await journal.select('activities')), ...(await journal.select('contacts'))];
  const stored = rows.flatMap(({ fingerprint }) => fingerprint ?? []);
  // What later versions note of a record follows behind.
  expect(stored.map((text, at) => text.slice(0, released[at]?.length))).toEqual(released);
});
