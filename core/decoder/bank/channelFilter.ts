import { MAX_WINDOW_SAMPLES } from '@/core/decoder/band/BandHistory';
import { SAMPLE_RATE_HZ } from '@/core/dsp/sampleRate';
import { clamp } from '@/core/dsp/statistics';

/** Distance from a tone to the nearest station on each side. */
export interface Clearance {
  belowHz: number;
  aboveHz: number;
}

export interface FilterShape {
  tapCount: number;
  /** Half the width of the passband. */
  cutoffHz: number;
  /** Centre of the passband, from the tone. */
  offsetHz: number;
}

/** The widest filter is 44 dB down from this distance on. */
export const FULL_CLEARANCE_HZ = 100;
/** 40 ms. With its 60 Hz cutoff, the noise of adjacent frames is uncorrelated. */
const MIN_TAP_COUNT = 320;
/** From cutoff to stopband of a Hann-windowed sinc, in cycles per filter length. */
const TRANSITION_CYCLES = 1.6;
/** Share of the clearance that the transition may take. */
const TRANSITION_FRACTION = 0.4;

/** Returns the widest filter whose stopbands begin at the two neighbours. */
export function designChannelFilter({
  belowHz,
  aboveHz,
}: Clearance): FilterShape {
  const idealTapCount =
    (TRANSITION_CYCLES * SAMPLE_RATE_HZ) /
    (TRANSITION_FRACTION * Math.min(belowHz, aboveHz));
  const tapCount =
    2 * Math.round(clamp(idealTapCount, MIN_TAP_COUNT, MAX_WINDOW_SAMPLES) / 2);
  const transitionHz = (TRANSITION_CYCLES * SAMPLE_RATE_HZ) / tapCount;
  return {
    tapCount,
    cutoffHz: (belowHz + aboveHz) / 2 - transitionHz,
    offsetHz: (aboveHz - belowHz) / 2,
  };
}
