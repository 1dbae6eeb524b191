import type { TranscriptWord } from '@/core/transcript/types';

import { convertToAudioMs, type AudioTimeline } from './audioTimeline';

/** The result of one Autocorrect run. */
export interface Correction {
  /** The station that was chosen, or null for the session's transcript. */
  stationId: number | null;
  /** Over by over, in session time. */
  words: TranscriptWord[];
}

/** Whether a run for `stationId` covers `word`, which is shown for it. */
export function isCorrectable(
  word: TranscriptWord,
  stationId: number | null,
  timeline: AudioTimeline,
): boolean {
  return (
    word.direction === 'rx' &&
    (stationId === null || word.stationId === stationId) &&
    convertToAudioMs(timeline, word.atMs) !== null
  );
}
