import { includesSex } from '@/domain/activity';
import { BLANK_ACTIVITY } from '@/domain/records';
import type { ActivityValues, Day, Kind, RatingValues } from '@/domain/records';
import type { Dice } from '@/domain/seeded';
import { dateOf, shiftDay, startOn } from '@/domain/time';
import { MOODS, OUTINGS } from './life';
import type { Acquaintance, LifeWords, Mood, Outing, Spell } from './life';

export interface MadeUpEntry extends ActivityValues {
  tagNames: string[];
  rating: RatingValues | null;
}

export interface Setting {
  dice: Dice;
  words: LifeWords;
  today: Day;
  /** Roughly what one euro buys, in the journal's currency. */
  unit: number;
}

interface Occasion {
  daysAgo: number;
  kind: Kind;
  stars: number;
  methods?: string[];
}

/** `lift` is what it does to the stars, so that Trends has something to find. */
const USUAL: Record<Outing, { time: string; minutes: number; cost: number; lift: number }> = {
  coffee: { time: '11:00', minutes: 60, cost: 8, lift: -0.3 },
  drinks: { time: '19:30', minutes: 120, cost: 28, lift: 0 },
  dinner: { time: '19:00', minutes: 150, cost: 55, lift: 0.2 },
  cinema: { time: '20:00', minutes: 165, cost: 24, lift: -0.7 },
  walk: { time: '14:00', minutes: 120, cost: 0, lift: 0.6 },
  gig: { time: '20:30', minutes: 180, cost: 40, lift: 0.2 },
  cooking: { time: '18:30', minutes: 210, cost: 18, lift: 0.7 },
};

const MOOD_LIFTS: Record<Mood, number> = { massage: 0.9, morning: 0.3, tired: -1.4 };

// From Sunday. They average one.
const WEEKDAY_ODDS = [1.1, 0.4, 0.6, 0.8, 0.9, 1.5, 1.7];

const inStars = (value: number): number => Math.min(5, Math.max(1, Math.round(value)));

function occasionsIn(spell: Spell, { dice, today }: Setting): Occasion[] {
  const occasions: Occasion[] = [];
  for (let daysAgo = spell.from; daysAgo >= spell.to; daysAgo--) {
    const at = ([first, last]: [number, number]): number =>
      first + ((last - first) * (spell.from - daysAgo)) / (spell.from - spell.to);
    const odds = WEEKDAY_ODDS[dateOf(shiftDay(today, -daysAgo)).getDay()]! / 7;
    const isDate = dice.chance(at(spell.datesAWeek) * odds);
    const isSex = dice.chance(at(spell.sexAWeek ?? [0, 0]) * odds);
    if (!isDate && !isSex) continue;
    const kind = isDate && isSex ? 'both' : isDate ? 'date' : 'sex';
    occasions.push({ daysAgo, kind, stars: at(spell.stars) + dice.next() - 0.5, methods: spell.methods });
  }
  return occasions;
}

function entryOn(occasion: Occasion, isFirst: boolean, { dice, words, today, unit }: Setting): MadeUpEntry {
  const { daysAgo, kind, stars, methods = [] } = occasion;
  const outing =
    kind === 'sex' ? null : dice.pick(isFirst ? (['coffee', 'drinks', 'drinks', 'walk'] as const) : OUTINGS);
  const mood = includesSex(kind) && dice.chance(0.45) ? dice.pick(MOODS) : null;
  const moodLift = mood ? MOOD_LIFTS[mood] : 0;
  const overall = inStars(stars + (isFirst ? 0 : outing ? USUAL[outing].lift : moodLift));
  const notes = (isFirst ? words.firstDates : words.laterDates)[
    overall < 3 ? 'poor' : overall < 4 ? 'fair' : 'good'
  ];
  const time = outing
    ? USUAL[outing].time
    : mood === 'morning'
      ? '08:30'
      : dice.pick(['22:00', '22:30', '23:00']);
  return {
    ...BLANK_ACTIVITY,
    ...startOn(shiftDay(today, -daysAgo), time),
    kind,
    durationMin: outing ? USUAL[outing].minutes + 15 * dice.between(-2, 2) : null,
    cost:
      outing && USUAL[outing].cost ? Math.round(USUAL[outing].cost * (0.7 + 0.6 * dice.next())) * unit : null,
    place: outing ? words.outings[outing].place : dice.pick([words.home, words.theirPlace]),
    notes: outing && (isFirst || dice.chance(0.6)) ? notes[daysAgo % notes.length]! : '',
    protection: methods.length ? 'yes' : 'no',
    methods,
    tagNames: [...(outing ? [words.outings[outing].tag] : []), ...(mood ? [words.moods[mood]] : [])],
    rating: {
      overall,
      chemistry: inStars(stars + dice.next() - 0.5),
      satisfaction: inStars(stars + moodLift),
      seeAgain: null,
      note: '',
    },
  };
}

/** All that happened or is planned with one person, oldest first. */
export function entriesWith(
  { dates = [], spells = [], seeAgain, plan }: Acquaintance,
  setting: Setting,
): MadeUpEntry[] {
  const entries = [
    ...dates.map(([daysAgo, stars]): Occasion => ({ daysAgo, kind: 'date', stars })),
    ...spells.flatMap((spell) => occasionsIn(spell, setting)),
  ].map((occasion, index) => entryOn(occasion, index === 0, setting));
  const last = entries.at(-1)?.rating;
  if (last && seeAgain) last.seeAgain = seeAgain;
  if (!plan) return entries;
  const planned = entryOn({ daysAgo: -plan, kind: 'date', stars: 3 }, entries.length === 0, setting);
  return [...entries, { ...planned, notes: '', cost: null, rating: null }];
}

export const soloEntries = (aWeek: number, days: number, setting: Setting): MadeUpEntry[] =>
  occasionsIn(
    { from: days, to: 1, datesAWeek: [0, 0], sexAWeek: [aWeek, aWeek], stars: [3.5, 3.5] },
    setting,
  ).map(({ daysAgo, stars }) => ({
    ...BLANK_ACTIVITY,
    ...startOn(shiftDay(setting.today, -daysAgo), '23:15'),
    kind: 'sex',
    solo: true,
    tagNames: [],
    rating: { overall: inStars(stars), chemistry: null, satisfaction: null, seeAgain: null, note: '' },
  }));
