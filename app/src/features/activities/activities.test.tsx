import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo, Platform, ScrollView, Share } from 'react-native';
import { shiftDay } from '@/domain/time';
import { pick } from '@test/fakes/@react-native-community/datetimepicker';
import { device } from '@test/support/device';
import { fill, press, renderApp, restartApp, setPin, unlock } from '@test/support/renderApp';

beforeEach(async () => {
  await renderApp();
  await setPin();
});

async function startWithSam(day) {
  await press('Add activity');
  await fill('Find or add a person', 'Sam');
  await press('New contact “Sam”');
  await press('Day');
  await pick('date', new Date(`${day}T12:00`));
  if (Platform.OS === 'ios') await press('Done');
}

async function save() {
  await press('Save');
  await screen.findByRole('button', { name: 'Add activity' });
}

test('Acceptance 3: Add an activity', async () => {
  await startWithSam('2026-11-19');
  await save();
  expect(await screen.findByText('Planned')).toBeOnTheScreen();
  await press('Calendar');
  const day = await screen.findByRole('button', { name: /19.*planned date$/ });
  expect(within(day).getByTestId('dot-date')).toHaveStyle({
    backgroundColor: 'transparent',
    borderColor: '#1D5FD1',
  });
});

test('Acceptance 4: Rating blocked for future', async () => {
  await startWithSam('2026-11-19');
  await save();
  await press(/Sam/);
  expect(await screen.findByText('Planned date')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /rat(e|ing)/i })).toBeNull();
});

test('Acceptance 5: Rate a past activity', async () => {
  await startWithSam('2026-11-17');
  await press('Both', 'radio');
  await save();
  await press(/Sam/);
  await press('Overall 5', 'radio');
  await press('Chemistry 3', 'radio');
  await press('Save');
  expect(await screen.findByText('Choose 1 to 5 stars for satisfaction.')).toBeOnTheScreen();
  await press('Satisfaction 4', 'radio');
  await press('Save');
  await screen.findByText('Change rating');
  await press('Back');
  expect(
    within(await screen.findByRole('button', { name: /Sam/ })).getByLabelText('5 of 5 stars'),
  ).toBeOnTheScreen();
});

test('a rated date with a recent person takes five taps', async () => {
  await startWithSam('2026-11-10');
  await save();
  await press('Add activity');
  await press('Sam');
  await press('Overall 4', 'radio');
  await press('Chemistry 5', 'radio');
  await press('Save');
  expect(await screen.findByLabelText('4 of 5 stars')).toBeOnTheScreen();
});

test('a failed save says so, and keeps what was typed', async () => {
  await startWithSam('2026-11-17');
  await fill('Notes', 'Every word of this');
  device.writeError = 'database or disk is full';
  await press('Save');
  expect(await screen.findByText(/Not saved. The device is out of space/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Every word of this');

  device.writeError = undefined;
  await save();
  await press(/Sam/);
  await press('Edit');
  expect(await screen.findByLabelText('Notes')).toHaveDisplayValue('Every word of this');
});

test('a long list is read as it is scrolled, down to its end and back', async () => {
  const rows = Array.from({ length: 170 }, (_, row) => `${shiftDay('2026-11-17', -row)},Sam,Place ${row}.`);
  device.chosenFile = { name: 'rows.csv', content: ['Date,People,Place', ...rows].join('\n') };
  await press('Settings');
  await press('Import');
  await press('Add to journal');
  await screen.findByText(/Place 0\./);

  const list = screen.UNSAFE_getByType(ScrollView);
  for (const row of [30, 65, 100, 135, 169, 70]) {
    const nativeEvent = {
      contentOffset: { x: 0, y: row * 60 },
      layoutMeasurement: { width: 390, height: 844 },
      contentSize: { width: 390, height: 200 * 60 },
    };
    await act(async () => fireEvent.scroll(list, { nativeEvent }));
    expect(await screen.findByText(new RegExp(`Place ${row}\\.`))).toBeOnTheScreen();
  }
  expect(screen.queryByText(/Place 0\./)).toBeNull();
});

test('each refused Save reads out its first problem, and only that', async () => {
  await press('Add activity');
  await fill('Duration in minutes', '0');
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();
  await press('Save');
  await press('Save');
  expect(announce.mock.calls).toEqual([['Choose at least one person.'], ['Choose at least one person.']]);
});

test('Tell a friend shares who, where, when and a time to check in, and nothing that was written', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await startWithSam('2026-11-19');
  await press('Both', 'radio');
  await fill('Place', 'The Bell');
  await fill('Notes', 'Private');
  await save();
  await press(/Sam/);
  await press(/^Tell a friend/);
  expect(share.mock.calls[0][0].message.split('\n')).toEqual([
    'Just so you know where I’ll be.',
    'Who: Sam',
    'Where: The Bell',
    'When: Thu, Nov 19 · 12:00',
    'I’ll check in by 15:00. If you don’t hear from me, please call.',
  ]);
});

test('drafts that are damaged, thin or of an unknown screen break nothing', async () => {
  for (const database of device.openDatabases) {
    if (!(await database.getAllAsync("select 1 from sqlite_master where name = 'drafts'", [])).length)
      continue;
    await database.execAsync(`insert into drafts values ('/card/edit', '{"name":'), ('/gone/edit', '{}'),
      ('/entry/review?id=gone', 'null'), ('/entry/edit', '{"notes":"Half a thought","people":3}')`);
  }
  await restartApp();
  await unlock();
  expect(await screen.findByLabelText('Notes')).toHaveDisplayValue('Half a thought');
  await press('Just me');
  await press('Save');
  expect(await screen.findByText('Half a thought')).toBeOnTheScreen();
});
