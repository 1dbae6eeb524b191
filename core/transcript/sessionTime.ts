import type { Pause, SessionTimes } from './types';

/** Counts the pauses at or before the session time `atMs`. */
export function countPausesBefore(
  pauses: readonly Pause[],
  atMs: number,
): number {
  return pauses.findLastIndex((pause) => pause.atMs <= atMs) + 1;
}

/** Returns the wall-clock time of the session time `atMs`, if it is known. */
export function convertToTimeMs(
  { startTimeMs, pauses }: SessionTimes,
  atMs: number,
): number | null {
  if (startTimeMs === null) {
    return null;
  }
  const pause: Pause | undefined = pauses[countPausesBefore(pauses, atMs) - 1];
  return pause ? pause.endTimeMs + atMs - pause.atMs : startTimeMs + atMs;
}

/** Returns the session time of `timeMs`, which must follow the last pause. */
export function convertToAtMs(
  { startTimeMs, pauses }: SessionTimes,
  timeMs: number,
): number {
  const pause: Pause | undefined = pauses[pauses.length - 1];
  return pause
    ? pause.atMs + timeMs - pause.endTimeMs
    : timeMs - (startTimeMs ?? timeMs);
}
