import { addTransmission } from '@/simulation/addTransmission';
import { keyText } from '@/simulation/keyText';
import type { Random } from '@/simulation/Random';
import type { Channel, Waveform } from '@/simulation/types';

import {
  addBandNoise,
  addCarrier,
  addStaticCrashes,
  addWhiteNoise,
} from './noise';
import { applyAgc, applyFilter } from './receiver';
import { applyRoom } from './room';

const OUTPUT_PEAK = 0.5;

function normalizePeak(samples: Float32Array): void {
  let peak = 0;
  for (let index = 0; index < samples.length; index++) {
    peak = Math.max(peak, Math.abs(samples[index]));
  }
  if (peak === 0) return;
  for (let index = 0; index < samples.length; index++) {
    samples[index] *= OUTPUT_PEAK / peak;
  }
}

/** Passes `waveform` through band, receiver and room, in place. */
export function applyChannel(
  waveform: Waveform,
  channel: Channel,
  random: Random,
): void {
  const { snrDb, carrier, staticCrashesPerS, filter, agcDecayMs, room } =
    channel;
  for (const station of channel.interference ?? []) {
    const words = keyText(station, station.startMs ?? 0, random);
    addTransmission(waveform, station, words, random);
  }
  if (carrier) addCarrier(waveform, carrier.toneHz, carrier.levelDb);
  if (snrDb !== undefined) {
    if (channel.bandNoise) addBandNoise(waveform, snrDb, channel.bandNoise);
    else addWhiteNoise(waveform, snrDb, random);
  }
  if (staticCrashesPerS) addStaticCrashes(waveform, staticCrashesPerS, random);
  if (filter) applyFilter(waveform, filter);
  if (agcDecayMs) applyAgc(waveform, agcDecayMs);
  if (room) applyRoom(waveform, room, random);
  normalizePeak(waveform.samples);
}
