import { SlowGain } from './SlowGain';

/** Returns the output level at the end of each one-second block. */
function amplifyLevels(inputLevels) {
  const gain = new SlowGain();
  return inputLevels.map((level) => {
    const block = new Float32Array(8000).fill(level);
    gain.amplifyBlock(block);
    return block.at(-1);
  });
}

test('raises input at -60 dBFS by 30 dB from the first block', () => {
  expect(amplifyLevels([0.001])[0]).toBeCloseTo(0.032, 4);
});

test('leaves input at a normal level unchanged', () => {
  expect(amplifyLevels([0.5, 0.25, 0.75])).toEqual([0.5, 0.25, 0.75]);
});

test('does not clip a loud signal that follows silence', () => {
  expect(amplifyLevels([0, 0, 0.8])[2]).toBeLessThan(1);
});

test('rises by 1 dB in a pause of two seconds', () => {
  expect(amplifyLevels([0.5, 0.01, 0.01])[2]).toBeCloseTo(0.0112, 4);
});
