import fc from 'fast-check';
import type { Request } from '@test/lock/model';
import { PINS, startReferee } from '@test/lock/referee';

type Referee = Awaited<ReturnType<typeof startReferee>>;

let mockReferee: Referee;

jest.mock('@/platform/crypto/wrapping', () => {
  const real = jest.requireActual('@/platform/crypto/wrapping');
  return {
    ...real,
    keyFromPin: (...args: unknown[]) => (mockReferee.onPinCheck(), real.keyFromPin(...args)),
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

async function guessWrongly(referee: Referee, times: number, fault: Dice['fault']) {
  for (let left = times; left > 0 && referee.stage() === 'locked'; left--) {
    if (referee.model.waitSec > 0) await referee.pass(referee.model.waitSec);
    const decisive = left === 1 || referee.model.misses === 9;
    await referee.play({ kind: 'unlock', pin: NOBODYS_PIN }, decisive ? fault : undefined);
  }
  if (referee.stage() === 'firstRun') reached.add(`fail-safe at ${referee.model.journals.length}`);
}

async function inSettings(referee: Referee, { move, pick, pin, fault }: Dice) {
  const depth = referee.depth();
  if (move < 7) return referee.lockNow();
  if (move < 9) return referee.play({ kind: 'confirm', pin }, fault);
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
  if (!(await referee.play({ kind: 'confirm', pin: referee.model.journals[depth]!.pin }))) return;
  await referee.play(request, fault);
  reached.add(`${request.kind} at ${depth}`);
  if (request.kind === 'setFailSafe' && pick % 3 < depth) {
    await referee.lockNow();
    await guessWrongly(referee, 10, fault);
  }
}

async function atLockScreen(referee: Referee, { move, pick, pin, fault }: Dice) {
  const { journals } = referee.model;
  if (move < 5) return referee.play({ kind: 'unlockByBiometrics' }, fault);
  if (move < 8) return referee.play({ kind: 'unlock', pin }, fault);
  if (move < 17) {
    const depth = pick % 2 ? journals.length - 1 : (pick / 2) % journals.length;
    return referee.play({ kind: 'unlock', pin: journals[depth]!.pin }, fault);
  }
  return guessWrongly(referee, 3 + (pick % 9), fault);
}

async function playOne(referee: Referee, thrown: Dice) {
  const { move, pick, pin, decoyPin, fault } = thrown;
  if (move === 0) return referee.restart(fault);
  if (move === 1) {
    referee.device.time.wall += (pick - 30) * 86_400_000;
    return referee.pass(0);
  }
  if (move === 2) return referee.pass(pick, fault);
  if (referee.model.waitSec > 0 && pick % 3 > 0) await referee.pass(referee.model.waitSec);
  if (referee.stage() === 'firstRun') return referee.play({ kind: 'setUp', pin, decoyPin }, fault);
  return referee.stage() === 'open' ? inSettings(referee, thrown) : atLockScreen(referee, thrown);
}

/** However the sequence went, every journal that is left opens to its own PIN. */
async function openEach(referee: Referee) {
  await referee.restart();
  for (const { pin } of [...referee.model.journals].reverse()) {
    await referee.pass(referee.model.waitSec);
    const request: Request = referee.model.firstRun
      ? { kind: 'setUp', pin, decoyPin: '' }
      : { kind: 'unlock', pin };
    if (!(await referee.play(request))) throw new Error(`${pin} no longer opens its journal`);
    await referee.lockNow();
  }
}

test(`the lock keeps its rules through ${SEQUENCES} random sequences with crashes and failed writes`, async () => {
  const property = fc.asyncProperty(
    fc.array(dice, { minLength: 6, maxLength: 16, size: 'max' }),
    async (sequence) => {
      mockReferee = await startReferee();
      for (const thrown of sequence) await playOne(mockReferee, thrown);
      await openEach(mockReferee);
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
