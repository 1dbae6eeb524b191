import { array, assert, double, integer, property } from 'fast-check';

import { computeQuantile } from './statistics';

test('a quantile is the value at that rank of the sorted list', () => {
  assert(
    property(
      array(integer({ min: -9, max: 9 }), { minLength: 1, maxLength: 40 }),
      double({ min: 0, max: 1, noNaN: true }),
      (values, fraction) => {
        const sorted = [...values].sort((first, second) => first - second);
        expect(computeQuantile(values, fraction)).toBe(
          sorted[Math.round(fraction * (values.length - 1))],
        );
      },
    ),
    { seed: 1 },
  );
});

test('the quantile of an empty list is 0', () => {
  expect(computeQuantile([], 0.5)).toBe(0);
});
