import { MIN_POWER } from '@/core/decoder/frames';
import {
  BIN_COUNT,
  findNearestBin,
  MAX_TONE_HZ,
} from '@/core/decoder/passband';
import { clamp, computeQuantile } from '@/core/dsp/statistics';

import { SIDEBAND_WIDTH_HZ } from './BandSurvey';

interface SpectrumContext {
  /** Of each bin, over the last seconds. */
  meanPowers: Float64Array;
  toneHz: number;
  /** Over many marks, whatever is keyed in step is part of the station. */
  ignoresInStepTones?: boolean;
  /** The other stations, with their key-down power. */
  neighbors: readonly { toneHz: number; power: number }[];
}

/** Bins on each side that a tone's main lobe and nearest sidebands cover. */
const TONE_RADIUS_BINS = 3;
/** 300 Hz: from there on, the rise time of a transmitter limits its sidebands. */
const MAX_SIDEBAND_BINS = 20;
/** The lowest pitch of a voice. */
const FIRST_BIN = 6;
/** An unrelated tone's power differs by chance up to this much between marks and gaps. */
const CHANCE_POWER_RATIO = 2;
/** Static is in every bin, and in the highest this many times the median. */
const STATIC_PEAK_TO_MEDIAN = 3;
/** Correlated power over ours: between Morse (0.01) and speech or music (0.3). */
const NEUTRAL_POWER_RATIO = 0.08;
/** A bin with a lower mean power, over ours, cannot lower the score. */
const NEGLIGIBLE_POWER_RATIO = 0.003;
const MAX_SCORE = 2.5;

/**
 * Returns the log-likelihood ratio, in nats, of a keyed tone against speech and
 * music. Speech has other partials during the marks, and a melody has other
 * notes in the gaps. The tone's harmonics and other stations count as neither.
 */
export function scoreSpectrum(
  context: SpectrumContext,
  markSpectra: Float32Array[],
  gapSpectra: Float32Array[],
): number {
  const markPower =
    averagePower(markSpectra, findNearestBin(context.toneHz)) + MIN_POWER;
  const negligiblePower = NEGLIGIBLE_POWER_RATIO * markPower;
  const excesses = listUnexplainedBins(context, markPower).map((bin) => {
    if (context.meanPowers[bin] < negligiblePower) return 0;
    const inMarks = averagePower(markSpectra, bin);
    const inGaps = averagePower(gapSpectra, bin);
    return Math.max(
      0,
      context.ignoresInStepTones ? 0 : inMarks - CHANCE_POWER_RATIO * inGaps,
      inGaps - CHANCE_POWER_RATIO * inMarks,
    );
  });
  const correlatedPower =
    Math.max(...excesses) -
    STATIC_PEAK_TO_MEDIAN * computeQuantile(excesses, 0.5);
  return clamp(
    Math.log((NEUTRAL_POWER_RATIO * markPower) / Math.max(0, correlatedPower)),
    -MAX_SCORE,
    MAX_SCORE,
  );
}

/** Returns every second bin that holds no known tone or harmonic of ours. */
function listUnexplainedBins(
  { toneHz, neighbors }: SpectrumContext,
  markPower: number,
): number[] {
  const isExplained = new Uint8Array(BIN_COUNT);
  const markExplained = (
    explainedHz: number,
    radiusBins = TONE_RADIUS_BINS,
  ) => {
    const bin = findNearestBin(explainedHz);
    isExplained.fill(1, Math.max(0, bin - radiusBins), bin + radiusBins + 1);
  };
  neighbors.forEach((neighbor) => {
    const sidebandsHz =
      SIDEBAND_WIDTH_HZ *
      Math.sqrt(neighbor.power / (NEUTRAL_POWER_RATIO * markPower));
    markExplained(
      neighbor.toneHz,
      clamp(findNearestBin(sidebandsHz), TONE_RADIUS_BINS, MAX_SIDEBAND_BINS),
    );
  });
  for (
    let harmonicHz = toneHz;
    harmonicHz < MAX_TONE_HZ + toneHz;
    harmonicHz += toneHz
  ) {
    markExplained(harmonicHz);
  }
  const bins: number[] = [];
  const lastBin = findNearestBin(MAX_TONE_HZ);
  for (let bin = FIRST_BIN; bin <= lastBin; bin += 2) {
    if (!isExplained[bin]) bins.push(bin);
  }
  return bins;
}

function averagePower(spectra: Float32Array[], bin: number): number {
  const { length } = spectra;
  let sum = 0;
  for (let index = 0; index < length; index++) {
    const amplitude = spectra[index][bin];
    sum += amplitude * amplitude;
  }
  return sum / (length || 1);
}
