import { Refusal } from '@/domain/failure';
import type { PickedFile } from '@/platform/files/pickedFile';
import { readCalendar } from './calendar/calendar';
import { bytesOf, chunksOf, type Content } from './content';
import { readAppleHealth } from './health';
import { refuseIfLarger } from './limits';
import { oneOf } from './questions';
import { stepOf, type FilePass, type Format, type Reading, type ReadingOptions } from './reading';
import { csvRows } from './spreadsheet/csv';
import { readSpreadsheet } from './spreadsheet/spreadsheet';
import { isWorkbook, workbookSheets } from './spreadsheet/xlsx';
import { textOf } from './text';
import { readCards } from './vcard';
import { isZip, openZip } from './zip';
import { libraries, loadLibraries } from './libraries';

const HEAD_BYTES = 4096;
/** The share of a spreadsheet's reading that goes on finding its cells. */
const CELLS_SHARE = 0.3;

/** What a file is, by how it starts: its name is often wrong. */
function formatOf({ name }: Content, head: Uint8Array): Format {
  const text = libraries.encoding.legacyHookDecode(head, 'utf-8').trim();
  const isCardOrCalendar = /\.(vcf|ics)$/i.test(name);
  // Further down, such a line may be part of a spreadsheet's note.
  const begins = (isCardOrCalendar ? /^BEGIN:(\w+)/im : /^BEGIN:(\w+)/i).exec(text)?.[1]?.toUpperCase();
  if (begins === 'VCALENDAR') return 'calendar';
  if (begins === 'VCARD') return 'contacts';
  if (/^<[^]*\bHealthData\b/.test(text)) return 'health';
  if (!text && head.length < HEAD_BYTES) throw new Refusal({ code: 'emptyFile' });
  if (/^<[^]*\bClinicalDocument\b/.test(text)) throw new Refusal({ code: 'wrongHealthPart' });
  if (head[0] === 0xd0 && head[1] === 0xcf) throw new Refusal({ code: 'oldExcelFile' });
  const isBinary = text.replace(/[^\0-\x08\x0e-\x1a]/g, '').length > text.length / 25;
  if (isBinary || isCardOrCalendar || /^(%PDF|<[?!a-z]|\{\s*["\\]|\[\s*[{[])/i.test(text)) {
    throw new Refusal({ code: 'unknownFile' });
  }
  return 'spreadsheet';
}

async function readContent(pass: FilePass, content: Content): Promise<void> {
  const format = formatOf(content, await bytesOf(content, HEAD_BYTES));
  refuseIfLarger(content.size, format);
  pass.reading.format = format;
  if (format === 'health') return readAppleHealth(pass, content);
  const text = textOf(pass, await bytesOf(content));
  if (format === 'contacts') return readCards(pass, text);
  if (format === 'calendar') return readCalendar(pass, text);
  const rows = await csvRows(stepOf(pass, 0, CELLS_SHARE), Array.from(text, ([piece]) => piece).join(''));
  return readSpreadsheet(stepOf(pass, CELLS_SHARE, 1), [{ name: content.name, rows }]);
}

async function readZip(pass: FilePass, file: PickedFile): Promise<void> {
  const entries = (await openZip(file)).filter(({ name }) => !/(^|\/)(__MACOSX\/|\._)/.test(name));
  if (isWorkbook(entries)) {
    refuseIfLarger(file.size, 'spreadsheet');
    const sheets = await workbookSheets(stepOf(pass, 0, CELLS_SHARE), entries);
    return readSpreadsheet(stepOf(pass, CELLS_SHARE, 1), sheets);
  }
  // Health names its export in the phone's language.
  for (const entry of entries.filter(({ name }) => /\.xml$/i.test(name)).slice(0, 20)) {
    const head = libraries.encoding.legacyHookDecode(await bytesOf(entry, HEAD_BYTES), 'utf-8');
    if (/\bHealthData\b/.test(head)) return readContent(pass, entry);
  }
  if (/\.(ods|numbers|xlsb)$/i.test(file.name)) throw new Refusal({ code: 'otherSpreadsheet' });
  const readable = entries.filter(({ name }) => /\.(csv|tsv|ics|vcf)$/i.test(name));
  if (readable.length === 0) throw new Refusal({ code: 'uselessZip' });
  const entry = oneOf(pass, 'file', readable);
  if (entry) await readContent(pass, entry);
}

/** Reads any file that Import takes into checked records, or into the questions that must be answered first. */
export async function readImport(file: PickedFile, options: ReadingOptions): Promise<Reading> {
  const reading: Reading = {
    format: 'spreadsheet',
    activities: [],
    contacts: [],
    notes: [],
    tests: [],
    skipped: [],
    passedOver: 0,
    questions: [],
    columns: [],
  };
  // A workbook's parts each count from nothing.
  let done = 0;
  const pass: FilePass = {
    ...options,
    reading,
    onProgress: (share) => options.onProgress((done = Math.max(done, share))),
  };
  await pass.onProgress(0);
  await loadLibraries();
  if (file.size > 0 && isZip(await file.read(0, 4))) await readZip(pass, file);
  else
    await readContent(pass, { name: file.name, size: file.size, chunks: () => chunksOf(file, 0, file.size) });
  reading.skipped.sort((a, b) => a.line - b.line);
  return reading;
}
