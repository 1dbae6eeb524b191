import type { LanguageState } from '@/core/decoder/language/LanguageState';
import { getSymbolIndex } from '@/core/decoder/language/symbols';

/** The language model's predictions after some text, computed once. */
export class TextContext {
  private symbolProbabilities?: ArrayLike<number>;
  private lastSuccessor?: TextContext;

  /** `word` is the current word so far, which began in `wordStartLanguage`. */
  constructor(
    readonly language: LanguageState,
    readonly previousWord = '',
    readonly word = '',
    readonly wordStartLanguage = language,
  ) {}

  getSymbolProbability(symbol: string): number {
    this.symbolProbabilities ??= this.language.predictSymbols();
    return this.symbolProbabilities[getSymbolIndex(symbol)];
  }

  appendSymbol(symbol: string): TextContext {
    // The same symbol is appended for a character gap and then for a word gap.
    if (this.lastSuccessor?.word !== this.word + symbol) {
      this.lastSuccessor = new TextContext(
        this.language.appendSymbol(getSymbolIndex(symbol)),
        this.previousWord,
        this.word + symbol,
        this.wordStartLanguage,
      );
    }
    return this.lastSuccessor;
  }
}

/**
 * Recombines the texts that end in the same word, so that variants of earlier
 * words do not fill the beam.
 */
export class WordBoundary {
  private readonly probabilities = new Map<TextContext, number>();
  private nextContext?: TextContext;

  addText(context: TextContext, probability: number): void {
    if (this.nextContext) return;
    this.probabilities.set(
      context,
      (this.probabilities.get(context) ?? 0) + probability,
    );
  }

  /**
   * Continues the most probable text. The language model keeps every variant of
   * the word before the last, so that a guess does not confirm itself later.
   */
  getNextContext(): TextContext {
    if (this.nextContext) return this.nextContext;
    const texts = [...this.probabilities];
    const [best] = texts.reduce((first, second) =>
      second[1] > first[1] ? second : first,
    );
    best.wordStartLanguage.setLastWordReadings(
      texts.map(([context, probability]) => [
        context.previousWord,
        probability,
      ]),
    );
    this.probabilities.clear();
    this.nextContext = new TextContext(best.language.endWord(), best.word);
    return this.nextContext;
  }
}
