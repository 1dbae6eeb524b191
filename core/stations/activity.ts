import type { LiveWord } from '@/core/decoder/types';

export type SelectableWord = Pick<
  LiveWord,
  'stationId' | 'startMs' | 'endMs' | 'isOverStart' | 'toneHz' | 'snrDb'
> &
  Partial<Pick<LiveWord, 'levelDb'>>;

/** A station's latest over. */
export interface Activity {
  stationId: number;
  toneHz: number;
  startMs: number;
  endMs: number;
  /** Start of the station's first over since it was last silent for long. */
  firstStartMs: number;
  /** End of the over before it. */
  previousEndMs: number;
  /** Total duration of its words. */
  wordsMs: number;
  /** Both are means over its words, weighted by their duration. */
  levelDb: number;
  snrDb: number;
}

/** The latest over of each station, by station id. */
export type Activities = Map<number, Activity>;

/** A reply may start this long before the over that it answers has ended. */
export const MAX_REPLY_OVERLAP_MS = 500;

/** A station that has been silent for this long no longer holds the transcript. */
export const RELEASE_MS = 10_000;

/** Adds `word` to its station's activity, and returns that. */
export function recordWord(
  activities: Activities,
  word: SelectableWord,
): Activity {
  // Stored words have only the SNR, which ranks alike wherever the noise is flat.
  const { stationId, toneHz, startMs, endMs, snrDb, levelDb = snrDb } = word;
  const latest = activities.get(stationId);
  const over =
    latest && !word.isOverStart
      ? latest
      : {
          startMs,
          previousEndMs: latest?.endMs ?? -Infinity,
          wordsMs: 0,
          levelDb,
          snrDb,
        };
  const wordsMs = over.wordsMs + Math.max(1, endMs - startMs);
  const earlierWeight = over.wordsMs / wordsMs;
  const activity = {
    stationId,
    toneHz,
    startMs: over.startMs,
    endMs,
    firstStartMs:
      latest && startMs - latest.endMs < RELEASE_MS
        ? latest.firstStartMs
        : startMs,
    previousEndMs: over.previousEndMs,
    wordsMs,
    levelDb: levelDb + earlierWeight * (over.levelDb - levelDb),
    snrDb: snrDb + earlierWeight * (over.snrDb - snrDb),
  };
  activities.set(stationId, activity);
  return activity;
}

/** Returns whether two overs were sent at once, so that neither answers the other. */
export function areSimultaneous(first: Activity, second: Activity): boolean {
  const [earlier, later] =
    first.startMs < second.startMs ? [first, second] : [second, first];
  return (
    earlier.endMs > Math.min(later.startMs + MAX_REPLY_OVERLAP_MS, later.endMs)
  );
}
