import { Refusal } from '@/domain/failure';
import type { OnProgress } from '@/domain/imported';
import type { Photo } from '@/domain/photos';
import { BLANK_CONTACT } from '@/domain/records';
import { nameKey } from '@/domain/text';
import { randomId } from '@/platform/crypto/random';
import type { Journal } from '../journal';
import { storePhoto } from '../photos';
import { activityColumns, contactColumns, newRow, ratingColumns } from '../rows';
import type { Rows } from '../tables';
import type { Writer } from '../store/access';
import { inBulk } from '../summaries/triggers';
import { ensureTags } from '../tagsByName';
import { detailsFor, emptyDetailsOf, type Filling } from './details';
import { fingerprintsIn } from './fingerprints';
import { contactsByName, type NewActivity, type NewCard } from './match';

export const NEW_CONTACT = 'new';
export const LEFT_OUT = 'left out';

/** Who a name is, by its key: a contact's id, NEW_CONTACT or LEFT_OUT. Any other is the one contact of that name, or new. */
export type PeopleChoices = ReadonlyMap<string, string>;

export interface CardToAdd extends Omit<NewCard, 'photos'> {
  photos: Photo[];
}

export interface Additions {
  activities: NewActivity[];
  cards: CardToAdd[];
  people: PeopleChoices;
}

interface Batch {
  writer: Writer;
  importId: string;
  now: number;
}

const ACTIVITIES_AT_ONCE = 500;

async function addCards({ writer, importId, now }: Batch, cards: CardToAdd[]): Promise<Filling[]> {
  const fillings: Filling[] = [];
  const rows: Rows['contacts'][] = [];
  for (const card of cards) {
    const { fingerprint } = card;
    const [contact] = card.fills ? await writer.select('contacts', { id: card.fills }) : [];
    const id = contact?.id ?? randomId();
    if (contact) {
      await writer.update('contacts', id, {
        ...contactColumns({ ...contact, ...detailsFor(contact, card) }, now),
        fingerprint,
      });
      fillings.push({
        contactId: id,
        fields: emptyDetailsOf(contact, card),
        notesLength: contact.notes.length,
        updatedAt: contact.updatedAt,
        fingerprint: contact.fingerprint,
      });
    } else rows.push({ ...newRow(now, id), ...contactColumns(card, now), importId, fingerprint });
    for (const photo of card.photos) await storePhoto(writer, id, photo, now);
  }
  await writer.create('contacts', rows);
  return fillings;
}

/** Makes the contacts that do not exist yet, and gives each name its contact's id. */
async function ensurePeople(
  { writer, importId, now }: Batch,
  names: Set<string>,
  choices: PeopleChoices,
): Promise<Map<string, string>> {
  const namesakes = await contactsByName(writer);
  const added = new Map<string, Rows['contacts']>();
  const ids = new Map<string, string>();
  for (const name of names) {
    const key = nameKey(name);
    const candidates = namesakes.get(key) ?? [];
    const choice =
      choices.get(key) ?? (candidates.length < 2 ? (candidates[0]?.id ?? NEW_CONTACT) : undefined);
    if (choice === LEFT_OUT) continue;
    if (choice === NEW_CONTACT && !added.has(key)) {
      added.set(key, { ...newRow(now), ...contactColumns({ ...BLANK_CONTACT, name }, now), importId });
    }
    const contact = added.get(key) ?? candidates.find(({ id }) => id === choice);
    if (!contact) throw new Refusal(`Choose which contact ${name} is.`);
    ids.set(name, contact.id);
  }
  await writer.create('contacts', [...added.values()]);
  return ids;
}

async function addActivities(
  batch: Batch,
  activities: NewActivity[],
  choices: PeopleChoices,
  onProgress: OnProgress,
): Promise<void> {
  const { writer, importId, now } = batch;
  const contactIds = await ensurePeople(batch, new Set(activities.flatMap(({ people }) => people)), choices);
  const tagNames = new Set(activities.flatMap(({ tags }) => tags));
  const tagIdOf = await ensureTags(writer, tagNames, now, importId);
  const tagIds = new Map([...tagNames].map((name) => [name, tagIdOf(name)]));
  const idsOf = (names: string[], ids: Map<string, string>): string[] => [
    ...new Set(names.flatMap((name) => ids.get(name) ?? [])),
  ];

  for (let from = 0; from < activities.length; from += ACTIVITIES_AT_ONCE) {
    await onProgress(from / activities.length);
    const some = activities
      .slice(from, from + ACTIVITIES_AT_ONCE)
      .map((activity) => ({ ...activity, id: randomId() }));
    await writer.create(
      'activities',
      some.map((activity) => ({
        ...newRow(now, activity.id),
        ...activityColumns(activity, now),
        importId,
        fingerprint: activity.fingerprint,
      })),
    );
    await writer.create(
      'ratings',
      some.flatMap((activity) =>
        activity.rating ? [{ id: randomId(), ...ratingColumns(activity.rating, activity, now) }] : [],
      ),
    );
    await writer.create(
      'activityPeople',
      some.flatMap(({ id, people }) =>
        idsOf(people, contactIds).map((contactId) => ({ id: randomId(), activityId: id, contactId })),
      ),
    );
    await writer.create(
      'activityTags',
      some.flatMap(({ id, tags }) =>
        idsOf(tags, tagIds).map((tagId) => ({ id: randomId(), activityId: id, tagId })),
      ),
    );
  }
}

/** Adds everything or nothing, and returns the import's id. Records that got there in the meantime are passed over. */
export function addImport(
  journal: Journal,
  additions: Additions,
  now: number,
  onProgress: OnProgress = () => undefined,
): Promise<string> {
  return journal.write(async (writer) => {
    const batch = { writer, importId: randomId(), now };
    const storedCards = await fingerprintsIn(writer, 'contacts');
    const storedActivities = await fingerprintsIn(writer, 'activities');
    const cards = additions.cards.filter(({ fingerprint }) => !storedCards.has(fingerprint));
    const activities = additions.activities.filter(({ fingerprint }) => !storedActivities.has(fingerprint));
    if (cards.length + activities.length === 0) return batch.importId;
    const fillings = await addCards(batch, cards);
    await inBulk(writer, activities.length, () =>
      addActivities(batch, activities, additions.people, onProgress),
    );
    await writer.create('imports', [
      { id: batch.importId, createdAt: now, filled: JSON.stringify(fillings) },
    ]);
    return batch.importId;
  });
}
