import {
  DAH,
  type SegmentKind,
  WORD_GAP,
} from '@/core/decoder/search/segmentKinds';

/** A mark or gap as measured, with the kind that the search gave it. */
export interface KeyedInterval {
  kind: SegmentKind;
  /** 0 for the gap before a channel's first word. */
  frameCount: number;
  /** Of `frameCount`. */
  variance: number;
}

export const isMark = ({ kind }: KeyedInterval) => kind <= DAH;
export const isInsideWord = ({ kind }: KeyedInterval) => kind !== WORD_GAP;

export function evaluateNormalDensity(error: number, variance: number): number {
  return (
    Math.exp((-error * error) / (2 * variance)) /
    Math.sqrt(2 * Math.PI * variance)
  );
}
