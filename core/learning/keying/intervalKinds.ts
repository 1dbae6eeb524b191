import {
  CHARACTER_GAP_UNITS,
  DAH_UNITS,
  ELEMENT_GAP_UNITS,
  WORD_GAP_UNITS,
} from '@/core/morse/timing';

/** An interval is a mark or a gap. The kinds index arrays, shortest first. */
export const DIT = 0;
export const DAH = 1;
export const ELEMENT_GAP = 2;
export const CHARACTER_GAP = 3;
export const WORD_GAP = 4;

export const MARK_KINDS = [DIT, DAH] as const;
export const GAP_KINDS = [ELEMENT_GAP, CHARACTER_GAP, WORD_GAP] as const;
export const INTERVAL_KINDS = [...MARK_KINDS, ...GAP_KINDS];

export type IntervalKind = (typeof INTERVAL_KINDS)[number];

/** The length of each kind, in dits. */
export const IDEAL_UNITS = [
  1,
  DAH_UNITS,
  ELEMENT_GAP_UNITS,
  CHARACTER_GAP_UNITS,
  WORD_GAP_UNITS,
];

/** Intervals alternate, and the first is a mark. */
export function isMarkIndex(index: number): boolean {
  return index % 2 === 0;
}

/** True for the gaps between characters and words, which a hand times loosely. */
export function isSpace(kind: IntervalKind): boolean {
  return kind >= CHARACTER_GAP;
}
