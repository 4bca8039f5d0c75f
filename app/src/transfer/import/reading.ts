import type { Problem } from '@/domain/failure';
import type { ImportedRecords, NoteWords, OnProgress } from '@/domain/imported';
import type { Directory } from '@/journal/imports/directory';
import { refuseIfMore } from './limits';
import type { Answers, Question } from './questions';
import type { Column } from './spreadsheet/fields';

export type Format = 'spreadsheet' | 'contacts' | 'calendar' | 'health';

export interface Skipped {
  line: number;
  reason: Problem;
}

export interface Reading extends ImportedRecords {
  format: Format;
  skipped: Skipped[];
  /** How many rows are no activity, such as a day with a No. */
  passedOver: number;
  questions: Question[];
  columns: Column[];
  /** The code of the currency that an export says its costs are in. */
  costsIn?: string;
}

export interface ReadingOptions {
  now: number;
  answers: Answers;
  /** The contacts that the file's names may mean. */
  directory: Directory;
  words: NoteWords;
  /** The code and the sign of the journal's currency, in any one text. */
  currency?: string;
  onProgress: OnProgress;
}

/** One pass over a file: what a reader is given, and the reading that it fills. */
export interface FilePass extends ReadingOptions {
  reading: Reading;
}

/** The same pass, for a step that takes its progress from one share to another. */
export const stepOf = (pass: FilePass, from: number, to: number): FilePass => ({
  ...pass,
  onProgress: (share) => pass.onProgress(from + share * (to - from)),
});

const ITEMS_BETWEEN_REPORTS = 250;

export async function forEachWithProgress<Item>(
  pass: FilePass,
  items: Iterable<Item>,
  shareAt: (item: Item, index: number) => number,
  visit: (item: Item) => void,
): Promise<void> {
  let index = 0;
  for (const item of items) {
    if (index % ITEMS_BETWEEN_REPORTS === 0) await pass.onProgress(shareAt(item, index));
    visit(item);
    index++;
  }
}

export const skip = ({ reading }: FilePass, line: number, reason: Skipped['reason']): void =>
  refuseIfMore(reading.skipped.push({ line, reason }), 'faults');

/** A piece of the file, short enough for a message. */
export const excerpt = (text: string): string =>
  (text.length > 40 ? `${text.slice(0, 40)}…` : text).replace(/\s+/g, ' ');

export const joinLines = (lines: readonly string[]): string => lines.filter(Boolean).join('\n');

/** With its accents joined to their letters. On Android `normalize` is a call into Java, and Latin-1 has none apart. */
export const composed = (text: string): string => (/[^\0-\xff]/.test(text) ? text.normalize('NFC') : text);
