import { solveHermitian } from './solveHermitian';

test('solves a complex system from its upper triangle', () => {
  // A = [[2, 1 + i], [1 - i, 3]] and x = [1, i], so b = [1 + i, 1 + 2i].
  const { real, imaginary } = solveHermitian([
    { real: Float64Array.of(2, 1, 1), imaginary: Float64Array.of(0, 1, 1) },
    { real: Float64Array.of(NaN, 3, 1), imaginary: Float64Array.of(NaN, 0, 2) },
  ]);

  expect([...real, ...imaginary]).toEqual(
    [1, 0, 0, 1].map((value) => expect.closeTo(value)),
  );
});
