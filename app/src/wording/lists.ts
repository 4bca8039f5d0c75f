import { i18n } from '@lingui/core';
import { t } from '@lingui/core/macro';

/** Spanish says "e" for "y" before the sound i: "Ana e Inés", but "agua y hielo". */
const SOUND_OF_I = /^h?[ií](?![aeoáéó])/i;

/** "Ana, Ben, Sam", with the language's own comma. */
export function withCommas(items: readonly string[]): string {
  // The comma is looked up once, and not once for each item.
  const [before, next] = ['', ''];
  return items.join(t({ message: `${before}, ${next}`, comment: 'The middle of a list' }));
}

/** Sentences one after another. Japanese puts no space between them. */
export const asParagraph = ([first = '', ...rest]: readonly string[]): string =>
  // eslint-disable-next-line lingui/no-single-variables-to-translate -- The space is what is translated.
  rest.reduce((before, next) => t({ message: `${before} ${next}`, comment: 'Two sentences' }), first);

/** "Ana, Ben and Sam". Hermes has no Intl.ListFormat. */
export function formatList(items: readonly string[]): string {
  if (items.length < 2) return items[0] ?? '';
  const last = items.at(-1)!;
  const others = withCommas(items.slice(0, -1));
  if (i18n.locale === 'es' && SOUND_OF_I.test(last)) return `${others} e ${last}`;
  return t({ message: `${others} and ${last}`, comment: 'The end of a list' });
}
