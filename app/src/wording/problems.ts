import { t } from '@lingui/core/macro';
import { problemOf } from '@/domain/failure';
import type { MaybeProblem, Problem, ProblemCode } from '@/domain/failure';
import { BACKUP_WORDS } from './backup';
import { CHECK_WORDS } from './checks';
import { DEVICE_WORDS } from './device';
import { EDITOR_WORDS } from './editors';
import { HEALTH_WORDS } from './health';
import { IMPORT_WORDS } from './import';
import { JOURNAL_WORDS } from './journal';
import { LOCK_WORDS } from './lock';
import type { Words } from './words';

const WORDS: Words<ProblemCode> = {
  outOfSpace: () => t`The device is out of space. Free some, then try again.`,
  damagedFile: ({ detail }) => t`A file is damaged (${detail}). If this goes on, a backup is the way back.`,
  deviceFailed: ({ detail }) => t`The device reported a problem (${detail}). Try again.`,
  notAnAmount: () => t`Enter an amount, like 12.50 or 12,50.`,
  ...BACKUP_WORDS,
  ...CHECK_WORDS,
  ...DEVICE_WORDS,
  ...EDITOR_WORDS,
  ...HEALTH_WORDS,
  ...IMPORT_WORDS,
  ...JOURNAL_WORDS,
  ...LOCK_WORDS,
};

/** A problem in the owner's words. */
export function say(problem: Problem): string;
export function say(problem: MaybeProblem): string | undefined;
export function say(problem: MaybeProblem): string | undefined {
  return problem && WORDS[problem.code](problem as never, say);
}

/** What to tell the owner about any error. */
export const explain = (error: unknown): string => say(problemOf(error));
