import { mapPacked } from '@/core/collections/mapPacked';
import type { BasebandSource } from '@/core/decoder/BasebandSource';
import { FRAMES_PER_SECOND, HISTORY_MASK } from '@/core/decoder/frames';
import { clamp } from '@/core/dsp/statistics';

import type { Baseband } from './Baseband';
import { CarrierTracker } from './CarrierTracker';
import { EDGE_RADIUS_SAMPLES, EdgeFinder } from './EdgeFinder';
import { isRingingNoise } from './isRingingNoise';
import { BLOCK_SAMPLES, type KeyEvidence } from './KeyEvidence';
import { KeySmoother } from './KeySmoother';
import {
  computeLikelihoods,
  computeManualLikelihoods,
  type Observation,
} from './likelihoods';
import { type Levels, NO_LEVELS, NoiseEstimator } from './NoiseEstimator';
import { PHASE_REFERENCES, PhaseReference } from './PhaseReference';
import { PhaseStepMeter } from './PhaseStepMeter';
import { selectStates, StateSelector } from './StateSelector';

/** Samples after a block that must exist before it is detected... */
const LOOKAHEAD_SAMPLES = 30;
/** ...the same for a weak signal, whose phase takes longer to measure... */
const WEAK_LOOKAHEAD_SAMPLES = 50;
/** ...and while its carrier has not been found. */
const SEARCH_LOOKAHEAD_SAMPLES = 220;
/** A signal counts as strong for this long after its last strong mark. */
const STRONG_HOLD_SAMPLES = 100;

/** Input that must follow a sample before `detectBlock` has reported on it. */
export const DETECTOR_DELAY_SAMPLES =
  LOOKAHEAD_SAMPLES + BLOCK_SAMPLES + EDGE_RADIUS_SAMPLES;

/** The local noise estimate varies by this much in steady noise. */
const LOCAL_NOISE_MARGIN = 1.3;
/** Anything stronger is not tested for ringing, which saves time. */
const MAX_RINGING_PEAK_TO_NOISE = 25;
/** Keeps the product of a block's likelihoods from underflowing. */
const MAX_NORMALIZED_POWER = 1e5;
/** Decay per sample of echo power: a reverberation time of 0.5 s. */
const ECHO_DECAY = 0.76;

/** A manual threshold gives every state the same likelihoods, so one is enough. */
const MANUAL_STATES = [0];

/** Turns a baseband into evidence about the key, a block at a time. */
export class KeyDetector {
  levels: Levels = NO_LEVELS;
  /** Noise that the input is known to hold, whatever is measured. */
  minNoisePower = 0;
  private nextSample: number;
  private lastStrongSample = -Infinity;
  private precedingPower = 0;
  private readonly stateSelector = new StateSelector();
  /** Runs at the end of the input, ahead of the carrier tracker. */
  private readonly strengthMeter: PhaseStepMeter;
  private readonly carrierTracker: CarrierTracker;
  private readonly noiseEstimator: NoiseEstimator;
  private readonly phaseReferences: PhaseReference[];
  private readonly smoother = new KeySmoother();
  private readonly edgeFinder: EdgeFinder;

  constructor(
    private readonly source: Pick<
      BasebandSource,
      'getToneHz' | 'measureBurstPower'
    >,
    private readonly input: Baseband,
    startFrame = input.startFrame,
    private readonly samplesPerFrame = 1,
  ) {
    const startSample = startFrame * samplesPerFrame;
    this.nextSample = startSample;
    this.strengthMeter = new PhaseStepMeter(input, startSample);
    this.carrierTracker = new CarrierTracker(
      input,
      startSample,
      () => source.getToneHz() / (FRAMES_PER_SECOND * samplesPerFrame),
    );
    const { output } = this.carrierTracker;
    this.noiseEstimator = new NoiseEstimator(output, (sample) =>
      this.measureBurstPower(sample),
    );
    this.phaseReferences = mapPacked(
      PHASE_REFERENCES,
      (options) => new PhaseReference(output, options),
    );
    this.edgeFinder = new EdgeFinder(input, startSample, samplesPerFrame);
  }

  /** Returns the first frame of the next block. */
  getNextFrame(): number {
    return this.nextSample / this.samplesPerFrame;
  }

  /** True if a carrier stands out from the noise. */
  hasCarrier(): boolean {
    return this.carrierTracker.frequency !== null;
  }

  /** With `isFinal`, a weak signal's block does not wait for its longer lookahead. */
  hasBlock(isFinal: boolean): boolean {
    const { strengthMeter } = this;
    const endSample = this.input.endFrame;
    while (strengthMeter.endSample + BLOCK_SAMPLES <= endSample) {
      strengthMeter.update(strengthMeter.endSample + BLOCK_SAMPLES);
      if (strengthMeter.isStrong())
        this.lastStrongSample = strengthMeter.endSample;
    }
    const isStrong =
      this.nextSample < this.lastStrongSample + STRONG_HOLD_SAMPLES;
    const weakLookahead = this.hasCarrier()
      ? WEAK_LOOKAHEAD_SAMPLES
      : SEARCH_LOOKAHEAD_SAMPLES;
    const lookahead = isFinal || isStrong ? LOOKAHEAD_SAMPLES : weakLookahead;
    return this.nextSample + BLOCK_SAMPLES + lookahead <= endSample;
  }

  /** `manualThreshold` is the amplitude at which evidence turns; null for automatic. */
  detectBlock(manualThreshold: number | null): KeyEvidence[] {
    const { carrierTracker } = this;
    carrierTracker.update(
      Math.min(
        this.input.endFrame,
        this.nextSample + 2 * BLOCK_SAMPLES + WEAK_LOOKAHEAD_SAMPLES,
      ),
    );
    if (this.nextSample === carrierTracker.output.startFrame)
      this.observeBlock(manualThreshold);
    this.nextSample += BLOCK_SAMPLES;
    this.observeBlock(manualThreshold);
    return this.edgeFinder.findEdges(this.smoother.smoothBlock());
  }

  /** Gives the smoother the likelihoods of the block at `nextSample`. */
  private observeBlock(manualThreshold: number | null): void {
    this.levels = this.noiseEstimator.measureLevels(this.nextSample);
    const { smoother } = this;
    smoother.shiftBlocks();
    if (manualThreshold === null) {
      this.computeBlockLikelihoods();
      return;
    }
    const block = smoother.prepareBlock(MANUAL_STATES);
    block.forEach((likelihoods, offset) => {
      const power = this.input.power[(this.nextSample + offset) & HISTORY_MASK];
      computeManualLikelihoods(Math.sqrt(power) / manualThreshold, likelihoods);
    });
  }

  /** Tries the probable states of a clear signal first, which is several times cheaper. */
  private computeBlockLikelihoods(): void {
    const { smoother } = this;
    const observations = this.createObservations();
    const probabilities = smoother.getStateProbabilities();
    const evaluateStates = (stateIndices: number[]) =>
      mapPacked(smoother.prepareBlock(stateIndices), (likelihoods, offset) =>
        computeLikelihoods(observations[offset], likelihoods),
      );

    if (this.stateSelector.updateSteadiness(this.levels, probabilities)) {
      // One unexplained sample is an edge.
      const isExplained = evaluateStates(selectStates(probabilities));
      if (
        isExplained
          .slice(1)
          .every((value, offset) => value || isExplained[offset])
      )
        return;
      this.stateSelector.resetSteadiness();
    }
    evaluateStates(
      selectStates(probabilities, observations[0].nearbyPeakPower),
    );
  }

  private createObservations(): Observation[] {
    const { nextSample: startSample, levels } = this;
    const noisePower = Math.max(levels.noisePower, this.minNoisePower);
    const blockNoisePower = Math.max(
      noisePower,
      levels.localNoisePower / LOCAL_NOISE_MARGIN,
    );
    const maxPower = MAX_NORMALIZED_POWER * noisePower;
    const isRinging =
      levels.localPeakPower < MAX_RINGING_PEAK_TO_NOISE * noisePower &&
      isRingingNoise(this.input, startSample + 2 * BLOCK_SAMPLES);
    const phasesByReference = mapPacked(this.phaseReferences, (reference) =>
      reference.estimateBlock(startSample, noisePower),
    );
    return mapPacked(phasesByReference[0], (_, offset) => {
      const power = Math.min(
        this.input.power[(startSample + offset) & HISTORY_MASK],
        maxPower,
      );
      const burstPower = this.measureBurstPower(startSample + offset);
      const { precedingPower } = this;
      this.precedingPower += (1 - ECHO_DECAY) * (power - precedingPower);
      return {
        power: power / noisePower,
        noisePower: clamp(burstPower, blockNoisePower, maxPower) / noisePower,
        precedingPower: precedingPower / noisePower,
        steadyPower: levels.steadyPower / noisePower,
        nearbyPeakPower: levels.localPeakPower / noisePower,
        isRinging,
        phases: mapPacked(phasesByReference, (phases) => phases[offset]),
      };
    });
  }

  /** The source takes the sidebands of fast keying for static. */
  private measureBurstPower(sample: number): number {
    return this.samplesPerFrame === 1
      ? this.source.measureBurstPower(sample)
      : 0;
  }
}
