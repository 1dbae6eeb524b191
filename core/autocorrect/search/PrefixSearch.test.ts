import { STEP_MS } from '@/core/autocorrect/blocks';
import { KEY_STATE_COUNT } from '@/core/autocorrect/keyStates';

import { LiveCopy } from './LiveCopy';
import { PrefixSearch } from './PrefixSearch';
import { SEARCH_WEIGHTS } from './weights';

/** Length in steps, and probability of each key state, of each kind of segment. */
const SEGMENTS = {
  '.': [1, [1, 0, 0, 0, 0]],
  '-': [3, [0, 1, 0, 0, 0]],
  '?': [2, [0.9, 0.1, 0, 0, 0]],
  _: [1, [0, 0, 1, 0, 0]],
  ' ': [3, [0, 0, 0, 1, 0]],
  '/': [7, [0, 0, 0, 0, 1]],
};

function createTransitions(code) {
  const rows = [...code.replace(/([.?-])(?=[.?-])/g, '$1_')].flatMap((kind) => {
    const [stepCount, entry] = SEGMENTS[kind];
    return Array.from({ length: stepCount * KEY_STATE_COUNT }, (_, row) =>
      row < KEY_STATE_COUNT
        ? entry
        : entry.map((_, state) => Number(state === row % KEY_STATE_COUNT)),
    );
  });
  return new Float32Array(rows.flat());
}

function createLiveWord(text, startStep, endStep) {
  return {
    characters: [...text].map((symbol) => ({ symbol, confidence: 0.999 })),
    startMs: startStep * STEP_MS,
    endMs: endStep * STEP_MS,
  };
}

function searchCode(code, { ambiguity = 1, liveWords = [] } = {}) {
  const liveCopy = new LiveCopy();
  liveCopy.appendWords(liveWords);
  const search = new PrefixSearch(SEARCH_WEIGHTS, liveCopy);
  const block = {
    toneHz: 700,
    transitions: createTransitions(code),
    ambiguity,
  };
  return [...search.process(block), ...search.flush()]
    .map(({ symbol, startsWord }) => (startsWord ? ` ${symbol}` : symbol))
    .join('')
    .trim();
}

/** K1AS, or less probably K1AU. */
const DOUBTFUL_CALL = '-.- .---- .- ..?';

test('the more probable reading wins where the language has no preference', () => {
  expect(searchCode(DOUBTFUL_CALL)).toBe('K1AS');
});

test('the language model resolves a doubtful element', () => {
  expect(searchCode('.-- . .- ? .... . .-.')).toBe('WEATHER');
});

test('a call sign that is sent again corrects its first copy', () => {
  expect(searchCode(`${DOUBTFUL_CALL}/-.- .---- .- ..-`)).toBe('K1AU K1AU');
});

test.each([
  ['at the same time', createLiveWord('K1AU', 0, 46)],
  ['20 s later', createLiveWord('K1AU', 1000, 1046)],
])('a confident live word %s decides', (_, liveWord) => {
  expect(
    searchCode(DOUBTFUL_CALL, { ambiguity: 0, liveWords: [liveWord] }),
  ).toBe('K1AU');
});

test('symbols without a gap are split where the live decoder splits them', () => {
  const liveWords = [createLiveWord('CQ', 0, 25)];

  expect(searchCode('-.-.--.-', { liveWords })).toBe('CQ');
});

test('a pattern that is no symbol is dropped, and the text goes on', () => {
  expect(searchCode('- ..-/--------/--... ...--')).toBe('TU 73');
});
