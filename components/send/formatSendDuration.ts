import { Duration } from 'luxon';

/** Formats as "0.1 s", "42 s" or "3 min 05 s". */
export function formatSendDuration(durationMs: number): string {
  const seconds = Math.round(durationMs / 1000);
  if (seconds < 10) {
    return `${(durationMs / 1000).toFixed(1)} s`;
  }
  return Duration.fromObject({ seconds }).toFormat(
    seconds < 60 ? "s 's'" : "m 'min' ss 's'",
  );
}
