import { convertDbToAmplitude } from '@/core/dsp/decibels';
import { clamp } from '@/core/dsp/statistics';

import type { Channel } from './bank/Channel';
import { MIN_POWER } from './frames';
import { findNearestBin, FIRST_TONE_BIN, LAST_TONE_BIN } from './passband';
import type { ManualLevels, SignalStatus } from './types';

interface LevelSource {
  /** The latest spectrum. */
  amplitudes: Float32Array;
  meanPowers: Float64Array;
  /** The channel of the transcript's station. */
  channel: Channel | undefined;
}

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
function measurePowers({ amplitudes, meanPowers, channel }: LevelSource) {
  if (channel) {
    const { noisePower, peakPower } = channel.decoder.getLevels();
    return {
      power: amplitudes[findNearestBin(channel.toneHz)] ** 2,
      noisePower,
      // In a pause, the gain stays at the station's level.
      peakPower: Math.max(peakPower, channel.getLatestWord()?.markPower ?? 0),
    };
  }
  let loudestBin = FIRST_TONE_BIN;
  for (let bin = FIRST_TONE_BIN; bin <= LAST_TONE_BIN; bin++) {
    if (meanPowers[bin] > meanPowers[loudestBin]) loudestBin = bin;
  }
  const noisePower = meanPowers[loudestBin];
  const power = amplitudes[loudestBin] ** 2;
  return { power, noisePower, peakPower: noisePower / IDLE_NOISE_LEVEL ** 2 };
}

/**
 * The automatic gain brings the peak to 1, and its threshold lies midway from
 * floor to peak.
 */
export function readLevelMeter(
  source: LevelSource,
  manualLevels: ManualLevels | null,
): Pick<SignalStatus, 'level' | 'threshold'> {
  const { power, noisePower, peakPower } = measurePowers(source);
  const gain = manualLevels
    ? convertDbToAmplitude(manualLevels.gainDb)
    : 1 / Math.sqrt(Math.max(peakPower, MIN_POWER));
  const convertToLevel = (value: number) =>
    clamp(gain * Math.sqrt(Math.abs(value)), 0, 1);
  return {
    level: convertToLevel(power),
    threshold: manualLevels?.threshold ?? (convertToLevel(noisePower) + 1) / 2,
  };
}
