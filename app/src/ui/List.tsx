import { FlashList } from '@shopify/flash-list';
import type { FlashListRef } from '@shopify/flash-list';
import { useRef } from 'react';
import type { ReactElement, ReactNode } from 'react';
import type { ScrollViewProps } from 'react-native';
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
  return (
    <FlashList
      ref={list}
      {...props}
      onEndReachedThreshold={2}
      maintainVisibleContentPosition={FOLLOW_THE_TOP}
      keyboardShouldPersistTaps="handled"
    />
  );
}
