import { FakeClock } from '@/test/fakes/FakeClock';

import { CancellationError, TimeSlicer } from './TimeSlicer';

test.each([
  [5, 0],
  [16, 1],
])(
  'after %d ms of work the slicer yields %d times',
  async (workMs, yieldCount) => {
    const clock = new FakeClock();
    const yieldSpy = jest.spyOn(clock, 'yieldToEventLoop');
    const slicer = new TimeSlicer(clock);
    clock.stall(workMs);

    await slicer.yieldIfDue();

    expect(yieldSpy).toHaveBeenCalledTimes(yieldCount);
  },
);

test('an aborted signal cancels the task', async () => {
  const slicer = new TimeSlicer(new FakeClock(), AbortSignal.abort());

  await expect(slicer.yieldIfDue()).rejects.toThrow(CancellationError);
});
