import { EDGE_PRIOR } from '@/core/decoder/evidence/KeyEvidence';
import { MORSE_PATTERNS } from '@/core/morse/alphabet';
import {
  formatWords,
  keyFrames,
  splitIntoChunks,
} from '@/test/decoderFixtures';

import { WordSearch } from './WordSearch';

const UNKNOWN_KEY = { rise: EDGE_PRIOR, fall: EDGE_PRIOR };

const createEvidence = (frames) =>
  frames.map((key) => ({ rise: key, fall: 1 - key }));

function searchEvidence(evidence, search = new WordSearch(0)) {
  return splitIntoChunks(evidence, 10).flatMap((block) =>
    search.process(block),
  );
}

const searchFrames = (frames) =>
  formatWords(searchEvidence(createEvidence(frames)));

test('reads every symbol of the alphabet', () => {
  const text = `VVV ${Object.keys(MORSE_PATTERNS).join(' ')}`;

  expect(searchFrames(keyFrames({ text, wpm: 20 }))).toBe(text);
});

test('does not correct a clearly sent misspelling', () => {
  const text = 'THE WEATHXR IS GOOF K1ABC K1ABD';

  expect(searchFrames(keyFrames({ text, wpm: 25 }))).toBe(text);
});

test('follows a change of speed from one word to the next', () => {
  const frames = [
    ...keyFrames({ text: 'K1ABC', wpm: 24 }, { tailMs: 0 }),
    ...keyFrames({ text: '5NN', wpm: 38 }),
  ];

  expect(searchFrames(frames)).toBe('K1ABC 5NN');
});

test('a tuning carrier between words is no T', () => {
  const call = keyFrames({ text: 'CQ', wpm: 20 });

  expect(searchFrames([...call, ...new Array(300).fill(1), ...call])).toBe(
    'CQ CQ',
  );
});

test('the language model fills a dropout in a word, and doubts one in a call sign', () => {
  const searchWithDropout = (text) =>
    searchEvidence(
      createEvidence(keyFrames({ text, wpm: 20 })).fill(UNKNOWN_KEY, 270, 340),
    );
  const findMinConfidence = ([word]) =>
    Math.min(...word.characters.map(({ confidence }) => confidence));

  expect(formatWords(searchWithDropout('TOMORROW'))).toBe('TOMORROW');
  expect(findMinConfidence(searchWithDropout('TOMORROW'))).toBeGreaterThan(0.9);
  expect(findMinConfidence(searchWithDropout('DL1XYZ'))).toBeLessThan(0.7);
});

test('an unfinished word is provisional until the flush', () => {
  const search = new WordSearch(0);

  const committed = searchEvidence(
    createEvidence(keyFrames({ text: 'CQ K1AB', wpm: 20 }, { tailMs: 150 })),
    search,
  );

  expect(
    [
      committed,
      search.getProvisionalWords(),
      search.flush(),
      search.getProvisionalWords(),
    ].map(formatWords),
  ).toEqual(['CQ', 'K1AB', 'K1AB', '']);
});
