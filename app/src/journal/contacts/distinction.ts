import sql, { join, raw } from 'sql-template-tag';
import type { Sql } from 'sql-template-tag';
import type { Distinction } from '@/domain/people';
import { DAY_MS } from '@/domain/time';

const NAMESAKES = sql`from contacts other where other.nameKey = c.nameKey and other.rowid <> c.rowid`;

const by = (name: Distinction['by'], value: Sql): Sql =>
  sql`json_object('by', ${raw(`'${name}'`)}, 'value', ${value})`;

const BY_DETAIL = (['nickname', 'howMet', 'phone', 'email'] as const).map((name) => {
  const [ours, theirs] = [raw(`c.${name}`), raw(`other.${name}`)];
  return sql`when ${ours} <> '' and not exists (select 1 ${NAMESAKES} and ${theirs} = ${ours} collate nocase)
    then ${by(name, ours)}`;
});

/** A column for a select from `contacts c`, whose rows go through `withDistinction`. */
export const DISTINCTION = sql`case when not exists (select 1 ${NAMESAKES}) then null
  ${join(BY_DETAIL, ' ')}
  when not exists (select 1 ${NAMESAKES} and abs(other.createdAt - c.createdAt) < ${DAY_MS})
    then ${by('createdAt', sql`c.createdAt`)}
  else ${by('number', sql`1 + (select count(*) ${NAMESAKES} and (other.createdAt, other.id) < (c.createdAt, c.id))`)}
  end distinction`;

export const withDistinction = <T extends { distinction: Distinction | null }>(row: T): T => ({
  ...row,
  distinction: row.distinction && JSON.parse(row.distinction as unknown as string),
});
