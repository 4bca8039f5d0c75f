import '@/wording/language';
import { parseArgs } from 'node:util';
import { Refusal } from '@/domain/failure';
import type { ContactValues } from '@/domain/records';
import type { Who } from '@/journal/imports/directory';
import { chosenFrom, NO_DECISIONS } from '@/transfer/import/chosen';
import type { Chosen, Mention } from '@/transfer/import/chosen';
import { previewImport } from '@/transfer/import/preview';
import type { Preview } from '@/transfer/import/preview';
import type { Answers, Question } from '@/transfer/import/questions';
import { FIELDS } from '@/transfer/import/spreadsheet/fields';
import { optionLabel, questionText } from '@/wording/importQuestions';
import { explain, say } from '@/wording/problems';
import { picked } from '../picked';
import { readerOfContacts } from './contactsOnly';
import { contactsIn, storedAsJson } from './json';

const USAGE = 'Usage: npm run -s inspect -- FILE [--after FILE]... [--answer ID=VALUE]...';

const flagFor = (id: string, value: string): string =>
  /^[\w.=-]+$/.test(id + value)
    ? `--answer ${id}=${value}`
    : `--answer '${`${id}=${value}`.replaceAll("'", "'\\''")}'`;

const questionAsText = (question: Question): string =>
  [
    questionText(question),
    ...question.options.map(
      (option) => `  ${flagFor(question.id, option.value)}  (${optionLabel(question, option)})`,
    ),
    ...(question.isMultiple ? ['  Give as many of these as count.'] : []),
  ].join('\n');

const mentionAsText = ({ name, likely }: Mention): string =>
  [
    `Who is ${name}?`,
    ...likely.map((contact) => `  ${flagFor(`who-${name}`, `#${contact.id}`)}  (${contact.name})`),
    `  ${flagFor(`who-${name}`, 'new')}  (a new contact, or new:NAME to correct the name)`,
    `  ${flagFor(`who-${name}`, 'nobody')}  (leave it out)`,
  ].join('\n');

function whoIn(answer: string, { name }: Mention, { directory }: Preview): Who {
  if (answer === 'nobody') return { is: 'nobody' };
  if (/^new(:|$)/.test(answer)) return { is: 'new', name: answer.slice(4) || name };
  const [contact, second] = directory.everyone.filter(
    (each) => answer === `#${each.id}` || answer === each.name,
  );
  if (!contact || second) throw new Error(`“${answer}” is not exactly one contact.`);
  return { is: 'contact', id: contact.id };
}

/** What Add to journal would store with every record ticked. Throws while a question is open. */
async function read(path: string, answers: Answers, contacts: ContactValues[]): Promise<[Preview, Chosen]> {
  const file = picked(path);
  const preview = await previewImport(readerOfContacts(contacts), file, { now: Date.now(), answers }).finally(
    file.close,
  );
  const open = preview.questions.filter(({ answer }) => answer === undefined);
  if (open.length > 0) throw new Error(open.map(questionAsText).join('\n'));

  const ticks = new Map(preview.activities.map(({ key }) => [key, true]));
  const people = new Map<string, Who>();
  for (const mention of chosenFrom(preview, { ...NO_DECISIONS, ticks }).people) {
    const answer = answers[`who-${mention.name}`];
    if (answer) people.set(mention.key, whoIn(answer, mention, preview));
  }
  const chosen = chosenFrom(preview, { ...NO_DECISIONS, ticks, people });
  const unsettled = chosen.people.filter(({ who }) => !who);
  if (unsettled.length > 0) throw new Error(unsettled.map(mentionAsText).join('\n'));
  return [preview, chosen];
}

/** What was taken without an answer, and could be otherwise. */
function hintsOn({ questions, columns }: Preview, { people }: Chosen, answers: Answers): string[] {
  return [
    ...questions
      .filter(({ id, answer }) => answers[id] !== answer)
      .map((question) => `Read as ${question.answer}. ${questionAsText(question)}`),
    ...people
      .filter(({ name, who, likely }) => who?.is === 'new' && likely.length > 0 && !answers[`who-${name}`])
      .map((mention) => `Read as new. ${mentionAsText(mention)}`),
    ...columns
      .filter(({ field }) => field === 'other')
      .map(
        ({ id, heading }) =>
          `“${heading}” matches nothing, so it went into the notes. To change that: --answer ${id}=FIELD`,
      ),
  ];
}

function answersIn(pairs: string[]): Answers {
  const answers: Record<string, string> = {};
  for (const pair of pairs) {
    const [id = '', value] = pair.split(/=(.*)/s, 2);
    if (!value) throw new Error(USAGE);
    if (id.startsWith('column-') && !FIELDS.some((field) => field === value))
      throw new Error(`A column's field is one of ${FIELDS.join(', ')}.`);
    answers[id] = id === 'only-values' && answers[id] ? `${answers[id]} | ${value}` : value;
  }
  return answers;
}

async function main(): Promise<void> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { answer: { type: 'string', multiple: true }, after: { type: 'string', multiple: true } },
  });
  if (positionals.length !== 1) throw new Error(USAGE);
  const answers = answersIn(values.answer ?? []);
  // npm runs scripts from the project's root, wherever it was called.
  process.chdir(process.env.INIT_CWD ?? '.');
  const contacts: ContactValues[] = [];
  for (const path of values.after ?? []) contacts.push(...contactsIn((await read(path, {}, contacts))[1]));

  const [preview, chosen] = await read(positionals[0]!, answers, contacts);
  console.log(JSON.stringify(storedAsJson(preview, chosen), null, 2));
  for (const hint of hintsOn(preview, chosen, answers)) console.error(hint);
  if (Object.values(chosen.tally).some(Boolean)) return;
  const [first] = preview.skipped;
  throw new Error(`Nothing can be added.${first ? ` Line ${first.line}: ${say(first.reason)}` : ''}`);
}

main().catch((error: Error) => {
  console.error(error instanceof Refusal ? explain(error) : error.message);
  process.exitCode = 1;
});
