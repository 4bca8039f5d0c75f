import { namesIn, PLAIN_NOTE_WORDS } from '@/domain/imported';
import { readDirectory } from '@/journal/imports/directory';
import { readerOfContacts } from '../../scripts/inspect/contactsOnly';
import { readImport } from '@/transfer/import/readImport';
import { optionLabel, questionText } from '@/wording/importQuestions';
import { say } from '@/wording/problems';
import { NOW } from './defaults';
import { bytesAsFile } from './files';

export const readingOptions = async (answers = {}, contacts = []) => ({
  now: new Date(NOW).getTime(),
  answers,
  directory: await readDirectory(readerOfContacts(contacts)),
  words: PLAIN_NOTE_WORDS,
  onProgress: () => undefined,
});

/** A file's reading in the words that its owner sees, for tests of cells. Rows that the file does not explain are dates. */
export async function readFile(content: Uint8Array | string, answers = {}, name = 'file', contacts = []) {
  const read = async (given) => readImport(bytesAsFile(name, content), await readingOptions(given, contacts));
  let reading = await read(answers);
  if (reading.questions.some(({ id, answer }) => id === 'rows' && !answer))
    reading = await read({ ...answers, rows: 'date' });
  const worded = (record) => ({ ...record, remarks: record.remarks.map((remark) => say(remark)) });
  return {
    ...reading,
    activities: reading.activities.map((activity) => ({
      ...worded(activity),
      people: namesIn(activity.people),
    })),
    contacts: reading.contacts.map(worded),
    skipped: reading.skipped.map(({ line, reason }) => ({ line, reason: say(reason) })),
    questions: reading.questions
      .filter(({ id }) => id !== 'rows')
      .map((question) => ({
        ...question,
        text: questionText(question),
        options: question.options.map((option) => ({
          value: option.value,
          label: optionLabel(question, option),
        })),
      })),
  };
}
