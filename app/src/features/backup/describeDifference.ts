import { t } from '@lingui/core/macro';
import type { RatingValues } from '@/domain/records';
import type { Difference, Shown } from '@/journal/merge/differences';
import { formatBirthday, formatDay, formatTime } from '@/ui/dates';
import { answerName, durationOf, kindName, scoreName, whoOf } from '@/wording/activities';
import { infectionName, methodName, resultName } from '@/wording/health';
import { formatNumber } from '@/wording/numbers';
import { flagName } from '@/parts/person/flags';
import { statusName } from '@/parts/person/statusOptions';
import { withCommas } from '@/wording/lists';

type Table = Difference['table'];

/** A label, the fields that it speaks for, and their value in words. */
type Line<T extends Table> = [
  label: string,
  fields: (keyof Shown<T>)[],
  say: (record: Shown<T>) => string | null,
];

const listed = (parts: (string | null)[]): string => withCommas(parts.flatMap((part) => part || []));

const whenOf = ({ day, time }: Shown<'activities'>): string =>
  listed([formatDay(day), time && formatTime(time)]);

const companyOf = (activity: Shown<'activities'>): string =>
  whoOf({ ...activity, people: activity.people.map((name) => ({ name })) });

const ratingOf = (rating: RatingValues): string =>
  listed([
    ...(['overall', 'chemistry', 'satisfaction'] as const).map((score) =>
      rating[score] === null ? null : `${scoreName(score)} ${formatNumber(rating[score])}`,
    ),
    rating.seeAgain && answerName(rating.seeAgain),
    rating.note,
  ]);

/** A field that has no line here is told of as "other details". */
const LINES: { [T in Table]: () => Line<T>[] } = {
  contacts: () => [
    [t`Name`, ['name'], ({ name }) => name],
    [t`Nickname`, ['nickname'], ({ nickname }) => nickname],
    [t`Phone`, ['phone'], ({ phone }) => phone],
    [t`E-mail`, ['email'], ({ email }) => email],
    [t`Birthday`, ['birthday'], ({ birthday }) => birthday && formatBirthday(birthday)],
    [t`Status`, ['status'], ({ status }) => statusName(status)],
    [t`How you met`, ['howMet'], ({ howMet }) => howMet],
    [t`Notes`, ['notes'], ({ notes }) => notes],
  ],
  activities: () => [
    [t({ message: 'Type', context: 'kind of activity' }), ['kind'], ({ kind }) => kindName(kind)],
    [t`When`, ['startAt', 'day', 'time'], whenOf],
    [t`People`, ['people', 'solo', 'someoneElse'], companyOf],
    [t`Cancelled`, ['cancelled'], ({ cancelled }) => answerName(cancelled ? 'yes' : 'no')],
    [
      t`Duration`,
      ['durationMin'],
      ({ durationMin }) => (durationMin === null ? null : durationOf(durationMin)),
    ],
    [
      t`Protection`,
      ['protection', 'methods'],
      ({ protection, methods }) => listed([protection && answerName(protection), ...methods.map(methodName)]),
    ],
    [t`Place`, ['place'], ({ place }) => place],
    [t`Cost`, ['cost'], ({ cost }) => (cost === null ? null : formatNumber(cost, 2))],
    [t`Tags`, ['tags'], ({ tags }) => listed(tags)],
    [t`Notes`, ['notes'], ({ notes }) => notes],
    [t`Rating`, ['rating'], ({ rating }) => rating && ratingOf(rating)],
  ],
  tags: () => [[t`Name`, ['name'], ({ name }) => name]],
  notes: () => [
    [t`Day`, ['day'], ({ day }) => formatDay(day)],
    [t({ message: 'Flag', context: 'a green or red flag' }), ['flag'], ({ flag }) => flag && flagName(flag)],
    [t`Note`, ['text'], ({ text }) => text],
  ],
  tests: () => [
    [t`Day`, ['day'], ({ day }) => formatDay(day)],
    [
      t`Results`,
      ['results'],
      ({ results }) =>
        listed(results.map(({ infection, result }) => `${infectionName(infection)} (${resultName(result)})`)),
    ],
    [t`Note`, ['note'], ({ note }) => note],
  ],
};

function titleOf({ table, ours }: Difference): string {
  if (table === 'contacts') return ours.name;
  if (table === 'activities') return `${formatDay(ours.day)} · ${companyOf(ours)}`;
  if (table === 'tags') {
    const { name } = ours;
    return t`Tag “${name}”`;
  }
  const day = formatDay(ours.day);
  return table === 'notes' ? t`Note of ${day}` : t({ message: `Test of ${day}`, comment: 'A medical test' });
}

const LEAD_IN = 20;
const LONGEST = 140;

/** A text on one line. A long one is shown from a little before where it parts from the other. */
function excerptOf(text: string, other: string): string {
  const [own, others] = [[...text], [...other]];
  const parting = own.findIndex((character, at) => character !== others[at]);
  const isLong = Math.max(own.length, others.length) > LONGEST;
  const from = isLong ? Math.max(0, (parting < 0 ? own.length : parting) - LEAD_IN) : 0;
  const shown = own
    .slice(from, from + LONGEST)
    .join('')
    .replace(/\s+/g, ' ');
  return `${from > 0 ? '…' : ''}${shown}${from + LONGEST < own.length ? '…' : ''}`;
}

/** A record's name, and a line for each thing that the backup has otherwise. */
export function describeDifference(difference: Difference): { title: string; detail: string } {
  const lines = LINES[difference.table]() as [string, string[], (record: object) => string | null][];
  const differing = lines.filter(([, fields]) => fields.some((name) => difference.fields.includes(name)));
  const said = differing.map(([label, , say]) => {
    const [ours, theirs] = [say(difference.ours) ?? '', say(difference.theirs) ?? ''];
    const nothing = t({ message: '(empty)', comment: 'A field that holds no value' });
    const [here, backedUp] = [excerptOf(ours, theirs) || nothing, excerptOf(theirs, ours) || nothing];
    return t({
      message: `${label}: ${here} → ${backedUp}`,
      comment: 'A field, its value now, and its value in a backup',
    });
  });
  const told = differing.flatMap(([, fields]) => fields);
  if (difference.fields.some((name) => !told.includes(name))) said.push(t`Other details differ.`);
  return { title: titleOf(difference), detail: said.join('\n') };
}
