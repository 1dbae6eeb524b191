import { convertDbToAmplitude } from '@/core/dsp/decibels';
import { clamp } from '@/core/dsp/statistics';

import type { Channel } from './Channel';
import { FRAMES_PER_SECOND, MIN_POWER } from './frames';
import type { BandHistory } from './tone/BandHistory';
import { findNearestBin } from './tone/bins';
import type { ManualLevels, SignalStatus } from './types';

/** Level of the noise while no tone is followed. */
const IDLE_NOISE_LEVEL = 0.15;
/** A threshold of 0 would make every frame a mark. */
const MIN_MANUAL_THRESHOLD = 0.01;

/**
 * Returns the tone amplitude that reaches the manual threshold after the manual
 * gain.
 */
export function computeManualThreshold(levels: ManualLevels): number {
  return (
    Math.max(levels.threshold, MIN_MANUAL_THRESHOLD) /
    convertDbToAmplitude(levels.gainDb)
  );
}

/**
 * Returns the followed tone's power, floor and peak; without one, those of the
 * loudest bin.
 */
function measurePowers(band: BandHistory, channel: Channel | null) {
  const spectrum = band.getSpectrum(band.frameCount - 1);
  if (channel) {
    return {
      power: spectrum[findNearestBin(channel.getToneHz())],
      ...channel.getLevels(),
    };
  }
  const lastSecond = band.averageSpectra([
    [band.frameCount - FRAMES_PER_SECOND, band.frameCount],
  ]);
  const noisePower = Math.max(...lastSecond);
  const power = spectrum[lastSecond.indexOf(noisePower)];
  return { power, noisePower, peakPower: noisePower / IDLE_NOISE_LEVEL ** 2 };
}

/**
 * The automatic gain brings the peak to 1, and its threshold lies midway from
 * floor to peak.
 */
export function readLevelMeter(
  band: BandHistory,
  channel: Channel | null,
  manualLevels: ManualLevels | null,
): Pick<SignalStatus, 'level' | 'threshold'> {
  const { power, noisePower, peakPower } = measurePowers(band, channel);
  const gain = manualLevels
    ? convertDbToAmplitude(manualLevels.gainDb)
    : 1 / Math.sqrt(peakPower + MIN_POWER);
  const convertToLevel = (value: number) =>
    clamp(gain * Math.sqrt(Math.abs(value)), 0, 1);
  return {
    level: convertToLevel(power),
    threshold: manualLevels?.threshold ?? (convertToLevel(noisePower) + 1) / 2,
  };
}
