import { t } from '@lingui/core/macro';
import Circle from 'lucide/dist/esm/icons/circle.mjs';
import History from 'lucide/dist/esm/icons/rotate-ccw-clock.mjs';
import Plus from 'lucide/dist/esm/icons/plus.mjs';
import type { ReactNode } from 'react';
import { checkTypedName } from '@/domain/checks';
import { withInfection, withTyped } from '@/domain/clinic/testDraft';
import type { TestDraft } from '@/domain/clinic/testDraft';
import { TEST_RESULTS } from '@/domain/records';
import type { Test, TestResult } from '@/domain/records';
import { Button } from '@/ui/Button';
import { Chip, Chips } from '@/ui/Chip';
import { Field } from '@/ui/Field';
import { Group } from '@/ui/Group';
import { Segmented } from '@/ui/Segmented';
import { Input } from '@/ui/TextField';
import { useDraftField } from '@/toolkit/editor/binding';
import type { Editor } from '@/toolkit/editor/useEditor';
import { infectionName, resultName } from '@/wording/health';
import { say } from '@/wording/problems';

interface Props {
  editor: Editor<TestDraft>;
}

export function InfectionsField({
  editor,
  offered,
  lastTime,
}: Props & { offered: string[]; lastTime: string[] }): ReactNode {
  const { value: results, onChange } = useDraftField(editor, 'results');
  const chosen = results.map(({ infection }) => infection);
  const toggle = (name: string): void =>
    onChange(
      chosen.includes(name)
        ? results.filter(({ infection }) => infection !== name)
        : withInfection(results, name),
    );
  return (
    <Field label={t`Tested for`}>
      <Chips>
        {[...new Set([...offered, ...chosen])].map((infection) => (
          <Chip
            key={infection}
            label={infectionName(infection)}
            // Not a plus, which before “HIV” reads as a result.
            icon={Circle}
            pressed={chosen.includes(infection)}
            onPress={() => toggle(infection)}
          />
        ))}
        {lastTime.some((infection) => !chosen.includes(infection)) && (
          <Chip
            label={t`Same as last time`}
            icon={History}
            onPress={() => onChange(lastTime.reduce(withInfection, results))}
          />
        )}
      </Chips>
    </Field>
  );
}

export function OwnInfectionField({ editor, known }: Props & { known: Map<string, string> }): ReactNode {
  const { value, onChange } = useDraftField(editor, 'typed');
  const name = value.trim();
  const problem = name ? say(checkTypedName(name)) : undefined;
  const label = t({ message: 'Something else', comment: 'Another infection that was tested for' });
  function add(): void {
    if (!problem) editor.change({ results: withTyped(editor.draft(), known), typed: '' });
  }
  return (
    <Field label={label} problem={problem}>
      <Input
        label={label}
        returnKeyType="done"
        wrong={Boolean(problem)}
        value={value}
        onChangeText={onChange}
        onSubmitEditing={add}
      />
      {name && !problem ? (
        <Chips>
          <Chip label={t`Add “${name}”`} icon={Plus} onPress={add} />
        </Chips>
      ) : null}
    </Field>
  );
}

export function ResultsField({ editor }: Props): ReactNode {
  const { value: results, onChange } = useDraftField(editor, 'results');
  if (results.length === 0) return null;
  const options = TEST_RESULTS.map((value) => ({ value, label: resultName(value) }));
  const waiting = results.filter(({ result }) => result === 'waiting');
  const set = (changed: Test['results'], result: TestResult): void =>
    onChange(results.map((given) => (changed.includes(given) ? { ...given, result } : given)));

  return (
    <Group title={t`Results`} padded>
      {results.map((given) => {
        const label = infectionName(given.infection);
        return (
          <Field key={given.infection} label={label}>
            <Segmented
              label={label}
              options={options}
              value={given.result}
              onChange={(result) => set([given], result)}
            />
          </Field>
        );
      })}
      {waiting.length > 1 && (
        <Button
          look="secondary"
          label={waiting.length === results.length ? t`All were negative` : t`The rest were negative`}
          onPress={() => set(waiting, 'negative')}
        />
      )}
    </Group>
  );
}
