import { fillOver, type Station } from './conditions';
import { keyText } from './keyText';
import { Random } from './Random';
import {
  type ScheduledOver,
  type SimulatedScene,
  simulateScene,
} from './simulateScene';
import { expandRule } from './text/expandRule';
import { generateText } from './text/generateText';

type Range = readonly [min: number, max: number];
type DrawOvers = (random: Random, durationMs: number) => ScheduledOver[];

/** Returns `count` tones within `rangeHz`, at least `minSpacingHz` apart. */
function drawTones(
  random: Random,
  count: number,
  [minHz, maxHz]: Range,
  minSpacingHz: number,
): number[] {
  return Array.from({ length: count }, () =>
    random.uniform(minHz, maxHz - (count - 1) * minSpacingHz),
  )
    .sort((first, second) => first - second)
    .map((toneHz, index) => toneHz + index * minSpacingHz);
}

/** A scene's noise is at 0 dB, so a station's level is its SNR. */
function drawStation(random: Random, toneHz: number, snrDb: Range): Station {
  return {
    toneHz,
    wpm: random.uniform(14, 34),
    levelDb: random.uniform(...snrDb),
    key: random.pick(['machine', 'machine', 'paddle']),
  };
}

/** Makes every station send from its first seconds until the scene's end. */
function scheduleTraffic(
  stations: Station[],
  random: Random,
  durationMs: number,
): ScheduledOver[] {
  return stations.map((station) => {
    const startMs = random.uniform(0.01, 0.2) * durationMs;
    const kind = random.pick(['calling', 'contest', 'conversation'] as const);
    const drawText = () => generateText(kind, random);
    return {
      ...fillOver(station, durationMs - startMs, drawText, random),
      startMs,
    };
  });
}

function createBusyBand(
  count: number,
  rangeHz: Range,
  minSpacingHz: number,
  snrDb: Range,
  drawImpairment: (random: Random) => Partial<Station> = () => ({}),
): DrawOvers {
  return (random, durationMs) =>
    scheduleTraffic(
      drawTones(random, count, rangeHz, minSpacingHz).map((toneHz) => ({
        ...drawStation(random, toneHz, snrDb),
        ...drawImpairment(random),
      })),
      random,
      durationMs,
    );
}

/** `runner` calls CQ, all `callers` answer at once, and it works one of them. */
function scheduleRun(
  runner: Station,
  callers: Station[],
  random: Random,
  durationMs: number,
): ScheduledOver[] {
  const overs: ScheduledOver[] = [];
  const addOver = (station: Station, text: string, afterMs: number) => {
    const over = {
      ...station,
      text,
      startMs: afterMs + random.uniform(600, 1300),
    };
    overs.push(over);
    const words = keyText(over, over.startMs, random);
    return words[words.length - 1].endMs;
  };
  const runnerCall = expandRule('callsign', random);
  const calls = callers.map(() => expandRule('callsign', random));
  for (let atMs = random.uniform(0, 2000); atMs < durationMs;) {
    const cqEndMs = addOver(
      runner,
      `CQ TEST ${runnerCall} ${runnerCall}`,
      atMs,
    );
    atMs = Math.max(
      ...callers.map((caller, index) =>
        addOver(caller, `${calls[index]} ${calls[index]}`, cqEndMs),
      ),
    );
    const index = random.integer(0, callers.length - 1);
    atMs = addOver(
      runner,
      `${calls[index]} 5NN ${random.integer(10, 99)}`,
      atMs,
    );
    atMs = addOver(callers[index], `TU 5NN ${random.integer(10, 99)}`, atMs);
    calls[index] = expandRule('callsign', random);
  }
  return overs;
}

function drawContester(random: Random, toneHz: number, snrDb: Range): Station {
  return {
    toneHz,
    wpm: random.uniform(22, 32),
    levelDb: random.uniform(...snrDb),
  };
}

const SCENES = {
  'three-stations': createBusyBand(3, [400, 1100], 100, [0, 20]),
  'six-stations': createBusyBand(6, [300, 2700], 100, [-5, 20]),
  'twelve-stations': createBusyBand(12, [250, 3500], 80, [-6, 18]),
  'close-neighbors': createBusyBand(5, [500, 800], 45, [6, 14]),
  'key-clicks': createBusyBand(4, [400, 1400], 150, [-2, 40], (random) => ({
    rampMs: random.uniform(0.5, 3),
  })),
  harmonics: createBusyBand(3, [300, 1200], 100, [10, 40], (random) => ({
    harmonicGains: [2, 3, 4, 5].map((order) => random.uniform(0, 0.3) / order),
  })),
  drift: createBusyBand(4, [400, 1600], 160, [0, 20], (random) => ({
    driftHzPerS: random.uniform(-0.8, 0.8),
  })),
  'pile-up': (random, durationMs) => {
    const stations = drawTones(random, 5, [480, 920], 50).map((toneHz) =>
      drawContester(random, toneHz, [6, 16]),
    );
    const [runner] = stations.splice(2, 1);
    return scheduleRun(runner, stations, random, durationMs);
  },
  'contest-band': (random, durationMs) =>
    drawTones(random, 6, [450, 2600], 300).flatMap((toneHz) => {
      const offsetHz = random.pick([-1, 1]) * random.uniform(50, 100);
      return scheduleRun(
        drawContester(random, toneHz, [3, 22]),
        [drawContester(random, toneHz + offsetHz, [0, 15])],
        random,
        durationMs,
      );
    }),
} satisfies Record<string, DrawOvers>;

export type SceneName = keyof typeof SCENES;

export const SCENE_NAMES = Object.keys(SCENES) as SceneName[];

/** Draws a band with several stations. It lasts `durationMs` or a little more. */
export function simulateCrowdedScene(
  sceneName: SceneName,
  seed: number,
  options: { durationMs?: number; sampleRateHz?: number } = {},
): SimulatedScene {
  const { durationMs = 30_000, sampleRateHz } = options;
  const random = new Random(
    seed * SCENE_NAMES.length + SCENE_NAMES.indexOf(sceneName),
  );
  return simulateScene({
    overs: SCENES[sceneName](random, durationMs),
    snrDb: 0,
    sampleRateHz,
    seed: random.nextSeed(),
  });
}
