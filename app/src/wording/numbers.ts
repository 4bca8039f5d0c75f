import { i18n } from '@lingui/core';

/** As the app's language writes it, with exactly this many decimals. */
export const formatNumber = (value: number, decimals = 0): string =>
  i18n.number(value, { minimumFractionDigits: decimals, maximumFractionDigits: decimals });
