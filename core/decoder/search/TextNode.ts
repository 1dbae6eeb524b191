import type { LanguageState } from '@/core/decoder/language/LanguageState';

/** Stands for a sequence of complete words: hypotheses that agree on it share the object. */
export interface WordNode {
  previous: WordNode | null;
}

/**
 * Some text, shared by every hypothesis that has read it. Most are pruned
 * before their next mark, so the language model runs on first use.
 */
export class TextNode {
  private language: LanguageState | null = null;
  private symbolProbabilities: number[] | null = null;

  constructor(
    private readonly createLanguage: () => LanguageState,
    /** The last complete word. */
    readonly word: WordNode,
  ) {}

  getLanguage(): LanguageState {
    return (this.language ??= this.createLanguage());
  }

  /** Returns the probability that the next symbol is one of `symbols`. */
  sumProbabilities(symbols: readonly number[]): number {
    const probabilities = (this.symbolProbabilities ??=
      this.getLanguage().predictSymbols());
    let sum = 0;
    for (let index = 0; index < symbols.length; index++)
      sum += probabilities[symbols[index]];
    return sum;
  }
}
