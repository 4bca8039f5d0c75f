import { act, screen, waitFor, within } from '@testing-library/react-native';
import { Linking } from 'react-native';
import * as ago from '@/wording/ago';
import { device } from '@test/support/device';
import { mailApp } from '@test/support/mailApp';
import { fill, press, renderApp, setPin } from '@test/support/renderApp';

const canOpenURL = jest.mocked(Linking.canOpenURL);
const openURL = jest.mocked(Linking.openURL);

beforeEach(async () => {
  canOpenURL.mockResolvedValue(true);
  openURL.mockReset().mockResolvedValue(true);
  await renderApp();
  await setPin();
});

async function openNewSam(fields) {
  await press('People', 'tab');
  await press('Add contact');
  for (const [label, text] of Object.entries({ Name: 'Sam', ...fields })) await fill(label, text as string);
  await press('Save');
  await press('Not seen yet');
  await screen.findByRole('button', { name: 'Plan a date' });
}

const reachButtons = () =>
  ['Call', 'Text', 'E-mail'].filter((name) => screen.queryByRole('button', { name }));

test('Acceptance 9: Call and text buttons', async () => {
  await openNewSam({ Phone: '+44 (0)20 7946-0000' });
  await waitFor(() => expect(reachButtons()).toEqual(['Call', 'Text']));
  await press('Call');
  await press('Text');
  expect(openURL.mock.calls).toEqual([['tel:+442079460000'], ['sms:+442079460000']]);

  // Sooner, it would be the second half of a double tap.
  await act(() => jest.advanceTimersByTimeAsync(2000));
  openURL.mockRejectedValue(new Error('Unable to open URL'));
  await press('Text');
  expect(await screen.findByText('The messages app did not open.')).toBeOnTheScreen();
});

test('a device that cannot call, or fails when asked about texts, offers e-mail alone', async () => {
  canOpenURL.mockImplementation(async (url) => {
    if (url.startsWith('sms:')) throw new Error('Add sms to LSApplicationQueriesSchemes');
    return false;
  });
  await openNewSam({ Phone: '020 7946 0000', 'E-mail': 'sam@example.com' });
  await waitFor(() => expect(reachButtons()).toEqual(['E-mail']));
  await press('E-mail');
  expect(mailApp().drafts).toMatchObject([{ recipients: ['sam@example.com'] }]);
});

test('Acceptance 12: Delete a contact', async () => {
  await openNewSam({});
  for (const count of [1, 2]) {
    await press('Plan a date');
    await press('Save');
    await waitFor(() =>
      expect(
        screen.getAllByRole('button', { name: /Nov/ }).filter((row) => within(row).queryByLabelText('Date')),
      ).toHaveLength(count),
    );
    await screen.findByRole('button', { name: 'Plan a date' });
  }
  await press('Delete');
  expect(await screen.findByText(/2 activities stay/)).toBeOnTheScreen();
  await press('Delete');
  await screen.findByText('No one here yet');
  await press('Activities', 'tab');
  await waitFor(() => expect(screen.getAllByText('unknown person')).toHaveLength(2));
});

test('Acceptance 8: Search by tag', async () => {
  await press('Add activity');
  await fill('Find or add a person', 'Sam');
  await press('New contact “Sam”');
  await fill('Tags', 'picnic');
  await press('Save');
  await press('Search');
  await screen.findByPlaceholderText('Names, notes, places, tags');
  await fill('Search', 'pic');
  const row = await screen.findByRole('button', { name: /Sam/ });
  expect(within(row).getByText('pic')).toHaveStyle({ fontWeight: '700' });
  expect(screen.getByRole('heading', { name: 'Activities' })).toBeOnTheScreen();
  expect(screen.queryByRole('heading', { name: 'People' })).toBeNull();
});

test('People draws each row once, and after a note only that person’s; five ratings bring the chart', async () => {
  const rows = ['01', '02', '03', '04', '05'].map((day, at) => `2026-10-${day},Ana,${at + 1}`);
  const content = ['Date,People,Overall', ...rows, '2026-11-01,Ben,3', '2026-11-02,Cy,3'].join('\n');
  device.chosenFile = { name: 'dates.csv', content };
  await press('Settings');
  await press('Import');
  await press('Add to journal');
  await screen.findByRole('button', { name: 'Add activity' });

  // A row words its last day once each time that it is drawn.
  const worded = jest.spyOn(ago, 'daysAgo');
  const drawn = () =>
    worded.mock.calls
      .splice(0)
      .map(([day]) => day)
      .sort();
  await press('People', 'tab');
  await screen.findByRole('button', { name: /^5 activities · last seen/ });
  expect(drawn()).toEqual(['2026-10-05', '2026-11-01', '2026-11-02']);

  await press(/^5 activities · last seen/);
  expect(await screen.findByLabelText(/^Overall ratings from .*: 1, 2, 3, 4, 5$/)).toBeOnTheScreen();
  await press('Add a note');
  await fill('Note', 'Really listens');
  await press('Green flag');
  await press('Save');
  await waitFor(() => expect(screen.getAllByLabelText('Green flag')).toHaveLength(2));
  await press('Back');
  await screen.findByRole('button', { name: 'Really listens' });
  expect(new Set(drawn())).toEqual(new Set(['2026-10-05']));

  await press('Ben');
  await screen.findByRole('button', { name: 'Plan a date' });
  expect(screen.queryByText('Ratings over time')).toBeNull();
});
