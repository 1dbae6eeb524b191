import { useCallback } from 'react';
import { useStore } from 'zustand';

import {
  convertToAudioMs,
  convertToSessionMs,
} from '@/core/recordings/audioTimeline';
import type { TranscriptWord } from '@/core/transcript/types';
import { useStores } from '@/hooks/useStores';
import type { SessionDetail } from '@/services/recordings/loadSessionDetail';
import type { PlaybackStore } from '@/store/playbackStore';

/** Playback starts this much before a word, so that its first dit is whole. */
const LEAD_IN_MS = 200;

/** Connects the words of a transcript with positions in its recording. */
export function useWordPlayback(
  { words, timeline }: SessionDetail,
  playback: PlaybackStore,
) {
  const { notices } = useStores();

  const playingWord = useStore(playback, ({ isPlaying, positionMs }) => {
    const sessionMs = convertToSessionMs(timeline, positionMs + LEAD_IN_MS);
    return isPlaying
      ? words.findLast(({ atMs }) => atMs <= sessionMs)
      : undefined;
  });

  const playWord = useCallback(
    (word: TranscriptWord) => {
      const audioMs = convertToAudioMs(timeline, word.atMs);
      if (audioMs === null) {
        notices.getState().showNotice({
          kind: 'info',
          title: 'No audio for this part',
          message: 'Saving was paused when it was received.',
        });
      } else {
        playback.getState().play(Math.max(0, audioMs - LEAD_IN_MS));
      }
    },
    [notices, playback, timeline],
  );

  return { playingWord, playWord };
}
