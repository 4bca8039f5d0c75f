import { daysBetween } from '@/domain/time';
import type { Dice } from '@/domain/seeded';

// Each use of a global is slow inside Jest's sandbox, and these are used millions of times.
const { cos, exp, log, max, min, PI, round, sqrt } = Math;

export const TODAY = '2026-11-18';

/** Something that happened this many days ago: a date with its stars, or else sex. */
interface Event {
  ago: number;
  stars?: number;
}

/** `within` is the timeframe's length in days. `changed` is how many days ago the change came. */
type Simulation = (dice: Dice, within: number) => { age: number; events: Event[]; changed?: number };

function poisson(dice: Dice, mean: number) {
  let count = 0;
  for (let product = dice.next(); product > exp(-mean); product *= dice.next()) count++;
  return count;
}

/** Times fall independently, which is less even than at most once a day. */
function sexAt(dice: Dice, age: number, aWeek: (ago: number) => number, most: number): Event[] {
  const events = [];
  for (let left = poisson(dice, (most * age) / 7); left > 0; left--) {
    const ago = dice.between(0, age - 1);
    if (dice.chance(aWeek(ago) / most)) events.push({ ago });
  }
  return events;
}

const daily = (last: number, length: number, age: number) =>
  Array.from({ length }, (_, day) => ({ ago: (last + day) % age }));

/** From a quarter of a year to two and a half. */
const anyAge = (dice: Dice) => dice.between(91, 900);

const steady =
  (aWeek: number): Simulation =>
  (dice) => {
    const age = anyAge(dice);
    return { age, events: sexAt(dice, age, () => aWeek, aWeek) };
  };

const inSpells =
  (everyWeeks: number, longest: number): Simulation =>
  (dice) => {
    const age = anyAge(dice);
    const spells = sexAt(dice, age, () => 1 / everyWeeks, 1 / everyWeeks);
    return { age, events: spells.flatMap(({ ago }) => daily(ago, dice.between(1, longest), age)) };
  };

const oneHoliday =
  (aWeek: number): Simulation =>
  (dice, within) => {
    const age = anyAge(dice);
    const holiday = daily(dice.between(0, min(age, within) - 14), dice.between(7, 14), age);
    return { age, events: [...sexAt(dice, age, () => aWeek, aWeek), ...holiday] };
  };

/** With half a year to a year and a half of journal before it. */
const step =
  (before: number, after: number, soonest: number, longest: number): Simulation =>
  (dice) => {
    const changed = dice.between(soonest, longest);
    const age = changed + dice.between(182, 548);
    const aWeek = (ago: number) => (ago < changed ? after : before);
    return { age, changed, events: sexAt(dice, age, aWeek, max(before, after)) };
  };

/** Three to nine months at three a week, in a journal that is otherwise without. */
const startAndEnd: Simulation = (dice) => {
  const changed = dice.between(42, 182);
  const began = changed + dice.between(91, 273);
  const age = began + dice.between(91, 273);
  return { age, changed, events: sexAt(dice, age, (ago) => (ago >= changed && ago < began ? 3 : 0), 3) };
};

const fade: Simulation = (dice) => {
  const age = 365 + dice.between(182, 548);
  return { age, events: sexAt(dice, age, (ago) => min(3, 1 + (2 * ago) / 365), 3) };
};

/** Normal with a spread of one star, rounded, and held to 1–5. */
function starsAround(dice: Dice, mean: number) {
  const normal = sqrt(-2 * log(1 - dice.next())) * cos(2 * PI * dice.next());
  return max(1, min(5, round(mean + normal)));
}

/** On random days of the timeframe. The last few have another mean. */
const ratings =
  (count: number, before: number, after = before, last = 0): Simulation =>
  (dice, age) => ({
    age,
    events: Array.from({ length: count }, () => dice.between(0, age - 1))
      .sort((a, b) => a - b)
      .map((ago, index) => ({ ago, stars: starsAround(dice, index < last ? after : before) })),
  });

export const UNCHANGED: Record<string, Simulation> = {
  'sex once a month': steady(0.25),
  'sex once a week': steady(1),
  'sex three times a week': steady(3),
  'sex once a day': steady(7),
  'spells of up to 5 days, every 10 days': inSpells(1.5, 5),
  'spells of up to a week, every month': inSpells(4, 7),
  'spells of up to two weeks, every 6 weeks': inSpells(6, 14),
  'one busy holiday, else once a month': oneHoliday(0.25),
  'one busy holiday, else once a week': oneHoliday(1),
  'one busy holiday, else twice a week': oneHoliday(2),
  '10 ratings around 3': ratings(10, 3),
  '40 ratings around 3.5': ratings(40, 3.5),
  '40 ratings around 4.7': ratings(40, 4.7),
  '200 ratings around 3': ratings(200, 3),
};

interface Changed {
  journal: Simulation;
  claim: `${'dates' | 'sex'} ${'up' | 'down'}`;
  atLeast: number;
  /** Whether it must also be dated within three weeks, 9 times in 10. */
  dated?: boolean;
  only?: string;
}

export const CHANGED: Record<string, Changed> = {
  'a stop from twice a week, 6 weeks ago': {
    journal: step(2, 0, 42, 42),
    claim: 'sex down',
    atLeast: 0.95,
    dated: true,
  },
  'a stop, up to a year ago': { journal: step(2, 0, 42, 365), claim: 'sex down', atLeast: 0.95, dated: true },
  'a start at three a week, 6 weeks ago': {
    journal: step(0, 3, 42, 42),
    claim: 'sex up',
    atLeast: 0.95,
    dated: true,
  },
  'a start, up to a year ago': { journal: step(0, 3, 42, 365), claim: 'sex up', atLeast: 0.95, dated: true },
  'a start after once a month': {
    journal: step(0.25, 3, 42, 365),
    claim: 'sex up',
    atLeast: 0.95,
    dated: true,
  },
  'a start, and then a stop': { journal: startAndEnd, claim: 'sex down', atLeast: 0.95, dated: true },
  'three a week to one, 3 months ago': { journal: step(3, 1, 91, 91), claim: 'sex down', atLeast: 0.9 },
  'the same fall, slowly over a year': { journal: fade, claim: 'sex down', atLeast: 0.9, only: '1Y' },
  '40 ratings, a star up halfway': { journal: ratings(40, 3, 4, 20), claim: 'dates up', atLeast: 0.7 },
  '40 ratings, a star down halfway': {
    journal: ratings(40, 3.5, 2.5, 20),
    claim: 'dates down',
    atLeast: 0.7,
  },
  '40 ratings, the last ten two stars up': {
    journal: ratings(40, 2.5, 4.5, 10),
    claim: 'dates up',
    atLeast: 0.95,
  },
  '40 ratings, the last ten two stars down': {
    journal: ratings(40, 4, 2, 10),
    claim: 'dates down',
    atLeast: 0.95,
  },
};

/** The sums of each week of a period that ends today. */
export function weeksOf(events: Event[], from: string) {
  const oldest = daysBetween(from, TODAY);
  const weeks = [];
  for (const { ago: days, stars } of events) {
    if (days > oldest) continue;
    const ago = (days / 7) | 0;
    const week = (weeks[ago] ??= { ago, ratedDates: 0, overallSum: 0, overallSquares: 0, sex: 0 });
    if (stars) {
      week.ratedDates++;
      week.overallSum += stars;
      week.overallSquares += stars * stars;
    } else week.sex++;
  }
  return weeks.filter(Boolean);
}
