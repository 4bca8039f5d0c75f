import { blankDraft, checkActivityDraft, draftOf, entryOf, lastNight, lossFromSaving } from './activityDraft';
import { startOn } from './time';

const NOW = Date.parse('2026-11-18T12:00Z');
const SAM = { id: 'sam', name: 'Sam' };
const RATING = { overall: 4, chemistry: 3, satisfaction: 5, seeAgain: 'yes', note: 'Easy' };

const stored = (changes = {}) => ({
  id: 'one',
  kind: 'both',
  ...startOn('2026-11-10', '19:00'),
  durationMin: null,
  place: '',
  notes: '',
  protection: 'yes',
  cancelled: false,
  people: [SAM],
  tags: [],
  rating: RATING,
  ...changes,
});

const wrongIn = (draft, activity) =>
  Object.entries(checkActivityDraft(draft, activity, NOW)).flatMap(([name, problem]) =>
    problem ? [name] : [],
  );

afterEach(() => setTimeZone('UTC'));

test('at 00:30 after the clocks went forward, last night is the day before', () => {
  setTimeZone('Europe/Berlin');
  expect(lastNight(Date.parse('2026-03-30T00:30+02:00')).day).toBe('2026-03-29');
});

test('a new activity needs a person and a time, and its stars are all or none', () => {
  const draft = blankDraft('new', { day: '2026-11-10', time: '' });
  expect(wrongIn(draft, null)).toEqual(['people', 'time']);
  const filled = { ...draft, people: [SAM], time: '19:00', kind: 'sex' };
  expect(wrongIn(filled, null)).toEqual([]);
  expect(wrongIn({ ...filled, chemistry: 2 }, null)).toEqual(['overall', 'satisfaction']);
  expect(wrongIn({ ...filled, typedName: 'An', duration: '1e2' }, null)).toEqual(['people', 'duration']);
});

test('a thin imported activity can be saved as it is', () => {
  const thin = stored({ people: [], time: null, rating: { ...RATING, chemistry: null, satisfaction: null } });
  expect(wrongIn(draftOf(thin), thin)).toEqual([]);
  expect(lossFromSaving(draftOf(thin), thin, NOW)).toBeUndefined();
  expect(entryOf(draftOf(thin), thin, NOW)).toMatchObject({ time: null, people: [], rating: thin.rating });
});

test('an edit made in another zone keeps the instant, unless the start is changed', () => {
  setTimeZone('Pacific/Auckland');
  const activity = stored(startOn('2026-03-01', '08:00'));
  setTimeZone('Europe/London');
  expect(entryOf(draftOf(activity), activity, NOW)).toMatchObject({
    day: '2026-03-01',
    startAt: Date.parse('2026-02-28T19:00Z'),
  });
  expect(entryOf({ ...draftOf(activity), time: '09:00' }, activity, NOW).startAt).toBe(
    Date.parse('2026-03-01T09:00Z'),
  );
});

test('a date changed to sex keeps its rating, and asks for the satisfaction', () => {
  const date = stored({ kind: 'date', protection: null, rating: { ...RATING, satisfaction: null } });
  const draft = { ...draftOf(date), kind: 'sex' };
  expect(wrongIn(draft, date)).toEqual(['satisfaction']);
  expect(entryOf({ ...draft, satisfaction: 5 }, date, NOW).rating).toEqual(RATING);
});

test.each([
  [{ day: '2026-11-19' }, 'The rating and its note will be removed, as this is now in the future.'],
  [{ overall: null, chemistry: null, satisfaction: null }, 'The rating and its note will be removed.'],
  [
    { kind: 'date' },
    'The satisfaction and protection that you recorded will be removed, as this is now a date without sex.',
  ],
  [{ kind: 'sex', notes: 'more' }, undefined],
])('what saving %j would discard', (changes, loss) => {
  expect(lossFromSaving({ ...draftOf(stored()), ...changes }, stored(), NOW)).toBe(loss);
});

test.each([
  ['moved to a time to come is a plan again', { day: '2026-11-27' }, false],
  ['moved into the past stays cancelled', { day: '2026-11-02' }, true],
  ['given a note stays cancelled', { notes: 'Flu' }, true],
])('a cancelled plan %s', (_, changes, cancelled) => {
  const plan = stored({ ...startOn('2026-11-20', '19:00'), cancelled: true, rating: null });
  expect(entryOf({ ...draftOf(plan), ...changes }, plan, NOW).cancelled).toBe(cancelled);
});
