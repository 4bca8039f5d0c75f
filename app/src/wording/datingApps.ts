import { t } from '@lingui/core/macro';

/** Three that are common where the language is spoken. */
export const datingApps = (): [string, string, string] => [
  t({ message: 'Hinge', comment: 'A dating app. Name one that is common where the language is spoken' }),
  t({ message: 'Tinder', comment: 'A dating app' }),
  t({ message: 'Bumble', comment: 'A dating app' }),
];
