import { convertDbToAmplitude } from '@/core/dsp/decibels';
import type { Random } from '@/simulation/Random';
import type { Room, Waveform } from '@/simulation/types';

import { convolve } from './convolve';
import { addWhiteNoise } from './noise';

/** Reflections are sparse at first, and diffuse after this delay. */
const MIXING_TIME_S = 0.03;
const FIRST_REFLECTION_S = 0.002;

/** The direct sound and a decaying random tail, with a total energy of 1. */
function createImpulseResponse(
  { reverberationTimeS, directToReverberantDb }: Room,
  sampleRateHz: number,
  random: Random,
): Float32Array {
  const response = new Float32Array(
    Math.ceil(reverberationTimeS * sampleRateHz),
  );
  let tailEnergy = 0;
  const firstIndex = Math.ceil(FIRST_REFLECTION_S * sampleRateHz);
  for (let index = firstIndex; index < response.length; index++) {
    const delayS = index / sampleRateHz;
    const density = Math.min(1, (delayS / MIXING_TIME_S) ** 2);
    if (!random.chance(density)) continue;
    const envelope = convertDbToAmplitude((-60 * delayS) / reverberationTimeS);
    response[index] = (envelope * random.gaussian()) / Math.sqrt(density);
    tailEnergy += response[index] ** 2;
  }
  response[0] =
    Math.sqrt(tailEnergy) * convertDbToAmplitude(directToReverberantDb);
  const scale = 1 / Math.sqrt(tailEnergy + response[0] ** 2);
  return response.map((value) => value * scale);
}

/** The path from a loudspeaker to a microphone that lies still. */
export function applyRoom(
  waveform: Waveform,
  room: Room,
  random: Random,
): void {
  const response = createImpulseResponse(room, waveform.sampleRateHz, random);
  waveform.samples.set(convolve(waveform.samples, response));
  if (room.snrDb !== undefined) addWhiteNoise(waveform, room.snrDb, random);
}
