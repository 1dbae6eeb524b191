import { smoothValues } from './smoothing';

test.each([
  [[0, 0, 9, 0, 0], 3, [1, 2, 3, 2, 1]],
  [[4, 0, 0, 0, 8], 2, [2, 1, 0, 2, 4]],
  [[5, 7], 1, [5, 7]],
  [[100], 10, [10]],
])('%j smoothed with radius %d is %j', (values, radius, expected) => {
  expect([...smoothValues(Float64Array.from(values), radius)]).toEqual(
    expected,
  );
});
