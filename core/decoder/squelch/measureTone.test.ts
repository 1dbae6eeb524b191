import { Baseband } from '@/core/decoder/evidence/Baseband';
import { Random } from '@/simulation/Random';

import { measureTone } from './measureTone';

const MARKS = [
  [10, 30],
  [40, 60],
  [70, 90],
];

/** `getSample` returns the complex sample at an offset within a mark. */
function measureMarks(getSample, frameCount = 120) {
  const baseband = new Baseband(0);
  for (let frame = 0; frame < frameCount; frame++) {
    const mark = MARKS.find(([start, end]) => frame >= start && frame < end);
    baseband.append(...(mark ? getSample(frame - mark[0]) : [0.01, 0]));
  }
  return measureTone(MARKS, { baseband, scoreSpectrum: () => 1 });
}

test('rectangular marks are evidence of a keyed tone', () => {
  const { markPower, envelopeScore } = measureMarks(() => [2, 0]);

  expect(markPower).toBeCloseTo(4);
  expect(envelopeScore).toBeGreaterThan(5);
});

test('struck notes are evidence against it', () => {
  expect(
    measureMarks((offset) => [0.85 ** offset, 0]).envelopeScore,
  ).toBeLessThan(0);
});

test('bursts of noise are strong evidence against it', () => {
  const random = new Random(1);

  expect(
    measureMarks(() => [random.gaussian(), random.gaussian()]).envelopeScore,
  ).toBeLessThan(-3);
});

test('marks that have left the history are not measured', () => {
  expect(measureMarks(() => [1, 0], 2000)).toBeNull();
});
