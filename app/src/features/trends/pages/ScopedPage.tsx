import { memo } from 'react';
import type { ReactNode } from 'react';
import type { Reader } from '@/journal/store/access';
import type { TrendsQuery } from '@/journal/trends/scope';
import { Loaded } from '@/toolkit/Loaded';
import { Page } from '@/toolkit/Page';
import { useJournalQuery } from '@/toolkit/useJournalQuery';
import { useTrendsQuery } from '../choices';
import { Controls } from '../Controls';

interface Props<T> {
  read: (reader: Reader, query: TrendsQuery, now: number) => Promise<T>;
  children: (found: T) => ReactNode;
}

// While the next timeframe is read the last stays up, and need not be drawn again.
const Found = memo(function Found({ found, draw }: { found: unknown; draw: (found: never) => ReactNode }) {
  return draw(found as never);
});

function Read<T>({ read, children }: Props<T>): ReactNode {
  const query = useJournalQuery(read, [useTrendsQuery()], { keepPrevious: true });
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
