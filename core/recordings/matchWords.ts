import diffSequences from 'diff-sequences';

/** An exact diff takes time in proportion to the square of this, at worst. */
const MAX_EXACT_WORD_COUNT = 200;
/** Single words such as CQ and 5NN repeat too often to identify a position. */
const ANCHOR_WORD_COUNT = 3;

/** Indices of one word in the first and in the second text. */
export type WordMatch = [firstIndex: number, secondIndex: number];

/**
 * Returns the words that two texts have in common, in order. Phrases that occur
 * once in each text divide long texts, so the time stays about linear.
 */
export function matchWords(first: string[], second: string[]): WordMatch[] {
  const isLong = first.length + second.length > MAX_EXACT_WORD_COUNT;
  const boundaries: WordMatch[] = [
    [0, 0],
    ...(isLong ? findAnchors(first, second) : []),
    [first.length, second.length],
  ];
  return boundaries
    .slice(1)
    .flatMap((end, index) => matchRange(first, second, boundaries[index], end));
}

/** Matches from `start` up to `end`, in halves if the range is too long. */
function matchRange(
  first: string[],
  second: string[],
  start: WordMatch,
  end: WordMatch,
): WordMatch[] {
  if (end[0] - start[0] + (end[1] - start[1]) <= MAX_EXACT_WORD_COUNT) {
    return findCommonSubsequence(
      first.slice(start[0], end[0]),
      second.slice(start[1], end[1]),
    ).map((match) => [start[0] + match[0], start[1] + match[1]]);
  }
  const middle: WordMatch = [
    Math.floor((start[0] + end[0]) / 2),
    Math.floor((start[1] + end[1]) / 2),
  ];
  return matchRange(first, second, start, middle).concat(
    matchRange(first, second, middle, end),
  );
}

function findAnchors(first: string[], second: string[]): WordMatch[] {
  const firstPhrases = indexUniquePhrases(first);
  const secondPhrases = indexUniquePhrases(second);
  const candidates: WordMatch[] = [];
  firstPhrases.forEach((firstIndex, phrase) => {
    const secondIndex = secondPhrases.get(phrase);
    if (secondIndex !== undefined) {
      candidates.push([firstIndex, secondIndex]);
    }
  });
  // A phrase that matches by chance is out of order in the second text.
  const inSecondOrder = candidates
    .slice()
    .sort((left, right) => left[1] - right[1]);
  return findCommonSubsequence(candidates, inSecondOrder).map(
    (match) => candidates[match[0]],
  );
}

/** Maps each phrase that occurs once to the index of its first word. */
function indexUniquePhrases(words: string[]): Map<string, number> {
  const indices = new Map<string, number>();
  const repeatedPhrases = new Set<string>();
  for (let index = 0; index + ANCHOR_WORD_COUNT <= words.length; index++) {
    const phrase = words.slice(index, index + ANCHOR_WORD_COUNT).join(' ');
    if (indices.has(phrase)) {
      repeatedPhrases.add(phrase);
    }
    indices.set(phrase, index);
  }
  repeatedPhrases.forEach((phrase) => indices.delete(phrase));
  return indices;
}

function findCommonSubsequence<Item>(
  first: Item[],
  second: Item[],
): WordMatch[] {
  const matches: WordMatch[] = [];
  diffSequences(
    first.length,
    second.length,
    (firstIndex, secondIndex) => first[firstIndex] === second[secondIndex],
    (length, firstIndex, secondIndex) => {
      for (let offset = 0; offset < length; offset++) {
        matches.push([firstIndex + offset, secondIndex + offset]);
      }
    },
  );
  return matches;
}
