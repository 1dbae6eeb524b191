import { SAMPLE_RATE_HZ } from '@/core/dsp/sampleRate';
import { convertWpmToDitMs, WORD_GAP_UNITS } from '@/core/morse/timing';
import { fillOver, type Station } from '@/simulation/conditions';
import type { Random } from '@/simulation/Random';
import type { ContactOptions } from '@/simulation/simulateContact';
import { type NoiseOptions, simulateNoise } from '@/simulation/simulateNoise';
import type { Channel, Room } from '@/simulation/types';

import { drawShuffledText, drawStation } from './drawStation';

/** SNR at which an ideal receiver begins to fail on a stable 20 WPM signal. */
const THRESHOLD_SNR_DB = -12;

const drawToneHz = (random: Random) => random.uniform(380, 1100);

function drawNearbyToneHz(toneHz: number, offsetHz: number, random: Random) {
  const candidates = [toneHz - offsetHz, toneHz + offsetHz];
  return random.pick(candidates.filter((hz) => hz > 300 && hz < 1200));
}

/** Most signals lie just above their threshold, where most is to be learned. */
function drawSnrDb({ wpm, fading, phase }: Station, random: Random): number {
  const thresholdDb =
    THRESHOLD_SNR_DB +
    10 * Math.log10(Math.max(wpm, 12) / 20) +
    (fading ? random.uniform(2, fading.rateHz > 2 ? 12 : 8) : 0) +
    (phase === 'restarting' ? 2 : 0);
  const [minMarginDb, maxMarginDb] = random.pick([
    [-1, 3],
    [0, 6],
    [4, 14],
    [10, 24],
    [18, 50],
  ]);
  return thresholdDb + random.uniform(minMarginDb, maxMarginDb);
}

function drawRoom(random: Random): Room {
  return {
    reverberationTimeS: random.uniform(0.12, 0.8),
    directToReverberantDb: random.uniform(-9, random.chance(0.7) ? 3 : 12),
    snrDb: random.uniform(5, 35),
  };
}

function drawChannel(toneHz: number, random: Random): Channel {
  const channel: Channel = { seed: random.nextSeed() };
  if (random.chance(0.4)) {
    const bandwidthHz = random.logUniform(120, 700);
    const centerHz = toneHz + bandwidthHz * random.uniform(-0.3, 0.3);
    channel.filter = { centerHz, bandwidthHz };
  }
  if (random.chance(channel.filter ? 0.4 : 0.08)) {
    channel.agcDecayMs = random.logUniform(50, 1500);
  }
  if (random.chance(0.12)) {
    channel.staticCrashesPerS = random.logUniform(0.2, 4);
  }
  if (random.chance(0.05)) {
    channel.carrier = {
      toneHz: drawNearbyToneHz(toneHz, random.uniform(50, 300), random),
      levelDb: random.uniform(-15, 6),
    };
  }
  return channel;
}

export function drawNoiseScene(random: Random): NoiseOptions {
  const toneHz = drawToneHz(random);
  return {
    ...drawChannel(toneHz, random),
    durationMs: random.uniform(3000, 20_000),
    snrDb: random.uniform(0, 30),
    room: random.chance(0.3) ? drawRoom(random) : undefined,
    ...random.pick<Partial<NoiseOptions>>([
      {},
      { carrier: { toneHz, levelDb: random.uniform(-30, 5) } },
      { program: 'speech' },
      { program: 'speech' },
      { program: 'music' },
    ]),
  };
}

function drawPartner(first: Station, snrDb: number, random: Random): Station {
  const offsetHz = random.logUniform(2, 200);
  const partner = drawStation(
    drawNearbyToneHz(first.toneHz, offsetHz, random),
    random,
  );
  const levelDb = Math.max(random.uniform(-18, 12), -6 - snrDb);
  return { ...partner, levelDb };
}

function drawNeighbor({ toneHz }: Station, random: Random): Station {
  const offsetHz = random.logUniform(15, 300);
  return {
    ...drawStation(drawNearbyToneHz(toneHz, offsetHz, random), random),
    levelDb: offsetHz < 60 ? random.uniform(-25, -9) : random.uniform(-15, 1),
  };
}

function drawBandNoise(
  recordings: Float32Array[],
  snrDb: number,
  random: Random,
): Float32Array | undefined {
  if (snrDb > 5 && snrDb < 25 && random.chance(0.08)) {
    return simulateNoise(drawNoiseScene(random)).samples;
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
  const first = drawStation(drawToneHz(random), random);
  const room = random.chance(0.27) ? drawRoom(random) : undefined;
  const isSidetone = room !== undefined && random.chance(0.65);
  if (isSidetone) first.fading = undefined;
  const snrDb = isSidetone ? 50 : drawSnrDb(first, random) + (room ? 6 : 0);
  const stations = [first];
  if (random.chance(0.3)) {
    stations.push(
      random.chance(0.4) ? first : drawPartner(first, snrDb, random),
    );
  }

  const ditMs = convertWpmToDitMs(first.farnsworthWpm ?? first.wpm);
  const durationMs = random.chance(0.25)
    ? ditMs * random.logUniform(15, 150)
    : random.uniform(8000, 22_000);
  const fill = (station: Station, overMs: number) =>
    fillOver(station, overMs, () => drawShuffledText(random), random);
  const drawPaddingMs = () =>
    random.chance(0.4) ? random.uniform(0, 150) : random.logUniform(150, 4000);

  const scene: ContactOptions = {
    ...drawChannel(first.toneHz, random),
    snrDb: random.chance(0.02) ? undefined : snrDb,
    bandNoise: drawBandNoise(bandNoises, snrDb, random),
    room,
    overs: stations.map((station) =>
      fill(station, durationMs / stations.length),
    ),
    leadMs: drawPaddingMs(),
    tailMs: drawPaddingMs() + 30,
    pauseMs: WORD_GAP_UNITS * ditMs + random.logUniform(100, 5000),
  };
  if (random.chance(0.15)) {
    const neighbor = fill(
      drawNeighbor(first, random),
      durationMs * random.uniform(0.3, 1),
    );
    scene.interference = [{ ...neighbor, startMs: random.uniform(0, 3000) }];
  }
  return scene;
}
