import type { ExtendContext } from '@/core/decoder/language/contexts';
import {
  formatWeightedWords,
  type WeightedWord,
} from '@/core/decoder/language/weightedWords';
import {
  CALLSIGN_CLASS,
  classifyWord,
} from '@/core/decoder/language/wordClasses';
import { splitSymbols } from '@/core/morse/alphabet';

/** A rarer word says too little about what follows it. */
const MIN_PREDECESSOR_COUNT = 300;
const MIN_PAIR_COUNT = 10;
/** Keeps a call sign possible after a word that the generator never puts before one. */
const CALLSIGN_RATIO_SMOOTHING = 0.4;

export function countWords(words: string[]): Map<string, number> {
  const counts = new Map<string, number>();
  for (const word of words) counts.set(word, (counts.get(word) ?? 0) + 1);
  return counts;
}

/**
 * Returns the weighted symbols after each context; '' ends the word. Each
 * context borrows `smoothingCount` observations from those that end like it.
 */
export function trainContextModel(
  words: string[],
  extendContext: ExtendContext,
  smoothingCount = 0,
): Record<string, string> {
  const symbolsByContext: Record<string, string[]> = {};
  const symbolsByEnding: Record<string, string[]> = {};
  for (const word of words) {
    let context = '';
    for (const symbol of [...splitSymbols(word), '']) {
      (symbolsByContext[context] ??= []).push(symbol);
      (symbolsByEnding[context.slice(-1)] ??= []).push(symbol);
      context = extendContext(context, symbol);
    }
  }
  return Object.fromEntries(
    Object.entries(symbolsByContext).map(([context, symbols]) => {
      const counts = countWords(symbols);
      const borrowed = symbolsByEnding[context.slice(-1)];
      const weights = [...countWords(borrowed)].map(
        ([symbol, count]): WeightedWord => [
          symbol,
          (counts.get(symbol) ?? 0) +
            (smoothingCount * count) / borrowed.length,
        ],
      );
      return [
        context,
        formatWeightedWords(weights.filter(([, weight]) => weight > 0)),
      ];
    }),
  );
}

const isCallsign = (word: string) => classifyWord(word) === CALLSIGN_CLASS;

function measureCallsignShare(words: string[]): number {
  return words.filter(isCallsign).length / words.length;
}

/**
 * For each common word class ('' starts an over): the words that follow it,
 * and how much likelier than usual a call sign is.
 */
export function trainWordPairs(overs: string[][]) {
  const followers: Record<string, string[]> = {};
  for (const over of overs) {
    over.forEach((word, index) => {
      (followers[classifyWord(over[index - 1] ?? '')] ??= []).push(word);
    });
  }

  const usualShare = measureCallsignShare(overs.flat());
  const successors: Record<string, string> = {};
  const callsignRatios: Record<string, number> = {};
  for (const [wordClass, words] of Object.entries(followers)) {
    // Any click reads as E, so E must not predict another.
    if (words.length < MIN_PREDECESSOR_COUNT || wordClass === 'E') continue;
    const counts = countWords(words.filter((word) => !isCallsign(word)));
    successors[wordClass] = formatWeightedWords(
      [...counts].filter(([, count]) => count >= MIN_PAIR_COUNT),
    );
    const ratio = measureCallsignShare(words) / usualShare;
    const smoothedRatio = ratio + CALLSIGN_RATIO_SMOOTHING * (1 - ratio);
    callsignRatios[wordClass] = Number(smoothedRatio.toFixed(2));
  }
  return { successors, callsignRatios };
}
