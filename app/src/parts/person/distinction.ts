import { t } from '@lingui/core/macro';
import { cutShort } from '@/domain/cutShort';
import type { Identified } from '@/domain/people';
import { dayOf } from '@/domain/time';
import { formatDay } from '@/ui/dates';
import { formatNumber } from '@/wording/numbers';

// A nickname or how you met may run to 500 characters.
const brief = (text: string): string => cutShort(text, 40) ?? text;

/** What tells a person from the others of their name, if there are any. */
export function distinction({ distinction: apart }: Pick<Identified, 'distinction'>): string | undefined {
  if (!apart) return undefined;
  if (typeof apart.value === 'string') return brief(apart.value);
  if (apart.by === 'createdAt') {
    const day = formatDay(dayOf(apart.value));
    return t({ message: `added ${day}`, comment: 'After a name that two contacts share' });
  }
  const number = formatNumber(apart.value);
  return t({ message: `no. ${number}`, comment: 'Numbers contacts who share a name' });
}

/** What follows the name in a row. */
export const asideOf = (person: Identified): string => distinction(person) ?? brief(person.nickname);

/** A name for a sentence, where nothing else says which of two is meant. */
export function distinctName(person: Pick<Identified, 'name' | 'distinction'>): string {
  const { name } = person;
  const detail = distinction(person);
  return detail
    ? t({ message: `${name} (${detail})`, comment: 'A name, and what tells it from a namesake' })
    : name;
}
