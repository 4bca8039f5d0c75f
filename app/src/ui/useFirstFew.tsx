import { plural } from '@lingui/core/macro';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { Button } from './Button';

const MORE = 100;

/** The start of a list that could be long, and a button for more while there is any. */
export function useFirstFew<T>(items: readonly T[], atFirst = 20): [shown: T[], more: ReactNode] {
  const [count, setCount] = useState(atFirst);
  // The button would take the room of the one item that it hid.
  if (items.length <= count + 1) return [[...items], null];
  const more = (
    <Button
      look="plain"
      label={plural(items.length - count, { one: 'Show more (# left)', other: 'Show more (# left)' })}
      onPress={() => setCount(count + MORE)}
    />
  );
  return [items.slice(0, count), more];
}
