import { FAIL_SAFE_AT } from '@/lock/keyring';
import type { Owner } from '@/lock/owner';
import { useConfirm } from '@/ui/confirm';
import { useToast } from '@/ui/toast';
import { useAttempt } from '@/toolkit/useAttempt';
import type { NewPin } from './NewPinSheet';
import { useLock, useLockState } from '@/toolkit/useLock';
import { useOwner } from '@/parts/pin/usePinCheck';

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
  const biometrics = useLockState((state) => state.name === 'open' && state.protection.biometrics);
  const askOwner = useOwner();
  const confirm = useConfirm();
  const attempt = useAttempt();
  const toast = useToast();

  async function asOwner(reason: string, work: (owner: Owner) => unknown): Promise<void> {
    const owner = await askOwner(`Enter your PIN to ${reason}.`);
    if (owner) await attempt(async () => work(owner));
  }

  function askNewPin(sheet: NewPin, message: string): void {
    async function save(pin: string): Promise<void> {
      await sheet.save(pin);
      showSheet(null);
      toast({ message });
    }
    showSheet({ ...sheet, save });
  }

  return {
    changePin: () =>
      asOwner('change it', ({ changePin: save }) => {
        const message = 'If you forget it, nobody can reset it.';
        askNewPin({ title: 'Change PIN', message, label: 'New PIN', save }, 'PIN changed');
      }),

    setDecoy: () =>
      asOwner('set a decoy', ({ setDecoy: save }) => {
        const loses = biometrics ? ' Face or fingerprint unlock is turned off while you have one.' : '';
        const message = `It opens a separate, empty journal that looks like the only one.${loses}`;
        askNewPin({ title: 'Set decoy PIN', message, label: 'Decoy PIN', save }, 'Decoy PIN set');
      }),

    async clearDecoy() {
      const sure = await confirm({
        title: 'Clear the decoy PIN?',
        message: 'The decoy journal and everything in it will be erased. This journal stays as it is.',
        action: 'Clear decoy',
        destructive: true,
      });
      if (!sure) return;
      await asOwner('clear the decoy', async (owner) => {
        await owner.clearDecoy();
        toast({ message: 'Decoy PIN cleared' });
      });
    },

    async setFailSafe(on) {
      const question = {
        title: 'Turn on fail-safe erase?',
        message: `Anyone holding this device could then destroy your journal, by entering ${FAIL_SAFE_AT} wrong PINs in a row. Only a backup would bring it back.`,
        action: 'Turn on',
        destructive: true,
      };
      if (on && !(await confirm(question))) return;
      await asOwner(`turn the fail-safe ${on ? 'on' : 'off'}`, (owner) => owner.setFailSafe(on));
    },

    async setBiometrics(on) {
      if (on) await asOwner('allow a face or fingerprint', (owner) => owner.enableBiometrics());
      else await attempt(lock.disableBiometrics);
    },
  };
}
