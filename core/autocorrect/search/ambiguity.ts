import {
  KEY_STATE_COUNT,
  TRANSITION_COUNT,
} from '@/core/autocorrect/keyStates';
import type { TransitionBlock } from '@/core/autocorrect/NetworkStream';
import { createWindowStage, type Stage } from '@/core/autocorrect/stage';
import {
  CHARACTER_GAP,
  DAH,
  DIT,
  ELEMENT_GAP,
  WORD_GAP,
} from '@/core/decoder/search/segmentKinds';

/** About one word to either side. */
export const AMBIGUITY_RADIUS_BLOCKS = 8;
/** Doubtful steps per step of key-down time at which ambiguity is 0.5. */
const HALF_AMBIGUITY_RATIO = 0.01;

export interface RatedBlock extends TransitionBlock {
  /** 0 where every dit and dah nearby is clear, towards 1 where few are. */
  ambiguity: number;
}

/** Rates each block by how much the network doubts the elements around it. */
export function createAmbiguityStage(): Stage<TransitionBlock, RatedBlock> {
  const states = new Float64Array(KEY_STATE_COUNT);
  const previous = new Float64Array(KEY_STATE_COUNT);
  states[WORD_GAP] = 1;

  function advanceStates(transitions: Float32Array, offset: number): void {
    previous.set(states);
    for (let next = 0; next < KEY_STATE_COUNT; next++) {
      let sum = 0;
      for (let state = 0; state < KEY_STATE_COUNT; state++) {
        sum +=
          previous[state] *
          transitions[offset + state * KEY_STATE_COUNT + next];
      }
      states[next] = sum;
    }
  }

  const countSteps = createWindowStage(0, (block: TransitionBlock) => {
    const { transitions } = block;
    let doubtfulSteps = 0;
    let markSteps = 0;
    for (
      let offset = 0;
      offset < transitions.length;
      offset += TRANSITION_COUNT
    ) {
      advanceStates(transitions, offset);
      markSteps += states[DIT] + states[DAH];
      doubtfulSteps +=
        Math.min(states[DIT], states[DAH]) +
        Math.min(states[ELEMENT_GAP], states[CHARACTER_GAP] + states[WORD_GAP]);
    }
    return { block, doubtfulSteps, markSteps };
  });

  const rateBlock = createWindowStage(
    AMBIGUITY_RADIUS_BLOCKS,
    computeAmbiguity,
  );
  return (block) => rateBlock(countSteps(block));
}

interface CountedBlock {
  block: TransitionBlock;
  doubtfulSteps: number;
  markSteps: number;
}

function computeAmbiguity(
  { block }: CountedBlock,
  window: readonly (CountedBlock | null)[],
): RatedBlock {
  let doubtfulSteps = 0;
  let markSteps = Number.EPSILON;
  for (const counts of window) {
    doubtfulSteps += counts?.doubtfulSteps ?? 0;
    markSteps += counts?.markSteps ?? 0;
  }
  const ambiguity =
    doubtfulSteps / (doubtfulSteps + HALF_AMBIGUITY_RATIO * markSteps);
  return { ...block, ambiguity };
}
