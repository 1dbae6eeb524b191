import { runTaskSync } from '@/core/autocorrect/task';
import { BLOCK_FRAME_COUNT } from '@/core/autocorrect/timeScale';
import { Random } from '@/simulation/Random';
import {
  createPassband,
  measureMaxDifference,
} from '@/test/autocorrectFixtures';

import { trackCarrier } from './trackCarrier';

const BLOCK_COUNT = 20;
const START_FREQUENCY = 10.43;

test.each([
  ['a carrier as strong as the noise', 1, 0],
  ['a drifting carrier', 0.2, 1e-4],
])(
  '%s is tracked within 1 %% of the frame rate',
  (_, noiseAmplitude, driftPerFrame) => {
    const random = new Random();
    const passband = createPassband(
      BLOCK_COUNT * BLOCK_FRAME_COUNT,
      (frame) => [
        Number(frame % 16 < 8),
        (START_FREQUENCY + (driftPerFrame * frame) / 2) * frame,
      ],
      () => [noiseAmplitude * random.gaussian(), random.next()],
    );

    const frequencies = runTaskSync(
      trackCarrier(passband, new Array(BLOCK_COUNT).fill(10.5), 0.15),
    );

    const expected = frequencies.map(
      (_, block) =>
        START_FREQUENCY + driftPerFrame * (block + 0.5) * BLOCK_FRAME_COUNT,
    );
    expect(measureMaxDifference(frequencies, expected)).toBeLessThan(0.01);
  },
);
