import { Refusal } from '@/domain/failure';

export const notABackup = (): Refusal =>
  new Refusal(
    'This file is not a Diary backup. Choose the one whose name ends in .bak. A spreadsheet or contacts open with Import.',
  );

export const cutOrForeign = (): Refusal =>
  new Refusal('This file is cut short, or is not a Diary backup. Copy the backup again, or choose another.');

export class WrongPassphrase extends Refusal {}

// Encryption leaves no way to tell a wrong passphrase from a change to the file's first page.
export const wrongPassphrase = (): Refusal =>
  new WrongPassphrase(
    'Wrong passphrase. Check its capitals, dashes and spaces. If it is right, the file is damaged or is not a backup.',
  );

export const damaged = (): Refusal =>
  new Refusal('This backup is damaged: it was cut short or altered. Copy it again, or choose another.');

export const tooNew = (): Refusal =>
  new Refusal('This backup was made by a newer version of the app. Update the app to restore it.');
