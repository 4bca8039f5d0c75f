import type { ReactNode } from 'react';
import { KIND_NAMES } from '@/domain/activity';
import { countOf } from '@/domain/text';
import type { NewActivity, NewCard } from '@/journal/imports/match';
import { formatBirthday, formatDay, formatTime } from '@/ui/dates';
import { ChoiceRow } from '@/ui/Row';
import { isCard, type Item } from './selection';

type Wording = [title: string, facts: (string | false | null | undefined)[]];

const firstLine = (text: string): string => {
  const line = text.slice(0, 81).split('\n')[0]!;
  return line.length > 80 ? `${line.slice(0, 80)}…` : line;
};

function activityWording(activity: NewActivity, isEvent: boolean): Wording {
  const { day, time, kind, people, place, rating, cancelled, notes, protection } = activity;
  const when = [formatDay(day), time && formatTime(time)].filter(Boolean).join(', ');
  const shared = [cancelled && 'Cancelled', people.join(', '), firstLine(place)];
  if (isEvent) return [firstLine(notes) || 'Untitled', [when, ...shared]];
  const isProtected = protection === 'yes' ? 'Protected' : protection === 'no' && 'Unprotected';
  return [when, [KIND_NAMES[kind], ...shared, isProtected, rating && countOf(rating.overall, 'star')]];
}

function cardWording(
  { name, nickname, phone, email, birthday, photos, fills }: NewCard,
  hasNamesake: boolean,
): Wording {
  const match = fills
    ? 'Matches your contact, and fills in their details'
    : hasNamesake && 'A second contact of this name';
  return [
    name,
    [
      match,
      nickname,
      phone,
      email,
      birthday && formatBirthday(birthday),
      photos.length > 0 && countOf(photos.length, 'photo'),
    ],
  ];
}

interface Props {
  item: Item;
  isEvent: boolean;
  hasNamesake: boolean;
  checked: boolean;
  onPress: () => void;
}

export function ItemRow({ item, isEvent, hasNamesake, checked, onPress }: Props): ReactNode {
  const [title, facts] = isCard(item) ? cardWording(item, hasNamesake) : activityWording(item, isEvent);
  const remarks = item.remarks.length > 0 && `Line ${item.line}: ${item.remarks.join(' ')}`;
  const detail = [facts.filter((fact) => fact && fact !== title).join(' · '), remarks]
    .filter(Boolean)
    .join('\n');

  return (
    <ChoiceRow
      role="checkbox"
      title={title}

      detail={detail}
      checked={checked}
      onPress={onPress}
    />
  );
}
