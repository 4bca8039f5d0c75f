import type { NewLooseDatabase } from '@/platform/database/looseDatabase';

export const RAW_KEY = { hex: 'cd'.repeat(32) };

/** Stretching a passphrase takes a third of a second, which a test of many files cannot wait for each time. */
export const withRawKey =
  (newFile: NewLooseDatabase): NewLooseDatabase =>
  async (name) => {
    const file = await newFile(name);
    return { ...file, open: () => file.open(RAW_KEY) };
  };
