import { normalizeTypedText } from '@/core/text/normalizeTypedText';

export const MIN_CALLSIGN_LENGTH = 3;
export const MAX_CALLSIGN_LENGTH = 15;

const CALLSIGN_PATTERN = /^(?=.*[A-Z])[A-Z0-9]+(\/[A-Z0-9]+)*$/;

/** Trims and upper-cases `text`, and reads a slashed zero (Ø) as 0. */
export function normalizeCallsign(text: string): string {
  if (CALLSIGN_PATTERN.test(text)) {
    return text;
  }
  return normalizeTypedText(text)
    .replace(/[Ø∅]/g, '0')
    .replace(/ ?\/ ?/g, '/');
}

/** Returns the call sign that a user typed as `text`, or null if it is invalid. */
export function parseCallsign(text: string): string | null {
  const callsign = normalizeCallsign(text);
  const isValid =
    callsign.length >= MIN_CALLSIGN_LENGTH &&
    callsign.length <= MAX_CALLSIGN_LENGTH &&
    CALLSIGN_PATTERN.test(callsign);
  return isValid ? callsign : null;
}
