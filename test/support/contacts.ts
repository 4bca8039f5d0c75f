import { mergeContacts } from '@/journal/contacts/write';

const lineFor = (detail, value) => `${detail}: ${value}`;

/** The kept one's status stays, unless another is given. */
export async function mergePeople(journal, keptId, otherId, now, status = undefined) {
  const [kept] = await journal.select('contacts', { id: keptId });
  return mergeContacts(journal, keptId, otherId, { status: status ?? kept?.status, lineFor }, now);
}
