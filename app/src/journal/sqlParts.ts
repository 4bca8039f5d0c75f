import sql, { join, raw } from 'sql-template-tag';
import type { Sql } from 'sql-template-tag';
import type { Fields } from '@/domain/fields';

const joinedBy =
  (operator: string, ofNone: Sql) =>
  (conditions: readonly Sql[]): Sql =>
    conditions.length ? join(conditions, `) ${operator} (`, '((', '))') : ofNone;

export const allOf = joinedBy('and', sql`true`);
export const anyOf = joinedBy('or', sql`false`);

/** For after `in`. It is one argument, however many there are. */
export const among = (values: readonly (string | number)[]): Sql =>
  sql`(select value from json_each(${JSON.stringify(values)}))`;

/** A record's columns, for a select whose rows go through `fromStored`. */
export const columnList = (fields: Fields, alias: string): Sql =>
  raw(
    Object.keys(fields)
      .map((name) => `${alias}.${name}`)
      .join(),
  );

/** A record that holds no list or yes-or-no, as one JSON object. */
export const asJson = (fields: Fields, alias: string, ...others: string[]): Sql =>
  raw(`json_object(${[...others, ...Object.keys(fields)].map((name) => `'${name}', ${alias}.${name}`)})`);
