import * as v from 'valibot';
import { Refusal } from '@/domain/failure';
import { blankOf } from '@/domain/fields';
import { toStored } from '@/journal/tables';
import type { Row } from '@/platform/database/driver';
import { columnsIn, fieldsOf } from './format';
import type { BackupTable, Column } from './format';

// A picture comes as its size.
const TYPES = { text: 'string', integer: 'number', blob: 'number' } as const;

const typeOf = (column: Column): string => TYPES[column.replace('?', '') as keyof typeof TYPES];

/** Makes what checks the kind of each value in a row, and gives it blanks for the columns that came after its file. */
export function shapeCheckOf(table: BackupTable, version: number): (row: Row) => void {
  const fields = fieldsOf(table);
  const columns = columnsIn(table, version);
  const names = Object.keys(columns);
  const types = Object.values(columns).map(typeOf);
  const nullable = Object.values(columns).map((column) => column.endsWith('?'));
  const lists = names
    .filter((name) => fields[name]?.column === 'json')
    .map((name) => ({ name, shape: v.pipe(v.string(), v.parseJson(), fields[name]!.shape) }));
  const later = Object.fromEntries(Object.entries(fields).filter(([name]) => !(name in columns)));
  const blanks = Object.keys(later).length > 0 ? toStored(later, blankOf(later)) : undefined;

  return (row) => {
    for (let at = 0; at < names.length; at++) {
      const value = row[names[at]!];
      if (value === null ? !nullable[at] : typeof value !== types[at])
        throw new Refusal({ code: 'wrongKindOfValue', column: names[at]! });
    }
    for (let at = 0; at < lists.length; at++) {
      const { name, shape } = lists[at]!;
      if (row[name] !== '[]' && !v.is(shape, row[name]))
        throw new Refusal({ code: 'wrongKindOfValue', column: name });
    }
    if (blanks) Object.assign(row, blanks);
  };
}
