import { convertDbToAmplitude } from '@/core/dsp/decibels';
import { clamp } from '@/core/dsp/statistics';
import { addTransmission } from '@/simulation/addTransmission';
import { keyText } from '@/simulation/keyText';
import type { Random } from '@/simulation/Random';
import type { Channel, Waveform } from '@/simulation/types';

import {
  addBandNoise,
  addCarrier,
  addHum,
  addStaticCrashes,
  addWhiteNoise,
} from './noise';
import { applyAgc, applyFilter, applyNoiseGate } from './receiver';
import { applyRoom } from './room';

const OUTPUT_PEAK = 0.5;

/** Scales the peak to OUTPUT_PEAK, after clipping its top `clippingDb`. */
function normalizePeak(samples: Float32Array, clippingDb = 0): void {
  let peak = 0;
  for (let index = 0; index < samples.length; index++) {
    peak = Math.max(peak, Math.abs(samples[index]));
  }
  if (peak === 0) return;
  const gain = (convertDbToAmplitude(clippingDb) * OUTPUT_PEAK) / peak;
  for (let index = 0; index < samples.length; index++) {
    samples[index] = clamp(gain * samples[index], -OUTPUT_PEAK, OUTPUT_PEAK);
  }
}

/** Passes `waveform` through band, receiver and room, in place. */
export function applyChannel(
  waveform: Waveform,
  channel: Channel,
  random: Random,
): void {
  const { snrDb, carrier, hum, staticCrashesPerS, filter, agcDecayMs, room } =
    channel;
  for (const station of channel.interference ?? []) {
    const words = keyText(station, station.startMs ?? 0, random);
    addTransmission(waveform, station, words, random);
  }
  if (carrier) addCarrier(waveform, carrier.toneHz, carrier.levelDb);
  if (hum) addHum(waveform, hum.toneHz, hum.levelDb, random);
  if (snrDb !== undefined) {
    if (channel.bandNoise) addBandNoise(waveform, snrDb, channel.bandNoise);
    else addWhiteNoise(waveform, snrDb, random);
  }
  if (staticCrashesPerS) addStaticCrashes(waveform, staticCrashesPerS, random);
  if (filter) applyFilter(waveform, filter);
  if (agcDecayMs) applyAgc(waveform, agcDecayMs);
  if (room) applyRoom(waveform, room, random);
  if (channel.gateLevelDb !== undefined) {
    applyNoiseGate(waveform, channel.gateLevelDb);
  }
  normalizePeak(waveform.samples, channel.clippingDb);
}
