import type { ComponentProps, ReactNode } from 'react';
import { amountIn, checkAmount } from '@/domain/money';
import { useCurrency } from '@/toolkit/useCurrency';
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
  const currency = useCurrency();
  const amount = amountIn(value);
  const hint = checkAmount(amount) ? undefined : formatMoney(amount, currency);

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
