import { Refusal } from '@/domain/failure';
import type { ImportedActivity } from '@/domain/imported';
import { nameKey } from '@/domain/text';
import { admitActivity } from '../admit';
import { admitContact } from '../contactDetails';
import { isSettled, oneOf } from '../questions';
import { forEachWithProgress, skip, stepOf, type FilePass } from '../reading';
import { findDates, matchColumns, settleTimeOrLength } from './columns';
import type { Column } from './fields';
import { currencyIn, layoutOf, type Cursor, type Layout } from './layout';
import { readLaterDate, readRow } from './row';
import { isNoActivity } from './rowKind';
import { isOnlyAName } from './rowNames';
import { nonEmptyIn, readPerson } from './rowPerson';
import { settleRows } from './rowRule';
import { tableIn, type Row, type Worksheet, type Table } from './table';
import { holdsTests, readTests } from './tests';

/** Admits what `read` gives, or reports the Refusal that it throws. */
function admit(pass: FilePass, line: number, read: () => ImportedActivity[], contactLine?: number): void {
  let activities: ImportedActivity[] = [];
  try {
    activities = read();
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    skip(pass, line, error.problem);
  }
  for (const activity of activities)
    admitActivity(pass, contactLine ? { ...activity, contactLine } : activity);
}

function personRowReader(pass: FilePass, layout: Layout): (row: Row) => void {
  const dates = [...(layout.columns.date ?? []), ...(layout.columns.laterDate ?? [])];
  return (row) => {
    const contact = readPerson(row, layout, layout.peopleIn(row)[0]?.name ?? '', pass.now);
    if (!contact.name) return skip(pass, row.line, { code: 'rowHasNoName' });
    if (!admitContact(pass, contact)) return;
    const people = [{ name: contact.name }];
    for (const column of nonEmptyIn(row, dates))
      admit(pass, row.line, () => [{ ...readLaterDate(row, layout, column), people }], row.line);
  };
}

function activityRowReader(pass: FilePass, layout: Layout): (row: Row) => void {
  const { personal, columns } = layout;
  const { other = [], laterDate = [] } = columns;
  const dates = columns.date![0]!.index;
  const firstRows = new Map<string, Row>();

  /** The first row that tells of its one person makes their contact. What else a row says of people goes into its notes. */
  function unusedDetails(row: Row): Column[] {
    const filled = nonEmptyIn(row, personal);
    const [person, second] = layout.peopleIn(row);
    if (!person || second || filled.length === 0) return filled;
    const first = firstRows.get(nameKey(person.name));
    if (first) return filled.filter(({ index }) => first.cells[index] !== row.cells[index]);
    firstRows.set(nameKey(person.name), row);
    return admitContact(pass, readPerson(row, layout, person.name, pass.now)) ? [] : filled;
  }

  return (row) => {
    const cursor: Cursor = { row, layout, aside: { notes: '', remarks: [] } };
    const isTitle = pass.answers['empty-name'] === 'above' && isOnlyAName(row) && !row.cells[dates];
    if (isTitle || isNoActivity(cursor)) return void pass.reading.passedOver++;
    const others =
      personal.length > 0 ? [...other, ...unusedDetails(row)].sort((a, b) => a.index - b.index) : other;
    admit(pass, row.line, () => readRow(cursor, others));
    for (const column of laterDate.length > 0 ? nonEmptyIn(row, laterDate) : laterDate)
      admit(pass, row.line, () => [readLaterDate(row, layout, column)]);
  };
}

async function chooseTable(pass: FilePass, sheets: Worksheet[]): Promise<Table | undefined> {
  const tables: Table[] = [];
  for (const sheet of sheets) tables.push(...[(await tableIn(pass, sheet)) ?? []].flat());
  const filled = tables.filter(({ rows }) => rows.length > 0);
  if (filled.length === 0) throw new Refusal({ code: tables.length > 0 ? 'noRows' : 'noDates' });
  return oneOf(pass, 'sheet', filled);
}

export async function readSpreadsheet(pass: FilePass, sheets: Worksheet[]): Promise<void> {
  const { reading } = pass;
  const table = await chooseTable(stepOf(pass, 0, 0.15), sheets);
  if (!table) return;
  if (holdsTests(table)) return readTests(pass, table);
  const columns = (reading.columns = matchColumns(pass, table));
  const rule = settleRows(pass, table, columns);
  if (!rule) return;
  if (rule.are !== 'people') {
    findDates(pass, table, columns);
    settleTimeOrLength(pass, columns);
  }
  if (!isSettled(reading)) return;
  await pass.onProgress(0.2);
  const layout = layoutOf(pass, table, columns, rule);
  if (!isSettled(reading)) return;
  reading.costsIn = currencyIn(table);

  const dates = layout.columns.date?.[0]?.index ?? -1;
  for (const { line, cells } of table.above) {
    const isRow = cells.filter((cell) => cell.trim()).length > 2 && layout.dateIn(cells[dates]?.trim() ?? '');
    if (isRow) skip(pass, line, { code: 'rowAboveHeader' });
  }
  const read = (layout.isRowAPerson ? personRowReader : activityRowReader)(pass, layout);
  await forEachWithProgress(
    stepOf(pass, 0.3, 1),
    table.rows,
    (_, at) => at / table.rows.length,
    (row) => (row.width > table.headings.length ? skip(pass, row.line, { code: 'rowTooWide' }) : read(row)),
  );
}
