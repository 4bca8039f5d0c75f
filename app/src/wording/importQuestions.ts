import { i18n } from '@lingui/core';
import { plural, t } from '@lingui/core/macro';
import type { Day } from '@/domain/records';
import { wallOf } from '@/domain/time';
import { splitNames } from '@/transfer/csvCells';
import type { Example, Option, Question, Topic } from '@/transfer/import/questions';
import type { ENCODINGS } from '@/transfer/import/text';
import { formatList } from './lists';

const QUESTIONS: Record<Topic, (example: Example) => string> = {
  encoding: () => t`Which of these is spelled right?`,
  file: () => t`This zip holds several files. Which one do you want to add now?`,
  sheet: () => t`This workbook has several sheets. Which one do you want to add now?`,
  rows: () => t`What are the rows?`,
  counted: ({ heading }) => t`What does “${heading}” count?`,
  events: () => t`What are the events that you tick?`,
  onlyColumn: () => t`Which column says whether a row counts?`,
  onlyValues: ({ heading }) => t`Which values under “${heading}” count?`,
  onlyKind: () => t`What are those rows?`,
  dates: () => t({ message: 'Which column holds the dates?', comment: 'Calendar days' }),
  dateOrder: ({ cell, line }) => t`Which day is “${cell}” on line ${line}?`,
  scale: ({ heading, cell, line }) => t`${heading} is “${cell}” on line ${line}. What is it out of?`,
  durationUnit: ({ heading, cell, line }) =>
    t`${heading} is “${cell}” on line ${line}. Are small numbers like it hours or minutes?`,
  halfOfDay: ({ cell, line }) => t`When is “${cell}” on line ${line}, and the times like it?`,
  timeMeaning: ({ heading, cell }) =>
    t`${heading} is “${cell}”. Is that how long it lasted, or when it began?`,
  emptyName: ({ cell, line }) =>
    t`Line ${line} has no name, and the one above it is ${cell}. Who is a row with no name with?`,
  comma: ({ cell, line }) => t`Is “${cell}” on line ${line} one person or two?`,
};

export const questionText = ({ topic, example }: Question): string => QUESTIONS[topic](example!);

const ENCODING_NAMES: Record<(typeof ENCODINGS)[number], (word: string) => string> = {
  'windows-1252': (word) => t`${word} (Western)`,
  'windows-1250': (word) => t`${word} (Central European)`,
  'windows-1251': (word) => t`${word} (Cyrillic)`,
  'windows-1253': (word) => t`${word} (Greek)`,
  'windows-1254': (word) => t`${word} (Turkish)`,
  'windows-1255': (word) => t`${word} (Hebrew)`,
  'windows-1256': (word) => t`${word} (Arabic)`,
  macintosh: (word) => t`${word} (older Mac)`,
  shift_jis: (word) => t`${word} (Japanese)`,
  gb18030: (word) => t`${word} (Simplified Chinese)`,
  big5: (word) => t`${word} (Traditional Chinese)`,
  'euc-kr': (word) => t`${word} (Korean)`,
  'utf-8': (word) => t`${word} (UTF-8)`,
};

/** By an option's value. */
const ANSWERS: Record<string, () => string> = {
  typed: () => t`Dates or sex, as each row says`,
  date: () => t({ message: 'Dates', context: 'romantic meetings' }),
  sex: () => t({ message: 'Sex', context: 'sexual activity' }),
  both: () => t`Dates with sex`,
  people: () => t`People`,
  only: () => t`Only the rows where…`,
  nothing: () => t`Nothing, it is just a number`,
  hours: () => t`Hours`,
  minutes: () => t`Minutes`,
  pm: () => t`Afternoon or evening`,
  am: () => t`Morning`,
  duration: () => t`How long it lasted`,
  time: () => t`When it began`,
  above: () => t`The name above it`,
  nobody: () => t`Nobody`,
  one: () => t`One person, last name first`,
  two: () => t`Two people`,
};

/** With its month in words, so that no order of numbers can mislead. */
function dayInWords(whole: Day): string {
  const format = new Intl.DateTimeFormat(i18n.locale === 'en' ? 'en-GB' : i18n.locale, {
    day: 'numeric',
    month: 'long',
    year: 'numeric',
    timeZone: 'UTC',
  });
  return format.format(wallOf(whole));
}

export function optionLabel({ topic }: Question, { value, text, day }: Option): string {
  if (topic === 'encoding') return ENCODING_NAMES[value as keyof typeof ENCODING_NAMES](text!);
  if (topic === 'scale') return t`Out of ${value}`;
  return day ? dayInWords(day) : (text ?? ANSWERS[value]!());
}

export const optionDetail = ({ count }: Option): string | undefined =>
  count === undefined ? undefined : plural(count, { one: '# row', other: '# rows' });

export function answerInWords(question: Question): string {
  const { answer = '', isMultiple, options } = question;
  const values = isMultiple ? splitNames(answer) : [answer];
  return formatList(
    options.filter(({ value }) => values.includes(value)).map((option) => optionLabel(question, option)),
  );
}
