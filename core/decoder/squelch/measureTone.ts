import { mapPacked } from '@/core/collections/mapPacked';
import type { BasebandSource } from '@/core/decoder/BasebandSource';
import type { Baseband } from '@/core/decoder/evidence/Baseband';
import {
  type FrameRange,
  HISTORY_MASK,
  MIN_POWER,
  WIDE_SAMPLES_PER_FRAME,
} from '@/core/decoder/frames';
import { clamp } from '@/core/dsp/statistics';

/** What the sound of a word's marks says, apart from their timing. */
export interface ToneMeasures {
  markPower: number;
  gapPower: number;
  /** Log-likelihood ratios, in nats, of a keyed tone: positive for rectangular marks... */
  envelopeScore: number;
  /** ...and for no other sound that moves with them. */
  spectrumScore: number;
}

interface ToneContext {
  /** The envelope is taken from this one, if it is in use. */
  wideBaseband?: Baseband | null;
  /** Whether the last seconds have a spectral line. */
  hasCarrier?: boolean;
  noisePower?: number;
}

/** Older marks may have left the history. */
const MAX_MARK_AGE_SAMPLES = 800;
/** A mark that rises this soon after the channel's start began before it. */
const START_EDGE_FRAMES = 2;
/** Frames after the last mark that count as its gap. */
const TRAILING_GAP_FRAMES = 7;
/** Error of a rectangular envelope, over the mark power, that is no evidence either way. */
const NEUTRAL_ENVELOPE_ERROR = 0.1;
const ENVELOPE_SCORE_PER_NAT = 2;
const MIN_ENVELOPE_SCORE = -2;
const MAX_ENVELOPE_SCORE = 7;
/** Marks too weak to have a shape still add up to a spectral line. */
const CARRIER_SCORE = 0.5;
const MAX_WEAK_MARK_TO_NOISE = 10;
/** Variance of the magnitude of noise, over its power, even after a fast AGC. */
const NOISE_RIPPLE = 0.08;
/** Marks of noise are mostly data or static. Auroral Morse passes on its timing. */
const NOISE_PENALTY_PER_MARK = 2;
const MAX_CHANCE_NOISE_SHARE = 0.25;
/** Fast data is uncorrelated at one of these lags, and so is noise behind a 50 Hz filter. */
const CARRIER_LAGS = [1, 2];

/**
 * Returns null if all `marks` are too old to measure.
 */
export function measureTone(
  marks: readonly FrameRange[],
  source: Pick<BasebandSource, 'baseband' | 'scoreSpectrum'>,
  { wideBaseband = null, hasCarrier = false, noisePower = 0 }: ToneContext = {},
): ToneMeasures | null {
  const baseband = wideBaseband ?? source.baseband;
  const samplesPerFrame = wideBaseband ? WIDE_SAMPLES_PER_FRAME : 1;
  const recentMarks = marks.filter(
    ([start]) =>
      start * samplesPerFrame >= baseband.endFrame - MAX_MARK_AGE_SAMPLES,
  );
  if (recentMarks.length === 0) return null;
  const gaps = mapPacked(recentMarks, ([, end], index): FrameRange => [
    end,
    recentMarks[index + 1]?.[0] ?? end + TRAILING_GAP_FRAMES,
  ]);
  const findInteriors = (ranges: FrameRange[], scale = 1) =>
    mapPacked(ranges, ([start, end]) =>
      findInterior(scale * start, scale * end),
    );

  const spectrumScore = source.scoreSpectrum(
    findInteriors(recentMarks),
    findInteriors(gaps),
  );
  const { markPower, gapPower, ripple, noiseShare } = measureEnvelope(
    baseband,
    findInteriors(recentMarks, samplesPerFrame),
    findInteriors(gaps, samplesPerFrame),
  );
  const envelopeError = ripple + gapPower / markPower;
  const hasWeakCarrier =
    hasCarrier && markPower < MAX_WEAK_MARK_TO_NOISE * noisePower;
  const shapeScore = clamp(
    ENVELOPE_SCORE_PER_NAT *
      Math.log(NEUTRAL_ENVELOPE_ERROR / Math.abs(envelopeError)),
    hasWeakCarrier && spectrumScore >= 0 ? CARRIER_SCORE : MIN_ENVELOPE_SCORE,
    // FSK, harmonics and a carrier that the channel's start cuts are rectangular too.
    spectrumScore < 0 ||
      marks[0][0] < source.baseband.startFrame + START_EDGE_FRAMES
      ? 0
      : MAX_ENVELOPE_SCORE,
  );
  const noisePenalty =
    NOISE_PENALTY_PER_MARK *
    marks.length *
    Math.max(0, noiseShare - MAX_CHANCE_NOISE_SHARE);
  return {
    markPower,
    gapPower,
    envelopeScore: shapeScore - noisePenalty,
    spectrumScore,
  };
}

/** `ripple` and `noiseShare` are 0 for a steady carrier. */
function measureEnvelope(
  baseband: Baseband,
  marks: FrameRange[],
  gaps: FrameRange[],
) {
  const { power } = baseband;
  const markPower = averageFrames(marks, (index) => power[index]) + MIN_POWER;
  const gapPower = averageFrames(gaps, (index) => power[index]) + MIN_POWER;
  const markMagnitude = averageFrames(marks, (index) =>
    Math.sqrt(power[index]),
  );
  const ripple = 1 - markMagnitude ** 2 / markPower;
  const keyedPower = Math.max(markPower - gapPower, MIN_POWER);
  const incoherence =
    1 -
    Math.min(
      ...mapPacked(CARRIER_LAGS, (lag) =>
        baseband.measureCorrelation(marks, lag),
      ),
    ) /
      keyedPower;
  return {
    markPower,
    gapPower,
    ripple,
    noiseShare: Math.min(incoherence, ripple / NOISE_RIPPLE, 1),
  };
}

/** Returns the whole frames, at least one, that neither edge reaches. */
function findInterior(start: number, end: number): FrameRange {
  const middle = Math.round((start + end) / 2);
  return [
    Math.min(Math.ceil(start + 1), middle),
    Math.max(Math.floor(end), middle + 1),
  ];
}

function averageFrames(
  ranges: readonly FrameRange[],
  getValue: (index: number) => number,
): number {
  let sum = 0;
  let frameCount = 0;
  for (const [startFrame, endFrame] of ranges) {
    for (let frame = startFrame; frame < endFrame; frame++) {
      sum += getValue(frame & HISTORY_MASK);
    }
    frameCount += endFrame - startFrame;
  }
  return sum / frameCount;
}
