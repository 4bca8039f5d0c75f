import fc from 'fast-check';
import type { Request } from '@test/lock/model';
import { PASSPHRASES, PINS, startRuleChecker } from '@test/lock/ruleChecker';

type RuleChecker = Awaited<ReturnType<typeof startRuleChecker>>;

let mockChecker: RuleChecker;

jest.mock('@/platform/crypto/wrapping', () => {
  const real = jest.requireActual('@/platform/crypto/wrapping');
  return {
    ...real,
    keyFromPin: (...args: unknown[]) => (mockChecker.onCheck(), real.keyFromPin(...args)),
  };
});

jest.mock('@/platform/crypto/argon2', () => ({
  async argon2id(passphrase: string, { salt }: { salt: string }) {
    mockChecker.onCheck();
    return jest.requireActual('@test/lock/ruleChecker').quickStretch(passphrase, salt).toString('hex');
  },
}));

const SEQUENCES = Number(process.env.LOCK_SEQUENCES ?? 2000);
const SEED = Number(process.env.LOCK_SEED ?? 4826);
const NOBODYS_PIN = '9999';

const dice = fc.record({
  move: fc.noBias(fc.nat(23)),
  pick: fc.noBias(fc.nat(59)),
  pin: fc.constantFrom(...PINS),
  decoyPin: fc.constantFrom('', '', ...PINS),
  fault: fc.option(
    fc.record({ after: fc.nat(7), kind: fc.constantFrom('crash' as const, 'error' as const) }),
    {
      freq: 2,
      nil: undefined,
    },
  ),
});
type Dice = typeof dice extends fc.Arbitrary<infer Value> ? Value : never;

/** What was reached, so that the test cannot pass by never getting anywhere. */
const reached = new Set<string>();

async function guessWrongly(checker: RuleChecker, times: number, fault: Dice['fault']) {
  for (let left = times; left > 0 && checker.stage() === 'locked'; left--) {
    if (checker.model.waitSec > 0) await checker.pass(checker.model.waitSec);
    const decisive = left === 1 || checker.model.misses === 9;
    await checker.play({ kind: 'unlock', pin: NOBODYS_PIN }, decisive ? fault : undefined);
  }
  if (checker.stage() === 'firstRun') reached.add(`fail-safe at ${checker.model.journals.length}`);
}

async function inSettings(checker: RuleChecker, { move, pick, pin, fault }: Dice) {
  const depth = checker.depth();
  if (move < 7) return checker.lockNow();
  if (move < 9) return checker.play({ kind: 'confirm', pin }, fault);
  const requests: Request[] = [
    { kind: 'changePin', pin },
    { kind: 'changePin', pin },
    { kind: 'setDecoy', pin },
    { kind: 'setDecoy', pin },
    { kind: 'setDecoy', pin },
    { kind: 'setFailSafe', on: true },
    { kind: 'setFailSafe', on: true },
    { kind: 'setFailSafe', on: pick % 2 === 0 },
    { kind: 'clearDecoy' },
    { kind: 'enableBiometrics' },
    { kind: 'erase' },
    ...[...PASSPHRASES, PASSPHRASES[0]!, null].map((passphrase) => ({
      kind: 'setPassphrase' as const,
      passphrase,
    })),
  ];
  const request = requests[move - 9]!;
  if (!(await checker.play({ kind: 'confirm', pin: checker.model.journals[depth]!.pin }))) return;
  await checker.play(request, fault);
  reached.add(`${request.kind} at ${depth}`);
  if (request.kind === 'setPassphrase' && pick % 2) await checker.restart();
  if (request.kind === 'erase' && pick % 2) await checker.restart();
  if (request.kind === 'setFailSafe' && pick % 3 < depth) {
    await checker.lockNow();
    await guessWrongly(checker, 10, fault);
  }
}

async function atLockScreen(checker: RuleChecker, { move, pick, pin, fault }: Dice) {
  const { journals } = checker.model;
  if (move < 5) return checker.play({ kind: 'unlockByBiometrics' }, fault);
  if (move < 8) return checker.play({ kind: 'unlock', pin }, fault);
  if (move < 21) {
    const depth = pick % 2 ? journals.length - 1 : (pick / 2) % journals.length;
    return checker.play({ kind: 'unlock', pin: journals[depth]!.pin }, fault);
  }
  return guessWrongly(checker, 3 + (pick % 9), fault);
}

async function atPassphraseScreen(checker: RuleChecker, { move, pick, fault }: Dice) {
  if (move < 5) return checker.lockNow();
  const { depth } = checker.awaiting();
  const from = checker.model.firstRun ? 'First run' : 'the Lock screen';
  const opened = await checker.play(
    { kind: 'givePassphrase', passphrase: PASSPHRASES[pick % 3 ? 0 : 1]! },
    fault,
  );
  reached.add(opened ? `givePassphrase at ${depth}` : 'wrong passphrase').add(`passphrase after ${from}`);
}

/** Two spells that lock together, unless a touch comes between them. */
async function idle(checker: RuleChecker, { pick, fault }: Dice) {
  const stage = checker.stage();
  await checker.pass(pick * 5, fault);
  if (pick % 2) checker.use();
  await checker.pass(pick, fault);
  if (checker.stage() !== stage) reached.add(`idle at ${stage}`);
}

async function playOne(checker: RuleChecker, thrown: Dice) {
  const { move, pick, pin, decoyPin, fault } = thrown;
  if (move === 0) return checker.restart(fault);
  if (move === 1) {
    checker.device.time.wall += (pick - 30) * 86_400_000;
    return checker.pass(0);
  }
  if (move === 2) return idle(checker, thrown);
  if (checker.model.waitSec > 0 && pick % 3 > 0) await checker.pass(checker.model.waitSec);
  if (checker.stage() === 'firstRun') return checker.play({ kind: 'setUp', pin, decoyPin }, fault);
  if (checker.stage() === 'passphrase') return atPassphraseScreen(checker, thrown);
  return checker.stage() === 'open' ? inSettings(checker, thrown) : atLockScreen(checker, thrown);
}

/** However the sequence went, every journal that is left opens to its own PIN and passphrase. */
async function openEach(checker: RuleChecker) {
  await checker.restart();
  for (const { pin, passphrase } of [...checker.model.journals].reverse()) {
    await checker.pass(checker.model.waitSec);
    const request: Request = checker.model.firstRun
      ? { kind: 'setUp', pin, decoyPin: '' }
      : { kind: 'unlock', pin };
    await checker.play(request);
    if (passphrase) {
      await checker.play({ kind: 'givePassphrase', passphrase });
      reached.add(`givePassphrase at ${checker.depth()}`);
    }
    if (checker.stage() !== 'open') throw new Error(`${pin} no longer opens its journal`);
    await checker.lockNow();
  }
}

test(`the lock keeps its rules through ${SEQUENCES} random sequences with crashes and failed writes`, async () => {
  const property = fc.asyncProperty(
    fc.array(dice, { minLength: 6, maxLength: 16, size: 'max' }),
    async (sequence) => {
      mockChecker = await startRuleChecker();
      for (const thrown of sequence) await playOne(mockChecker, thrown);
      await openEach(mockChecker);
    },
  );
  await fc.assert(property, { seed: SEED, numRuns: SEQUENCES, includeErrorInReport: true });

  const kinds = [
    'changePin',
    'setDecoy',
    'clearDecoy',
    'setFailSafe',
    'enableBiometrics',
    'erase',
    'setPassphrase',
    'givePassphrase',
    'fail-safe',
  ];
  const wanted = [
    ...kinds.flatMap((kind) => [0, 1, 2].map((depth) => `${kind} at ${depth}`)),
    'wrong passphrase',
    'passphrase after First run',
    'passphrase after the Lock screen',
    'idle at open',
    'idle at passphrase',
  ];
  expect(wanted.filter((path) => !reached.has(path))).toEqual([]);
}, 300_000);
