import diffSequences from 'diff-sequences';

/** An exact diff takes time in proportion to the square of this, at worst. */
const WINDOW_WORD_COUNT = 100;
/** Single words such as CQ and 5NN repeat too often to identify a position. */
const ANCHOR_WORD_COUNT = 3;

/** Indices of one word in the first and in the second text. */
type WordMatch = [firstIndex: number, secondIndex: number];

/**
 * Returns the words that two texts have in common, in order. Phrases that occur
 * once in each text divide long texts, so the time stays about linear.
 */
export function matchWords(first: string[], second: string[]): WordMatch[] {
  const isLong = Math.max(first.length, second.length) > WINDOW_WORD_COUNT;
  const boundaries: WordMatch[] = [
    [0, 0],
    ...(isLong ? findAnchors(first, second) : []),
    [first.length, second.length],
  ];
  return boundaries
    .slice(1)
    .flatMap((end, index) => matchRange(first, second, boundaries[index], end));
}

/** Matches from `start` up to `end`, in overlapping windows if they are far apart. */
function matchRange(
  first: string[],
  second: string[],
  start: WordMatch,
  end: WordMatch,
): WordMatch[] {
  const matches: WordMatch[] = [];
  let [firstStart, secondStart] = start;
  while (firstStart < end[0] && secondStart < end[1]) {
    const firstLength = end[0] - firstStart;
    const secondLength = end[1] - secondStart;
    const windowMatches = findCommonSubsequence(
      sliceWindow(first, firstStart, firstLength),
      sliceWindow(second, secondStart, secondLength),
    ).map((match): WordMatch => [
      firstStart + match[0],
      secondStart + match[1],
    ]);

    if (Math.max(firstLength, secondLength) <= WINDOW_WORD_COUNT) {
      return matches.concat(windowMatches);
    } else if (windowMatches.length > 0) {
      // The later matches depend on where the window was cut.
      matches.push(
        ...windowMatches.slice(0, Math.ceil(windowMatches.length / 2)),
      );
      [firstStart, secondStart] = matches[matches.length - 1].map(
        (index) => index + 1,
      );
    } else if (firstLength > secondLength) {
      firstStart += WINDOW_WORD_COUNT;
    } else {
      secondStart += WINDOW_WORD_COUNT;
    }
  }
  return matches;
}

function sliceWindow(
  words: string[],
  start: number,
  maxLength: number,
): string[] {
  return words.slice(start, start + Math.min(maxLength, WINDOW_WORD_COUNT));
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
