import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';

import {
  convertToSessionMs,
  type AudioTimeline,
} from '@/core/recordings/audioTimeline';
import {
  getRowStartMs,
  type TranscriptRow,
} from '@/core/recordings/TranscriptRow';
import type { PlaybackStore } from '@/store/playbackStore';

/** Returns the ref of a list of `rows`, which then scrolls with the playhead. */
export function useRowFollowing(
  rows: readonly TranscriptRow[],
  timeline: AudioTimeline,
  playback: PlaybackStore,
) {
  const listRef = useRef<FlashListRef<TranscriptRow>>(null);

  useEffect(() => {
    let previousIndex = -1;
    return playback.subscribe(({ positionMs }, previousState) => {
      const list = listRef.current;
      if (list === null || positionMs === previousState.positionMs) {
        return;
      }
      const sessionMs = convertToSessionMs(timeline, positionMs);
      const index = rows.findLastIndex(
        (row) => getRowStartMs(row) <= sessionMs,
      );
      const { startIndex, endIndex } = list.computeVisibleIndices();
      // Playback of a tapped word starts just before it, perhaps a row above.
      const isVisible = (rowIndex: number) =>
        startIndex - 1 <= rowIndex && rowIndex <= endIndex;
      // Playback leaves a reader who has scrolled away alone; a seek does not.
      const isFollowing =
        isVisible(previousIndex) || Math.abs(index - previousIndex) > 1;
      if (isFollowing && !isVisible(index)) {
        list.scrollToIndex({ index: Math.max(0, index) });
      }
      previousIndex = index;
    });
  }, [rows, timeline, playback]);

  return listRef;
}
