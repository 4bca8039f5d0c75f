import type { UseQueryResult } from '@tanstack/react-query';
import { fold } from '@/domain/text';
import { dayOf } from '@/domain/time';
import { listPersonChoices } from '@/journal/activities/suggestions';
import type { PersonChoice } from '@/journal/activities/suggestions';
import { formatDay } from '@/ui/dates';
import { useJournalQuery } from '@/toolkit/useJournalQuery';

export const usePersonChoices = (enabled: boolean): UseQueryResult<PersonChoice[]> =>
  useJournalQuery(listPersonChoices, [], { enabled });

/** Those whose name or nickname holds the text, with a name that starts with it first. */
export function peopleMatching(people: PersonChoice[], text: string): PersonChoice[] {
  const wanted = fold(text.trim());
  const matches = people
    .map((person) => ({ person, at: fold(`${person.name}\n${person.nickname}`).indexOf(wanted) }))
    .filter(({ at }) => at >= 0);
  return matches.sort((a, b) => Math.sign(a.at) - Math.sign(b.at)).map(({ person }) => person);
}

/** What tells a person from another of the same name. */
export const distinction = ({ sharesName, nickname, howMet, createdAt }: PersonChoice): string | undefined =>
  sharesName ? nickname || howMet || `added ${formatDay(dayOf(createdAt))}` : undefined;
