import { addActivity, emptyJournal, NOW } from '@test/support/journal';
import { importFile } from '@test/support/sampleJournal';
import { shiftDay } from '@/domain/time';
import { TIMEFRAMES } from '@/domain/trends/timeframes';
import { readTrends } from '@/journal/trends/charts';
import { readMatches } from '@/journal/trends/ranking';
import { frequencyAnswer, matchAnswer, ratingAnswer } from './answerWords';
import { noteSentence } from './chart/noteWords';

jest.mock('@/platform/region/region', () => ({ region: () => ({ locale: 'en-GB' }) }));

/** From so many days ago to so many, on the days that pass the test. */
const rows = (from, to, isOn, cells) =>
  Array.from({ length: from - to + 1 }, (_, at) => from - at)
    .filter(isOn)
    .map((ago) => `${shiftDay('2026-11-18', -ago)},09:00,${cells}`);
const threeAWeek = (ago) => [0, 2, 4].includes(ago % 7);
const every = (days) => (ago) => ago % days === 0;

async function journalOf(...lists) {
  const journal = await emptyJournal();
  await importFile(journal, 'rows.csv', ['Date,Time,Type,Overall', ...lists.flat()].join('\n'));
  return (timeframe) => readTrends(journal, { timeframe, weekStartsOn: 1 }, NOW);
}

const said = ({ headline, figures }) => `${headline}: ${figures.join(' ')}`;

test('the end of a relationship is told at every timeframe', async () => {
  const over = await journalOf(rows(730, 152, threeAWeek, 'sex,'));
  for (const timeframe of TIMEFRAMES) {
    expect(said(frequencyAnswer(await over(timeframe)))).toBe(
      'Sex has been less frequent since mid-June: None in 5 months. Before that, 3 a week.',
    );
  }
});

test('so is its start, in a quiet journal', async () => {
  const over = await journalOf(rows(600, 0, every(20), 'date,3'), rows(62, 0, every(2), 'sex,'));
  for (const timeframe of TIMEFRAMES) {
    expect(said(frequencyAnswer(await over(timeframe)))).toBe(
      'Sex has been more frequent since mid-September: About 3.6 times a week. Before that, none.',
    );
  }
});

test.each([
  [
    [rows(300, 100, every(7), 'date,2'), rows(99, 0, every(7), 'date,4')],
    'Your dates are getting better: Rated 4.0 since early August, and 2.0 before.',
  ],
  [[rows(30, 0, every(7), 'date,4')], 'Too early to tell how your dates are going: Rate 3 more dates.'],
  [[rows(400, 0, every(7), 'date,4')], 'No clear change in your dates: 27 dates, rated 4.0 on average.'],
  [
    [rows(500, 400, every(7), 'date,2'), rows(399, 300, every(7), 'date,5')],
    'No dates in this timeframe: The last one was 9 months ago.',
  ],
  [[rows(30, 0, every(7), 'date,')], 'No rated dates in this timeframe: Rate your dates to see how they go.'],
])('dates %#', async (lists, words) => {
  expect(said(ratingAnswer(await (await journalOf(...lists))('6M')))).toBe(words);
});

test('a difference that could be chance is told as that', async () => {
  const over = await journalOf(
    [3, 4, 5].flatMap((stars) => rows(210, 43, (ago) => ago % 21 === 7 * (stars - 3), `date,${stars}`)),
    [2, 3, 4].flatMap((stars) => rows(35, 0, (ago) => ago % 21 === 7 * (stars - 2), `date,${stars}`)),
  );
  expect(said(ratingAnswer(await over('6M')))).toMatch(
    /^No clear change in your dates: Your last \d dates average [\d.]+, after [\d.]+ before\. That could still be chance\.$/,
  );
});

test.each([
  [rows(400, 0, every(7), 'sex,'), 'No clear change in how often you have sex: About once a week.'],
  [
    rows(400, 16, threeAWeek, 'sex,'),
    'No clear change in how often you have sex: About 2.8 times a week. The last time was 2 weeks ago.',
  ],
  [rows(20, 0, every(2), 'sex,'), 'Too early to tell how often you have sex: Keep logging for 5 more weeks.'],
  [rows(300, 300, every(1), 'sex,'), 'No sex in this timeframe: The last time was 9 months ago.'],
])('sex %#', async (list, words) => {
  expect(said(frequencyAnswer(await (await journalOf(list))('6M')))).toBe(words);
});

test('the note names its periods and figures, and claims no trend', async () => {
  const over = await journalOf(rows(200, 10, every(7), 'both,3'), rows(9, 3, every(2), 'both,5'));
  expect(noteSentence(await over('3M'), 'sex')).toBe(
    'Last week (from 9 Nov): up. 3 times, against an average of 1.0 in the weeks of 19 Oct, 26 Oct and 2 Nov.',
  );
  expect(noteSentence(await over('1Y'), 'dates')).toBe(
    'Last month (October): steady. 3.0, against an average of 3.0 for July, August and September.',
  );
});

test('a tie is named, and so is a best match who is not top of the ranking', async () => {
  const journal = await emptyJournal();
  async function add(name, overall, seeAgain) {
    for (const day of ['2026-11-01', '2026-11-02'])
      await addActivity(journal, { day, people: [name], rating: { overall, seeAgain } });
    return said(matchAnswer(await readMatches(journal, NOW)));
  }
  await add('Dev', 5, 'no');
  expect(await add('Cy', 1, 'yes')).toBe(
    'No best match at the moment: Nobody you still want to see scores 3.5 or more.',
  );
  expect(await add('Ana', 4, 'yes')).toBe(
    'Ana suits you best: Scores 4.0 from 2 ratings. That is the highest of those you still want to see.',
  );
  expect(await add('Ben', 4, 'yes')).toMatch(/^Ana and Ben suit you best: They tie at 4\.0\./);
});
