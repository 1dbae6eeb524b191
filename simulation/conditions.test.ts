import { CONDITION_NAMES, simulateClip } from './conditions';

test.each(CONDITION_NAMES)('%s gives finite samples and its text', (name) => {
  const { samples, text, words } = simulateClip(name, 1, { durationMs: 2000 });

  expect(samples.every(Number.isFinite)).toBe(true);
  expect(words.map((word) => word.text)).toEqual(text.match(/\S+/g) ?? []);
  expect(text === '').toBe(name.startsWith('no-signal'));
});
