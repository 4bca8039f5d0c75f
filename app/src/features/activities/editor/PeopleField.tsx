import { t } from '@lingui/core/macro';
import type { QueryClient } from '@tanstack/react-query';
import UserPlus from 'lucide/dist/esm/icons/user-plus.mjs';
import { useCallback, useMemo } from 'react';
import type { ReactNode } from 'react';
import { withPeople } from '@/domain/activityChanges';
import type { ActivityDraft } from '@/domain/activityDraft';
import { checkTypedName } from '@/domain/checks';
import type { Activity, Person } from '@/domain/records';
import { nameKey } from '@/domain/text';
import { findPersonChoices, matchPeople } from '@/journal/activities/suggestions';
import type { PersonChoice, Suggestions } from '@/journal/activities/suggestions';
import type { Reader } from '@/journal/store/access';
import { distinction } from '@/parts/person/distinction';
import { loadCovers } from '@/parts/person/usePhoto';
import { randomId } from '@/platform/crypto/random';
import { useDraftField } from '@/toolkit/editor/binding';
import type { Editor } from '@/toolkit/editor/useEditor';
import { useJournal } from '@/toolkit/useJournal';
import { useJournalLookup } from '@/toolkit/useJournalQuery';
import { Chip, Chips } from '@/ui/Chip';
import { Field } from '@/ui/Field';
import { Text } from '@/ui/Text';
import { Input } from '@/ui/TextField';
import { say } from '@/wording/problems';
import { AgainChip } from './AgainChip';
import { PersonChip, UnnamedChips } from './personChips';

type Chosen = ActivityDraft['people'][number];

const isNew = (person: Chosen): boolean => person.howMet !== undefined;

const has = (people: readonly Person[], { id }: Person): boolean => people.some((person) => person.id === id);

async function readMatches(
  reader: Reader,
  name: string,
  _: number,
  cache: QueryClient,
): Promise<PersonChoice[]> {
  const matches = await matchPeople(reader, name);
  await loadCovers(reader, cache, matches);
  return matches;
}

interface Props {
  editor: Editor<ActivityDraft>;
  suggestions: Suggestions;
  stored: Activity | null;
}

export function PeopleField({
  editor,
  suggestions: { people: recent, repeatable },
  stored,
}: Props): ReactNode {
  const journal = useJournal();
  const { value: people, problem } = useDraftField(editor, 'people');
  const typed = useDraftField(editor, 'typedName');
  const name = typed.value.trim();
  const nameProblem = name ? say(checkTypedName(name)) : undefined;
  const isNamesake = (person: Person): boolean => nameKey(person.name) === nameKey(name);

  const found = useJournalLookup(readMatches, [name], name !== '').data;
  const otherIds = people.filter((person) => !isNew(person) && !has(recent, person)).map(({ id }) => id);
  const others = useJournalLookup(findPersonChoices, [otherIds], otherIds.length > 0).data;
  // The recent ones stay until the first matches are read, so that the form does not jump twice.
  const offered = (name && found) || recent;
  const shown = [...offered, ...people.filter((person) => !has(offered, person))];

  function detailOf(person: Person): string | undefined {
    const choice = [...offered, ...recent, ...(others ?? [])].find(({ id }) => id === person.id);
    if (choice) return distinction(choice);
    return isNew(person)
      ? t({ message: 'new', comment: 'After the name of a contact who is not saved yet' })
      : undefined;
  }

  const choose = useCallback(
    (person: Chosen) => editor.change({ ...withPeople(editor.draft(), [person]), typedName: '' }),
    [editor],
  );
  const toggle = useCallback(
    (person: Person) => {
      const draft = editor.draft();
      // With a name typed, a tap says who that is.
      if (!has(draft.people, person) || nameKey(draft.typedName) === nameKey(person.name)) {
        choose({ id: person.id, name: person.name });
      } else editor.change({ people: draft.people.filter(({ id }) => id !== person.id) });
    },
    [editor, choose],
  );
  const addNew = (): void => choose({ id: randomId(), name, howMet: '' });

  async function submit(): Promise<void> {
    if (!name || nameProblem) return;
    // Return may be pressed before the matches have been read. If they cannot be, the chips still serve.
    const contacts = await matchPeople(journal, name).catch(() => null);
    if (!contacts || editor.draft().typedName.trim() !== name) return;
    const same = [...contacts, ...editor.draft().people.filter((person) => !has(contacts, person))].filter(
      isNamesake,
    );
    if (same.length === 0) addNew();
    else if (same.length === 1) toggle(same[0]!);
  }

  function warn(): string | undefined {
    const namesake = name && shown.find(isNamesake);
    if (!namesake) return undefined;
    const taken = namesake.name;
    return has(people, namesake)
      ? t`${taken} is on this activity already.`
      : t`You already have a contact named ${taken}.`;
  }

  const warning = warn();

  const standing = useMemo(
    () => (
      <>
        <UnnamedChips editor={editor} deletedPeople={stored?.deletedPeople ?? []} />
        {!stored && repeatable.latest.length > 0 && <AgainChip editor={editor} repeatable={repeatable} />}
      </>
    ),
    [editor, repeatable, stored],
  );

  return (
    <Field
      label={t({ message: 'With', comment: 'Above the people of an activity' })}
      problem={nameProblem ?? problem}
    >
      <Input
        label={t`Find or add a person`}
        placeholder={
          recent.length > 0 ? t`Find someone, or add a new contact` : t`Type a name to add a new contact`
        }
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        wrong={Boolean(nameProblem ?? problem)}
        value={typed.value}
        onChangeText={typed.onChange}
        onSubmitEditing={submit}
      />
      <Chips>
        {shown.map((person) => (
          <PersonChip
            key={person.id}
            person={person}
            detail={detailOf(person)}
            pressed={has(people, person)}
            onPress={toggle}
          />
        ))}
        {!name && standing}
        {name && !nameProblem ? (
          <Chip label={t`New contact “${name}”`} icon={UserPlus} onPress={addNew} />
        ) : null}
      </Chips>
      {warning ? (
        <Text variant="caption" color="muted" aria-live="polite">
          {warning}
        </Text>
      ) : null}
    </Field>
  );
}
