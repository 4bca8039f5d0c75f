/** A table of sums over the activities that are not cancelled. Its terms speak of an activity `a` and its rating `r`. */
export interface Sums {
  table: string;
  /** What there is a row for: a column of the activity, or of its link to a person. */
  key: 'day' | 'contactId';
  ofActivity: Record<string, string>;
  ofRating: Record<string, string>;
}

export const DAY_SUMS: Sums = {
  table: 'daySums',
  key: 'day',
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
export function recount({ key, ofActivity, ofRating }: Sums, source: string, where: string): string {
  const totals = Object.entries({ ...ofActivity, ...ofRating }).map(
    ([name, term]) => `total(${term}) ${name}`,
  );
  const people = key === 'contactId' ? 'cross join activityPeople p on p.activityId = a.id' : '';
  return `select ${key}, ${totals.join()} from ${source} ${people} left join ratings r on r.activityId = a.id
          where ${where} group by ${key}`;
}

/**
 * The stored sums `s` include planned activities, which only the clock can tell apart. This joins those to each row,
 * for `soFar` to take out. Its one argument is now.
 */
export function joinPlanned(sums: Sums): string {
  const source = 'activities a indexed by activities_by_instant';
  return `left join (${recount(sums, source, 'a.startAt > ? and not a.cancelled')}) planned
          on planned.${sums.key} = s.${sums.key}`;
}

/** One sum over the activities that happened. It is a real number, so dividing by it does not round. */
export const soFar = (column: string): string => `(s.${column} - coalesce(planned.${column}, 0.0))`;
