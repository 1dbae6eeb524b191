import { createAnswers } from '@/test/learningFixtures';

import {
  findConfusedSymbol,
  findWeakSkills,
  RECENT_ANSWER_COUNT,
  summarizeAnswers,
} from './skills';

function findWeakSymbols(answers) {
  return findWeakSkills(summarizeAnswers(answers)).map(({ symbol }) => symbol);
}

test('missed symbols are weaker than slow ones, and known ones are not weak', () => {
  const answers = [
    ...createAnswers('K', 12, { responseMs: 600 }),
    ...createAnswers('M', 4, { responseMs: 1500 }),
    ...createAnswers('U', 4, { chosenSymbol: 'K' }),
  ];

  expect(findWeakSymbols(answers)).toEqual(['U', 'M']);
});

test('a single miss is listed after a habit', () => {
  const answers = [
    ...createAnswers('K', 1, { chosenSymbol: null }),
    ...createAnswers('M', 5, { chosenSymbol: null }),
    ...createAnswers('M', 5),
  ];

  expect(findWeakSymbols(answers)).toEqual(['M', 'K']);
});

test('old misses are forgotten', () => {
  const answers = [
    ...createAnswers('K', 10, { chosenSymbol: 'M' }),
    ...createAnswers('K', RECENT_ANSWER_COUNT),
  ];

  expect(findWeakSymbols(answers)).toEqual([]);
});

test.each([
  ['HIHIH', 'H'],
  ['HI', null],
])('the wrong choices %s show a confusion with %s', (choices, expected) => {
  expect(findConfusedSymbol({ wrongChoices: [...choices] })).toBe(expected);
});
