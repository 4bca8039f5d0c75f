import { readFileSync } from 'node:fs';
import { addImport } from '@/journal/imports/add';
import type { Journal } from '@/journal/journal';
import { chosenFrom, NO_DECISIONS } from '@/transfer/import/chosen';
import type { Decisions } from '@/transfer/import/chosen';
import { previewImport } from '@/transfer/import/preview';
import type { Preview } from '@/transfer/import/preview';
import { isSettled } from '@/transfer/import/questions';
import { NOW } from './defaults';
import { bytesAsFile } from './files';

const TODAY = new Date(NOW).getTime();

/** Adds what a preview starts with ticked, and a calendar's events too, without photos. Returns the import's id. */
export async function addPreview(journal: Journal, preview: Preview, decisions: Partial<Decisions> = {}) {
  if (!isSettled(preview)) throw new Error(`Unanswered: ${preview.questions.map(({ id }) => id)}`);
  const ticks = new Map(preview.activities.filter(({ change }) => !change).map(({ key }) => [key, true]));
  const chosen = chosenFrom(preview, { ...NO_DECISIONS, ticks, ...decisions });
  const people = chosen.people.map((person) => ({
    ...person,
    card: person.card && { ...person.card, photos: [] },
  }));
  await addImport(journal, { ...chosen, people }, preview.now);
  return preview.importId;
}

export const importFile = async (
  journal: Journal,
  name: string,
  content: Uint8Array | string,
  now = TODAY,
  answers = {},
) => addPreview(journal, await previewImport(journal, bytesAsFile(name, content), { now, answers }));

/** Adds the 420 activities and 16 people of the sample journal. */
export const importSample = (journal: Journal, now = TODAY) =>
  importFile(journal, 'three-years.csv', readFileSync('samples/three-years.csv'), now);
