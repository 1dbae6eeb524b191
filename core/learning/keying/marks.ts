import type { Mark } from '@/core/morse/keying';

export interface DetectedKeying {
  /** The completed marks of the attempt. */
  marks: Mark[];
  isKeyDown: boolean;
}

/** Returns the lengths of the marks and of the gaps between them, in turn. */
export function listDurations(marks: readonly Mark[]): number[] {
  const edgesMs = marks.flatMap(({ startMs, endMs }) => [startMs, endMs]);
  return edgesMs.slice(1).map((edgeMs, index) => edgeMs - edgesMs[index]);
}

export function shiftMarks(marks: readonly Mark[], shiftMs: number): Mark[] {
  return marks.map(({ startMs, endMs }) => ({
    startMs: startMs + shiftMs,
    endMs: endMs + shiftMs,
  }));
}
