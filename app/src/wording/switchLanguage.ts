import { i18n } from '@lingui/core';
import type { Messages } from '@lingui/core';
import { isVariantOf } from '@/domain/languages';
import type { Language } from '@/domain/languages';

/** Each is a file of its own in a browser, and is evaluated only when it is asked for on a phone. */
const CATALOGUES: Record<Language, () => Promise<{ messages: Messages }>> = {
  en: async () => ({ messages: {} }),
  es: () => import('./catalogues/es.po'),
  de: () => import('./catalogues/de.po'),
  fr: () => import('./catalogues/fr.po'),
  'pt-BR': () => import('./catalogues/pt-BR.po'),
  ja: () => import('./catalogues/ja.po'),
};

/** Returns how to switch to the language, so that a caller who has changed its mind meanwhile need not. */
export async function loadLanguage(language: Language, deviceLocale: string): Promise<() => void> {
  const { messages } = await CATALOGUES[language]();
  // Numbers follow the device's own variant of the language: Mexico writes 1.5 and Spain 1,5.
  const locales = isVariantOf(deviceLocale, language) ? deviceLocale : language;
  return () => i18n.loadAndActivate({ locale: language, locales, messages });
}
