import type {
  ImportedActivity,
  ImportedContact,
  ImportedRecords,
  OnProgress,
  Origin,
} from '@/domain/imported';
import type { ActivityValues, Contact, RatingValues } from '@/domain/records';
import { nameKey } from '@/domain/text';
import { toHex } from '@/platform/crypto/random';
import { webCrypto } from '@/platform/crypto/webCrypto';
import { selectActivities } from '../activities/read';
import type { Reader } from '../store/access';
import { canFill, detailsFor } from './details';

export interface NewActivity extends ImportedActivity {
  fingerprint: string;
}

export interface NewCard extends ImportedContact {
  fingerprint: string;
  /** The contact whose empty details it fills, or null when it becomes a contact of its own. */
  fills: string | null;
}

/** What of a file is not in the journal yet. */
export interface Matches {
  activities: NewActivity[];
  cards: NewCard[];
  /** How many of the file's records are there already. */
  known: number;
  /** The journal's contacts, by the key of their name. */
  namesakes: Map<string, Contact[]>;
}

const HASHES_AT_ONCE = 500;

/** The hash of each record's source, with its number among identical ones. */
async function withFingerprints<T extends Origin>(
  records: T[],
  onProgress: OnProgress,
): Promise<(T & { fingerprint: string })[]> {
  const encoder = new TextEncoder();
  const seen = new Map<string, number>();
  const marked: (T & { fingerprint: string })[] = [];
  for (let from = 0; from < records.length; from += HASHES_AT_ONCE) {
    await onProgress(from / records.length);
    const batch = records.slice(from, from + HASHES_AT_ONCE);
    const digests = await Promise.all(
      batch.map(({ source }) => webCrypto.subtle.digest('SHA-256', encoder.encode(source))),
    );
    batch.forEach((record, index) => {
      const hash = toHex(new Uint8Array(digests[index]!, 0, 10));
      seen.set(hash, (seen.get(hash) ?? 0) + 1);
      marked.push({ ...record, fingerprint: `${hash}-${seen.get(hash)}` });
    });
  }
  return marked;
}

export async function fingerprintsIn(
  reader: Reader,
  table: 'activities' | 'contacts',
): Promise<Map<string, string>> {
  const rows = await reader.all<{ fingerprint: string; id: string }>(
    `select fingerprint, id from ${table} where fingerprint is not null`,
  );
  return new Map(rows.map(({ fingerprint, id }) => [fingerprint, id]));
}

export async function contactsByName(reader: Reader): Promise<Map<string, Contact[]>> {
  const byName = new Map<string, Contact[]>();
  for (const contact of await reader.select('contacts')) {
    byName.set(contact.nameKey, [...(byName.get(contact.nameKey) ?? []), contact]);
  }
  return byName;
}

function contentOf(
  activity: ActivityValues & { rating: RatingValues | null },
  people: string[],
  tags: string[],
): string {
  const { day, time, kind, durationMin, place, notes, protection, cancelled, rating } = activity;
  const scores = rating && [
    rating.overall,
    rating.chemistry,
    rating.satisfaction,
    rating.seeAgain,
    rating.note.trim(),
  ];
  const names = [people, tags].map((list) => [...new Set(list.map(nameKey))].sort());
  return JSON.stringify([
    day,
    time,
    kind,
    durationMin,
    place.trim(),
    notes.trim(),
    protection,
    cancelled,
    scores,
    names,
  ]);
}

/** Known by its fingerprint, or else by being equal in everything to an activity, as after an export. */
async function newActivities(reader: Reader, records: NewActivity[]): Promise<NewActivity[]> {
  if (records.length === 0) return [];
  const stored = await fingerprintsIn(reader, 'activities');
  const taken = new Set(records.map(({ fingerprint }) => stored.get(fingerprint)));
  const unknown = records.filter(({ fingerprint }) => !stored.has(fingerprint));
  const days = JSON.stringify([...new Set(unknown.map(({ day }) => day))]);
  const twins = new Map<string, number>();
  for (const activity of await selectActivities(
    reader,
    [['a.day in (select value from json_each(?))', days]],
    'asc',
  )) {
    if (taken.has(activity.id)) continue;
    const content = contentOf(
      activity,
      activity.people.map(({ name }) => name),
      activity.tags.map(({ name }) => name),
    );
    twins.set(content, (twins.get(content) ?? 0) + 1);
  }
  if (twins.size === 0) return unknown;
  return unknown.filter((record) => {
    const content = contentOf(record, record.people, record.tags);
    const left = twins.get(content) ?? 0;
    if (left > 0) twins.set(content, left - 1);
    return left === 0;
  });
}

async function newCards(
  reader: Reader,
  cards: Omit<NewCard, 'fills'>[],
  namesakes: Matches['namesakes'],
): Promise<NewCard[]> {
  if (cards.length === 0) return [];
  const stored = await fingerprintsIn(reader, 'contacts');
  const taken = new Set(cards.map(({ fingerprint }) => stored.get(fingerprint)));
  const pictured = new Set(
    (await reader.all<{ contactId: string }>('select distinct contactId from photos')).map(
      ({ contactId }) => contactId,
    ),
  );
  const inFile = new Map<string, number>();
  for (const { name } of cards) inFile.set(nameKey(name), (inFile.get(nameKey(name)) ?? 0) + 1);

  return cards.flatMap((card): NewCard[] => {
    if (stored.has(card.fingerprint)) return [];
    const key = nameKey(card.name);
    const fitting = (namesakes.get(key) ?? []).filter(
      (contact) => !taken.has(contact.id) && canFill(contact, card),
    );
    const same = fitting.find(
      (contact) =>
        Object.keys(detailsFor(contact, card)).length === 0 &&
        (pictured.has(contact.id) || card.photos.length === 0),
    );
    if (same) {
      taken.add(same.id);
      return [];
    }
    // With two of one name on either side, nothing says which is which.
    const only = fitting.length === 1 && inFile.get(key) === 1 ? fitting[0]! : undefined;
    return [{ ...card, fills: only?.id ?? null, photos: only && pictured.has(only.id) ? [] : card.photos }];
  });
}

export async function matchImport(
  reader: Reader,
  records: ImportedRecords,
  onProgress: OnProgress = () => undefined,
): Promise<Matches> {
  const namesakes = await contactsByName(reader);
  const activities = await newActivities(reader, await withFingerprints(records.activities, onProgress));
  const cards = await newCards(reader, await withFingerprints(records.contacts, onProgress), namesakes);
  const known = records.activities.length + records.contacts.length - activities.length - cards.length;
  return { activities, cards, known, namesakes };
}
