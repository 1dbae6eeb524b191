import { FRAMES_PER_BLOCK } from '@/core/decoder/frames';
import { computeSum } from '@/core/dsp/statistics';

import { CHANNEL_STATES } from './channelStates';
import { EDGE_PRIOR, type KeyEvidence } from './KeyEvidence';
import type { FrameLikelihoods } from './likelihoods';

/** Probability per gap frame of a sudden change to any state, or to silence. */
const JUMP_PROBABILITY = 0.0005;
/** Probability per frame that a station starts to send. */
const START_PROBABILITY = 0.002;

const STATE_COUNT = CHANNEL_STATES.length;
const PRIORS = Float64Array.from(CHANNEL_STATES, (state) => state.prior);
const SILENCE_PRIOR = 1 - computeSum(PRIORS);
const STEP_PROBABILITIES = Float64Array.from(
  CHANNEL_STATES,
  (state) => state.stepProbability,
);

/** A weight for each channel state with the key up and down, and for silence. */
interface StateWeights {
  up: Float64Array;
  down: Float64Array;
  silence: number;
}

const createWeights = (value: number): StateWeights => ({
  up: new Float64Array(STATE_COUNT).fill(value),
  down: new Float64Array(STATE_COUNT).fill(value),
  silence: value,
});

const UNIFORM_WEIGHTS = createWeights(1);

/**
 * Forward-backward smoothing in a hidden Markov model of the key and the
 * channel. This is the automatic gain: the level is summed out, never decided.
 */
export class KeySmoother {
  private readonly forward: StateWeights = {
    up: PRIORS.slice(),
    down: new Float64Array(STATE_COUNT),
    silence: SILENCE_PRIOR,
  };
  /** Likelihood of the later frames, given the state in each frame of the block. */
  private readonly backward = Array.from({ length: FRAMES_PER_BLOCK }, () =>
    createWeights(0),
  );

  /** `frames` holds the next block, followed by at least one frame of lookahead. */
  smoothBlock(frames: readonly FrameLikelihoods[]): KeyEvidence[] {
    let later = UNIFORM_WEIGHTS;
    for (let offset = frames.length - 1; offset > 0; offset--) {
      const earlier = this.backward[Math.min(offset, FRAMES_PER_BLOCK) - 1];
      stepBackward(later, frames[offset], earlier);
      later = earlier;
    }
    return this.backward.map((weights, offset) =>
      stepForward(this.forward, frames[offset], weights),
    );
  }
}

/** Fading: exchanges weight between adjacent levels. Its own transpose. */
function diffuseLevels({ up, down }: StateWeights): void {
  let upInflow = 0;
  let downInflow = 0;
  let upWeight = up[0];
  let downWeight = down[0];
  const lastState = STATE_COUNT - 1;
  for (let state = 0; state < lastState; state++) {
    const probability = STEP_PROBABILITIES[state];
    const nextUpWeight = up[state + 1];
    const nextDownWeight = down[state + 1];
    const upOutflow = probability * (upWeight - nextUpWeight);
    const downOutflow = probability * (downWeight - nextDownWeight);
    up[state] = upWeight + upInflow - upOutflow;
    down[state] = downWeight + downInflow - downOutflow;
    upInflow = upOutflow;
    downInflow = downOutflow;
    upWeight = nextUpWeight;
    downWeight = nextDownWeight;
  }
  up[lastState] += upInflow;
  down[lastState] += downInflow;
}

/** `earlier` may be the same object as `later`. */
function stepBackward(
  later: StateWeights,
  frame: FrameLikelihoods,
  earlier: StateWeights,
): void {
  const { gap, mark, edge } = frame;
  const { up: laterUp, down: laterDown } = later;
  const { up, down } = earlier;
  const silence = frame.silence * later.silence;
  let afterJump = SILENCE_PRIOR * silence;
  for (let state = 0; state < STATE_COUNT; state++) {
    const upWeight = laterUp[state];
    const downWeight = laterDown[state];
    const moves = EDGE_PRIOR * edge[state];
    const fromUp =
      (1 - EDGE_PRIOR) * gap[state] * upWeight + moves * downWeight;
    up[state] = fromUp;
    down[state] =
      (1 - EDGE_PRIOR) * mark[state] * downWeight + moves * upWeight;
    afterJump += PRIORS[state] * fromUp;
  }
  diffuseLevels(earlier);
  const jumps = JUMP_PROBABILITY * afterJump;
  for (let state = 0; state < STATE_COUNT; state++) up[state] += jumps;
  earlier.silence = silence + START_PROBABILITY * afterJump;
}

/** Advances `weights` over `frame`, in place. */
function stepForward(
  weights: StateWeights,
  frame: FrameLikelihoods,
  later: StateWeights,
): KeyEvidence {
  const { gap, mark, edge } = frame;
  const { up: laterUp, down: laterDown } = later;
  const { up, down } = weights;
  let upTotal = 0;
  let downTotal = 0;
  for (let state = 0; state < STATE_COUNT; state++) {
    upTotal += up[state];
    downTotal += down[state];
  }
  const scale = 1 / (upTotal + downTotal + weights.silence);
  const jumps =
    JUMP_PROBABILITY * upTotal + START_PROBABILITY * weights.silence;
  diffuseLevels(weights);
  weights.silence =
    scale * (weights.silence + jumps * SILENCE_PRIOR) * frame.silence;

  let staysUpTotal = weights.silence * later.silence;
  let risesTotal = 0;
  let staysDownTotal = Number.MIN_VALUE;
  let fallsTotal = 0;
  for (let state = 0; state < STATE_COUNT; state++) {
    const wasUp = scale * (up[state] + jumps * PRIORS[state]);
    const wasDown = scale * down[state];
    const moves = EDGE_PRIOR * edge[state];
    const staysUp = wasUp * (1 - EDGE_PRIOR) * gap[state];
    const staysDown = wasDown * (1 - EDGE_PRIOR) * mark[state];
    const rises = wasUp * moves;
    const falls = wasDown * moves;
    up[state] = staysUp + falls;
    down[state] = staysDown + rises;
    const upWeight = laterUp[state];
    const downWeight = laterDown[state];
    staysUpTotal += staysUp * upWeight;
    fallsTotal += falls * upWeight;
    staysDownTotal += staysDown * downWeight;
    risesTotal += rises * downWeight;
  }
  return {
    rise: risesTotal / (risesTotal + staysUpTotal),
    fall: fallsTotal / (fallsTotal + staysDownTotal),
  };
}
