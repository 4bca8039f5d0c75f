import { memo } from 'react';
import type { ReactNode } from 'react';
import { Loaded } from '@/toolkit/Loaded';
import { Page } from '@/toolkit/Page';
import { Controls } from '../Controls';
import { useScopedRead } from '../useScopedRead';
import type { ScopedRead } from '../useScopedRead';

interface Props<T> {
  read: ScopedRead<T>;
  children: (found: T) => ReactNode;
}

// While the next timeframe is read the last stays up, and need not be drawn again.
const Found = memo(function Found({ found, draw }: { found: unknown; draw: (found: never) => ReactNode }) {
  return draw(found as never);
});

function Read<T>({ read, children }: Props<T>): ReactNode {
  const query = useScopedRead(read);
  return <Loaded query={query}>{(found) => <Found found={found} draw={children} />}</Loaded>;
}

/** A page of figures that follow the timeframe and filters of Trends. */
export function ScopedPage<T>({ title, ...props }: Props<T> & { title: string }): ReactNode {
  return (
    <Page title={title}>
      <Controls />
      <Read {...props} />
    </Page>
  );
}
