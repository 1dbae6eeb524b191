import { FRAMES_PER_BLOCK, HISTORY_MASK } from '@/core/decoder/frames';

import type { Baseband } from './Baseband';
import { CarrierTracker } from './CarrierTracker';
import type { KeyEvidence } from './KeyEvidence';
import { KeySmoother } from './KeySmoother';
import {
  computeLikelihoods,
  computeManualLikelihoods,
  createFrameLikelihoods,
  type Observation,
} from './likelihoods';
import { type BurstMeter, type Levels, NoiseEstimator } from './NoiseEstimator';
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
/** Keeps the product of a block's likelihoods from underflowing. */
const MAX_NORMALIZED_POWER = 1e5;
/** Decay per frame of echo power: a reverberation time of 0.5 s. */
const ECHO_DECAY = 0.76;

/** Turns a baseband into evidence about the key, a block at a time. */
export class KeyDetector {
  /** First frame of the next block. */
  nextFrame: number;
  levels: Levels = {
    noisePower: 0,
    localNoisePower: 0,
    steadyPower: 0,
    peakPower: 0,
    localPeakPower: 0,
  };
  /** Amplitude at which evidence turns from gap to mark; null for automatic. */
  manualThreshold: number | null = null;
  /** Noise that the input is known to hold, whatever is measured. */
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

  constructor(
    private readonly input: Baseband,
    startFrame: number,
    private readonly measureBurstPower: BurstMeter,
  ) {
    this.carrierTracker = new CarrierTracker(input, startFrame);
    const baseband = this.carrierTracker.output;
    this.baseband = baseband;
    this.nextFrame = startFrame;
    this.noiseEstimator = new NoiseEstimator(baseband, measureBurstPower);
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
    const { nextFrame, manualThreshold } = this;
    this.levels = this.noiseEstimator.measureLevels(
      nextFrame + LOOKAHEAD_FRAMES,
    );
    const observations = this.createObservations();
    const block = this.frames.splice(0, FRAMES_PER_BLOCK);
    block.forEach((likelihoods, offset) => {
      if (manualThreshold === null) {
        computeLikelihoods(observations[offset], likelihoods);
      } else {
        const power = this.baseband.power[(nextFrame + offset) & HISTORY_MASK];
        computeManualLikelihoods(
          Math.sqrt(power) / manualThreshold,
          likelihoods,
        );
      }
    });
    this.frames.push(...block);
  }

  private createObservations(): Observation[] {
    const { nextFrame: startFrame, levels } = this;
    const endFrame = startFrame + LOOKAHEAD_FRAMES;
    const noisePower = Math.max(levels.noisePower, this.minNoisePower);
    const blockNoisePower = Math.max(
      noisePower,
      levels.localNoisePower / LOCAL_NOISE_MARGIN,
    );
    const normalize = (power: number) =>
      Math.min(power / noisePower, MAX_NORMALIZED_POWER);
    const localPhases = this.localReference.estimateBlock(
      startFrame,
      endFrame,
      noisePower,
    );
    return this.coherentReference
      .estimateBlock(startFrame, endFrame, noisePower)
      .map((coherentPhase, offset) => {
        const frame = startFrame + offset;
        const power = this.baseband.power[frame & HISTORY_MASK];
        const { precedingPower } = this;
        this.precedingPower += (1 - ECHO_DECAY) * (power - precedingPower);
        return {
          power: normalize(power),
          noisePower: normalize(
            Math.max(blockNoisePower, this.measureBurstPower(frame)),
          ),
          precedingPower: normalize(precedingPower),
          steadyPower: normalize(levels.steadyPower),
          nearbyPeakPower: normalize(levels.localPeakPower),
          coherentPhase,
          localPhase: localPhases[offset],
        };
      });
  }
}
