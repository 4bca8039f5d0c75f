import { t } from '@lingui/core/macro';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { checkTestDraft, draftOf, TEST_DRAFT, withTyped } from '@/domain/clinic/testDraft';
import type { TestDraft } from '@/domain/clinic/testDraft';
import { INFECTIONS } from '@/domain/health';
import type { Test } from '@/domain/records';
import { dayOf } from '@/domain/time';
import { listTests } from '@/journal/health/tests';
import { saveTest } from '@/journal/health/write';
import { randomId } from '@/platform/crypto/random';
import { Field } from '@/ui/Field';
import { Group } from '@/ui/Group';
import { WhenInput } from '@/ui/WhenInput';
import { DraftField, DraftText } from '@/toolkit/editor/binding';
import { EditorPage } from '@/toolkit/editor/EditorPage';
import { useEditor } from '@/toolkit/editor/useEditor';
import { Gone } from '@/toolkit/Loaded';
import { LoadedPage } from '@/toolkit/Page';
import { goBack, routes } from '@/toolkit/routes';
import { useJournalSnapshot } from '@/toolkit/useJournalQuery';
import { infectionName } from '@/wording/health';
import { InfectionsField, OwnInfectionField, ResultsField } from './ResultFields';

interface Props {
  /** Of the test that is edited. A new one has none. */
  id: string | undefined;
  initial: TestDraft;
  tests: Test[];
}

const infectionsOf = (test: Test): string[] => test.results.map(({ infection }) => infection);

function TestEditor({ id, initial, tests }: Props): ReactNode {
  const offered = [...new Set([...INFECTIONS, ...tests.flatMap(infectionsOf)])];
  const known = new Map(offered.map((infection) => [infectionName(infection), infection]));
  const last = tests.find((test) => test.id !== id && test.results.length > 0);
  const editor = useEditor({
    route: routes.testEditor(id),
    initial,
    schema: TEST_DRAFT,
    check: (draft) => checkTestDraft(draft, dayOf(Date.now())),
    save: (draft, journal) => saveTest(journal, { ...draft, results: withTyped(draft, known) }, Date.now()),
    onSaved: goBack,
  });
  const dayLabel = t`Day`;

  return (
    <EditorPage editor={editor} title={id ? t`Edit test` : t`New test`}>
      <Group padded>
        <DraftField editor={editor} name="day">
          {({ problem, ...bound }) => (
            <Field label={dayLabel} problem={problem}>
              <WhenInput mode="date" label={dayLabel} wrong={Boolean(problem)} {...bound} />
            </Field>
          )}
        </DraftField>
        <InfectionsField editor={editor} offered={offered} lastTime={last ? infectionsOf(last) : []} />
        <OwnInfectionField editor={editor} known={known} />
      </Group>
      <ResultsField editor={editor} />
      <Group padded>
        <DraftText editor={editor} name="note" label={t`Note`} multiline />
      </Group>
    </EditorPage>
  );
}

export function TestEditorScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const query = useJournalSnapshot(async (reader, now) => {
    const tests = await listTests(reader);
    const test = id
      ? tests.find((stored) => stored.id === id)
      : { id: randomId(), day: dayOf(now), results: [], note: '' };
    return test ? { tests, initial: draftOf(test) } : null;
  });
  return (
    <LoadedPage query={query}>
      {(loaded) =>
        loaded ? <TestEditor id={id} {...loaded} /> : <Gone draftRoute={routes.testEditor(id)} />
      }
    </LoadedPage>
  );
}
