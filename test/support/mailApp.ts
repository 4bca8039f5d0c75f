import { device } from './device';

interface MailApp {
  /** In Apple's Mail, on iOS. An owner with only Gmail has none. */
  hasAccount: boolean;
  /** While set, opening a draft fails with this message. */
  error?: string;
  drafts: { recipients?: string[]; subject?: string; body?: string; attachments: Buffer[] }[];
}

const byDevice: Record<string, MailApp> = {};

/** The mail app of this test's device. */
export const mailApp = () => (byDevice[device.folder] ??= { hasAccount: true, drafts: [] });
