import { createFakeServices } from '@/test/fakes/createFakeServices';

import { playPcm } from './playPcm';

const SAMPLE_RATE_HZ = 8000;

/** Starts to play a source whose samples are their own indexes. */
function startPlayback(durationS) {
  const services = createFakeServices();
  services.audioOutput.sampleRateHz = SAMPLE_RATE_HZ;
  const controller = new AbortController();
  const onProgress = jest.fn();
  const renderSamples = jest.fn((startIndex, length) =>
    Float32Array.from({ length }, (_, index) => startIndex + index),
  );
  const result = playPcm(services, {
    signal: controller.signal,
    createSource: (sampleRateHz) => ({
      sampleCount: durationS * sampleRateHz,
      renderSamples,
    }),
    onProgress,
  });
  const [stream] = services.audioOutput.streams;
  return {
    clock: services.clock,
    controller,
    onProgress,
    renderSamples,
    result,
    stream,
  };
}

test('plays every sample once and in order', async () => {
  const { clock, stream } = startPlayback(3.1);
  await clock.advance(4000);
  expect(
    stream.getPlayedSamples().filter((sample, index) => sample === index),
  ).toHaveLength(24_800);
});

test.each([
  [3099, false],
  [3100, true],
])(
  'after %i ms of 3100 the stream is closed: %s',
  async (elapsedMs, isClosed) => {
    const { clock, stream } = startPlayback(3.1);
    await clock.advance(elapsedMs);
    expect(stream.isClosed).toBe(isClosed);
  },
);

test('renders at most 3 s ahead', async () => {
  const { clock, renderSamples } = startPlayback(3600);
  await clock.advance(1000);
  const [startIndex, sampleCount] = renderSamples.mock.lastCall;
  expect((startIndex + sampleCount) / SAMPLE_RATE_HZ).toBeLessThanOrEqual(4);
});

test.each([
  { startMs: 0, stallMs: 2000, underrunCount: 0 },
  { startMs: 1249, stallMs: 2000, underrunCount: 0 },
  { startMs: 1249, stallMs: 3000, underrunCount: 1 },
])(
  'a JS thread that stalls for $stallMs ms at $startMs ms causes $underrunCount underruns',
  async ({ startMs, stallMs, underrunCount }) => {
    const { clock, stream } = startPlayback(8);
    await clock.advance(startMs);
    clock.stall(stallMs);
    await clock.advance(8000);
    expect(stream.underrunCount).toBe(underrunCount);
  },
);

test('reports progress until it is aborted', async () => {
  const { clock, controller, onProgress } = startPlayback(8);
  await clock.advance(1020);
  controller.abort();
  await clock.advance(1000);
  expect(onProgress).toHaveBeenLastCalledWith(1000);
});

test('resolves to the time played before it was aborted', async () => {
  const { clock, controller, result } = startPlayback(8);
  await clock.advance(1020);
  controller.abort();
  expect(await result).toBe(1020);
});

test('plays nothing if it is aborted while the stream opens', async () => {
  const { controller, result, stream } = startPlayback(8);
  controller.abort();
  await result;
  expect(stream).toMatchObject({ startedAtMs: null, isClosed: true });
});

test('rejects and closes the stream if a later chunk fails', async () => {
  const { clock, result, stream } = startPlayback(8);
  await clock.advance(100);
  stream.enqueue = () => {
    throw new Error('The device is gone');
  };
  await Promise.all([
    expect(result).rejects.toThrow('The device is gone'),
    clock.advance(1000),
  ]);
  expect(stream.isClosed).toBe(true);
});
