import { screen } from '@testing-library/react-native';
import { device } from '@test/support/device';
import { press, renderApp } from '@test/support/renderApp';
import { COUNT_WORDS } from '@/features/backup/counts';
import { daysAgo } from '@/wording/ago';
import { formatList } from '@/wording/lists';
import { formatMoney } from '@/wording/money';
import { formatNumber } from '@/wording/numbers';

test('a Brazilian phone gets its plurals, numbers, money and days, with only the Intl that Hermes has', async () => {
  expect(Intl.PluralRules).toHaveProperty('polyfilled', true);
  expect(Intl.RelativeTimeFormat).toBeUndefined();
  device.locale = 'pt-BR';
  await renderApp();
  await press('Dar uma olhada');
  await press(/Pessoas/, 'tab');
  await screen.findByText(/^1 atividade · .*há 12 dias$/);

  // Portuguese rules count 1.5 as one, and English rules do not.
  expect([1, 1.5, 2, 1200].map(COUNT_WORDS.photos)).toEqual(['1 foto', '1,5 foto', '2 fotos', '1.200 fotos']);
  expect(formatNumber(4.25, 2)).toBe('4,25');
  expect(formatMoney(1234.5, 'BRL')).toBe('R$\u00a01.234,50');
  expect(daysAgo('2026-11-09', '2026-11-18')).toBe('há 9 dias');
  expect(formatList(['Ana', 'Ben', 'Sam'])).toBe('Ana, Ben e Sam');
});
