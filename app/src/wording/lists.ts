import { t } from '@lingui/core/macro';

/** "Ana, Ben and Sam". Hermes has no Intl.ListFormat. */
export function formatList(items: readonly string[]): string {
  if (items.length < 2) return items[0] ?? '';
  const last = items.at(-1)!;
  const others = items
    .slice(0, -1)
    .reduce((before, next) => t({ message: `${before}, ${next}`, comment: 'The middle of a list' }));
  return t({ message: `${others} and ${last}`, comment: 'The end of a list' });
}
