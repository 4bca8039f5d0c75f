import { pickFields } from '@/domain/fields';
import { ACTIVITY, BLANK_CONTACT, RATING, TEST } from '@/domain/records';
import type { ContactValues } from '@/domain/records';
import { personKey } from '@/journal/imports/directory';
import type { Chosen } from '@/transfer/import/chosen';
import type { Preview } from '@/transfer/import/preview';
import { say } from '@/wording/problems';

/** The contacts that an import makes, with those who are only a name. */
export const contactsIn = ({ people }: Chosen): ContactValues[] =>
  people.flatMap(({ who, card }) =>
    who?.is === 'new' ? { ...(card?.values ?? BLANK_CONTACT), name: who.name } : [],
  );

export function storedAsJson(preview: Preview, chosen: Chosen): object {
  const names = new Map(
    chosen.people.map(({ key, who }) => [
      key,
      who?.is === 'contact'
        ? preview.directory.byId.get(who.id)?.name
        : who?.is === 'new'
          ? who.name
          : undefined,
    ]),
  );
  return {
    activities: chosen.activities.map((activity) => {
      const { startAt, ...values } = pickFields(ACTIVITY, activity);
      const { note: ratingNote, ...scores } = Object.fromEntries(
        Object.keys(RATING).map((name) => [name, Reflect.get(activity.rating ?? {}, name) ?? null]),
      );
      return {
        ...values,
        people: activity.people.flatMap((person) => names.get(personKey(person)) ?? []),
        tags: activity.tags,
        ...scores,
        ratingNote: ratingNote ?? '',
        // A spreadsheet's instants depend on the zone that it is read in.
        ...(preview.format !== 'spreadsheet' && { startAt: new Date(startAt).toISOString() }),
      };
    }),
    contacts: chosen.people.flatMap(({ key, card }) =>
      card && names.get(key) ? { ...card.values, name: names.get(key), photos: card.photos.length } : [],
    ),
    notes: chosen.notes.map(({ contactName, day, flag, text }) => ({ about: contactName, day, flag, text })),
    tests: chosen.tests.map((test) => pickFields(TEST, test)),
    skipped: preview.skipped.map(({ line, reason }) => ({ line, reason: say(reason) })),
    changed: [...preview.activities, ...preview.cards].flatMap(({ line, remarks }) =>
      remarks.map((remark) => ({ line, reason: say(remark) })),
    ),
  };
}
