import { createJournal } from '@/journal/journal';
import type { Journal } from '@/journal/journal';
import { randomId } from '@/platform/crypto/random';
import { randomSecret } from '@/platform/crypto/wrapping';
import { openInMemory } from '@/platform/database/storage';
import { regionCurrency } from '@/platform/region/currency';
import { fillExample } from '@/wording/example/fillExample';

// All that Root loads late.

export { createJournal, openJournal } from '@/journal/journal';
export { OpenJournal } from './OpenJournal';

export async function createExample(): Promise<Journal> {
  const journal = await createJournal({ open: openInMemory }, randomId(), { hex: randomSecret() });
  try {
    await fillExample(journal, Date.now(), regionCurrency());
    return journal;
  } catch (error) {
    await journal.close();
    throw error;
  }
}
