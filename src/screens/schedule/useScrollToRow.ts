import { type RefObject, useCallback, useLayoutEffect, useRef } from 'react';
import type { FlatList, FlatListProps } from 'react-native';

type ScrollProps<Item> = Pick<
  FlatListProps<Item>,
  'onContentSizeChange' | 'onScrollToIndexFailed'
> & {
  ref: RefObject<FlatList<Item> | null>;
};

/** Props for a FlatList that centres the row at `index` once, and again when `index` changes. */
export function useScrollToRow<Item>(index: number): ScrollProps<Item> {
  const ref = useRef<FlatList<Item>>(null);
  const pendingIndex = useRef(-1);

  const scrollToPendingRow = useCallback(() => {
    // The rows report their layout in the same frame as the content size, in no fixed order.
    requestAnimationFrame(() => {
      const targetIndex = pendingIndex.current;
      pendingIndex.current = -1;
      if (targetIndex >= 0) {
        ref.current?.scrollToIndex({ index: targetIndex, viewPosition: 0.5, animated: false });
      }
    });
  }, []);

  useLayoutEffect(() => {
    pendingIndex.current = index;
    scrollToPendingRow();
  }, [index, scrollToPendingRow]);

  return {
    ref,
    onContentSizeChange: scrollToPendingRow,
    // The row is not measured yet. Rendering it changes the content size, which retries.
    onScrollToIndexFailed: failure => {
      pendingIndex.current = failure.index;
    },
  };
}
