import { existsSync, readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { becomes, stayAway } from '@test/support/appState';
import { PIN } from '@test/support/defaults';
import { device } from '@test/support/device';
import { photoApps } from '@test/support/photoApps';
import { jpegFrame } from '@test/support/pictures';
import { fill, press, renderApp, restartApp, setPin, unlock } from '@test/support/renderApp';

/** Stands in Settings for a screen that runs a long job, or that cannot be drawn. */
const mockProbe = { broken: false, report: (_: number) => {} };
jest.mock('@/features/settings/DisplaySettings', () => {
  const real = jest.requireActual('@/features/settings/DisplaySettings');
  const { useJob } = jest.requireActual('@/toolkit/useJob');
  const { Button } = jest.requireActual('@/ui/Button');
  const work = (report) =>
    new Promise((_, fail) => {
      mockProbe.report = (share) => Promise.resolve(share).then(report).catch(fail);
    });
  return {
    DisplaySettings() {
      const job = useJob('Nothing was counted.');
      if (mockProbe.broken) throw new Error('a fault in drawing');
      return (
        <>
          <real.DisplaySettings />
          <Button label="Count" onPress={() => job.run(work)} />
        </>
      );
    },
  };
});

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

const passSeconds = (seconds: number) => act(async () => jest.advanceTimersByTime(seconds * 1000));

const shown = (text: string | RegExp) => screen.queryAllByText(text).length > 0;

async function setPinAndDecoy() {
  await press('Add a decoy PIN');
  for (const label of ['Decoy PIN', 'Confirm decoy PIN']) await fill(label, DECOY);
  await setPin();
}

async function lockFromSettings() {
  await press('Back');
  await press('Lock now');
}

test('[platform] Acceptance 1: Set PIN', async () => {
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
  await screen.findByText(/set your usual PIN on the welcome screen/);
  for (const label of ['Decoy PIN', 'Confirm PIN']) await fill(label, PIN);
  await press('Save');
  await screen.findByText(/That is your current PIN/);
  for (const label of ['Decoy PIN', 'Confirm PIN']) await fill(label, DECOY);
  expect(shown(/That is your current PIN/)).toBe(false);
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

test('[platform] a face or finger opens the journal only while it is turned on and unchanged', async () => {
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

  // With the picker closed, leaving locks at once.
  await becomes('background');
  await lockScreen();
  await becomes('active');
  await unlock();
  await screen.findByRole('button', { name: 'Photo 1' });
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Sam');
});

test('the keypad keeps every digit, and a double tap on Unlock keeps its answer', async () => {
  await renderApp();
  await setPin('12345678');
  await press('Lock now');
  for (const key of '1234567899') await press(key);
  await press('Unlock');
  await screen.findByText(/4 to 8 digits/);
  await tryPin('0000');
  await press('Unlock');
  await lockScreen();
  expect(screen.getByRole('alert')).toHaveTextContent(/Wrong PIN/);
});

test('First run shows no wait until it holds up a PIN, and the usual PIN brings the journal back', async () => {
  await renderApp();
  await setPinAndDecoy();
  await addDateWith('Sam');
  await press('Lock now');
  for (let miss = 1; miss <= 3; miss++) await tryPin('0000');
  await unlock(DECOY);
  await press('Settings');
  await press('Erase all data');
  await press('Erase');
  await provePin(DECOY);
  await screen.findByRole('button', { name: 'Set PIN' });
  // These two are the fourth and fifth guesses, which start a wait.
  await press('Add a decoy PIN');
  for (const label of ['PIN', 'Confirm PIN']) await fill(label, DECOY);
  for (const label of ['Decoy PIN', 'Confirm decoy PIN']) await fill(label, PIN);
  await press('Set PIN');
  await screen.findByText(/decoy PIN can’t be used/);

  await restartApp();
  await screen.findByRole('button', { name: 'Set PIN' });
  expect(shown(/Too many tries/)).toBe(false);
  for (const label of ['PIN', 'Confirm PIN']) await fill(label, PIN);
  await press('Set PIN');
  await screen.findByText(/Too many tries/);
  await passSeconds(30);
  await setPin();
  await screen.findByText('Sam');
});

test('five minutes with no touch or key lock, and a draft that a full disk refused comes back', async () => {
  await renderApp();
  await setPinAndDecoy();
  await press('Add activity');
  device.writeError = 'database or disk is full';
  await fill('Notes', 'Half a thought');
  for (const event of ['touchStartCapture', 'changeCapture', 'clickCapture']) {
    await passSeconds(200);
    fireEvent(screen.getByLabelText('Notes'), event);
  }
  await passSeconds(290);
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Half a thought');
  await passSeconds(11);
  await lockScreen();
  await tryPin(PIN);
  await screen.findByText(/out of space/);

  device.writeError = undefined;
  await unlock(DECOY);
  await screen.findByText(EMPTY);
  await press('Lock now');
  await unlock();
  expect(await screen.findByLabelText('Notes')).toHaveDisplayValue('Half a thought');
  await restartApp();
  await unlock();
  expect(await screen.findByLabelText('Notes')).toHaveDisplayValue('Half a thought');
});

test('a job’s progress counts as use, and only its own journal hears that a lock stopped it', async () => {
  await renderApp();
  await setPinAndDecoy();
  await press('Settings');
  await press('Count');
  for (const share of [0.1, 0.2]) {
    await passSeconds(200);
    await act(async () => mockProbe.report(share));
  }
  expect(shown('Count')).toBe(true);
  await stayAway(61);
  await mockProbe.report(0.3);
  // As work that ends after the lock might.
  router.navigate('/settings');

  await unlock(DECOY);
  await screen.findByText(EMPTY);
  await passSeconds(1);
  expect([shown('Nothing was counted.'), shown('Count')]).toEqual([false, false]);
  await press('Lock now');
  await unlock();
  await screen.findByText('Nothing was counted.');
  await press('OK');
  await press('Lock now');
  await unlock();
  await screen.findByText(EMPTY);
  expect(shown('Nothing was counted.')).toBe(false);
});

test('a screen that cannot be drawn offers a way on, with the draft kept or dropped', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  async function crashOverDraft() {
    mockProbe.broken = true;
    await act(async () => router.push('/settings'));
    await screen.findByText('This screen could not be shown');
    mockProbe.broken = false;
  }
  await renderApp();
  await setPin();
  await press('Add activity');
  await fill('Notes', 'Half a thought');
  await crashOverDraft();
  await press('Start again');
  await press('Add activity');
  expect(await screen.findByLabelText('Notes')).toHaveDisplayValue('Half a thought');
  await crashOverDraft();
  await press('Discard unsaved changes');
  await press('Add activity');
  expect(await screen.findByLabelText('Notes')).toHaveDisplayValue('');
  logged.mockRestore();
});

test('Look around is marked, has no lock to set, and leaves nothing behind', async () => {
  await renderApp();
  await press('Look around');
  await screen.findByText(/Made-up example/);
  await screen.findByText('Upcoming');
  await press('Settings');
  await press('About');
  await screen.findByText(/Diary, version \d+\.\d+/);
  await screen.findByText(/this phone’s secure storage/);
  await press('Back');
  expect(shown(/Change PIN|Erase all data|Back up/)).toBe(false);
  await press('Start your own journal');
  await screen.findByRole('button', { name: 'Set PIN' });
  expect([existsSync(join(device.folder, 'documents/databases')), device.keychain.size]).toEqual([false, 0]);
  await setPin();
  await screen.findByText(EMPTY);
});
