import { t } from '@lingui/core/macro';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { checkTypedName } from '@/domain/checks';
import type { ContactRow, Directory, Who } from '@/journal/imports/directory';
import type { Mention } from '@/transfer/import/chosen';
import { say } from '@/wording/problems';
import { Choices } from '@/ui/Choices';
import { Sheet } from '@/ui/Sheet';
import { TextField } from '@/ui/TextField';
import { contactOption, contactsMatching } from './contactChoices';

interface Props {
  mention: Mention;
  directory: Directory;
  onChoose: (who: Who) => void;
}

// Neither can be a contact's id, which holds no NUL.
const NEW = '\0new';
const NOBODY = '\0nobody';

/** A name as a question: one of these contacts, a new one, or nobody. */
export function WhoChoices({
  mention: { name, who, likely },
  directory,
  onChoose,
  contacts = likely,
  newName = name,
  titled,
}: Props & { contacts?: ContactRow[]; newName?: string; titled?: boolean }): ReactNode {
  const others: Record<string, Who> = { [NEW]: { is: 'new', name: newName }, [NOBODY]: { is: 'nobody' } };
  const isSameNew = who?.is === 'new' && who.name === newName;
  return (
    <Choices
      question={t`Who is ${name}?`}
      titled={titled}
      options={[
        ...contacts.map((contact) => contactOption(directory, contact)),
        ...(newName ? [{ value: NEW, label: t`New contact, as ${newName}` }] : []),
        { value: NOBODY, label: t`Leave ${name} out` },
      ]}
      value={who?.is === 'contact' ? who.id : isSameNew ? NEW : who?.is === 'nobody' ? NOBODY : undefined}
      onChange={(id) => onChoose(others[id] ?? { is: 'contact', id })}
    />
  );
}

/** One field both finds any contact and corrects the name of a new one. */
function WhoForm(props: Props): ReactNode {
  const { mention, directory, onChoose } = props;
  const { who, name, likely } = mention;
  const [text, setText] = useState(who?.is === 'new' ? who.name : name);
  const typed = text.trim();
  const problem = typed ? checkTypedName(typed) : undefined;
  const chosen = who?.is === 'contact' ? [directory.byId.get(who.id)!] : [];
  const contacts = [
    ...new Set([...(typed === name ? [...likely, ...chosen] : []), ...contactsMatching(directory, typed)]),
  ];
  return (
    <>
      <TextField
        label={t`Name`}
        hint={t`Type to find a contact, or to correct the name of a new one.`}
        problem={say(problem)}
        value={text}
        onChangeText={setText}
        autoCapitalize="words"
        autoCorrect={false}
        selectTextOnFocus
      />
      <WhoChoices
        mention={mention}
        directory={directory}
        onChoose={onChoose}
        contacts={contacts}
        newName={problem ? '' : typed}
        titled={false}
      />
    </>
  );
}

export function WhoSheet({ onClose, ...props }: Props & { onClose: () => void }): ReactNode {
  return (
    <Sheet title={t`Who is this?`} tall onClose={onClose}>
      <WhoForm {...props} />
    </Sheet>
  );
}
