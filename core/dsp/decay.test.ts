import { evaluateDecay } from './decay';

test.each([0, 0.3, 5, 11.99])('is within 1 %% of exp(-x) at x = %d', (x) => {
  expect(Math.abs(evaluateDecay(x) / Math.exp(-x) - 1)).toBeLessThan(0.01);
});

test('is 0 beyond its table', () => {
  expect(evaluateDecay(12)).toBe(0);
});
