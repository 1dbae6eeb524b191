import type { TimeRange } from './timeScale';

/** The states of the key, in the order of the network's output. */
export const DIT = 0;
export const DAH = 1;
export const ELEMENT_GAP = 2;
export const CHARACTER_GAP = 3;
/** Also any longer silence. */
export const WORD_GAP = 4;
export const KEY_STATE_COUNT = 5;

/** For each step the network gives P(next state | state), row by row. */
export const TRANSITION_COUNT = KEY_STATE_COUNT * KEY_STATE_COUNT;

export type KeyEdge = [step: number, state: number];

interface KeyedPattern {
  pattern: string;
  marks: readonly TimeRange[];
  isWordEnd: boolean;
}

/** Lists the step at which each key state begins. No two edges share a step. */
export function listKeyEdges(
  characters: readonly KeyedPattern[],
  convertToStep: (timeMs: number) => number,
): KeyEdge[] {
  const edges: KeyEdge[] = [];
  let step = -1;
  const addEdge = (timeMs: number, state: number) => {
    step = Math.max(step + 1, convertToStep(timeMs));
    edges.push([step, state]);
  };
  for (const { pattern, marks, isWordEnd } of characters) {
    const lastGap = isWordEnd ? WORD_GAP : CHARACTER_GAP;
    marks.forEach(({ startMs, endMs }, index) => {
      addEdge(startMs, pattern[index] === '.' ? DIT : DAH);
      addEdge(endMs, index === marks.length - 1 ? lastGap : ELEMENT_GAP);
    });
  }
  return edges;
}
