import { areWordsDrawnAlike, getDisplayedSymbol, getShade } from './confidence';

test.each([
  [1, 'certain'],
  [0.8, 'likely'],
  [0.4, 'doubtful'],
  [0.39, 'uncertain'],
])('a confidence of %d has the shade %s', (confidence, expectedShade) => {
  expect(getShade({ symbol: 'K', confidence })).toBe(expectedShade);
});

test.each([
  [0.4, 'K'],
  [0.39, '?'],
])('a K of confidence %d is drawn as %s', (confidence, expectedSymbol) => {
  expect(getDisplayedSymbol({ symbol: 'K', confidence })).toBe(expectedSymbol);
});

test.each([
  [{ symbol: 'K', confidence: 0.95 }, true],
  [{ symbol: 'K', confidence: 0.5 }, false],
  [{ symbol: 'C', confidence: 1 }, false],
])('areWordsDrawnAlike for a certain K and %j is %s', (character, expected) => {
  const [first, second] = [{ symbol: 'K', confidence: 1 }, character].map(
    (value) => [{ characters: [value], isOverStart: false }],
  );
  expect(areWordsDrawnAlike(first, second)).toBe(expected);
});
