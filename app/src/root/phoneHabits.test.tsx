import { act, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { becomes } from '@test/support/appState';
import { device } from '@test/support/device';
import { press, renderApp, restartApp, setPin, unlock } from '@test/support/renderApp';

beforeEach(async () => {
  await renderApp({ now: '2026-11-18T20:00Z' });
  await setPin();
});

test('after travel, a new entry starts at the day and time of the new zone, on the clock that the phone now uses', async () => {
  await becomes('background');
  device.timeZone = 'Asia/Tokyo';
  await becomes('active');
  await press('Add activity');
  expect(await screen.findByText('Nov 19, 2026')).toBeOnTheScreen();
  expect(screen.getByText('05:00')).toBeOnTheScreen();

  device.uses24Hours = false;
  await becomes('inactive', 'active');
  expect(await screen.findByText(/^5:00\sAM$/)).toBeOnTheScreen();
});

test('pressing the current tab returns to its top, and going to another tab does not', async () => {
  const scrollTo = jest.mocked(ScrollView.prototype.scrollTo).mockClear();
  await press('Trends', 'tab');
  await press('Activities', 'tab');
  expect(scrollTo).not.toHaveBeenCalled();
  await press('Activities', 'tab');
  await act(() => jest.advanceTimersByTimeAsync(50));
  expect(scrollTo.mock.calls).toEqual([[expect.objectContaining({ y: 0 })]]);
});

test('a keychain that is still locked is not taken for a lost key, and the journal opens once it is not', async () => {
  device.keychainLocked = true;
  await restartApp();
  await screen.findByRole('button', { name: 'Try again' });
  expect(screen.queryByRole('button', { name: /Set PIN|Erase/ })).toBeNull();
  device.keychainLocked = false;
  await press('Try again');
  await unlock();
  expect(await screen.findByRole('tab', { name: 'Activities' })).toBeOnTheScreen();
});
