import { includesSex, isPlanned } from '@/domain/activity';
import { checkDuration, checkName, checkText, checkTypedTagName } from '@/domain/checks';
import type { MaybeProblem, Problem } from '@/domain/failure';
import { checkFields } from '@/domain/fields';
import type { ImportedActivity, Named, NoteWords } from '@/domain/imported';
import { BLANK_ACTIVITY, checkActivity, RATING } from '@/domain/records';
import type { RatingValues } from '@/domain/records';
import type { Marks } from '@/journal/imports/fingerprints';
import { refuseIfMore } from './limits';
import { excerpt, joinLines, skip, type FilePass } from './reading';

// Every key is here from the start: an object that gains many later is kept as a table, at three times the size.
const BLANK: ImportedActivity & Marks = {
  ...BLANK_ACTIVITY,
  people: [],
  tags: [],
  rating: null,
  line: 0,
  source: '',
  meaning: undefined,
  anchor: undefined,
  identity: undefined,
  event: undefined,
  remarks: [],
  fingerprint: '',
  key: '',
};

export const newActivity = (...values: Partial<ImportedActivity>[]): ImportedActivity =>
  Object.assign({ ...BLANK }, ...values);

export interface Noted {
  notes: string;
  remarks: Problem[];
}

export function addToNotes(record: Pick<Noted, 'notes'>, text: string): void {
  record.notes += record.notes ? `\n${text}` : text;
}

/** Keeps in the notes what has no other place, and says why. */
export function keepInNotes(record: Noted, text: string, remark: Problem): void {
  addToNotes(record, text);
  record.remarks.push(remark);
}

export const ratingInWords = (rating: Partial<RatingValues>, { line }: NoteWords): string =>
  joinLines([
    rating.overall ? line('Overall', rating.overall) : '',
    rating.chemistry ? line('Chemistry', rating.chemistry) : '',
    rating.satisfaction ? line('Satisfaction', rating.satisfaction) : '',
    rating.seeAgain ? line('See again', rating.seeAgain) : '',
    rating.note ?? '',
  ]);

function fitToDate(activity: ImportedActivity, { line }: NoteWords): void {
  const { rating, protection, methods } = activity;
  if (rating?.satisfaction) {
    keepInNotes(activity, line('Satisfaction', rating.satisfaction), { code: 'satisfactionOfDate' });
    activity.rating = { ...rating, satisfaction: null };
  }
  if (!protection && methods.length === 0) return;
  const text = joinLines([
    protection ? line('Protection', protection) : '',
    methods.length > 0 ? line('Methods', methods.join(', ')) : '',
  ]);
  keepInNotes(activity, text, { code: 'protectionOfDate' });
  activity.protection = null;
  activity.methods = [];
}

// Rows that name the same people or tags share one list.
const fitLists = new WeakSet<object>();

function firstProblemIn<T>(list: T[], check: (item: T) => MaybeProblem): MaybeProblem {
  if (list.length === 0 || fitLists.has(list)) return undefined;
  const problem = list.map(check).find(Boolean);
  if (!problem) fitLists.add(list);
  return problem;
}

const checkPerson = ({ name }: Named): MaybeProblem => checkName(name);

function fitToJournal(activity: ImportedActivity, { now, words }: FilePass): void {
  const { durationMin, place, tags, rating } = activity;
  if (durationMin !== null && checkDuration(durationMin)) {
    activity.remarks.push({ code: 'durationOutOfRange', minutes: durationMin });
    activity.durationMin = null;
  }
  if (checkText(place, 'place')) {
    keepInNotes(activity, words.line('Place', place), {
      code: 'detailUnfit',
      label: 'Place',
      cell: excerpt(place),
    });
    activity.place = '';
  }
  if (firstProblemIn(tags, checkTypedTagName)) {
    for (const tag of tags.filter(checkTypedTagName))
      keepInNotes(activity, words.line('Tag', tag), {
        code: 'detailUnfit',
        label: 'Tag',
        cell: excerpt(tag),
      });
    activity.tags = tags.filter((tag) => !checkTypedTagName(tag));
  }
  if (rating && isPlanned(activity, now)) {
    keepInNotes(activity, ratingInWords(rating, words), { code: 'ratingOfPlan' });
    activity.rating = null;
  }
  if (activity.solo && activity.people.length > 0) {
    activity.remarks.push({ code: 'soloWithPeople' });
    activity.solo = false;
  }
  if (!includesSex(activity.kind)) fitToDate(activity, words);
}

/** Adds an activity to the reading in the form that the journal stores, or reports why it cannot be. */
export function admitActivity(pass: FilePass, activity: ImportedActivity): void {
  fitToJournal(activity, pass);
  const cause =
    checkActivity(activity, pass.now) ??
    (activity.rating ? checkFields(RATING, activity.rating) : undefined) ??
    firstProblemIn(activity.people, checkPerson);
  if (cause) skip(pass, activity.line, { code: 'badRecord', record: activity.day, cause });
  else refuseIfMore(pass.reading.activities.push(activity), 'activities');
}
