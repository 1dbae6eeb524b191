import { audioHardware } from '@/test/libraries/audioApi/audioHardware';
import { createAudioFixture } from '@/test/libraries/audioApi/createAudioFixture';

jest.mock('react-native-audio-api', () =>
  jest.requireActual('@/test/libraries/audioApi'),
);
jest.mock('expo-audio', () => jest.requireActual('@/test/libraries/expoAudio'));

let audioInput, audioOutput, captureListener, onChunkEnded;

beforeEach(() => {
  ({ audioInput, audioOutput, captureListener } = createAudioFixture());
  onChunkEnded = jest.fn();
});

async function openStream() {
  const stream = await audioOutput.openStream(onChunkEnded);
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
  expect(audioHardware.listHeldResources()).toEqual(resources);
});
