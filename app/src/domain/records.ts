import * as v from 'valibot';
import {
  checkBirthday,
  checkColor,
  checkDay,
  checkDuration,
  checkEmail,
  checkName,
  checkPhone,
  checkSameDay,
  checkStars,
  checkStart,
  checkTagName,
} from './checks';
import type { MaybeProblem } from './failure';
import { blankOf, checkFields, choice, code, line, listOf, number, optional, text, yesOrNo } from './fields';
import type { ValuesOf } from './fields';
import { digitsOf, plainPhone } from './phone';
import { checkAmount } from './money';

// Each record is declared here, once. Text that was left out is '', and any other value that was left out is null.

/** A calendar day, `YYYY-MM-DD`. */
export type Day = string;
/** A time of day, `HH:MM`. */
export type TimeOfDay = string;
/** `YYYY-MM-DD`, or `--MM-DD` when the year is unknown. */
export type Birthday = string;

export const KINDS = ['date', 'sex', 'both'] as const;
export const PROTECTIONS = ['yes', 'no', 'unknown'] as const;
export const SEE_AGAIN = ['yes', 'no', 'unsure'] as const;
export const STATUSES = ['active', 'paused', 'ended'] as const;
export const FLAGS = ['green', 'red'] as const;
export const TEST_RESULTS = ['waiting', 'negative', 'positive'] as const;

export type Kind = (typeof KINDS)[number];
export type Protection = (typeof PROTECTIONS)[number];
export type SeeAgain = (typeof SEE_AGAIN)[number];
export type Status = (typeof STATUSES)[number];
export type Flag = (typeof FLAGS)[number];
export type TestResult = (typeof TEST_RESULTS)[number];

const checkNames = (names: string[]): MaybeProblem => names.map(checkName).find(Boolean);

export const ACTIVITY = {
  kind: choice(KINDS),
  startAt: number(),
  day: code(),
  time: optional(code()),
  cancelled: yesOrNo(),
  durationMin: optional(number({ check: checkDuration })),
  /** In the journal's one currency. */
  cost: optional(number({ since: 3, check: checkAmount })),
  protection: optional(choice(PROTECTIONS)),
  /** "Just me". It has no people, and counts in no figure about partners. */
  solo: yesOrNo({ since: 3 }),
  /** A partner who is not a contact, beside any who are. */
  someoneElse: yesOrNo({ since: 3 }),
  /** The ids that its deleted people had, so that each still counts once, with no name. */
  deletedPeople: listOf(v.string(), { since: 3 }),
  /** The owner does not want to be asked to rate it. */
  ratingSkipped: yesOrNo({ since: 3 }),
  /** Of protection: those of `METHODS`, or the owner's own words. */
  methods: listOf(v.string(), { since: 3, check: checkNames, searched: (methods) => methods.join('\n') }),
  place: line('place'),
  notes: text('note'),
};

export const RATING = {
  overall: number({ check: (stars) => checkStars(stars, 'overall') }),
  chemistry: optional(number({ check: (stars) => checkStars(stars, 'chemistry') })),
  satisfaction: optional(number({ check: (stars) => checkStars(stars, 'satisfaction') })),
  seeAgain: optional(choice(SEE_AGAIN)),
  note: text('note'),
};

export const CONTACT = {
  name: line('name', { check: checkName }),
  nickname: line('nickname'),
  phone: line('name', {
    check: checkPhone,
    tidy: plainPhone,
    searched: (phone) => `${phone} ${digitsOf(phone)}`,
  }),
  email: line('name', { check: checkEmail }),
  birthday: optional(code({ check: checkBirthday })),
  status: choice(STATUSES),
  howMet: line('howMet'),
  notes: text('note'),
};

export const TAG = {
  name: line('tag', { check: checkTagName }),
  color: code({ check: checkColor }),
};

/** A dated line about a person. */
export const NOTE = {
  contactId: code(),
  day: code({ check: checkDay }),
  flag: optional(choice(FLAGS)),
  text: text('note'),
};

/** A test for sexually transmitted infections. */
export const TEST = {
  day: code({ check: checkDay }),
  /** An infection is one of `INFECTIONS`, or the owner's own words. */
  results: listOf(v.object({ infection: v.string(), result: v.picklist(TEST_RESULTS) }), {
    check: (results) => checkNames(results.map(({ infection }) => infection)),
    searched: (results) => results.map(({ infection }) => infection).join('\n'),
  }),
  /** The ids of the people who were told of it. */
  told: listOf(v.string()),
  note: text('note'),
};

export type ActivityValues = ValuesOf<typeof ACTIVITY>;
export type RatingValues = ValuesOf<typeof RATING>;
export type ContactValues = ValuesOf<typeof CONTACT>;
export type NoteValues = ValuesOf<typeof NOTE>;
export type TestValues = ValuesOf<typeof TEST>;

/** The instant decides planned or past. The day and time are those on the clock where it was entered. */
export type Start = Pick<ActivityValues, 'startAt' | 'day' | 'time'>;

export type Contact = ContactValues & { id: string };
export type Tag = ValuesOf<typeof TAG> & { id: string };
export type Note = NoteValues & { id: string };
export type Test = TestValues & { id: string };
export type Person = Pick<Contact, 'id' | 'name'>;

export interface Activity extends ActivityValues {
  id: string;
  people: Person[];
  tags: Tag[];
  rating: RatingValues | null;
}

/** An activity as it is saved. */
export interface ActivityEntry extends ActivityValues {
  /** Chosen before the first save, so that saving twice stores one activity. */
  id: string;
  /** One who is not in the journal yet becomes a contact. The editor gives only those a `howMet`. */
  people: (Person & { howMet?: string })[];
  tagNames: string[];
  rating: RatingValues | null;
}

export const BLANK_ACTIVITY = blankOf(ACTIVITY);
export const BLANK_CONTACT = blankOf(CONTACT);

export const checkActivity = (activity: ActivityValues, now: number): MaybeProblem =>
  checkStart(activity, now) ?? checkSameDay(activity) ?? checkFields(ACTIVITY, activity);
