import { FRAMES_PER_BLOCK } from '@/core/autocorrect/blocks';
import { createWindowStage, type Stage } from '@/core/autocorrect/stage';

import { type BasebandBlock, SIDEBAND_COUNT } from './baseband';
import { computePower } from './computePower';
import { TriangularAverager } from './TriangularAverager';

/** Radii of triangular averages, in frames. Matched to dits of any speed. */
const MAGNITUDE_RADII = [1, 2, 4, 8];
/** Estimates of the carrier, for fast fading up to a stable path. */
const CARRIER_RADII = [14, 40, 120];
/** The change across a frame shows key edges through an echo. */
const EDGE_RADII = [1, 2];
/** Amplitudes are divided by the level over this radius... */
const LEVEL_RADIUS = 110;
/** ...which a pause lowers by at most 17 dB below the level over this one. */
const LONG_LEVEL_RADIUS_BLOCKS = 10;
const LONG_LEVEL_RADIUS = LONG_LEVEL_RADIUS_BLOCKS * FRAMES_PER_BLOCK;
const LONG_LEVEL_WEIGHT = 0.02;
/** -110 dBFS: keeps digital silence finite. */
const MIN_POWER = 1e-11;
/** Logarithmic features reach down to 40 dB below the level. */
const MIN_POWER_RATIO = 1e-4;

/** Features are clipped to this magnitude, which only static exceeds. */
export const FEATURE_LIMIT = 4;

export const FEATURE_COUNT =
  MAGNITUDE_RADII.length +
  3 * CARRIER_RADII.length +
  EDGE_RADII.length +
  SIDEBAND_COUNT +
  4;

export interface FeatureBlock {
  toneHz: number;
  /** Indexed by `frame * FEATURE_COUNT + feature`. */
  features: Float32Array;
}

/** Maps a power ratio to about -1.5 to 1.5. */
function compressRatio(powerRatio: number): number {
  return 0.25 * Math.log(powerRatio + MIN_POWER_RATIO) + 0.75;
}

const WINDOW_FRAME_COUNT = 2 * LONG_LEVEL_RADIUS + FRAMES_PER_BLOCK;

/** No feature depends on the recording's gain or on the carrier's phase. */
class FeatureWriter {
  private readonly real = new TriangularAverager(WINDOW_FRAME_COUNT);
  private readonly imaginary = new TriangularAverager(WINDOW_FRAME_COUNT);
  private readonly power = new TriangularAverager(WINDOW_FRAME_COUNT);
  private features = new Float32Array(0);
  private length = 0;

  computeBlock(
    center: BasebandBlock,
    window: readonly (BasebandBlock | null)[],
  ): FeatureBlock {
    this.loadWindow(window);
    this.features = new Float32Array(FRAMES_PER_BLOCK * FEATURE_COUNT);
    this.length = 0;
    const previous = window[LONG_LEVEL_RADIUS_BLOCKS - 1] ?? center;
    const retuning = Math.log1p(Math.abs(center.toneHz - previous.toneHz)) / 3;
    for (let frame = 0; frame < FRAMES_PER_BLOCK; frame++) {
      this.writeFrame(center, frame);
      this.write(retuning);
    }
    return { toneHz: center.toneHz, features: this.features };
  }

  private loadWindow(window: readonly (BasebandBlock | null)[]): void {
    this.real.clear();
    this.imaginary.clear();
    this.power.clear();
    for (const block of window) {
      for (let frame = 0; frame < FRAMES_PER_BLOCK; frame++) {
        const real = block ? block.real[frame] : 0;
        const imaginary = block ? block.imaginary[frame] : 0;
        this.real.append(real);
        this.imaginary.append(imaginary);
        this.power.append(computePower(real, imaginary));
      }
    }
  }

  private writeFrame(block: BasebandBlock, frame: number): void {
    const index = LONG_LEVEL_RADIUS + frame;
    const longLevel =
      this.power.getAverage(index, LONG_LEVEL_RADIUS) + MIN_POWER;
    const level =
      this.power.getAverage(index, LEVEL_RADIUS) +
      LONG_LEVEL_WEIGHT * longLevel +
      MIN_POWER;
    const gain = 1 / Math.sqrt(level);
    const real = block.real[frame] * gain;
    const imaginary = block.imaginary[frame] * gain;

    this.writeMagnitudes(index, gain);
    this.writeCarrierProjections(index, gain, real, imaginary);
    this.writeEdges(index, level);
    for (let sideband = 0; sideband < SIDEBAND_COUNT; sideband++) {
      const power = block.sidebandPowers[frame * SIDEBAND_COUNT + sideband];
      this.write(compressRatio(power / level));
    }
    this.write(compressRatio(computePower(real, imaginary)));
    this.write(compressRatio(block.widebandPowers[frame] / level) - 1);
    this.write(2 * compressRatio(level / longLevel) - 1.5);
  }

  private writeMagnitudes(index: number, gain: number): void {
    for (const radius of MAGNITUDE_RADII) {
      const power = computePower(
        this.real.getAverage(index, radius),
        this.imaginary.getAverage(index, radius),
      );
      this.write(gain * Math.sqrt(power) - 0.7);
    }
  }

  /** In phase with the carrier lie all of the signal and half of the noise. */
  private writeCarrierProjections(
    index: number,
    gain: number,
    real: number,
    imaginary: number,
  ): void {
    for (const radius of CARRIER_RADII) {
      const carrierReal = gain * this.real.getAverage(index, radius);
      const carrierImaginary = gain * this.imaginary.getAverage(index, radius);
      const magnitude = Math.sqrt(
        computePower(carrierReal, carrierImaginary) + MIN_POWER_RATIO,
      );
      this.write(
        (real * carrierReal + imaginary * carrierImaginary) / magnitude - 0.5,
      );
      this.write(
        (imaginary * carrierReal - real * carrierImaginary) / magnitude,
      );
      this.write(2 * magnitude - 1);
    }
  }

  private writeEdges(index: number, level: number): void {
    for (const radius of EDGE_RADII) {
      const before = index - radius;
      const after = index + radius - 1;
      const power = computePower(
        this.real.getAverage(after, radius) -
          this.real.getAverage(before, radius),
        this.imaginary.getAverage(after, radius) -
          this.imaginary.getAverage(before, radius),
      );
      this.write(1.5 * Math.sqrt(power / level) - 0.7);
    }
  }

  private write(value: number): void {
    this.features[this.length++] = Math.min(
      FEATURE_LIMIT,
      Math.max(-FEATURE_LIMIT, value),
    );
  }
}

export function createFeatureStage(): Stage<BasebandBlock, FeatureBlock> {
  const writer = new FeatureWriter();
  return createWindowStage(LONG_LEVEL_RADIUS_BLOCKS, (center, window) =>
    writer.computeBlock(center, window),
  );
}
