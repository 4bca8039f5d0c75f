import { i18n } from '@lingui/core';
import { t } from '@lingui/core/macro';

/** Spanish says "e" for "y" before the sound i: "Ana e Inés", but "agua y hielo". */
const SOUND_OF_I = /^h?[ií](?![aeoáéó])/i;

/** "Ana, Ben and Sam". Hermes has no Intl.ListFormat. */
export function formatList(items: readonly string[]): string {
  if (items.length < 2) return items[0] ?? '';
  const last = items.at(-1)!;
  const others = items
    .slice(0, -1)
    .reduce((before, next) => t({ message: `${before}, ${next}`, comment: 'The middle of a list' }));
  if (i18n.locale === 'es' && SOUND_OF_I.test(last)) return `${others} e ${last}`;
  return t({ message: `${others} and ${last}`, comment: 'The end of a list' });
}
