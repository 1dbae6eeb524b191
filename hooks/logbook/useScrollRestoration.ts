import { useFocusEffect, useNavigation } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useRef, type RefObject } from 'react';

/**
 * A FlashList loses its position if its screen has no size while it is
 * covered. Returns an `onScroll` handler, whose last position it restores.
 */
export function useScrollRestoration<Item>(
  listRef: RefObject<FlashListRef<Item> | null>,
): () => void {
  const navigation = useNavigation();
  const positionRef = useRef({ index: 0, viewOffset: 0 });

  useFocusEffect(
    useCallback(() => {
      const position = positionRef.current;
      const frameId = requestAnimationFrame(() => {
        const list = listRef.current;
        if (
          position.index > 0 &&
          list?.getFirstVisibleIndex() !== position.index
        ) {
          list?.scrollToIndex({ ...position, animated: false });
        }
      });
      return () => cancelAnimationFrame(frameId);
    }, [listRef]),
  );

  return () => {
    const list = listRef.current;
    if (list && navigation.isFocused()) {
      const index = list.getFirstVisibleIndex();
      const rowTop =
        list.getFirstItemOffset() + (list.getLayout(index)?.y ?? 0);
      const viewOffset = list.getAbsoluteLastScrollOffset() - rowTop;
      positionRef.current = { index, viewOffset };
    }
  };
}
