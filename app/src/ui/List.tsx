import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import type { ScrollViewProps } from 'react-native';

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
  return (
    <FlashList
      {...props}
      onEndReachedThreshold={2}
      maintainVisibleContentPosition={FOLLOW_THE_TOP}
      keyboardShouldPersistTaps="handled"
    />
  );
}
