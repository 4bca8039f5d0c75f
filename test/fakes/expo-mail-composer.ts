import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { device } from '../support/device';
import { mailApp } from '../support/mailApp';

export const isAvailableAsync = async () => mailApp().hasAccount;

export async function composeAsync({ attachments = [] as string[], ...rest }) {
  const { hasAccount, error, drafts } = mailApp();
  if (!hasAccount) throw new Error('Mail services are not available');
  if (error) throw new Error(error);
  const paths = attachments.map((uri) => fileURLToPath(uri));
  if (!paths.every((path) => path.startsWith(device.folder))) throw new Error('The file cannot be read');
  // Some Android phones show an empty chooser, and the answer is the same whatever happened.
  if (process.env.EXPO_OS !== 'android')
    drafts.push({ ...rest, attachments: paths.map((path) => readFileSync(path)) });
  return { status: 'sent' };
}
