import type { BasebandSource } from '@/core/decoder/BasebandSource';
import type { Baseband } from '@/core/decoder/evidence/Baseband';
import {
  type FrameRange,
  HISTORY_MASK,
  MIN_POWER,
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

/** Older marks may have left the history. */
const MAX_MARK_AGE_FRAMES = 800;
/** Frames after the last mark that count as its gap. */
const TRAILING_GAP_FRAMES = 8;
/** Error of a rectangular envelope, over the mark power, that is no evidence either way. */
const NEUTRAL_ENVELOPE_ERROR = 0.1;
const ENVELOPE_SCORE_PER_NAT = 2;
const MAX_ENVELOPE_SCORE = 5;
/** Variance of the magnitude of noise, over its power. */
const NOISE_RIPPLE = 0.21;
/** Marks of noise are mostly data or static. Auroral Morse passes on its timing. */
const NOISE_PENALTY_PER_MARK = 2;
const MAX_CHANCE_NOISE_SHARE = 0.25;
/** Noise is uncorrelated at this lag, even behind a 50 Hz filter. */
const CARRIER_LAG_FRAMES = 2;

/** Returns null if all `marks` are too old to measure. */
export function measureTone(
  marks: readonly FrameRange[],
  source: BasebandSource,
): ToneMeasures | null {
  const { baseband } = source;
  const { power, endFrame } = baseband;
  const markRanges: FrameRange[] = [];
  const gapRanges: FrameRange[] = [];
  marks.forEach(([start, end], index) => {
    if (start < endFrame - MAX_MARK_AGE_FRAMES) return;
    const gapEnd = marks[index + 1]?.[0] ?? end + TRAILING_GAP_FRAMES;
    markRanges.push(findInterior(start, end));
    gapRanges.push(findInterior(end, gapEnd));
  });
  if (markRanges.length === 0) return null;

  const markPower =
    averageFrames(markRanges, (index) => power[index]) + MIN_POWER;
  const gapPower =
    averageFrames(gapRanges, (index) => power[index]) + MIN_POWER;
  const markMagnitude = averageFrames(markRanges, (index) =>
    Math.sqrt(power[index]),
  );
  const ripple = 1 - markMagnitude ** 2 / markPower;
  const envelopeError = ripple + gapPower / markPower;
  const incoherence =
    1 -
    measureCarrierPower(markRanges, baseband) /
      Math.max(markPower - gapPower, MIN_POWER);
  const noiseShare = Math.min(incoherence, ripple / NOISE_RIPPLE, 1);
  const noisePenalty =
    NOISE_PENALTY_PER_MARK *
    marks.length *
    Math.max(0, noiseShare - MAX_CHANCE_NOISE_SHARE);
  const envelopeScore = clamp(
    ENVELOPE_SCORE_PER_NAT * Math.log(NEUTRAL_ENVELOPE_ERROR / envelopeError),
    0,
    MAX_ENVELOPE_SCORE,
  );
  const spectrumScore = source.scoreSpectrum(markRanges, gapRanges);
  return {
    markPower,
    gapPower,
    // FSK and harmonics have rectangular envelopes too.
    envelopeScore: (spectrumScore < 0 ? 0 : envelopeScore) - noisePenalty,
    spectrumScore,
  };
}

/** Returns the power that keeps its phase within the marks; Infinity if they are too short. */
function measureCarrierPower(
  marks: readonly FrameRange[],
  { real, imaginary }: Baseband,
): number {
  let sumReal = 0;
  let sumImaginary = 0;
  let pairCount = 0;
  for (const [startFrame, endFrame] of marks) {
    for (
      let frame = startFrame + CARRIER_LAG_FRAMES;
      frame < endFrame;
      frame++
    ) {
      const now = frame & HISTORY_MASK;
      const then = (frame - CARRIER_LAG_FRAMES) & HISTORY_MASK;
      sumReal += real[now] * real[then] + imaginary[now] * imaginary[then];
      sumImaginary += imaginary[now] * real[then] - real[now] * imaginary[then];
      pairCount++;
    }
  }
  return pairCount > 0
    ? Math.hypot(sumReal, sumImaginary) / pairCount
    : Infinity;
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
