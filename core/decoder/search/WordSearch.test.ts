import { convertMarksToEvidence } from '@/core/decoder/decodeMarks';
import { MORSE_PATTERNS } from '@/core/morse/alphabet';
import { formatWords } from '@/test/decoderFixtures';
import { keyMarks, searchMarks } from '@/test/searchFixtures';

import { WordSearch } from './WordSearch';

const readMarks = (marks) => formatWords(searchMarks(marks));

test('reads every symbol of the alphabet', () => {
  const text = `VVV ${Object.keys(MORSE_PATTERNS).join(' ')}`;

  expect(readMarks(keyMarks({ text, wpm: 20 }))).toBe(text);
});

test('does not correct a clearly sent misspelling', () => {
  const text = 'THE WEATHXR IS GOOF K1ABC K1ABD';

  expect(readMarks(keyMarks({ text, wpm: 25 }))).toBe(text);
});

test.each([
  ['an unknown pattern', 'K1<OO>BC', 'K1*BC'],
  ['a long unknown pattern', 'A<CQDX>B', 'A*B'],
  ['six dits', 'K1AB<SS> K', 'K1AB<HH> K'],
  ['twelve dits', 'K1AB <HHH> K', 'K1AB <HH> K'],
])('%s is one symbol and harms no neighbour', (_, text, expected) => {
  expect(readMarks(keyMarks({ text, wpm: 20 }))).toBe(expected);
});

test('an unknown symbol keeps its pattern', () => {
  const [, word] = searchMarks(keyMarks({ text: 'DE <OO>', wpm: 20 }));

  expect(word.characters).toMatchObject([{ symbol: '*', pattern: '------' }]);
});

test('follows a change of speed from one word to the next', () => {
  const call = keyMarks({ text: 'K1ABC', wpm: 24 });
  const report = keyMarks({ text: '5NN', wpm: 38 }, call.at(-1).endMs + 300);

  expect(readMarks([...call, ...report])).toBe('K1ABC 5NN');
});

test.each([
  [10, 'CQ E'],
  [30, 'CQ T'],
])(
  'a lone mark of 120 ms is read at the earlier speed of %d WPM',
  (wpm, expected) => {
    expect(
      readMarks([
        ...keyMarks({ text: 'CQ', wpm }),
        { startMs: 8000, endMs: 8120 },
      ]),
    ).toBe(expected);
  },
);

test.each([
  ['machine', 'CQ CQ CQ TEST DEOH6MY'],
  ['straight', 'CQ CQ CQ TEST DE OH6MY'],
])('words that a %s key runs together read "%s"', (key, expected) => {
  expect(
    readMarks(keyMarks({ text: 'CQ CQ CQ TEST DEOH6MY', wpm: 20, key })),
  ).toBe(expected);
});

test('a tuning carrier between words is no T', () => {
  const keyCall = (startMs) => keyMarks({ text: 'CQ', wpm: 20 }, startMs);

  expect(
    readMarks([
      ...keyCall(0),
      { startMs: 3000, endMs: 6000 },
      ...keyCall(7000),
    ]),
  ).toBe('CQ CQ');
});

test('an unfinished word is provisional until the flush', () => {
  const search = new WordSearch(0);
  const steps = convertMarksToEvidence(keyMarks({ text: 'CQ K1ABE', wpm: 20 }));

  search.advance(steps.slice(0, -2));

  expect(
    [
      search.commitWords(),
      search.getProvisionalWords(),
      search.flush(),
      search.getProvisionalWords(),
    ].map(formatWords),
  ).toEqual(['CQ', 'K1AB', 'K1AB', '']);
});
