import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import type { ReactNode } from 'react';
import type { Contact } from '@/domain/records';
import { countOf } from '@/domain/text';
import { LEFT_OUT, NEW_CONTACT, type PeopleChoices } from '@/journal/imports/add';
import { Choices } from '@/ui/Choices';
import { Group } from '@/ui/Group';
import { ChoiceRow, Row } from '@/ui/Row';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import type { Mention } from './selection';
import { ShortGroup } from './ShortGroup';

interface Props {
  mentions: Mention[];
  choices: PeopleChoices;
  onChoose: (key: string, choice: string | undefined) => void;
  /** Goes under the questions, which must come first to be seen. */
  children?: ReactNode;
}

function optionFor(
  { id, name, nickname, howMet, phone, email }: Contact,
  index: number,
): { value: string; label: string; detail: string } {
  const [mark = String(index + 1), ...rest] = [nickname, howMet, phone, email].filter(Boolean);
  return { value: id, label: `${name} (${mark})`, detail: rest.join(' · ') };
}

/** Which names match a contact and which are new. A name that several contacts share is a question. */
export function NamesInFile({ mentions, choices, onChoose, children }: Props): ReactNode {
  return (
    <>
      {mentions
        .filter(({ namesakes }) => namesakes.length > 1)
        .map(({ key, name, namesakes }) => (
          <Choices
            key={key}
            question={`${namesakes.length} contacts are called ${name}. Which one is in this file?`}
            options={[
              ...namesakes.map(optionFor),
              { value: NEW_CONTACT, label: `Another ${name}` },
              { value: LEFT_OUT, label: `Leave ${name} out` },
            ]}
            value={choices.get(key)}
            onChange={(choice) => onChoose(key, choice)}
          />
        ))}
      {children}
      <ShortGroup
        title="People"
        what="people"
        first={4}
        items={mentions.filter(({ namesakes }) => namesakes.length < 2)}
      >
        {({ key, name, count, namesakes }) => {
          const isLeftOut = choices.get(key) === LEFT_OUT;
          const match = namesakes.length > 0 ? 'Matches your contact' : 'New contact';
          return (
            <ChoiceRow
              key={key}
              role="checkbox"
              title={name}
              detail={`${isLeftOut ? 'Left out of' : `${match} ·`} ${countOf(count, 'activity', 'activities')}`}
              checked={!isLeftOut}
              onPress={() => onChoose(key, isLeftOut ? undefined : LEFT_OUT)}
            />
          );
        }}
      </ShortGroup>
    </>
  );
}

/** The same behind a row of one height, so that ticking an event never moves the list under the thumb. */
export function NamesInEvents({ children, ...props }: Props): ReactNode {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      {children}
      <Group>
        <Row
          title="People in the titles"
          value={String(props.mentions.length)}
          icon={Users}
          onPress={() => setOpen(true)}
        />
      </Group>
      {isOpen && (
        <Sheet title="People in the titles" onClose={() => setOpen(false)}>
          <Text color="muted">
            A ticked event such as “Dinner with Sam” is added with Sam on it, unless you untick the name here.
          </Text>
          <NamesInFile {...props} />
        </Sheet>
      )}
    </>
  );
}
