import { shiftDay } from '@/domain/time';
import { addActivity, emptyJournal, NOW } from '@test/support/journal';
import { generateJournal } from '../../../../bench/generateJournal';
import { BLANK_CONTACT, STATUSES } from '@/domain/records';
import { saveNote } from '../notes/write';
import { countPeople, listQuiet, listWhoIsNext } from './whoIsNext';
import { saveContact, setStatus } from './write';
import { listEveryone, listPeople } from './list';

test('people sort with the unseen and unrated last, and ties by name', async () => {
  const journal = await emptyJournal();
  await addActivity(journal, { people: ['A'], day: '2026-12-24' });
  await addActivity(journal, { people: ['D'], day: '2025-12-31', rating: { overall: 4 } });
  await addActivity(journal, { people: ['D'], day: '2026-12-25' });
  await addActivity(journal, { people: ['C'], day: '2026-03-01', rating: { overall: 3 } });
  await addActivity(journal, { people: ['B'], day: '2026-01-02', rating: { overall: 4 } });
  await journal.write((writer) => writer.update('contacts', 'b', { status: 'ended' }));
  const names = async (order, status = null) =>
    (await listPeople(journal, { order, status }, 40, NOW)).map(({ name }) => name).join('');
  expect(
    await Promise.all([names('lastSeen'), names('rating'), names('name'), names('rating', 'active')]),
  ).toEqual(['CBDA', 'BDCA', 'ABCD', 'DCA']);
});

test.each([1, 2])(
  'any first few are those of everyone sorted, whatever is planned (seed %i)',
  async (seed) => {
    const journal = await emptyJournal();
    await generateJournal(journal, { seed, activities: 150, people: 70, photos: 0, now: NOW });
    const figures = {
      lastSeen: ({ lastSeen }) => Date.parse(lastSeen ?? '1970-01-01'),
      rating: ({ averageRating }) => averageRating ?? 0,
      name: () => 0,
    };
    // With the clock put back, rated activities are plans again.
    for (const now of [NOW, Date.parse(shiftDay('2026-11-18', -300))]) {
      const everyone = await listEveryone(journal, now);
      expect(everyone.filter(({ lastSeen }) => !lastSeen).length).toBeGreaterThan(3);
      for (const [order, figure] of Object.entries(figures))
        for (const status of [null, 'active', 'paused', 'ended']) {
          const sorted = everyone
            .filter((person) => !status || person.status === status)
            .sort((a, b) => figure(b) - figure(a));
          for (const count of [1, 7, 40, 65, 80])
            expect(await listPeople(journal, { order, status }, count, now)).toEqual(sorted.slice(0, count));
        }
    }
  },
);

const EVERYONE = { statuses: STATUSES, withEnded: true };

const addContact = (journal, id, values = {}, now = NOW) =>
  saveContact(journal, { ...BLANK_CONTACT, id, name: id, photoIds: [], ...values }, now);

test('who is next: plans, those to see again by longest wait, the rest, and the ended', async () => {
  const journal = await emptyJournal();
  const met = (name, day, seeAgain) =>
    addActivity(journal, { people: [name], day, rating: { overall: 4, seeAgain } });
  await addActivity(journal, { people: ['later'], day: '2026-12-01' });
  await addActivity(journal, { people: ['soon'], day: '2026-11-19' });
  await met('soon', '2026-01-01', 'yes');
  await met('waiting', '2026-08-18', 'yes');
  await addActivity(journal, { people: ['waiting'], day: '2026-11-20', cancelled: true });
  await met('keen', '2026-10-01', 'yes');
  await met('keen', '2026-11-10', null);
  await met('cooled', '2026-08-01', 'yes');
  await met('cooled', '2026-08-19', 'no');
  await met('paused', '2026-03-01', 'yes');
  await met('over', '2026-04-01', 'yes');
  await addContact(journal, 'new');
  await addContact(journal, 'old', {}, NOW - 30 * 86_400_000);
  await setStatus(journal, ['paused'], 'paused', NOW);
  await setStatus(journal, ['over'], 'ended', NOW);

  const listed = async (shown) =>
    (await listWhoIsNext(journal, shown, 40, NOW)).map(({ section, id }) => `${section} ${id}`);
  const open = [
    'planned soon',
    'planned later',
    'again waiting',
    'again keen',
    'rest new',
    'rest cooled',
    'rest paused',
    'rest old',
  ];
  expect(await listed({ ...EVERYONE, withEnded: false })).toEqual(open);
  expect(await listed(EVERYONE)).toEqual([...open, 'ended over']);
  expect(await listed({ statuses: ['paused'], withEnded: true })).toEqual(['rest paused']);
  expect((await listQuiet(journal, NOW)).map(({ id }) => id)).toEqual(['waiting']);
  expect(await countPeople(journal, NOW)).toEqual({ ended: 1, quiet: 1 });
});

test('who is next holds everyone once, and any first few are its start', async () => {
  const journal = await emptyJournal();
  await generateJournal(journal, { seed: 3, activities: 150, people: 70, photos: 0, now: NOW });
  for (const now of [NOW, NOW - 300 * 86_400_000]) {
    const all = await listWhoIsNext(journal, EVERYONE, 100, now);
    expect(all.map(({ id }) => id).sort()).toEqual(
      (await listEveryone(journal, now)).map(({ id }) => id).sort(),
    );
    expect(all.filter(({ section, nextDay }) => (section === 'planned') !== Boolean(nextDay))).toEqual([]);
    for (const count of [1, 7, 40])
      expect(await listWhoIsNext(journal, EVERYONE, count, now)).toEqual(all.slice(0, count));
  }
});

test('a row has the start of the latest note', async () => {
  const journal = await emptyJournal();
  await addContact(journal, 'sam');
  await saveNote(
    journal,
    { id: 'a', contactId: 'sam', day: '2026-11-02', flag: 'red', text: 'x'.repeat(900) },
    NOW,
  );
  await saveNote(
    journal,
    { id: 'b', contactId: 'sam', day: '2026-11-01', flag: null, text: 'Earlier' },
    NOW + 1,
  );
  expect(await listEveryone(journal, NOW)).toMatchObject([
    { latestNote: { flag: 'red', text: 'x'.repeat(160) } },
  ]);
});

test('namesakes are told apart by the first thing that they do not share', async () => {
  const journal = await emptyJournal();
  const alexes = { a: { nickname: 'Lex' }, b: { howMet: 'Gym' }, c: { phone: '123456' }, d: {}, e: {} };
  for (const [id, values] of Object.entries(alexes))
    await addContact(journal, id, { name: 'Alex', howMet: 'Hinge', ...values });
  await addContact(journal, 'f', { name: 'alex' }, 5000);
  await addContact(journal, 'g', { name: 'Sam', nickname: 'S' });
  const found = await listEveryone(journal, NOW);
  expect(Object.fromEntries(found.map(({ id, distinction }) => [id, distinction]))).toEqual({
    a: { by: 'nickname', value: 'Lex' },
    b: { by: 'howMet', value: 'Gym' },
    c: { by: 'phone', value: '123456' },
    d: { by: 'number', value: 5 },
    e: { by: 'number', value: 6 },
    f: { by: 'createdAt', value: 5000 },
    g: null,
  });
});
