import { PROGRAMS } from './channel/programs';
import { simulateNoise } from './simulateNoise';

test.each(PROGRAMS)('%s is audible and has no text', (program) => {
  const options = { program, durationMs: 1500, snrDb: undefined };

  const { samples, text } = simulateNoise(options);

  expect(Math.max(...samples.map(Math.abs))).toBeCloseTo(0.5);
  expect(text).toBe('');
});
