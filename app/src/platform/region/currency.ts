import { getLocales } from 'expo-localization';

export const regionCurrency = (): string => getLocales()[0].currencyCode ?? 'USD';
