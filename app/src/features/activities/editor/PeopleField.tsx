import Repeat from 'lucide-react-native/icons/repeat';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { namesOf } from '@/domain/activity';
import { againLike } from '@/domain/activityDraft';
import type { ActivityDraft } from '@/domain/activityDraft';
import { checkName } from '@/domain/checks';
import type { Activity, Person } from '@/domain/records';
import { nameKey } from '@/domain/text';
import type { PersonChoice } from '@/journal/activities/suggestions';
import { randomId } from '@/platform/crypto/random';
import { Chip, Chips } from '@/ui/Chip';
import { Field } from '@/ui/Field';
import { Input } from '@/ui/TextField';
import { Avatar } from '@/parts/person/Avatar';
import { useDraftField } from '@/toolkit/editor/binding';
import type { Editor } from '@/toolkit/editor/useEditor';
import { distinction, peopleMatching, usePersonChoices } from '@/parts/person/personChoices';
import { say } from '@/wording/problems';

const MOST_MATCHES = 8;

interface Props {
  editor: Editor<ActivityDraft>;
  recent: PersonChoice[];
  /** The activity that one tap repeats. */
  last: Activity | null;
}

export function PeopleField({ editor, recent, last }: Props): ReactNode {
  const { value: people, problem } = useDraftField(editor, 'people');
  const typedName = useDraftField(editor, 'typedName').value;
  const name = typedName.trim();
  const isRecent = ({ id }: Person): boolean => recent.some((person) => person.id === id);
  const isChosen = ({ id }: Person): boolean => people.some((person) => person.id === id);
  const isNamesake = (person: Person): boolean => nameKey(person.name) === nameKey(name);
  const needsEveryone = name !== '' || !people.every(isRecent);
  const choices = usePersonChoices(needsEveryone && !editor.hasLeft());
  // What an earlier editor read lacks whoever was added since, and Return would add them a second time.
  const everyone = needsEveryone && !choices.isStale ? choices.data : undefined;
  const known = everyone ?? recent;

  const matches = name ? peopleMatching(known, name) : [];
  const namesakes = matches.filter(isNamesake);
  const nameProblem = name ? checkName(name) : undefined;
  const offered: Person[] = name ? [...new Set([...namesakes, ...matches.slice(0, MOST_MATCHES)])] : recent;
  const shown = [...offered, ...people.filter(({ id }) => !offered.some((person) => person.id === id))];

  function choose({ id, name: chosenName }: Person): void {
    editor.change({
      people: [...people.filter((person) => person.id !== id), { id, name: chosenName }],
      typedName: '',
    });
  }

  async function submit(): Promise<void> {
    if (!name || nameProblem) return;
    // Return may be pressed before the contacts have been read.
    const all = everyone ?? (await choices.refetch()).data;
    const same = all?.filter(isNamesake);
    if (same && same.length <= 1) choose(same[0] ?? { id: randomId(), name });
  }

  return (
    <Field
      label="With"
      problem={say(nameProblem) ?? problem}
      hint={namesakes[0] && `You already have a contact named ${namesakes[0].name}.`}
    >
      <Input
        label="Find or add a person"
        placeholder={
          recent.length > 0 ? 'Find someone, or add a new contact' : 'Type a name to add a new contact'
        }
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        wrong={Boolean(say(nameProblem) ?? problem)}
        value={typedName}
        onChangeText={(text) => editor.change({ typedName: text })}
        onSubmitEditing={submit}
      />
      <Chips>
        {shown.map((person) => {
          const choice = known.find(({ id }) => id === person.id);
          return (
            <Chip
              key={person.id}
              label={person.name}
              detail={choice ? distinction(choice) : everyone && 'new'}
              leading={<Avatar person={person} size={24} />}
              pressed={isChosen(person)}
              onPress={() =>
                isChosen(person)
                  ? editor.change({ people: people.filter(({ id }) => id !== person.id) })
                  : choose(person)
              }
            />
          );
        })}
        {name && !nameProblem ? (
          <Chip
            label={`New contact “${name}”`}
            icon={UserPlus}
            onPress={() => choose({ id: randomId(), name })}
          />
        ) : null}
        {last && !name ? (
          <Chip
            label={`Again with ${namesOf(last.people)}`}
            icon={Repeat}
            onPress={() => editor.change(againLike(last))}
          />
        ) : null}
      </Chips>
    </Field>
  );
}
