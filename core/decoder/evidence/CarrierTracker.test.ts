import { computeSum } from '@/core/dsp/statistics';
import { createBaseband, keyFrames } from '@/test/decoderFixtures';

import { CarrierTracker } from './CarrierTracker';

test.each([-2.5, 0.1, 1])(
  'a weak carrier that turns by %d rad a frame adds up in phase',
  (phaseStep) => {
    const key = keyFrames({ text: 'CQ CQ', wpm: 25 }, { tailMs: 0 });
    const tracker = new CarrierTracker(
      createBaseband(key, { noisePower: 0.5, phaseStep }),
      0,
    );

    tracker.update();

    const { real, imaginary } = tracker.output;
    expect(Math.hypot(computeSum(real), computeSum(imaginary))).toBeGreaterThan(
      0.8 * computeSum(key),
    );
  },
);
