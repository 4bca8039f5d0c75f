import fc from 'fast-check';
import { Refusal } from '@/domain/failure';
import { shiftDay } from '@/domain/time';
import { mergePeople } from '@test/support/contacts';
import { backupOf, restoreInto } from '@test/support/backups';
import { addActivity, emptyJournal, NOW } from '@test/support/journal';
import { importFile } from '@test/support/sampleJournal';
import { deleteActivity, rateActivity, setCancelled } from '../activities/write';
import { listEveryone } from '../contacts/list';
import { deleteContact } from '../contacts/write';
import { undoImport } from '../imports/undo';
import { deleteTag, mergeTags } from '../tags';
import { readMatches } from '../trends/ranking';
import { scopeOf } from '../trends/scope';
import { BY_DAY, readTotals } from '../trends/totals';
import { inBulk } from './triggers';

const DAY_MS = 86_400_000;
const HAPPENED = 'not a.cancelled and a.startAt <= ?';
const TOGETHER = `from contacts c left join (
    select contactId, day, r.* from activityPeople p join activities a on a.id = p.activityId
    left join ratings r on r.activityId = a.id where ${HAPPENED}
  ) on contactId = c.id group by c.id`;

const RATED = `(select *, kind in ('date', 'both') isDate, kind in ('sex', 'both') isSex from activities) a
  left join ratings r on r.activityId = a.id`;
const COUNT_NAMES = 'dates, ratedDates, overallSum, sex, ratedSex, satisfactionSum';
const COUNTS = `count(*) filter (where isDate) dates, count(overall) filter (where isDate) ratedDates,
  total(overall) filter (where isDate) overallSum, count(*) filter (where isSex) sex,
  count(satisfaction) filter (where isSex) ratedSex, total(satisfaction) filter (where isSex) satisfactionSum`;

const byId = (rows) => [...rows].sort((a, b) => (a.id < b.id ? -1 : 1));

/** Counts again from the records alone, in SQL that shares nothing with the summaries. */
async function expectRecount(journal, now) {
  expect(byId(await listEveryone(journal, now))).toMatchObject(
    await journal.all(
      `select c.id, count(day) activityCount, avg(overall) averageRating, max(day) lastSeen ${TOGETHER} order by 1`,
      [now],
    ),
  );
  expect(byId((await readMatches(journal, now)).ranking)).toMatchObject(
    await journal.all(
      `select c.id, count(overall) rated, avg(overall) overall, avg(chemistry) chemistry,
         avg(satisfaction) satisfaction ${TOGETHER} having rated >= 2 order by 1`,
      [now],
    ),
  );
  const ever = scopeOf({}, { from: '2000-01-01', to: '2100-12-31' }, now);
  expect(await readTotals(journal, ever, BY_DAY)).toEqual(
    await journal.all(
      `select day, ${COUNTS}, total(overall * overall) filter (where isDate) overallSquares,
         count(cost) costed, total(round(cost * 1000)) costMills, count(durationMin) timed, total(durationMin) minutes
       from ${RATED} where ${HAPPENED} and not solo group by day order by day`,
      [now],
    ),
  );
  // No row may outlast what it was made from.
  for (const [kept, recounted] of [
    [
      `ownerId, day, ${COUNT_NAMES} from daySums`,
      `ownerId, day, ${COUNTS} from ${RATED} join (
         select id activityId, iif(solo, '-', '') ownerId from activities
         union all select activityId, contactId from activityPeople
         union all select activityId, tagId from activityTags
       ) owners on owners.activityId = a.id where not cancelled group by 1, 2`,
    ],
    [
      `trait, month, value, ${COUNT_NAMES} from traitSums`,
      `trait, substr(day, 1, 7) month, value, ${COUNTS} from ${RATED} join (
         select id activityId, 'place' trait, place value from activities where place <> ''
         union all select id, 'hour', 0 + substr(time, 1, 2) from activities where time is not null
         union all select id, 'length', iif(durationMin = 45, 30, 120) from activities where durationMin
         union all select activityId, 'tag', tagId from activityTags
       ) traits on traits.activityId = a.id where not cancelled group by 1, 2, 3`,
    ],
    [
      'contactId from contactSums',
      'distinct contactId from activityPeople join activities a on a.id = activityId where not cancelled',
    ],
    [
      '* from peopleByTime',
      'contactId ownerId, localStart, activityId from activityPeople join activities a on a.id = activityId',
    ],
    [
      'contactId, lastAnswer from contactSums where lastAnswer is not null',
      `contactId, lastAnswer from (select contactId, seeAgain lastAnswer, max(localStart || a.id)
         from activityPeople p join activities a on a.id = p.activityId join ratings r on r.activityId = a.id
         where seeAgain is not null and not cancelled group by contactId)`,
    ],
    [
      'ownerId, activityId from answersByTime',
      `contactId ownerId, a.id activityId from activityPeople p join activities a on a.id = p.activityId
         join ratings r on r.activityId = a.id where seeAgain is not null and not cancelled`,
    ],
    [
      '* from tagsByTime',
      'tagId ownerId, localStart, activityId from activityTags join activities a on a.id = activityId',
    ],
  ]) {
    const rowsOf = async (sql) =>
      (await journal.all(`select ${sql}`)).map((row) => JSON.stringify(row)).sort();
    expect(await rowsOf(kept)).toEqual(await rowsOf(recounted));
  }
}

const spreadsheet = (rows, salt) =>
  [
    'Date,Type,People,Tags,Notes,Overall',
    ...Array.from({ length: rows }, (_, row) =>
      [
        shiftDay('2026-11-14', row % 3),
        ['date', 'sex', 'both'][(row + salt) % 3],
        ['Ana', 'Dee'][row % 2],
        'walk',
        `Row ${salt} ${row}`,
        1 + (row % 5),
      ].join(),
    ),
  ].join('\n');

const stars = fc.integer({ min: 1, max: 5 });
const rating = fc.record({
  overall: stars,
  chemistry: fc.option(stars),
  satisfaction: fc.option(stars),
  seeAgain: fc.constantFrom('yes', 'no', null),
});
const step = fc.record({
  action: fc.constantFrom(
    ...['save', 'save', 'save', 'save', 'edit', 'edit', 'rate', 'cancel', 'delete', 'undo', 'undo'],
    ...['deleteContact', 'mergeContacts', 'deleteTag', 'mergeTags', 'import', 'backUp', 'restore'],
  ),
  picks: fc.tuple(fc.nat(50), fc.nat(50)),
  rating,
  entry: fc.record({
    day: fc.integer({ min: -3, max: 2 }).map((days) => shiftDay('2026-11-18', days)),
    time: fc.constantFrom(null, '09:00', '19:00'),
    kind: fc.constantFrom('date', 'sex', 'both'),
    people: fc.subarray(['Ana', 'Ben', 'Cy']),
    tags: fc.subarray(['walk', 'gig']),
    place: fc.constantFrom('', 'Park', '12'),
    durationMin: fc.constantFrom(null, 45, 120),
    cost: fc.constantFrom(null, 0, 0.1, 12.35),
    rating: fc.option(rating),
  }),
});

test('after any mix of writes, and at any time, the summaries equal a recount', async () => {
  const done = new Set();
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 25, maxLength: 40 }), async (steps) => {
      const journal = await emptyJournal();
      const undos = [];
      let backup;
      for (const [index, { action, picks, entry, rating }] of steps.entries()) {
        const now = NOW + index;
        const pick = async (table, which = 0) => {
          const rows = await journal.all(`select id from ${table} order by rowid`);
          return rows[picks[which] % rows.length]?.id ?? 'none';
        };
        const actions = {
          save: () => addActivity(journal, { ...entry, now }),
          edit: async () => addActivity(journal, { ...entry, now, id: await pick('activities') }),
          rate: async () => rateActivity(journal, await pick('activities'), { ...rating, note: '' }, now),
          cancel: async () => setCancelled(journal, await pick('activities'), picks[1] % 3 > 0, now),
          delete: async () => undos.push(await deleteActivity(journal, await pick('activities'))),
          deleteContact: async () => undos.push(await deleteContact(journal, await pick('contacts'))),
          mergeContacts: async () =>
            undos.push(await mergePeople(journal, await pick('contacts'), await pick('contacts', 1), now)),
          deleteTag: async () => undos.push(await deleteTag(journal, await pick('tags'))),
          mergeTags: async () =>
            undos.push(await mergeTags(journal, await pick('tags'), await pick('tags', 1))),
          async import() {
            const id = await importFile(journal, 'rows.csv', spreadsheet(4, index), now);
            undos.push(() => undoImport(journal, id));
          },
          undo: async () => undos.pop()?.(),
          backUp: async () => (backup = await backupOf(journal, { now })),
          restore: async () => backup && restoreInto(journal, backup, { now }),
        };
        // A write that is refused, as is undoing what a restore has brought back, must leave the summaries right too.
        await actions[action]().then(
          () => done.add(action),
          (error) => error instanceof Refusal || /UNIQUE/.test(error.message) || Promise.reject(error),
        );
        await expectRecount(journal, NOW + ((picks[0] % 7) - 3) * DAY_MS);
      }
    }),
    { seed: 1, numRuns: 12, endOnFailure: true },
  );
  expect(done.size).toBe(13);
});

describe('work in bulk, which sets the triggers aside', () => {
  const definitions = (journal) => journal.all('select sql from sqlite_master order by name');

  test('leaves the summaries right and the triggers back, after an import, a restore and an undo', async () => {
    const [journal, other] = [await emptyJournal(), await emptyJournal()];
    const before = await definitions(journal);
    await addActivity(journal, { people: ['Ana'], tags: ['walk'], day: '2026-12-01' });
    const id = await importFile(journal, 'rows.csv', spreadsheet(1000, 0));
    await expectRecount(journal, NOW);
    await restoreInto(other, await backupOf(journal));
    await expectRecount(other, NOW);
    await undoImport(journal, id);
    await expectRecount(journal, NOW);
    expect([await definitions(journal), await definitions(other)]).toEqual([before, before]);
  });

  test('leaves the triggers in place when it fails', async () => {
    const journal = await emptyJournal();
    const before = await definitions(journal);
    const failing = journal.write((writer) =>
      inBulk(writer, 5000, () => Promise.reject(new Error('Stopped'))),
    );
    await expect(failing).rejects.toThrow('Stopped');
    expect(await definitions(journal)).toEqual(before);
  });
});
