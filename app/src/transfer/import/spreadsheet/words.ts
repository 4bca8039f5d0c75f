import type { Kind, Protection, SeeAgain } from '@/domain/records';
import { fold } from '@/domain/text';
import { readNumber } from './times';

/** Reads a cell as one of a few meanings, each with the words that people use for it. */
function vocabulary<Meaning extends string>(
  words: Record<Meaning, string>,
): (cell: string) => Meaning | undefined {
  const meanings = new Map(
    (Object.keys(words) as Meaning[]).flatMap((meaning) =>
      words[meaning].split(', ').map((word) => [fold(word), meaning] as const),
    ),
  );
  return (cell) =>
    meanings.get(cell) ??
    meanings.get(
      fold(cell.slice(0, 60))
        .replace(/[.!\ufe0f]+$/, '')
        .replace(/ ?[+&/,] ?/g, ' and ')
        .replace(/[\s_-]+/g, ' '),
    );
}

const YES =
  'yes, y, true, checked, 1, x, ✓, ✔, ✅, 👍, yep, yeah, definitely, ja, oui, si, sim, wahr, vrai, да, はい';
const NO = 'no, n, false, 0, ✗, ❌, 👎, nope, never, nein, non, nao, nee, falsch, faux, нет, いいえ';
const UNSURE = 'unsure, unknown, maybe, perhaps, not sure, undecided, ?, vielleicht, peut etre, quizas';

/** What people type to say that a cell has no value. */
export const isNothing = (cell: string): boolean => /^(|[-–—?]+|n\/?a|none|null)$/i.test(cell);

const readYesOrNo = vocabulary({ yes: YES, no: NO });

function ticks(yes: string): (cell: string) => boolean | undefined {
  const read = vocabulary({ yes, no: NO });
  return (cell) => read(cell) && read(cell) === 'yes';
}

export const readTick = ticks(YES);

export const readCancelled = ticks(`${YES}, cancelled, canceled`);

export const readSeeAgain = vocabulary<SeeAgain>({ yes: YES, no: NO, unsure: UNSURE });

export const readProtectionWord = vocabulary<Protection>({
  yes: `${YES}, protected, condom, condoms, used`,
  no: `${NO}, unprotected, none, not used, no condom, without, without condom, no protection`,
  unknown: UNSURE,
});

export const readKind = vocabulary<Kind>({
  date: 'date, dates, cita, rendez vous, treffen, свидание',
  sex: 'sex, hookup, hook up, intercourse, intimacy, intimate, one night stand, solo, masturbation, sexual activity, sexo, sexe, sesso, seks, секс',
  both: 'both, date with sex, date and sex, sex and date, beides, ambos, les deux',
});

export const isSoloWord = (cell: string): boolean => /^(solo|masturbation)$/i.test(cell);

/** `2`, or yes for once and no for never. */
export function readTimes(cell: string): number | undefined {
  if (/^\d{1,9}([.,]0+)?$/.test(cell)) return Number.parseInt(cell);
  return readYesOrNo(cell) && Number(readYesOrNo(cell) === 'yes');
}

export interface Score {
  value: number;
  /** The top of the scale, where the cell states it. */
  outOf?: number;
  /** It is a row of stars, which has five unless it shows more. */
  isDrawn?: boolean;
}

/** `4`, `3,5`, `8/10`, `4 stars`, `80%` or `★★★★☆`. */
export function readScore(cell: string): Score | undefined {
  const plain = readNumber(cell);
  if (plain !== undefined) return { value: plain };
  if (cell.length > 30) return undefined;
  if (/^[★⭐*][★⭐*☆\ufe0f ]*$/.test(cell)) {
    const hasTen = cell.match(/[★⭐*☆]/g)!.length === 10;
    return { value: cell.match(/[★⭐*]/g)!.length, outOf: hasTen ? 10 : undefined, isDrawn: true };
  }
  const [, number = '', outOf, percent] =
    /^([\d.,]+) ?(?:(?:\/|out of|of) ?([1-9]\d*)|(%))? ?(?:stars?|[★⭐*]\ufe0f?)?$/i.exec(cell) ?? [];
  const value = readNumber(number);
  return value === undefined ? undefined : { value, outOf: percent ? 100 : Number(outOf) || undefined };
}
