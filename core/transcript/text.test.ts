import { formatTranscript, getWordText, parseTranscript } from './text';

test('getWordText keeps the best guess of an uncertain character', () => {
  const characters = [
    { symbol: 'C', confidence: 0.9 },
    { symbol: 'Q', confidence: 0.1 },
  ];
  expect(getWordText({ characters })).toBe('CQ');
});

test('parseTranscript keeps a prosign as one character', () => {
  expect(parseTranscript('73<SK>')[0].characters).toHaveLength(3);
});

test.each([
  ['CQ DE K1ABC K\nK1ABC DE W9XYZ <KN>', 'CQ DE K1ABC K\nK1ABC DE W9XYZ <KN>'],
  ['  CQ   CQ \n\n TU ', 'CQ CQ\nTU'],
  ['', ''],
])(
  'formatTranscript writes the words of %j one over a line',
  (text, expected) => {
    expect(formatTranscript(parseTranscript(text))).toBe(expected);
  },
);
