import { appendWords, groupIntoLines, MAX_LINE_WORD_COUNT } from './lines';
import { parseTranscript } from './text';

const countWords = (lines) => lines.map((line) => line.words.length);

test('each over starts a line', () => {
  expect(countWords(groupIntoLines(parseTranscript('CQ CQ K\nTU')))).toEqual([
    3, 1,
  ]);
});

test('a change of direction starts a line', () => {
  const [, continuation] = parseTranscript('UR 599');
  const words = [...parseTranscript('AGN?', 'tx'), continuation];
  expect(countWords(groupIntoLines(words))).toEqual([1, 1]);
});

test('a long over breaks after a separator', () => {
  const words = parseTranscript(`GM = ${'TEST '.repeat(22)}= NAME BOB`);
  expect(countWords(groupIntoLines(words))).toEqual([25, 2]);
});

test('an over without separators breaks at the word limit', () => {
  const words = parseTranscript('TEST '.repeat(MAX_LINE_WORD_COUNT + 1));
  expect(countWords(groupIntoLines(words))).toEqual([MAX_LINE_WORD_COUNT, 1]);
});

test('appendWords keeps the identity of settled lines', () => {
  const [first, second, third] = parseTranscript('CQ\nTU 73');
  const lines = groupIntoLines([first, second]);
  expect(appendWords(lines, [third])[0]).toBe(lines[0]);
});

test('line ids continue after earlier lines are dropped', () => {
  const lines = groupIntoLines(parseTranscript('A\nB\nC')).slice(-1);
  const ids = appendWords(lines, parseTranscript('D')).map((line) => line.id);
  expect(ids).toEqual([2, 3]);
});
