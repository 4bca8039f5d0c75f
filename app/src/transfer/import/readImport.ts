import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { Refusal } from '@/domain/failure';
import type { OnProgress } from '@/domain/imported';
import type { PickedFile } from '@/platform/files/pickedFile';
import { readCalendar } from './calendar/calendar';
import { bytesOf, chunksOf, type Content } from './content';
import { readHealth } from './health';
import { refuseIfLarger } from './limits';
import { isSettled, oneOf, type Answers, type Format, type Job, type Reading } from './reading';
import { csvRows } from './spreadsheet/csv';
import { readSpreadsheet } from './spreadsheet/spreadsheet';
import { isWorkbook, workbookSheets } from './spreadsheet/xlsx';
import { textOf } from './text';
import { readCards } from './vcard';
import { isZip, openZip } from './zip';

const HEAD_BYTES = 4096;
const WHAT_IS_READ =
  'Choose a spreadsheet (.csv, .tsv or .xlsx), contacts (.vcf), a calendar (.ics) or an Apple Health export.';
const SAVE_AGAIN = 'Save it as .xlsx or CSV without a password, then choose that.';

/** What a file is, by how it starts: its name is often wrong. */
function formatOf({ name }: Content, head: Uint8Array): Format {
  const text = legacyHookDecode(head, 'utf-8').trim();
  if (/^BEGIN:VCALENDAR/im.test(text)) return 'calendar';
  if (/^BEGIN:VCARD/im.test(text)) return 'contacts';
  if (/^<[^]*\bHealthData\b/.test(text)) return 'health';
  if (!text) throw new Refusal('This file is empty. Export it again.');
  if (/^<[^]*\bClinicalDocument\b/.test(text)) {
    throw new Refusal('This part of a Health export has no activities. Choose export.zip or export.xml.');
  }
  if (head[0] === 0xd0 && head[1] === 0xcf)
    throw new Refusal(`This is an older or locked Excel file. ${SAVE_AGAIN}`);
  const isBinary = text.replace(/[^\0-\x08\x0e-\x1a]/g, '').length > text.length / 25;
  if (isBinary || /^(%PDF|<[?!a-z]|\{\s*["\\]|\[\s*[{[])/i.test(text) || /\.(vcf|ics)$/i.test(name)) {
    throw new Refusal(`This is not a file that Import reads. ${WHAT_IS_READ} A backup opens with Restore.`);
  }
  return 'spreadsheet';
}

async function readContent(job: Job, content: Content): Promise<void> {
  const format = formatOf(content, await bytesOf(content, HEAD_BYTES));
  refuseIfLarger(content.size, format);
  job.reading.format = format;
  if (format === 'health') return readHealth(job, content);
  const text = textOf(job, await bytesOf(content)).replaceAll('\0', '');
  if (!isSettled(job.reading)) return;
  if (format === 'contacts') return readCards(job, text);
  if (format === 'calendar') return readCalendar(job, text);
  return readSpreadsheet(job, [{ name: content.name, rows: csvRows(text) }]);
}

async function readZip(job: Job, file: PickedFile): Promise<void> {
  const entries = (await openZip(file)).filter(({ name }) => !/(^|\/)(__MACOSX\/|\._)/.test(name));
  if (isWorkbook(entries)) {
    refuseIfLarger(file.size, 'spreadsheet');
    return readSpreadsheet(job, await workbookSheets(job, entries));
  }
  // Health names its export in the phone's language.
  for (const entry of entries.filter(({ name }) => /\.xml$/i.test(name)).slice(0, 20)) {
    const head = legacyHookDecode(await bytesOf(entry, HEAD_BYTES), 'utf-8');
    if (/\bHealthData\b/.test(head)) return readContent(job, entry);
  }
  if (/\.(ods|numbers|xlsb)$/i.test(file.name))
    throw new Refusal(`This kind of spreadsheet is not read. ${SAVE_AGAIN}`);
  const readable = entries.filter(({ name }) => /\.(csv|tsv|ics|vcf)$/i.test(name));
  if (readable.length === 0) throw new Refusal(`This file holds nothing that Import reads. ${WHAT_IS_READ}`);
  const entry = oneOf(
    job,
    { id: 'file', text: 'This zip holds several files. Which one has your dates?' },
    readable,
  );
  if (entry) await readContent(job, entry);
}

/** Reads any file that Import takes into checked records, or into the questions that must be answered first. */
export async function readImport(
  file: PickedFile,
  options: { now: number; answers?: Answers; onProgress?: OnProgress },
): Promise<Reading> {
  const { now, answers = {}, onProgress = () => undefined } = options;
  const reading: Reading = {
    format: 'spreadsheet',
    activities: [],
    contacts: [],
    skipped: [],
    questions: [],
    columns: [],
  };
  const job = { now, answers, onProgress, reading };
  if (file.size > 0 && isZip(await file.read(0, 4))) await readZip(job, file);
  else
    await readContent(job, { name: file.name, size: file.size, chunks: () => chunksOf(file, 0, file.size) });
  reading.skipped.sort((a, b) => a.line - b.line);
  return reading;
}
