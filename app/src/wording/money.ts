import { numberFormat } from './numbers';

/** "£12.50", and "£40" for a whole amount. */
export const formatMoney = (amount: number, currency: string): string =>
  numberFormat({
    style: 'currency',
    currency,
    ...(Number.isInteger(amount) && { minimumFractionDigits: 0, maximumFractionDigits: 0 }),
  }).format(amount);
