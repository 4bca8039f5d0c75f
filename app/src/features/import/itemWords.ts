import { plural, t } from '@lingui/core/macro';
import { namesIn } from '@/domain/imported';
import type { ActivityMatch } from '@/journal/imports/matchActivities';
import type { CardMatch } from '@/journal/imports/matchCards';
import { mentionOf } from '@/transfer/import/chosen';
import type { Item, Mention } from '@/transfer/import/chosen';
import type { Preview } from '@/transfer/import/preview';
import { justMe, kindName } from '@/wording/activities';
import { infectionName } from '@/wording/health';
import { asParagraph, formatList, withCommas } from '@/wording/lists';
import { say } from '@/wording/problems';
import { formatBirthday, formatDay } from '@/ui/dates';
import { factsOf, starsInWords, storedNames, whenIn } from './facts';
import type { Settled } from './facts';
import { isActivity, isCard, isNote } from './items';

type RowText = [title: string, parts: (string | false | null | undefined)[]];

const firstLine = (text: string): string => {
  const line = text.slice(0, 81).split('\n')[0]!;
  return line.length > 80 ? `${line.slice(0, 80)}…` : line;
};

/** Who a name is taken to be. */
export function verdictOn({ directory }: Preview, { who, name, likely }: Mention): string {
  if (!who) return t`Choose who this is`;
  if (who.is === 'nobody') return t`Left out`;
  if (who.is === 'contact') {
    const contact = directory.byId.get(who.id)!.name;
    return contact === name ? t`Matches your contact` : t`Your contact ${contact}`;
  }
  const [corrected, suggested] = [who.name, likely[0]?.name];
  if (corrected !== name) return t`New contact, as ${corrected}`;
  if (suggested === name) return t`A second contact of this name`;
  return suggested ? t`New contact, or is this ${suggested}?` : t`New contact`;
}

function activitySummary(settled: Settled, item: ActivityMatch): RowText {
  const activity = item.change?.after ?? item;
  const { kind, place, rating, cancelled, protection, solo } = activity;
  const people = solo ? justMe() : withCommas(namesIn(storedNames(settled, activity.people)));
  const shared = [cancelled && t`Cancelled`, people, firstLine(place)];
  if (item.event) return [firstLine(item.event.title) || t`Untitled`, [whenIn(activity), ...shared]];
  const isProtected = protection === 'yes' ? t`Protected` : protection === 'no' && t`Unprotected`;
  return [whenIn(activity), [kindName(kind), ...shared, isProtected, rating && starsInWords(rating.overall)]];
}

function cardSummary({ preview, decisions }: Settled, card: CardMatch): RowText {
  const { name, nickname, phone, email, birthday, howMet, photos } = card;
  const mention = mentionOf(preview, decisions, card);
  const isPlainlyNew = mention.who?.is === 'new' && mention.who.name === name && mention.likely.length === 0;
  const pictures = photos.length > 0 && plural(photos.length, { one: '# photo', other: '# photos' });
  return [
    name,
    [
      !isPlainlyNew && verdictOn(preview, mention),
      nickname,
      phone,
      email,
      birthday && formatBirthday(birthday),
      howMet,
      pictures,
    ],
  ];
}

function summaryOf(settled: Settled, item: Item): RowText {
  if (isActivity(item)) return activitySummary(settled, item);
  if (isCard(item)) return cardSummary(settled, item);
  const day = formatDay(item.day);
  if (!isNote(item))
    return [t`Test on ${day}`, item.results.map(({ infection }) => infectionName(infection))];
  const name = item.contactName;
  return [t`Note on ${name}`, [day, firstLine(item.text)]];
}

function changeIn(settled: Settled, item: Item): string | undefined {
  if ('isChange' in item) return item.isChange ? t`Replaces the one in your journal.` : undefined;
  if (isActivity(item) && !item.change) return undefined;
  const fields = formatList(
    factsOf(settled, item).flatMap(({ label, was }) => (was === undefined ? [] : label)),
  );
  return fields
    ? t({
        message: `Changes in your journal: ${fields}`,
        comment: 'A list of fields, such as Place and Notes',
      })
    : undefined;
}

export const remarksOn = (item: Item): string[] =>
  'remarks' in item ? item.remarks.map((remark) => say(remark)) : [];

/** An item as a row of the preview. */
export function rowWords(settled: Settled, item: Item): { title: string; detail: string } {
  const [title, parts] = summaryOf(settled, item);
  const [line, remarks] = [item.line, asParagraph(remarksOn(item).slice(0, 5))];
  const lines = [
    parts.filter((part) => part && part !== title).join(' · '),
    changeIn(settled, item),
    remarks && t`Line ${line}: ${remarks}`,
  ];
  return { title, detail: lines.filter(Boolean).join('\n') };
}
