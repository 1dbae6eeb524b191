import { computeQuantile } from '@/core/dsp/statistics';

import {
  alignIntervals,
  EXTRA_INTERVAL,
  type Alignment,
  type IntervalCosts,
} from './alignIntervals';
import {
  computeFistCost,
  computeLengthCost,
  estimateFist,
  type Fist,
} from './fist';
import {
  DAH,
  DIT,
  GAP_KINDS,
  INTERVAL_KINDS,
  isMarkIndex,
  MARK_KINDS,
  type IntervalKind,
} from './intervalKinds';

/** Negative log probability of sending one kind in place of another. */
const SUBSTITUTION_COST = 5;
/** By kind: negative log probability that an extra mark or gap is of it. */
const EXTRA_KIND_COSTS = [0.4, 1.1, 0.3, 2.5, 4];
/** Bounds the cost of a length that fits no kind: a hesitation or contact bounce. */
const MAX_LENGTH_COST = 7;
const MAX_ITERATION_COUNT = 6;
/** An iteration that gains less than this has converged. */
const MIN_COST_GAIN = 0.1;

export interface KeyingFit extends Alignment {
  fist: Fist;
  /** What each sent interval is in this fist, whatever the prompt has there. */
  sentKinds: IntervalKind[];
  /**
   * The kind that each sent interval is a sample of: a mark's sent kind, so that
   * a wrong letter does not bias the fist, and a gap's kind in the prompt, since
   * bad spacing is part of the fist.
   */
  measuredKinds: IntervalKind[];
}

/**
 * Finds the fist and the alignment that explain each other best. Neither is
 * known, so each is refined from the other, from several first guesses.
 */
export function fitKeying(
  logLengths: readonly number[],
  promptKinds: readonly IntervalKind[],
): KeyingFit {
  return guessFists(logLengths, promptKinds)
    .map((fist) => refineFit(logLengths, promptKinds, fist))
    .reduce((best, fit) => (fit.cost < best.cost ? fit : best));
}

/** Returns the log lengths of each kind whose index passes `isIncluded`. */
export function collectSamples(
  logLengths: readonly number[],
  { measuredKinds }: KeyingFit,
  isIncluded: (index: number) => boolean,
): number[][] {
  const samples = createSamples();
  logLengths.forEach((logLength, index) => {
    if (isIncluded(index)) samples[measuredKinds[index]].push(logLength);
  });
  return samples;
}

function createSamples(): number[][] {
  return INTERVAL_KINDS.map(() => []);
}

/** By rank, and as an ideal fist on the shorter and on the longer marks. */
function guessFists(
  logLengths: readonly number[],
  promptKinds: readonly IntervalKind[],
): Fist[] {
  const marks = logLengths.filter((_, index) => isMarkIndex(index));
  const ditSamples = createSamples();
  const dahSamples = createSamples();
  ditSamples[DIT].push(computeQuantile(marks, 0.2));
  dahSamples[DAH].push(computeQuantile(marks, 0.85));
  return [sampleByRank(logLengths, promptKinds), ditSamples, dahSamples].map(
    estimateFist,
  );
}

/** Assumes only that the kinds keep their order of length, and their shares. */
function sampleByRank(
  logLengths: readonly number[],
  promptKinds: readonly IntervalKind[],
): number[][] {
  const samples = createSamples();
  for (const areMarks of [true, false]) {
    const [values, kinds] = [logLengths, promptKinds].map((list) =>
      list
        .filter((_, index) => isMarkIndex(index) === areMarks)
        .sort((first, second) => first - second),
    );
    values.forEach((value, rank) => {
      const fraction = (rank + 0.5) / values.length;
      samples[kinds[Math.floor(fraction * kinds.length)]]?.push(value);
    });
  }
  return samples;
}

function refineFit(
  logLengths: readonly number[],
  promptKinds: readonly IntervalKind[],
  firstFist: Fist,
): KeyingFit {
  let fit = alignWithFist(logLengths, promptKinds, firstFist);
  for (let iteration = 0; iteration < MAX_ITERATION_COUNT; iteration++) {
    const isMatched = (index: number) =>
      fit.promptIndices[index] !== EXTRA_INTERVAL;
    const fist = estimateFist(collectSamples(logLengths, fit, isMatched));
    const nextFit = alignWithFist(logLengths, promptKinds, fist);
    if (nextFit.cost > fit.cost - MIN_COST_GAIN) {
      break;
    }
    fit = nextFit;
  }
  return fit;
}

function alignWithFist(
  logLengths: readonly number[],
  promptKinds: readonly IntervalKind[],
  fist: Fist,
): KeyingFit {
  const readings = logLengths.map((logLength, index) =>
    readInterval(fist, logLength, isMarkIndex(index) ? MARK_KINDS : GAP_KINDS),
  );
  const { promptIndices, cost } = alignIntervals(
    collectCosts(readings),
    promptKinds,
  );
  const sentKinds = readings.map(({ costs, bestKind }, index) => {
    const promptKind = promptKinds[promptIndices[index]] ?? bestKind;
    const isSubstituted =
      costs[promptKind] > costs[bestKind] + SUBSTITUTION_COST;
    return isSubstituted ? bestKind : promptKind;
  });
  const measuredKinds = sentKinds.map((kind, index) =>
    isMarkIndex(index) ? kind : (promptKinds[promptIndices[index]] ?? kind),
  );
  return {
    fist,
    promptIndices,
    sentKinds,
    measuredKinds,
    cost: cost + computeFistCost(fist),
  };
}

interface IntervalReading {
  /** By kind; infinite for a mark as a gap, and the reverse. */
  costs: number[];
  bestKind: IntervalKind;
  bestCost: number;
}

function readInterval(
  fist: Fist,
  logLength: number,
  kinds: readonly IntervalKind[],
): IntervalReading {
  const costs = INTERVAL_KINDS.map(() => Infinity);
  let [bestKind] = kinds;
  for (const kind of kinds) {
    costs[kind] = computeLengthCost(fist, kind, logLength);
    bestKind = costs[kind] < costs[bestKind] ? kind : bestKind;
  }
  const bestCost = Math.min(costs[bestKind], MAX_LENGTH_COST);
  return { costs, bestKind, bestCost };
}

function collectCosts(readings: IntervalReading[]): IntervalCosts {
  return {
    matchCosts: readings.map(({ costs, bestCost }) =>
      costs.map((cost) => Math.min(cost, bestCost + SUBSTITUTION_COST)),
    ),
    extraCosts: readings.map(
      ({ bestCost, bestKind }) => bestCost + EXTRA_KIND_COSTS[bestKind],
    ),
  };
}
