import { Refusal } from '@/domain/failure';
import type { Identity, Named } from '@/domain/imported';
import type { Photo } from '@/domain/photos';
import { BLANK_CONTACT } from '@/domain/records';
import type { ContactValues } from '@/domain/records';
import { randomId } from '@/platform/crypto/random';
import { keptItsId } from '../merge/changes';
import { storePhoto } from '../photos';
import { contactColumns } from '../rows';
import type { Rows } from '../tables';
import { changeRecord, stampFor } from './changes';
import type { Batch } from './changes';
import { personKey } from './directory';
import type { Who } from './directory';
import { marked } from './fingerprints';

/** A person whom the ticked records name, or whose card is ticked. */
export interface PersonToAdd<Picture = Photo> extends Named {
  /** Undefined while the owner has yet to say. */
  who: Who | undefined;
  /** The id is the one that Export wrote. */
  isExported: boolean;
  /** The contact as their card leaves them. */
  card?: { values: ContactValues; fingerprint: string; identity?: Identity; photos: Picture[] };
}

/** Makes and changes the contacts, and returns how to get the id for a name. One that is left out has none. */
export async function addPeople(
  batch: Batch,
  people: PersonToAdd[],
): Promise<(person: Named) => string | undefined> {
  const { writer, importId, now } = batch;
  const stored = new Map((await writer.select('contacts')).map((row) => [row.id, row]));
  const ids = new Map<string, string>();
  const rows: Rows['contacts'][] = [];
  const changed = new Map<string, NonNullable<PersonToAdd['card']>>();

  for (const person of people) {
    const { who, card } = person;
    if (who?.is === 'nobody') continue;
    if (!who || (who.is === 'contact' && !stored.has(who.id)))
      throw new Refusal({ code: 'whoIsThis', name: person.name });
    if (who.is === 'contact') {
      ids.set(personKey(person), who.id);
      if (card)
        changed.set(who.id, { ...card, photos: [...(changed.get(who.id)?.photos ?? []), ...card.photos] });
      continue;
    }
    const keepsId = person.id !== undefined && !stored.has(person.id);
    const id = keepsId ? person.id! : randomId();
    const hasOwnId = keepsId && person.isExported;
    // A contact who is known only by an id and a name gets time 0, so that any card or backup of them wins.
    const stamp = hasOwnId ? (card?.identity?.changedAt ?? 0) : now;
    rows.push({
      ...contactColumns({ ...(card?.values ?? BLANK_CONTACT), name: who.name }, stamp),
      id,
      createdAt: stamp,
      importId,
      fingerprint: card ? marked(card.fingerprint, hasOwnId) : null,
    });
    ids.set(personKey(person), id);
    for (const photo of card?.photos ?? []) await storePhoto(writer, id, photo, stamp);
  }
  await writer.create('contacts', rows);

  for (const [id, { values, fingerprint, identity, photos }] of changed) {
    const row = stored.get(id)!;
    const stamp = stampFor(row, identity, now);
    const addedPhotos: string[] = [];
    for (const photo of photos) addedPhotos.push(await storePhoto(writer, id, photo, stamp));
    const columns = {
      ...contactColumns(values, stamp),
      fingerprint: marked(fingerprint, keptItsId(row) || identity?.id === id),
    };
    await changeRecord(batch, 'contacts', row, columns, { addedPhotos });
  }

  return (person) => ids.get(personKey(person));
}
