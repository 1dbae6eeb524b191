import { computeSum } from '@/core/dsp/statistics';
import { createBaseband, keyFrames } from '@/test/decoderFixtures';

import { Baseband } from './Baseband';
import { CarrierTracker } from './CarrierTracker';

const KEY = keyFrames({ text: 'CQ CQ DE K1ABC', wpm: 25 }, { tailMs: 0 });

function trackCarrier(input) {
  const tracker = new CarrierTracker(input, 0, () => 0);
  tracker.update(input.endFrame);
  return tracker;
}

/** Raises the frequency by `drift` cycles per sample in each sample. */
function addDrift({ real, imaginary, endFrame }, drift) {
  const output = new Baseband(0);
  for (let sample = 0; sample < endFrame; sample++) {
    const phase =
      Math.atan2(imaginary[sample], real[sample]) +
      Math.PI * drift * sample ** 2;
    const magnitude = Math.hypot(real[sample], imaginary[sample]);
    output.append(magnitude * Math.cos(phase), magnitude * Math.sin(phase));
  }
  return output;
}

test.each([-1, 0.1, 0.7])(
  'a weak carrier that turns by %d rad a sample adds up in phase',
  (phaseStep) => {
    const sumStart = (values) => computeSum(values.slice(0, 200));

    const { real, imaginary } = trackCarrier(
      createBaseband(KEY, { noisePower: 1, phaseStep }),
    ).output;

    expect(Math.hypot(sumStart(real), sumStart(imaginary))).toBeGreaterThan(
      0.8 * sumStart(KEY),
    );
  },
);

test('follows a weak carrier that drifts by 2 Hz a second', () => {
  const drift = 0.0002;

  const tracker = trackCarrier(
    addDrift(createBaseband(KEY, { noisePower: 1 }), drift),
  );

  expect(tracker.frequency).toBeCloseTo(drift * KEY.length, 2);
});

test('finds a strong carrier 35 Hz from the centre of the filter', () => {
  const input = createBaseband(KEY, {
    noisePower: 0.01,
    phaseStep: 2 * Math.PI * 0.35,
  });

  expect(trackCarrier(input).frequency).toBeCloseTo(0.35, 2);
});

test('reports no carrier in noise', () => {
  const input = createBaseband(
    KEY.map(() => 0),
    { noisePower: 1 },
  );

  expect(trackCarrier(input).frequency).toBeNull();
});
