import {
  type FrameRange,
  FRAMES_PER_BLOCK,
  FRAMES_PER_SECOND,
  HISTORY_FRAMES,
} from '@/core/decoder/frames';
import { BIN_COUNT, SPECTRUM_WINDOW_SAMPLES } from '@/core/decoder/passband';
import { SampleHistory } from '@/core/dsp/SampleHistory';
import { SAMPLE_RATE_HZ } from '@/core/dsp/sampleRate';
import { SpectrumAnalyzer } from '@/core/dsp/SpectrumAnalyzer';

export const SAMPLES_PER_FRAME = SAMPLE_RATE_HZ / FRAMES_PER_SECOND;
/** 80 ms: the longest window that may be read around the latest frame. */
export const MAX_WINDOW_SAMPLES = 640;

/** Windows overlap by 60 %, which loses no sensitivity and misses no dit. */
export const SPECTRA_PER_BLOCK = 4;
export const FRAMES_PER_SPECTRUM = FRAMES_PER_BLOCK / SPECTRA_PER_BLOCK;
/** Length of every per-spectrum ring buffer; a power of two. */
export const HISTORY_SPECTRA = HISTORY_FRAMES / 2;
export const SPECTRUM_MASK = HISTORY_SPECTRA - 1;

/** How far behind the input a channel may start or lag. */
export const MAX_BACKLOG_FRAMES = 800;

/** Returns the index of the spectrum whose centre is nearest to `frame`. */
export function findNearestSpectrum(frame: number): number {
  return Math.round(frame / FRAMES_PER_SPECTRUM) | 0;
}

/** The last seconds of audio and their spectra. Frame n is centred on n × 10 ms. */
export class BandHistory {
  /** Number of frames whose window is complete. */
  frameCount = 0;
  spectrumCount = 0;
  /** The amplitude of each bin. Spectrum n is at `n & SPECTRUM_MASK`. */
  readonly spectra = Array.from(
    { length: HISTORY_SPECTRA },
    () => new Float32Array(BIN_COUNT),
  );
  private readonly audio = new SampleHistory(
    HISTORY_SPECTRA * FRAMES_PER_SPECTRUM * SAMPLES_PER_FRAME,
  );
  private readonly analyzer = new SpectrumAnalyzer(SPECTRUM_WINDOW_SAMPLES);

  /** `samples` are at 8 kHz, and at most one block long. */
  append(samples: Float32Array): void {
    this.audio.append(samples);
  }

  /** Returns the position of the next input sample, which is past `frameCount`. */
  getInputFrame(): number {
    return this.audio.length / SAMPLES_PER_FRAME;
  }

  /** Measures the spectra of the next block; false if its audio is not complete. */
  analyzeBlock(): boolean {
    const endFrame = this.frameCount + FRAMES_PER_BLOCK;
    const requiredLength =
      endFrame * SAMPLES_PER_FRAME + MAX_WINDOW_SAMPLES / 2;
    if (this.audio.length < requiredLength) return false;
    for (let count = 0; count < SPECTRA_PER_BLOCK; count++) {
      const index = this.spectrumCount++;
      this.analyzer.measureAmplitudes(
        this.getWindow(index * FRAMES_PER_SPECTRUM, SPECTRUM_WINDOW_SAMPLES),
        this.spectra[index & SPECTRUM_MASK],
      );
    }
    this.frameCount = endFrame;
    return true;
  }

  /** Returns `sampleCount` samples centred on `frame`. */
  getWindow(frame: number, sampleCount: number): Float32Array {
    return this.audio.getWindow(
      frame * SAMPLES_PER_FRAME - sampleCount / 2,
      sampleCount,
    );
  }

  /** Returns the spectra centred within `ranges`, and at least one for each. */
  listSpectra(ranges: readonly FrameRange[]): Float32Array[] {
    const spectra: Float32Array[] = [];
    ranges.forEach((range) => {
      const firstIndex = findNearestSpectrum(range[0] + 1);
      const lastIndex = Math.max(firstIndex, findNearestSpectrum(range[1] - 1));
      for (let index = firstIndex; index <= lastIndex; index++) {
        spectra.push(this.getSpectrum(index));
      }
    });
    return spectra;
  }

  /** Returns the amplitudes of spectrum `index`, or of the latest if it is later. */
  getSpectrum(index: number): Float32Array {
    const { spectrumCount } = this;
    return this.spectra[
      (index < spectrumCount ? index : spectrumCount - 1) & SPECTRUM_MASK
    ];
  }
}
