import { MORSE_PATTERNS, SENDABLE_CHARACTERS } from '@/core/morse/alphabet';

import { getNewSymbols, LESSON_COUNT, suggestLesson } from './course';

test('the lessons introduce each sendable character once, and only known symbols', () => {
  const symbols = Array.from({ length: LESSON_COUNT }, (_, index) =>
    getNewSymbols(index + 1),
  ).flat();

  expect(symbols.filter((symbol) => symbol.length === 1).sort()).toEqual(
    [...SENDABLE_CHARACTERS].sort(),
  );
  expect(Object.keys(MORSE_PATTERNS)).toEqual(expect.arrayContaining(symbols));
});

test.each([
  ['a beginner', [], undefined, 1],
  ['87 %', [[1, 87]], 1, 1],
  ['90 %', [[1, 90]], 1, 2],
  [
    'a failed revision',
    [
      [9, 95],
      [3, 50],
    ],
    3,
    10,
  ],
  [
    'a skip ahead',
    [
      [1, 95],
      [20, 70],
    ],
    20,
    20,
  ],
  [
    'a return from a skip',
    [
      [1, 95],
      [20, 10],
    ],
    1,
    2,
  ],
  ['the whole course', [[LESSON_COUNT, 100]], LESSON_COUNT, LESSON_COUNT],
])('the suggestion for %s', (_, bestPercents, lastLessonNumber, expected) => {
  expect(suggestLesson(new Map(bestPercents), lastLessonNumber)).toBe(expected);
});
