import { shiftDay } from '@/domain/time';
import { readReminder } from '@/journal/activities/reminder';
import { readOverview, readStory } from '@/journal/contacts/story';
import { saveNote } from '@/journal/notes/write';
import { addActivity, emptyJournal, NOW } from '@test/support/journal';
import { storyItems } from './storyItems';

const addNote = (journal, day, flag = null) =>
  saveNote(journal, { id: `note ${day}`, contactId: 'sam', day, flag, text: `Noted ${day}` }, NOW);

async function lived() {
  const journal = await emptyJournal();
  await addActivity(journal, { day: '2026-09-01', notes: 'First', rating: { overall: 2, note: 'Shy' } });
  await addActivity(journal, { day: '2026-10-10', rating: { overall: 4, seeAgain: 'yes', note: 'Warm' } });
  await addActivity(journal, { day: '2026-11-10', place: 'Park' });
  await addActivity(journal, { day: '2026-11-19', cancelled: true, notes: 'Called off' });
  await addActivity(journal, { day: '2026-11-21', place: 'Odeon', notes: 'Tickets' });
  await addActivity(journal, { day: '2026-11-11', people: ['Ana'], notes: 'Not theirs' });
  await addNote(journal, '2026-08-20', 'red');
  await addNote(journal, '2026-10-10');
  await addNote(journal, '2026-11-18', 'green');
  return journal;
}

const outlineOf = (story) =>
  storyItems(story).map((item) =>
    item.type === 'activity' ? `activity ${story.entries[item.index].day}` : item.id,
  );

test('a timeline has plans first, then activities and notes as one run', async () => {
  expect(outlineOf(await readStory(await lived(), 'sam', 32, NOW))).toEqual([
    ...['month null', 'activity null', 'activity null'],
    ...['month 2026-11', 'note 2026-11-18', 'activity 2026-11-10'],
    ...['month 2026-10', 'note 2026-10-10', 'activity 2026-10-10'],
    ...['month 2026-09', 'activity 2026-09-01'],
    ...['month 2026-08', 'note 2026-08-20'],
  ]);
});

test('reading further only adds to the end of a timeline', async () => {
  const journal = await lived();
  const whole = outlineOf(await readStory(journal, 'sam', 32, NOW));
  for (const count of [1, 2, 3, 4, 5]) {
    const start = outlineOf(await readStory(journal, 'sam', count, NOW));
    expect(start).toEqual(whole.slice(0, start.length));
  }
});

test('a profile has the next plan that stands, red flags first, and the ratings oldest first', async () => {
  expect(await readOverview(await lived(), 'sam', NOW)).toMatchObject({
    nextPlan: { day: '2026-11-21', place: 'Odeon' },
    firstSeen: '2026-09-01',
    lastSeen: '2026-11-10',
    lastAnswer: 'yes',
    noteCount: 3,
    flags: [{ flag: 'red' }, { flag: 'green' }],
    ratings: [{ overall: 2 }, { overall: 4 }],
  });
});

test('Before you go gathers what was written over all dates, though the last has no word', async () => {
  const journal = await lived();
  const texts = async () => (await readReminder(journal, 'sam', NOW)).written.map(({ text }) => text);
  expect(await readReminder(journal, 'sam', NOW)).toMatchObject({
    last: { place: 'Park' },
    flags: { length: 2 },
  });
  expect(await texts()).toEqual(['Noted 2026-10-10', 'Warm', 'First\nShy']);
  for (const days of [1, 2, 3]) await addNote(journal, shiftDay('2026-11-11', days));
  expect(await texts()).toEqual(
    ['14', '13', '12'].map((day) => `Noted 2026-11-${day}`).concat('Noted 2026-10-10'),
  );
});
