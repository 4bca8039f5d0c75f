import { healthExportOf, healthRecordOf, STEP_RECORD, zipOf } from '@test/support/importFiles';
import { readFile } from '@test/support/importing';

const EXPORT = healthExportOf(
  STEP_RECORD,
  healthRecordOf('2026-10-13 23:50:00 +0100', '2026-10-14 00:20:00 +0100', 1),
  healthRecordOf('2026-10-15 00:10:00 +1300'),
  healthRecordOf('2026-10-16 21:00:00 -0700', undefined, 0),
  healthRecordOf('soon'),
);

test.each([
  ['export.xml', EXPORT],
  ['export.xml as UTF-16', Buffer.from(`\ufeff${EXPORT}`, 'utf16le')],
  [
    'export.zip',
    zipOf({
      'apple_health_export/export_cda.xml': '<ClinicalDocument/>',
      'apple_health_export/导出.xml': EXPORT,
    }),
  ],
])('%s gives its records on their own clocks, with protection', async (name, content) => {
  expect(await readFile(content, {}, name)).toMatchObject({
    activities: [
      {
        line: 7,
        kind: 'sex',
        people: [],
        day: '2026-10-13',
        time: '23:50',
        durationMin: 30,
        protection: 'yes',
      },
      {
        line: 10,
        day: '2026-10-15',
        startAt: Date.parse('2026-10-14T11:10Z'),
        durationMin: null,
        protection: 'unknown',
      },
      { line: 11, protection: 'no' },
    ],
    skipped: [{ line: 14, reason: 'The start “soon” is not a date.' }],
  });
});

test('no record is lost or doubled where one chunk of the stream ends', async () => {
  const records = Array.from({ length: 4000 }, (_, index) =>
    healthRecordOf('2026-10-13 22:00:00 +0100', undefined, index % 2 ? 1 : 0),
  );
  const { activities, skipped } = await readFile(healthExportOf(...records));
  expect(skipped).toEqual([]);
  expect(activities.map(({ line, protection }) => `${line} ${protection}`)).toEqual(
    records.map((_, index) => `${6 + 3 * index} ${index % 2 ? 'yes' : 'no'}`),
  );
});

test('an export with none says so', () =>
  expect(readFile(healthExportOf(STEP_RECORD))).rejects.toRefuse('no sexual activity'));

test('an export that is cut short says so', async () => {
  const { activities, skipped } = await readFile(EXPORT.slice(0, EXPORT.indexOf('2026-10-16')));
  expect(activities).toHaveLength(2);
  expect(skipped.map(({ reason }) => reason)).toEqual([
    'This record is damaged.',
    expect.stringContaining('cut short'),
  ]);
  await expect(readFile(zipOf({ 'export.xml': EXPORT }).slice(0, -30))).rejects.toRefuse('cut short');
});

test('a time on the 12-hour clock is read', async () => {
  const record = healthRecordOf('2026-10-13 10:30:00\u202fPM +0100', '2026-10-13 11:00:00 pm +0100');
  expect((await readFile(healthExportOf(record))).activities).toMatchObject([
    { day: '2026-10-13', time: '22:30', startAt: Date.parse('2026-10-13T21:30Z'), durationMin: 30 },
  ]);
});
