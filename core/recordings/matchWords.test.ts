import fc from 'fast-check';

import { matchWords } from './matchWords';

function createWords(prefix, wordCount) {
  return Array.from({ length: wordCount }, (_, index) =>
    index % 2 === 0 ? '5NN' : `${prefix}${index}`,
  );
}

test('matches the common words of short texts', () => {
  expect(matchWords(['CQ', 'E', 'DE', 'K1ABD'], ['CQ', 'DE', 'K1ABC'])).toEqual(
    [
      [0, 0],
      [2, 1],
    ],
  );
});

test('stays aligned after a long passage that only one text has', () => {
  const first = createWords('A', 1000);
  const second = [
    ...first.slice(0, 500),
    ...createWords('B', 2000),
    ...first.slice(500),
  ];
  expect(matchWords(first, second)).toHaveLength(first.length);
});

test('matches a beacon, in which no phrase is unique', () => {
  const beacon = Array(500).fill(['VVV', 'DE', 'DK0WCY']).flat();
  expect(matchWords(beacon, beacon)).toHaveLength(beacon.length);
});

test('a word missing from a beacon is the only difference', () => {
  const beacon = Array(500).fill(['VVV', 'DE', 'DK0WCY']).flat();
  const shortened = beacon.filter((_, index) => index % 400 !== 100);
  expect(matchWords(shortened, beacon)).toHaveLength(shortened.length);
});

test('matches pair equal words in ascending order', () => {
  const words = fc.array(fc.constantFrom(...'ABCDEFG'), {
    maxLength: 400,
    size: 'max',
  });
  const areMatchesValid = (first, second) =>
    matchWords(first, second).every(
      ([firstIndex, secondIndex], index, matches) => {
        const [previousFirst, previousSecond] = matches[index - 1] ?? [-1, -1];
        return (
          first[firstIndex] === second[secondIndex] &&
          firstIndex > previousFirst &&
          secondIndex > previousSecond
        );
      },
    );
  fc.assert(fc.property(words, words, areMatchesValid), {
    seed: 1,
    numRuns: 50,
  });
});
