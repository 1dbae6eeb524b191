import { clamp, computeSum } from '@/core/dsp/statistics';

import { SYMBOLS, WORD_END } from './symbols';
import { type Component, WordHistory } from './WordHistory';

/** Any word may be cut short or run into the next, so timing has the last say. */
const MIN_END_PROBABILITY = 0.01;
const MAX_END_PROBABILITY = 0.99;
/** Every prefix may still be a code group, with at least this probability. */
const MIN_RANDOM_WEIGHT = 0.01;
/** Sending without word gaps must still be committed. */
const MAX_WORD_LENGTH = 40;

/**
 * The language model after some text: a mixture of sources of words, each
 * weighted by how well it explains the current word so far. Immutable.
 */
export class LanguageState {
  private readonly components: readonly Component[];

  constructor(
    private readonly history = new WordHistory(),
    private readonly prefix = '',
    components = history.createComponents(),
  ) {
    this.components = normalizeWeights(components);
  }

  /** Probability that the word ends here. */
  getEndProbability(): number {
    if (this.prefix.length >= MAX_WORD_LENGTH) return 1;
    let probability = 0;
    for (const { weight, node } of this.components) {
      const branch = node.symbols.indexOf(WORD_END);
      if (branch >= 0) probability += weight * node.probabilities[branch];
    }
    return clamp(probability, MIN_END_PROBABILITY, MAX_END_PROBABILITY);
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
    return new LanguageState(
      this.history,
      this.prefix + SYMBOLS[symbol],
      keepRandomSource(normalizeWeights(this.advanceComponents(symbol))),
    );
  }

  /** Returns the state at the start of the next word. */
  endWord(): LanguageState {
    if (this.prefix === '') return this;
    const components = normalizeWeights(this.advanceComponents(WORD_END));
    return new LanguageState(this.history.appendWord(this.prefix, components));
  }

  private advanceComponents(symbol: number): Component[] {
    const components: Component[] = [];
    for (const { source, weight, node } of this.components) {
      const branch = node.symbols.indexOf(symbol);
      if (branch < 0) continue;
      components.push({
        source,
        weight: weight * node.probabilities[branch],
        node: symbol === WORD_END ? node : node.getChild(branch),
      });
    }
    return components;
  }
}

function normalizeWeights(components: Component[]): Component[] {
  const totalWeight = components.reduce((sum, { weight }) => sum + weight, 0);
  for (const component of components) component.weight /= totalWeight;
  return components;
}

/** Bounds the cost of any symbol, so that the model never overrides a clear signal. */
function keepRandomSource(components: Component[]): Component[] {
  const random = components.find(({ source }) => source === 'random');
  if (random) random.weight = Math.max(random.weight, MIN_RANDOM_WEIGHT);
  return components;
}
