import { formatWeightedWords, parseWeightedWords } from './weightedWords';

test('words and their relative weights survive formatting', () => {
  const text = formatWeightedWords([
    ['CQ', 100],
    ['', 37],
    ['<KN>', 37],
    [',', 5],
  ]);

  expect(Object.fromEntries(parseWeightedWords(text))).toEqual({
    CQ: 1,
    '': expect.closeTo(0.37),
    '<KN>': expect.closeTo(0.37),
    ',': expect.closeTo(0.05),
  });
});
