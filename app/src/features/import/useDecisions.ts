import { useState } from 'react';
import type { Who } from '@/journal/imports/directory';
import { NO_DECISIONS } from '@/transfer/import/chosen';
import type { ActivityEdit, Decisions, Item } from '@/transfer/import/chosen';
import type { Preview } from '@/transfer/import/preview';
import { useSteady } from '@/ui/useSteady';

interface Deciding {
  decisions: Decisions;
  tick(items: Item[], on: boolean): void;
  edit(item: Item, edit: ActivityEdit): void;
  setWho(key: string, who: Who): void;
}

/** What the owner settles in a preview. Each sheet of a workbook, and each file of a zip, has its own. */
export function useDecisions({ questions }: Preview): Deciding {
  const [bySheet, setBySheet] = useState<ReadonlyMap<string, Decisions>>(new Map());
  const sheet = JSON.stringify(
    questions.flatMap(({ topic, answer }) => (topic === 'file' || topic === 'sheet' ? answer : [])),
  );
  const decisions = bySheet.get(sheet) ?? NO_DECISIONS;
  const change = (changes: Partial<Decisions>): void =>
    setBySheet(new Map(bySheet).set(sheet, { ...decisions, ...changes }));
  return {
    decisions,
    tick: useSteady((items: Item[], on: boolean) =>
      change({ ticks: new Map([...decisions.ticks, ...items.map(({ key }) => [key, on] as const)]) }),
    ),
    // Correcting an item also ticks it.
    edit: ({ key }, edit) =>
      change({
        edits: new Map(decisions.edits).set(key, edit),
        ticks: new Map(decisions.ticks).set(key, true),
      }),
    setWho: (key, who) => change({ people: new Map(decisions.people).set(key, who) }),
  };
}
