import { useState } from 'react';
import type { ReactNode } from 'react';
import { Button } from '@/ui/Button';

const AT_FIRST = 20;
const MORE = 100;

/** The start of a list that could be long, and a button for more while there is any. */
export function useFirstFew<T>(items: readonly T[]): [shown: T[], more: ReactNode] {
  const [count, setCount] = useState(AT_FIRST);
  return [
    items.slice(0, count),
    items.length > count && (
      <Button
        look="plain"
        label={`Show more (${items.length - count} left)`}
        onPress={() => setCount(count + MORE)}
      />
    ),
  ];
}
