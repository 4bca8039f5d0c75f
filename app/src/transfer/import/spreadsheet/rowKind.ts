import { Refusal } from '@/domain/failure';
import type { Kind } from '@/domain/records';
import { nameKey } from '@/domain/text';
import { excerpt } from '../reading';
import { cellOf, headingOf, valueOf, type Cursor } from './layout';
import { typedTags } from './names';
import { SEXUAL_FIELDS } from './rowRule';
import { isNothing, isSoloWord, readKind, readTick, readTimes } from './words';

const MOST_TIMES = 50;

/** The row's values that the owner chose, where only some rows count. */
function chosenIn({ row, layout }: Cursor): string[] {
  const { only } = layout.rule;
  return only
    ? typedTags(row.cells[only.index]?.slice(0, 2000) ?? '').filter((value) =>
        only.values.has(nameKey(value)),
      )
    : [];
}

export const isSolo = (cursor: Cursor): boolean =>
  Boolean(cursor.layout.columns.solo && readTick(cellOf(cursor, 'solo'))) ||
  isSoloWord(cellOf(cursor, 'kind')) ||
  chosenIn(cursor).some(isSoloWord);

const isNone = (cell: string): boolean => isNothing(cell) || readTimes(cell) === 0;

/** A row that was not chosen, a count of none, or a No under Sex with nobody and no place. */
export function isNoActivity(cursor: Cursor): boolean {
  const { row, layout } = cursor;
  const { columns, rule } = layout;
  if (rule.only && chosenIn(cursor).length === 0) return true;
  if (columns.count) return isNone(cellOf(cursor, 'count'));
  if (rule.only || !(columns.sex || (columns.solo && !columns.kind && rule.are === 'typed'))) return false;
  const saysMore = isSolo(cursor) || cellOf(cursor, 'place') || readKind(cellOf(cursor, 'kind'));
  return isNone(cellOf(cursor, 'sex')) && !saysMore && layout.peopleIn(row).length === 0;
}

function typedKind(cursor: Cursor, typed: Kind | undefined, hadSex: boolean): Kind {
  const { columns } = cursor.layout;
  if (typed) return hadSex && typed === 'date' ? 'both' : typed;
  if (isSolo(cursor)) return 'sex';
  // A log with no people or places is a tally of sex, and any other is of dates.
  const sexual = columns.people || columns.place ? 'both' : 'sex';
  if (columns.sex) return hadSex ? sexual : 'date';
  return SEXUAL_FIELDS.some((field) => !isNothing(cellOf(cursor, field))) ? sexual : 'date';
}

/** What a row is, how many times it happened, and whether a solo on it is an activity of its own. */
export function readKindAndTimes(cursor: Cursor): { kind: Kind; times: number; isSoloApart: boolean } {
  const { rule } = cursor.layout;
  const typed = valueOf(cursor, 'kind', readKind, 'kind');
  if (!typed && rule.are === 'typed' && !rule.hasFreeTypes && !isNothing(cellOf(cursor, 'kind')))
    throw new Refusal({ code: 'unknownKind', cell: excerpt(cellOf(cursor, 'kind')) });
  const sex = valueOf(cursor, 'sex', readTimes, 'answer') ?? 0;
  const counted = cursor.layout.columns.count ? 'count' : 'sex';
  const times = counted === 'count' ? readTimes(cellOf(cursor, 'count')) : Math.max(sex, 1);
  if (!times || times > MOST_TIMES)
    throw new Refusal({
      code: 'notACount',
      heading: headingOf(cursor, counted),
      cell: excerpt(cellOf(cursor, counted)),
      most: MOST_TIMES,
    });

  const ruled = rule.are === 'typed' ? typedKind(cursor, typed, sex > 0) : (rule.are as Kind);
  if (!rule.only) return { kind: ruled, times, isSoloApart: cursor.layout.soloIsApart && sex > 0 };
  const values = chosenIn(cursor);
  const inCompany = values.filter((value) => !isSoloWord(value));
  const [chosen, other] = new Set(
    (inCompany.length > 0 ? inCompany : values).flatMap(
      (value) => readKind(value) ?? (rule.are === 'typed' ? [] : ruled),
    ),
  );
  const isSoloApart = inCompany.length > 0 && inCompany.length < values.length;
  return { kind: other ? 'both' : (chosen ?? ruled), times, isSoloApart };
}
