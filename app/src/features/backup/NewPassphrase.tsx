import { t } from '@lingui/core/macro';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { checkPassphrase, SHORTEST_PASSPHRASE, suggestPassphrase } from '@/transfer/backup/passphrase';
import { Button } from '@/ui/Button';
import { ShowTyping } from '@/parts/pin/ShowTyping';
import { Group } from '@/ui/Group';
import { ChoiceRow } from '@/ui/Row';
import { say } from '@/wording/problems';
import type { BackUpDraft } from './backUpDraft';
import { PassphraseField } from './PassphraseField';

interface Props {
  draft: BackUpDraft;
  onChange: (changes: Partial<BackUpDraft>) => void;
  /** Problems show once Save has been pressed. */
  tried: boolean;
  busy: boolean;
  onSubmit: () => void;
}

export function NewPassphrase({ draft, onChange, tried, busy, onSubmit }: Props): ReactNode {
  const { passphrase, repeat, keepsPassphrase } = draft;
  const [shown, setShown] = useState(false);

  // The second field is left to be typed, from wherever the owner wrote the passphrase down.
  function suggest(): void {
    onChange({ passphrase: suggestPassphrase(), repeat: '' });
    setShown(true);
  }

  return (
    <>
      <Group padded>
        <PassphraseField
          label={t`Passphrase`}
          hint={t`At least ${SHORTEST_PASSPHRASE} characters. Write it down: without it nobody can open the file, not even you.`}
          problem={tried ? say(checkPassphrase(passphrase)) : undefined}
          shown={shown}
          editable={!busy}
          value={passphrase}
          onChangeText={(typed) => onChange({ passphrase: typed })}
        />
        <PassphraseField
          label={t`Confirm passphrase`}
          problem={tried && repeat !== passphrase ? t`The two passphrases differ. Type it again.` : undefined}
          shown={shown}
          editable={!busy}
          value={repeat}
          onChangeText={(typed) => onChange({ repeat: typed })}
          onSubmitEditing={onSubmit}
        />
        <Button label={t`Suggest a strong one`} look="secondary" disabled={busy} onPress={suggest} />
      </Group>
      <Group>
        <ShowTyping shown={shown} onChange={setShown} />
        <ChoiceRow
          role="switch"
          title={t`Keep the passphrase in this journal`}
          detail={t`The next backup then takes only your PIN.`}
          checked={keepsPassphrase}
          disabled={busy}
          onPress={() => onChange({ keepsPassphrase: !keepsPassphrase })}
        />
      </Group>
    </>
  );
}
