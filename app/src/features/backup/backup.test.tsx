import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { screen, waitFor } from '@testing-library/react-native';
import { stayAway } from '@test/support/appState';
import { PASSPHRASE, PIN } from '@test/support/defaults';
import { device, savedFiles } from '@test/support/device';
import { fill, press, renderApp, restartApp, setPin, unlock } from '@test/support/renderApp';

const FIXTURE = readFileSync('test/fixtures/backup-1.bak');
const HOLDINGS = /holds 12 activities, 5 people,? and 3 photos/;
const TEN_MINUTES = 600;

const cached = () => readdirSync(join(device.folder, 'cache'));
const valueOf = async (label) => (await screen.findByLabelText(label)).props.value;

async function open(passphrase = PASSPHRASE) {
  await fill('Passphrase', passphrase);
  await press('Open');
}

async function addToJournal() {
  await press('Add to journal');
  await screen.findByText('Backup restored.');
}

/** Goes to another app for so long that the journal locks. */
async function visitPasswordManager() {
  await stayAway(TEN_MINUTES);
  await screen.findByRole('button', { name: 'Unlock' });
  expect(screen.queryByText(/\.bak/)).toBeNull();
  expect(screen.queryByLabelText('Passphrase')).toBeNull();
  await unlock();
}

test('a journal moves to a new phone, whose copy came without its key', async () => {
  await renderApp();
  await setPin();
  await press('Settings');
  device.chosenFile = { name: 'dates.csv', content: 'Date,Who' };
  await press('Restore');
  await screen.findByText(/not a Diary backup/);
  device.chosenFile = { name: 'old.bak', content: FIXTURE, inCloud: true };
  await press('Choose another file');
  await screen.findByText('old.bak');
  await open('not the passphrase');
  await screen.findByText(/^Wrong passphrase/);
  await fill('Passphrase', PASSPHRASE);
  await visitPasswordManager();
  await screen.findByText('old.bak');
  await press('Open');
  await screen.findByText('Ana, Ben, Émile, Sam, Лена');

  device.writeError = 'database or disk is full';
  await press('Add to journal');
  await screen.findByText(/^Nothing was changed. The device is out of space/);
  device.writeError = undefined;
  await addToJournal();
  await waitFor(() => expect(cached()).toEqual([]));

  await press('Settings');
  await press('Back up');
  await press('Suggest a strong one');
  const suggested = await valueOf('Passphrase');
  await visitPasswordManager();
  expect(await valueOf('Passphrase')).toBe(suggested);
  await fill('PIN', '1111');
  await press('Save');
  await screen.findByText(/two passphrases differ/);
  await fill('Confirm passphrase', suggested);
  await press('Save');
  await screen.findByText(/wrong PIN/i);
  expect(savedFiles()).toEqual([]);
  await fill('PIN', PIN);
  await press('Save');
  await screen.findByText('Backup saved and checked');
  await screen.findByText(HOLDINGS);
  const [{ name, bytes }] = savedFiles();
  expect(name).toBe('diary-2026-11-18.bak');
  await visitPasswordManager();
  await screen.findByRole('button', { name: 'Add activity' });

  device.keychain.clear();
  await restartApp();
  expect(cached()).toEqual([]);
  device.chosenFile = { name, content: bytes };
  await press('Restore');
  await press('Delete and continue');
  await screen.findByText(/First set a PIN/);
  await setPin('90210');
  await open(suggested);
  await screen.findByText(HOLDINGS);
  await addToJournal();
  await press('Settings');
  await screen.findByText(/^Last backup: .*2026/);
});

test('[platform] a backup counts only once it was kept, and its passphrase may stay in the journal', async () => {
  await renderApp();
  await setPin();
  await press('Settings');
  await press('Back up');
  await fill('PIN', PIN);
  await fill('Passphrase', PASSPHRASE);
  await fill('Confirm passphrase', PASSPHRASE);
  await press(/Keep the passphrase/, 'switch');
  device.picksFolder = false;
  await press('Save');
  await screen.findByText('The backup is not saved yet');
  await press('Share instead');
  await screen.findByText('Do you have the file?');
  expect(device.shared).toHaveLength(1);
  await press('Back');
  await screen.findByText(/^No backup yet/);

  await press('Back up');
  await screen.findByText('Passphrase kept in this journal');
  expect(screen.queryByLabelText('Passphrase')).toBeNull();
  expect(screen.queryByText(PASSPHRASE)).toBeNull();
  await fill('PIN', PIN);
  await press('Share instead');
  await screen.findByText(/holds 0 activities/);
  await visitPasswordManager();
  await press('Yes, I have it');
  await press('Settings');
  await screen.findByText(/^Last backup: .*2026/);

  await press('Back up');
  await press('Forget it');
  expect(await valueOf('Passphrase')).toBe('');
  await press('Back');
  device.chosenFile = { name: 'shared.bak', content: device.shared[1].bytes };
  await press('Restore');
  await open();
  await screen.findByText(/nothing new in it/);
});

test('a wrong file on First run can be changed, and Export leaves no readable file past a lock', async () => {
  await renderApp();
  device.chosenFile = { name: 'holiday.jpg', content: 'a picture' };
  await press('Restore');
  await press('Do not restore');
  await press('Restore');
  await screen.findByText('holiday.jpg');
  device.chosenFile = { name: 'old.bak', content: FIXTURE };
  await press('Choose another file');
  await screen.findByText('old.bak');
  await setPin();
  await open();
  await addToJournal();

  await press('Settings');
  await press('Export');
  await screen.findByText(/anyone who gets it can read it/);
  await press(/People as vCard/, 'radio');
  await press('Save');
  expect(savedFiles()).toEqual([]);
  await fill('PIN', PIN);
  await press('Continue');
  await screen.findByText('Saved contacts-2026-11-18.vcf.');
  expect(savedFiles()[0].bytes.toString()).toContain('FN:Émile');
  await press('Share instead');
  await fill('PIN', PIN);
  await press('Continue');
  await screen.findByText('Made contacts-2026-11-18.vcf.');
  expect(device.shared[0].type).toBe('text/vcard');

  await press('Back');
  await press('Back');
  await press('Lock now');
  await waitFor(() => expect(cached()).toEqual([]));
});
