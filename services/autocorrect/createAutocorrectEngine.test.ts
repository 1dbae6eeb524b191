import { encodePcm16Wav } from '@/core/wav/encodeWav';
import { WavError } from '@/core/wav/WavError';
import { loadNodeModel } from '@/scripts/autocorrect/loadNodeModel';
import { CancellationError } from '@/services/system/TimeSlicer';
import { simulateContact } from '@/simulation/simulateContact';
import { simulateNoise } from '@/simulation/simulateNoise';
import { simulateSignal } from '@/simulation/simulateSignal';
import { FakeClock } from '@/test/fakes/FakeClock';
import { FakeFileStore } from '@/test/fakes/FakeFileStore';

import { createAutocorrectEngine } from './createAutocorrectEngine';

const CALL = { text: 'CQ DE K1ABC K', wpm: 28, toneHz: 700, snrDb: 10 };

const modelPromise = loadNodeModel();

function createHarness({ samples, sampleRateHz } = simulateSignal(CALL)) {
  const clock = new FakeClock();
  const files = new FakeFileStore(clock);
  const uri = files.getUri('recordings', 'session.wav');
  files.setFileBytes(uri, encodePcm16Wav(samples, sampleRateHz));
  const loadModel = jest.fn(() => modelPromise);
  const engine = createAutocorrectEngine({ files, clock, loadModel });
  const controller = new AbortController();
  const runEngine = async (onProgress = () => {}) =>
    (await engine.run(uri, onProgress, controller.signal)).text;
  return { clock, files, uri, loadModel, controller, engine, runEngine };
}

test('each over is on its own line', async () => {
  const contact = simulateContact({
    overs: [
      CALL,
      { text: 'K1ABC DE G4XYZ', wpm: 22, toneHz: 800, levelDb: -8 },
    ],
    snrDb: 12,
  });

  expect(await createHarness(contact).runEngine()).toBe(contact.text);
});

test('a file at another sample rate gives the same text', async () => {
  const signal = simulateSignal({ ...CALL, sampleRateHz: 22050 });

  expect(await createHarness(signal).runEngine()).toBe(CALL.text);
});

test.each([0, 1, 2560])('a file of %d samples gives no text', async (count) => {
  const silence = { samples: new Float32Array(count), sampleRateHz: 8000 };

  expect(await createHarness(silence).runEngine()).toBe('');
});

test('progress rises to 1 in small steps', async () => {
  const fractions = [0];

  await createHarness().runEngine((fraction) => fractions.push(fraction));

  const steps = fractions
    .slice(1)
    .map((next, index) => next - fractions[index]);
  expect(Math.min(...steps)).toBeGreaterThanOrEqual(0);
  expect(Math.max(...steps)).toBeLessThan(0.05);
  expect(fractions.at(-1)).toBe(1);
});

test('the event loop can run after every 100 ms of audio', async () => {
  const { clock, runEngine } = createHarness(
    simulateNoise({ durationMs: 3000 }),
  );
  clock.monotonicStepMs = 16;
  const yieldToEventLoop = jest.spyOn(clock, 'yieldToEventLoop');

  await runEngine();

  expect(yieldToEventLoop.mock.calls.length).toBeGreaterThan(30);
});

test('cancelling stops the work at once and closes the file', async () => {
  const { files, controller, runEngine } = createHarness();
  let lastFraction = 0;

  const result = runEngine((fraction) => {
    lastFraction = fraction;
    if (fraction > 0.3) controller.abort();
  });

  await expect(result).rejects.toBeInstanceOf(CancellationError);
  expect(lastFraction).toBeLessThan(0.35);
  expect(files.openHandleCount).toBe(0);
});

test('cancelling does not wait for the model, which the next run uses', async () => {
  const { files, loadModel, controller, engine, uri, runEngine } =
    createHarness();
  let finishLoading;
  loadModel.mockReturnValueOnce(
    new Promise((resolve) => (finishLoading = resolve)),
  );

  const result = runEngine();
  controller.abort();

  await expect(result).rejects.toBeInstanceOf(CancellationError);
  expect(files.openHandleCount).toBe(0);
  finishLoading(modelPromise);
  const { text } = await engine.run(
    uri,
    () => {},
    new AbortController().signal,
  );
  expect(text).toBe(CALL.text);
  expect(loadModel).toHaveBeenCalledTimes(1);
});

test('a missing file is a failure that names the file', async () => {
  const { files, uri, runEngine } = createHarness();
  files.deleteFile(uri);

  await expect(runEngine()).rejects.toThrow('session.wav');
});

test('a damaged file is a failure, and is closed', async () => {
  const { files, uri, runEngine } = createHarness();
  files.setFileBytes(uri, files.getFileBytes(uri).slice(0, 20));

  await expect(runEngine()).rejects.toBeInstanceOf(WavError);
  expect(files.openHandleCount).toBe(0);
});

test('the model is loaded again after a failure, and then kept', async () => {
  const { loadModel, runEngine } = createHarness();
  loadModel.mockRejectedValueOnce(new Error('Out of memory'));

  await expect(runEngine()).rejects.toThrow('Out of memory');
  expect(await runEngine()).toBe(CALL.text);
  expect(await runEngine()).toBe(CALL.text);
  expect(loadModel).toHaveBeenCalledTimes(2);
});
