import { useEffect, useRef, useState } from 'react';
import {
  useWindowDimensions,
  type ScrollView,
  type ScrollViewProps,
} from 'react-native';

import { POINTS_PER_MS, TILE_WIDTH } from '@/core/spectrogram/plotScale';
import type { PlaybackStore } from '@/store/playbackStore';

/** Where the playhead lands when the plot turns its page, in points. */
const PLAYHEAD_INSET = 24;

/**
 * Keeps the playhead in view of a horizontal ScrollView, and returns the part of
 * the plot, in whole tiles, that is on or next to the screen. A plot whose first
 * page has no word opens at `firstWordMs`, a position in the audio.
 */
export function usePlotScroll(playback: PlaybackStore, firstWordMs: number) {
  const scrollRef = useRef<ScrollView>(null);
  const viewportRef = useRef({ left: 0, width: 0 });
  const [firstTileIndex, setFirstTileIndex] = useState(0);
  const visibleTileCount = Math.ceil(useWindowDimensions().width / TILE_WIDTH);

  useEffect(
    () =>
      playback.subscribe(({ positionMs }, previousState) => {
        const x = positionMs * POINTS_PER_MS;
        const { left, width } = viewportRef.current;
        const isInView = left <= x && x <= left + width - PLAYHEAD_INSET;
        if (!isInView && positionMs !== previousState.positionMs) {
          scrollRef.current?.scrollTo({
            x: Math.max(0, x - PLAYHEAD_INSET),
            animated: Math.abs(x - left) <= width,
          });
        }
      }),
    [playback],
  );

  const scrollProps = {
    onLayout({ nativeEvent }) {
      const { width } = nativeEvent.layout;
      const isFirstLayout = viewportRef.current.width === 0;
      viewportRef.current.width = width;
      const x = firstWordMs * POINTS_PER_MS;
      if (isFirstLayout && x > width - PLAYHEAD_INSET) {
        scrollRef.current?.scrollTo({ x: x - PLAYHEAD_INSET, animated: false });
      }
    },
    onScroll({ nativeEvent: { contentOffset } }) {
      viewportRef.current.left = contentOffset.x;
      setFirstTileIndex(Math.floor(contentOffset.x / TILE_WIDTH));
    },
    scrollEventThrottle: 50,
  } satisfies ScrollViewProps;

  return {
    scrollRef,
    scrollProps,
    startTileIndex: Math.max(0, firstTileIndex - 1),
    // The next page is ready before playback reaches it.
    endTileIndex: firstTileIndex + 2 * visibleTileCount,
  };
}
