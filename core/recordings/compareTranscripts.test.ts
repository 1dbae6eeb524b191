import fc from 'fast-check';

import { groupIntoLines } from '@/core/transcript/lines';
import { getWordText, parseTranscript } from '@/core/transcript/text';

import { compareTranscripts } from './compareTranscripts';

const TIMELINE = {
  segments: [{ sessionStartMs: 0, audioStartMs: 0 }],
  audioDurationMs: 10_000,
};

function compareWords(words, correctedText) {
  return compareTranscripts(groupIntoLines(words), correctedText, TIMELINE);
}

/** Returns "original | corrected" for each row, with changed words in brackets. */
function formatRows({ rows, changedWords }) {
  const formatLine = (line) =>
    (line?.words ?? [])
      .map((word) =>
        changedWords.has(word) ? `[${getWordText(word)}]` : getWordText(word),
      )
      .join(' ');
  return rows.map(
    ({ original, corrected }) =>
      `${formatLine(original)} | ${formatLine(corrected)}`,
  );
}

test.each([
  [
    'equal texts',
    'CQ DE\nR TU',
    'CQ DE\nR TU',
    ['CQ DE | CQ DE', 'R TU | R TU'],
  ],
  [
    'a replaced word',
    'DE K1ABD K',
    'DE K1ABC K',
    ['DE [K1ABD] K | DE [K1ABC] K'],
  ],
  [
    'a line that the correction divides',
    'XGE DR OM',
    'K1ABC\nGE DR OM',
    [' | [K1ABC]', '[XGE] DR OM | [GE] DR OM'],
  ],
  ['a removed word', 'CQ E CQ', 'CQ CQ', ['CQ [E] CQ | CQ CQ']],
  ['joined words', 'DE K1 ABC', 'DE K1ABC', ['DE [K1] [ABC] | DE [K1ABC]']],
  [
    'a word added at the end of an over',
    'CQ\nR TU',
    'CQ K\nR TU',
    ['CQ | CQ [K]', 'R TU | R TU'],
  ],
  [
    'a word added at the start of an over',
    'CQ\nTU',
    'CQ\nR TU',
    ['CQ | CQ', 'TU | [R] TU'],
  ],
  [
    'an added over',
    'CQ\nTU',
    'CQ\nW1AW\nTU',
    ['CQ | CQ', ' | [W1AW]', 'TU | TU'],
  ],
  [
    'other line breaks',
    'CQ DE\nR TU',
    'CQ\nDE R TU',
    ['CQ DE | CQ DE', 'R TU | R TU'],
  ],
  ['an empty original', '', 'CQ\nTU', [' | [CQ]', ' | [TU]']],
  ['an empty correction', 'E T', '', ['[E] [T] | ']],
])('lays out %s', (_, original, corrected, expected) => {
  expect(
    formatRows(compareWords(parseTranscript(original), corrected)),
  ).toEqual(expected);
});

test('a word that was shown with a "?" counts as changed', () => {
  const words = parseTranscript('DE K1ABC');
  words[1].characters[2].confidence = 0.2;
  expect(formatRows(compareWords(words, 'DE K1ABC'))).toEqual([
    'DE [K1ABC] | DE [K1ABC]',
  ]);
});

test('sent words and words without audio are not changes', () => {
  const words = [
    ...parseTranscript('CQ'),
    ...parseTranscript('W9XYZ', 'tx'),
    ...parseTranscript('TU', 'rx', 20_000),
  ];
  expect(formatRows(compareWords(words, 'CQ'))).toEqual([
    'CQ | CQ',
    'W9XYZ | ',
    'TU | ',
  ]);
});

test('a corrected word takes the time of the word that it replaces', () => {
  const words = [
    ...parseTranscript('DE', 'rx', 1000),
    ...parseTranscript('K1ABD', 'rx', 2000),
  ];
  expect(
    compareWords(words, 'DE K1ABC').correctedWords.map(({ atMs }) => atMs),
  ).toEqual([1000, 2000]);
});

test('the rows hold every corrected word, in order', () => {
  const text = fc.string({
    unit: fc.constantFrom('CQ ', 'DE ', 'TU\n', 'K ', '73\n'),
    maxLength: 60,
    size: 'max',
  });
  fc.assert(
    fc.property(text, text, (original, corrected) => {
      const { rows } = compareWords(parseTranscript(original), corrected);
      expect(
        rows.flatMap((row) => row.corrected?.words ?? []).map(getWordText),
      ).toEqual(parseTranscript(corrected).map(getWordText));
    }),
    { seed: 1, numRuns: 200 },
  );
});
