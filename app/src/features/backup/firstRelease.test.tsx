import { copyFileSync } from 'node:fs';
import { join } from 'node:path';
import { screen } from '@testing-library/react-native';
import { device } from '@test/support/device';
import { press, renderApp, setPin, unlock } from '@test/support/renderApp';

// The fixture's key stands in for the one that First run draws.
jest.mock('@/journal/journal', () => {
  const journals = jest.requireActual('@/journal/journal');
  const key = { hex: 'ab'.repeat(32) };
  return {
    ...journals,
    createJournal: (storage, folder) => journals.createJournal(storage, folder, key),
    openJournal: jest.fn((storage, folder) => journals.openJournal(storage, folder, key)),
  };
});

const chosen = (name) => screen.findByRole('radio', { name, checked: true });

test('the drafts that the first release left in its three editors open with all that was typed, and save', async () => {
  await renderApp();
  await setPin();
  const [, folder] = jest.requireMock('@/journal/journal').openJournal.mock.lastCall;
  await press('Lock now');
  await screen.findByRole('button', { name: 'Unlock' });
  copyFileSync(
    'test/fixtures/first-release/journal.db',
    join(device.folder, 'documents/databases', folder, 'data.db'),
  );
  await unlock();

  await screen.findByDisplayValue('Back from Lisbon in May');
  for (const value of ['Ana Müller', 'Doc', '+49 30 12', 'ana@example.com'])
    await screen.findByDisplayValue(value);
  await chosen('Active');
  await screen.findByRole('button', { name: 'Photo 1' });
  await press('Save');

  await screen.findByDisplayValue('Missed the last train');
  for (const name of ['Overall 3', 'Satisfaction 2', 'No']) await chosen(name);
  await press('Chemistry 4', 'radio');
  await press('Save');
  await screen.findByText('Change rating');
  await press('Back');

  await screen.findByDisplayValue('Half a thought');
  for (const value of ['Botanic garden', '95', 'rainy d']) await screen.findByDisplayValue(value);
  for (const name of ['Both', 'Yes', 'Overall 4', 'Chemistry 5']) await chosen(name);
  await press('Satisfaction 3', 'radio');
  await press('Save');
  await screen.findByRole('button', { name: 'Add activity' });
  for (const text of ['Noor', 'rainy d', 'walk']) expect(await screen.findByText(text)).toBeOnTheScreen();
});
