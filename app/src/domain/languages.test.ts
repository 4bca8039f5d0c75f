import { languageAmong } from './languages';

test.each([
  [['es-MX'], 'es'],
  [['de-CH', 'fr-CH'], 'de'],
  [['pt-PT'], 'pt-BR'],
  [['ja-JP'], 'ja'],
  [['fr-CA'], 'fr'],
  [['ca-ES', 'es-ES', 'en'], 'es'],
  [['en-DE', 'de-DE'], 'en'],
  [['zh-Hans-CN'], 'en'],
  [[], 'en'],
])('a device in %j gets %s', (tags, language) => expect(languageAmong(tags)).toBe(language));
