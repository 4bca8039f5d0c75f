import { KINDS } from '@/domain/records';
import type { Kind } from '@/domain/records';
import { nameKey } from '@/domain/text';
import { splitNames } from '@/transfer/csvCells';
import { ask, optionsOf } from '../questions';
import type { Option } from '../questions';
import type { FilePass } from '../reading';
import { holdsDates } from './columns';
import type { SampledColumn } from './columns';
import type { Column, Field } from './fields';
import { knownFileOf, plainHeading } from './knownFiles';
import { typedTags } from './names';
import { rowsWith, distinctIn } from './table';
import type { Table } from './table';
import { isNothing, readKind } from './words';

/** What a table's rows are. */
export interface RowRule {
  /** `typed` is whatever each row says, and else a date. */
  are: Kind | 'typed' | 'people';
  /** Only a row with one of these values, by `nameKey`, counts. */
  only?: { index: number; values: Set<string> };
  /** The type column describes dates freely (coffee, dinner), so an unknown word there is no mistake. */
  hasFreeTypes: boolean;
}

/** Only sex has these. */
export const SEXUAL_FIELDS: Field[] = ['protection', 'methods', 'satisfaction'];

const MOST_VALUES = 200;

const OF_SEX = /\b(sex|sexual|orgasms?|positions?|condoms?|protection|oral|anal|foreplay)\b/i;
const GENDER = /^(m|f|w|nb|male|female|man|woman|non.?binary|other)$/i;

/** A column that matches no field, but shows that the rows may be more than dates. */
const hintsAtSex = ({ field, heading, sample }: SampledColumn): boolean =>
  field === 'other' && OF_SEX.test(heading) && !sample.some((cell) => GENDER.test(cell));

/** What the file itself suggests, and whether its rows can each be something else. */
function survey(
  table: Table,
  columns: SampledColumn[],
): Pick<RowRule, 'hasFreeTypes'> & { isTyped: boolean; suggested?: string } {
  const has = (...fields: Field[]): boolean => columns.some(({ field }) => fields.includes(field));
  if (table.hasOwnColumns) return { hasFreeTypes: false, isTyped: true, suggested: 'typed' };
  const types = distinctIn(
    table.rows,
    columns.find(({ field }) => field === 'kind'),
  );
  const unknown = rowsWith(types.filter(({ cell }) => !readKind(cell)));
  const hasFreeTypes = unknown > Math.min(rowsWith(types) / 2, Math.max(1, rowsWith(types) / 10));
  const sexual = columns.filter(({ field }) => SEXUAL_FIELDS.includes(field));
  const isTyped = has('sex', 'solo') || unknown < rowsWith(types);
  // Shops and films have a `Name` too, so that says little beside columns that no dating log has.
  const hasOnlyAName = columns.every(({ field, heading }) => field !== 'people' || /^names?$/i.test(heading));
  const isForeign =
    hasOnlyAName && (has('other') || hasFreeTypes) && !has('surname', 'place', 'howMet', 'laterDate');
  const isDatingLog =
    (has('people', 'surname') && !isForeign) ||
    has('seeAgain', 'chemistry') ||
    (has('place') && has('overall'));

  function suggestion(): string | undefined {
    if (!has('date') && has('people', 'surname') && has('phone', 'email', 'birthday'))
      return columns.some((column) => column.field === 'other' && holdsDates(column)) ? undefined : 'people';
    if (has('sex', 'solo') || (isTyped && (isDatingLog || !hasFreeTypes))) return 'typed';
    if (sexual.length > 0) {
      // A date can satisfy too, and `n/a` under Protection says that there was no sex.
      const telling = sexual.filter(({ field }) => field !== 'satisfaction');
      const marked = table.rows.filter(({ cells }) =>
        telling.some(({ index }) => !/^([-–—]*|n\/?a)$/i.test(cells[index] ?? '')),
      );
      return marked.length >= table.rows.length * 0.9 ? 'sex' : undefined;
    }
    // Beside an app, a day under an unknown heading is as likely that of the match.
    const hasDays = has('date') || (columns.some(holdsDates) && !has('howMet'));
    return isDatingLog && hasDays && !columns.some(hintsAtSex) ? 'date' : undefined;
  }
  return { hasFreeTypes, isTyped: isTyped || sexual.length > 0, suggested: suggestion() };
}

/** A column's values, those that name a kind first and then the commonest. */
function valuesIn(table: Table, column: Column): Option[] {
  const values = new Map<string, Required<Omit<Option, 'day'>>>();
  for (const { cell, count } of distinctIn(table.rows, column)) {
    for (const text of isNothing(cell) ? [] : typedTags(cell.slice(0, 2000))) {
      const option = values.get(nameKey(text)) ?? { value: text, text, count: 0 };
      values.set(nameKey(text), { ...option, count: option.count + count });
    }
  }
  const rankOf = ({ text }: { text: string }): number => Number(readKind(text) !== undefined);
  return [...values.values()]
    .sort((a, b) => rankOf(b) - rankOf(a) || b.count - a.count)
    .slice(0, MOST_VALUES);
}

function settleOnly(
  pass: FilePass,
  table: Table,
  columns: Column[],
  kinds: string[],
): Pick<RowRule, 'are' | 'only'> | undefined {
  const id = ask(pass, {
    id: 'only-column',
    topic: 'onlyColumn',
    options: columns.map((column) => ({ value: column.id, text: column.heading })),
    answer: columns.find(({ heading }) => plainHeading(heading) === knownFileOf(table.headings)?.only)?.id,
  });
  const column = columns.find((each) => each.id === id);
  if (!column) return undefined;
  const example = { heading: column.heading, cell: column.example, line: 0 };
  const chosen = ask(pass, {
    id: 'only-values',
    topic: 'onlyValues',
    example,
    options: valuesIn(table, column),
    isMultiple: true,
  });
  if (chosen === undefined) return undefined;
  const values = splitNames(chosen);
  const are = values.every(readKind)
    ? 'typed'
    : ask(pass, { id: 'only-kind', topic: 'onlyKind', options: optionsOf(...kinds) });
  return are
    ? { are: are as RowRule['are'], only: { index: column.index, values: new Set(values.map(nameKey)) } }
    : undefined;
}

/** Undefined until the owner has said. */
export function settleRows(pass: FilePass, table: Table, columns: SampledColumn[]): RowRule | undefined {
  const { hasFreeTypes, isTyped, suggested } = survey(table, columns);
  const kinds = [...(isTyped ? ['typed'] : []), ...KINDS];

  const counts = columns.find(({ field }) => field === 'count');
  if (counts) {
    const example = { heading: counts.heading, cell: counts.example, line: 0 };
    const are = ask(pass, {
      id: 'counted',
      topic: 'counted',
      example,
      options: optionsOf(...kinds, 'nothing'),
    });
    if (are !== 'nothing') return are ? { are: are as RowRule['are'], hasFreeTypes } : undefined;
    counts.field = 'other';
  }

  const options = optionsOf(...kinds, 'people', 'only');
  const known = knownFileOf(table.headings)?.rows;
  const are = ask(pass, {
    id: 'rows',
    topic: 'rows',
    options,
    answer: options.find(({ value }) => value === known)?.value ?? suggested,
  });
  if (are !== 'only') return are ? { are: are as RowRule['are'], hasFreeTypes } : undefined;
  const rule = settleOnly(pass, table, columns, kinds);
  return rule && { ...rule, hasFreeTypes: true };
}
