import { t } from '@lingui/core/macro';
import Plus from 'lucide/dist/esm/icons/plus.mjs';
import X from 'lucide/dist/esm/icons/x.mjs';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { checkTypedName } from '@/domain/checks';
import type { Named } from '@/domain/imported';
import { calledBy, personKey } from '@/journal/imports/directory';
import type { Directory } from '@/journal/imports/directory';
import { say } from '@/wording/problems';
import { Chip, Chips } from '@/ui/Chip';
import { Field } from '@/ui/Field';
import { Input } from '@/ui/TextField';
import { contactOption, contactsMatching } from './contactChoices';

interface Props {
  people: Named[];
  directory: Directory;
  onChange: (people: Named[]) => void;
}

/** The people of one row or event, which a title or a cell may have got wrong. */
export function PeopleField({ people, directory, onChange }: Props): ReactNode {
  const [text, setText] = useState('');
  const typed = text.trim();
  const problem = typed ? checkTypedName(typed) : undefined;
  function add(person: Named): void {
    setText('');
    onChange([...people.filter((other) => personKey(other) !== personKey(person)), person]);
  }
  const contacts = typed ? contactsMatching(directory, typed) : [];
  return (
    <Field label={t`People`} problem={say(problem)}>
      <Chips>
        {people.map((person) => {
          const { name } = person;
          return (
            <Chip
              key={personKey(person)}
              label={name}
              aria-label={t`Remove ${name}`}
              icon={X}
              onPress={() => onChange(people.filter((other) => other !== person))}
            />
          );
        })}
      </Chips>
      <Input
        label={t`Add a person`}
        placeholder={t`Add a person`}
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => typed && !problem && add({ name: typed })}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <Chips>
        {contacts.map((contact) => (
          <Chip
            key={contact.id}
            label={contactOption(directory, contact).label}
            icon={Plus}
            onPress={() => add({ id: contact.id, name: contact.name })}
          />
        ))}
        {typed && !problem && calledBy(directory, typed).length === 0 ? (
          <Chip label={t`New contact, as ${typed}`} icon={Plus} onPress={() => add({ name: typed })} />
        ) : null}
      </Chips>
    </Field>
  );
}
