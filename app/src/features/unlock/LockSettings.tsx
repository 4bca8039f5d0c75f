import { plural, t } from '@lingui/core/macro';
import Fingerprint from 'lucide/dist/esm/icons/fingerprint-pattern.mjs';
import Ellipsis from 'lucide/dist/esm/icons/rectangle-ellipsis.mjs';
import KeyRound from 'lucide/dist/esm/icons/key-round.mjs';
import Layers from 'lucide/dist/esm/icons/layers-2.mjs';
import ShieldAlert from 'lucide/dist/esm/icons/shield-exclamation-point.mjs';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { IDLE_MINUTES } from '@/lock/autoLock';
import { FAIL_SAFE_AT } from '@/lock/keyring';
import type { AutoLockSec } from '@/lock/keyring';
import { hasBiometrics, SECRET_LIES_BESIDE_JOURNAL } from '@/platform/keystore/keystore';
import { Group } from '@/ui/Group';
import { ChoiceRow, Row } from '@/ui/Row';
import { Segmented } from '@/ui/Segmented';
import type { Option } from '@/ui/Segmented';
import { useAttempt } from '@/toolkit/useAttempt';
import { NewPinSheet } from './NewPinSheet';
import type { NewPin } from './NewPinSheet';
import { useLock, useProtection } from '@/toolkit/useLock';
import { usePassphraseSheet } from './PassphraseSheet';
import { useProtectionActions } from './useProtectionActions';

const timeouts = (): Option<AutoLockSec>[] => [
  { value: 0, label: t`Immediate` },
  { value: 60, label: t`1 min` },
  { value: 300, label: t`5 min` },
];

/** The same in a decoy as in any journal. */
export function LockSettings(): ReactNode {
  const lock = useLock();
  const attempt = useAttempt();
  const protection = useProtection();
  const [sheet, setSheet] = useState<NewPin | null>(null);
  const [canBeRecognised] = useState(hasBiometrics);
  const passphrase = usePassphraseSheet();
  const actions = useProtectionActions(setSheet);
  if (!protection) return null;
  const { hasDecoy, failSafe, biometrics, autoLockSec } = protection;

  return (
    <>
      <Group title={t({ message: 'Lock', context: 'heading of the PIN settings' })}>
        <Row title={t`Change PIN`} icon={Ellipsis} onPress={actions.changePin} />
        {SECRET_LIES_BESIDE_JOURNAL && (
          <Row
            title={protection.passphrase ? t`Change passphrase` : t`Add a passphrase`}
            detail={t`Guards against a copy of this browser’s files`}
            icon={KeyRound}
            onPress={passphrase.open}
          />
        )}
        <Row
          title={hasDecoy ? t`Clear decoy PIN` : t`Set decoy PIN`}
          detail={hasDecoy ? t`Erases the decoy journal` : t`Opens a separate, empty journal`}
          icon={Layers}
          onPress={hasDecoy ? actions.clearDecoy : actions.setDecoy}
        />
        {(canBeRecognised || biometrics) && (
          <ChoiceRow
            role="switch"
            title={t`Face or fingerprint`}
            detail={hasDecoy ? t`Off while you have a decoy` : t`Anyone enrolled on this phone can unlock`}
            icon={Fingerprint}
            checked={biometrics}
            disabled={hasDecoy}
            onPress={() => actions.setBiometrics(!biometrics)}
          />
        )}
        <ChoiceRow
          role="switch"
          title={t`Fail-safe erase`}
          detail={plural(FAIL_SAFE_AT, { one: 'After # wrong PIN', other: 'After # wrong PINs in a row' })}
          icon={ShieldAlert}
          checked={failSafe}
          onPress={() => actions.setFailSafe(!failSafe)}
        />
      </Group>
      <Group
        title={t`Auto-lock`}
        footer={plural(IDLE_MINUTES, {
          one: 'Time in the background before Diary locks. On screen, it locks after # minute untouched.',
          other: 'Time in the background before Diary locks. On screen, it locks after # minutes untouched.',
        })}
        padded
      >
        <Segmented
          label={t`Auto-lock`}
          options={timeouts()}
          value={autoLockSec}
          onChange={(seconds) => attempt(() => lock.setAutoLock(seconds))}
        />
      </Group>
      {passphrase.sheet}
      {sheet && <NewPinSheet {...sheet} onClose={() => setSheet(null)} />}
    </>
  );
}
