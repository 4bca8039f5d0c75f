import { useMemo, useSyncExternalStore } from 'react';
import { regionCurrency } from '@/platform/region/currency';
import { useJournal } from './useJournal';

/** The code of the journal's one currency. */
export function useCurrency(): string {
  const { subscribe, preferences } = useJournal();
  const settled = useSyncExternalStore(subscribe, () => preferences().currency);
  return useMemo(() => settled ?? regionCurrency(), [settled]);
}
