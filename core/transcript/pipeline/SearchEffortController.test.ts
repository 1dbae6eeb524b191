import { SearchEffortController } from './SearchEffortController';

/** Returns the effort after one 100 ms buffer for each processing duration. */
function getFinalEffort(processingDurationsMs) {
  let effort = 1;
  const controller = new SearchEffortController((value) => (effort = value));
  processingDurationsMs.forEach((durationMs) =>
    controller.addMeasurement(100, durationMs),
  );
  return effort;
}

const repeatDuration = (durationMs, count) => Array(count).fill(durationMs);

test('one slow buffer leaves the effort whole', () => {
  expect(getFinalEffort([...repeatDuration(10, 19), 300])).toBe(1);
});

test('a sustained high load lowers the effort', () => {
  expect(getFinalEffort(repeatDuration(70, 40))).toBe(0.25);
});

test('the effort recovers when the load falls', () => {
  expect(
    getFinalEffort([...repeatDuration(70, 100), ...repeatDuration(10, 220)]),
  ).toBe(1);
});
