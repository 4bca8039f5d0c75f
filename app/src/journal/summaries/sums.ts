import sql, { raw } from 'sql-template-tag';
import type { Sql } from 'sql-template-tag';
import type { Counts, Totals } from '@/domain/trends/totals';
import { LENGTH_BANDS } from '@/domain/trends/traits';

// Terms and keys speak of an activity `a`, its rating `r`, and its link to a person `p` or to a tag `t`.

export const LINKS = { activityPeople: 'p', activityTags: 't' } as const;

/** One way in which activities are shared out among a table's rows. */
export interface Feed {
  /** The value of each of the table's keys. */
  keys: string[];
  link?: keyof typeof LINKS;
  /** Which activities count. */
  counted: string;
}

/** A table of sums over activities. */
export interface Sums {
  table: string;
  keys: string[];
  feeds: Feed[];
  terms: Record<string, string>;
}

/** A solo entry has one rating, which stands for its satisfaction. */
const SATISFACTION = 'iif(a.solo, r.overall, r.satisfaction)';

const COUNTS: Record<keyof Counts, string> = {
  dates: "a.kind <> 'sex'",
  ratedDates: "(a.kind <> 'sex') * (r.overall > 0)",
  overallSum: "(a.kind <> 'sex') * r.overall",
  sex: "a.kind <> 'date'",
  ratedSex: `(a.kind <> 'date') * (${SATISFACTION} > 0)`,
  satisfactionSum: `(a.kind <> 'date') * ${SATISFACTION}`,
};

const TOTALS: Record<keyof Totals, string> = {
  ...COUNTS,
  overallSquares: "(a.kind <> 'sex') * r.overall * r.overall",
  costed: 'a.cost is not null',
  costMills: 'round(a.cost * 1000)',
  timed: 'a.durationMin is not null',
  minutes: 'a.durationMin',
};

const PARTNERED = 'not a.cancelled and not a.solo';

/** In `daySums`, beside the ids of people and tags. */
export const OWNERS = { everyone: '', solo: '-' };

export const DAY_SUMS: Sums = {
  table: 'daySums',
  keys: ['ownerId', 'day'],
  feeds: [
    { keys: [`iif(a.solo, '${OWNERS.solo}', '${OWNERS.everyone}')`, 'a.day'], counted: 'not a.cancelled' },
    { keys: ['p.contactId', 'a.day'], link: 'activityPeople', counted: PARTNERED },
    { keys: ['t.tagId', 'a.day'], link: 'activityTags', counted: PARTNERED },
  ],
  terms: TOTALS,
};

const bands = [...LENGTH_BANDS].reverse().map((least) => `when a.durationMin >= ${least} then ${least}`);

/** Each is null for an activity that has none. */
export const TRAITS = {
  tag: { value: 't.tagId', link: 'activityTags' },
  place: { value: "nullif(a.place, '')", link: undefined },
  hour: { value: 'cast(a.time as integer)', link: undefined },
  length: { value: `case ${bands.join(' ')} end`, link: undefined },
} as const;

export const TRAIT_SUMS: Sums = {
  table: 'traitSums',
  keys: ['trait', 'month', 'value'],
  feeds: Object.entries(TRAITS).map(([trait, { value, link }]) => ({
    keys: [`'${trait}'`, 'substr(a.day, 1, 7)', value],
    link,
    counted: `${PARTNERED} and ${value} is not null`,
  })),
  terms: COUNTS,
};

export const CONTACT_SUMS: Sums = {
  table: 'contactSums',
  keys: ['contactId'],
  feeds: [{ keys: ['p.contactId'], link: 'activityPeople', counted: 'not a.cancelled' }],
  terms: {
    activityCount: '1',
    rated: 'r.overall > 0',
    overallSum: 'r.overall',
    ratedChemistry: 'r.chemistry > 0',
    chemistrySum: 'r.chemistry',
    ratedSatisfaction: 'r.satisfaction > 0',
    satisfactionSum: 'r.satisfaction',
  },
};

export const linkJoin = (link: Feed['link']): string =>
  link ? `cross join ${link} ${LINKS[link]} on ${LINKS[link]}.activityId = a.id` : '';

export const RATING_JOIN = 'left join ratings r on r.activityId = a.id';

/** Activities, each with its own share of the sums. `source` names them `a`. */
export function shares({ terms }: Sums, keys: string, source: Sql, where: Sql, link?: Feed['link']): Sql {
  const columns = Object.entries(terms).map(([name, term]) => `${term} ${name}`);
  return sql`select ${raw([keys, ...columns].join())} from ${source} ${raw(linkJoin(link))} ${raw(RATING_JOIN)}
    where ${where}`;
}

/** For a select over stored rows or shares. Each is a real number, so dividing by it does not round. */
export const totalsOf = (columns: readonly string[]): Sql =>
  raw(columns.map((name) => `total(${name}) ${name}`).join());

export const columnsOf = ({ terms }: Sums): string[] => Object.keys(terms);

/**
 * The stored sums `s` of a contact include planned activities, which only the clock can tell apart. This joins those
 * to each row, for `soFar` to take out.
 */
export function joinPlanned(sums: typeof CONTACT_SUMS, now: number): Sql {
  const source = sql`activities a indexed by activities_by_instant`;
  const planned = sql`a.startAt > ${now} and not a.cancelled`;
  return sql`left join (select contactId, ${totalsOf(columnsOf(sums))}
    from (${shares(sums, 'p.contactId', source, planned, 'activityPeople')}) group by 1) planned
    on planned.contactId = s.contactId`;
}

/** One sum over the activities that happened. It is a real number, so dividing by it does not round. */
export const soFar = (column: string): Sql => raw(`(s.${column} - coalesce(planned.${column}, 0.0))`);
