import { computeSum } from '@/core/dsp/statistics';

import { CHANNEL_STATES } from './channelStates';
import { BLOCK_SAMPLES, EDGE_PRIOR, type SampleEvidence } from './KeyEvidence';
import type { SampleLikelihoods, StateLikelihoods } from './likelihoods';

/** Probability per gap sample of a sudden change to any state, or to silence. */
const JUMP_PROBABILITY = 0.0005;
/** Probability per sample that a station starts to send. */
const START_PROBABILITY = 0.004;

const STAY_PRIOR = 1 - EDGE_PRIOR;
const SILENCE_PRIOR = 1 - computeSum(CHANNEL_STATES.map(({ prior }) => prior));

/** The running weights of one channel state, with the key up and down. */
interface StateWeights {
  readonly prior: number;
  readonly stepProbability: number;
  up: number;
  down: number;
  laterUp: number;
  laterDown: number;
}

/** One state in one sample. Hermes reads linked fields faster than array elements. */
interface Cell extends StateLikelihoods {
  readonly weights: StateWeights;
  /** Likelihood of the later samples, given this state. */
  laterUp: number;
  laterDown: number;
  readonly next: Cell | null;
}

interface Column extends SampleLikelihoods {
  readonly first: Cell | null;
  laterSilence: number;
}

function createColumn(stateWeights: readonly StateWeights[]): Column {
  const first = CHANNEL_STATES.reduceRight<Cell | null>(
    (next, state, index) => ({
      state,
      weights: stateWeights[index],
      gap: NaN,
      mark: NaN,
      edge: NaN,
      laterUp: NaN,
      laterDown: NaN,
      next,
    }),
    null,
  );
  return { first, silence: NaN, laterSilence: NaN };
}

/**
 * Forward-backward smoothing in a hidden Markov model of the key and the
 * channel. This is the automatic gain: the level is summed out, never decided.
 */
export class KeySmoother {
  private readonly stateWeights = CHANNEL_STATES.map(
    ({ prior, stepProbability }): StateWeights => ({
      prior,
      stepProbability,
      up: prior,
      down: Number.MIN_VALUE,
      laterUp: NaN,
      laterDown: NaN,
    }),
  );
  private silence = SILENCE_PRIOR;
  private upTotal = 1 - SILENCE_PRIOR;
  private downTotal = 0;
  /** Two blocks: the one to smooth, and its lookahead. */
  private readonly columns = Array.from({ length: 2 * BLOCK_SAMPLES }, () =>
    createColumn(this.stateWeights),
  );

  /** Drops the older block, and returns the new one for the caller to fill. */
  appendBlock(): readonly SampleLikelihoods[] {
    const block = this.columns.splice(0, BLOCK_SAMPLES);
    this.columns.push(...block);
    return block;
  }

  /** Returns the evidence of the older block. */
  smoothBlock(): SampleEvidence[] {
    const { columns } = this;
    this.stateWeights.forEach((weights) => {
      weights.laterUp = 1;
      weights.laterDown = 1;
    });
    columns.reduceRight(stepBackward, 1);
    return columns
      .slice(0, BLOCK_SAMPLES)
      .map((column) => this.stepForward(column));
  }

  private stepForward(column: Column): SampleEvidence {
    const scale = 1 / (this.upTotal + this.downTotal + this.silence);
    const jumps =
      JUMP_PROBABILITY * this.upTotal + START_PROBABILITY * this.silence;
    this.silence =
      scale * (this.silence + jumps * SILENCE_PRIOR) * column.silence;

    const stayScale = scale * STAY_PRIOR;
    const edgeScale = scale * EDGE_PRIOR;
    const silence = this.silence * column.laterSilence;
    let staysUpTotal = silence;
    let risesTotal = 0;
    let staysDownTotal = Number.MIN_VALUE;
    let fallsTotal = 0;
    let upTotal = 0;
    let downTotal = 0;
    let upInflow = 0;
    let downInflow = 0;
    for (let cell = column.first; cell; cell = cell.next) {
      // Fading exchanges weight between adjacent levels.
      const { weights } = cell;
      const above = (cell.next ?? cell).weights;
      const upOutflow = weights.stepProbability * (weights.up - above.up);
      const downOutflow = weights.stepProbability * (weights.down - above.down);
      const wasUp = weights.up + upInflow - upOutflow + jumps * weights.prior;
      const wasDown = weights.down + downInflow - downOutflow;
      upInflow = upOutflow;
      downInflow = downOutflow;

      const moves = edgeScale * cell.edge;
      const staysUp = wasUp * stayScale * cell.gap;
      const staysDown = wasDown * stayScale * cell.mark;
      const rises = wasUp * moves;
      const falls = wasDown * moves;
      upTotal += weights.up = staysUp + falls;
      downTotal += weights.down = staysDown + rises;

      const { laterUp, laterDown } = cell;
      staysUpTotal += staysUp * laterUp;
      fallsTotal += falls * laterUp;
      staysDownTotal += staysDown * laterDown;
      risesTotal += rises * laterDown;
    }
    this.upTotal = upTotal;
    this.downTotal = downTotal;
    return {
      rise: risesTotal / (risesTotal + staysUpTotal),
      fall: fallsTotal / (fallsTotal + staysDownTotal),
      silence: silence / (risesTotal + staysUpTotal),
    };
  }
}

/** Moves the backward weights to before `column`, and returns that of silence. */
function stepBackward(laterSilence: number, column: Column): number {
  column.laterSilence = laterSilence;
  const silence = column.silence * laterSilence;
  let afterJump = SILENCE_PRIOR * silence;
  let below: StateWeights | null = null;
  let belowUp = 0;
  let belowDown = 0;
  for (let cell = column.first; cell; cell = cell.next) {
    const { weights } = cell;
    const laterUp = (cell.laterUp = weights.laterUp);
    const laterDown = (cell.laterDown = weights.laterDown);
    const moves = EDGE_PRIOR * cell.edge;
    const up = STAY_PRIOR * cell.gap * laterUp + moves * laterDown;
    const down = STAY_PRIOR * cell.mark * laterDown + moves * laterUp;
    afterJump += weights.prior * up;
    weights.laterUp = up;
    weights.laterDown = down;
    if (below) {
      const upFlow = below.stepProbability * (belowUp - up);
      const downFlow = below.stepProbability * (belowDown - down);
      below.laterUp -= upFlow;
      below.laterDown -= downFlow;
      weights.laterUp += upFlow;
      weights.laterDown += downFlow;
    }
    below = weights;
    belowUp = up;
    belowDown = down;
  }
  const jumps = JUMP_PROBABILITY * afterJump;
  for (let cell = column.first; cell; cell = cell.next)
    cell.weights.laterUp += jumps;
  return silence + START_PROBABILITY * afterJump;
}
