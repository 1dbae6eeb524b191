/** What the key is doing during a step. Silence counts as a word gap. */
export const DIT = 0;
export const DAH = 1;
export const ELEMENT_GAP = 2;
export const CHARACTER_GAP = 3;
export const WORD_GAP = 4;

export const KEY_STATE_COUNT = 5;

/** For each step the network gives P(next state | state), row by row. */
export const TRANSITION_COUNT = KEY_STATE_COUNT * KEY_STATE_COUNT;
