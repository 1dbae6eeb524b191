import { type FrameRange, HISTORY_MASK } from '@/core/decoder/frames';
import { correlateAmplitudes } from '@/core/dsp/correlateAmplitudes';
import { computeMean } from '@/core/dsp/statistics';

/** A frame is the station's own with this many times the power that others explain... */
const OWN_POWER_RATIO = 3;
/** ...or while they are quiet, at this share of their mean. */
const QUIET_LEAKAGE_RATIO = 0.2;
/** Even beside continuous keying, such frames hold more of its marks' amplitude. */
const MIN_OWN_FRACTION = 0.15;
const MIN_LEAKAGE_CORRELATION = 0.6;
/** Frames before a word that show whether leakage occurs without it. */
const CONTEXT_FRAMES = 30;

/**
 * Returns whether a word's `marks` are another station's key clicks or harmonic.
 * Both series are ring buffers by frame; `leakagePowers` is an upper bound.
 */
export function isLeakage(
  powers: Float64Array,
  leakagePowers: Float32Array,
  marks: readonly FrameRange[],
): boolean {
  // The filters spread a click over the adjacent frames.
  const getLeakage = (frame: number) =>
    leakagePowers[(frame - 1) & HISTORY_MASK] +
    leakagePowers[frame & HISTORY_MASK] +
    leakagePowers[(frame + 1) & HISTORY_MASK];
  const hasOwnFrames = (quietLeakage: number) => {
    let totalAmplitude = 0;
    let ownAmplitude = 0;
    marks.forEach((mark) => {
      for (let frame = Math.round(mark[0]); frame < mark[1]; frame++) {
        const power = powers[frame & HISTORY_MASK];
        const leakage = getLeakage(frame);
        const amplitude = Math.sqrt(power);
        totalAmplitude += amplitude;
        if (leakage < quietLeakage || power > OWN_POWER_RATIO * leakage)
          ownAmplitude += amplitude;
      }
    });
    return ownAmplitude >= MIN_OWN_FRACTION * totalAmplitude;
  };
  if (hasOwnFrames(0)) return false;

  const startFrame = Math.round(marks[0][0]) - CONTEXT_FRAMES;
  const span = new Float64Array(
    Math.ceil(marks[marks.length - 1][1]) - startFrame,
  );
  const spanLeakage = span.map((_, offset) => getLeakage(startFrame + offset));
  const spanPowers = span.map(
    (_, offset) => powers[(startFrame + offset) & HISTORY_MASK],
  );
  return (
    correlateAmplitudes(spanPowers, spanLeakage) > MIN_LEAKAGE_CORRELATION &&
    !hasOwnFrames(QUIET_LEAKAGE_RATIO * computeMean(spanLeakage))
  );
}
