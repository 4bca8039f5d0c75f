import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KIND_NAMES } from '@/domain/activity';
import { KINDS } from '@/domain/records';
import type { Kind, Person, Tag } from '@/domain/records';
import { countOf } from '@/domain/text';
import { listTags } from '@/journal/activities/suggestions';
import { Chip, Dot } from '@/ui/Chip';
import { ChoiceRow } from '@/ui/Row';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { Input } from '@/ui/TextField';
import { space } from '@/ui/tokens';
import { Avatar } from '../people/Avatar';
import { useJournalQuery } from '../shell/useJournalQuery';
import { KindDot } from './kinds';
import { distinction, peopleMatching, usePersonChoices } from './personChoices';

interface Choice {
  id: string;
  name: string;
  detail?: string;
  leading: ReactNode;
}

interface FilterProps<Id extends string = string> {
  value: Id | undefined;
  onChange: (value: Id | undefined) => void;
}

interface ChoicesProps extends FilterProps {
  /** The name of the choice that filters nothing. */
  any: string;
  choicesFor: (typed: string) => Choice[];
  findable?: boolean;
}

const MOST_SHOWN = 40;

function Choices({ any, choicesFor, findable, value, onChange }: ChoicesProps): ReactNode {
  const [typed, setTyped] = useState('');
  const choices = choicesFor(typed);
  const hidden = findable ? choices.length - MOST_SHOWN : 0;
  return (
    <>
      {findable && (
        <Input label="Find by name" placeholder="Find by name" value={typed} onChangeText={setTyped} />
      )}
      <View role="group" style={{ marginHorizontal: -space.lg }}>
        <ChoiceRow role="radio" title={any} checked={!value} onPress={() => onChange(undefined)} />
        {(hidden > 0 ? choices.slice(0, MOST_SHOWN) : choices).map(({ id, name, ...rest }) => (
          <ChoiceRow
            key={id}
            role="radio"
            title={name}
            {...rest}
            checked={id === value}
            onPress={() => onChange(id)}
          />
        ))}
      </View>
      {hidden > 0 && (
        <Text variant="caption" color="muted">
          {`Type a name to find the other ${countOf(hidden, 'person', 'people')}.`}
        </Text>
      )}
    </>
  );
}

interface FilterChipProps extends ChoicesProps {
  title: string;
  chosen: string | undefined;
  open: boolean;
  setOpen: (open: boolean) => void;
}

function FilterChip({ title, chosen, open, setOpen, onChange, ...choices }: FilterChipProps): ReactNode {
  return (
    <>
      <Chip
        label={chosen ?? title}
        aria-label={chosen ? `${title}: ${chosen}` : `Filter by ${title.toLowerCase()}`}
        icon={ChevronDown}
        pressed={Boolean(choices.value)}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet
          title={`Filter by ${title.toLowerCase()}`}
          tall={choices.findable}
          onClose={() => setOpen(false)}
        >
          <Choices
            {...choices}
            onChange={(value) => {
              setOpen(false);
              onChange(value);
            }}
          />
        </Sheet>
      )}
    </>
  );
}

const nameIn = (records: (Person | Tag)[], id: string | undefined): string | undefined =>
  records.find((record) => record.id === id)?.name;

export function PersonFilter(props: FilterProps): ReactNode {
  const [open, setOpen] = useState(false);
  const people = usePersonChoices(open || Boolean(props.value)).data ?? [];
  return (
    <FilterChip
      {...{ ...props, open, setOpen }}
      title="Person"
      any="Anyone"
      chosen={nameIn(people, props.value)}
      findable
      choicesFor={(typed) =>
        peopleMatching(people, typed).map((person) => ({
          id: person.id,
          name: person.name,
          detail: distinction(person),
          leading: <Avatar person={person} size={28} />,
        }))
      }
    />
  );
}

export function TagFilter(props: FilterProps): ReactNode {
  const [open, setOpen] = useState(false);
  const tags =
    useJournalQuery(['tags by use'], listTags, { enabled: open || Boolean(props.value) }).data ?? [];
  return (
    <FilterChip
      {...{ ...props, open, setOpen }}
      title="Tag"
      any="Any tag"
      chosen={nameIn(tags, props.value)}
      choicesFor={() =>
        tags.map(({ id, name, color }) => ({ id, name, leading: <Dot color={color} size={10} /> }))
      }
    />
  );
}

export function KindFilter({ value, onChange }: FilterProps<Kind>): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <FilterChip
      {...{ value, open, setOpen }}
      onChange={(kind) => onChange(kind as Kind | undefined)}
      title="Type"
      any="Any type"
      chosen={value && KIND_NAMES[value]}
      choicesFor={() =>
        KINDS.map((kind) => ({ id: kind, name: KIND_NAMES[kind], leading: <KindDot kind={kind} /> }))
      }
    />
  );
}
