/** Nominal lengths, in dits. */
export const DAH_UNITS = 3;
export const ELEMENT_GAP_UNITS = 1;
export const CHARACTER_GAP_UNITS = 3;
export const WORD_GAP_UNITS = 7;

export const WORD_GAP_RATIO = WORD_GAP_UNITS / CHARACTER_GAP_UNITS;

/** The standard word PARIS is 50 dits long: 60,000 ms / 50. */
const DIT_MS_AT_ONE_WPM = 1200;

export function convertWpmToDitMs(wpm: number): number {
  return DIT_MS_AT_ONE_WPM / wpm;
}

export function convertDitMsToWpm(ditMs: number): number {
  return DIT_MS_AT_ONE_WPM / ditMs;
}
