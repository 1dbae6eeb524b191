import layout from '@/data/generated/autocorrectModel.json';

import { FRAMES_PER_BLOCK, STEPS_PER_BLOCK } from './blocks';
import { FEATURE_COUNT, type FeatureBlock } from './frontEnd/features';
import { TRANSITION_COUNT } from './keyStates';

const { chunkBlocks, delayBlocks, stateLength } = layout;

const BLOCK_INPUT_LENGTH = FRAMES_PER_BLOCK * FEATURE_COUNT;
const BLOCK_OUTPUT_LENGTH = STEPS_PER_BLOCK * TRANSITION_COUNT;
/** The input tensor holds features, a mask of the blocks in use, and state. */
const MASK_OFFSET = chunkBlocks * BLOCK_INPUT_LENGTH;
const STATE_OFFSET = MASK_OFFSET + chunkBlocks;

export type RunModel = (input: Float32Array) => Promise<Float32Array[]>;

export interface TransitionBlock {
  toneHz: number;
  /** TRANSITION_COUNT probabilities for each step. */
  transitions: Float32Array;
}

/**
 * Runs the network over a recording, one chunk of blocks at a time. Each run
 * hands its layers' state to the next, so chunks neither overlap nor show seams.
 */
export class NetworkStream {
  private readonly input = new Float32Array(STATE_OFFSET + stateLength);
  /** Blocks whose output is still to come; null is outside the recording. */
  private readonly queue = new Array<FeatureBlock | null>(delayBlocks).fill(
    null,
  );

  constructor(private readonly runModel: RunModel) {}

  hasPendingBlocks(): boolean {
    return this.queue.some((block) => block !== null);
  }

  /** After the last block, pass null for as long as blocks are pending. */
  async process(block: FeatureBlock | null): Promise<TransitionBlock[]> {
    const chunkIndex = this.queue.length - delayBlocks;
    this.queue.push(block);
    if (block) this.input.set(block.features, chunkIndex * BLOCK_INPUT_LENGTH);
    this.input[MASK_OFFSET + chunkIndex] = block ? 1 : 0;
    return chunkIndex === chunkBlocks - 1 ? this.runChunk() : [];
  }

  private async runChunk(): Promise<TransitionBlock[]> {
    const [output] = await this.runModel(this.input);
    this.input.set(output.subarray(-stateLength), STATE_OFFSET);
    return this.queue.splice(0, chunkBlocks).flatMap((block, index) => {
      if (!block) return [];
      const start = index * BLOCK_OUTPUT_LENGTH;
      const transitions = output.slice(start, start + BLOCK_OUTPUT_LENGTH);
      return { toneHz: block.toneHz, transitions };
    });
  }
}
