import { createBaseband, keyFrames } from '@/test/decoderFixtures';

import { KeyDetector } from './KeyDetector';

const KEY = keyFrames({ text: 'CQ DE K1ABC', wpm: 20 }, { tailMs: 1000 });

/** Returns 1 for each frame in which the key is more probably down than up. */
function detectKey(amplitudes, noisePower, manualThreshold = null) {
  const detector = new KeyDetector(
    createBaseband(amplitudes, { noisePower, phaseStep: 0.4 }),
    0,
    () => 0,
  );
  detector.manualThreshold = manualThreshold;
  const decisions = [];
  let downProbability = 0;
  while (detector.hasBlock()) {
    for (const { rise, fall } of detector.detectBlock()) {
      downProbability += (1 - downProbability) * rise - downProbability * fall;
      decisions.push(Math.round(downProbability));
    }
  }
  return decisions;
}

/** The frame before an edge and the frame after it may go either way. */
function countWrongFrames(decisions) {
  return decisions.filter(
    (decision, frame) =>
      !KEY.slice(Math.max(0, frame - 1), frame + 2).includes(decision),
  ).length;
}

test.each([
  ['a clean signal', () => 1, 0],
  ['a signal at -100 dBFS', () => 1e-5, 1e-12],
  ['a fade of 20 dB', (frame) => 10 ** (-frame / KEY.length), 1e-4],
])('follows the key through %s', (_, getAmplitude, noisePower) => {
  const amplitudes = KEY.map((key, frame) => key * getAmplitude(frame));

  expect(countWrongFrames(detectKey(amplitudes, noisePower))).toBe(0);
});

test('gets 95 % of frames right where one frame alone would be wrong in 30 %', () => {
  expect(countWrongFrames(detectKey(KEY, 0.6))).toBeLessThan(0.05 * KEY.length);
});

test('finds no mark in noise', () => {
  expect(
    detectKey(
      KEY.map(() => 0),
      1,
    ),
  ).not.toContain(1);
});

test('a manual threshold decides between gap and mark', () => {
  expect(countWrongFrames(detectKey(KEY, 0, 0.7))).toBe(0);
  expect(detectKey(KEY, 0, 1.3)).not.toContain(1);
});
