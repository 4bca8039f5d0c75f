import type { ImportedRecords, OnProgress } from '@/domain/imported';
import type { Column } from './spreadsheet/fields';
import type { Problem } from '@/domain/failure';

export type Format = 'spreadsheet' | 'contacts' | 'calendar' | 'health';

/** Something that the file cannot settle. While one has no answer, nothing is read. */
export interface Question {
  id: string;
  text: string;
  options: { value: string; label: string }[];
  answer?: string;
}

/** The owner's answers by question id, and their corrections of columns by column id. */
export type Answers = Readonly<Record<string, string>>;

export interface Skipped {
  line: number;
  reason: Problem | string;
}

export interface Reading extends ImportedRecords {
  format: Format;
  skipped: Skipped[];
  questions: Question[];
  columns: Column[];
}

/** One pass over a file: what a reader is given, and the reading that it fills. */
export interface Job {
  now: number;
  answers: Answers;
  onProgress: OnProgress;
  reading: Reading;
}

/** Puts a question to the owner, and gives their answer if there is one yet. */
export function ask({ answers, reading }: Job, question: Question): string | undefined {
  const answer =
    question.options.find(({ value }) => value === answers[question.id])?.value ?? question.answer;
  reading.questions.push({ ...question, answer });
  return answer;
}

/** The only one of `items`, or the one that the owner picks. */
export function oneOf<Item extends { name: string }>(
  job: Job,
  question: Pick<Question, 'id' | 'text'>,
  items: Item[],
): Item | undefined {
  if (items.length < 2) return items[0];
  const answer = ask(job, { ...question, options: items.map(({ name }) => ({ value: name, label: name })) });
  return items.find(({ name }) => name === answer);
}

export const isSettled = ({ questions }: Pick<Reading, 'questions'>): boolean =>
  questions.every(({ answer }) => answer !== undefined);

const ITEMS_BETWEEN_REPORTS = 250;

export async function forEachWithProgress<Item>(
  job: Job,
  items: readonly Item[],
  visit: (item: Item) => void,
): Promise<void> {
  for (let start = 0; start < items.length; start += ITEMS_BETWEEN_REPORTS) {
    await job.onProgress(start / items.length);
    items.slice(start, start + ITEMS_BETWEEN_REPORTS).forEach(visit);
  }
}

/** A piece of the file, short enough for a message. */
export const quoted = (text: string): string =>
  `“${(text.length > 40 ? `${text.slice(0, 40)}…` : text).replace(/\s+/g, ' ')}”`;

export const joinLines = (lines: readonly string[]): string => lines.filter(Boolean).join('\n');
