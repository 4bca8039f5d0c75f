import { Refusal, problemOf } from '@/domain/failure';
import { isAwayTooLong, isIdleTooLong, momentOn } from './autoLock';
import type { Absence, Moment } from './autoLock';
import { createKeyringStore } from './keyringStore';
import { withSlotChanged } from './keyring';
import type { AutoLockSec, Slot } from './keyring';
import { Stranded } from './keyringFile';
import { ownerOf, proveOwner } from './owner';
import type { Owner } from './owner';
import type { Closable, LockParts } from './parts';
import type { Unwrapped } from './slots';
import { stageOf } from './state';
import type { LockState, Stage } from './state';
import { enterByBiometrics, enterByFirstRun, enterByPassphrase, enterByPin } from './unlocking';
import type { PinAccepted } from './unlocking';

/** Whatever rejects with a `Refusal` has a message for the owner. */
export interface Lock<Journal> {
  state(): LockState<Journal>;
  subscribe(listener: () => void): () => void;

  /** Reads the keyring: at launch, and again after a failure. */
  start(): Promise<void>;
  /** Locks, and lets go of the keyring's file. */
  stop(): Promise<void>;
  /** Deletes stranded files, to reach First run. */
  startOver(): Promise<void>;
  setUp(pin: string, decoyPin: string): Promise<void>;
  /** From First run, opens a made-up journal that is kept nowhere. Locking leaves it. */
  lookAround(): Promise<void>;
  unlock(pin: string): Promise<void>;
  givePassphrase(passphrase: string): Promise<void>;
  unlockByBiometrics(): Promise<void>;
  /** The state changes at once. The promise is for the closing of the journal. */
  lockNow(): Promise<void>;

  /** Checks the open journal's PIN. The powers that it grants end when that journal closes. */
  confirm(pin: string): Promise<Owner>;
  setAutoLock(seconds: AutoLockSec): Promise<void>;
  disableBiometrics(): Promise<void>;

  /** The app went to the background, perhaps for a picker or share sheet, which is allowed this long. */
  leave(allowanceMs: number): void;
  comeBack(): void;
  /** A touch, a key, or progress in a long job. It does not rescue a journal that is already due to lock. */
  noteUse(): void;
  /** Time has passed: locks if the app is away or idle too long, and saves what is left of a wait. */
  tick(): Promise<void>;
}

interface Session<Journal> {
  depth: number;
  journal: Journal;
  lastUse: Moment;
}

export function createLock<Journal extends Closable>(parts: LockParts<Journal>): Lock<Journal> {
  const store = createKeyringStore(parts);
  const listeners = new Set<() => void>();
  let unready: Stage<Journal> | undefined = { name: 'starting' };
  let state: LockState<Journal> = { name: 'starting', waitSec: 0 };
  let session: Session<Journal> | undefined;
  let example: Journal | undefined;
  let halfway: (PinAccepted & { lastUse: Moment }) | undefined;
  let absence: Absence | undefined;
  let nextTick: Promise<void> | undefined;
  let last: Promise<unknown> = Promise.resolve();

  function stage(): Stage<Journal> {
    if (unready) return unready;
    if (example) return { name: 'open', journal: example, protection: null };
    return halfway ? { name: 'passphrase' } : stageOf(store.current(), session);
  }

  function publish(): void {
    state = { ...stage(), waitSec: Math.ceil(store.current().waitMs / 1000) };
    listeners.forEach((listener) => listener());
  }

  /** One step at a time, so that two guesses sent together are counted one after the other. */
  function step<T>(work: () => Promise<T>): Promise<T> {
    const result = last.then(work).finally(publish);
    last = result.catch(() => undefined);
    return result;
  }

  const stepAt = (name: Stage<Journal>['name'], work: () => Promise<void>): Promise<void> =>
    step(async () => {
      if (state.name !== name) throw new Refusal({ code: 'noLongerPossible' });
      await work();
    });

  /** For work that was asked for in one session, and must not run in the next. */
  const stepIn = <T>(asked: typeof session, work: (open: Session<Journal>) => Promise<T>): Promise<T> =>
    step(async () => {
      if (!asked || asked !== session) throw new Refusal({ code: 'journalLocked' });
      return work(asked);
    });

  const sweep = (): Promise<void> => parts.sweepCache().catch(() => undefined);

  /** Whatever goes wrong in closing, the journal locks. */
  async function closeSession(): Promise<void> {
    const closing = (session?.journal ?? example)?.close();
    session = example = halfway = undefined;
    await closing?.catch(() => undefined);
    await sweep();
  }

  async function open(entered: Unwrapped | PinAccepted | null): Promise<void> {
    halfway = undefined;
    if (!entered) return void (await Promise.all([store.tidy(), sweep()]));
    if ('match' in entered) return void (halfway = { ...entered, lastUse: momentOn(parts.clock) });
    const journal = await parts
      .openJournal(parts.storage, entered.folder, { hex: entered.key })
      .catch((error) => {
        throw new Refusal({ code: 'couldNotOpen', cause: problemOf(error) });
      });
    session = { depth: entered.depth, journal, lastUse: momentOn(parts.clock) };
    if (isDueToLock()) await closeSession();
  }

  function lockNow(): Promise<void> {
    if (!session && !example && !halfway) return Promise.resolve();
    const closing = closeSession();
    publish();
    return step(() => closing);
  }

  function isDueToLock(): boolean {
    // Leaving does not end this stage, since the passphrase may be in a password manager.
    if (halfway) return isIdleTooLong(halfway.lastUse, parts.clock);
    const slot = session && store.current().slots[session.depth];
    if (!session || !slot) return false;
    if (isIdleTooLong(session.lastUse, parts.clock)) return true;
    return !!absence && isAwayTooLong(absence, parts.clock, slot.autoLockSec);
  }

  function lockIfDue(): void {
    if (isDueToLock()) void lockNow();
  }

  const changeSlot = (change: Partial<Slot>): Promise<void> =>
    stepIn(session, ({ depth }) => store.save(withSlotChanged(store.current(), depth, change)));

  function guarded(owner: Owner, asked: Session<Journal>): Owner {
    const inSession = (work: () => Promise<void>): Promise<void> => stepIn(asked, work);
    return {
      changePin: (pin) => inSession(() => owner.changePin(pin)),
      setPassphrase: (passphrase) => inSession(() => owner.setPassphrase(passphrase)),
      setDecoy: (pin) => inSession(() => owner.setDecoy(pin)),
      clearDecoy: () => inSession(() => owner.clearDecoy().then(store.tidy)),
      setFailSafe: (on) => inSession(() => owner.setFailSafe(on)),
      enableBiometrics: () => inSession(owner.enableBiometrics),
      erase: () =>
        inSession(async () => {
          await owner.erase();
          // The screens go at once, but First run waits until the files have gone too.
          unready = { name: 'starting' };
          publish();
          await closeSession().then(store.tidy);
          unready = undefined;
        }),
    };
  }

  async function load(): Promise<void> {
    await sweep();
    try {
      await store.load();
      await store.tidy();
      unready = undefined;
    } catch (error) {
      unready = error instanceof Stranded ? { name: 'stranded' } : { name: 'failed', error };
    }
  }

  return {
    state: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    start: () => step(async () => unready && load()),
    stop: () => step(() => closeSession().then(store.close)),
    startOver: () => stepAt('stranded', () => store.destroy().then(load)),
    setUp: (pin, decoyPin) =>
      stepAt('firstRun', () => enterByFirstRun(parts, store, pin, decoyPin).then(open)),
    lookAround: () => stepAt('firstRun', async () => void (example = await parts.createExample())),
    unlock: (pin) => stepAt('locked', () => enterByPin(store, pin).then(open)),
    givePassphrase: (passphrase) =>
      stepAt('passphrase', () => enterByPassphrase(parts, store, halfway!, passphrase).then(open)),
    unlockByBiometrics: () => stepAt('locked', () => enterByBiometrics(parts, store).then(open)),
    lockNow,

    confirm: (pin) =>
      stepIn(session, async (asked) =>
        guarded(ownerOf(parts, store, await proveOwner(store, asked.depth, pin)), asked),
      ),
    setAutoLock: (autoLockSec) => changeSlot({ autoLockSec }),
    disableBiometrics: () => changeSlot({ biometricWrapped: null }),

    leave(allowanceMs) {
      // An iPhone may report the background again on its way back, so the first time stands.
      absence ??= { ...momentOn(parts.clock), allowanceMs };
      lockIfDue();
    },
    comeBack() {
      lockIfDue();
      absence = undefined;
    },
    noteUse() {
      lockIfDue();
      const inUse = session ?? halfway;
      if (inUse) inUse.lastUse = momentOn(parts.clock);
    },
    tick() {
      lockIfDue();
      if (state.waitSec === 0) return Promise.resolve();
      // Ticks that pile up behind a slow disk share one save. If it fails, a restart finds a little more to wait.
      nextTick ??= step(() => {
        nextTick = undefined;
        return store.saveWait().catch(() => undefined);
      });
      return nextTick;
    },
  };
}
