import { loadLanguage } from '@/wording/switchLanguage';
import { spanName } from './periodNames';

test.each([
  ['de', '17. Mai – 18. Nov. 2026'],
  ['ja', '2026年5月17日〜11月18日'],
] as const)('a span within a year names it once, where %s puts it', async (language, name) => {
  (await loadLanguage(language, language))();
  expect(spanName({ from: '2026-05-17', to: '2026-11-18' })).toBe(name);
});
