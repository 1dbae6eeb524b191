import {
  FRAMES_PER_BLOCK,
  FRAMES_PER_SECOND,
  HISTORY_FRAMES,
  HISTORY_MASK,
} from '@/core/decoder/frames';
import { GoertzelBank } from '@/core/dsp/GoertzelBank';
import { Resampler } from '@/core/dsp/Resampler';
import { SampleHistory } from '@/core/dsp/SampleHistory';
import { SAMPLE_RATE_HZ } from '@/core/dsp/sampleRate';
import { SPECTRUM_BIN_WIDTH_HZ } from '@/core/dsp/spectrum';

import { BIN_COUNT, convertBinToHz } from './bins';

export type FrameRange = [startFrame: number, endFrame: number];

/** Enough for the CW band, and half the work of 8 kHz in every filter. */
export const BAND_RATE_HZ = 4000;
/** 40 ms: the Hann window's first null lies 50 Hz from a tone. */
export const WINDOW_SAMPLES = BAND_RATE_HZ / SPECTRUM_BIN_WIDTH_HZ;
/** Windows overlap by half, which loses almost no sensitivity. */
export const FRAMES_PER_SPECTRUM = 2;

/** How far back a new tone, or a newly resolved room, is read. */
const MAX_REREAD_FRAMES = 450;

const FRAME_SAMPLES = BAND_RATE_HZ / FRAMES_PER_SECOND;

function createSpectrumRing(): Float64Array[] {
  const length = HISTORY_FRAMES / FRAMES_PER_SPECTRUM;
  const storage = new Float64Array(length * BIN_COUNT);
  return Array.from({ length }, (_, index) =>
    storage.subarray(index * BIN_COUNT, (index + 1) * BIN_COUNT),
  );
}

/** The last seconds of audio and their spectra. Frame n is centred on n × 10 ms. */
export class BandHistory {
  /** Number of frames whose window is complete. */
  frameCount = 0;
  private readonly resampler = new Resampler(SAMPLE_RATE_HZ, BAND_RATE_HZ);
  private readonly audio = new SampleHistory(HISTORY_FRAMES * FRAME_SAMPLES);
  private readonly bank = new GoertzelBank(
    convertBinToHz(0) / SPECTRUM_BIN_WIDTH_HZ,
    BIN_COUNT,
    WINDOW_SAMPLES,
  );
  private readonly spectra = createSpectrumRing();

  /** `samples` are at 8 kHz, and fewer than the history holds. */
  append(samples: Float32Array): void {
    this.audio.append(this.resampler.process(samples));
  }

  /** Measures the spectra of the next block; false if its audio is not complete. */
  analyzeBlock(): boolean {
    const endFrame = this.frameCount + FRAMES_PER_BLOCK;
    const requiredLength = (endFrame - 1) * FRAME_SAMPLES + WINDOW_SAMPLES / 2;
    if (this.audio.length < requiredLength) return false;
    for (
      let frame = this.frameCount;
      frame < endFrame;
      frame += FRAMES_PER_SPECTRUM
    ) {
      this.bank.measurePowers(this.getWindow(frame), this.getSpectrum(frame));
    }
    this.frameCount = endFrame;
    return true;
  }

  /**
   * Returns the first block boundary from `earliestFrame` on that is recent
   * enough to read again.
   */
  findRereadStart(earliestFrame: number): number {
    const frame = Math.max(earliestFrame, this.frameCount - MAX_REREAD_FRAMES);
    return Math.ceil(frame / FRAMES_PER_BLOCK) * FRAMES_PER_BLOCK;
  }

  getWindow(frame: number): Float32Array {
    const start = frame * FRAME_SAMPLES - WINDOW_SAMPLES / 2;
    return this.audio.getWindow(start, WINDOW_SAMPLES);
  }

  /** Returns the power of each bin. */
  getSpectrum(frame: number): Float64Array {
    return this.spectra[((frame & HISTORY_MASK) / FRAMES_PER_SPECTRUM) | 0];
  }

  /** Returns the mean power of each bin over `ranges`. */
  averageSpectra(ranges: readonly FrameRange[]): Float64Array {
    const sums = new Float64Array(BIN_COUNT);
    let spectrumCount = 0;
    for (const [startFrame, endFrame] of ranges) {
      for (
        let frame = startFrame;
        frame < endFrame;
        frame += FRAMES_PER_SPECTRUM
      ) {
        const powers = this.getSpectrum(frame + 1);
        for (let bin = 0; bin < BIN_COUNT; bin++) sums[bin] += powers[bin];
        spectrumCount++;
      }
    }
    for (let bin = 0; bin < BIN_COUNT; bin++) sums[bin] /= spectrumCount;
    return sums;
  }
}
