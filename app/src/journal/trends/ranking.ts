import sql from 'sql-template-tag';
import { bestMatches } from '@/domain/trends/bestMatch';
import { rank } from '@/domain/trends/compatibility';
import type { RankedContact, RatedContact } from '@/domain/trends/compatibility';
import type { Reader } from '../store/access';
import { CONTACT_SUMS, joinPlanned, soFar } from '../summaries/sums';

export interface Ranking {
  ranking: RankedContact[];
  /** More than one is a tie. */
  best: RankedContact[];
  /** How many have an activity, ranked or not. */
  people: number;
}

export async function readMatches(reader: Reader, now: number): Promise<Ranking> {
  const contacts = await reader.query<RatedContact>(
    sql`select c.id, c.name, c.nickname, c.howMet, c.status, s.lastAnswer, ${soFar('rated')} rated,
       ${soFar('overallSum')} / ${soFar('rated')} overall,
       ${soFar('chemistrySum')} / ${soFar('ratedChemistry')} chemistry,
       ${soFar('satisfactionSum')} / ${soFar('ratedSatisfaction')} satisfaction
     from contactSums s join contacts c on c.id = s.contactId ${joinPlanned(CONTACT_SUMS, now)}`,
  );
  const ranking = rank(contacts);
  return { ranking, best: bestMatches(ranking), people: contacts.length };
}
