import { KEY_STATE_COUNT } from '@/core/autocorrect/keyStates';
import { computeQuantile } from '@/core/dsp/statistics';

import type { Prefix } from './Prefix';
import type { Trace } from './trace';

const BEAM_WIDTH = 64;
/** A hypothesis is pruned below this fraction of the beam's probability. */
const MIN_PROBABILITY = 3e-6;

export class Hypothesis {
  /** Summed over all timings of `prefix`. Zero outside the beam. */
  probability = 0;
  nextProbability = 0;
  /** The largest term of `nextProbability`, whose timing is the one kept. */
  maxContribution = 0;
  trace: Trace | null = null;
  symbolStartMs = 0;
  /** By key state. Reusing them is what merges the timings of a prefix. */
  successors: (Hypothesis | undefined)[] | null = null;

  constructor(readonly prefix: Prefix) {}
}

/** Called for each likely change of `source` to another key `state`. */
type FollowTransition = (
  source: Hypothesis,
  state: number,
  probability: number,
) => void;

/** The most probable hypotheses, advanced one step at a time. */
export class Beam {
  constructor(public hypotheses: Hypothesis[]) {
    for (const hypothesis of hypotheses) hypothesis.probability = 1;
  }

  /** Applies the transition matrix at `offset` in `transitions`. */
  advance(
    transitions: Float32Array,
    offset: number,
    followTransition: FollowTransition,
  ): void {
    const { hypotheses } = this;
    const sourceCount = hypotheses.length;
    for (let index = 0; index < sourceCount; index++) {
      const source = hypotheses[index];
      const stayIndex = offset + source.prefix.state * (KEY_STATE_COUNT + 1);
      source.nextProbability = source.probability * transitions[stayIndex];
      source.maxContribution = source.nextProbability;
    }
    for (let index = sourceCount - 1; index >= 0; index--) {
      const source = hypotheses[index];
      const row = offset + source.prefix.state * KEY_STATE_COUNT;
      for (let state = 0; state < KEY_STATE_COUNT; state++) {
        const probability = source.probability * transitions[row + state];
        if (probability >= MIN_PROBABILITY && state !== source.prefix.state) {
          followTransition(source, state, probability);
        }
      }
    }
    this.prune();
  }

  /** Returns whether this is the largest contribution to `target` so far. */
  addContribution(target: Hypothesis, probability: number): boolean {
    if (target.probability === 0 && target.nextProbability === 0) {
      this.hypotheses.push(target);
    }
    target.nextProbability += probability;
    if (probability <= target.maxContribution) return false;
    target.maxContribution = probability;
    return true;
  }

  getBest(): Hypothesis {
    return this.hypotheses.reduce((best, hypothesis) =>
      hypothesis.probability > best.probability ? hypothesis : best,
    );
  }

  retain(isKept: (hypothesis: Hypothesis, index: number) => boolean): void {
    this.hypotheses = this.hypotheses.filter((hypothesis, index) => {
      if (!isKept(hypothesis, index)) hypothesis.probability = 0;
      return hypothesis.probability > 0;
    });
  }

  private prune(): void {
    const { hypotheses } = this;
    const count = hypotheses.length;
    let total = 0;
    for (let index = 0; index < count; index++) {
      total += hypotheses[index].nextProbability;
    }
    let threshold = MIN_PROBABILITY * total;
    if (count > BEAM_WIDTH) {
      const probabilities = hypotheses.map((item) => item.nextProbability);
      const rank = 1 - BEAM_WIDTH / count;
      threshold = Math.max(threshold, computeQuantile(probabilities, rank));
    }

    let keptCount = 0;
    for (let index = 0; index < count; index++) {
      const hypothesis = hypotheses[index];
      const isKept = hypothesis.nextProbability >= threshold;
      if (isKept) hypotheses[keptCount++] = hypothesis;
      else hypothesis.successors = null;
      hypothesis.probability = isKept ? hypothesis.nextProbability / total : 0;
      hypothesis.nextProbability = 0;
      hypothesis.maxContribution = 0;
    }
    hypotheses.length = keptCount;
  }
}
