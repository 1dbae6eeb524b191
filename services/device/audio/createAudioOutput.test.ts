import { audioHardware } from '@/test/libraries/audioApi/audioHardware';
import { createAudioFixture } from '@/test/libraries/audioApi/createAudioFixture';

jest.mock('react-native-audio-api', () =>
  jest.requireActual('@/test/libraries/audioApi'),
);
jest.mock('expo-audio', () => jest.requireActual('@/test/libraries/expoAudio'));

let audioInput,
  audioOutput,
  captureListener,
  setForeground,
  onChunkEnded,
  onError;

beforeEach(() => {
  ({ audioInput, audioOutput, captureListener, setForeground } =
    createAudioFixture());
  onChunkEnded = jest.fn();
  onError = jest.fn();
});

async function openStream() {
  const stream = await audioOutput.openStream(onChunkEnded, onError);
  return { stream, context: audioHardware.contexts.at(-1) };
}

/** Closes on the audio clock alone, and resolves to the remaining output. */
async function closeStream({ stream, context }) {
  const closing = stream.close();
  const output = context.renderFrames(stream.sampleRateHz / 5);
  await closing;
  return output;
}

test('plays chunks without a gap, also when they are subarrays', async () => {
  const { stream, context } = await openStream();
  const samples = Float32Array.of(1, 0.5, 0.25, -1);

  stream.enqueue(samples.subarray(1, 3));
  stream.enqueue(samples.subarray(3));

  expect(context.renderFrames(4)).toEqual([0.5, 0.25, -1, 0]);
});

test('counts played samples, but not silence before or between chunks', async () => {
  const { stream, context } = await openStream();

  context.renderFrames(500);
  stream.enqueue(new Float32Array(100));
  context.renderFrames(300);
  stream.enqueue(new Float32Array(100));
  context.renderFrames(40);

  expect(stream.getPlayedSampleCount()).toBe(140);
});

test('counts a whole chunk as played when its end is reported', async () => {
  const { stream, context } = await openStream();
  onChunkEnded.mockImplementation(() => stream.getPlayedSampleCount());

  stream.enqueue(new Float32Array(100));
  context.renderFrames(100);

  expect(onChunkEnded).toHaveLastReturnedWith(100);
});

test('close ramps the output down within 35 ms, without a click', async () => {
  const playback = await openStream();
  playback.stream.enqueue(new Float32Array(44_100).fill(1));

  const output = await closeStream(playback);

  const steps = output.slice(1).map((sample, index) => output[index] - sample);
  expect(Math.max(...steps)).toBeLessThan(0.06);
  expect(output.findLastIndex(Boolean) / 44.1).toBeLessThan(35);
});

test('reports no chunk end after close', async () => {
  const playback = await openStream();
  playback.stream.enqueue(new Float32Array(100));

  await closeStream(playback);

  expect(onChunkEnded).not.toHaveBeenCalled();
});

test('close releases an empty stream while timers are suspended', async () => {
  await closeStream(await openStream());

  expect(audioHardware.listHeldResources()).toEqual([]);
});

test('close releases a stream whose audio clock has stopped', async () => {
  const { stream } = await openStream();

  await Promise.all([stream.close(), jest.advanceTimersByTimeAsync(200)]);

  expect(audioHardware.listHeldResources()).toEqual([]);
});

test('rejects and holds nothing if the output cannot start', async () => {
  audioHardware.isDeviceBusy = true;

  await expect(openStream()).rejects.toThrow('Failed to resume');
  expect(audioHardware.listHeldResources()).toEqual([]);
});

test('uses no recording category without capture', async () => {
  await openStream();

  expect(audioHardware.category).toBe('playback');
});

test('leaves a running capture untouched, even if closed twice', async () => {
  await audioInput.start('mic', captureListener);
  const resources = audioHardware.listHeldResources();
  const playback = await openStream();

  await closeStream(playback);
  await closeStream(playback);

  expect(audioHardware.category).toBe('playAndRecord');
  expect(audioHardware.listHeldResources()).toEqual([...resources, 'context']);
});

test('uses one context for successive streams', async () => {
  await closeStream(await openStream());
  await closeStream(await openStream());

  expect(audioHardware.contexts).toHaveLength(1);
});

test('cuts capture at most once for any number of streams', async () => {
  await audioInput.start('mic', captureListener);

  await closeStream(await openStream());
  await closeStream(await openStream());

  expect(audioHardware.captureCutCount).toBeLessThanOrEqual(1);
});

test('leaves no node of a closed stream in the context', async () => {
  const playback = await openStream();

  await closeStream(playback);

  expect(playback.context.destination.inputs.size).toBe(0);
});

test('closes an idle context in the background', async () => {
  const playback = await openStream();
  await closeStream(playback);

  setForeground(false);
  await jest.advanceTimersByTimeAsync(0);

  expect(playback.context.state).toBe('closed');
});

test('reports an audio clock that has stalled for 2 s', async () => {
  await openStream();

  await jest.advanceTimersByTimeAsync(2000);

  expect(onError).toHaveBeenCalledTimes(1);
});

test('plays again after a stall, while capture holds the focus', async () => {
  await audioInput.start('mic', captureListener);
  const stalled = await openStream();
  audioHardware.isEngineStopped = true;
  await jest.advanceTimersByTimeAsync(2000);
  await Promise.all([
    stalled.stream.close(),
    jest.advanceTimersByTimeAsync(200),
  ]);

  const { stream, context } = await openStream();
  stream.enqueue(Float32Array.of(1));

  expect(context.renderFrames(1)).toEqual([1]);
});

test('reports an exception from onChunkEnded', async () => {
  const error = new Error('listener failed');
  onChunkEnded.mockImplementation(() => {
    throw error;
  });
  const { stream, context } = await openStream();

  stream.enqueue(new Float32Array(100));
  context.renderFrames(100);

  expect(onError).toHaveBeenCalledWith(error);
});
