import { plural, t } from '@lingui/core/macro';
import type { ActivityContent, Named } from '@/domain/imported';
import type { ActivityValues, ContactValues, RatingValues, Start } from '@/domain/records';
import type { ActivityMatch } from '@/journal/imports/matchActivities';
import type { CardMatch } from '@/journal/imports/matchCards';
import { FIELD_COLUMNS } from '@/transfer/csvColumns';
import { mentionOf, valuesAfter } from '@/transfer/import/chosen';
import type { Decisions, Item } from '@/transfer/import/chosen';
import type { Preview } from '@/transfer/import/preview';
import type { Field } from '@/transfer/import/spreadsheet/fields';
import { answerName, durationOf, kindName, whoOf } from '@/wording/activities';
import { infectionName, methodName, resultName } from '@/wording/health';
import { fieldName } from '@/wording/importFields';
import { formatMoney } from '@/wording/money';
import { formatNumber } from '@/wording/numbers';
import { formatBirthday, formatDay, formatTime } from '@/ui/dates';
import { flagName } from '@/parts/person/flags';
import { statusName } from '@/parts/person/statusOptions';
import { withCommas } from '@/wording/lists';
import { isActivity, isCard, isNote } from './items';

/** What the parts of a preview are shown against. */
export interface Settled {
  preview: Preview;
  decisions: Decisions;
  currency: string;
}

/** One thing that would be stored, in the owner's words. */
export interface Fact {
  label: string;
  value: string;
  /** What it replaces, in a change. */
  was?: string;
}

type Values = Partial<Record<Field, string | false | null | undefined>>;

export const whenIn = ({ day, time }: Pick<Start, 'day' | 'time'>): string =>
  time ? withCommas([formatDay(day), formatTime(time)]) : formatDay(day);

export const starsInWords = (stars: number): string => plural(stars, { one: '# star', other: '# stars' });

/** People by the names that they will have in the journal. */
export function storedNames({ preview, decisions }: Settled, people: Named[]): Named[] {
  return people.flatMap((person) => {
    const { who } = mentionOf(preview, decisions, person);
    if (who?.is === 'nobody') return [];
    return (who?.is === 'contact' ? preview.directory.byId.get(who.id) : who) ?? person;
  });
}

function activityValues(settled: Settled, activity: ActivityContent): Values {
  const { rating, durationMin, protection, methods, cost, deletedPeople } = activity;
  const stars = (count: number | null | undefined): string | false => Boolean(count) && starsInWords(count!);
  const worded: Values = {
    date: whenIn(activity),
    kind: kindName(activity.kind),
    people: whoOf({ ...activity, people: storedNames(settled, activity.people) }),
    solo: false,
    someoneElse: false,
    deletedPeople: deletedPeople.length > 0 && formatNumber(deletedPeople.length),
    place: activity.place,
    duration: durationMin !== null && durationOf(durationMin),
    cost: cost !== null && formatMoney(cost, settled.currency),
    tags: withCommas(activity.tags),
    protection: protection && answerName(protection),
    methods: withCommas(methods.map(methodName)),
    overall: stars(rating?.overall),
    chemistry: stars(rating?.chemistry),
    satisfaction: stars(rating?.satisfaction),
    seeAgain: rating?.seeAgain && answerName(rating.seeAgain),
    ratingNote: rating?.note,
    notes: activity.notes,
  };
  // A field with no words of its own is shown as Export writes it.
  for (const [name, { write }] of FIELD_COLUMNS) {
    const value = activity[name as keyof ActivityValues] ?? rating?.[name as keyof RatingValues] ?? false;
    if (!(name in worded))
      worded[name] = value === true ? answerName('yes') : value !== false && write(value);
  }
  return worded;
}

const contactValues = (
  contact: ContactValues,
): Record<Exclude<keyof ContactValues, 'name'> | 'people', string | false | null> => ({
  people: contact.name,
  nickname: contact.nickname,
  phone: contact.phone,
  email: contact.email,
  birthday: contact.birthday && formatBirthday(contact.birthday),
  howMet: contact.howMet,
  status: contact.status !== 'active' && statusName(contact.status),
  notes: contact.notes,
});

function factsIn(after: Values, before?: Values, labelOf = fieldName): Fact[] {
  return (Object.keys(after) as Field[]).flatMap((field) => {
    const [value, was] = [after[field] || '', before?.[field] || ''];
    return value || was
      ? { label: labelOf(field), value, was: before && was !== value ? was : undefined }
      : [];
  });
}

const activityFacts = (settled: Settled, { change, ...activity }: ActivityMatch): Fact[] =>
  factsIn(
    activityValues(settled, change?.after ?? activity),
    change && activityValues(settled, change.before),
  );

function cardFacts({ preview, decisions }: Settled, card: CardMatch): Fact[] {
  const { who } = mentionOf(preview, decisions, card);
  const contact = who?.is === 'contact' ? preview.directory.byId.get(who.id) : undefined;
  const after = { ...valuesAfter(preview, card, contact), ...(who?.is === 'new' && { name: who.name }) };
  const facts = factsIn(contactValues(after), contact && contactValues(contact), (field) =>
    field === 'people' ? t`Name` : fieldName(field),
  );
  if (card.photos.length === 0 || preview.pictured.has(contact?.id ?? '')) return facts;
  return [...facts, { label: t`Photos`, value: formatNumber(card.photos.length), was: contact && '' }];
}

/** All that an item would store. */
export function factsOf(settled: Settled, item: Item): Fact[] {
  if (isActivity(item)) return activityFacts(settled, item);
  if (isCard(item)) return cardFacts(settled, item);
  const day = { label: fieldName('date'), value: formatDay(item.day) };
  const facts = isNote(item)
    ? [
        { label: t`Name`, value: item.contactName },
        {
          label: t({ message: 'Flag', comment: 'Green or red, on a note about a person' }),
          value: item.flag ? flagName(item.flag) : '',
        },
        { label: t`Note`, value: item.text },
      ]
    : [
        ...item.results.map(({ infection, result }) => ({
          label: infectionName(infection),
          value: resultName(result),
        })),
        { label: t`People told`, value: item.told.length > 0 ? formatNumber(item.told.length) : '' },
        { label: t`Note`, value: item.note },
      ];
  return [day, ...facts.filter(({ value }) => value)];
}
