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

test.each([803, 807, 814, 821])(
  '100 WPM at %i Hz is exact from an oscillator that restarts at each mark',
  (toneHz) => {
    const { samples, text } = simulateSignal({
      text: 'CQ DE K1ABC',
      wpm: 100,
      toneHz,
      phase: 'restarting',
    });

    expect(decodeText(samples)).toBe(text);
  },
);
