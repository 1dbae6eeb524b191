import fc from 'fast-check';

import { simulateSignal } from '@/simulation/simulateSignal';
import { cleanSignalOptions } from '@/test/cleanSignals';
import { decodeText } from '@/test/decoderFixtures';

test('any text that is sent cleanly comes back exactly', () => {
  fc.assert(
    fc.property(cleanSignalOptions, (options) => {
      const { samples, text } = simulateSignal(options);

      expect(decodeText(samples).replaceAll('\n', ' ')).toBe(text);
    }),
    { seed: 1, numRuns: 60, endOnFailure: true },
  );
});
