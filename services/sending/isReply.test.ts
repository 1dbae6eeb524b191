import { isReply } from './isReply';

/** Lower-case letters stand for doubtful characters. */
function createWord(text) {
  return {
    characters: [...text].map((character) => ({
      symbol: character.toUpperCase(),
      confidence: /[a-z]/.test(character) ? 0.6 : 0.95,
    })),
  };
}

test.each(['K1ABC', 'K1abc', 'N2E', 'AGN?'])('%s is a reply', (text) => {
  expect(isReply(createWord(text))).toBe(true);
});

test.each(['E', 'T', 'TEST', 'k1abc'])('%s could be noise', (text) => {
  expect(isReply(createWord(text))).toBe(false);
});
