import { listMarks } from '@/simulation/keyText';
import { simulateSignal } from '@/simulation/simulateSignal';

import { alignMarks } from './alignMarks';

const signal = simulateSignal({
  text: 'TEST K1ABC',
  wpm: 27,
  toneHz: 600,
  key: 'paddle',
  snrDb: 10,
});

test('the marks of a transcript are found within 15 ms', () => {
  const expectedMarks = listMarks(signal.words);

  const errorsMs = listMarks(
    alignMarks(signal.text, signal.samples, 600),
  ).flatMap((mark, index) => [
    mark.startMs - expectedMarks[index].startMs,
    mark.endMs - expectedMarks[index].endMs,
  ]);

  expect(Math.max(...errorsMs.map(Math.abs))).toBeLessThan(15);
});

test('a wrong transcript is rejected', () => {
  expect(alignMarks('TEST K1ABQ', signal.samples, 600)).toBeNull();
});
