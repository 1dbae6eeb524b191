import { useCallback } from 'react';
import { useStore } from 'zustand';

import {
  convertToAudioMs,
  convertToSessionMs,
  type AudioTimeline,
} from '@/core/recordings/audioTimeline';
import { countWordsUpTo } from '@/core/recordings/wordTimes';
import type { TranscriptWord } from '@/core/transcript/types';
import { useStores } from '@/hooks/useStores';
import type { PlaybackStore } from '@/store/playbackStore';

/** Playback starts this much before a word, so that its first dit is whole. */
const LEAD_IN_MS = 200;

const NO_AUDIO_MESSAGES = {
  rx: 'Saving was paused when it was received.',
  tx: 'Zerobeat does not record while you send.',
};

/** Connects `words`, which are in order of time, with positions in the audio. */
export function useWordPlayback(
  words: readonly TranscriptWord[],
  timeline: AudioTimeline,
  playback: PlaybackStore,
) {
  const { notices } = useStores();

  const playingWord = useStore(playback, ({ isPlaying, positionMs }) => {
    const sessionMs = convertToSessionMs(timeline, positionMs + LEAD_IN_MS);
    return isPlaying ? words[countWordsUpTo(words, sessionMs) - 1] : undefined;
  });

  const playWord = useCallback(
    ({ atMs, direction }: TranscriptWord) => {
      const audioMs = convertToAudioMs(timeline, atMs);
      if (audioMs === null || direction === 'tx') {
        notices.getState().showNotice({
          kind: 'info',
          title: 'No audio for this part',
          message: NO_AUDIO_MESSAGES[direction],
        });
      } else {
        playback.getState().play(Math.max(0, audioMs - LEAD_IN_MS));
      }
    },
    [notices, playback, timeline],
  );

  return { playingWord, playWord };
}
