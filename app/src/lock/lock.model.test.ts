import fc from 'fast-check';
import type { Request } from '@test/lock/model';
import { PINS, startRuleChecker } from '@test/lock/ruleChecker';

type RuleChecker = Awaited<ReturnType<typeof startRuleChecker>>;

let mockChecker: RuleChecker;

jest.mock('@/platform/crypto/wrapping', () => {
  const real = jest.requireActual('@/platform/crypto/wrapping');
  return {
    ...real,
    keyFromPin: (...args: unknown[]) => (mockChecker.onPinCheck(), real.keyFromPin(...args)),
  };
});

const SEQUENCES = Number(process.env.LOCK_SEQUENCES ?? 2000);
const SEED = Number(process.env.LOCK_SEED ?? 4826);
const NOBODYS_PIN = '9999';

const dice = fc.record({
  move: fc.noBias(fc.nat(19)),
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
  ];
  const request = requests[move - 9]!;
  if (!(await checker.play({ kind: 'confirm', pin: checker.model.journals[depth]!.pin }))) return;
  await checker.play(request, fault);
  reached.add(`${request.kind} at ${depth}`);
  if (request.kind === 'setFailSafe' && pick % 3 < depth) {
    await checker.lockNow();
    await guessWrongly(checker, 10, fault);
  }
}

async function atLockScreen(checker: RuleChecker, { move, pick, pin, fault }: Dice) {
  const { journals } = checker.model;
  if (move < 5) return checker.play({ kind: 'unlockByBiometrics' }, fault);
  if (move < 8) return checker.play({ kind: 'unlock', pin }, fault);
  if (move < 17) {
    const depth = pick % 2 ? journals.length - 1 : (pick / 2) % journals.length;
    return checker.play({ kind: 'unlock', pin: journals[depth]!.pin }, fault);
  }
  return guessWrongly(checker, 3 + (pick % 9), fault);
}

async function playOne(checker: RuleChecker, thrown: Dice) {
  const { move, pick, pin, decoyPin, fault } = thrown;
  if (move === 0) return checker.restart(fault);
  if (move === 1) {
    checker.device.time.wall += (pick - 30) * 86_400_000;
    return checker.pass(0);
  }
  if (move === 2) return checker.pass(pick, fault);
  if (checker.model.waitSec > 0 && pick % 3 > 0) await checker.pass(checker.model.waitSec);
  if (checker.stage() === 'firstRun') return checker.play({ kind: 'setUp', pin, decoyPin }, fault);
  return checker.stage() === 'open' ? inSettings(checker, thrown) : atLockScreen(checker, thrown);
}

/** However the sequence went, every journal that is left opens to its own PIN. */
async function openEach(checker: RuleChecker) {
  await checker.restart();
  for (const { pin } of [...checker.model.journals].reverse()) {
    await checker.pass(checker.model.waitSec);
    const request: Request = checker.model.firstRun
      ? { kind: 'setUp', pin, decoyPin: '' }
      : { kind: 'unlock', pin };
    if (!(await checker.play(request))) throw new Error(`${pin} no longer opens its journal`);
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
    'fail-safe',
  ];
  const wanted = kinds.flatMap((kind) => [0, 1, 2].map((depth) => `${kind} at ${depth}`));
  expect(wanted.filter((path) => !reached.has(path))).toEqual([]);
}, 300_000);
