import { isOverStart } from './isOverStart';

test.each([
  ['a word gap', 'TU', { startMs: 420 }, 420, false],
  ['a hesitation', 'TU', { startMs: 2000 }, 420, false],
  ['a long pause', 'TU', { startMs: 3500 }, 420, true],
  ['a Farnsworth word gap', 'TU', { startMs: 3500 }, 3000, false],
  ['a pause after an invitation', 'K', { startMs: 1000 }, 420, true],
  ['a pause and another speed', 'TU', { startMs: 1000, wpm: 26 }, 320, true],
  ['a pause and another tone', 'TU', { startMs: 1000, toneHz: 720 }, 420, true],
])('after %s', (_, previousText, changes, wordGapMs, expected) => {
  const previousWord = {
    characters: [...previousText].map((symbol) => ({ symbol })),
    startMs: -500,
    endMs: 0,
    toneHz: 700,
    wpm: 20,
  };

  expect(
    isOverStart({ ...previousWord, ...changes }, previousWord, wordGapMs),
  ).toBe(expected);
});
