import type { ListedPerson } from './people';
import { dialable } from './contactLinks';
import { CONTACT } from './records';
import type { ContactValues, Person, Status } from './records';
import { fold, nameKey } from './text';

export type Detail = Exclude<keyof ContactValues, 'status' | 'notes'>;

const DETAILS = Object.keys(CONTACT).filter((name) => name !== 'status' && name !== 'notes') as Detail[];

export interface MergeChoices {
  status: Status;
  /** The line of the notes that keeps a value which the merged contact has no room for. */
  lineFor(detail: Detail, value: string): string;
}

/** Whether the first value already says all that the second does. */
function covers(detail: Detail, first: string, second: string): boolean {
  if (detail === 'phone') return dialable(first) === dialable(second);
  if (detail === 'birthday') return first === second || `-${first.slice(-6)}` === second;
  return nameKey(first) === nameKey(second);
}

/** One person from two entries. Where they differ, the kept one's value stays and the other goes into the notes. */
export function mergeContactValues(
  kept: ContactValues,
  other: ContactValues,
  { status, lineFor }: MergeChoices,
): ContactValues {
  const merged = { ...kept, status };
  const lines: string[] = [];
  for (const detail of DETAILS) {
    const [ours, theirs] = [kept[detail], other[detail]];
    if (!theirs || (ours && covers(detail, ours, theirs))) continue;
    if (!ours || covers(detail, theirs, ours)) merged[detail] = theirs;
    else lines.push(lineFor(detail, theirs));
  }
  const notes = new Set([kept.notes, other.notes, lines.join('\n')]);
  return { ...merged, notes: [...notes].filter((text) => text.trim()).join('\n\n') };
}

/** The others whose name or nickname holds what was typed, and first those whose name starts like this one's. */
export function likelyDuplicates(
  person: Person,
  everyone: readonly ListedPerson[],
  typed: string,
): ListedPerson[] {
  const wanted = fold(typed).trim();
  const start = fold(person.name).slice(0, 3);
  const others = everyone.filter(
    ({ id, name, nickname }) => id !== person.id && fold(`${name} ${nickname}`).includes(wanted),
  );
  const alike = new Set(others.filter(({ name }) => fold(name).startsWith(start)));
  return [...alike, ...others.filter((other) => !alike.has(other))];
}
