import { includesSex, isPlanned } from '@/domain/activity';
import {
  checkActivity,
  checkDuration,
  checkLine,
  checkName,
  checkRating,
  checkTagName,
} from '@/domain/checks';
import type { ImportedActivity } from '@/domain/imported';
import type { RatingValues } from '@/domain/records';
import { refuseIfMore } from './limits';
import { joinLines, quoted, type Job } from './reading';

export const BLANK_ACTIVITY = {
  kind: 'date',
  durationMin: null,
  place: '',
  notes: '',
  protection: null,
  cancelled: false,
  rating: null,
} as const;

export function addToNotes(record: { notes: string }, text: string): void {
  record.notes += record.notes ? `\n${text}` : text;
}

/** Keeps in the notes what has no other place, and says why. */
export function keepInNotes(record: { notes: string; remarks: string[] }, text: string, cause: string): void {
  addToNotes(record, text);
  record.remarks.push(`${cause}, so it is kept in the notes.`);
}

export const ratingInWords = (rating: Partial<RatingValues>): string =>
  joinLines([
    rating.overall ? `Overall: ${rating.overall}` : '',
    rating.chemistry ? `Chemistry: ${rating.chemistry}` : '',
    rating.satisfaction ? `Satisfaction: ${rating.satisfaction}` : '',
    rating.seeAgain && rating.seeAgain !== 'unsure' ? `See again: ${rating.seeAgain}` : '',
    rating.note ?? '',
  ]);

function fitToJournal(activity: ImportedActivity, now: number): void {
  if (checkDuration(activity.durationMin)) {
    activity.remarks.push(
      `The duration of ${activity.durationMin} minutes is outside 1 to 1440, so it is left empty.`,
    );
    activity.durationMin = null;
  }
  if (checkLine(activity.place, 'A place')) {
    keepInNotes(activity, `Place: ${activity.place}`, 'The place is too long');
    activity.place = '';
  }
  for (const tag of activity.tags.filter(checkTagName)) {
    keepInNotes(activity, `Tag: ${tag}`, `${quoted(tag)} is too long for a tag`);
  }
  activity.tags = activity.tags.filter((tag) => !checkTagName(tag));
  if (activity.rating && isPlanned(activity, now)) {
    keepInNotes(activity, ratingInWords(activity.rating), 'A planned activity takes no rating');
    activity.rating = null;
  }
  if (includesSex(activity.kind)) return;
  if (activity.rating?.satisfaction) {
    keepInNotes(
      activity,
      `Satisfaction: ${activity.rating.satisfaction}`,
      'A plain date takes no satisfaction',
    );
    activity.rating.satisfaction = null;
  }
  if (activity.protection) {
    keepInNotes(activity, `Protection: ${activity.protection}`, 'A plain date takes no protection');
    activity.protection = null;
  }
}

/** Adds an activity to the reading in the form that the journal stores, or reports why it cannot be. */
export function admitActivity({ reading, now }: Job, activity: ImportedActivity): void {
  fitToJournal(activity, now);
  const problem =
    checkActivity(activity, now) ??
    activity.people.map(checkName).find(Boolean) ??
    (activity.rating ? checkRating(activity.rating) : undefined);
  if (problem) reading.skipped.push({ line: activity.line, reason: `${activity.day}: ${problem}` });
  else refuseIfMore(reading.activities.push(activity), 'activities');
}
