import { areWordsDrawnAlike, getDisplayedSymbol, getShade } from './confidence';

test.each([
  [1, 'certain', 'K'],
  [0.8, 'likely', 'K'],
  [0.4, 'doubtful', 'K'],
  [0.39, 'uncertain', '?'],
])('a K of confidence %d is drawn %s as %s', (confidence, shade, symbol) => {
  const character = { symbol: 'K', confidence };
  expect([getShade(character), getDisplayedSymbol(character)]).toEqual([
    shade,
    symbol,
  ]);
});

test.each([
  [{ symbol: 'K', confidence: 0.95 }, true],
  [{ symbol: 'K', confidence: 0.5 }, false],
  [{ symbol: 'C', confidence: 1 }, false],
])('areWordsDrawnAlike for a certain K and %j is %s', (character, expected) => {
  const [first, second] = [{ symbol: 'K', confidence: 1 }, character].map(
    (value) => [{ characters: [value], startsOver: false }],
  );
  expect(areWordsDrawnAlike(first, second)).toBe(expected);
});
