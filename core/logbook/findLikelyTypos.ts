import { MS_PER_MINUTE } from '@/constants/limits';
import { splitCallsign } from '@/core/callsign/splitCallsign';

import type { ContactDetails } from './Contact';
import { convertToTimeMs, formatDate, formatTime } from './utcDateTime';

/** Allows for a wall clock that is a little ahead of the phone's. */
const FUTURE_TOLERANCE_MS = 10 * MS_PER_MINUTE;

/** A prefix with a letter, a digit, and a suffix that ends in a letter. */
const HOME_CALL_PATTERN = /^\d?[A-Z]{1,3}\d[A-Z0-9]*[A-Z]$/;

/**
 * Describes each value that is valid but unlikely. What `saved` already had
 * is not questioned again.
 */
export function findLikelyTypos(
  details: ContactDetails,
  saved: ContactDetails | null,
  nowMs: number,
): string[] {
  const { callsign, qsoDateUtc, timeOnUtc } = details;
  const timeMs = convertToTimeMs(details);
  const messages: string[] = [];
  if (
    callsign !== saved?.callsign &&
    !HOME_CALL_PATTERN.test(splitCallsign(callsign).homeCall)
  ) {
    messages.push(
      `${callsign} does not look like a call sign. Check for I and 1, or O and 0.`,
    );
  }
  if (
    timeMs > nowMs + FUTURE_TOLERANCE_MS &&
    timeMs !== (saved && convertToTimeMs(saved))
  ) {
    messages.push(
      `${formatDate(qsoDateUtc)} ${formatTime(timeOnUtc)} UTC is in the future.`,
    );
  }
  return messages;
}
