import { computeSum } from '@/core/dsp/statistics';

import { planWork } from './planWork';

const UP_TO_DATE = new Array(12).fill(10);

test('gives every channel its block at full effort', () => {
  expect(planWork(UP_TO_DATE, 1).map(({ blockCount }) => blockCount)).toEqual(
    new Array(12).fill(1),
  );
});

test('bounds the work when every channel has a backlog', () => {
  const work = planWork(new Array(12).fill(800), 1);

  expect(
    computeSum(work.map(({ blockCount }) => blockCount)),
  ).toBeLessThanOrEqual(15);
});

test('gives side stations a narrower search than the first', () => {
  const [first, second] = planWork(UP_TO_DATE, 1);

  expect(second.searchEffort).toBeLessThan(first.searchEffort);
});

test.each([
  [0.5, 12],
  [0.25, 10],
  [0.125, 5],
  [0, 1],
])('at an effort of %d keeps %d of 12 channels', (effort, expected) => {
  expect(planWork(UP_TO_DATE, effort)).toHaveLength(expected);
});
