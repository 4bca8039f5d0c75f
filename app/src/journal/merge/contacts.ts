import { byId } from '@/domain/grouping';
import { mergeContactValues } from '@/domain/merge';
import type { MergeChoices } from '@/domain/merge';
import { BLANK_CONTACT, CONTACT } from '@/domain/records';
import { contactColumns } from '../rows';
import { fromStored } from '../tables';
import type { Rows } from '../tables';
import { absorbedInto, keptIdsOf } from './absorbed';
import type { Absorbed } from './absorbed';
import { fieldsThatDiffer, laterOfEach } from './changes';
import type { Union } from './changes';
import type { Contents } from './contents';
import { findCopiedContacts } from './copiedContacts';

type ContactRow = Rows['contacts'];

export type LineFor = MergeChoices['lineFor'];

function combined(kept: ContactRow, other: ContactRow, lineFor: LineFor): ContactRow {
  // The later status wins, unless it is the default, which an import may only have assumed.
  const { status } = other.updatedAt > kept.updatedAt && other.status !== BLANK_CONTACT.status ? other : kept;
  const values = mergeContactValues(fromStored(CONTACT, kept), fromStored(CONTACT, other), {
    status,
    lineFor,
  });
  // Later than both, so that it wins on each side.
  const row = { ...kept, ...contactColumns(values, Math.max(kept.updatedAt, other.updatedAt) + 1) };
  return fieldsThatDiffer('contacts', row, kept).length > 0 ? row : kept;
}

/** Each contact takes their later edit. Then those who were merged on either side, or only copied, become one. */
export function uniteContacts(
  ours: Contents,
  theirs: Contents,
  sameActivities: Map<string, string>,
  lineFor: LineFor,
): Union<ContactRow> {
  const everyone = [...ours.contacts, ...theirs.contacts];
  const made = [...ours.absorbed, ...theirs.absorbed];
  const copies = findCopiedContacts(ours, theirs, keptIdsOf(everyone, made), sameActivities);
  const keptIds = keptIdsOf(everyone, [...made, ...copies]);
  const idOf = (id: string): string => keptIds.get(id) ?? id;

  const later = laterOfEach(ours.contacts, theirs.contacts);
  const rows = new Map(later);
  const [mergedHere, mergedThere] = [
    byId([...ours.absorbed, ...copies]),
    byId([...theirs.absorbed, ...copies]),
  ];
  const [here, there] = [byId(ours.contacts), byId(theirs.contacts)];
  const merges: Absorbed[] = [];

  for (const other of later.values()) {
    const keptId = idOf(other.id);
    if (keptId === other.id) continue;
    rows.delete(other.id);
    merges.push(absorbedInto(keptId, other));
    // The kept one's later edit already holds the other's details if it was made on a side that had merged them.
    const holdsThem = (side: Map<string, ContactRow>, merged: Map<string, Absorbed>): boolean =>
      side.get(keptId)?.updatedAt === later.get(keptId)!.updatedAt &&
      other.updatedAt <= (merged.get(other.id)?.updatedAt ?? -1);
    if (!holdsThem(here, mergedHere) && !holdsThem(there, mergedThere))
      rows.set(keptId, combined(rows.get(keptId)!, other, lineFor));
  }
  return { rows, idOf, merges };
}
