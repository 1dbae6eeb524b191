import type { TranscriptWord } from '@/core/transcript/types';
import { MORSE_PATTERNS } from '@/core/morse/alphabet';

const MIN_CONFIDENCE = 0.9;
/**
 * As many dits and dahs as a call sign as short as N2E. Static crashes can
 * spell a shorter word, such as E, K or DE, with high confidence.
 */
const MIN_ELEMENT_COUNT = 8;

/** Returns whether `word` is certain enough to end a repeated CQ. */
export function isReply(word: TranscriptWord): boolean {
  const elementCount = word.characters
    .filter(({ confidence }) => confidence >= MIN_CONFIDENCE)
    .reduce((count, { symbol }) => count + MORSE_PATTERNS[symbol].length, 0);
  return elementCount >= MIN_ELEMENT_COUNT;
}
