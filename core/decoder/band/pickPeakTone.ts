import { findNearestBin } from '@/core/decoder/passband';
import { GoertzelBank } from '@/core/dsp/GoertzelBank';
import { interpolatePeak } from '@/core/dsp/interpolatePeak';
import { SAMPLE_RATE_HZ } from '@/core/dsp/sampleRate';

import {
  type BandHistory,
  findNearestSpectrum,
  SAMPLES_PER_FRAME,
} from './BandHistory';

/** 160 ms, about one dah. The filters lie 6.25 Hz apart. */
const WINDOW_FRAMES = 16;
const WINDOW_SAMPLES = WINDOW_FRAMES * SAMPLES_PER_FRAME;
const FILTER_SPACING_HZ = SAMPLE_RATE_HZ / WINDOW_SAMPLES;
const FILTER_COUNT = 6;
const MAX_WINDOW_COUNT = 6;

/**
 * Returns the peak of a Goertzel bank around `coarseHz`, over the tone's loudest
 * stretches from `startFrame` on; `coarseHz` if the bank has no peak.
 */
export function pickPeakTone(
  band: BandHistory,
  coarseHz: number,
  startFrame: number,
): number {
  const firstFilter =
    Math.floor(coarseHz / FILTER_SPACING_HZ) - (FILTER_COUNT / 2 - 1);
  const bank = new GoertzelBank(firstFilter, FILTER_COUNT, WINDOW_SAMPLES);
  const powers = new Float64Array(FILTER_COUNT);
  const totals = new Float64Array(FILTER_COUNT);
  for (const frame of findLoudestFrames(band, coarseHz, startFrame)) {
    bank.measurePowers(band.getWindow(frame, WINDOW_SAMPLES), powers);
    powers.forEach((power, index) => (totals[index] += power));
  }
  const peakIndex = totals.indexOf(Math.max(...totals));
  return peakIndex > 0 && peakIndex < FILTER_COUNT - 1
    ? (firstFilter + interpolatePeak(totals, peakIndex)) * FILTER_SPACING_HZ
    : coarseHz;
}

function findLoudestFrames(
  band: BandHistory,
  toneHz: number,
  startFrame: number,
): number[] {
  const bin = findNearestBin(toneHz);
  const stepFrames = WINDOW_FRAMES / 2;
  const windows: { frame: number; amplitude: number }[] = [];
  for (
    let frame = band.frameCount - stepFrames;
    frame >= startFrame;
    frame -= stepFrames
  ) {
    windows.push({
      frame,
      amplitude: band.getSpectrum(findNearestSpectrum(frame))[bin],
    });
  }
  return windows
    .sort((first, second) => second.amplitude - first.amplitude)
    .slice(0, MAX_WINDOW_COUNT)
    .map(({ frame }) => frame);
}
