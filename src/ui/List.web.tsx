import type { ReactNode } from 'react';
import { FlatList } from 'react-native';
import { FULL_BLEED } from './fullBleed.web';
import type { ListProps } from './List';

/**
 * FlashList reuses rows out of order, and a browser's Tab key and screen readers follow the page's order.
 * The keyboard is never dismissed: any scroll, even the list's own, would take the focus from a field.
 */
export function List<T>({ getItemType, keyboardDismissMode, ...rest }: ListProps<T>): ReactNode {
  return (
    <FlatList
      {...rest}
      style={FULL_BLEED}
      initialNumToRender={10}
      maxToRenderPerBatch={5}
      windowSize={5}
      onEndReachedThreshold={2}
    />
  );
}
