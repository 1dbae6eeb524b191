import { SampleHistory } from './SampleHistory';

function readWindow(samples, start, count) {
  const history = new SampleHistory(4);
  for (let index = 0; index < samples.length; index += 3) {
    history.append(new Float32Array(samples.slice(index, index + 3)));
  }
  return [...history.getWindow(start, count)];
}

test('a window may span the end of the ring', () => {
  expect(readWindow([1, 2, 3, 4, 5, 6], 2, 4)).toEqual([3, 4, 5, 6]);
});

test('the stream is preceded by zeros', () => {
  expect(readWindow([1, 2], -2, 4)).toEqual([0, 0, 1, 2]);
});

test('corrupt samples are stored as 0', () => {
  expect(readWindow([NaN, Infinity, -1e30, 1], 0, 4)).toEqual([0, 0, 0, 1]);
});
