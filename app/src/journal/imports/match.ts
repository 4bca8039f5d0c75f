import sql from 'sql-template-tag';
import type { ImportedActivity, ImportedContact, ImportedRecords, OnProgress } from '@/domain/imported';
import { meaningOf } from '@/domain/imported';
import type { Contact } from '@/domain/records';
import { nameKey } from '@/domain/text';
import { selectActivities } from '../activities/read';
import type { Reader } from '../store/access';
import { canFill, detailsFor } from './details';
import { fingerprintsIn, meaningPart, sourcePart, withFingerprints } from './fingerprints';
import { among } from '../sqlParts';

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

export async function contactsByName(reader: Reader): Promise<Map<string, Contact[]>> {
  const byName = new Map<string, Contact[]>();
  for (const contact of await reader.select('contacts')) {
    byName.set(contact.nameKey, [...(byName.get(contact.nameKey) ?? []), contact]);
  }
  return byName;
}

/** The records left once each has been paired with one stored activity of the same key, which is then taken. */
function unpaired(
  records: NewActivity[],
  keyOf: (record: NewActivity) => string | undefined,
  stored: [key: string | undefined, id: string][],
  taken: Set<string>,
): NewActivity[] {
  const free = new Map<string | undefined, string[]>();
  for (const [key, id] of stored) {
    if (key && !taken.has(id)) (free.get(key) ?? free.set(key, []).get(key)!).push(id);
  }
  if (free.size === 0) return records;
  return records.filter((record) => {
    const id = free.get(keyOf(record))?.pop();
    if (id) taken.add(id);
    return !id;
  });
}

/** A record is known by its source row, else by what that meant, else by equalling an activity in everything. */
async function newActivities(reader: Reader, records: NewActivity[]): Promise<NewActivity[]> {
  if (records.length === 0) return [];
  const imported = await fingerprintsIn(reader, 'activities');
  const taken = new Set<string>();
  let left = records;
  for (const partOf of [sourcePart, meaningPart]) {
    left = unpaired(
      left,
      ({ fingerprint }) => partOf(fingerprint),
      [...imported].map(([fingerprint, id]) => [partOf(fingerprint), id]),
      taken,
    );
  }
  const days = [...new Set(left.map(({ day }) => day))];
  const sameDay = await selectActivities(reader, [sql`a.day in ${among(days)}`], 'asc');
  const namesOf = (named: { name: string }[]): string[] => named.map(({ name }) => name);
  return unpaired(
    left,
    (record) => meaningOf(record, record.people, record.tags),
    sameDay
      .filter(({ id }) => !taken.has(id))
      .map((activity) => [
        meaningOf(activity, namesOf(activity.people), namesOf(activity.tags)),
        activity.id,
      ]),
    taken,
  );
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
