import { readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { act, screen, waitFor } from '@testing-library/react-native';
import { becomes, stayAway } from '@test/support/appState';
import { PIN } from '@test/support/defaults';
import { device } from '@test/support/device';
import { photoApps } from '@test/support/photoApps';
import { jpegFrame } from '@test/support/pictures';
import { fill, press, renderApp, restartApp, setPin, unlock } from '@test/support/renderApp';

const DECOY = '1357';
const EMPTY = 'No activities yet – add your first';

const lockScreen = () => screen.findByRole('button', { name: 'Unlock', busy: false });
const filesIn = (folder: string) => readdirSync(join(device.folder, folder));
const everythingShown = () =>
  JSON.stringify(screen.toJSON(), (key, value) => (key === 'props' ? null : value));

async function tryPin(pin: string) {
  await fill('PIN', pin);
  await press('Unlock');
  await waitFor(() => expect(screen.queryAllByRole('button', { busy: true }).length).toBe(0));
}

async function provePin(pin = PIN) {
  await fill('PIN', pin);
  await press('Continue');
}

async function addDateWith(name: string) {
  await press('Add activity');
  await fill('Find or add a person', name);
  await press(`New contact “${name}”`);
  await press('Save');
  await screen.findByRole('button', { name: 'Add activity' });
  await screen.findByText(name);
}

async function lockFromSettings() {
  await press('Back');
  await press('Lock now');
}

test('Acceptance 1: Set PIN', async () => {
  await renderApp();
  await setPin('4826');
  await screen.findByText(EMPTY);
  expect(device.keychain.get('device')?.options).toMatchObject({ keychainAccessible: 6 });
  expect(device.hiddenFromSwitcher).toBe(true);

  await restartApp();
  for (const key of '4826') await press(key);
  await press('Unlock');
  await screen.findByText(EMPTY);
});

test('Acceptance 2: Lockout and erase', async () => {
  await renderApp();
  await setPin();
  await press('Settings');
  await press(/^Fail-safe erase/, 'switch');
  await press('Turn on');
  await provePin();
  await screen.findByRole('switch', { name: /^Fail-safe erase/, checked: true });
  await lockFromSettings();

  for (let miss = 1; miss <= 4; miss++) await tryPin('0000');
  expect(screen.getByRole('alert')).toHaveTextContent(/Wrong PIN/);
  await tryPin('0000');
  expect(screen.getByRole('timer')).toHaveTextContent(/Wait (30|2\d) s/);
  await restartApp({ now: Date.now() + 86_400_000 });
  await screen.findByRole('timer');

  writeFileSync(join(device.folder, 'cache', 'chart.png'), 'a shared chart');
  for (let miss = 6; miss <= 10; miss++) {
    expect(screen.queryAllByText(/will be erased/).length).toBe(miss > 7 ? 1 : 0);
    await act(async () => jest.advanceTimersByTime(30_000 * 2 ** (miss - 6)));
    await tryPin('0000');
  }
  await screen.findByRole('button', { name: 'Set PIN' });
  expect([filesIn('documents/databases'), filesIn('cache'), device.keychain.size]).toEqual([[], [], 0]);
});

test('Acceptance 11: Decoy vault', async () => {
  await renderApp();
  await setPin();
  await addDateWith('Sam');
  await press('Settings');
  await press(/^Set decoy PIN/);
  await provePin();
  for (const label of ['Decoy PIN', 'Confirm PIN']) await fill(label, DECOY);
  await press('Save');
  await screen.findByText('Decoy PIN set');

  // Locked in Settings with a toast up: the decoy starts at home, with neither.
  await stayAway(61);
  await lockScreen();
  expect(everythingShown()).not.toMatch(/Sam|Settings|Decoy/);
  await unlock(DECOY);
  await screen.findByText(EMPTY);
  expect(everythingShown()).not.toMatch(/Sam|Decoy/);
  await addDateWith('Robin');
  await press('Lock now');
  await unlock();
  await screen.findByText('Sam');
  expect(everythingShown()).not.toMatch('Robin');

  await press('People', 'tab');
  await restartApp();
  await lockScreen();
  expect(everythingShown()).not.toMatch(/Sam|People/);
  await unlock();
  await screen.findByRole('button', { name: 'Add activity' });
});

test('Change PIN takes the current one, and then only the new one opens', async () => {
  await renderApp();
  await setPin();
  await press('Settings');
  await press('Change PIN');
  await provePin('0000');
  await screen.findByText(/Wrong PIN/);
  await provePin();
  for (const label of ['New PIN', 'Confirm PIN']) await fill(label, '٢٤٦٨٠');
  await press('Save');
  await screen.findByText('PIN changed');
  await lockFromSettings();
  await tryPin(PIN);
  await screen.findByText(/Wrong PIN/);
  await unlock('24680');
});

test('the switcher sees only the cover, and a draft comes back after the lock', async () => {
  await renderApp();
  await setPin();
  await press('Add activity');
  await fill('Notes', 'Half a thought');
  await becomes('inactive');
  expect(screen.getByTestId('cover')).toBeOnTheScreen();
  await becomes('active');
  expect(screen.queryAllByTestId('cover').length).toBe(0);

  await stayAway(61);
  await lockScreen();
  await fill('PIN', PIN);
  await stayAway(1);
  expect(screen.getByLabelText('PIN')).toHaveDisplayValue('');
  await unlock();
  expect(await screen.findByLabelText('Notes')).toHaveDisplayValue('Half a thought');
});

test('a face or finger opens the journal only while it is turned on and unchanged', async () => {
  device.biometrics = 'recognised';
  await renderApp();
  await setPin();
  await press('Settings');
  await press(/^Face or fingerprint/, 'switch');
  await provePin();
  await screen.findByRole('switch', { name: /^Face or fingerprint/, checked: true });
  await lockFromSettings();
  await press('Use face or fingerprint');
  await press('Lock now');

  device.biometrics = 'cancelled';
  await press('Use face or fingerprint');
  await screen.findByText(/Not recognised/);
  device.biometrics = 'changed';
  await press('Use face or fingerprint');
  await screen.findByText(/have changed/);
  expect(screen.queryAllByLabelText('Use face or fingerprint').length).toBe(0);
});

test('on a phone that lacks the secret, the files stay until the owner agrees to start over', async () => {
  await renderApp();
  await setPin();
  device.keychain.clear();
  await restartApp();
  await press('Start over');
  await press('Cancel');
  expect(filesIn('documents/databases')).toHaveLength(2);
  await press('Start over');
  await press('Delete and continue');
  await screen.findByRole('button', { name: 'Set PIN' });
  expect(filesIn('documents/databases')).toEqual([]);
});

test('when auto-lock is immediate, choosing a photo keeps both the draft and the photo', async () => {
  await renderApp();
  await setPin();
  await press('Settings');
  await press('Immediate', 'radio');
  await screen.findByRole('radio', { name: 'Immediate', checked: true });
  await press('Back');
  await press('People', 'tab');
  await press('Add contact');
  await fill('Name', 'Sam');

  let choose!: (files: Uint8Array[]) => void;
  photoApps().picks = new Promise((resolve) => (choose = resolve));
  await press('Add photos');
  await stayAway(90);
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Sam');
  await act(async () => choose([jpegFrame(800, 600)]));
  await screen.findByRole('button', { name: 'Photo 1' });

  // With the trip over, leaving locks at once.
  await becomes('background');
  await lockScreen();
  await becomes('active');
  await unlock();
  await screen.findByRole('button', { name: 'Photo 1' });
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Sam');
});
