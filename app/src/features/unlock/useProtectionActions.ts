import { plural, t } from '@lingui/core/macro';
import { FAIL_SAFE_AT } from '@/lock/keyring';
import type { Owner } from '@/lock/owner';
import { useOwner } from '@/parts/pin/usePinCheck';
import { useAttempt } from '@/toolkit/useAttempt';
import { useLock, useProtection } from '@/toolkit/useLock';
import { useConfirm } from '@/ui/confirm';
import { useToast } from '@/ui/toast';
import { wayBackFromDecoy, whatADecoyIs } from './decoyWords';
import type { NewPin } from './NewPinSheet';

interface ProtectionActions {
  changePin(): Promise<void>;
  setDecoy(): Promise<void>;
  clearDecoy(): Promise<void>;
  setFailSafe(on: boolean): Promise<void>;
  setBiometrics(on: boolean): Promise<void>;
}

/** The questions that stand before each change to the lock. */
export function useProtectionActions(showSheet: (sheet: NewPin | null) => void): ProtectionActions {
  const lock = useLock();
  const biometrics = useProtection()?.biometrics;
  const askOwner = useOwner();
  const confirm = useConfirm();
  const attempt = useAttempt();
  const toast = useToast();

  async function asOwner(reason: string, work: (owner: Owner) => unknown): Promise<void> {
    const owner = await askOwner(reason);
    if (owner) await attempt(async () => work(owner));
  }

  function askNewPin(sheet: NewPin, done: string): void {
    async function save(pin: string): Promise<void> {
      await sheet.save(pin);
      showSheet(null);
      toast({ message: done });
    }
    showSheet({ ...sheet, save });
  }

  return {
    changePin: () =>
      asOwner(t`Enter your PIN to change it.`, ({ changePin: save }) => {
        const paragraphs = [t`If you forget it, nobody can reset it.`];
        askNewPin({ title: t`Change PIN`, paragraphs, label: t`New PIN`, save }, t`PIN changed`);
      }),

    setDecoy: () =>
      asOwner(t`Enter your PIN to set a decoy.`, ({ setDecoy: save }) => {
        const paragraphs = [whatADecoyIs(), wayBackFromDecoy()];
        if (biometrics) paragraphs.push(t`Face or fingerprint unlock is turned off while you have a decoy.`);
        askNewPin({ title: t`Set decoy PIN`, paragraphs, label: t`Decoy PIN`, save }, t`Decoy PIN set`);
      }),

    async clearDecoy() {
      const sure = await confirm({
        title: t`Clear the decoy PIN?`,
        message: t`The decoy journal and everything in it will be erased. This journal stays as it is.`,
        action: t`Clear decoy`,
        destructive: true,
      });
      if (!sure) return;
      await asOwner(t`Enter your PIN to clear the decoy.`, async (owner) => {
        await owner.clearDecoy();
        toast({ message: t`Decoy PIN cleared` });
      });
    },

    async setFailSafe(on) {
      const question = {
        title: t`Turn on fail-safe erase?`,
        message: plural(FAIL_SAFE_AT, {
          one: 'Anyone holding this device could then destroy your journal, by entering # wrong PIN. Only a backup would bring it back.',
          other:
            'Anyone holding this device could then destroy your journal, by entering # wrong PINs in a row. Only a backup would bring it back.',
        }),
        action: t`Turn on`,
        destructive: true,
      };
      if (on && !(await confirm(question))) return;
      const reason = on
        ? t`Enter your PIN to turn the fail-safe on.`
        : t`Enter your PIN to turn the fail-safe off.`;
      await asOwner(reason, (owner) => owner.setFailSafe(on));
    },

    async setBiometrics(on) {
      if (on)
        await asOwner(t`Enter your PIN to allow a face or fingerprint.`, (owner) => owner.enableBiometrics());
      else await attempt(lock.disableBiometrics);
    },
  };
}
