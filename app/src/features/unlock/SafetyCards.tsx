import { t } from '@lingui/core/macro';
import KeyRound from 'lucide/dist/esm/icons/key-round.mjs';
import TriangleAlert from 'lucide/dist/esm/icons/triangle-exclamation-point.mjs';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { holdsAnything } from '@/journal/holdsAnything';
import { setPreference } from '@/journal/preferences';
import { SECRET_LIES_BESIDE_JOURNAL } from '@/platform/keystore/keystore';
import { useAttempt } from '@/toolkit/useAttempt';
import { useJournal, usePreferences } from '@/toolkit/useJournal';
import { useJournalQuery } from '@/toolkit/useJournalQuery';
import { useProtection } from '@/toolkit/useLock';
import { DismissibleCard } from '@/ui/DismissibleCard';
import { BackupReminder } from '../backup/BackupReminder';
import { EvictionSheet, evictionWarning, useMayBeEvicted } from './EvictionSheet';
import { usePassphraseSheet } from './PassphraseSheet';

/** The reminder to back up, and in a browser one card at a time: for a passphrase, and then for installing. */
export function SafetyCards(): ReactNode {
  const journal = useJournal();
  const attempt = useAttempt();
  const protection = useProtection();
  const { passphraseDeclined, evictionWarningSeen } = usePreferences();
  const mayBeEvicted = useMayBeEvicted();
  const passphrase = usePassphraseSheet();
  const [explaining, setExplaining] = useState(false);
  const asks = SECRET_LIES_BESIDE_JOURNAL && !protection?.passphrase && !passphraseDeclined;
  const warns = mayBeEvicted && !evictionWarningSeen;
  const atStake = useJournalQuery(holdsAnything, [], { enabled: !!protection && (asks || warns) }).data;
  const settle = (name: 'passphraseDeclined' | 'evictionWarningSeen') => () =>
    attempt(() => setPreference(journal, name, true, Date.now()));

  function card(): ReactNode {
    if (!atStake) return null;
    if (asks) {
      return (
        <DismissibleCard
          icon={KeyRound}
          title={t`Add a passphrase`}
          detail={
            warns
              ? t`A PIN alone is weak in a browser. This one may also delete your journal to free space.`
              : t`A PIN alone is weak in a browser.`
          }
          onPress={passphrase.open}
          dismissLabel={t`No thanks`}
          onDismiss={settle('passphraseDeclined')}
        />
      );
    }
    return (
      warns && (
        <DismissibleCard
          icon={TriangleAlert}
          {...evictionWarning()}
          onPress={() => setExplaining(true)}
          dismissLabel={t`Hide this warning`}
          onDismiss={settle('evictionWarningSeen')}
        />
      )
    );
  }

  // The example journal has nothing to keep safe.
  if (!protection) return null;
  return (
    <>
      {card()}
      <BackupReminder />
      {passphrase.sheet}
      {explaining && <EvictionSheet onClose={() => setExplaining(false)} />}
    </>
  );
}
