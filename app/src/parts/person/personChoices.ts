import type { UseQueryResult } from '@tanstack/react-query';
import { fold } from '@/domain/text';
import { listPersonChoices } from '@/journal/activities/suggestions';
import type { PersonChoice } from '@/journal/activities/suggestions';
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
