import { screen } from '@testing-library/react-native';
import { shiftDay } from '@/domain/time';
import { device } from '@test/support/device';
import { drawnBy } from '@test/support/drawing';
import { fill, press, renderApp, setPin } from '@test/support/renderApp';

const TAGS = Array.from({ length: 500 }, (_, at) => `tag${at}`).join(' | ');

async function openWith(rows) {
  await renderApp();
  await setPin();
  device.chosenFile = { name: 'rows.csv', content: ['Date,People,Place,Tags', ...rows].join('\n') };
  await press('Settings');
  await press('Import');
  await press('Add to journal');
  await drawnBy(() => screen.findByText(/Person 0\./));
}

const ROWS = Array.from(
  { length: 60 },
  (_, row) => `${shiftDay('2026-11-17', -row)},Person ${row}.,Place ${row},${row === 1 ? TAGS : 'walk'}`,
);

const FIELDS = [
  'KindField',
  'PeopleField',
  'WhenField',
  'StarsField',
  'TagsField',
  'PlaceField',
  'DraftText',
];

/** The limits are a little above what is drawn today, with React Native's own components counted. */
function expectWithin({ renders, commits }, most) {
  expect(renders).toBeLessThanOrEqual(most.renders);
  expect(commits).toBeLessThanOrEqual(most.commits);
}

function expectOnly(field, drawn, most) {
  expect(['ActivityForm', ...FIELDS].filter(drawn.times)).toEqual([field]);
  expectWithin(drawn, most);
}

const arriving = (tap, sign) => drawnBy(() => press(tap).then(() => screen.findByLabelText(sign)));

test('a tap draws only what it changes, and a screen is drawn once', async () => {
  await openWith(ROWS);

  const opening = await arriving('Add activity', 'Notes');
  expect(['ActivityForm', 'Scroller', 'PeopleField', 'TagsField'].map(opening.times)).toEqual([1, 1, 1, 1]);
  // The screen that it covers is left as it is.
  expect(['Timeline', 'AwaitingRating', 'ActivityRow'].filter(opening.times)).toEqual([]);
  expectWithin(opening, { renders: 800, commits: 7 });

  // The first change also tells the navigator to ask before leaving.
  expectOnly('PeopleField', await drawnBy(() => press('Person 1.')), { renders: 100, commits: 3 });
  expectOnly('PeopleField', await drawnBy(() => press('Person 2.')), { renders: 40, commits: 1 });
  expectOnly('StarsField', await drawnBy(() => press('Overall 4', 'radio')), { renders: 70, commits: 1 });
  await press('Chemistry 4', 'radio');
  expectOnly('DraftText', await drawnBy(() => fill('Notes', 'a')), { renders: 12, commits: 1 });

  const firstLetter = await drawnBy(() => fill('Find or add a person', 'p'));
  expect(firstLetter.times('PersonChip')).toBeLessThanOrEqual(10);
  expectOnly('PeopleField', firstLetter, { renders: 220, commits: 3 });
  await fill('Find or add a person', '');

  const saving = await arriving('Save', '4 of 5 stars');
  expect([...FIELDS.filter(saving.times), saving.times('ActivityRow')]).toEqual([1]);
  expectWithin(saving, { renders: 400, commits: 8 });

  const calendar = await arriving('Calendar', 'Next month');
  expect(['MonthCard', 'DayCell'].map(calendar.times)).toEqual([1, 30]);
  expectWithin(calendar, { renders: 620, commits: 11 });
  expect((await drawnBy(() => press(/November 16/))).times('DayCell')).toBe(2);

  const turning = await drawnBy(() => press('Previous month').then(() => screen.findByText('October 2026')));
  expect(['MonthCard', 'DayCell'].map(turning.times)).toEqual([1, 31]);
  expectWithin(turning, { renders: 1500, commits: 5 });
  await press('Next month');
  await press(/November 16/);

  await press(/tag0/);
  await arriving('Edit', 'Notes');
  await fill('Notes', 'a');
  expectOnly('DraftText', await drawnBy(() => fill('Notes', 'ab')), { renders: 12, commits: 1 });
  expectOnly('TagsField', await drawnBy(() => fill('Tags', 't')), { renders: 80, commits: 1 });
});

test('a plan is drawn once, with all that is to be remembered', async () => {
  await openWith([
    '2026-11-20,Person 1.,Park,walk',
    ...ROWS.slice(2, 9),
    '2026-11-01,Person 1.,Pier,walk',
    ROWS[0],
  ]);
  const plan = await drawnBy(() => press(/Park/).then(() => screen.findByText('Before you go')));
  expect(['Shown', 'Scroller', 'BeforeYouGo', 'ContactButtons', 'Loading'].map(plan.times)).toEqual([
    1, 1, 1, 1, 0,
  ]);
  expectWithin(plan, { renders: 300, commits: 5 });
});
