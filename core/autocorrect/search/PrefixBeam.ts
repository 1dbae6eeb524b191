import {
  KEY_STATE_COUNT,
  TRANSITION_COUNT,
} from '@/core/autocorrect/keyStates';
import { computeQuantile } from '@/core/dsp/statistics';

import type { LatticeArc } from './lattice';
import type { TextContext, WordBoundary } from './TextContext';

/** Reached only on a weak signal, since MIN_PROBABILITY prunes a clear one. */
const MAX_BEAM_WIDTH = 200;
/** A prefix is pruned below this fraction of the beam's probability. */
const MIN_PROBABILITY = 1e-5;
/** A smaller part of a prefix's probability is not recorded in the lattice. */
const MIN_ARC_SHARE = 5e-4;

/** A sequence of marks and gaps, whatever their timing. */
export class Prefix {
  /** Summed over all timings. Zero outside the beam. */
  probability = 0;
  nextProbability = 0;
  /** The latest arc into this prefix. */
  arc: LatticeArc | null = null;
  nextArc: LatticeArc | null = null;
  /** By key state. Reusing them is what merges the timings of a prefix. */
  extensions: (Extension | undefined)[] | null = null;

  /** `pattern` has the elements of the unfinished symbol. */
  constructor(
    readonly state: number,
    readonly pattern: string,
    readonly text: TextContext | WordBoundary,
  ) {}
}

/** One more mark or gap. */
export interface Extension {
  target: Prefix;
  /** The language model's factor. */
  weight: number;
  /** The text up to the symbol that the gap completes, if it does. */
  context?: TextContext;
}

/** Called for each likely change of `source` to another key `state`. */
type FollowTransition = (
  source: Prefix,
  state: number,
  probability: number,
) => void;

/** The most probable prefixes, advanced one step at a time. */
export class PrefixBeam {
  readonly prefixes: Prefix[];
  step = 0;
  private arcCount = 0;

  constructor(initialPrefix: Prefix) {
    initialPrefix.probability = 1;
    this.prefixes = [initialPrefix];
  }

  /** Applies the matrix of the current step in `transitions`. */
  advance(transitions: Float32Array, followTransition: FollowTransition): void {
    const { prefixes } = this;
    const offset = this.step * TRANSITION_COUNT;
    const sourceCount = prefixes.length;
    for (let index = 0; index < sourceCount; index++) {
      const source = prefixes[index];
      const stayIndex = offset + source.state * (KEY_STATE_COUNT + 1);
      source.nextProbability = source.probability * transitions[stayIndex];
    }
    for (let index = 0; index < sourceCount; index++) {
      const source = prefixes[index];
      const row = offset + source.state * KEY_STATE_COUNT;
      for (let state = 0; state < KEY_STATE_COUNT; state++) {
        const probability = source.probability * transitions[row + state];
        if (probability >= MIN_PROBABILITY && state !== source.state) {
          followTransition(source, state, probability);
        }
      }
    }
    this.prune();
    this.step++;
  }

  addContribution(source: Prefix, target: Prefix, probability: number): void {
    if (target.probability === 0 && target.nextProbability === 0) {
      this.prefixes.push(target);
    }
    target.nextProbability += probability;
    const share = probability / target.nextProbability;
    if (share < MIN_ARC_SHARE) return;
    const isSoleArc = share > 1 - MIN_ARC_SHARE;
    target.nextArc = {
      id: this.arcCount++,
      step: this.step,
      state: target.state,
      pattern: source.pattern,
      share: isSoleArc ? 1 : share,
      previous: source.arc,
      alternative: isSoleArc ? null : target.nextArc,
    };
  }

  private prune(): void {
    const { prefixes } = this;
    const count = prefixes.length;
    let total = 0;
    for (let index = 0; index < count; index++) {
      total += prefixes[index].nextProbability;
    }
    let threshold = MIN_PROBABILITY * total;
    if (count > MAX_BEAM_WIDTH) {
      const probabilities = prefixes.map((item) => item.nextProbability);
      const rank = 1 - MAX_BEAM_WIDTH / count;
      threshold = Math.max(threshold, computeQuantile(probabilities, rank));
    }

    let keptCount = 0;
    for (let index = 0; index < count; index++) {
      const prefix = prefixes[index];
      if (prefix.nextProbability >= threshold) {
        prefixes[keptCount++] = prefix;
        prefix.probability = prefix.nextProbability / total;
      } else {
        prefix.probability = 0;
        prefix.extensions = null;
        prefix.nextArc = null;
      }
      prefix.arc = prefix.nextArc;
      prefix.nextProbability = 0;
    }
    prefixes.length = keptCount;
  }
}
