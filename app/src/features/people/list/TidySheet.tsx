import { plural, t } from '@lingui/core/macro';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ListedPerson } from '@/domain/people';
import { dayOf } from '@/domain/time';
import { listQuiet } from '@/journal/contacts/whoIsNext';
import { setStatus } from '@/journal/contacts/write';
import { Avatar } from '@/parts/person/Avatar';
import { distinctName } from '@/parts/person/distinction';
import { Loaded } from '@/toolkit/Loaded';
import { useUndoable } from '@/toolkit/useAttempt';
import { useJournal, useDiscreet } from '@/toolkit/useJournal';
import { useJournalQuery } from '@/toolkit/useJournalQuery';
import { useNow } from '@/toolkit/useNow';
import { Button } from '@/ui/Button';
import { Box } from '@/ui/elements';
import { ChoiceRow } from '@/ui/Row';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { space } from '@/ui/tokens';
import { useFirstFew } from '@/ui/useFirstFew';
import { historyOf } from '../PersonRow';

/** So many fit in a sheet of their own height. */
const FEW = 5;

type Tidied = 'paused' | 'ended';

interface ChecklistProps {
  people: ListedPerson[];
  chosen: ReadonlySet<string>;
  onChange: (chosen: ReadonlySet<string>) => void;
}

function Checklist({ people, chosen, onChange }: ChecklistProps): ReactNode {
  const [shown, more] = useFirstFew(people, 30);
  const discreet = useDiscreet();
  const today = dayOf(useNow());
  const all = chosen.size === people.length;

  function toggle(id: string): void {
    const next = new Set(chosen);
    if (!next.delete(id)) next.add(id);
    onChange(next);
  }

  return (
    <Box style={styles.list}>
      <ChoiceRow
        role="checkbox"
        title={t`Select all`}
        color="accent"
        checked={all}
        onPress={() => onChange(new Set(all ? [] : people.map(({ id }) => id)))}
      />
      {shown.map((person) => (
        <ChoiceRow
          key={person.id}
          role="checkbox"
          title={distinctName(person)}
          detail={historyOf(person, today)}
          leading={<Avatar person={person} size={36} photo={!discreet} />}
          checked={chosen.has(person.id)}
          onPress={() => toggle(person.id)}
        />
      ))}
      {more}
    </Box>
  );
}

const doneWords = (status: Tidied, count: number): string =>
  status === 'ended'
    ? plural(count, { one: '# person marked ended', other: '# people marked ended' })
    : plural(count, { one: '# person marked paused', other: '# people marked paused' });

/** Ends or pauses several of those who have not been seen for three months. */
export function TidySheet({ count, onClose }: { count: number; onClose: () => void }): ReactNode {
  const journal = useJournal();
  const undoable = useUndoable();
  const query = useJournalQuery(listQuiet, []);
  const [chosen, setChosen] = useState<ReadonlySet<string>>(new Set());

  function mark(status: Tidied): void {
    onClose();
    void undoable(doneWords(status, chosen.size), () => setStatus(journal, [...chosen], status, Date.now()));
  }

  const action = (status: Tidied, label: string): ReactNode => (
    <Button
      label={label}
      look={status === 'ended' ? 'primary' : 'neutral'}
      disabled={chosen.size === 0}
      onPress={() => mark(status)}
      style={styles.action}
    />
  );

  return (
    <Sheet
      title={t`Tidy up`}
      tall={count > FEW}
      onClose={onClose}
      footer={
        <Box style={styles.actions}>
          {action('paused', t`Mark paused`)}
          {action('ended', t`Mark ended`)}
        </Box>
      }
    >
      <Text variant="detail" color="muted">
        {t`Not seen for three months, with nothing planned. Nothing is deleted, whichever you choose.`}
      </Text>
      <Loaded query={query}>
        {(people) => <Checklist people={people} chosen={chosen} onChange={setChosen} />}
      </Loaded>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -space.lg },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  action: { flexGrow: 1 },
});
