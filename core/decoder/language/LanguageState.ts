import { mapPacked } from '@/core/collections/mapPacked';
import { clamp, computeSum } from '@/core/dsp/statistics';

import { SYMBOLS, type SymbolSet, WORD_END } from './symbols';
import type { WeightedWord } from './weightedWords';
import { type Component, WordHistory } from './WordHistory';

/** Any word may be cut short or run into the next, so clear timing prevails. */
const MIN_END_PROBABILITY = 0.01;
const MAX_END_PROBABILITY = 0.99;
/**
 * Every prefix may still be a code group, with at least this probability. That
 * bounds the cost of any symbol, so the model never overrides a clear signal.
 */
const MIN_CODE_GROUP_WEIGHT = 0.01;
/** Sending without word gaps must still be committed. */
const MAX_WORD_LENGTH = 40;

/**
 * The language model after some text: a mixture of sources of words, each
 * weighted by how well it explains the current word so far.
 */
export class LanguageState {
  private readonly components: readonly Component[];
  private nextWordState: LanguageState | null = null;

  /**
   * `prefix` is the current word so far, and `lastSymbolProbability` that of its
   * last symbol in the state before.
   */
  constructor(
    private readonly history = new WordHistory(),
    readonly prefix = '',
    components = history.createComponents(),
    readonly lastSymbolProbability = 1,
  ) {
    this.components = normalizeWeights(components);
  }

  /** Probability that the word ends here. */
  getEndProbability(): number {
    if (this.prefix.length >= MAX_WORD_LENGTH) return 1;
    const { components } = this;
    let probability = 0;
    for (let index = 0; index < components.length; index++) {
      const { weight, node } = components[index];
      probability += weight * node.endProbability;
    }
    return clamp(probability, MIN_END_PROBABILITY, MAX_END_PROBABILITY);
  }

  /** Probability that the word goes on with one of `symbols`. */
  sumProbabilities(symbols: SymbolSet): number {
    const { components } = this;
    let probability = 0;
    for (let index = 0; index < components.length; index++) {
      const { weight, node } = components[index];
      probability += weight * node.sumProbabilities(symbols);
    }
    return probability;
  }

  /** Probability of each index of SYMBOLS, given that the word goes on. */
  predictSymbols(): number[] {
    const masses = new Array<number>(SYMBOLS.length).fill(0);
    for (const { weight, node } of this.components) {
      const { symbols, probabilities } = node;
      for (let branch = 0; branch < symbols.length; branch++) {
        masses[symbols[branch]] += weight * probabilities[branch];
      }
    }
    masses[WORD_END] = 0;
    const totalMass = computeSum(masses);
    for (let symbol = 0; symbol < masses.length; symbol++) {
      masses[symbol] /= totalMass;
    }
    return masses;
  }

  /** Returns the state after the symbol with index `symbol`. */
  appendSymbol(symbol: number): LanguageState {
    const components: Component[] = [];
    let probability = 0;
    for (let index = 0; index < this.components.length; index++) {
      const { source, weight, node } = this.components[index];
      const branch = node.symbols.indexOf(symbol);
      if (branch < 0) continue;
      const share = weight * node.probabilities[branch];
      components.push({ source, weight: share, node: node.getChild(branch) });
      probability += share;
    }
    const codeGroup = components[0];
    codeGroup.weight = Math.max(
      codeGroup.weight,
      MIN_CODE_GROUP_WEIGHT * probability,
    );
    return new LanguageState(
      this.history,
      this.prefix + SYMBOLS[symbol],
      components,
      probability,
    );
  }

  /** Returns the state at the start of the next word. */
  endWord(): LanguageState {
    // The session's alphabet and call signs may have changed since the start.
    if (this.prefix === '') return new LanguageState(this.history);
    if (!this.nextWordState) {
      const components = mapPacked(
        this.components,
        ({ source, weight, node }) => ({
          source,
          weight: weight * node.endProbability,
          node,
        }),
      );
      this.nextWordState = new LanguageState(
        this.history.appendWord(this.prefix, normalizeWeights(components)),
      );
    }
    return this.nextWordState;
  }

  /** Makes later words expect a repeat of any of `readings`, not only of the best. */
  setLastWordReadings(readings: readonly WeightedWord[]): void {
    this.history.setLastWordReadings(readings);
  }
}

function normalizeWeights(components: Component[]): Component[] {
  let totalWeight = 0;
  for (let index = 0; index < components.length; index++) {
    totalWeight += components[index].weight;
  }
  for (let index = 0; index < components.length; index++) {
    components[index].weight /= totalWeight;
  }
  return components;
}
