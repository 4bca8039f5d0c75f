import { plural, t } from '@lingui/core/macro';
import type { WhoToTell } from '@/journal/health/history';

/** How far the telling has come. Each entry with no name counts, since any of those may be someone different. */
export function progressOf({ test, history }: WhoToTell): { line: string; share: number } {
  const everyone = [...history.partners, ...history.unnamed];
  const toldIds = new Set(test.told);
  const told = everyone.filter(({ id }) => toldIds.has(id)).length;
  const count = everyone.length;
  if (count === 0) return { line: t`No partners in this time`, share: 0 };
  return {
    line: told === count ? t`Everyone has been told` : plural(count, { other: `${told} of # told` }),
    share: told / count,
  };
}
