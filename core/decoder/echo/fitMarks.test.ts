import { createBaseband, keyFrames } from '@/test/decoderFixtures';

import { fitMarks } from './fitMarks';

const KEY = keyFrames({ text: 'CQ', wpm: 20 }, { tailMs: 100 });

function fitAmplitudes(amplitudes, isContinuous, phaseStep = 0) {
  const signal = createBaseband(amplitudes, { phaseStep }).readWindow(
    0,
    KEY.length,
  );
  return fitMarks(signal, { phaseStep: 0, isContinuous });
}

test('explains all of a keyed carrier', () => {
  expect(fitAmplitudes(KEY, true)).toMatchObject({
    markCount: 8,
    misfit: expect.closeTo(0),
  });
});

test('marks may differ in phase unless the carrier is continuous', () => {
  const amplitudes = KEY.map((key, frame) => (frame < 105 ? key : -key));

  expect(fitAmplitudes(amplitudes, false).misfit).toBeCloseTo(0);
  expect(fitAmplitudes(amplitudes, true).misfit).toBeGreaterThan(0.4);
});

test('corrects the frequency of the carrier', () => {
  expect(fitAmplitudes(KEY, false, 0.05).carrier.phaseStep).toBeCloseTo(0.05);
});
