import type { Guide } from './guide';

export async function tourTrends({ at, visit, press, choose, starting }: Guide) {
  await choose('tab', 'Trends');
  await at('Trends', 'Compatibility');
  await visit(starting('Rhythm'), 'Rhythm', 'Usual days for dates');
  await visit(starting('What goes with it'), 'What goes with it', 'Day of the week');
  await visit(starting('Where you met'), 'Where you met', 'Date rating');
  await visit(starting('Spending'), 'Spending', 'By month');
  await visit(starting('Time together'), 'Time together', 'By month');
  await visit(starting('Your year'), 'Your year', 'The last 12 months');
  await press('Show as table');
  await at('Trends, as tables', 'Show as chart');
}

/** The journal must have recent sex with a contact. */
export async function tourHealth({ own, at, visit, press, choose, fill, holding, typed }: Guide) {
  await press('Health');
  await press('Add test');
  await press('Trichomoniasis');
  await choose('radio', 'Positive');
  await fill('Something else', own('Lymphogranuloma'.padEnd(60, 'v')));
  await at('Test Editor', 'Results');
  await press('Save');
  await press('How often do you test?');
  await at('Test interval', 'No interval');
  await choose('radio', 'Every # months');
  await press('From a day');
  await at('Health', 'First day');
  await visit('Show large, with no names', 'Health, large', 'Last test');
  await visit(holding('Barrier not known'), 'Health, the entries behind a figure', typed('Oluwaseun'));
  await press(typed('Lymphogranuloma'));
  await at('Test', 'Waiting');
  await press('Who to tell');
  await at('Who to tell', 'Edit the message');
  await visit('Edit the message', 'Message Editor', 'Use the suggested wording');
  for (let depth = 3; depth > 0; depth--) await press('Back');
}
