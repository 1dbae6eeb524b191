import { WORD_GAP } from '@/core/decoder/search/segmentKinds';

/** The key's states are the kinds DIT to WORD_GAP; silence is a word gap. */
export const KEY_STATE_COUNT = WORD_GAP + 1;

/** For each step the network gives P(next state | state), row by row. */
export const TRANSITION_COUNT = KEY_STATE_COUNT * KEY_STATE_COUNT;
