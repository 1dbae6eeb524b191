import { FRAMES_PER_BLOCK, HISTORY_MASK } from '@/core/decoder/frames';

import type { Baseband } from './Baseband';
import { CarrierTracker } from './CarrierTracker';
import type { KeyEvidence } from './KeyEvidence';
import { KeySmoother } from './KeySmoother';
import {
  computeLikelihoods,
  computeManualLikelihoods,
  createFrameLikelihoods,
} from './likelihoods';
import { type Levels, NoiseEstimator } from './NoiseEstimator';
import { PhaseReference, type PhaseReferenceOptions } from './PhaseReference';

/** Spans several marks. */
const COHERENT_REFERENCE: PhaseReferenceOptions = {
  decay: 0.96,
  concentrationGain: 1.5,
  maxConcentration: 60,
};
/** Spans part of one mark. */
const LOCAL_REFERENCE: PhaseReferenceOptions = {
  decay: 0.6,
  concentrationGain: 0.6,
  maxConcentration: 8,
};

/** Frames after a block that its phase reference and noise estimate look at. */
const REFERENCE_LOOKAHEAD_FRAMES = 20;
/** Frames after a block that must exist before it is detected. */
export const LOOKAHEAD_FRAMES = FRAMES_PER_BLOCK + REFERENCE_LOOKAHEAD_FRAMES;

/** The local noise estimate varies by this much in steady noise. */
const LOCAL_NOISE_MARGIN = 1.3;
/** Decay per frame of echo power: a reverberation time of 0.5 s. */
const ECHO_DECAY = 0.76;

/** Turns a baseband into evidence about the key, a block at a time. */
export class KeyDetector {
  /** First frame of the next block. */
  nextFrame: number;
  levels: Levels = { noisePower: 0, localNoisePower: 0, peakPower: 0 };
  /** Amplitude at which evidence turns from gap to mark; null for automatic. */
  manualThreshold: number | null = null;
  minNoisePower = 0;
  private readonly carrierTracker: CarrierTracker;
  readonly baseband: Baseband;
  private readonly noiseEstimator: NoiseEstimator;
  private readonly coherentReference: PhaseReference;
  private readonly localReference: PhaseReference;
  private readonly smoother = new KeySmoother();
  /** Likelihoods of two blocks: the one to detect and its lookahead. */
  private readonly frames = Array.from(
    { length: 2 * FRAMES_PER_BLOCK },
    createFrameLikelihoods,
  );
  private precedingPower = 0;

  /** `measureBurstPower` returns the broadband noise power in one frame. */
  constructor(
    private readonly input: Baseband,
    startFrame: number,
    private readonly measureBurstPower: (frame: number) => number,
  ) {
    this.carrierTracker = new CarrierTracker(input, startFrame);
    const baseband = this.carrierTracker.output;
    this.baseband = baseband;
    this.nextFrame = startFrame;
    this.noiseEstimator = new NoiseEstimator(baseband);
    this.coherentReference = new PhaseReference(baseband, COHERENT_REFERENCE);
    this.localReference = new PhaseReference(baseband, LOCAL_REFERENCE);
  }

  hasBlock(): boolean {
    return (
      this.nextFrame + FRAMES_PER_BLOCK + LOOKAHEAD_FRAMES <=
      this.input.endFrame
    );
  }

  detectBlock(): KeyEvidence[] {
    this.carrierTracker.update();
    if (this.nextFrame === this.baseband.startFrame) this.observeBlock();
    this.nextFrame += FRAMES_PER_BLOCK;
    this.observeBlock();
    return this.smoother.smoothBlock(this.frames);
  }

  /** Replaces the older block of `frames` with the block at `nextFrame`. */
  private observeBlock(): void {
    const { nextFrame: startFrame, manualThreshold } = this;
    const endFrame = startFrame + FRAMES_PER_BLOCK + REFERENCE_LOOKAHEAD_FRAMES;
    this.levels = this.noiseEstimator.measureLevels(endFrame);
    const { localNoisePower } = this.levels;
    const noisePower = Math.max(this.levels.noisePower, this.minNoisePower);
    const coherentPhases = this.coherentReference.estimateBlock(
      startFrame,
      endFrame,
      noisePower,
    );
    const localPhases = this.localReference.estimateBlock(
      startFrame,
      endFrame,
      noisePower,
    );
    const blockNoisePower = Math.max(
      noisePower,
      localNoisePower / LOCAL_NOISE_MARGIN,
    );

    const block = this.frames.splice(0, FRAMES_PER_BLOCK);
    block.forEach((likelihoods, offset) => {
      const frame = startFrame + offset;
      const power = this.baseband.power[frame & HISTORY_MASK];
      if (manualThreshold === null) {
        const observation = {
          power: power / noisePower,
          noisePower:
            Math.max(blockNoisePower, this.measureBurstPower(frame)) /
            noisePower,
          precedingPower: this.precedingPower / noisePower,
          coherentPhase: coherentPhases[offset],
          localPhase: localPhases[offset],
        };
        computeLikelihoods(observation, likelihoods);
      } else {
        computeManualLikelihoods(
          Math.sqrt(power) / manualThreshold,
          likelihoods,
        );
      }
      this.precedingPower += (1 - ECHO_DECAY) * (power - this.precedingPower);
    });
    this.frames.push(...block);
  }
}
