import { Refusal } from '@/domain/failure';
import { splitNames } from '@/transfer/csvCells';
import { admitActivity } from '../admit';
import { forEachWithProgress, isSettled, oneOf, type Job } from '../reading';
import { matchColumns } from './columns';
import { settleConventions } from './conventions';
import { readDate } from './dates';
import type { Column, Row, Sheet } from './fields';
import { typedPeople, typedTags, usualSpelling } from './names';
import { readRow, type Layout } from './row';
import { tableIn, type Table } from './table';
import { isNothing } from './words';

function nameReader(
  table: Table,
  columns: Column[],
  typed: (cell: string) => string[],
  surnames?: Column,
): (row: Row) => string[] {
  const known = new Map<string, string[]>();
  const namesIn = (row: Row): string[] =>
    columns.flatMap(({ index }, position) => {
      const surname = surnames && position === 0 ? (row.cells[surnames.index] ?? '') : '';
      const cell = isNothing(surname) ? (row.cells[index] ?? '') : `${row.cells[index] ?? ''} ${surname}`;
      if (!known.has(cell))
        known.set(cell, table.isExport ? splitNames(cell).filter((name) => name.trim()) : typed(cell));
      return known.get(cell)!;
    });
  if (table.isExport) return namesIn;
  const spell = usualSpelling(table.rows.flatMap(namesIn));
  return (row) => [...new Set(namesIn(row).map(spell))];
}

function layoutOf(job: Job, table: Table, matched: Column[]): Layout {
  const columns: Layout['columns'] = {};
  for (const column of matched) (columns[column.field] ??= []).push(column);
  // Totals and notes under the table say nothing about how its rows are written.
  const dates = columns.date![0]!.index;
  const dated = table.rows.filter(
    ({ cells }) => cells.length <= table.headings.length && readDate(cells[dates] ?? ''),
  );
  return {
    ...settleConventions(job, { ...table, rows: dated }, matched),
    headings: table.headings,
    isExport: table.isExport,
    columns,
    peopleIn: columns.people
      ? nameReader(table, columns.people, typedPeople, columns.surname?.[0])
      : nameReader(table, columns.surname ?? [], typedPeople),
    tagsIn: nameReader(table, columns.tags ?? [], typedTags),
  };
}

export async function readSpreadsheet(job: Job, sheets: Sheet[]): Promise<void> {
  const { reading } = job;
  const tables = sheets.flatMap((sheet) => tableIn(sheet) ?? []);
  const filled = tables.filter(({ rows }) => rows.length > 0);
  if (tables.length === 0)
    throw new Refusal('No dates were found in this file. It needs a column of dates, such as 2024-01-31.');
  if (filled.length === 0) throw new Refusal('This spreadsheet has column names, but no rows under them.');
  const table = oneOf(
    job,
    { id: 'sheet', text: 'This workbook has several sheets. Which one do you want to add now?' },
    filled,
  );
  if (!table) return;
  reading.columns = matchColumns(job, table);
  if (!isSettled(reading)) return;
  const layout = layoutOf(job, table, reading.columns);
  if (!isSettled(reading)) return;

  const dates = layout.columns.date![0]!.index;
  for (const { line, cells } of table.above) {
    const isRow = cells.filter((cell) => cell.trim()).length > 2 && readDate(cells[dates]?.trim() ?? '');
    if (isRow) reading.skipped.push({ line, reason: 'This row is above the column names.' });
  }
  await forEachWithProgress(job, table.rows, (row) => {
    let activity;
    try {
      if (row.cells.length > table.headings.length) {
        throw new Refusal(
          'This row has more cells than there are columns. Put quotes around a text that holds the separator.',
        );
      }
      activity = readRow(row, layout);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      reading.skipped.push({ line: row.line, reason: error.problem });
      return;
    }
    admitActivity(job, activity);
  });
}
