import type { DecodedWord } from '@/core/decoder/types';

/** Well above the 0.4 at which a character is drawn as unknown. */
const MIN_MEAN_CONFIDENCE = 0.7;
/** What one or two clicks or static crashes decode as. */
const STRAY_SYMBOLS = new Set(['E', 'T', 'I', 'A', 'N', 'M']);

/** Returns whether `word` is certain enough to end a repeated CQ. */
export function isReply({
  characters,
}: Pick<DecodedWord, 'characters'>): boolean {
  const confidenceSum = characters.reduce(
    (sum, { confidence }) => sum + confidence,
    0,
  );
  return (
    confidenceSum >= MIN_MEAN_CONFIDENCE * characters.length &&
    characters.some(({ symbol }) => !STRAY_SYMBOLS.has(symbol))
  );
}
