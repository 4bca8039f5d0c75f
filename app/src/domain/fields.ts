import * as v from 'valibot';
import { checkChoice, checkText } from './checks';
import type { TextKind } from './checks';
import type { MaybeProblem } from './failure';

/** All that the app knows of one field of a record. Its type, column, select, backup and search follow from this. */
export interface Field<T> {
  /** What kind of value it is. A draft is held to this alone, since what is being typed may be wrong. */
  shape: v.GenericSchema<T>;
  column: 'string' | 'number' | 'boolean' | 'json';
  nullable: boolean;
  /** What it holds when nothing was given, and in a record from before `since`. */
  blank: T;
  /** The version of the journal's format that brought it. */
  since: number;
  /** Its limits. */
  check?(value: T): MaybeProblem;
  /** The form in which it is stored. */
  tidy?(value: T): T;
  /** The text by which Search finds its record. */
  searched?(value: T): string;
}

export type Fields = Record<string, Field<unknown>>;

export type ValuesOf<F extends Fields> = { [Name in keyof F]: F[Name]['blank'] };

type Options<T> = Partial<Pick<Field<T>, 'since' | 'check' | 'tidy' | 'searched'>>;

const field = <T>(
  column: Field<T>['column'],
  shape: v.GenericSchema<T>,
  blank: T,
  options: Options<T>,
): Field<T> => ({ shape, column, blank, nullable: false, since: 1, ...options });

/** Text that the app wrote, such as an id or a day. */
export const code = (options: Options<string> = {}): Field<string> =>
  field('string', v.string(), '', options);

/** Text that the owner wrote, kept as it is. */
export const text = (kind: TextKind, options: Options<string> = {}): Field<string> =>
  code({ check: (value) => checkText(value, kind), searched: (value) => value, ...options });

/** One line of it, without the spaces around. */
export const line = (kind: TextKind, options: Options<string> = {}): Field<string> =>
  text(kind, { tidy: (value) => value.trim(), ...options });

export const number = (options: Options<number> = {}): Field<number> =>
  field('number', v.number(), 0, options);

export const yesOrNo = (options: Options<boolean> = {}): Field<boolean> =>
  field('boolean', v.boolean(), false, options);

/** The first choice is the default. */
export const choice = <const T extends string>(
  choices: readonly [T, ...T[]],
  options: Options<T> = {},
): Field<T> =>
  field<T>('string', v.picklist(choices), choices[0], {
    check: (value) => checkChoice(value, choices),
    ...options,
  });

export const listOf = <T>(item: v.GenericSchema<T>, options: Options<T[]> = {}): Field<T[]> =>
  field('json', v.array(item), [], options);

/** The same field, but null until it is given. */
export const optional = <T>({ shape, check, tidy, searched, ...rest }: Field<T>): Field<T | null> => ({
  ...rest,
  shape: v.nullable(shape),
  nullable: true,
  blank: null,
  check: check && ((value) => (value === null ? undefined : check(value))),
  tidy: tidy && ((value) => (value === null ? null : tidy(value))),
  searched: searched && ((value) => (value === null ? '' : searched(value))),
});

/** An object with something for each field. */
export function mapFields<F extends Fields, T>(
  fields: F,
  make: (field: Field<unknown>, name: keyof F & string) => T,
): Record<keyof F, T> {
  const made = {} as Record<keyof F, T>;
  for (const name in fields) made[name] = make(fields[name]!, name);
  return made;
}

export const blankOf = <F extends Fields>(fields: F): ValuesOf<F> => mapFields(fields, ({ blank }) => blank);

/** A record's own fields, out of something that holds more. */
export const pickFields = <F extends Fields>(fields: F, values: ValuesOf<F>): ValuesOf<F> =>
  mapFields(fields, (_, name) => values[name]);

type Having<Key extends keyof Field<unknown>> = ({ name: string; blank: unknown } & Required<
  Pick<Field<unknown>, Key>
>)[];

/** A record's fields by what they need done, so that a pass over thousands of rows visits no others. */
interface Needs {
  names: string[];
  lists: string[];
  yesOrNos: string[];
  /** `passes` is a value that needs no asking: the blank, where that is within the limits. */
  checked: (Having<'check'>[number] & { passes: unknown })[];
  tidied: Having<'tidy'>;
  searched: Having<'searched'>;
}

const NO_VALUE = Symbol();
const needsByFields = new WeakMap<Fields, Needs>();

function findNeeds(fields: Fields): Needs {
  const all = Object.entries(fields).map(([name, field]) => ({ ...field, name }));
  const namesWith = (kind: Field<unknown>['column']): string[] =>
    all.filter(({ column }) => column === kind).map(({ name }) => name);
  return {
    names: Object.keys(fields),
    lists: namesWith('json'),
    yesOrNos: namesWith('boolean'),
    checked: all.flatMap(({ name, blank, check }) =>
      check ? { name, blank, check, passes: check(blank) ? NO_VALUE : blank } : [],
    ),
    tidied: all.flatMap(({ name, blank, tidy }) => (tidy ? { name, blank, tidy } : [])),
    searched: all.flatMap(({ name, blank, searched }) => (searched ? { name, blank, searched } : [])),
  };
}

export const needsOf = (fields: Fields): Needs =>
  needsByFields.get(fields) ?? needsByFields.set(fields, findNeeds(fields)).get(fields)!;

/** The first value that is past its limits. */
export function checkFields<F extends Fields>(fields: F, values: ValuesOf<F>): MaybeProblem {
  const { checked } = needsOf(fields);
  for (let at = 0; at < checked.length; at++) {
    const { name, check, passes } = checked[at]!;
    const value = values[name];
    const problem = value === passes ? undefined : check(value);
    if (problem) return problem;
  }
  return undefined;
}

/** The names of the fields in which two versions of a record differ. */
export const differences = <F extends Fields>(
  fields: F,
  a: ValuesOf<F>,
  b: ValuesOf<F>,
): (keyof F & string)[] =>
  Object.keys(fields).filter((name) => JSON.stringify(a[name]) !== JSON.stringify(b[name]));

/** For the schema of a stored draft: each field's shape, without its limits. */
export const draftShapesOf = <F extends Fields>(
  fields: F,
): { [Name in keyof F]: v.GenericSchema<unknown, F[Name]['blank']> } =>
  mapFields(fields, ({ shape }) => shape);
