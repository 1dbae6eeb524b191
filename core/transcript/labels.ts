import { formatTime, getUtcDateTime } from '@/core/logbook/utcDateTime';
import { formatElapsedTime } from '@/core/recordings/formatSession';

import type { Over, Pause, Station } from './types';

/** Larger than the jitter of the tone estimate. */
const TONE_STEP_HZ = 5;

/** Rounds `toneHz` so that its readout does not flicker. */
export function roundTone(toneHz: number): number {
  return Math.round(toneHz / TONE_STEP_HZ) * TONE_STEP_HZ;
}

export function formatTone(toneHz: number): string {
  return `${roundTone(toneHz)} Hz`;
}

/** A station is named by its tone until it has signed. */
export function getStationLabel({ callsign, toneHz }: Station): string {
  return callsign ?? formatTone(toneHz);
}

export function getSenderLabel({ direction, sender, toneHz }: Over): string {
  if (direction === 'tx') {
    return 'Sent';
  }
  return sender ?? (toneHz === null ? 'Received' : formatTone(toneHz));
}

/** Returns `14:32 UTC`, or the position `4:05` in an imported file. */
export function formatOverTime({ timeMs, atMs }: Over): string {
  return timeMs === null
    ? formatElapsedTime(atMs)
    : `${formatTime(getUtcDateTime(timeMs).timeOnUtc)} UTC`;
}

export function formatPause({ startTimeMs, endTimeMs }: Pause): string {
  const durationS = Math.round((endTimeMs - startTimeMs) / 1000);
  return durationS < 120
    ? `Paused for ${durationS} s`
    : `Paused for ${Math.round(durationS / 60)} min`;
}
