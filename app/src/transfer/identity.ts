import { digestOf } from '@/domain/imported';
import type { Identity, Named } from '@/domain/imported';
import type { Person } from '@/domain/records';
import { nameKey } from '@/domain/text';
import { isDay, isTimeOfDay, wallOf } from '@/domain/time';
import { decodeId, encodeId } from './csvCells';

// How an export says which record each row or card is, so that an import and a backup bring the same one.

/** The last columns of a spreadsheet that Export writes. */
export const IDENTITY_HEADINGS = {
  id: 'Diary ID',
  changed: 'Diary changed',
  people: 'Diary people',
  currency: 'Diary currency',
};

export const CARD_UID_PREFIX = 'diary-';

export const writeStamp = (instant: number): string => new Date(instant).toISOString();

/** A stamp that cannot be read is older than any other. */
function readStamp(stamp: string): number {
  const [, day = '', time = '', seconds] = /^(.{10})T(.{5}):(\d\d\.\d{3})Z$/.exec(stamp) ?? [];
  return isDay(day) && isTimeOfDay(time) ? wallOf(day, time) + Math.round(Number(seconds) * 1000) : 0;
}

/** Gives each id once: a row that was copied to start another is a new record. */
export function identityReader(): (
  id: string | undefined,
  stamp: string | undefined,
) => Identity | undefined {
  const seen = new Set<string>();
  return (word = '', stamp = '') => {
    const id = decodeId(word.replace(/^#/, ''));
    if (id === undefined || seen.has(id)) return undefined;
    seen.add(id);
    return { id, changedAt: readStamp(stamp) };
  };
}

const checkOf = (name: string): string => digestOf(nameKey(name)).slice(-4);

/** Each id has a check of its name, so that a name which is changed in the spreadsheet is no longer that person. */
export const writePeople = (people: readonly Person[]): string =>
  people.map(({ id, name }) => `#${encodeId(id)}~${checkOf(name)}`).join(' ');

export function identified(names: string[], cell: string): Named[] {
  const marks = cell.split(' ').map((mark) => mark.slice(1).split('~'));
  return names.map((name) => {
    const at = marks.findIndex(([, check]) => check === checkOf(name));
    const id = at < 0 ? undefined : decodeId(marks.splice(at, 1)[0]![0]!);
    return id === undefined ? { name } : { name, id };
  });
}
