import {
  type ComplexArray,
  computePowers,
  sliceComplex,
} from '@/core/dsp/complexArray';
import { applyFft, applyUnscaledInverseFft } from '@/core/dsp/fft';
import { computeSum } from '@/core/dsp/statistics';

/** 300 ms: by then the echo of an ordinary room has fallen by 30 dB. */
export const TAP_COUNT = 30;
/** Taps before the direct sound, which the tone filter spreads over adjacent frames. */
export const PRECURSOR_COUNT = 2;

/** Wiener regularisation per unit of residual power. */
const NOISE_WEIGHT = 0.2;
const MIN_REGULARIZATION = 0.002;

/** The impulse response from the loudspeaker to the baseband. */
export class RoomResponse {
  private readonly spectra = new Map<number, ComplexArray>();

  constructor(readonly taps: ComplexArray) {}

  /**
   * Estimates the signal before the room: `guess` plus the Wiener-filtered part
   * of `heard` that it leaves unexplained. Where the room cancels a frequency,
   * the carrier itself included, `guess` fills in.
   */
  deconvolve(
    heard: ComplexArray,
    guess: ComplexArray,
    firstIndex = 0,
  ): ComplexArray {
    const { length } = heard.real;
    const fftLength = 2 ** Math.ceil(Math.log2(length + TAP_COUNT));
    const residual = sliceComplex(heard, 0, fftLength);
    this.subtractEcho(residual, guess, firstIndex);
    const residualPower =
      computeSum(computePowers(residual)) / (length - firstIndex);
    this.applyWienerFilter(
      residual,
      MIN_REGULARIZATION + NOISE_WEIGHT * residualPower,
    );

    const estimate = sliceComplex(residual, 0, length);
    for (let index = 0; index < length; index++) {
      estimate.real[index] += guess.real[index];
      estimate.imaginary[index] += guess.imaginary[index];
    }
    return estimate;
  }

  /** Leaves zeros before `firstIndex`, where the echo of earlier frames is unknown. */
  private subtractEcho(
    { real, imaginary }: ComplexArray,
    source: ComplexArray,
    firstIndex: number,
  ): void {
    const { real: tapsReal, imaginary: tapsImaginary } = this.taps;
    const { length } = source.real;
    for (let index = 0; index < length; index++) {
      const sourceReal = source.real[index];
      const sourceImaginary = source.imaginary[index];
      if (sourceReal === 0 && sourceImaginary === 0) continue;
      const origin = index - PRECURSOR_COUNT;
      const end = Math.min(length, origin + tapsReal.length);
      for (let target = Math.max(firstIndex, origin); target < end; target++) {
        const tapReal = tapsReal[target - origin];
        const tapImaginary = tapsImaginary[target - origin];
        real[target] -= tapReal * sourceReal - tapImaginary * sourceImaginary;
        imaginary[target] -=
          tapReal * sourceImaginary + tapImaginary * sourceReal;
      }
    }
    real.fill(0, 0, firstIndex);
    imaginary.fill(0, 0, firstIndex);
  }

  private applyWienerFilter(
    signal: ComplexArray,
    regularization: number,
  ): void {
    const { real, imaginary } = signal;
    const { length } = real;
    const spectrum = this.getSpectrum(length);
    applyFft(signal);
    for (let bin = 0; bin < length; bin++) {
      const gainReal = spectrum.real[bin];
      const gainImaginary = spectrum.imaginary[bin];
      const scale =
        1 /
        (length *
          (gainReal * gainReal +
            gainImaginary * gainImaginary +
            regularization));
      const binReal = real[bin];
      real[bin] = scale * (binReal * gainReal + imaginary[bin] * gainImaginary);
      imaginary[bin] =
        scale * (imaginary[bin] * gainReal - binReal * gainImaginary);
    }
    applyUnscaledInverseFft(signal);
  }

  private getSpectrum(length: number): ComplexArray {
    let spectrum = this.spectra.get(length);
    if (!spectrum) {
      spectrum = sliceComplex(this.taps, PRECURSOR_COUNT, length);
      const precursors = sliceComplex(this.taps, 0, PRECURSOR_COUNT);
      spectrum.real.set(precursors.real, length - PRECURSOR_COUNT);
      spectrum.imaginary.set(precursors.imaginary, length - PRECURSOR_COUNT);
      applyFft(spectrum);
      this.spectra.set(length, spectrum);
    }
    return spectrum;
  }
}
