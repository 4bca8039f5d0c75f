import { groupBy } from '../grouping';
import type { Identified } from '../people';
import type { ActivityValues, Contact, Day } from '../records';
import { coverOf, COVERS, isBarrier } from './cover';
import type { BarrierUse } from './cover';

/** Sex that happened, and was not solo. */
export interface Encounter extends Pick<ActivityValues, 'day' | 'protection' | 'methods' | 'someoneElse'> {
  id: string;
  /** Of its people and its deleted people, each once. */
  partnerIds: string[];
}

export type PartnerContact = Identified & Pick<Contact, 'phone' | 'email'>;

/** Some activities, latest first. */
export interface Times {
  ids: string[];
  lastDay: Day | null;
}

interface Partner {
  id: string;
  /** Null for one who was deleted. */
  contact: PartnerContact | null;
  /** The journal has no sex with them before the period. */
  isNew: boolean;
  times: Times;
  withoutBarrier: number;
}

/** Entries with no name may be with one person or with many, so a count of people has two ends. */
export interface Headcount {
  least: number;
  most: number;
  /** The activities behind it. */
  ids: string[];
}

export interface SexHistory {
  all: Times;
  byCover: Record<BarrierUse, Times>;
  /** Those that are not barriers, the most used first. */
  otherMethods: { method: string; times: Times }[];
  /** Latest first. */
  partners: Partner[];
  /** Those with "Someone else", and those with nobody recorded. Latest first. */
  unnamed: Encounter[];
  everyone: Headcount;
  newcomers: Headcount;
}

const timesOf = (encounters: readonly Encounter[]): Times => ({
  ids: encounters.map(({ id }) => id),
  lastDay: encounters[0]?.day ?? null,
});

export const summaryOf = (encounters: readonly Encounter[]): Pick<Partner, 'times' | 'withoutBarrier'> => ({
  times: timesOf(encounters),
  withoutBarrier: encounters.filter((encounter) => coverOf(encounter) === 'noBarrier').length,
});

function groupedBy(
  encounters: readonly Encounter[],
  keysOf: (encounter: Encounter) => Iterable<string>,
): Map<string, Encounter[]> {
  const groups = new Map<string, Encounter[]>();
  for (const encounter of encounters) {
    for (const key of keysOf(encounter)) {
      if (!groups.get(key)?.push(encounter)) groups.set(key, [encounter]);
    }
  }
  return groups;
}

const isUnnamed = ({ someoneElse, partnerIds }: Encounter): boolean => someoneElse || partnerIds.length === 0;

/** `encounters` come latest first. `earlierIds` are of the partners from before the period. */
export function historyOf(
  encounters: readonly Encounter[],
  contacts: readonly PartnerContact[],
  earlierIds: ReadonlySet<string>,
): SexHistory {
  const contactsById = new Map(contacts.map((contact) => [contact.id, contact]));
  const partners = [...groupedBy(encounters, ({ partnerIds }) => partnerIds)].map(([id, theirs]) => ({
    id,
    contact: contactsById.get(id) ?? null,
    isNew: !earlierIds.has(id),
    ...summaryOf(theirs),
  }));
  const covers = groupBy(encounters, coverOf);
  const methods = groupedBy(
    encounters.filter((encounter) => encounter.methods.length > 0),
    (encounter) => new Set(encounter.methods.filter((name) => !isBarrier(name))),
  );
  const unnamed = encounters.filter(isUnnamed);
  const all = timesOf(encounters);
  // "Someone else" is none of the contacts. An entry with nobody may have been with any of them.
  const strangers = Number(unnamed.some(({ someoneElse }) => someoneElse));
  const newCount = partners.filter(({ isNew }) => isNew).length;

  return {
    all,
    byCover: Object.fromEntries(
      COVERS.map((cover) => [cover, timesOf(covers.get(cover) ?? [])]),
    ) as SexHistory['byCover'],
    otherMethods: [...methods]
      .map(([method, used]) => ({ method, times: timesOf(used) }))
      .sort((a, b) => b.times.ids.length - a.times.ids.length),
    partners,
    unnamed,
    everyone: {
      least: Math.max(partners.length + strangers, Math.min(1, encounters.length)),
      most: partners.length + unnamed.length,
      ids: all.ids,
    },
    newcomers: {
      least: newCount,
      most: newCount + unnamed.length,
      ids: encounters
        .filter((encounter) => isUnnamed(encounter) || encounter.partnerIds.some((id) => !earlierIds.has(id)))
        .map(({ id }) => id),
    },
  };
}
