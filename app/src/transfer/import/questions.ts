import type { Day } from '@/domain/records';
import { splitNames } from '../csvCells';
import type { FilePass } from './reading';

/** What can be asked. wording/importQuestions.ts has the words for each, and for its options. */
export type Topic =
  | 'encoding'
  | 'file'
  | 'sheet'
  | 'rows'
  | 'counted'
  | 'events'
  | 'onlyColumn'
  | 'onlyValues'
  | 'onlyKind'
  | 'dates'
  | 'dateOrder'
  | 'scale'
  | 'durationUnit'
  | 'halfOfDay'
  | 'timeMeaning'
  | 'emptyName'
  | 'comma';

export interface Option {
  value: string;
  /** Words from the file itself. */
  text?: string;
  day?: Day;
  /** How many rows have it. */
  count?: number;
}

/** The cell that a question is about. */
export interface Example {
  heading: string;
  cell: string;
  line: number;
}

/** A reading that could be otherwise. While one has no answer, nothing is read. */
export interface Question {
  id: string;
  topic: Topic;
  example?: Example;
  options: Option[];
  /** Its answer is any number of the options, joined as `joinNames` does. */
  isMultiple?: boolean;
  /** The owner's, or else the one that the file suggests. */
  answer?: string;
}

/** The owner's answers by question id, and their corrections of columns by column id. */
export type Answers = Readonly<Record<string, string>>;

export const optionsOf = (...values: string[]): Option[] => values.map((value) => ({ value }));

/** Puts a question to the owner, and gives the answer if there is one yet. */
export function ask({ answers, reading }: FilePass, question: Question): string | undefined {
  const given = answers[question.id] ?? '';
  const values = question.isMultiple && given ? splitNames(given) : [given];
  const answer = values.every((each) => question.options.some(({ value }) => value === each))
    ? given
    : question.answer;
  reading.questions.push({ ...question, answer });
  return answer;
}

/** The only one of `items`, or the one that the owner picks. */
export function oneOf<Item extends { name: string }>(
  pass: FilePass,
  topic: 'file' | 'sheet',
  items: Item[],
): Item | undefined {
  if (items.length < 2) return items[0];
  const answer = ask(pass, {
    id: topic,
    topic,
    options: items.map(({ name }) => ({ value: name, text: name })),
  });
  return items.find(({ name }) => name === answer);
}

export const isSettled = ({ questions }: { questions: Question[] }): boolean =>
  questions.every(({ answer }) => answer !== undefined);
