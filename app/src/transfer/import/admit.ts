import { includesSex, isPlanned } from '@/domain/activity';
import { checkDuration, checkText, checkName, checkTagName } from '@/domain/checks';
import { ACTIVITY, checkActivity, RATING } from '@/domain/records';
import type { ImportedActivity } from '@/domain/imported';
import type { RatingValues } from '@/domain/records';
import { refuseIfMore } from './limits';
import { joinLines, quoted, type Job } from './reading';
import { blankOf, checkFields } from '@/domain/fields';

export const BLANK_ACTIVITY = { ...blankOf(ACTIVITY), rating: null };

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
    rating.seeAgain ? `See again: ${rating.seeAgain}` : '',
    rating.note ?? '',
  ]);

function fitToJournal(activity: ImportedActivity, now: number): void {
  if (checkDuration(activity.durationMin)) {
    activity.remarks.push(
      `The duration of ${activity.durationMin} minutes is outside 1 to 1440, so it is left empty.`,
    );
    activity.durationMin = null;
  }
  if (checkText(activity.place, 'place')) {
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
    (activity.rating ? checkFields(RATING, activity.rating) : undefined);
  if (problem)
    reading.skipped.push({
      line: activity.line,
      reason: { code: 'badRecord', record: activity.day, cause: problem },
    });
  else refuseIfMore(reading.activities.push(activity), 'activities');
}
