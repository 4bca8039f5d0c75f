import { checkFields, mapFields } from '@/domain/fields';
import { digestOf } from '@/domain/imported';
import { TEST } from '@/domain/records';
import type { TestValues } from '@/domain/records';

import { TEST_COLUMNS } from '@/transfer/testColumns';
import { isSettled } from '../questions';
import { excerpt, skip, type FilePass } from '../reading';
import { datesIn } from './conventions';
import { dayIn, settleDateOrder } from './dateOrder';
import { readDate } from './dates';
import { identitiesIn } from './layout';
import { whyNoDay } from './rowStart';
import type { Table } from './table';

export const holdsTests = ({ isExport, headings }: Table): boolean =>
  isExport && headings.includes(TEST_COLUMNS.results.heading);

/** Reads the spreadsheet of tests that Export writes. */
export function readTests(pass: FilePass, table: Table): void {
  const indexes = mapFields(TEST, (_, name) => table.headings.indexOf(TEST_COLUMNS[name].heading));
  const order = settleDateOrder(
    pass,
    TEST_COLUMNS.day.heading,
    datesIn(table, [{ index: indexes.day }], readDate),
  );
  const identityIn = identitiesIn(table);
  for (const row of isSettled(pass.reading) ? table.rows : []) {
    const cells = mapFields(TEST, (_, name) => row.cells[indexes[name]] ?? '');
    const values = {
      ...mapFields(TEST, (_, name) => TEST_COLUMNS[name].read(cells[name])),
      day: dayIn(readDate(cells.day), order),
    };
    const unread = (Object.keys(TEST) as (keyof TestValues)[]).find((name) => values[name] === undefined);
    const cause = unread ? undefined : checkFields(TEST, values as TestValues);
    if (unread === 'day') skip(pass, row.line, whyNoDay(cells.day));
    else if (unread)
      skip(pass, row.line, {
        code: 'notAsExported',
        heading: TEST_COLUMNS[unread].heading,
        cell: excerpt(cells[unread]),
      });
    else if (cause) skip(pass, row.line, { code: 'badRecord', record: values.day!, cause });
    else
      pass.reading.tests.push({
        ...(values as TestValues),
        line: row.line,
        identity: identityIn(row) ?? { id: digestOf(row.cells.join('\0')), changedAt: 0 },
      });
  }
}
