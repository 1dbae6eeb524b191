import { createSine } from '@/test/decoderFixtures';

import { GoertzelBank } from './GoertzelBank';

test.each([7, 8, 12, 19])(
  'a sine in bin %d shows the Hann window around its power',
  (bin) => {
    const powers = new Float64Array(13);

    new GoertzelBank(7, 13, 160).measurePowers(
      createSine(bin, 160, 160, 2),
      powers,
    );

    const expected = [...powers].map((_, index) =>
      expect.closeTo([4, 1][Math.abs(7 + index - bin)] ?? 0),
    );
    expect([...powers]).toEqual(expected);
  },
);
