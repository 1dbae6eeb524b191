import { SAMPLE_RATE_HZ } from '@/core/dsp/sampleRate';
import { convertWpmToDitMs, WORD_GAP_UNITS } from '@/core/morse/timing';
import { PROGRAMS } from '@/simulation/channel/programs';
import { fillOver, type Station } from '@/simulation/conditions';
import type { Random } from '@/simulation/Random';
import type { ContactOptions } from '@/simulation/simulateContact';
import { type NoiseOptions, simulateNoise } from '@/simulation/simulateNoise';
import type { Channel, KeyProfile, Room } from '@/simulation/types';

import { drawShuffledText, drawStation, drawWpm } from './drawStation';

/** SNR at which an ideal receiver begins to fail on a stable 20 WPM signal. */
const THRESHOLD_SNR_DB = -12;

function drawToneHz(random: Random): number {
  return random.chance(0.8)
    ? random.uniform(380, 1100)
    : random.logUniform(200, 3600);
}

function drawNearbyToneHz(toneHz: number, offsetHz: number, random: Random) {
  const candidates = [toneHz - offsetHz, toneHz + offsetHz];
  return random.pick(candidates.filter((hz) => hz > 150 && hz < 3800));
}

function estimateThresholdDb(station: Station, random: Random): number {
  const { wpm, fading, phase, decayMs, toneJitterHz, chirpHz = 0 } = station;
  const { elementGapUnits, ditJitter } = station.key as KeyProfile;
  return (
    THRESHOLD_SNR_DB +
    10 * Math.log10(Math.max(wpm, 8) / 20) +
    (fading ? random.uniform(1, fading.rateHz > 2 ? 12 : 7) : 0) +
    (phase ? 2.5 : 0) +
    (elementGapUnits ? 4.5 : 8 * ditJitter) +
    (decayMs || toneJitterHz || station.glide ? 12 : Math.abs(chirpHz) / 20)
  );
}

/** Most signals lie near their threshold, where most is to be learned. */
function drawMarginDb(random: Random): number {
  return random.pickWeighted([
    [30, random.uniform(-3.7, 0.5)],
    [22, random.uniform(-1, 5)],
    [20, random.uniform(4, 14)],
    [16, random.uniform(10, 24)],
    [12, random.uniform(18, 55)],
  ]);
}

function drawRoom(random: Random): Room {
  return {
    reverberationTimeS: random.uniform(0.12, 0.8),
    directToReverberantDb: random.uniform(-9, random.chance(0.7) ? 3 : 12),
    snrDb: random.uniform(5, 35),
  };
}

function drawChannel(toneHz: number, wpm: number, random: Random): Channel {
  const channel: Channel = { seed: random.nextSeed() };
  if (random.chance(0.35)) {
    const bandwidthHz = random.logUniform(random.pick([2.5, 6, 6]) * wpm, 800);
    const centerHz =
      toneHz + Math.min(bandwidthHz, toneHz) * random.uniform(-0.3, 0.3);
    channel.filter = { centerHz, bandwidthHz: Math.max(50, bandwidthHz) };
  }
  if (random.chance(channel.filter ? 0.4 : 0.08)) {
    channel.agcDecayMs = random.logUniform(50, 1500);
  }
  if (random.chance(0.13)) {
    channel.staticCrashesPerS = random.logUniform(0.2, 5);
  }
  if (random.chance(0.08)) {
    channel.carrier = {
      toneHz: drawNearbyToneHz(toneHz, random.logUniform(4, 300), random),
      levelDb: random.uniform(-15, 12),
    };
  }
  if (random.chance(0.015)) {
    channel.hum = {
      toneHz: random.pick([50, 60, 100, 120]),
      levelDb: random.uniform(-5, 20),
    };
  }
  if (random.chance(0.04)) channel.clippingDb = random.uniform(3, 20);
  return channel;
}

/** A signal that is not Morse, to be read at `wpm` near `programToneHz`. */
export function drawNoiseScene(wpm: number, random: Random): NoiseOptions {
  const toneHz = drawToneHz(random);
  return {
    ...drawChannel(toneHz, wpm, random),
    durationMs: Math.min(
      25_000,
      convertWpmToDitMs(wpm) * random.uniform(120, 300),
    ),
    snrDb: random.uniform(-5, 30),
    room: random.chance(0.15) ? drawRoom(random) : undefined,
    programToneHz: toneHz,
    ...random.pickWeighted<Partial<NoiseOptions>>([
      [2, {}],
      [1, { carrier: { toneHz, levelDb: random.uniform(-30, 5) } }],
      [1, { program: 'speech' }],
      [
        4,
        { program: random.pick(['on-off-data', 'time-pips', 'psk'] as const) },
      ],
      [10, { program: random.pick(PROGRAMS) }],
    ]),
  };
}

/** Another operator on the same channel. */
function drawPartner(
  first: Station,
  marginDb: number,
  random: Random,
): Station {
  const partner = drawStation(
    first.toneHz + (random.chance(0.4) ? 0 : 12 * random.gaussian()),
    first.wpm * Math.exp(0.22 * random.gaussian()),
    random,
  );
  const levelDb = random.uniform(-1, 0.6) * random.pick([0, 10, 35, 35]);
  return { ...partner, levelDb: Math.max(levelDb, Math.min(0, 4 - marginDb)) };
}

/** A station that sends at the same time, and is not to be copied. */
export function drawInterference(
  toneHz: number,
  durationMs: number,
  random: Random,
): NonNullable<Channel['interference']>[number] {
  const offsetHz = random.logUniform(15, 300);
  const maxLevelDb = 10 * Math.log2(offsetHz / 30);
  const neighbor = {
    ...drawStation(
      drawNearbyToneHz(toneHz, offsetHz, random),
      random.uniform(12, 38),
      random,
    ),
    levelDb: random.uniform(Math.min(-10, maxLevelDb - 15), maxLevelDb),
  };
  const overMs = durationMs * random.uniform(0.3, 1);
  return {
    ...fillOver(neighbor, overMs, () => drawShuffledText(random), random),
    startMs: random.uniform(0, durationMs - overMs),
  };
}

function drawBandNoise(
  recordings: Float32Array[],
  snrDb: number,
  random: Random,
): Float32Array | undefined {
  if (snrDb > 5 && snrDb < 25 && random.chance(0.08)) {
    const program = random.pick(['speech', 'speech', 'music'] as const);
    return simulateNoise({
      program,
      durationMs: 10_000,
      seed: random.nextSeed(),
    }).samples;
  }
  if (recordings.length === 0 || random.chance(0.88)) return undefined;
  const recording = random.pick(recordings);
  const length = Math.min(recording.length, 30 * SAMPLE_RATE_HZ);
  const start = random.integer(0, recording.length - length);
  return recording.subarray(start, start + length);
}

/** `bandNoises` are recordings that sometimes replace the white noise. */
export function drawSignalScene(
  bandNoises: Float32Array[],
  random: Random,
): ContactOptions {
  const first = drawStation(drawToneHz(random), drawWpm(random), random);
  // Single symbols, a word gap or up to five seconds apart.
  const isDrill = first.wpm > 8 && random.chance(0.06);
  if (isDrill && random.chance(0.7)) {
    first.farnsworthWpm = random.logUniform(4, first.wpm);
  }
  const { toneHz, wpm, farnsworthWpm = wpm } = first;
  const room = wpm < 45 && random.chance(0.17) ? drawRoom(random) : undefined;
  const isSidetone = room !== undefined && random.chance(0.65);
  if (isSidetone) first.fading = undefined;
  const marginDb = isSidetone ? 60 : drawMarginDb(random) + (room ? 8 : 0);
  const snrDb = estimateThresholdDb(first, random) + marginDb;
  const stations = [first];
  while (stations.length < 4 && random.chance(marginDb < 2 ? 0.12 : 0.33)) {
    stations.push(
      random.chance(0.35)
        ? first
        : drawPartner(first, room ? 15 : marginDb, random),
    );
  }

  const ditMs = convertWpmToDitMs(wpm);
  const spacingRatio = wpm / farnsworthWpm;
  const durationUnits = random.chance(0.25)
    ? random.logUniform(4, 150)
    : random.uniform(130, 420);
  const durationMs = Math.min(
    45_000,
    durationUnits * ditMs * Math.sqrt(spacingRatio),
  );
  const drawPaddingMs = () =>
    random.pickWeighted([
      [1, 0],
      [3, ditMs * random.uniform(0, 5)],
      [5, Math.min(ditMs, 120) * random.logUniform(4, 100)],
    ]);
  const neighborCount = random.pickWeighted([
    [80, 0],
    [16, 1],
    [4, 2],
  ]);

  return {
    ...drawChannel(toneHz, wpm, random),
    snrDb: marginDb > 18 && random.chance(0.15) ? undefined : snrDb,
    bandNoise: drawBandNoise(bandNoises, snrDb, random),
    room,
    gateLevelDb:
      snrDb > 8 &&
      !first.fading &&
      !room &&
      stations.length === 1 &&
      random.chance(0.1)
        ? random.uniform(-20, -6)
        : undefined,
    overs: stations.map((station) =>
      fillOver(
        station,
        durationMs / stations.length,
        () => drawShuffledText(random, isDrill),
        random,
      ),
    ),
    interference: Array.from({ length: neighborCount }, () =>
      drawInterference(toneHz, durationMs + 3000, random),
    ),
    leadMs: drawPaddingMs(),
    tailMs: drawPaddingMs(),
    pauseMs:
      ditMs * (WORD_GAP_UNITS * spacingRatio ** 1.5 + random.logUniform(1, 70)),
  };
}
