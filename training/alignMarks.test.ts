import { listMarks } from '@/simulation/keyText';
import { simulateSignal } from '@/simulation/simulateSignal';

import { alignMarks } from './alignMarks';
import { computeFeatureBlocks } from './examples';

const signal = simulateSignal({
  text: 'TEST K1ABC',
  wpm: 27,
  toneHz: 600,
  key: 'paddle',
  snrDb: 10,
});
const blocks = computeFeatureBlocks(signal.samples);

test('the marks of a transcript are found within 15 ms', () => {
  const expectedMarks = listMarks(signal.words);

  const errorsMs = listMarks(alignMarks(signal.text, blocks)).flatMap(
    (mark, index) => [
      mark.startMs - expectedMarks[index].startMs,
      mark.endMs - expectedMarks[index].endMs,
    ],
  );

  expect(Math.max(...errorsMs.map(Math.abs))).toBeLessThan(15);
});

test('a wrong transcript is rejected', () => {
  expect(alignMarks('TEST K1ABQ', blocks)).toBeNull();
});
