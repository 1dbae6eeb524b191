import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

/** Under two lines of copy from the end still counts as the end. */
const END_TOLERANCE = 48;

/** Keeps a list at its end until the user scrolls back. */
export function useAutoScroll<Item>() {
  const listRef = useRef<FlashListRef<Item>>(null);
  const positionRef = useRef({ offset: 0, endOffset: 0 });
  const [isFollowing, setIsFollowing] = useState(true);

  function followEnd() {
    if (isFollowing) {
      listRef.current?.scrollToEnd({ animated: false });
    }
  }

  function resumeFollowing() {
    setIsFollowing(true);
    listRef.current?.scrollToEnd({ animated: false });
  }

  function handleScroll({
    nativeEvent,
  }: NativeSyntheticEvent<NativeScrollEvent>) {
    const offset = nativeEvent.contentOffset.y;
    const endOffset =
      nativeEvent.contentSize.height - nativeEvent.layoutMeasurement.height;
    const previous = positionRef.current;
    positionRef.current = { offset, endOffset };
    if (offset >= endOffset - END_TOLERANCE) {
      setIsFollowing(true);
    } else if (offset < previous.offset && endOffset === previous.endOffset) {
      // The list moves back by itself only when its size changes.
      setIsFollowing(false);
    }
  }

  return {
    isFollowing,
    resumeFollowing,
    listProps: {
      ref: listRef,
      onScroll: handleScroll,
      onLayout: followEnd,
      onContentSizeChange: followEnd,
    },
  };
}
