import { Random } from '@/simulation/Random';
import { createAnswers } from '@/test/learningFixtures';

import { getLessonSymbols } from './course';
import { createQuestion } from './drill';

const LESSON_NUMBER = 9;
const DRAW_COUNT = 1500;
const KNOWN_ANSWERS = getLessonSymbols(LESSON_NUMBER).flatMap((symbol) =>
  createAnswers(symbol, 2, { responseMs: 600 }),
);

/** Returns the share of each symbol in the questions that follow `answers`. */
function measureShares(answers) {
  const random = new Random(1);
  const shares = {};
  for (let draw = 0; draw < DRAW_COUNT; draw++) {
    const { symbols } = createQuestion(LESSON_NUMBER, 1, answers, () =>
      random.next(),
    );
    shares[symbols[0]] = (shares[symbols[0]] ?? 0) + 1 / DRAW_COUNT;
  }
  return shares;
}

test.each([
  [1, 0, 'K'],
  [1, 1, 'M'],
  [2, 0, 'U'],
])('lesson %d, question %d introduces %s', (lessonNumber, index, expected) => {
  expect(createQuestion(lessonNumber, index, [], Math.random)).toEqual({
    symbols: [expected],
    isIntroduction: true,
  });
});

test('a drill uses every learned symbol and no other', () => {
  expect(Object.keys(measureShares(KNOWN_ANSWERS)).sort()).toEqual(
    getLessonSymbols(LESSON_NUMBER).sort(),
  );
});

test('the new symbol is a quarter of a drill', () => {
  expect(measureShares(KNOWN_ANSWERS).T).toBeCloseTo(0.25, 1);
});

test.each([
  ['missed', createAnswers('R', 8, { chosenSymbol: null })],
  ['chosen in place of another', createAnswers('K', 8, { chosenSymbol: 'R' })],
  ['answered slowly', createAnswers('R', 8, { responseMs: 1800 })],
])('a drill favours a symbol that is %s', (_, answers) => {
  const shares = measureShares([...answers, ...KNOWN_ANSWERS]);

  expect(shares.R).toBeGreaterThan(2 * shares.S);
});

test('a symbol does not come a fourth time in a row', () => {
  expect(measureShares(createAnswers('R', 3))).not.toHaveProperty('R');
});
