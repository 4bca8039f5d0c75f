import type { Named } from '@/domain/imported';
import { nameKey } from '@/domain/text';
import { calledBackwards, calledBy } from '@/journal/imports/directory';
import { splitNames } from '@/transfer/csvCells';
import { identified, IDENTITY_HEADINGS } from '@/transfer/identity';
import { ask, optionsOf } from '../questions';
import { excerpt, type FilePass } from '../reading';
import type { Column } from './fields';
import type { ColumnsByField } from './layout';
import { isDitto, typedPeople, typedTags, usualSpelling, withoutLinks } from './names';
import { distinctIn, type Distinct, type Row, type Table } from './table';
import { isNothing } from './words';

const exportedNames = (cell: string): string[] => splitNames(cell).filter((name) => name.trim());

/** Reads each different set of cells once. Rows that name the same people share one list. */
function listReader<T>(cellsOf: (row: Row) => string[], read: (cells: string[]) => T[]): (row: Row) => T[] {
  const known = new Map<string, T[]>();
  return (row) => {
    const cells = cellsOf(row);
    const key = cells.length === 1 ? cells[0]! : cells.join('\0');
    return known.get(key) ?? known.set(key, read(cells)).get(key)!;
  };
}

/** With each name in the spelling that the file uses most. */
function spelledReader(
  table: Table,
  cellsOf: (row: Row) => string[],
  split: (cell: string) => string[],
): (cells: string[]) => string[] {
  const namesIn = listReader(cellsOf, (cells) => cells.flatMap(split));
  const uses = new Map<string[], number>();
  for (const row of table.rows) {
    const names = namesIn(row);
    uses.set(names, (uses.get(names) ?? 0) + 1);
  }
  const counts = new Map<string, number>();
  for (const [names, times] of uses)
    for (const name of names) counts.set(name, (counts.get(name) ?? 0) + times);
  const spell = usualSpelling(counts);
  return (cells) => [...new Set(cells.flatMap(split).map(spell))];
}

function cellsUnder(columns: Column[] = []): (row: Row) => string[] {
  const only = columns.length === 1 ? columns[0]!.index : undefined;
  return ({ cells }) =>
    only === undefined ? columns.map(({ index }) => cells[index] ?? '') : [cells[only] ?? ''];
}

export function tagReader(table: Table, columns: Column[] | undefined): (row: Row) => string[] {
  const cellsOf = cellsUnder(columns);
  return listReader(
    cellsOf,
    table.isExport ? (cells) => cells.flatMap(exportedNames) : spelledReader(table, cellsOf, typedTags),
  );
}

/** The cells such as `Lee, Kim` that are one person, with that person's name. */
function settleCommas(pass: FilePass, cells: Distinct[]): Map<string, string> {
  const { directory } = pass;
  const alone = new Set(cells.map(({ cell }) => nameKey(cell)));
  const pairs = cells.filter(
    ({ cell }) => /^[^,|]+,[^,|]+$/.test(cell) && typedPeople(cell).length === 2 && !cell.includes('('),
  );
  const whole = new Map(
    pairs.flatMap(({ cell }) => (calledBy(directory, cell).length > 0 ? [[cell, cell]] : [])),
  );
  const isApart = (name: string): boolean => alone.has(nameKey(name)) || calledBy(directory, name).length > 0;
  const others = pairs.filter(({ cell }) => !whole.has(cell));
  const forwards = (cell: string): string => typedPeople(cell).reverse().join(' ');
  const isKnown = ({ cell }: Distinct): boolean =>
    calledBackwards(directory, cell).length > 0 || alone.has(nameKey(forwards(cell)));
  const known = others.filter(isKnown);
  const unknown = others.filter((pair) => !isKnown(pair) && !typedPeople(pair.cell).some(isApart));
  const isEveryCell = pairs.length === cells.length && cells.length > 1;
  for (const [id, doubtful, answer] of [
    ['comma-contact', known, undefined],
    ['comma', unknown, isEveryCell ? undefined : 'two'],
  ] as const) {
    if (doubtful.length === 0) continue;
    const example = { heading: '', cell: excerpt(doubtful[0]!.cell), line: doubtful[0]!.line };
    if (ask(pass, { id, topic: 'comma', example, options: optionsOf('one', 'two'), answer }) !== 'one')
      continue;
    for (const { cell } of doubtful) whole.set(cell, forwards(cell));
  }
  return whole;
}

/** For each row with a ditto, the last row above it that has a name. So too for one with no name, if the owner says so. */
function settleEmptyNames(
  pass: FilePass,
  table: Table,
  hasName: (row: Row) => boolean,
  nameOf: (row: Row) => string,
  columns: ColumnsByField,
): Map<Row, Row> {
  const dates = columns.date![0]!.index;
  const [above, dittos] = [new Map<Row, Row>(), new Map<Row, Row>()];
  let named: Row | undefined;
  let [repeats, hasTitles] = [false, false];
  table.rows.forEach((row, at) => {
    if (!hasName(row)) return named && /\d/.test(row.cells[dates] ?? '') && above.set(row, named);
    if (isDitto(nameOf(row).trim())) return named && dittos.set(row, named);
    repeats ||= named === table.rows[at - 1] && named !== undefined && nameOf(named) === nameOf(row);
    hasTitles ||= isOnlyAName(row);
    named = row;
    return undefined;
  });
  const [first] = above;
  if (!first) return dittos;
  const answer = ask(pass, {
    id: 'empty-name',
    topic: 'emptyName',
    example: { heading: '', cell: excerpt(nameOf(first[1]).trim()), line: first[0].line },
    options: optionsOf('above', 'nobody'),
    // Someone who repeats a name on the next row does not leave cells empty to mean "as above".
    answer: !hasTitles && (repeats || above.size === 1 || columns.sex) ? 'nobody' : undefined,
  });
  return answer === 'above' ? new Map([...above, ...dittos]) : dittos;
}

/** A name that is written once, on a line of its own above its rows. */
export const isOnlyAName = ({ cells }: Row): boolean => cells.filter(Boolean).length === 1;

/** `isOnePerson` when each row is about one person, so that nothing in a name divides it. */
export function peopleReader(
  pass: FilePass,
  table: Table,
  columns: ColumnsByField,
  isOnePerson: boolean,
): (row: Row) => Named[] {
  const named = columns.people ?? columns.surname ?? [];
  const namesOn = cellsUnder(named);
  if (table.isExport) {
    const marks = table.headings.indexOf(IDENTITY_HEADINGS.people);
    return listReader(
      (row) => [row.cells[marks] ?? '', ...namesOn(row)],
      ([ids, ...cells]) => identified(cells.flatMap(exportedNames), ids!),
    );
  }
  const laterParts = columns.people ? [...(columns.middleName ?? []), ...(columns.surname ?? [])] : [];
  function ownCells(row: Row): string[] {
    const cells = namesOn(row);
    if (laterParts.length === 0) return cells;
    for (const part of cellsUnder(laterParts)(row)) {
      if (!isNothing(part) && !cells[0]!.endsWith(` ${part}`)) cells[0] = `${cells[0]} ${part}`.trim();
    }
    return cells;
  }
  if (isOnePerson)
    return (row) =>
      isNothing(ownCells(row)[0] ?? '')
        ? []
        : [{ name: withoutLinks(ownCells(row)[0]!).replace(/\s+/g, ' ') }];

  const hasName = (row: Row): boolean =>
    named.some(({ index }) => row.cells[index]) || laterParts.some(({ index }) => row.cells[index]);
  const above = table.hasOwnColumns
    ? new Map<Row, Row>()
    : settleEmptyNames(pass, table, hasName, (row) => ownCells(row).join(' '), columns);
  const whole = settleCommas(
    pass,
    named.flatMap((column) => distinctIn(table.rows, column)),
  );
  const namesIn = spelledReader(table, ownCells, (cell) =>
    whole.has(cell) ? [whole.get(cell)!] : typedPeople(cell),
  );
  return listReader(
    (row) => ownCells(above.get(row) ?? row),
    (cells) => namesIn(cells).map((name) => ({ name })),
  );
}
