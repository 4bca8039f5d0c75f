import { useState } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { likelyDuplicates } from '@/domain/merge';
import type { ListedPerson } from '@/domain/people';
import type { Person } from '@/domain/records';
import { countOf } from '@/domain/text';
import { listEveryone } from '@/journal/contacts/list';
import { mergeContacts } from '@/journal/contacts/write';
import { useConfirm } from '@/ui/confirm';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { TextField } from '@/ui/TextField';
import { space } from '@/ui/tokens';
import { Loaded } from '@/toolkit/Loaded';
import { useUndoable } from '@/toolkit/useAttempt';
import { useJournal } from '@/toolkit/useJournal';
import { useJournalQuery } from '@/toolkit/useJournalQuery';
import { mergedLine } from '@/parts/person/mergedLine';
import { PersonRow } from './PersonRow';

const MOST_SHOWN = 20;

interface CandidatesProps {
  kept: Person;
  everyone: ListedPerson[];
  onChoose: (other: ListedPerson) => void;
}

function Candidates({ kept, everyone, onChoose }: CandidatesProps): ReactNode {
  const [typed, setTyped] = useState('');
  const found = likelyDuplicates(kept, everyone, typed);
  const hidden = found.length - MOST_SHOWN;
  return (
    <>
      <TextField
        label="The other entry"
        placeholder="Type a name"
        autoCorrect={false}
        value={typed}
        onChangeText={setTyped}
      />
      <View style={{ marginHorizontal: -space.lg }}>
        {found.slice(0, MOST_SHOWN).map((person) => (
          <PersonRow key={person.id} person={person} onPress={onChoose} />
        ))}
      </View>
      {found.length === 0 && (
        <Text color="muted">{typed ? 'Nobody else has that name.' : 'There is nobody else yet.'}</Text>
      )}
      {hidden > 0 && <Text color="muted">{`${countOf(hidden, 'other')}. Type a name to find one.`}</Text>}
    </>
  );
}

/** Picks the second entry of someone who was entered twice, and merges it into the one that is open. */
export function MergeSheet({ kept, onClose }: { kept: ListedPerson; onClose: () => void }): ReactNode {
  const journal = useJournal();
  const confirm = useConfirm();
  const undoable = useUndoable();
  const query = useJournalQuery(listEveryone, []);

  async function merge(other: ListedPerson): Promise<void> {
    onClose();
    const yes = await confirm({
      title: `Merge ${other.name} into ${kept.name}?`,
      message:
        'They become one contact, with the activities, photos and notes of both. Where a detail differs, this profile’s stays and the other goes into the notes.',
      action: 'Merge',
    });
    if (yes)
      await undoable('Contacts merged', () =>
        mergeContacts(journal, kept.id, other.id, { status: kept.status, lineFor: mergedLine }, Date.now()),
      );
  }

  return (
    <Sheet title="Merge a duplicate" tall onClose={onClose}>
      <Loaded query={query}>
        {(everyone) => <Candidates kept={kept} everyone={everyone} onChoose={merge} />}
      </Loaded>
    </Sheet>
  );
}
