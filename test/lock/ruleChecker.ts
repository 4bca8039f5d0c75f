import assert from 'node:assert/strict';
import { createDecipheriv, createHash, pbkdf2Sync } from 'node:crypto';
import { Refusal } from '@/domain/failure';
import type { Keyring, Slot } from '@/lock/keyring';
import type { Owner } from '@/lock/owner';
import { deviceWith } from './device';
import { faultyDisk } from './faultyDisk';
import type { Fault } from './faultyDisk';
import { NOTHING, outcomeOf } from './model';
import type { Launch, Model, Request } from './model';

/** Few enough that new PINs often collide with old ones. */
export const PINS = ['4826', '1111', '20260', '777777', '0000', '12345678'];
export const PASSPHRASES = ['four unrelated words', 'another long phrase'];

const APART = 'a decoy reads, changes and erases nothing above it';
const COUNTED = 'a guess is counted before it is checked';
const WAITS = 'the wait cannot be skipped';
const OPENS = 'a PIN opens its journal once the wait is over';
const ERASES = 'only a due fail-safe or a confirmed request erases';
const SURVIVES = 'after a fault, the old PIN and passphrase or the new ones open the journal';
const IDLES = 'five idle minutes lock, and nothing less does';

/** Stands in for Argon2id, which would be most of the time of thousands of sequences. */
export const quickStretch = (passphrase: string, salt: string) =>
  createHash('sha256').update(passphrase).update(salt).digest();

function unwrapped(key: Buffer, wrapped: Buffer, folder: string): Buffer | undefined {
  const decipher = createDecipheriv('aes-256-gcm', key, wrapped.subarray(0, 12));
  decipher.setAAD(Buffer.from(folder)).setAuthTag(wrapped.subarray(-16));
  try {
    return Buffer.concat([decipher.update(wrapped.subarray(12, -16)), decipher.final()]);
  } catch {
    return undefined;
  }
}

/** Finds what opens a slot with Node's own ciphers, which also checks the format apart from the app's code. */
function secretsOf({ kdf }: Keyring, { pinWrapped, folder, passphrase: settings }: Slot) {
  for (const pin of PINS) {
    const pinKey = pbkdf2Sync(pin, Buffer.from(kdf.salt, 'hex'), kdf.iterations, 32, 'sha256');
    const inside = unwrapped(pinKey, Buffer.from(pinWrapped, 'hex'), folder);
    if (inside && !settings) return { pin, passphrase: null, key: inside.toString('hex') };
    for (const passphrase of inside ? PASSPHRASES : []) {
      const key = unwrapped(quickStretch(passphrase, settings!.salt), inside!, folder);
      if (key) return { pin, passphrase, key: key.toString('hex') };
    }
  }
}

const same = (a: unknown, b: unknown) => JSON.stringify(a) === JSON.stringify(b);

/** Plays requests on the real lock, and after each holds what is on disk against the rules and the model. */
export async function startRuleChecker() {
  const disk = faultyDisk();
  const device = deviceWith({ ...disk, iterations: 1 });
  for (const secret of [device.keystore.device, device.keystore.biometric]) {
    const { write, remove } = secret;
    secret.write = async (value) => (disk.write(), write(value));
    secret.remove = async () => (disk.write(), remove());
  }
  let lock = await device.launch();
  let owner: Owner | undefined;
  let guessesAtEachCheck: number[] = [];
  let awaiting: Launch['awaiting'];
  let lastUse = { ...device.time };
  const rememberedFolders = new Set<string>();
  const secrets = new Map<string, ReturnType<typeof secretsOf>>();
  const slots = () => disk.keyring()?.slots ?? [];

  function observe(): Model {
    const keyring = disk.keyring();
    if (!keyring) return NOTHING;
    const journals = keyring.slots.map((slot) => {
      if (!secrets.has(slot.pinWrapped)) secrets.set(slot.pinWrapped, secretsOf(keyring, slot));
      const found = secrets.get(slot.pinWrapped);
      assert(found && disk.folders.get(slot.folder)?.key.includes(found.key), SURVIVES);
      return {
        pin: found.pin,
        passphrase: found.passphrase,
        failSafe: slot.failSafe,
        biometrics: slot.biometricWrapped !== null,
      };
    });
    const { missesInRow: misses, guessesSinceTop: guesses, firstRun } = keyring;
    return { journals, misses, guesses, waitSec: lock.state().waitSec, firstRun };
  }

  function send(request: Request): Promise<unknown> {
    if (request.kind === 'setUp') return lock.setUp(request.pin, request.decoyPin);
    if (request.kind === 'unlock') return lock.unlock(request.pin);
    if (request.kind === 'unlockByBiometrics') return lock.unlockByBiometrics();
    if (request.kind === 'givePassphrase') return lock.givePassphrase(request.passphrase);
    if (request.kind === 'setPassphrase') return owner!.setPassphrase(request.passphrase);
    if (request.kind === 'confirm') return lock.confirm(request.pin).then((proved) => (owner = proved));
    if (request.kind === 'setFailSafe') return owner!.setFailSafe(request.on);
    return 'pin' in request ? owner![request.kind](request.pin) : owner![request.kind]();
  }

  const checker = {
    model: NOTHING,
    device,
    stage: () => lock.state().name,
    lockNow: () => lock.lockNow(),
    awaiting: () => awaiting!,
    use() {
      lock.noteUse();
      lastUse = { ...device.time };
    },
    onCheck: () => guessesAtEachCheck.push(disk.keyring()?.guessesSinceTop ?? 0),

    /** Of the open journal, or -1. */
    depth() {
      const state = lock.state();
      return state.name === 'open' ? slots().findIndex((slot) => slot.folder === state.journal.folder) : -1;
    },

    /** Whether it was carried out, and its journal is still open. */
    async play(request: Request, fault?: Fault): Promise<boolean> {
      const before = checker.model;
      const depth = checker.depth();
      const slotsBefore = slots();
      const remembered = slotsBefore.flatMap(({ folder }, at) => (rememberedFolders.has(folder) ? [at] : []));
      const expected = outcomeOf(before, { depth, remembered, awaiting }, request);
      checker.use();
      guessesAtEachCheck = [];
      disk.opened.length = 0;
      disk.plant(fault);
      const error = await send(request).then(
        () => undefined,
        (thrown: unknown) => thrown,
      );
      const { struck } = disk;
      disk.plant(undefined);
      const after = observe();
      const slotsAfter = slots();

      if (depth > 0) {
        assert(
          disk.opened.length === 0 && same(slotsAfter.slice(0, depth), slotsBefore.slice(0, depth)),
          APART,
        );
      }
      const isGuess = request.kind !== 'setPassphrase' && (depth !== 0 || request.kind === 'confirm');
      if (before.journals.length > 0 && isGuess) {
        assert(before.waitSec === 0 || guessesAtEachCheck.length + disk.opened.length === 0, WAITS);
        assert(
          guessesAtEachCheck.every((guesses, index) => guesses > before.guesses + index),
          COUNTED,
        );
      }
      const lost = slotsBefore.findIndex((slot, index) => slotsAfter[index]?.folder !== slot.folder);
      if (lost >= 0) {
        const wrong = request.kind === 'unlock' && before.journals.every(({ pin }) => pin !== request.pin);
        const due = wrong && before.misses >= 9 && before.journals[lost]!.failSafe;
        const asked =
          lost === (request.kind === 'erase' ? depth : request.kind === 'clearDecoy' && depth + 1);
        assert(due || asked, ERASES);
      }
      if (struck) {
        assert(
          expected.states.some((state) => same(state, after)),
          SURVIVES,
        );
      } else {
        if (expected.opens !== undefined) assert.equal(checker.depth(), expected.opens, OPENS);
        assert.equal(
          checker.stage() === 'passphrase',
          expected.awaiting !== undefined,
          'a passphrase is asked once a launch',
        );
        assert(expected.refused ? error instanceof Refusal : !error, `${request.kind} ended with ${error}`);
        if (!same(after, expected.states.at(-1))) assert.deepEqual(after, expected.states.at(-1));
      }
      if (checker.stage() === 'passphrase') awaiting = expected.awaiting ?? awaiting;
      if (!error && 'passphrase' in request) rememberedFolders.add(slotsAfter[checker.depth()]!.folder);
      checker.model = after;
      if (struck && fault?.kind === 'crash') await checker.restart();
      return !error && checker.stage() === 'open';
    },

    async pass(seconds: number, fault?: Fault) {
      const isUnlocked = () => ['open', 'passphrase'].includes(checker.stage());
      const wasUnlocked = isUnlocked();
      device.pass(seconds);
      disk.plant(fault);
      await lock.tick();
      disk.plant(undefined);
      const idleMs = Math.max(device.time.wall - lastUse.wall, device.time.monotonic - lastUse.monotonic);
      assert.equal(isUnlocked(), wasUnlocked && idleMs < 300_000, IDLES);
      checker.model = { ...checker.model, waitSec: Math.max(0, checker.model.waitSec - seconds) };
      assert.equal(lock.state().waitSec, checker.model.waitSec, WAITS);
    },

    /** A launch may itself be cut short, while it finishes an erase. */
    async restart(fault?: Fault) {
      if (fault) {
        disk.plant(fault);
        await device.launch();
        disk.plant(undefined);
      }
      lock = await device.launch();
      rememberedFolders.clear();
      const after = observe();
      assert(after.waitSec >= checker.model.waitSec, WAITS);
      assert(same(after.journals, checker.model.journals), ERASES);
      assert(same(after, { ...checker.model, waitSec: after.waitSec }), 'a restart changes nothing');
      assert.equal(checker.stage(), after.firstRun ? 'firstRun' : 'locked');
      const strays =
        [...disk.folders.keys()].filter((name) => name !== 'keyring').length - after.journals.length;
      assert.equal(strays, 0, 'a launch finishes every erase');
      checker.model = after;
    },
  };
  return checker;
}
