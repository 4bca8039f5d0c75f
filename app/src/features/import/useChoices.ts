import { useState } from 'react';
import type { Who } from '@/journal/imports/directory';
import { NO_CHOICES } from '@/transfer/import/chosen';
import type { ActivityEdit, Choices, Item } from '@/transfer/import/chosen';
import type { Preview } from '@/transfer/import/preview';
import { useSteady } from '@/ui/useSteady';

interface Choosing {
  choices: Choices;
  tick(items: Item[], on: boolean): void;
  edit(item: Item, edit: ActivityEdit): void;
  setWho(key: string, who: Who): void;
}

/** What the owner settles in a preview. Each sheet of a workbook, and each file of a zip, has its own. */
export function useChoices({ questions }: Preview): Choosing {
  const [bySheet, setBySheet] = useState<ReadonlyMap<string, Choices>>(new Map());
  const sheet = JSON.stringify(
    questions.flatMap(({ topic, answer }) => (topic === 'file' || topic === 'sheet' ? answer : [])),
  );
  const choices = bySheet.get(sheet) ?? NO_CHOICES;
  const change = (changes: Partial<Choices>): void =>
    setBySheet(new Map(bySheet).set(sheet, { ...choices, ...changes }));
  return {
    choices,
    tick: useSteady((items: Item[], on: boolean) =>
      change({ ticks: new Map([...choices.ticks, ...items.map(({ key }) => [key, on] as const)]) }),
    ),
    // Nobody corrects what they do not want.
    edit: ({ key }, edit) =>
      change({ edits: new Map(choices.edits).set(key, edit), ticks: new Map(choices.ticks).set(key, true) }),
    setWho: (key, who) => change({ people: new Map(choices.people).set(key, who) }),
  };
}
