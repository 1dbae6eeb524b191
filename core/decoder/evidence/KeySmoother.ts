import { mapPacked } from '@/core/collections/mapPacked';
import { computeSum } from '@/core/dsp/statistics';

import { CHANNEL_STATES, RINGING_NOISE_MODE } from './channelStates';
import { BLOCK_SAMPLES, EDGE_PRIOR, type SampleEvidence } from './KeyEvidence';
import type { SampleLikelihoods, StateLikelihoods } from './likelihoods';

/** Probability per gap sample of a sudden change to any state, or to silence. */
const JUMP_PROBABILITY = 0.0005;
/** Probability per sample that a station starts to send. */
const START_PROBABILITY = 0.004;
/** A channel mostly starts before its station does. */
const INITIAL_STATION_PROBABILITY = 0.1;

const STAY_PRIOR = 1 - EDGE_PRIOR;
const SILENCE_PRIOR = 1 - computeSum(CHANNEL_STATES.map(({ prior }) => prior));

/** The running weights of one channel state, with the key up and down. */
interface StateWeights {
  readonly prior: number;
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
  /** Probability of a step to the next cell's state; 0 if that is not the next level. */
  stepProbability: number;
  next: Cell | null;
}

interface Column extends SampleLikelihoods {
  readonly cells: readonly Cell[];
  first: Cell | null;
  laterSilence: number;
}

function createColumn(stateWeights: readonly StateWeights[]): Column {
  // NaN makes V8 store the fields as doubles from the start.
  const cells = mapPacked(CHANNEL_STATES, (state, index) => ({
    state,
    weights: stateWeights[index],
    gap: NaN,
    mark: NaN,
    edge: NaN,
    laterUp: NaN,
    laterDown: NaN,
    stepProbability: NaN,
    next: null,
  }));
  return { cells, first: null, silence: NaN, laterSilence: NaN };
}

function linkCells(column: Column, stateIndices: readonly number[]): void {
  let next: Cell | null = null;
  let nextIndex = -1;
  for (let position = stateIndices.length - 1; position >= 0; position--) {
    const index = stateIndices[position];
    const cell = column.cells[index];
    cell.next = next;
    cell.stepProbability =
      nextIndex === index + 1 ? cell.state.stepProbability : 0;
    next = cell;
    nextIndex = index;
  }
  column.first = next;
}

/**
 * Forward-backward smoothing in a hidden Markov model of the key and the
 * channel. This is the automatic gain: the level is summed out, never decided.
 */
export class KeySmoother {
  private readonly stateWeights = mapPacked(
    CHANNEL_STATES,
    ({ prior }): StateWeights => ({
      prior,
      up: INITIAL_STATION_PROBABILITY * prior,
      down: Number.MIN_VALUE,
      laterUp: NaN,
      laterDown: NaN,
    }),
  );
  private silence = 1 - INITIAL_STATION_PROBABILITY;
  private upTotal = INITIAL_STATION_PROBABILITY;
  private downTotal = 0;
  /** Two blocks: the one to smooth, and its lookahead. */
  private readonly columns = Array.from({ length: 2 * BLOCK_SAMPLES }, () =>
    createColumn(this.stateWeights),
  );

  /** The states that are evaluated in the newer block. */
  stateIndices: readonly number[] = [];

  /** Returns each state's probability before the newer block. */
  getStateProbabilities(): number[] {
    const scale = 1 / (this.upTotal + this.downTotal + this.silence);
    return this.stateWeights.map(({ up, down }) => scale * (up + down));
  }

  /** Drops the older block, to make room for a new one. */
  shiftBlocks(): void {
    this.columns.push(...this.columns.splice(0, BLOCK_SAMPLES));
  }

  /**
   * Returns the newer block for the caller to fill. States other than
   * `stateIndices`, which ascend, are impossible in it.
   */
  prepareBlock(stateIndices: readonly number[]): readonly SampleLikelihoods[] {
    const block = this.columns.slice(BLOCK_SAMPLES);
    block.forEach((column) => linkCells(column, stateIndices));
    this.stateIndices = stateIndices;
    return block;
  }

  /** Returns the evidence of the older block. */
  smoothBlock(): SampleEvidence[] {
    const { columns, stateWeights } = this;
    const isPossible = mapPacked(stateWeights, () => false);
    this.stateIndices.forEach((index) => (isPossible[index] = true));
    stateWeights.forEach((weights, index) => {
      weights.laterUp = weights.laterDown = isPossible[index] ? 1 : 0;
    });
    runBackward(columns);
    const evidence = mapPacked(columns.slice(0, BLOCK_SAMPLES), (column) =>
      this.stepForward(column),
    );
    stateWeights.forEach((weights, index) => {
      if (!isPossible[index]) weights.up = weights.down = 0;
    });
    return evidence;
  }

  private stepForward(column: Column): SampleEvidence {
    const scale = 1 / (this.upTotal + this.downTotal + this.silence);
    const jumps =
      JUMP_PROBABILITY * this.upTotal + START_PROBABILITY * this.silence;
    this.silence =
      scale * (this.silence + jumps * SILENCE_PRIOR) * column.silence;

    const stayScale = scale * STAY_PRIOR;
    const edgeScale = scale * EDGE_PRIOR;
    let silence = this.silence * column.laterSilence;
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
      const upOutflow = cell.stepProbability * (weights.up - above.up);
      const downOutflow = cell.stepProbability * (weights.down - above.down);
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
      if (cell.state.mode === RINGING_NOISE_MODE) silence += staysUp * laterUp;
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

/** Fills in each cell's likelihood of the later samples. */
function runBackward(columns: readonly Column[]): void {
  let laterSilence = 1;
  let jumps = 0;
  for (let index = columns.length - 1; index >= 0; index--) {
    const column = columns[index];
    column.laterSilence = laterSilence;
    const silence = column.silence * laterSilence;
    let afterJump = SILENCE_PRIOR * silence;
    let upInflow = 0;
    let downInflow = 0;
    for (let cell = column.first; cell; cell = cell.next) {
      // The exchange between levels is its own transpose.
      const { weights, stepProbability } = cell;
      const above = (cell.next ?? cell).weights;
      const upOutflow = stepProbability * (weights.laterUp - above.laterUp);
      const downOutflow =
        stepProbability * (weights.laterDown - above.laterDown);
      const laterUp = (cell.laterUp =
        weights.laterUp + upInflow - upOutflow + jumps);
      const laterDown = (cell.laterDown =
        weights.laterDown + downInflow - downOutflow);
      upInflow = upOutflow;
      downInflow = downOutflow;

      const moves = EDGE_PRIOR * cell.edge;
      const up = STAY_PRIOR * cell.gap * laterUp + moves * laterDown;
      weights.laterUp = up;
      weights.laterDown = STAY_PRIOR * cell.mark * laterDown + moves * laterUp;
      afterJump += weights.prior * up;
    }
    jumps = JUMP_PROBABILITY * afterJump;
    laterSilence = silence + START_PROBABILITY * afterJump;
  }
}
