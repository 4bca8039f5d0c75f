import { FlashList } from '@shopify/flash-list';
import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import type { ScrollViewProps } from 'react-native';
import { ReachedForEndContext } from './reachForEnd';
import { useTopOfTab } from './topOfTab';

export interface ListProps<T> extends Pick<ScrollViewProps, 'contentContainerStyle' | 'keyboardDismissMode'> {
  data: readonly T[];
  renderItem: (row: { item: T; index: number }) => ReactElement | null;
  keyExtractor: (item: T) => string;
  /** A row is reused only for another of its type. */
  getItemType?: (item: T) => string;
  onEndReached?: () => void;
  ListHeaderComponent?: ReactElement;
  ListEmptyComponent?: ReactElement;
}

// Else a new first row would arrive out of sight, above the top.
const FOLLOW_THE_TOP = { disabled: true };

/** A list of any length, which draws only the rows near the screen. */
export function List<T>(props: ListProps<T>): ReactNode {
  const list = useRef<FlashListRef<T>>(null);
  useTopOfTab(() => list.current?.scrollToOffset({ offset: 0, animated: true }));
  const [reached, setReached] = useState(false);
  return (
    <ReachedForEndContext value={reached}>
      <FlashList
        ref={list}
        {...props}
        onEndReachedThreshold={2}
        // Rows are listed well ahead of a swipe, so it takes a drag of the scroll indicator to hit the end.
        onScroll={({ nativeEvent: { contentOffset, layoutMeasurement, contentSize } }) =>
          contentOffset.y > 0 &&
          contentOffset.y + layoutMeasurement.height >= contentSize.height - 1 &&
          setReached(true)
        }
        maintainVisibleContentPosition={FOLLOW_THE_TOP}
        keyboardShouldPersistTaps="handled"
      />
    </ReachedForEndContext>
  );
}
