import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { screen, waitFor } from '@testing-library/react-native';
import { PASSPHRASE, PIN } from '@test/support/defaults';
import { device } from '@test/support/device';
import { fill, press, renderApp, restartApp, setPin } from '@test/support/renderApp';

const FIXTURE = readFileSync('test/fixtures/backup-1.bak');
const HOLDINGS = /holds 12 activities, 5 people and 3 photos/;

const cached = () => readdirSync(join(device.folder, 'cache'));

async function open(passphrase = PASSPHRASE) {
  await fill('Passphrase', passphrase);
  await press('Open');
}

async function addToJournal() {
  await press('Add to journal');
  await screen.findByText('Backup restored.');
}

test('a journal moves to a new phone, whose copy came without its key', async () => {
  await renderApp();
  await setPin();
  await press('Settings');
  device.chosenFile = { name: 'dates.csv', content: 'Date,Who' };
  await press('Restore');
  await screen.findByText(/not a Diary backup/);
  device.chosenFile = { name: 'old.bak', content: FIXTURE };
  await press('Choose another file');
  await screen.findByText('old.bak');
  await open('not the passphrase');
  await screen.findByText(/^Wrong passphrase/);
  await open();
  await screen.findByText('Ana, Ben, Émile, Sam, Лена');

  device.writeError = 'database or disk is full';
  await press('Add to journal');
  await screen.findByText(/^Nothing was changed. The device is out of space/);
  device.writeError = undefined;
  await addToJournal();
  await waitFor(() => expect(cached()).toEqual([]));

  await press('Settings');
  await press('Back up');
  await fill('PIN', '1111');
  await press('Suggest a strong one');
  const suggested = screen.getByLabelText('Passphrase').props.value;
  await press('Save');
  await screen.findByText(/two passphrases differ/);
  await fill('Confirm passphrase', suggested);
  await press('Save');
  await screen.findByText(/wrong PIN/i);
  expect(device.shared).toEqual([]);
  await fill('PIN', PIN);
  await press('Save');
  await screen.findByText(HOLDINGS);
  const [{ name, bytes }] = device.shared;
  expect(name).toBe('diary-2026-11-18.bak');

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

test('Export warns, needs the PIN, and leaves no readable file past a lock', async () => {
  await renderApp();
  device.chosenFile = { name: 'old.bak', content: FIXTURE };
  await press('Restore');
  await screen.findByText(/First set a PIN/);
  await setPin();
  await open();
  await addToJournal();

  await press('Settings');
  await press('Export');
  await screen.findByText(/anyone who gets it can read it/);
  await press(/People as vCard/, 'radio');
  await press('Save');
  expect(device.shared).toEqual([]);
  await fill('PIN', PIN);
  await press('Continue');
  await screen.findByText('Made contacts-2026-11-18.vcf.');
  expect(device.shared[0].type).toBe('text/vcard');
  expect(device.shared[0].bytes.toString()).toContain('FN:Émile');

  await press('Back');
  await press('Back');
  await press('Lock now');
  await waitFor(() => expect(cached()).toEqual([]));
});
