/** The audio thread renders up to one hardware buffer at a time. */
const RAMP_DELAY_S = 0.025;

/** The same edge as that of a keyed mark, so that Stop makes no key click. */
const RAMP_DURATION_S = 0.005;
const RAMP_SEGMENT_COUNT = 32;

/** Covers the ramp and the audio that is still in the hardware's buffer. */
export const CLOSE_DURATION_S = 0.1;

interface GainParameter {
  setValueCurveAtTime(
    values: Float32Array,
    startTimeS: number,
    durationS: number,
  ): unknown;
}

/** Takes `gain` from 1 to 0 along a raised cosine. */
export function scheduleCloseRamp(
  gain: GainParameter,
  currentTimeS: number,
): void {
  const curve = Float32Array.from(
    { length: RAMP_SEGMENT_COUNT + 1 },
    (_, index) => 0.5 + 0.5 * Math.cos((Math.PI * index) / RAMP_SEGMENT_COUNT),
  );
  gain.setValueCurveAtTime(curve, currentTimeS + RAMP_DELAY_S, RAMP_DURATION_S);
}
