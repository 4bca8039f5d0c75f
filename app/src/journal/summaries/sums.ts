import sql, { raw } from 'sql-template-tag';
import type { Sql } from 'sql-template-tag';

/** A table of sums over activities. Its terms speak of an activity `a` and its rating `r`. */
export interface Sums {
  table: string;
  /** What there is a row for: a column of the activity, or of its link to a person. */
  key: 'day' | 'contactId';
  /** Which activities count. */
  counted: string;
  ofActivity: Record<string, string>;
  ofRating: Record<string, string>;
}

export const DAY_SUMS: Sums = {
  table: 'daySums',
  key: 'day',
  counted: 'not a.cancelled and not a.solo',
  ofActivity: { dates: "a.kind <> 'sex'", sex: "a.kind <> 'date'" },
  ofRating: {
    ratedDates: "(a.kind <> 'sex') * (r.overall > 0)",
    overallSum: "(a.kind <> 'sex') * r.overall",
    overallSquares: "(a.kind <> 'sex') * r.overall * r.overall",
    ratedSex: "(a.kind <> 'date') * (r.satisfaction > 0)",
    satisfactionSum: "(a.kind <> 'date') * r.satisfaction",
  },
};

export const CONTACT_SUMS: Sums = {
  table: 'contactSums',
  key: 'contactId',
  counted: 'not a.cancelled',
  ofActivity: { activityCount: '1' },
  ofRating: {
    rated: 'r.overall > 0',
    overallSum: 'r.overall',
    ratedChemistry: 'r.chemistry > 0',
    chemistrySum: 'r.chemistry',
    ratedSatisfaction: 'r.satisfaction > 0',
    satisfactionSum: 'r.satisfaction',
  },
};

export const columnsOf = ({ ofActivity, ofRating }: Sums): string[] =>
  Object.keys({ ...ofActivity, ...ofRating });

/** The same sums, counted afresh over those of `source`, named `a`, that meet the condition. */
export function recount({ key, ofActivity, ofRating }: Sums, source: Sql, where: Sql): Sql {
  const totals = Object.entries({ ...ofActivity, ...ofRating }).map(
    ([name, term]) => `total(${term}) ${name}`,
  );
  const people = key === 'contactId' ? 'cross join activityPeople p on p.activityId = a.id' : '';
  return sql`select ${raw([key, ...totals].join())} from ${source} ${raw(people)}
    left join ratings r on r.activityId = a.id where ${where} group by ${raw(key)}`;
}

/**
 * The stored sums `s` include planned activities, which only the clock can tell apart. This joins those to each row,
 * for `soFar` to take out.
 */
export function joinPlanned(sums: Sums, now: number): Sql {
  const source = sql`activities a indexed by activities_by_instant`;
  const planned = recount(sums, source, sql`a.startAt > ${now} and ${raw(sums.counted)}`);
  return sql`left join (${planned}) planned on ${raw(`planned.${sums.key} = s.${sums.key}`)}`;
}

/** One sum over the activities that happened. It is a real number, so dividing by it does not round. */
export const soFar = (column: string): Sql => raw(`(s.${column} - coalesce(planned.${column}, 0.0))`);
