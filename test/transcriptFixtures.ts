import { parseTranscript } from '@/core/transcript/text';

const WORD_DURATION_MS = 1000;

/**
 * Returns the words of consecutive overs, one a second. An over is a text, or
 * `{ text, ...fields }` with fields for its words. A lower-case letter has the
 * confidence 0.5.
 */
export function createWords(...overs) {
  return overs
    .flatMap((over) => {
      const { text, ...fields } =
        typeof over === 'string' ? { text: over } : over;
      const stationId =
        fields.direction === 'tx' ? null : (fields.stationId ?? 0);
      return parseTranscript(text).map((word) => ({
        ...word,
        characters: word.characters.map(({ symbol }) => ({
          symbol: symbol.toUpperCase(),
          confidence: /[a-z]/.test(symbol) ? 0.5 : 1,
        })),
        stationId,
        toneHz: 700 + 100 * stationId,
        wpm: 20,
        snrDb: 20,
        ...fields,
      }));
    })
    .map((word, index) => ({
      ...word,
      atMs: index * WORD_DURATION_MS,
      endMs: (index + 0.5) * WORD_DURATION_MS,
    }));
}
