import { t } from '@lingui/core/macro';
import type { ReactNode } from 'react';
import type { ActivityDraft } from '@/domain/activityDraft';
import { nameKey } from '@/domain/text';
import { useDraft } from '@/toolkit/editor/binding';
import type { Editor } from '@/toolkit/editor/useEditor';
import { Chip, Chips } from '@/ui/Chip';
import { Field } from '@/ui/Field';
import { datingApps } from '@/wording/datingApps';

const MOST_OFFERED = 6;

const commonAnswers = (): string[] => [
  ...datingApps(),
  t({ message: 'Through friends', context: 'how two people met' }),
  t({ message: 'Work', context: 'how two people met' }),
  t({ message: 'Night out', context: 'how two people met' }),
];

/** One tap says how a new person was met: the owner's own answers, then common ones while those are few. */
export function HowMetFields({
  editor,
  answers,
}: {
  editor: Editor<ActivityDraft>;
  answers: string[];
}): ReactNode {
  const people = useDraft(editor, (draft) => draft.people);
  const newPeople = people.filter(({ howMet }) => howMet !== undefined);
  if (newPeople.length === 0) return null;

  const offered = [...answers, ...commonAnswers()]
    .filter((answer, at, all) => all.findIndex((other) => nameKey(other) === nameKey(answer)) === at)
    .slice(0, MOST_OFFERED);
  const set = (id: string, howMet: string): void =>
    editor.change({ people: people.map((person) => (person.id === id ? { ...person, howMet } : person)) });

  return newPeople.map(({ id, name, howMet }) => (
    <Field key={id} label={t`How you met ${name}`}>
      <Chips>
        {offered.map((answer) => (
          <Chip
            key={answer}
            label={answer}
            pressed={answer === howMet}
            onPress={() => set(id, answer === howMet ? '' : answer)}
          />
        ))}
      </Chips>
    </Field>
  ));
}
