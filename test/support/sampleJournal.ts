import { readFileSync } from 'node:fs';
import { addImport } from '@/journal/imports/add';
import type { Journal } from '@/journal/journal';
import { previewImport } from '@/transfer/import/preview';
import { NOW } from './defaults';
import { bytesAsFile } from './files';

const TODAY = new Date(NOW).getTime();

/** Adds all that a file holds, as Import does but without photos, and returns the import's id. */
export async function importFile(journal: Journal, name: string, content: Uint8Array | string, now = TODAY) {
  const { activities, cards } = await previewImport(journal, bytesAsFile(name, content), { now });
  const withoutPhotos = cards.map((card) => ({ ...card, photos: [] }));
  return addImport(journal, { activities, cards: withoutPhotos, people: new Map() }, now);
}

/** Adds the 420 activities and 16 people of the sample journal. */
export const importSample = (journal: Journal, now = TODAY) =>
  importFile(journal, 'three-years.csv', readFileSync('samples/three-years.csv'), now);
