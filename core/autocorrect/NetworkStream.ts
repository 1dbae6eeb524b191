import layout from '@/data/generated/autocorrectModel.json';

import { FEATURE_COUNT } from './frontEnd/features';
import { TRANSITION_COUNT } from './keyStates';
import { BLOCK_FRAME_COUNT, BLOCK_STEP_COUNT } from './timeScale';

const { chunkBlocks, delayBlocks, stateLength } = layout;

const BLOCK_INPUT_LENGTH = BLOCK_FRAME_COUNT * FEATURE_COUNT;
const BLOCK_OUTPUT_LENGTH = BLOCK_STEP_COUNT * TRANSITION_COUNT;
/** The input tensor holds features, a mask of the blocks in use, and state. */
const MASK_OFFSET = chunkBlocks * BLOCK_INPUT_LENGTH;
const STATE_OFFSET = MASK_OFFSET + chunkBlocks;
/** The longest dilation of any layer: no layer reads across this many masked blocks. */
const SEPARATOR_BLOCK_COUNT = 4;

export type RunModel = (input: Float32Array) => Promise<Float32Array[]>;

/**
 * Runs the network over consecutive passages, one chunk of blocks at a time. Each
 * run hands its layers' state to the next, so chunks neither overlap nor show
 * seams, and a passage's input fills the network's delay for the one before.
 */
export class NetworkStream {
  private readonly input = new Float32Array(STATE_OFFSET + stateLength);
  /** Where each block's output is to be written; null for a masked block. */
  private readonly destinations = new Array<Float32Array | null>(
    delayBlocks,
  ).fill(null);
  private readonly outputs: Float32Array[] = [];

  constructor(private readonly runModel: RunModel) {}

  async appendPassage(features: Float32Array): Promise<void> {
    const blockCount = features.length / BLOCK_INPUT_LENGTH;
    const output = new Float32Array(blockCount * BLOCK_OUTPUT_LENGTH);
    for (let block = 0; block < blockCount; block++) {
      this.input.set(
        getBlock(features, block, BLOCK_INPUT_LENGTH),
        this.getChunkIndex() * BLOCK_INPUT_LENGTH,
      );
      await this.appendBlock(getBlock(output, block, BLOCK_OUTPUT_LENGTH));
    }
    for (let count = 0; count < SEPARATOR_BLOCK_COUNT; count++) {
      await this.appendBlock(null);
    }
    this.outputs.push(output);
  }

  /** Completes the output of every passage. */
  async flush(): Promise<void> {
    while (this.destinations.some(Boolean)) await this.appendBlock(null);
  }

  /**
   * Removes the outputs of the passages that are complete, in order. Each has
   * TRANSITION_COUNT probabilities per step.
   */
  takeOutputs(): Float32Array[] {
    const pendingBuffer = this.destinations.find(Boolean)?.buffer;
    const index = this.outputs.findIndex(
      ({ buffer }) => buffer === pendingBuffer,
    );
    return this.outputs.splice(0, index < 0 ? Infinity : index);
  }

  private getChunkIndex(): number {
    return this.destinations.length - delayBlocks;
  }

  private async appendBlock(destination: Float32Array | null): Promise<void> {
    this.input[MASK_OFFSET + this.getChunkIndex()] = destination ? 1 : 0;
    this.destinations.push(destination);
    if (this.getChunkIndex() < chunkBlocks) return;

    const [output] = await this.runModel(this.input);
    this.input.set(output.subarray(-stateLength), STATE_OFFSET);
    this.destinations
      .splice(0, chunkBlocks)
      .forEach((target, block) =>
        target?.set(getBlock(output, block, BLOCK_OUTPUT_LENGTH)),
      );
  }
}

function getBlock(
  values: Float32Array,
  block: number,
  blockLength: number,
): Float32Array {
  return values.subarray(block * blockLength, (block + 1) * blockLength);
}
