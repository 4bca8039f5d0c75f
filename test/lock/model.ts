// The lock's rules once more, with no keys or files: what each request should do to what is stored.

export interface Model {
  journals: { pin: string; passphrase: string | null; failSafe: boolean; biometrics: boolean }[];
  misses: number;
  guesses: number;
  waitSec: number;
  firstRun: boolean;
}

/** What the app holds in memory alone, and so loses at a restart. */
export interface Launch {
  /** Of the open journal, or -1. */
  depth: number;
  /** The depths whose passphrase has been given. */
  remembered: number[];
  /** The journal whose PIN was right, and the decoy PIN that First run was given with it. */
  awaiting?: { depth: number; decoyPin: string };
}

export type Request =
  | { kind: 'setUp'; pin: string; decoyPin: string }
  | { kind: 'unlock'; pin: string }
  | { kind: 'unlockByBiometrics' }
  | { kind: 'givePassphrase'; passphrase: string }
  | { kind: 'setPassphrase'; passphrase: string | null }
  | { kind: 'confirm'; pin: string }
  | { kind: 'changePin'; pin: string }
  | { kind: 'setDecoy'; pin: string }
  | { kind: 'setFailSafe'; on: boolean }
  | { kind: 'clearDecoy' | 'enableBiometrics' | 'erase' };

export interface Outcome {
  /** Each state on the way, ending with the last. A fault may stop at any of them, but nowhere else. */
  states: Model[];
  refused?: true;
  opens?: number;
  awaiting?: Launch['awaiting'];
}

export const NOTHING: Model = { journals: [], misses: 0, guesses: 0, waitSec: 0, firstRun: true };

const WAIT_AFTER_GUESS = [0, 0, 0, 0, 0, 30, 60, 120, 240, 480, 960, 1920];

const guessed = (model: Model): Model => ({
  ...model,
  guesses: model.guesses + 1,
  waitSec: model.waitSec + (WAIT_AFTER_GUESS[model.guesses + 1] ?? 3600),
});

const opened = (model: Model, depth: number): Model =>
  depth === 0
    ? { ...NOTHING, journals: model.journals, firstRun: false }
    : { ...model, misses: 0, firstRun: false };

const erased = (model: Model, depth: number): Model =>
  depth === 0 ? NOTHING : { ...model, journals: model.journals.slice(0, depth), firstRun: true };

const added = (model: Model, pins: string[]): Model => ({
  ...model,
  journals: [
    ...model.journals.map((journal) => ({ ...journal, biometrics: false })),
    ...pins.map((pin) => ({ pin, passphrase: null, failSafe: false, biometrics: false })),
  ],
});

export function outcomeOf(model: Model, { depth, remembered, awaiting }: Launch, request: Request): Outcome {
  const { journals } = model;
  const bottom = journals.length - 1;
  const depthOf = (pin: string) => journals.findIndex((journal) => journal.pin === pin);
  const refusal = (...states: Model[]): Outcome => ({ states: [model, ...states], refused: true });
  const done = (...states: Model[]): Outcome => ({ states: [model, ...states] });
  const changed = (from: Model, change: object): Model => ({
    ...from,
    journals: journals.map((journal, index) => (index === depth ? { ...journal, ...change } : journal)),
  });
  const waiting = model.waitSec > 0;
  const asksPassphrase = (at: number) => Boolean(journals[at]?.passphrase) && !remembered.includes(at);

  switch (request.kind) {
    case 'setUp': {
      const { pin, decoyPin } = request;
      if (waiting || pin === decoyPin) return refusal();
      const counted = bottom < 0 ? model : decoyPin ? guessed(guessed(model)) : guessed(model);
      const match = depthOf(pin);
      const takesDecoy = decoyPin && (match < 0 || match === bottom);
      if (takesDecoy && depthOf(decoyPin) >= 0) return refusal(counted);
      if (asksPassphrase(match)) {
        const kept = decoyPin ? guessed(model) : model;
        return { ...done(counted, kept), awaiting: { depth: match, decoyPin: takesDecoy ? decoyPin : '' } };
      }
      const opens = match < 0 ? bottom + 1 : match;
      const pins = [...(match < 0 ? [pin] : []), ...(takesDecoy ? [decoyPin] : [])];
      return { ...done(counted, opened(added(counted, pins), opens)), opens };
    }
    case 'unlock': {
      if (waiting) return refusal();
      const counted = { ...guessed(model), misses: model.misses + 1 };
      const opens = depthOf(request.pin);
      if (asksPassphrase(opens)) return { ...done(counted, model), awaiting: { depth: opens, decoyPin: '' } };
      if (opens >= 0) return { ...done(counted, opened(model, opens)), opens };
      const armed = journals.findIndex((journal) => journal.failSafe);
      return counted.misses >= 10 && armed >= 0 ? done(counted, erased(counted, armed)) : refusal(counted);
    }
    case 'givePassphrase': {
      const { depth: opens, decoyPin } = awaiting!;
      if (waiting) return { ...refusal(), awaiting };
      if (request.passphrase !== journals[opens]!.passphrase) return { ...refusal(guessed(model)), awaiting };
      return { ...done(guessed(model), opened(decoyPin ? added(model, [decoyPin]) : model, opens)), opens };
    }
    case 'setPassphrase':
      return done(changed(model, { passphrase: request.passphrase, biometrics: false }));
    case 'unlockByBiometrics':
      return waiting || !journals[bottom]?.biometrics
        ? refusal()
        : { ...done(opened(model, bottom)), opens: bottom };
    case 'confirm':
      if (waiting) return refusal();
      return depthOf(request.pin) === depth
        ? done(guessed(model), opened(model, depth))
        : refusal(guessed(model));
    case 'changePin':
    case 'setDecoy': {
      if ((request.kind === 'setDecoy' && depth < bottom) || (depth > 0 && waiting)) return refusal();
      const counted = depth > 0 ? guessed(model) : model;
      if (depthOf(request.pin) >= 0) return refusal(counted);
      const { pin } = request;
      return done(counted, request.kind === 'setDecoy' ? added(counted, [pin]) : changed(counted, { pin }));
    }
    case 'clearDecoy':
      return done({ ...model, journals: journals.slice(0, depth + 1) });
    case 'setFailSafe':
      return done(changed(model, { failSafe: request.on }));
    case 'enableBiometrics':
      return depth < bottom || journals[depth]!.passphrase
        ? refusal()
        : done(changed(model, { biometrics: true }));
    case 'erase':
      return done(erased(model, depth));
  }
}
