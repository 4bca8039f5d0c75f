import Fingerprint from 'lucide-react-native/icons/fingerprint-pattern';
import KeyRound from 'lucide-react-native/icons/key-round';
import Layers from 'lucide-react-native/icons/layers-2';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { FAIL_SAFE_AT } from '@/lock/keyring';
import type { AutoLockSec } from '@/lock/keyring';
import { keystore } from '@/platform/keystore/keystore';
import { Group } from '@/ui/Group';
import { ChoiceRow, Row } from '@/ui/Row';
import { Segmented } from '@/ui/Segmented';
import type { Option } from '@/ui/Segmented';
import { useAttempt } from '@/toolkit/useAttempt';
import { NewPinSheet } from './NewPinSheet';
import type { NewPin } from './NewPinSheet';
import { useLock, useLockState } from '@/toolkit/useLock';
import { useProtectionActions } from './useProtectionActions';

const TIMEOUTS: Option<AutoLockSec>[] = [
  { value: 0, label: 'Immediate' },
  { value: 60, label: '1 min' },
  { value: 300, label: '5 min' },
];

/** The same in a decoy as in any journal. */
export function LockSettings(): ReactNode {
  const lock = useLock();
  const attempt = useAttempt();
  const protection = useLockState((state) => (state.name === 'open' ? state.protection : null));
  const [sheet, setSheet] = useState<NewPin | null>(null);
  const [hasBiometrics] = useState(keystore.hasBiometrics);
  const actions = useProtectionActions(setSheet);
  if (!protection) return null;
  const { hasDecoy, failSafe, biometrics, autoLockSec } = protection;

  return (
    <>
      <Group title="Lock">
        <Row title="Change PIN" icon={KeyRound} onPress={actions.changePin} />
        <Row
          title={hasDecoy ? 'Clear decoy PIN' : 'Set decoy PIN'}
          detail={hasDecoy ? 'Erases the decoy journal' : 'Opens a separate, empty journal'}
          icon={Layers}
          onPress={hasDecoy ? actions.clearDecoy : actions.setDecoy}
        />
        {(hasBiometrics || biometrics) && (
          <ChoiceRow
            role="switch"
            title="Face or fingerprint"
            detail={hasDecoy ? 'Off while you have a decoy' : 'Anyone enrolled on this phone can unlock'}
            icon={Fingerprint}
            checked={biometrics}
            disabled={hasDecoy}
            onPress={() => actions.setBiometrics(!biometrics)}
          />
        )}
        <ChoiceRow
          role="switch"
          title="Fail-safe erase"
          detail={`After ${FAIL_SAFE_AT} wrong PINs in a row`}
          icon={ShieldAlert}
          checked={failSafe}
          onPress={() => actions.setFailSafe(!failSafe)}
        />
      </Group>
      <Group title="Auto-lock" footer="Time in the background before Diary locks." padded>
        <Segmented
          label="Auto-lock"
          options={TIMEOUTS}
          value={autoLockSec}
          onChange={(seconds) => attempt(() => lock.setAutoLock(seconds))}
        />
      </Group>
      {sheet && <NewPinSheet {...sheet} onClose={() => setSheet(null)} />}
    </>
  );
}
