import { t } from '@lingui/core/macro';
import currencies from 'country-to-currency';
import ChevronDown from 'lucide/dist/esm/icons/chevron-down.mjs';
import type { ReactNode } from 'react';
import { setPreference } from '@/journal/preferences';
import { useAttempt } from '@/toolkit/useAttempt';
import { useCurrency } from '@/toolkit/useCurrency';
import { useJournal } from '@/toolkit/useJournal';
import { Chips } from '@/ui/Chip';
import { Field } from '@/ui/Field';
import { MenuChip } from '@/ui/MenuChip';
import type { MenuOption } from '@/ui/MenuChip';
import { numberFormat } from '@/wording/numbers';

const MOST_USED = ['USD', 'EUR', 'GBP', 'JPY', 'BRL', 'CAD', 'AUD', 'CHF', 'MXN', 'INR'];

function optionOf(code: string): MenuOption<string> {
  const name = numberFormat({
    style: 'currency',
    currency: code,
    currencyDisplay: 'name',
    maximumFractionDigits: 0,
    minimumFractionDigits: 0,
  });
  return {
    value: code,
    label: code,
    detail: name
      .format(100)
      .replace(/\p{Nd}+/u, '')
      .trim(),
  };
}

/** It names the amounts, and converts none. */
export function CurrencySetting(): ReactNode {
  const journal = useJournal();
  const attempt = useAttempt();
  const currency = useCurrency();

  function find(typed: string): MenuOption<string>[] {
    const wanted = typed.trim().toLowerCase();
    const codes = new Set([currency, ...MOST_USED, ...(wanted ? Object.values(currencies).sort() : [])]);
    return [...codes]
      .map(optionOf)
      .filter(({ label, detail }) => `${label} ${detail}`.toLowerCase().includes(wanted));
  }

  return (
    <Field label={t`Currency`}>
      <Chips>
        <MenuChip
          label={t`Currency`}
          icon={ChevronDown}
          options={[{ value: currency, label: currency }]}
          find={find}
          value={currency}
          onChange={(value) => attempt(() => setPreference(journal, 'currency', value, Date.now()))}
        />
      </Chips>
    </Field>
  );
}
