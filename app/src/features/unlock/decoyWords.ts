import { t } from '@lingui/core/macro';

export const whatADecoyIs = (): string =>
  t`A decoy PIN opens a separate, empty journal that looks like the only one, for when someone insists on a look.`;

/** Said as a decoy is set, since First run must give no sign of it later. */
export const wayBackFromDecoy = (): string =>
  t`If someone erases all data inside the decoy, Diary looks new again, but your journal is safe: set your usual PIN on the welcome screen to bring it back.`;
