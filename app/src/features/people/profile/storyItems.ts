import { monthOf } from '@/domain/calendar';
import type { Month } from '@/domain/calendar';
import type { Note } from '@/domain/records';
import type { Story } from '@/journal/contacts/story';

/** `index` is the activity's place among the story's entries. */
type Happening = { type: 'activity'; index: number; position: number } | { type: 'note'; note: Note };

export type StoryItem = { id: string } & (
  { type: 'heading'; month: Month | null } | (Happening & { first: boolean; last: boolean })
);

/** Plans, then activities and notes as one run, newest first, under their months. A day's notes stand above its activities. */
export function storyItems({ entries, notes }: Story): StoryItem[] {
  const run: (Happening & { id: string; month: Month | null })[] = [];
  let next = 0;
  function addNotesSince(day: string): void {
    for (let note = notes[next]; note && note.day >= day; note = notes[++next]) {
      run.push({ type: 'note', id: note.id, note, month: monthOf(note.day) });
    }
  }
  entries.forEach(({ position, day }, index) => {
    if (day) addNotesSince(day);
    run.push({ type: 'activity', id: String(position), index, position, month: day && monthOf(day) });
  });
  addNotesSince('');

  return run.flatMap(({ month, ...happening }, at): StoryItem[] => {
    const row = { ...happening, first: run[at - 1]?.month !== month, last: run[at + 1]?.month !== month };
    return row.first ? [{ type: 'heading', id: `month ${month}`, month }, row] : [row];
  });
}
