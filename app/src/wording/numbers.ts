import { i18n } from '@lingui/core';

// Making a formatter costs a hundred times more than using one.
const formatters = new Map<string, Intl.NumberFormat>();

export function numberFormat(options: Intl.NumberFormatOptions): Intl.NumberFormat {
  const locale = String(i18n.locales ?? i18n.locale);
  const key = locale + JSON.stringify(options);
  if (!formatters.has(key)) formatters.set(key, new Intl.NumberFormat(locale, options));
  return formatters.get(key)!;
}

/** As the app's language writes it, with exactly this many decimals. */
export const formatNumber = (value: number, decimals = 0): string =>
  numberFormat({ minimumFractionDigits: decimals, maximumFractionDigits: decimals }).format(value);
