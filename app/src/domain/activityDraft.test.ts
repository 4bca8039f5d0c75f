import fc from 'fast-check';
import { lossesInWords } from '@/wording/editors';
import { checkInAfter, firstLineOf } from './activity';
import { againLike, ALONE, lastNight, movedTo, withMethodToggled } from './activityChanges';
import { ACTIVITY_DRAFT, blankDraft, checkActivityDraft, draftOf, entryOf } from './activityDraft';
import { lossesFromSaving } from './activityLosses';
import { restoreDraft } from './draft';
import { BLANK_ACTIVITY } from './records';
import { startOn } from './time';

const NOW = Date.parse('2026-11-18T12:00Z');
const SAM = { id: 'sam', name: 'Sam' };
const RATING = { overall: 4, chemistry: 3, satisfaction: 5, seeAgain: 'yes', note: 'Easy' };

const stored = (changes = {}) => ({
  ...BLANK_ACTIVITY,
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
  Object.entries(checkActivityDraft(draft, activity, NOW))
    .flatMap(([name, problem]) => (problem ? [name] : []))
    .sort();

const lossFrom = (draft, activity) =>
  lossesInWords(lossesFromSaving(draft, activity, NOW)).replace(/\n+/g, ' ');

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
  expect(wrongIn({ ...filled, typedName: 'An', durationMin: '1e2' }, null)).toEqual([
    'durationMin',
    'people',
  ]);
});

test('a thin imported activity can be saved as it is', () => {
  const thin = stored({ people: [], time: null, rating: { ...RATING, chemistry: null, satisfaction: null } });
  expect(wrongIn(draftOf(thin), thin)).toEqual([]);
  expect(lossFrom(draftOf(thin), thin)).toBe('');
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
  [{ day: '2026-11-19' }, 'This is now in the future. The rating and its note will be removed.'],
  [{ overall: null, chemistry: null, satisfaction: null }, 'The rating and its note will be removed.'],
  [
    { kind: 'date', methods: ['condom'] },
    'This is now a date without sex. The satisfaction that you recorded will be removed. ' +
      'Your answer about protection will be removed. The methods that you chose will be removed.',
  ],
  [
    { ...ALONE, protection: 'unknown', satisfaction: null },
    'This is now just you. The chemistry that you recorded will be removed. Your answer to “Would see again” will be removed.',
  ],
  [{ kind: 'sex', notes: 'more' }, ''],
])('what saving %j would discard', (changes, loss) => {
  expect(lossFrom({ ...draftOf(stored()), ...changes }, stored())).toBe(loss);
});

test.each([
  ['moved to a time to come is a plan again', movedTo({ day: '2026-11-27' }), false],
  ['moved to the day on which it did happen counts', movedTo({ day: '2026-11-02' }), false],
  ['given a note stays cancelled', { notes: 'Flu' }, true],
])('a cancelled plan %s', (_, changes, cancelled) => {
  const plan = stored({ ...startOn('2026-11-20', '19:00'), cancelled: true, rating: null });
  expect(entryOf({ ...draftOf(plan), ...changes }, plan, NOW).cancelled).toBe(cancelled);
});

const fresh = (changes = {}) => ({ ...blankDraft('new', { day: '2026-11-10', time: '19:00' }), ...changes });

test('stars given in the editor answer nothing about seeing them again', () => {
  expect(entryOf(fresh({ people: [SAM], overall: 4, chemistry: 4 }), null, NOW).rating.seeAgain).toBeNull();
});

test('"Just me" needs one rating and no protection, and "Someone else" needs no contact', () => {
  const solo = fresh({ ...ALONE, kind: 'sex', overall: 4 });
  expect(wrongIn(solo, null)).toEqual([]);
  expect(entryOf(solo, null, NOW)).toMatchObject({
    solo: true,
    people: [],
    protection: null,
    rating: { overall: 4, chemistry: null },
  });
  expect(wrongIn(fresh({ someoneElse: true }), null)).toEqual([]);
  const alone = stored({ people: [], solo: true, rating: null });
  expect(wrongIn({ ...draftOf(alone), solo: false }, alone)).toEqual(['people']);
});

test('an edit keeps what the editor does not show', () => {
  const hidden = { deletedPeople: ['gone'], ratingSkipped: true };
  expect(entryOf(draftOf(stored(hidden)), stored(hidden), NOW)).toMatchObject(hidden);
});

test('a name, tag or method of invisible characters is refused', () => {
  const unseen = '\u200b\u2060';
  const draft = fresh({ kind: 'sex', typedName: unseen, typedTag: unseen, typedMethod: unseen });
  expect(checkActivityDraft(draft, null, NOW).people).toEqual({ code: 'noName' });
  expect(wrongIn(draft, null)).toEqual(['people', 'typedMethod', 'typedTag']);
});

test.each(['۹۰', '٩٠', '９０', ' ९० '])('the duration %s is 90 minutes', (durationMin) => {
  expect(entryOf(fresh({ durationMin }), null, NOW).durationMin).toBe(90);
});

test('a method that was typed is saved once, in the app’s spelling if it has one', () => {
  const methodsOf = (typedMethod) => entryOf(fresh({ methods: ['condom'], typedMethod }), null, NOW).methods;
  expect(['', 'Condom', 'iud', ' Vasectomy '].map(methodsOf)).toEqual([
    ['condom'],
    ['condom'],
    ['condom', 'IUD'],
    ['condom', 'Vasectomy'],
  ]);
});

test('"Again with" keeps who was chosen and a place that was typed, and brings no methods', () => {
  const last = stored({ place: 'Home', methods: ['condom'] });
  const ana = { id: 'ana', name: 'Ana' };
  expect(againLike(last, fresh())).toEqual({
    kind: 'both',
    place: 'Home',
    protection: 'yes',
    people: [SAM],
    solo: false,
  });
  const changes = againLike(last, fresh({ people: [ana], place: 'Hotel' }));
  expect(changes.people).toEqual([ana, SAM]);
  expect(changes).not.toHaveProperty('place');
});

test('a condom answers "Protection used", but overrules no No, and the pill answers nothing', () => {
  const toggled = (method, changes) => withMethodToggled(fresh(changes), method);
  expect(toggled('condom', { protection: 'unknown' })).toEqual({ methods: ['condom'], protection: 'yes' });
  expect(toggled('condom', { protection: 'no' })).toEqual({ methods: ['condom'] });
  expect(toggled('condom', { methods: ['condom', 'pill'] })).toEqual({ methods: ['pill'] });
  expect(toggled('pill', { protection: 'unknown' })).toEqual({ methods: ['pill'] });
});

describe('a stored draft', () => {
  const activity = stored({ notes: 'As saved', deletedPeople: ['gone'] });
  const restore = (draft) => restoreDraft(ACTIVITY_DRAFT, draft, draftOf(activity));

  test('of the first release opens whole', () => {
    const { duration, ...same } = {
      id: 'one',
      kind: 'sex',
      day: '2026-11-09',
      time: '22:15',
      duration: '4x',
      people: [{ id: 'ana', name: 'Ana' }],
      typedName: 'Be',
      place: 'Home',
      notes: 'Half a thought',
      protection: 'no',
      tagNames: ['walk'],
      typedTag: 'ra',
      overall: 3,
      chemistry: null,
      satisfaction: 2,
    };
    expect(restore({ duration, ...same })).toEqual({ ...draftOf(activity), ...same, durationMin: duration });
  });

  test('keeps its sound fields, and takes the others from the activity', () => {
    expect(restore({ place: 'Typed', notes: 7, people: [{}], kind: 'brunch' })).toEqual({
      ...draftOf(activity),
      place: 'Typed',
    });
  });

  test('can be checked whatever it holds', () => {
    const anyFields = fc.dictionary(fc.constantFrom(...Object.keys(ACTIVITY_DRAFT.entries)), fc.jsonValue());
    fc.assert(
      fc.property(fc.oneof(fc.jsonValue(), anyFields), (data) => {
        const draft = restore(data);
        expect(Object.keys(draft).sort()).toEqual(Object.keys(draftOf(activity)).sort());
        expect(() => checkActivityDraft(draft, activity, NOW)).not.toThrow();
      }),
      { seed: 1, numRuns: 200 },
    );
  });
});

test('a friend is to expect word at the end, also past midnight', () => {
  expect(checkInAfter({ day: '2026-12-31', time: '22:30', durationMin: null })).toEqual({
    day: '2027-01-01',
    time: '01:30',
  });
  expect(checkInAfter({ day: '2026-11-19', time: '12:00', durationMin: 45 }).time).toBe('12:45');
});

test('a row quotes the first line that has words, from the notes or else the rating', () => {
  expect(firstLineOf({ notes: '\n  First\nSecond', rating: RATING })).toBe('First');
  expect(firstLineOf({ notes: ' ', rating: RATING })).toBe('Easy');
});
