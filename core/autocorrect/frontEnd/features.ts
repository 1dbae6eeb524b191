import type { Task } from '@/core/autocorrect/task';
import { FRAMES_PER_DIT } from '@/core/autocorrect/timeScale';
import { type ComplexArray, computePowers } from '@/core/dsp/complexArray';
import { clamp } from '@/core/dsp/statistics';

import { type DemodulatedAudio, SIDEBAND_COUNT } from './demodulate';
import { Periodogram } from './Periodogram';
import { isolateFrequency, smoothComplex, smoothValues } from './smoothing';

// All radii are those of triangular averages, in frames.
/** Matched to parts of a dit up to a dah. */
const MAGNITUDE_RADII = [1, 2, 4, 8];
/** Estimates of the carrier, for fast fading up to a stable path. */
const CARRIER_RADII = [14, 40, 120];
/** The change across a frame shows key edges through an echo. */
const EDGE_RADII = [1, 2];
/** Estimates of the keying clock, for one word up to a machine-sent over. */
const CLOCK_RADII = [100, 360];
/** The clock is recovered from the part in phase with this carrier estimate. */
const CLOCK_CARRIER_RADIUS = 60;
/** Amplitudes are divided by the level over this radius... */
const LEVEL_RADIUS = 110;
/** ...which a pause lowers by at most 17 dB below the level over this one. */
const LONG_LEVEL_RADIUS = 320;
const LONG_LEVEL_WEIGHT = 0.02;

/** With standard timing, marks begin only at multiples of two dits. */
const CLOCK_PERIOD_UNITS = 2;
/** Largest ratio between the clock and the speed that the caller expects. */
const MAX_CLOCK_RATIO = 1.25;
const CLOCK_WINDOW_RADIUS = 512;
const CLOCK_BIN_COUNT = 2048;

/** -110 dBFS: keeps digital silence finite. */
const MIN_POWER = 1e-11;
/** Logarithmic features reach down to 40 dB below the level. */
const MIN_POWER_RATIO = 1e-4;
/** The frame at 20 WPM. */
const TYPICAL_FRAME_MS = 15;

/** Linear maps that center each kind of feature and give it about unit range. */
const SCALES = {
  magnitude: { gain: 1, offset: -0.7 },
  inPhase: { gain: 1, offset: -0.5 },
  quadrature: { gain: 1, offset: 0 },
  carrierMagnitude: { gain: 2, offset: -1 },
  edge: { gain: 1.5, offset: -0.7 },
  logPower: { gain: 0.25, offset: 0.75 },
  logWidebandPower: { gain: 0.25, offset: 0.85 },
  logLevel: { gain: 0.5, offset: 0 },
  logRetuning: { gain: 1 / 3, offset: 0 },
  clock: { gain: 4, offset: 0 },
  clockMagnitude: { gain: 8, offset: -1 },
  logDuration: { gain: 1, offset: 0 },
};
/** A change of frequency is measured in this unit, in cycles per frame. */
const RETUNING_UNIT = 0.01;

/** Features are clipped to this magnitude, which only static exceeds. */
export const FEATURE_LIMIT = 4;

/** Two components and a magnitude. */
const FEATURES_PER_PHASOR = 3;
/** Power, wideband power, level, retuning, dit length and frame length. */
const SINGLE_FEATURE_COUNT = 6;
export const FEATURE_COUNT =
  MAGNITUDE_RADII.length +
  FEATURES_PER_PHASOR * (CARRIER_RADII.length + CLOCK_RADII.length) +
  EDGE_RADII.length +
  SIDEBAND_COUNT +
  SINGLE_FEATURE_COUNT;

const clockPeriodogram = new Periodogram(CLOCK_WINDOW_RADIUS, CLOCK_BIN_COUNT);

export interface FeatureSource extends DemodulatedAudio {
  /** For each frame, the last change of the tuning, in cycles per frame. */
  retunings: Float64Array;
  ditMs: number;
  frameMs: number;
}

/** One feature: its kind, and its value in each frame before scaling. */
type Column = [kind: keyof typeof SCALES, values: Float64Array];

/** Returns the magnitudes of `values` relative to the power `levels`. */
function measureMagnitudes(
  values: ComplexArray,
  levels: Float64Array,
): Float64Array {
  return computePowers(values).map((power, frame) =>
    Math.sqrt(power / levels[frame]),
  );
}

function computeLogRatios(
  powers: Float64Array,
  levels: Float64Array,
): Float64Array {
  return powers.map((power, frame) =>
    Math.log(power / levels[frame] + MIN_POWER_RATIO),
  );
}

/** In phase with the carrier lie all of the signal and half of the noise. */
function projectOnCarrier(
  baseband: ComplexArray,
  levels: Float64Array,
  radius: number,
) {
  const { real, imaginary } = baseband;
  const carrier = smoothComplex(baseband, radius);
  const magnitudes = computePowers(carrier).map((power, frame) =>
    Math.sqrt(power / levels[frame] + MIN_POWER_RATIO),
  );
  const inPhase = magnitudes.map(
    (magnitude, frame) =>
      (real[frame] * carrier.real[frame] +
        imaginary[frame] * carrier.imaginary[frame]) /
      (magnitude * levels[frame]),
  );
  const quadrature = magnitudes.map(
    (magnitude, frame) =>
      (imaginary[frame] * carrier.real[frame] -
        real[frame] * carrier.imaginary[frame]) /
      (magnitude * levels[frame]),
  );
  return { inPhase, quadrature, magnitudes };
}

/** Returns the average after the start of each frame, less the average before. */
function computeEdges(baseband: ComplexArray, radius: number): ComplexArray {
  const { real, imaginary } = smoothComplex(baseband, radius);
  const subtractNeighbors = (values: Float64Array) =>
    values.map(
      (_, frame) =>
        (values[frame + radius - 1] ?? 0) - (values[frame - radius] ?? 0),
    );
  return {
    real: subtractNeighbors(real),
    imaginary: subtractNeighbors(imaginary),
  };
}

/**
 * Regular keying has a spectral line at the clock frequency. Its phase shows
 * where marks can begin even if noise hides each single edge.
 */
function listClockColumns(
  baseband: ComplexArray,
  levels: Float64Array,
  ditFrames: number,
): Column[] {
  const { inPhase } = projectOnCarrier(baseband, levels, CLOCK_CARRIER_RADIUS);
  const envelope = {
    real: inPhase,
    imaginary: new Float64Array(inPhase.length),
  };
  const clockFrequency = clockPeriodogram.findPeakFrequency(
    envelope,
    (frequency) => {
      const ratio = frequency * CLOCK_PERIOD_UNITS * ditFrames;
      return ratio < MAX_CLOCK_RATIO && ratio > 1 / MAX_CLOCK_RATIO;
    },
  );
  return CLOCK_RADII.flatMap((radius): Column[] => {
    const clock = isolateFrequency(envelope, clockFrequency, radius);
    return [
      ['clock', clock.real],
      ['clock', clock.imaginary],
      ['clockMagnitude', computePowers(clock).map(Math.sqrt)],
    ];
  });
}

/** The order of the columns is part of the trained model. */
function* generateColumns(source: FeatureSource): Generator<Column> {
  const { baseband, sidebandPowers, widebandPowers, retunings, frameMs } =
    source;
  const ditFrames = source.ditMs / frameMs;
  const powers = computePowers(baseband);
  const longLevels = smoothValues(powers, LONG_LEVEL_RADIUS).map(
    (level) => level + MIN_POWER,
  );
  const levels = smoothValues(powers, LEVEL_RADIUS).map(
    (level, frame) => level + LONG_LEVEL_WEIGHT * longLevels[frame] + MIN_POWER,
  );
  const repeatValue = (value: number) =>
    new Float64Array(powers.length).fill(value);

  for (const radius of MAGNITUDE_RADII) {
    yield [
      'magnitude',
      measureMagnitudes(smoothComplex(baseband, radius), levels),
    ];
  }
  for (const radius of CARRIER_RADII) {
    const projection = projectOnCarrier(baseband, levels, radius);
    yield ['inPhase', projection.inPhase];
    yield ['quadrature', projection.quadrature];
    yield ['carrierMagnitude', projection.magnitudes];
  }
  for (const radius of EDGE_RADII) {
    yield ['edge', measureMagnitudes(computeEdges(baseband, radius), levels)];
  }
  for (const bandPowers of [...sidebandPowers, powers]) {
    yield ['logPower', computeLogRatios(bandPowers, levels)];
  }
  yield ['logWidebandPower', computeLogRatios(widebandPowers, levels)];
  yield ['logLevel', computeLogRatios(levels, longLevels)];
  yield [
    'logRetuning',
    retunings.map((change) => Math.log1p(Math.abs(change) / RETUNING_UNIT)),
  ];
  yield* listClockColumns(baseband, levels, ditFrames);
  yield ['logDuration', repeatValue(Math.log(ditFrames / FRAMES_PER_DIT))];
  yield ['logDuration', repeatValue(Math.log(frameMs / TYPICAL_FRAME_MS))];
}

/**
 * Returns the network's input, indexed by `frame * FEATURE_COUNT + feature`. No
 * feature depends on the recording's gain or on the carrier's phase.
 */
export function* computeFeatures(source: FeatureSource): Task<Float32Array> {
  const features = new Float32Array(
    source.baseband.real.length * FEATURE_COUNT,
  );
  let feature = 0;
  for (const [kind, values] of generateColumns(source)) {
    const { gain, offset } = SCALES[kind];
    for (let frame = 0; frame < values.length; frame++) {
      features[frame * FEATURE_COUNT + feature] = clamp(
        gain * values[frame] + offset,
        -FEATURE_LIMIT,
        FEATURE_LIMIT,
      );
    }
    feature++;
    yield;
  }
  return features;
}
