export const LANGUAGES = ['en', 'es', 'de', 'fr', 'pt-BR', 'ja'] as const;

export type Language = (typeof LANGUAGES)[number];

const baseOf = (tag: string): string => tag.split('-')[0]!.toLowerCase();

export const isVariantOf = (tag: string, language: Language): boolean => baseOf(tag) === baseOf(language);

/** The first of a device's languages that the app has, in any regional variant, or else English. */
export const languageAmong = (tags: readonly string[]): Language =>
  tags.flatMap((tag) => LANGUAGES.filter((language) => isVariantOf(tag, language)))[0] ?? 'en';
