import currencies from 'country-to-currency';
import { region } from './region';

/** A browser tells only its language, so this is the currency of that language's country. */
export function regionCurrency(): string {
  const country = new Intl.Locale(region().locale).maximize().region;
  return currencies[country as keyof typeof currencies] ?? 'USD';
}
