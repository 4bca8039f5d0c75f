import type { NewStandaloneDatabase } from '@/platform/database/standaloneDatabase';

export const RAW_KEY = { hex: 'cd'.repeat(32) };

/** Stretching a passphrase takes a third of a second, which a test of many files cannot wait for each time. */
export const withRawKey =
  (newFile: NewStandaloneDatabase): NewStandaloneDatabase =>
  async (name) => {
    const file = await newFile(name);
    return { ...file, open: () => file.open(RAW_KEY) };
  };
