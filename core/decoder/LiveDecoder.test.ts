import {
  array,
  assert,
  constantFrom,
  integer,
  property,
  record,
} from 'fast-check';

import { simulateClip } from '@/simulation/conditions';
import { simulateCrowdedScene } from '@/simulation/crowdedScenes';
import { Random } from '@/simulation/Random';
import { simulateSignal } from '@/simulation/simulateSignal';
import {
  createSine,
  decodeText,
  decodeWords,
  formatWords,
  splitIntoChunks,
} from '@/test/decoderFixtures';

import { LiveDecoder } from './LiveDecoder';
import { BIN_COUNT, findNearestBin } from './passband';

const OVER = { text: 'CQ DE K1ABC', wpm: 20, toneHz: 700, snrDb: 30 };
const SIGNAL = simulateSignal(OVER);

/** Returns a decoder that has heard SIGNAL up to `timeMs`. */
function listenUntil(timeMs) {
  const decoder = new LiveDecoder();
  decoder.process(SIGNAL.samples.subarray(0, 8 * timeMs));
  return decoder;
}

/** Counts the objects and array elements that `root` keeps alive. */
function measureReachableSize(root) {
  const objects = new Set([root]);
  let size = 0;
  for (const object of objects) {
    // The lexicons are shared by all decoders, and bounded by their word lists.
    if (object.constructor?.name === 'LexiconNode') continue;
    size += 1 + (object.length ?? 0) * Number(Symbol.iterator in object);
    if (ArrayBuffer.isView(object)) continue;
    for (const value of object instanceof Map
      ? object.values()
      : Object.values(object)) {
      if (typeof value === 'object' && value !== null) objects.add(value);
    }
  }
  return size;
}

describe('words', () => {
  test('carry their time, speed and tone', () => {
    expect(decodeWords(SIGNAL.samples)).toMatchObject(
      SIGNAL.words.map(({ startMs, endMs }, index) => ({
        startMs: expect.closeTo(startMs, -1.5),
        endMs: expect.closeTo(endMs, -1.5),
        isOverStart: index === 0,
        wpm: expect.closeTo(20, 0),
        toneHz: expect.closeTo(700, -1),
      })),
    );
  });

  test.each([1, 97, 5000])(
    'do not depend on a buffer length of %d',
    (bufferLength) => {
      const decoder = new LiveDecoder();

      const words = splitIntoChunks(SIGNAL.samples, bufferLength).flatMap(
        (buffer) => decoder.process(buffer),
      );

      expect([...words, ...decoder.flush()]).toEqual(
        decodeWords(SIGNAL.samples),
      );
    },
  );

  test('are provisional while they are being sent', () => {
    const letterB = SIGNAL.words[2].characters[3];

    expect(
      formatWords(listenUntil(letterB.marks[3].endMs).getProvisionalWords()),
    ).toBe('K1A');
  });

  test('are still copied at the lowest search effort', () => {
    const decoder = new LiveDecoder();
    decoder.setSearchEffort(0);

    expect(
      decodeText(simulateSignal({ ...OVER, snrDb: -3 }).samples, decoder),
    ).toBe(OVER.text);
  });
});

describe('skip', () => {
  const endMs = Math.round(SIGNAL.words[2].endMs);

  test('commits the pending word, and keeps tone and speed', () => {
    const decoder = listenUntil(endMs);

    expect(formatWords(decoder.skip(8000))).toBe('K1ABC');
    expect(decoder.getSignalStatus()).toMatchObject({
      wpm: expect.closeTo(20, 0),
      toneHz: expect.closeTo(700, -1),
    });
  });

  test('marks the word in progress as cut', () => {
    expect(listenUntil(endMs - 500).skip(0)).toMatchObject([{ isCut: true }]);
  });

  test('marks a word that was already being sent as cut', () => {
    const decoder = new LiveDecoder();
    decoder.skip(0);

    const words = decodeWords(
      SIGNAL.samples.subarray(8 * (SIGNAL.words[0].startMs + 300)),
      decoder,
    );

    expect(words.map(({ isCut }) => isCut)).toEqual([true, false, false]);
  });

  test('is not implied by the start or the end of a file', () => {
    const { samples } = simulateSignal({ ...OVER, leadMs: 0, tailMs: 0 });

    expect(decodeWords(samples).map(({ isCut }) => isCut)).toEqual([
      false,
      false,
      false,
    ]);
  });

  test('advances the time, and starts a new over', () => {
    const decoder = listenUntil(endMs);
    for (let count = 0; count < 5; count++) decoder.skip(800);

    expect(decodeWords(SIGNAL.samples, decoder)[0]).toMatchObject({
      startMs: expect.closeTo(endMs + 500 + SIGNAL.words[0].startMs, -1.5),
      isOverStart: true,
    });
  });
});

describe('status', () => {
  test('has no tone or speed before the first signal', () => {
    expect(new LiveDecoder().getSignalStatus()).toEqual({
      level: 0,
      threshold: 0.5,
      wpm: null,
      toneHz: null,
    });
  });

  test('the level is above the threshold in a dah, and below it in a word gap', () => {
    const [, secondWord, thirdWord] = SIGNAL.words;
    const inDah = listenUntil(thirdWord.startMs + 180).getSignalStatus();
    const inGap = listenUntil(secondWord.endMs + 300).getSignalStatus();

    expect([inDah.level, inDah.threshold, inGap.level]).toEqual(
      [1, 0.5, 0].map((value) => expect.closeTo(value, 0.7)),
    );
  });

  test('the spectrum peaks at the tone', () => {
    const spectrum = listenUntil(2000).readSpectrum();

    expect(spectrum).toHaveLength(BIN_COUNT);
    expect(spectrum.indexOf(Math.max(...spectrum))).toBe(findNearestBin(700));
  });
});

test.each([
  [0, 0.25, OVER.text],
  [0, 0.8, ''],
  [10, 0.8, OVER.text],
  [-20, 0.25, ''],
])(
  'a manual gain of %d dB and threshold of %d turn a tone at 0.5 into "%s"',
  (gainDb, threshold, expected) => {
    const decoder = new LiveDecoder();
    decoder.setManualLevels({ gainDb, threshold });

    expect(decodeText(SIGNAL.samples, decoder)).toBe(expected);
    expect(decoder.getSignalStatus().threshold).toBe(threshold);
  },
);

test.each([
  [
    'a weak station',
    () => simulateClip('noise-minus-9db', 1, { durationMs: 15_000 }),
  ],
  ['noise', () => simulateClip('no-signal-white', 1, { durationMs: 15_000 })],
  [
    'three stations',
    () => simulateCrowdedScene('three-stations', 1, { durationMs: 10_000 }),
  ],
])('memory does not grow while decoding %s', (_, simulate) => {
  const { samples } = simulate();
  const decoder = new LiveDecoder();

  const sizes = Array.from({ length: 12 }, () => {
    decoder.process(samples);
    return measureReachableSize(decoder);
  });

  expect(sizes[11]).toBeLessThan(1.05 * Math.max(...sizes.slice(0, 6)));
});

test('any mixture of tones, noise, silence, skips and locks gives well-formed output', () => {
  const burst = record({
    toneHz: integer({ min: 0, max: 4000 }),
    amplitude: constantFrom(0, 1e-6, 0.001, 1, 1000),
    noiseAmplitude: constantFrom(0, 0, 1e-6, 1),
    sampleCount: integer({ min: 1, max: 3000 }),
    action: constantFrom(
      'process',
      'process',
      'process',
      'process',
      'skip',
      'lock',
    ),
  });
  const isProbability = (value) => value >= 0 && value <= 1;

  assert(
    property(array(burst, { minLength: 30, maxLength: 30 }), (bursts) => {
      const decoder = new LiveDecoder();
      const random = new Random(1);
      return bursts.every(
        ({ toneHz, amplitude, noiseAmplitude, sampleCount, action }) => {
          if (action === 'skip') decoder.skip(sampleCount);
          if (action === 'lock')
            decoder.setPrimaryStation(decoder.findStationNear(toneHz), true);
          const samples = createSine(toneHz, 8000, sampleCount, amplitude).map(
            (sample) => sample + noiseAmplitude * random.gaussian(),
          );
          const confidences = [
            ...decoder.process(samples),
            ...decoder.getProvisionalWords(),
          ]
            .flatMap((word) => word.characters)
            .map((character) => character.confidence);
          const { level, threshold } = decoder.getSignalStatus();
          return [
            level,
            threshold,
            ...confidences,
            ...decoder.readSpectrum(),
          ].every(isProbability);
        },
      );
    }),
    { seed: 1, numRuns: 25 },
  );
});
