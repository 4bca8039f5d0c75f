import type { ListedPerson } from './people';
import { dialable } from './contactLinks';
import type { ContactValues, Person } from './records';
import { fold, nameKey } from './text';

type Detail = Exclude<keyof ContactValues, 'status' | 'notes'>;

const LABELS: Record<Detail, string> = {
  name: 'Also entered as',
  nickname: 'Other nickname',
  phone: 'Other phone',
  email: 'Other e-mail',
  birthday: 'Other birthday',
  howMet: 'Also met',
};

/** Whether the first value already says all that the second does. */
function covers(detail: Detail, first: string, second: string): boolean {
  if (detail === 'phone') return dialable(first) === dialable(second);
  if (detail === 'birthday') return first === second || `-${first.slice(-6)}` === second;
  return nameKey(first) === nameKey(second);
}

/** One person from two entries. Where they differ, the kept one's value stays and the other goes into the notes. */
export function mergeContactValues(kept: ContactValues, other: ContactValues): ContactValues {
  const merged = { ...kept };
  const lines: string[] = [];
  for (const detail of Object.keys(LABELS) as Detail[]) {
    const [ours, theirs] = [kept[detail], other[detail]];
    if (!theirs || (ours && covers(detail, ours, theirs))) continue;
    if (!ours || covers(detail, theirs, ours)) merged[detail] = theirs;
    else lines.push(`${LABELS[detail]}: ${theirs}`);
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
