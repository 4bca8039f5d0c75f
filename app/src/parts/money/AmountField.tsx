import { useEffect } from 'react';
import type { ComponentProps, ReactNode } from 'react';
import { amountIn, checkAmount } from '@/domain/money';
import { settleCurrency } from '@/journal/preferences';
import { useCurrency } from '@/toolkit/useCurrency';
import { useJournal } from '@/toolkit/useJournal';
import type { Bound } from '@/toolkit/editor/binding';
import { TextField } from '@/ui/TextField';
import { formatMoney } from '@/wording/money';

/** An amount as it is typed, with how it was read beneath. */
export function AmountField({
  label,
  value,
  problem,
  onChange,
}: Bound<string> & Pick<ComponentProps<typeof TextField>, 'label'>): ReactNode {
  const journal = useJournal();
  const currency = useCurrency();
  const amount = amountIn(value);
  const hint = checkAmount(amount) ? undefined : formatMoney(amount, currency);
  const isShown = hint !== undefined;

  // If this fails, the next amount tries.
  useEffect(() => {
    if (isShown && journal.preferences().currency === null)
      void journal.write((writer) => settleCurrency(writer, currency)).catch(() => undefined);
  }, [journal, currency, isShown]);

  return (
    <TextField
      label={label}
      placeholder={currency}
      inputMode="decimal"
      value={value}
      problem={problem}
      hint={hint}
      onChangeText={onChange}
    />
  );
}
