import { simulateCrowdedScene } from '@/simulation/crowdedScenes';
import { simulateContact } from '@/simulation/simulateContact';
import { simulateNoise } from '@/simulation/simulateNoise';
import { simulateScene } from '@/simulation/simulateScene';
import { simulateSignal } from '@/simulation/simulateSignal';
import { createSine, decodeWords, formatWords } from '@/test/decoderFixtures';

import { LiveDecoder } from './LiveDecoder';

const CQ = { text: 'CQ CQ DE K1ABC K', wpm: 22, toneHz: 700, startMs: 500 };
const OTHER = { text: 'TEST G4XYZ G4XYZ', wpm: 26, toneHz: 770, startMs: 900 };

/** Returns the text of each station, in order of tone. */
function listTexts(words) {
  const stationIds = [...new Set(words.map(({ stationId }) => stationId))];
  return stationIds
    .map((id) => words.filter(({ stationId }) => stationId === id))
    .sort((first, second) => first[0].toneHz - second[0].toneHz)
    .map(formatWords);
}

function decodeStations({ samples }, decoder) {
  return listTexts(decodeWords(samples, decoder));
}

function listenTo({ samples }, durationMs = 5000) {
  const decoder = new LiveDecoder();
  decoder.process(samples.subarray(0, 8 * durationMs));
  return decoder;
}

test.each([
  ['at 200 Hz', { toneHz: 200 }],
  ['at 3600 Hz', { toneHz: 3600 }],
  ['of a buzzer', { harmonicGains: [0, 1 / 3, 0, 1 / 5] }],
  ['that is clipped', { clippingDb: 20, snrDb: 50 }],
  ['with key clicks', { rampMs: 0.1, snrDb: 60 }],
  ['that chirps', { chirpHz: 120 }],
  ['that drifts by 40 Hz', { driftHzPerS: 4 }],
  [
    'while the dial is turned',
    { glide: { startMs: 3000, durationMs: 1500, offsetHz: 150 } },
  ],
  ['beside a stronger carrier', { carrier: { toneHz: 725, levelDb: 6 } }],
  ['between lines of mains hum', { hum: { toneHz: 60, levelDb: 6 } }],
  ['on a line of mains hum', { hum: { toneHz: 100, levelDb: -3 } }],
])('a signal %s is one station', (_, impairment) => {
  const signal = simulateSignal({ ...CQ, snrDb: 30, ...impairment });

  expect(decodeStations(signal)).toEqual([CQ.text]);
});

test.each([
  [45, 0],
  [70, -10],
  [200, -30],
  [700, -20],
])('separates a neighbour %d Hz away at %d dB', (offsetHz, levelDb) => {
  const neighbor = { ...OTHER, toneHz: CQ.toneHz + offsetHz, levelDb };

  const scene = simulateScene({ overs: [CQ, neighbor], snrDb: 35 });

  expect(decodeStations(scene)).toEqual([CQ.text, OTHER.text]);
});

test.each([60, 120])(
  'does not repeat a weak reply from %d Hz away in the silent channel',
  (offsetHz) => {
    const reply = { ...OTHER, toneHz: CQ.toneHz + offsetHz, levelDb: -24 };

    const contact = simulateContact({
      overs: [CQ, reply],
      snrDb: 40,
      pauseMs: 700,
    });

    expect(decodeStations(contact)).toEqual([CQ.text, OTHER.text]);
  },
);

test.each([0, 4000])(
  'a carrier that is followed by %d ms of silence is no station',
  (silenceMs) => {
    const samples = new Float32Array(8 * (6000 + silenceMs));
    samples.set(createSine(700, 8000, 8 * 6000, 0.5));

    expect(decodeStations({ samples })).toEqual([]);
  },
);

test('finds twelve stations at once', () => {
  const scene = simulateCrowdedScene('twelve-stations', 1, {
    durationMs: 12_000,
  });

  expect(decodeStations(scene)).toHaveLength(12);
});

test('a station keeps its id through a long silence', () => {
  const { samples } = simulateContact({
    overs: [CQ, OTHER, CQ],
    pauseMs: 15_000,
    snrDb: 20,
  });

  const overStarts = decodeWords(samples).filter((word) => word.isOverStart);

  expect(overStarts.map(({ stationId }) => stationId)).toEqual([0, 1, 0]);
});

describe('findStationNear', () => {
  const scene = simulateScene({
    overs: [{ ...CQ, levelDb: 6 }, OTHER],
    snrDb: 15,
  });

  test('chooses the nearest station, not the strongest', () => {
    const decoder = listenTo(scene);

    const stationId = decoder.findStationNear(745);

    expect(decoder.getStationStatuses()[1]).toMatchObject({
      stationId,
      toneHz: expect.closeTo(OTHER.toneHz, -1),
      isKeying: true,
    });
  });

  test('keeps its id for a station that appears later', () => {
    const decoder = new LiveDecoder();

    const stationId = decoder.findStationNear(820);

    const words = decodeWords(scene.samples, decoder);
    expect(
      formatWords(words.filter((word) => word.stationId === stationId)),
    ).toBe(OTHER.text);
  });
});

describe('at the lowest search effort', () => {
  const scene = simulateScene({
    overs: [CQ, { ...OTHER, toneHz: 1000, levelDb: -10, startMs: 100 }],
    snrDb: 20,
    tailMs: 0,
  });

  /** Returns the words before the flush, which decodes whatever is left. */
  function decodeSlowly(decoder) {
    decoder.setSearchEffort(0);
    return listTexts(decoder.process(scene.samples));
  }

  test('the weaker station is dropped', () => {
    expect(decodeSlowly(new LiveDecoder())).toEqual([
      expect.stringContaining('CQ CQ DE'),
    ]);
  });

  test('the followed station is kept, although it is weaker', () => {
    const decoder = new LiveDecoder();
    decoder.setPrimaryStation(decoder.findStationNear(1000), true);

    expect(decodeSlowly(decoder)).toEqual([OTHER.text]);
  });
});

describe('band status', () => {
  const NO_FACTS = {
    isSilent: false,
    isClipping: false,
    steadyToneHz: null,
    nonMorseToneHz: null,
    outOfRangeToneHz: null,
  };
  const durationMs = 8000;
  const { samples } = simulateSignal({ ...CQ, snrDb: 30 });

  test.each([
    ['Morse', () => ({ samples }), {}],
    ['noise', () => simulateNoise({ durationMs }), {}],
    [
      'silence',
      () => ({ samples: new Float32Array(64_000) }),
      { isSilent: true },
    ],
    [
      'overdriven input',
      () => ({ samples: samples.map((sample) => Math.tanh(20 * sample)) }),
      { isClipping: true },
    ],
    [
      'a carrier',
      () => simulateNoise({ durationMs, carrier: { toneHz: 900, levelDb: 0 } }),
      { steadyToneHz: expect.closeTo(900, -1) },
    ],
    [
      'a teleprinter',
      () => simulateNoise({ durationMs, program: 'rtty' }),
      { nonMorseToneHz: expect.any(Number) },
    ],
    [
      'speech',
      () => simulateNoise({ durationMs, program: 'speech' }),
      { nonMorseToneHz: expect.any(Number) },
    ],
    [
      'PSK',
      () => simulateNoise({ durationMs, program: 'psk' }),
      { nonMorseToneHz: expect.any(Number) },
    ],
    [
      'a high tone',
      () => simulateSignal({ ...CQ, toneHz: 3800, snrDb: 30 }),
      { outOfRangeToneHz: expect.closeTo(3800, -1) },
    ],
  ])('describes %s', (_, simulate, facts) => {
    expect(listenTo(simulate(), durationMs).getBandStatus()).toEqual({
      ...NO_FACTS,
      ...facts,
    });
  });
});
