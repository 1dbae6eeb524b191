import { isReply } from './isReply';

test.each([
  ['K1ABC', 0.9, true],
  ['DE', 0.9, true],
  ['?', 0.9, true],
  ['K1ABC', 0.5, false],
  ['E', 1, false],
  ['T', 1, false],
  ['EIT', 1, false],
])('%s at confidence %d is a reply: %s', (text, confidence, isExpected) => {
  const characters = [...text].map((symbol) => ({ symbol, confidence }));
  expect(isReply({ characters })).toBe(isExpected);
});
