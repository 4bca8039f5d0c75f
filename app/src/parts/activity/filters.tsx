import { t } from '@lingui/core/macro';
import type { UseQueryResult } from '@tanstack/react-query';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useEffect, useState } from 'react';
import type { ReactNode } from 'react';
import { KIND_NAMES } from '@/domain/activity';
import { KINDS } from '@/domain/records';
import type { Kind } from '@/domain/records';
import { listTags } from '@/journal/activities/suggestions';
import type { PersonChoice } from '@/journal/activities/suggestions';
import { Dot } from '@/ui/Chip';
import { MenuChip } from '@/ui/MenuChip';
import type { MenuOption } from '@/ui/MenuChip';
import { Avatar } from '../person/Avatar';
import { useJournalQuery } from '@/toolkit/useJournalQuery';
import { KindDot } from './kinds';
import { distinction } from '../person/distinction';
import { peopleMatching, usePersonChoices } from '../person/personChoices';

interface FilterProps<Id extends string = string> {
  value: Id | undefined;
  onChange: (value: Id | undefined) => void;
}

/** Lets go of a person or a tag that has been deleted or merged away since it was chosen. */
function useClearWhenGone(
  { value, onChange }: FilterProps,
  { data, isStale }: UseQueryResult<{ id: string }[]>,
): void {
  const gone = value && data && !isStale && !data.some(({ id }) => id === value);
  useEffect(() => {
    if (gone) onChange(undefined);
  }, [gone, onChange]);
}

const personOptions = (people: PersonChoice[]): MenuOption<string | undefined>[] => [
  { value: undefined, label: 'Anyone' },
  ...people.map((person) => ({
    value: person.id,
    label: person.name,
    detail: distinction(person),
    leading: <Avatar person={person} size={28} />,
  })),
];

export function PersonFilter(props: FilterProps): ReactNode {
  const [opened, setOpened] = useState(false);
  const query = usePersonChoices(opened || Boolean(props.value));
  const people = query.data ?? [];
  useClearWhenGone(props, query);
  return (
    <MenuChip
      {...props}
      title={t`Filter by person`}
      label="Person"
      icon={ChevronDown}
      options={personOptions(people)}
      find={(typed) => personOptions(peopleMatching(people, typed))}
      onOpen={() => setOpened(true)}
    />
  );
}

export function TagFilter(props: FilterProps): ReactNode {
  const [opened, setOpened] = useState(false);
  const query = useJournalQuery(listTags, [], { enabled: opened || Boolean(props.value) });
  useClearWhenGone(props, query);
  return (
    <MenuChip
      {...props}
      title={t`Filter by tag`}
      label="Tag"
      icon={ChevronDown}
      options={[
        { value: undefined, label: 'Any tag' },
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

const KIND_OPTIONS = [
  { value: undefined, label: 'Any type' },
  ...KINDS.map((kind) => ({ value: kind, label: KIND_NAMES[kind], leading: <KindDot kind={kind} /> })),
];

export function KindFilter(props: FilterProps<Kind>): ReactNode {
  return (
    <MenuChip {...props} title={t`Filter by type`} label="Type" icon={ChevronDown} options={KIND_OPTIONS} />
  );
}
