import { createSine } from '@/test/decoderFixtures';

import { SpectrumAnalyzer } from './SpectrumAnalyzer';

test.each([5, 16, 27])(
  'a sine on bin %d gives the main lobe of a Hann window',
  (toneBin) => {
    const amplitudes = new Float32Array(32);

    new SpectrumAnalyzer(64).measureAmplitudes(
      createSine(toneBin, 64, 64, 0.8),
      amplitudes,
    );

    expect([...amplitudes]).toEqual(
      Array.from({ length: 32 }, (_, bin) =>
        expect.closeTo([0.8, 0.4][Math.abs(bin - toneBin)] ?? 0, 4),
      ),
    );
  },
);
