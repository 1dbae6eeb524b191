import {
  type BandHistory,
  MAX_WINDOW_SAMPLES,
} from '@/core/decoder/band/BandHistory';
import type { Baseband } from '@/core/decoder/evidence/Baseband';
import { SAMPLE_RATE_HZ } from '@/core/dsp/sampleRate';
import { ToneFilter } from '@/core/dsp/ToneFilter';

import { CarrierCanceller } from './CarrierCanceller';

/** Distance from a tone to the nearest station on each side. */
export interface Clearance {
  belowHz: number;
  aboveHz: number;
}

/** From cutoff to stopband of a Hann-windowed sinc, in cycles per filter length. */
const TRANSITION_CYCLES = 1.6;
/**
 * Share of the clearance that the transition takes. At the widest, this leaves
 * the noise of adjacent output samples uncorrelated.
 */
const TRANSITION_FRACTION = 0.4;
/** A smaller tuning error costs nothing, and retuning does. */
const TUNING_TOLERANCE_HZ = 2;

/**
 * Returns the widest filter whose stopbands, 44 dB down, begin at the two
 * neighbours and no further than `outputRateHz` from the tone.
 */
function designFilter(clearance: Clearance, outputRateHz: number) {
  const belowHz = Math.min(clearance.belowHz, outputRateHz);
  const aboveHz = Math.min(clearance.aboveHz, outputRateHz);
  const idealTapCount =
    (TRANSITION_CYCLES * SAMPLE_RATE_HZ) /
    (TRANSITION_FRACTION * Math.min(belowHz, aboveHz));
  const tapCount = Math.min(
    2 * Math.round(idealTapCount / 2),
    MAX_WINDOW_SAMPLES,
  );
  const cutoff =
    (belowHz + aboveHz) / (2 * SAMPLE_RATE_HZ) - TRANSITION_CYCLES / tapCount;
  return {
    filter: new ToneFilter(tapCount, cutoff),
    offsetHz: (aboveHz - belowHz) / 2,
    tunedHz: -Infinity,
  };
}

/** Separates one tone from its neighbours and from steady carriers. */
export class ChannelFilter {
  private design: ReturnType<typeof designFilter>;
  private readonly canceller: CarrierCanceller | null;

  constructor(
    private readonly band: BandHistory,
    private readonly outputRateHz: number,
    clearance: Clearance,
    carriersHz: readonly number[],
  ) {
    this.design = designFilter(clearance, outputRateHz);
    this.canceller =
      carriersHz.length > 0
        ? new CarrierCanceller(carriersHz, outputRateHz)
        : null;
  }

  setClearance(clearance: Clearance): void {
    this.design = designFilter(clearance, this.outputRateHz);
  }

  /** Appends the sample at `frame` to `output`, with `phase` taken off. */
  appendSample(
    output: Baseband,
    frame: number,
    toneHz: number,
    phase: number,
  ): void {
    const { design, canceller } = this;
    const { filter } = design;
    if (Math.abs(toneHz - design.tunedHz) > TUNING_TOLERANCE_HZ) {
      design.tunedHz = toneHz;
      filter.setFrequency((toneHz + design.offsetHz) / SAMPLE_RATE_HZ);
    }
    const window = this.band.getWindow(frame, filter.tapCount);
    filter.apply(window);
    // A carrier that starts or stops with the input would leave a click.
    if (canceller && touchesSilence(window)) canceller.reset();
    canceller?.subtractCarriers(filter);

    const { real, imaginary } = filter;
    const cosine = phase === 0 ? 1 : Math.cos(phase);
    const sine = phase === 0 ? 0 : Math.sin(phase);
    output.append(
      real * cosine + imaginary * sine,
      imaginary * cosine - real * sine,
    );
  }
}

function touchesSilence(window: Float32Array): boolean {
  const isSilentAt = (index: number) =>
    window[index] === 0 && window[index + 1] === 0 && window[index + 2] === 0;
  return isSilentAt(0) || isSilentAt(window.length - 3);
}
