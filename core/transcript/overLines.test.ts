import { createWords } from '@/test/transcriptFixtures';

import { buildTranscript } from './buildTranscript';
import { insertPauses, MAX_LINE_WORD_COUNT, splitIntoLines } from './overLines';

const getLineLengths = (text) =>
  splitIntoLines(buildTranscript(createWords(text)).overs).map(
    (line) => line.words.length,
  );

test('a long over breaks after its next separator', () => {
  expect(getLineLengths(`FB = ${'OM '.repeat(20)}= WX`)).toEqual([23, 1]);
});

test('an over without separators breaks at the maximum length', () => {
  expect(getLineLengths('OM '.repeat(MAX_LINE_WORD_COUNT + 1))).toEqual([
    MAX_LINE_WORD_COUNT,
    1,
  ]);
});

test('the lines of an unchanged over keep their identity', () => {
  const { overs } = buildTranscript(createWords('CQ'));
  expect(splitIntoLines(overs)[0]).toBe(splitIntoLines(overs)[0]);
});

test('pauses stand between the lines and after the last', () => {
  const pauses = [{ atMs: 600 }, { atMs: 5000 }];
  const { overs } = buildTranscript(createWords('CQ', 'TU'), { pauses });
  const lines = splitIntoLines(overs);
  expect(insertPauses(lines, pauses)).toEqual([
    lines[0],
    pauses[0],
    lines[1],
    pauses[1],
  ]);
});
