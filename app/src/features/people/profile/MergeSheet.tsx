import { plural, t } from '@lingui/core/macro';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { likelyDuplicates } from '@/domain/merge';
import type { ListedPerson } from '@/domain/people';
import type { Status } from '@/domain/records';
import { dayOf } from '@/domain/time';
import { listEveryone } from '@/journal/contacts/list';
import type { Profile } from '@/journal/contacts/read';
import { mergeContacts } from '@/journal/contacts/write';
import { distinctName } from '@/parts/person/distinction';
import { mergedLine } from '@/parts/person/mergedLine';
import { Loaded } from '@/toolkit/Loaded';
import { useUndoable } from '@/toolkit/useAttempt';
import { useJournal, useDiscreet } from '@/toolkit/useJournal';
import { useJournalQuery } from '@/toolkit/useJournalQuery';
import { useNow } from '@/toolkit/useNow';
import { Button } from '@/ui/Button';
import { Field } from '@/ui/Field';
import { Segmented } from '@/ui/Segmented';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { TextField } from '@/ui/TextField';
import { space } from '@/ui/tokens';
import { PersonRow } from '../PersonRow';
import { statusOptions } from '@/parts/person/statusOptions';

const MOST_SHOWN = 20;

interface Props {
  kept: Profile;
  onClose: () => void;
}

interface CandidatesProps {
  kept: Profile;
  everyone: ListedPerson[];
  onChoose: (other: ListedPerson) => void;
}

function Candidates({ kept, everyone, onChoose }: CandidatesProps): ReactNode {
  const [typed, setTyped] = useState('');
  const discreet = useDiscreet();
  const today = dayOf(useNow());
  const found = likelyDuplicates(kept, everyone, typed);
  const hidden = found.length - MOST_SHOWN;
  return (
    <>
      <TextField
        label={t`The other entry`}
        placeholder={t`Type a name`}
        autoCorrect={false}
        value={typed}
        onChangeText={setTyped}
      />
      <View style={{ marginHorizontal: -space.lg }}>
        {found.slice(0, MOST_SHOWN).map((person) => (
          <PersonRow key={person.id} person={person} today={today} discreet={discreet} onPress={onChoose} />
        ))}
      </View>
      {found.length === 0 && (
        <Text color="muted">{typed ? t`Nobody else has that name.` : t`There is nobody else yet.`}</Text>
      )}
      {hidden > 0 && (
        <Text color="muted">
          {plural(hidden, {
            one: '# other. Type a name to find one.',
            other: '# others. Type a name to find one.',
          })}
        </Text>
      )}
    </>
  );
}

function Question({ kept, other, onClose }: Props & { other: ListedPerson }): ReactNode {
  const journal = useJournal();
  const undoable = useUndoable();
  const statuses = statusOptions().filter(({ value }) => value === kept.status || value === other.status);
  const [status, setStatus] = useState<Status | null>(statuses.length > 1 ? null : kept.status);
  const [tried, setTried] = useState(false);
  const [keptName, otherName] = [distinctName(kept), distinctName(other)];

  function merge(): void {
    if (!status) return setTried(true);
    onClose();
    void undoable(t`Contacts merged`, () =>
      mergeContacts(journal, kept.id, other.id, { status, lineFor: mergedLine }, Date.now()),
    );
  }

  return (
    <Sheet title={t`Merge two contacts`} onClose={onClose}>
      <Text strong>{t`Merge ${otherName} into ${keptName}?`}</Text>
      <Text color="muted">
        {t`They become one contact, with the activities, photos and notes of both. Where a detail differs, this profile’s stays and the other goes into the notes.`}
      </Text>
      {statuses.length > 1 && (
        <Field
          label={t`Their statuses differ. Which is right?`}
          problem={tried && !status ? t`Choose a status.` : undefined}
        >
          <Segmented
            label={t`Status after the merge`}
            options={statuses}
            value={status}
            onChange={setStatus}
          />
        </Field>
      )}
      <Button label={t`Merge`} onPress={merge} />
      <Button label={t`Cancel`} look="neutral" onPress={onClose} />
    </Sheet>
  );
}

/** Picks the second entry of someone who was entered twice, and merges it into the one that is open. */
export function MergeSheet({ kept, onClose }: Props): ReactNode {
  const query = useJournalQuery(listEveryone, []);
  const [other, setOther] = useState<ListedPerson | null>(null);
  if (other) return <Question kept={kept} other={other} onClose={onClose} />;
  return (
    <Sheet title={t`Merge a duplicate`} tall onClose={onClose}>
      <Loaded query={query}>
        {(everyone) => <Candidates kept={kept} everyone={everyone} onChoose={setOther} />}
      </Loaded>
    </Sheet>
  );
}
