import { t } from '@lingui/core/macro';
import ChevronDown from 'lucide/dist/esm/icons/chevron-down.mjs';
import User from 'lucide/dist/esm/icons/user.mjs';
import { useState } from 'react';
import type { ReactNode } from 'react';
import type { Kind } from '@/domain/records';
import { JUST_ME } from '@/journal/activities/filter';
import { listTags } from '@/journal/activities/suggestions';
import type { PersonChoice } from '@/journal/activities/suggestions';
import { Dot } from '@/ui/Chip';
import { Box } from '@/ui/elements';
import { Icon } from '@/ui/Icon';
import { MenuChip } from '@/ui/MenuChip';
import type { MenuOption } from '@/ui/MenuChip';
import { Avatar } from '../person/Avatar';
import { useDiscreet } from '@/toolkit/useJournal';
import { useJournalQuery } from '@/toolkit/useJournalQuery';
import { justMe, kindName } from '@/wording/activities';
import { KindDot } from './kinds';
import { useFollowedId } from './useFollowedId';
import { distinction } from '../person/distinction';
import { peopleMatching, usePersonChoices } from '../person/personChoices';

interface FilterProps<Id = string> {
  value: Id | undefined;
  onChange: (value: Id | undefined) => void;
}

const personOptions = (people: PersonChoice[], discreet: boolean): MenuOption<string | undefined>[] => [
  { value: undefined, label: t`Anyone` },
  { value: JUST_ME, label: justMe(), leading: <Icon shape={User} size={28} color="muted" /> },
  ...people.map((person) => ({
    value: person.id,
    label: person.name,
    detail: distinction(person),
    leading: <Avatar person={person} size={28} photo={!discreet} />,
  })),
];

export function PersonFilter(props: FilterProps): ReactNode {
  const [opened, setOpened] = useState(false);
  const discreet = useDiscreet();
  const contactId = props.value === JUST_ME ? undefined : props.value;
  const people = usePersonChoices(opened || Boolean(contactId)).data ?? [];
  useFollowedId('contacts', contactId, props.onChange);
  return (
    <MenuChip
      {...props}
      title={t`Filter by person`}
      label={t`Person`}
      icon={ChevronDown}
      options={personOptions(
        people.filter(({ id }) => id === contactId),
        discreet,
      )}
      find={(typed) => personOptions(peopleMatching(people, typed), discreet)}
      onOpen={() => setOpened(true)}
    />
  );
}

export function TagFilter(props: FilterProps): ReactNode {
  const [opened, setOpened] = useState(false);
  const query = useJournalQuery(listTags, [], { enabled: opened || Boolean(props.value) });
  useFollowedId('tags', props.value, props.onChange);
  return (
    <MenuChip
      {...props}
      title={t`Filter by tag`}
      label={t`Tag`}
      icon={ChevronDown}
      options={[
        { value: undefined, label: t`Any tag` },
        ...(query.data ?? []).map(({ id, name, color }) => ({
          value: id,
          label: name,
          leading: <Dot color={color} size={10} />,
        })),
      ]}
      onOpen={() => setOpened(true)}
    />
  );
}

/** Date and Sex each include a date with sex. */
const KIND_CHOICES: { kinds: Kind[]; label: () => string }[] = [
  { kinds: ['date', 'both'], label: () => kindName('date') },
  { kinds: ['sex', 'both'], label: () => kindName('sex') },
  { kinds: ['both'], label: () => kindName('both') },
  { kinds: ['date'], label: () => t`Date without sex` },
  { kinds: ['sex'], label: () => t`Sex without a date` },
];

export function KindFilter(props: FilterProps<readonly Kind[]>): ReactNode {
  const options = KIND_CHOICES.map(({ kinds, label }) => ({
    value: kinds,
    label: label(),
    leading: (
      <Box style={SHAPES}>
        {kinds.map((kind) => (
          <KindDot key={kind} kind={kind} />
        ))}
      </Box>
    ),
  }));
  return (
    <MenuChip
      {...props}
      title={t`Filter by type`}
      label={t({ message: 'Type', context: 'kind of activity' })}
      icon={ChevronDown}
      options={[{ value: undefined, label: t`Any type` }, ...options]}
    />
  );
}

const SHAPES = { width: 26, flexDirection: 'row', alignItems: 'center', gap: 4 } as const;
