import { readdirSync } from 'node:fs';
import { screen } from '@testing-library/react-native';
import { device } from '@test/support/device';
import { cardOf, workbookOf } from '@test/support/importFiles';
import { press, renderApp, setPin } from '@test/support/renderApp';

async function choose(name: string, content: Uint8Array | string) {
  device.chosenFile = { name, content };
  await press('Settings');
  await press('Import');
}

beforeEach(async () => {
  await renderApp();
  await setPin();
});

test('a workbook is read in slices, leaves no copy, and survives a failed write', async () => {
  await choose(
    'dates.xlsx',
    workbookOf({
      Dates: [
        ['When', 'Who'],
        [{ date: 46_300 }, 'Zoë'],
        ['never', 'Kai'],
      ],
    }),
  );
  expect(await screen.findByText('Line 3')).toBeOnTheScreen();
  const copies = readdirSync(device.folder, { recursive: true }).filter((path) => path.endsWith('.xlsx'));
  expect(copies).toEqual([expect.stringMatching(/^elsewhere/)]);

  device.writeError = 'disk is full';
  await press('Add to journal');
  expect(await screen.findByText(/Nothing was added. The device is out of space/)).toBeOnTheScreen();
  device.writeError = undefined;
  await press('Add to journal');
  expect(await screen.findByText('Added 1 activity and 1 person.')).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: /Zoë/ })).toBeOnTheScreen();
});

test('a name that two contacts share is asked about before anything can be added', async () => {
  await choose('cards.vcf', cardOf('FN:Sam', 'NICKNAME:Tall') + cardOf('FN:Sam', 'NICKNAME:Climber'));
  await press('Add to journal');
  await screen.findByText('Added 2 people.');

  // As UTF-16, which a phone's own decoder does not know.
  await choose('dates.txt', Buffer.from('\ufeffDate\tWho\n2026-10-01\tSam', 'utf16le'));
  expect(await screen.findByRole('button', { name: 'Add to journal' })).toBeDisabled();
  await press('Sam (Climber)', 'radio');
  await press('Add to journal');
  expect(await screen.findByText('Added 1 activity.')).toBeOnTheScreen();
});

test('a journal with no currency takes that of an export, and one with another says so first', async () => {
  const exported = (day: number, code: string) =>
    `Date,Type,People,Cost,Diary ID,Diary currency\n2026-10-${day},date,Sam,1250,#a${day},${code}`;
  await choose('first.csv', exported(10, 'JPY'));
  await screen.findByRole('button', { name: 'Add to journal' });
  expect(screen.queryByText(/Nothing is converted/)).toBeNull();
  await press('Add to journal');
  await screen.findByText('Added 1 activity and 1 person.');

  await choose('second.csv', exported(11, 'EUR'));
  expect(
    await screen.findByText(/in EUR in this file, and in JPY in your journal.*show as JPY/),
  ).toBeOnTheScreen();
});
