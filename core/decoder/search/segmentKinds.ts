// The first five index a Timing's durations and the Autocorrect model's outputs.
export const DIT = 0;
export const DAH = 1;
export const ELEMENT_GAP = 2;
export const CHARACTER_GAP = 3;
export const WORD_GAP = 4;
/** A long mark between words that is no part of the text, such as a tuning carrier. */
export const STRAY_MARK = 5;

export type SegmentKind = 0 | 1 | 2 | 3 | 4 | 5;
