import type { Mark } from '@/core/morse/keying';
import { convertWpmToDitMs } from '@/core/morse/timing';

import {
  ELEMENT_GAP,
  IDEAL_UNITS,
  isSpace,
  type IntervalKind,
} from './intervalKinds';

/** Gives ideal timing to dits, dahs and spaces that were entered one by one. */
export function timeSteps(steps: readonly IntervalKind[], wpm: number): Mark[] {
  const ditMs = convertWpmToDitMs(wpm);
  const marks: Mark[] = [];
  let endMs = 0;
  let gapUnits = 0;
  for (const step of steps) {
    if (isSpace(step)) {
      gapUnits = Math.max(gapUnits, IDEAL_UNITS[step]);
    } else {
      const startMs = endMs + gapUnits * ditMs;
      endMs = startMs + IDEAL_UNITS[step] * ditMs;
      gapUnits = IDEAL_UNITS[ELEMENT_GAP];
      marks.push({ startMs, endMs });
    }
  }
  return marks;
}
