import fc from 'fast-check';
import { addActivity, emptyJournal, NOW } from '@test/support/journal';
import { seeded } from '@/domain/seeded';
import { daysBetween, shiftDay, startOn } from '@/domain/time';
import { searchedFor } from '@/domain/trends/frame';
import { historyOf } from '@/domain/trends/history';
import { frequencyFinding, ratingFinding } from '@/domain/trends/findings';
import { hoursOf } from '@/domain/trends/rhythm';
import { TIMEFRAMES } from '@/domain/trends/timeframes';
import { readTimeline } from '../activities/timeline';
import { readTrends } from './charts';
import { readSpending, readTimeTogether } from './outlay';
import { readRhythms } from './rhythm';
import { KINDS_IN, ratedIn } from './scope';
import { readSources } from './sources';
import { entriesWith, readTraits } from './traits';
import { readYear } from './year';

// Every figure is counted again from the entries as they were typed, with nothing but filters and sums.

const HOW_MET = { Ana: 'Hinge', Ben: 'hinge', Cy: 'Hinge', Dee: 'Work', Eli: '' };
const NAMES = Object.keys(HOW_MET);

async function anyJournal(seed) {
  const dice = seeded(seed);
  const journal = await emptyJournal();
  const stars = () => dice.between(1, 5);
  const oldest = dice.pick([40, 400, 1300]);
  const entries = [];
  for (let index = 0; index < 120; index++) {
    const solo = dice.chance(0.15);
    const kind = solo ? 'sex' : dice.pick(['date', 'sex', 'both']);
    const day = shiftDay('2026-11-18', 5 - Math.floor(dice.next() ** 2 * oldest));
    const cancelled = dice.chance(0.08);
    const satisfaction = kind !== 'date' && !solo && dice.chance(0.8) ? stars() : null;
    const entry = {
      ...{ kind, day, solo, cancelled },
      id: `entry-${String(index).padStart(3, '0')}`,
      time: dice.pick([null, '00:30', '05:00', '11:59', '16:00', '21:15', '22:00']),
      people: solo ? [] : NAMES.filter((_, at) => dice.chance(0.5 / (1 + at) ** 1.5)),
      tags: ['walk', 'gig'].filter(() => dice.chance(0.5)),
      place: dice.pick(['', 'Park', 'park', 'Home', '12']),
      durationMin: dice.pick([null, 29, 30, 90, 240, 1440]),
      cost: dice.pick([null, null, 0, 0.1, 12.35]),
      rating: !cancelled && dice.chance(0.8) ? { overall: stars(), satisfaction } : null,
    };
    // As if the clock had since been put back, so that even a plan may have a rating.
    await addActivity(journal, { ...entry, now: NOW + 9 * 86_400_000 });
    entries.push(entry);
  }
  for (const [name, howMet] of Object.entries(HOW_MET))
    await journal.write((writer) => writer.update('contacts', name.toLowerCase(), { howMet }));
  const happened = entries.filter(
    ({ cancelled, day, time }) => !cancelled && startOn(day, time).startAt <= NOW,
  );
  const startOf = ({ day, time, id }) => day + (time ?? '12:00') + id;
  return { journal, happened: happened.sort((a, b) => (startOf(a) < startOf(b) ? -1 : 1)) };
}

const IN_CHART = { dates: ({ kind }) => kind !== 'sex', sex: ({ kind }) => kind !== 'date' };
const STARS = {
  dates: ({ rating }) => rating?.overall,
  sex: ({ rating, solo }) => (solo ? rating?.overall : rating?.satisfaction),
};
const sum = (entries, value) => entries.reduce((total, entry) => total + value(entry), 0);
const during = (entries, { from, to }) => entries.filter(({ day }) => day >= from && day <= to);
const rated = (entries, chart) => entries.filter(IN_CHART[chart]).filter(STARS[chart]);
const weekdayOf = ({ day }) => new Date(day).getUTCDay();
const withAny = (entries, names) =>
  entries.filter(({ people }) => people.some((name) => names.includes(name)));
const idsOf = (entries) => entries.map(({ id }) => id).sort();

const totalsOf = (entries) => ({
  dates: entries.filter(IN_CHART.dates).length,
  ratedDates: rated(entries, 'dates').length,
  overallSum: sum(rated(entries, 'dates'), STARS.dates),
  overallSquares: sum(rated(entries, 'dates'), (entry) => STARS.dates(entry) ** 2),
  sex: entries.filter(IN_CHART.sex).length,
  ratedSex: rated(entries, 'sex').length,
  satisfactionSum: sum(rated(entries, 'sex'), STARS.sex),
  costMills: Math.round(1000 * sum(entries, ({ cost }) => cost ?? 0)),
  minutes: sum(entries, ({ durationMin }) => durationMin ?? 0),
});

async function expectCharts({ read, opens, matching }) {
  const trends = await read(readTrends);
  const { buckets, scope, total, today } = trends;
  expect(trends.firstDay).toBe(matching[0]?.day ?? today);
  expect(buckets).toMatchObject(buckets.map((bucket) => totalsOf(during(matching, bucket))));
  await opens({ ...scope, kinds: KINDS_IN.sex }, during(matching, scope).filter(IN_CHART.sex));
  await opens(ratedIn(scope, 'dates'), rated(during(matching, scope), 'dates'));

  const searched = searchedFor(trends);
  const weeks = during(matching, searched).map((entry) => Math.floor(daysBetween(entry.day, today) / 7));
  const history = historyOf(
    searched,
    [...new Set(weeks)].map((ago) => ({
      ago,
      ...totalsOf(during(matching, searched).filter((_, at) => weeks[at] === ago)),
    })),
  );
  expect(trends.dates.finding).toEqual(ratingFinding(history, total));
  expect(trends.sex.finding).toEqual(frequencyFinding(history, total, trends));
  if (trends.sex.finding.verdict === 'changed') {
    for (const level of [trends.sex.finding.earlier, trends.sex.finding.later])
      expect(level.count).toBe(totalsOf(during(matching, level)).sex);
  }
}

async function expectRhythm({ read, opens, matching }) {
  const { scope, ...rhythms } = await read(readRhythms);
  for (const [chart, rhythm] of Object.entries(rhythms)) {
    const ever = matching.filter(IN_CHART[chart]);
    expect(rhythm === null).toBe(ever.length === 0);
    if (!rhythm) continue;
    const now = during(ever, scope);
    const daysSince = daysBetween(ever.at(-1).day, '2026-11-18');
    const began = [scope.from, matching[0].day].sort()[1];
    const gaps = ever.slice(1).map(({ day }, at) => (day < scope.from ? 0 : daysBetween(ever[at].day, day)));
    expect(rhythm).toMatchObject({
      daysSince,
      count: now.length,
      aWeek: expect.closeTo(now.length / Math.max(1, (daysBetween(began, '2026-11-18') + 1) / 7)),
    });
    expect(rhythm.longestGap?.days ?? 0).toBe(Math.max(daysSince, ...gaps));
    const entries = { ...scope, kinds: KINDS_IN[chart] };
    for (const { weekday, count } of rhythm.weekdays)
      await opens(
        { ...entries, weekday },
        now.filter((entry) => weekdayOf(entry) === weekday),
        count,
      );
    const times = {
      morning: ['05:00', '11:59'],
      afternoon: ['16:00'],
      evening: ['21:15'],
      night: ['22:00', '00:30'],
    };
    for (const part of rhythm.partsOfDay)
      await opens(
        { ...entries, hours: hoursOf(part) },
        now.filter(({ time }) => times[part.part].includes(time)),
        part.count,
      );
  }
}

async function expectTraits({ read, opens, matching, filter }) {
  const { scope, ...found } = await read(readTraits);
  const keysOf = (entry) =>
    [
      ...entry.tags.filter((tag) => !(filter.tagId && tag === 'walk')),
      entry.place.toLowerCase(),
      `weekday ${weekdayOf(entry)}`,
      entry.durationMin && `length ${{ 29: 0, 30: 30, 90: 60 }[entry.durationMin] ?? 240}`,
    ].filter(Boolean);
  const keyOf = (trait) => trait.name?.toLowerCase() ?? `${trait.type} ${trait.weekday ?? trait.least}`;
  for (const [chart, traits] of Object.entries(found)) {
    const all = rated(during(matching, scope), chart);
    expect(traits?.count ?? 0).toBe(all.length);
    expect((traits?.traits ?? []).map(({ trait }) => keyOf(trait)).sort()).toEqual(
      [...new Set(all.flatMap(keysOf))].sort(),
    );
    for (const { trait, count, mean } of traits?.traits ?? []) {
      const those = all.filter((entry) => keysOf(entry).includes(keyOf(trait)));
      expect(mean).toBeCloseTo(sum(those, STARS[chart]) / those.length);
      await opens(entriesWith(trait, chart, scope), those, count);
    }
  }
}

async function expectSources({ read, opens, matching, happened }) {
  const { scope, sources } = await read(readSources);
  const now = during(matching, scope);
  const seen = NAMES.filter((name) => withAny(now, [name]).length);
  const wayOf = (name) => HOW_MET[name].toLowerCase();
  expect(sources.map(({ name }) => name.toLowerCase()).sort()).toEqual([...new Set(seen.map(wayOf))].sort());
  for (const source of sources) {
    const names = seen.filter((name) => wayOf(name) === source.name.toLowerCase());
    const datesOfEach = names
      .map((name) => withAny(happened, [name]).filter(IN_CHART.dates))
      .filter(([first]) => now.includes(first));
    const firsts = (lists) => idsOf([...new Set(lists.map(([first]) => first))]);
    expect(source).toMatchObject(totalsOf(withAny(now, names)));
    expect([...source.contactIds].sort()).toEqual(names.map((name) => name.toLowerCase()));
    expect([...source.firstDates].sort()).toEqual(firsts(datesOfEach));
    expect([...source.followedUp].sort()).toEqual(firsts(datesOfEach.filter((dates) => dates.length > 1)));
    await opens({ ...scope, contactIds: source.contactIds }, withAny(now, names));
  }
}

async function expectOutlay({ read, opens, matching }) {
  for (const [readOutlay, field] of [
    [readSpending, 'cost'],
    [readTimeTogether, 'durationMin'],
  ]) {
    const outlay = await read(readOutlay);
    const given = during(matching, outlay.entries).filter((entry) => entry[field] !== null);
    const amountOf = (entries) => ({
      count: entries.length,
      amount: expect.closeTo(
        sum(entries, (entry) => entry[field]),
        6,
      ),
    });
    expect(outlay).toMatchObject(amountOf(given));
    expect(outlay.months).toMatchObject(outlay.months.map((month) => amountOf(during(given, month))));
    expect(
      Object.fromEntries(outlay.people.map(({ name, count, amount }) => [name, { count, amount }])),
    ).toEqual(
      Object.fromEntries(
        NAMES.filter((name) => withAny(given, [name]).length).map((name) => [
          name,
          amountOf(withAny(given, [name])),
        ]),
      ),
    );
    await opens(outlay.entries, given);
  }
}

async function expectYear({ read, matching }) {
  for (const [year, from, to] of [
    [null, '2025-12-01', '2026-11-30'],
    [2025, '2025-01-01', '2025-12-31'],
  ]) {
    const { total, months, contactIds } = await read((reader, query, now) =>
      readYear(reader, year, query, now),
    );
    const those = during(matching, { from, to });
    expect(total).toMatchObject(totalsOf(those));
    expect(contactIds).toHaveLength(new Set(those.flatMap(({ people }) => people)).size);
    expect(months.flatMap(({ cells }) => cells.filter(({ kind }) => kind).map(({ day }) => day))).toEqual([
      ...new Set(those.map(({ day }) => day)),
    ]);
  }
}

test('every figure equals a plain recount, and opens the entries that it counts', async () => {
  await fc.assert(
    fc.asyncProperty(fc.nat(), fc.nat(6), async (seed, weekStartsOn) => {
      const { journal, happened } = await anyJournal(seed);
      const [{ id: tagId }] = await journal.select('tags', { name: 'walk' });
      const rows = await journal.all('select rowid, id from activities');
      const idAt = new Map(rows.map(({ rowid, id }) => [rowid, id]));

      async function opens(filter, entries, count = entries.length) {
        const listed = await readTimeline(journal, filter, 1000, NOW);
        expect([count, listed.map(({ position }) => idAt.get(position)).sort()]).toEqual([
          entries.length,
          idsOf(entries),
        ]);
      }

      const narrowed = [
        { contactId: 'ana' },
        { tagId },
        { contactId: 'ben', tagId },
        { solo: true },
        { solo: true, tagId },
      ];
      const views = [
        ...TIMEFRAMES.map((timeframe) => [timeframe, {}]),
        ...narrowed.map((filter, at) => [TIMEFRAMES[(seed + at) % TIMEFRAMES.length], filter]),
      ];
      for (const [timeframe, filter] of views) {
        const matching = happened.filter(
          ({ solo, people, tags }) =>
            solo === Boolean(filter.solo) &&
            (!filter.tagId || tags.includes('walk')) &&
            (!filter.contactId || people.some((name) => name.toLowerCase() === filter.contactId)),
        );
        const read = (readFigures) => readFigures(journal, { timeframe, weekStartsOn, filter }, NOW);
        for (const check of [
          expectCharts,
          expectRhythm,
          expectTraits,
          expectSources,
          expectOutlay,
          expectYear,
        ])
          await check({ read, opens, matching, happened, filter });
      }
    }),
    { seed: 1, numRuns: 5, endOnFailure: true },
  );
});
