import { listDurations } from '@/core/learning/keying/marks';
import { listMarks } from '@/simulation/keyText';
import { Random } from '@/simulation/Random';
import { simulateSignal } from '@/simulation/simulateSignal';

import { MarkDetector } from './MarkDetector';

const BUFFER_LENGTH = 777;

function simulateKey(options) {
  return simulateSignal({
    text: 'CQ TEST',
    wpm: 15,
    key: 'straight',
    toneHz: 720,
    sampleRateHz: 8000,
    snrDb: 30,
    ...options,
  });
}

function detectKeying(samples) {
  const detector = new MarkDetector();
  for (let start = 0; start < samples.length; start += BUFFER_LENGTH) {
    detector.process(samples.subarray(start, start + BUFFER_LENGTH));
  }
  return detector.process(new Float32Array(0));
}

function expectTimedMarks({ samples, words }) {
  expect(listDurations(detectKeying(samples).marks)).toEqual(
    listDurations(listMarks(words)).map((ms) => expect.closeTo(ms, -1)),
  );
}

test.each([
  ['a slow fist', { wpm: 5 }],
  ['a fast fist', { wpm: 35 }],
  ['a fist that is followed by a long silence', { tailMs: 8000 }],
  ['a buzzer', { toneHz: 3100 }],
  ['an oscillator in noise', { snrDb: 12 }],
  ['an adapter without noise', { snrDb: undefined }],
])('times %s within 5 ms', (_, options) => {
  expectTimedMarks(simulateKey(options));
});

test('a knock on the table is no mark', () => {
  const signal = simulateKey({ leadMs: 1000 });
  const random = new Random(1);
  for (let index = 2000; index < 2600; index++) {
    signal.samples[index] += 2 * random.gaussian();
  }

  expectTimedMarks(signal);
});

test.each([
  ['silence', () => 0],
  ['noise', (_, random) => 0.1 * random.gaussian()],
  ['a steady whistle', (index) => 0.1 * Math.sin(0.6 * index)],
])('%s has no marks', (_, getSample) => {
  const random = new Random(1);
  const samples = new Float32Array(24_000).map((_, index) =>
    getSample(index, random),
  );

  expect(detectKeying(samples)).toEqual({ marks: [], isKeyDown: false });
});

test('a mark that still sounds is reported as a key that is down', () => {
  const { samples, words } = simulateKey({});
  const cutMs = listMarks(words)[2].endMs - 50;

  const { marks, isKeyDown } = detectKeying(samples.subarray(0, 8 * cutMs));

  expect([marks.length, isKeyDown]).toEqual([2, true]);
});
