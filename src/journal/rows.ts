import { includesSex, isPlanned } from '@/domain/activity';
import {
  checkActivity,
  checkColor,
  checkContact,
  checkRating,
  checkTagName,
  refuseIf,
} from '@/domain/checks';
import { Refusal } from '@/domain/failure';
import type { ActivityValues, ContactValues, RatingValues, Tag } from '@/domain/records';
import { fold, nameKey } from '@/domain/text';
import { localStartOf } from '@/domain/time';
import { randomId } from '@/platform/crypto/random';
import type { Origin, Rows, Stamps, Table } from './schema';

// From values to checked columns. Every write builds its rows here, so none can skip a check or a derived column.

/** The columns that an edit sets. A new row also needs `newRow`'s. */
type Columns<T extends Table> = Omit<Rows[T], 'id' | 'createdAt' | keyof Origin>;

const searchable = (...texts: string[]): string =>
  fold(
    texts
      .map((text) => text.trim())
      .filter(Boolean)
      .join('\n'),
  );

export function newRow(now: number, id = randomId()): { id: string } & Pick<Stamps, 'createdAt'> & Origin {
  return { id, createdAt: now, importId: null, fingerprint: null };
}

export function contactColumns(contact: ContactValues, now: number): Columns<'contacts'> {
  refuseIf(checkContact(contact));
  const { name, nickname, phone, email, birthday, howMet, status, notes } = contact;
  return {
    name: name.trim(),
    nameKey: nameKey(name),
    nickname: nickname.trim(),
    phone: phone.trim(),
    email: email.trim(),
    birthday,
    howMet: howMet.trim(),
    status,
    notes,
    searchText: searchable(name.replaceAll('\n', ' ').trim(), nickname, howMet, phone, email, notes),
    updatedAt: now,
  };
}

export function activityColumns(activity: ActivityValues, now: number): Columns<'activities'> {
  refuseIf(checkActivity(activity, now));
  const { kind, startAt, day, time, durationMin, place, notes, protection, cancelled } = activity;
  return {
    kind,
    startAt,
    day,
    time,
    localStart: localStartOf(activity),
    durationMin,
    place: place.trim(),
    notes,
    protection: includesSex(kind) ? protection : null,
    cancelled,
    searchText: searchable(place, notes),
    updatedAt: now,
  };
}

export function ratingColumns(
  rating: RatingValues,
  activity: Pick<Rows['activities'], 'id' | 'kind' | 'startAt'>,
  now: number,
): Columns<'ratings'> {
  refuseIf(checkRating(rating));
  if (isPlanned(activity, now)) throw new Refusal('A planned activity cannot be rated yet.');
  const { overall, chemistry, satisfaction, seeAgain, note } = rating;
  return {
    activityId: activity.id,
    overall,
    chemistry,
    satisfaction: includesSex(activity.kind) ? satisfaction : null,
    seeAgain,
    note,
    searchText: searchable(note),
    ratedAt: now,
  };
}

export function tagColumns({ name, color }: Omit<Tag, 'id'>, now: number): Columns<'tags'> {
  refuseIf(checkTagName(name) ?? checkColor(color));
  return { name: name.trim(), nameKey: nameKey(name), color, searchText: searchable(name), updatedAt: now };
}
