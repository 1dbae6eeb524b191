import { evaluateScaledBesselI0 } from './bessel';

test.each([
  [0, 1],
  [1, 0.46576],
  [10, 0.12783],
  [16, 0.10054],
  [100, 0.03994],
])('exp(-x) I0(x) at x = %d is within 1 %% of %d', (x, expected) => {
  expect(Math.abs(evaluateScaledBesselI0(x) / expected - 1)).toBeLessThan(0.01);
});
