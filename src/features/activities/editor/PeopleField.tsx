import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import type { ActivityDraft } from '@/domain/activityDraft';
import { checkName } from '@/domain/checks';
import type { Person } from '@/domain/records';
import { nameKey } from '@/domain/text';
import type { PersonChoice } from '@/journal/activities/suggestions';
import { randomId } from '@/platform/crypto/random';
import { Chip, Chips } from '@/ui/Chip';
import { Field } from '@/ui/Field';
import { Input } from '@/ui/TextField';
import { Avatar } from '../../people/Avatar';
import type { Editor } from '../../shell/useEditor';
import { distinction, peopleMatching, usePersonChoices } from '../personChoices';

const MOST_MATCHES = 8;

export function PeopleField({
  editor,
  recent,
}: {
  editor: Editor<ActivityDraft>;
  recent: PersonChoice[];
}): ReactNode {
  const { people, typedName } = editor.draft;
  const name = typedName.trim();
  const isRecent = ({ id }: Person): boolean => recent.some((person) => person.id === id);
  const isChosen = ({ id }: Person): boolean => people.some((person) => person.id === id);
  const everyone = usePersonChoices(name !== '' || !people.every(isRecent)).data;
  const known = everyone ?? recent;

  const matches = name ? peopleMatching(known, name) : [];
  const namesakes = matches.filter((person) => nameKey(person.name) === nameKey(name));
  const nameProblem = name ? checkName(name) : undefined;
  const offered: Person[] = name ? [...new Set([...namesakes, ...matches.slice(0, MOST_MATCHES)])] : recent;
  const shown = [...offered, ...people.filter(({ id }) => !offered.some((person) => person.id === id))];

  function choose({ id, name: chosenName }: Person): void {
    editor.change({
      people: [...people.filter((person) => person.id !== id), { id, name: chosenName }],
      typedName: '',
    });
  }

  function submit(): void {
    if (!name || nameProblem || !everyone) return;
    if (namesakes.length === 0) choose({ id: randomId(), name });
    else if (namesakes.length === 1) choose(namesakes[0]!);
  }

  return (
    <Field
      label="With"
      problem={nameProblem ?? editor.problems.people}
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
        wrong={Boolean(nameProblem ?? editor.problems.people)}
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
              leading={<Avatar person={person} size={22} />}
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
      </Chips>
    </Field>
  );
}
