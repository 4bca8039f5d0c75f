import { Refusal } from '@/domain/failure';
import type { Content } from '../content';
import { refuseIfLarger, refuseIfWider, rowCounter } from '../limits';
import type { FilePass } from '../reading';
import type { Row, Worksheet } from './table';
import { BUILT_IN_FORMATS, shownAs, withoutLiterals } from './xlsxNumbers';
import { libraries } from '../libraries';

type Attributes = Record<string, string | undefined>;

interface Visitor {
  open?: (name: string, attributes: Attributes) => void;
  /** With the text since the last tag. */
  close?: (name: string, text: string) => void;
}

interface Workbook {
  strings: string[];
  /** The number format of each cell style. */
  formats: string[];
  countsFrom1904: boolean;
}

const WORKBOOK = /^\/?xl\/workbook\d*\.xml$/i;

const unprefixed = (name: string): string => name.slice(name.indexOf(':') + 1);

const unescapeControls = (text: string): string =>
  text
    .replace(/_x([0-9A-F]{4})_/g, (_, hex: string) => String.fromCharCode(parseInt(hex, 16)))
    .replaceAll('\0', '');

async function visit(pass: FilePass, part: Content | undefined, { open, close }: Visitor): Promise<void> {
  if (!part) return;
  const parser = new libraries.SaxesParser();
  const decoder = new libraries.encoding.TextDecoder();
  let text = '';
  let done = 0;
  parser.on('error', () => {
    throw new Refusal({ code: 'damagedWorkbook' });
  });
  parser.on('text', (more) => (text += more));
  parser.on('cdata', (more) => (text += more));
  parser.on('opentag', ({ name, attributes }) => {
    text = '';
    open?.(unprefixed(name), attributes);
  });
  parser.on('closetag', ({ name }) => close?.(unprefixed(name), text));
  for await (const chunk of part.chunks()) {
    parser.write(decoder.decode(chunk, { stream: true }));
    await pass.onProgress((done += chunk.length) / part.size);
  }
  parser.close();
}

/** Gathers the runs of a formatted text, without the pronunciation that Japanese Excel adds. */
function richText(): { close: NonNullable<Visitor['close']>; take: () => string } {
  const runs: string[] = [];
  return {
    close(name, text) {
      if (name === 't') runs.push(text);
      else if (name === 'rPh') runs.pop();
    },
    take: () => unescapeControls(runs.splice(0).join('')),
  };
}

async function readStrings(pass: FilePass, part: Content | undefined): Promise<string[]> {
  const strings: string[] = [];
  const rich = richText();
  await visit(pass, part, {
    close: (name, text) => (name === 'si' ? strings.push(rich.take()) : rich.close(name, text)),
  });
  return strings;
}

async function readFormats(pass: FilePass, part: Content | undefined): Promise<string[]> {
  const codes = new Map(BUILT_IN_FORMATS);
  const formats: string[] = [];
  let inCellStyles = false;
  await visit(pass, part, {
    open(name, { numFmtId, formatCode = '' }) {
      if (name === 'numFmt') codes.set(Number(numFmtId), withoutLiterals(formatCode));
      else if (name === 'cellXfs') inCellStyles = true;
      else if (name === 'xf' && inCellStyles) formats.push(codes.get(Number(numFmtId)) ?? '');
    },
    close: (name) => (inCellStyles &&= name !== 'cellXfs'),
  });
  return formats;
}

/** `AB12` is in column 27. */
const columnOf = (reference: string): number =>
  [...reference.replace(/[^A-Z]/g, '')].reduce(
    (column, letter) => column * 26 + letter.charCodeAt(0) - 64,
    0,
  ) - 1;

async function readRows(pass: FilePass, part: Content | undefined, workbook: Workbook): Promise<Row[]> {
  const rows = new Map<number, Row>();
  const rich = richText();
  const count = rowCounter();
  let [line, column] = [0, -1];
  let cell: Attributes = {};

  function put(text: string): void {
    if (column < 0 || !text.trim()) return;
    refuseIfWider(column + 1);
    const isNew = !rows.has(line);
    const row = rows.get(line) ?? { line, cells: [], width: 0 };
    count(isNew ? 1 : 0, Math.max(0, column + 1 - row.cells.length));
    while (row.cells.length < column) row.cells.push('');
    row.cells[column] = text;
    rows.set(line, row);
  }
  function valueOf(text: string): string {
    if (cell.t === 's') return workbook.strings[Number(text)] ?? '';
    if (cell.t === 'b') return text === '1' ? 'yes' : 'no';
    if (cell.t && cell.t !== 'n') return unescapeControls(text);
    return (
      text && shownAs(Number(text), workbook.formats[Number(cell.s ?? 0)] ?? '', workbook.countsFrom1904)
    );
  }
  /** A date merged down over several rows belongs to each of them. */
  function fillDown(range: string): void {
    const [, letters = '', top, bottom] = /^([A-Z]+)(\d+):[A-Z]+(\d+)$/.exec(range) ?? [];
    column = columnOf(letters);
    const text = rows.get(Number(top))?.cells[column] ?? '';
    for (line = Number(top) + 1; line <= Math.min(Number(bottom), Number(top) + 100); line++)
      if (rows.has(line)) put(text);
  }

  await visit(pass, part, {
    open(name, attributes) {
      if (name === 'row') [line, column] = [Number(attributes.r) || line + 1, -1];
      else if (name === 'c')
        [cell, column] = [attributes, attributes.r ? columnOf(attributes.r) : column + 1];
      else if (name === 'mergeCell') fillDown(attributes.ref ?? '');
    },
    close(name, text) {
      if (name === 'v') put(valueOf(text));
      else if (name === 'is') put(rich.take());
      else rich.close(name, text);
    },
  });
  // A sheet leaves out the empty cells at the end of a row, where a text file's rows are all as wide.
  const width = [...rows.values()].reduce((widest, { cells }) => Math.max(widest, cells.length), 0);
  for (const row of rows.values()) row.width = width;
  return [...rows.values()];
}

export const isWorkbook = (entries: Content[]): boolean => entries.some(({ name }) => WORKBOOK.test(name));

/** The visible sheets, with each cell as the text that a person would have typed. */
export async function workbookSheets(pass: FilePass, entries: Content[]): Promise<Worksheet[]> {
  const parts = entries.filter(({ name }) => /\.(xml|rels)$/i.test(name));
  refuseIfLarger(
    parts.reduce((size, part) => size + part.size, 0),
    'sheet',
  );
  const partLike = (pattern: RegExp): Content | undefined => parts.find(({ name }) => pattern.test(name));
  const workbook = {
    strings: await readStrings(pass, partLike(/xl\/sharedStrings\.xml$/i)),
    formats: await readFormats(pass, partLike(/xl\/styles\.xml$/i)),
    countsFrom1904: false,
  };
  const targets = new Map<string | undefined, string>();
  await visit(pass, partLike(/xl\/_rels\/workbook\d*\.xml\.rels$/i), {
    open: (_, { Id, Target = '' }) => targets.set(Id, Target.replace(/^\/?(xl\/)?/, 'xl/')),
  });
  const names = new Map<string | undefined, string>();
  await visit(pass, partLike(WORKBOOK), {
    open(name, attributes) {
      if (name === 'workbookPr') workbook.countsFrom1904 = /^(1|true)$/.test(attributes.date1904 ?? '');
      if (name !== 'sheet' || /hidden/i.test(attributes.state ?? '')) return;
      const id = Object.keys(attributes).find((key) => key.endsWith(':id')) ?? '';
      names.set(targets.get(attributes[id]), attributes.name ?? '');
    },
  });
  const sheets: Worksheet[] = [];
  for (const [path, name] of names) {
    sheets.push({
      name,
      rows: await readRows(
        pass,
        parts.find((part) => part.name === path),
        workbook,
      ),
    });
  }
  return sheets;
}
