import { LanguageState } from '@/core/decoder/language/LanguageState';
import { SessionVocabulary } from '@/core/decoder/language/SessionVocabulary';
import { WordHistory } from '@/core/decoder/language/WordHistory';
import type {
  DecodedCharacter,
  DecodedWord,
  LiveWord,
} from '@/core/decoder/types';
import { decodePattern, UNKNOWN_SYMBOL } from '@/core/morse/alphabet';
import type { Alphabet } from '@/core/settings/settings';

import { keepExactWords, type PassageWord } from './keepExactWords';
import type { Passage } from './planPassages';
import type { LatticeSymbol } from './search/lattice';
import { PrefixSearch } from './search/PrefixSearch';
import type { SearchWeights } from './search/weights';
import type { Task } from './task';
import { computeStepMs, findNearestRange } from './timeScale';

/**
 * The search counts the same audio twice, through the network and through the
 * live decoder. These two calibrate its odds of an error.
 */
const ERROR_ODDS_EXPONENT = 0.53;
const ERROR_ODDS_FACTOR = 1.4;

function createCharacter({
  pattern,
  probability,
}: LatticeSymbol): DecodedCharacter {
  const symbol = decodePattern(pattern);
  const errorOdds =
    ERROR_ODDS_FACTOR * (1 / probability - 1) ** ERROR_ODDS_EXPONENT;
  const confidence = 1 / (1 + errorOdds);
  return symbol === UNKNOWN_SYMBOL
    ? { symbol, pattern, confidence }
    : { symbol, confidence };
}

function createWords(
  symbols: LatticeSymbol[],
  { startMs, ditMs }: Passage,
): PassageWord[] {
  const stepMs = computeStepMs(ditMs);
  let firstIndex = 0;
  return symbols.flatMap(({ isWordEnd, endStep }, index) => {
    if (!isWordEnd) return [];
    const wordSymbols = symbols.slice(firstIndex, index + 1);
    firstIndex = index + 1;
    return {
      characters: wordSymbols.map(createCharacter),
      startMs: startMs + wordSymbols[0].startStep * stepMs,
      endMs: startMs + endStep * stepMs,
    };
  });
}

/** Turns the network's output for each passage into words. */
export class Transcriber {
  /** The corrected words of the over that each live word belongs to. */
  private readonly oversByLiveWord = new Map<LiveWord, DecodedWord[]>();
  private language: LanguageState;

  /** Each station's `liveWords` are in order of time. */
  constructor(
    liveWords: readonly LiveWord[],
    private readonly weights: SearchWeights,
    alphabet?: Alphabet,
  ) {
    this.language = new LanguageState(
      new WordHistory(new SessionVocabulary(alphabet)),
    );
    const latestOvers = new Map<number, DecodedWord[]>();
    for (const word of liveWords) {
      const over = (!word.isOverStart && latestOvers.get(word.stationId)) || [];
      latestOvers.set(word.stationId, over);
      this.oversByLiveWord.set(word, over);
    }
  }

  *transcribePassage(passage: Passage, transitions: Float32Array): Task<void> {
    const search = new PrefixSearch(passage, this.language, this.weights);
    const { symbols, language } = yield* search.findText(transitions);
    this.language = language;
    for (const word of keepExactWords(passage, createWords(symbols, passage))) {
      this.appendWord(word, findNearestRange(passage.liveWords, word));
    }
  }

  /** Returns the words so far, over by over. */
  listWords(): DecodedWord[] {
    return [...new Set(this.oversByLiveWord.values())]
      .filter((over) => over.length > 0)
      .sort(([first], [second]) => first.startMs - second.startMs)
      .flat();
  }

  /** The word takes its over, station and measurements from `liveWord`. */
  private appendWord(
    { characters, startMs, endMs }: PassageWord,
    liveWord: LiveWord,
  ): void {
    const { stationId, toneHz, wpm, snrDb, isCut } = liveWord;
    const over = this.oversByLiveWord.get(liveWord);
    over?.push({
      characters,
      startMs,
      endMs,
      isOverStart: over.length === 0,
      stationId,
      toneHz,
      wpm,
      snrDb,
      isCut,
    });
  }
}
