import { audioHardware } from '@/test/libraries/audioApi/audioHardware';
import { createAudioFixture } from '@/test/libraries/audioApi/createAudioFixture';
import { measureMarks, measureToneHz } from '@/test/measureMarks';

import { STALL_TIMEOUT_MS } from './watchForStall';

jest.mock('react-native-audio-api', () =>
  jest.requireActual('@/test/libraries/audioApi'),
);
jest.mock('expo-audio', () => jest.requireActual('@/test/libraries/expoAudio'));

const TONE = { toneHz: 600, level: 0.5 };

let oscillator, context, onError;

beforeEach(async () => {
  onError = jest.fn();
  oscillator = await createAudioFixture().sidetone.open(TONE, onError);
  context = audioHardware.contexts.at(-1);
});

function renderMs(durationMs) {
  return context.renderFrames((durationMs * context.sampleRate) / 1000);
}

function scheduleMark(startMs, endMs) {
  oscillator.setKeyed(true, startMs);
  oscillator.setKeyed(false, endMs);
}

test('is silent until it is keyed', () => {
  expect(Math.max(...renderMs(50).map(Math.abs))).toBe(0);
});

test('sounds each mark at its time on the audio clock', () => {
  scheduleMark(20, 80);
  scheduleMark(140, 320);

  const samples = renderMs(400);

  const marks = measureMarks(samples, context.sampleRate, TONE.toneHz);
  expect(marks.map(({ durationMs }) => Math.round(durationMs))).toEqual([
    60, 180,
  ]);
  expect(measureToneHz(samples, context.sampleRate)).toBeCloseTo(600, -1);
});

test('keys without a click', () => {
  scheduleMark(20.4, 80.4);

  const samples = renderMs(100);

  const steps = samples.slice(1).map((value, index) => value - samples[index]);
  const maxSineStep =
    (TONE.level * 2 * Math.PI * TONE.toneHz) / context.sampleRate;
  expect(Math.max(...steps.map(Math.abs))).toBeLessThan(1.05 * maxSineStep);
});

test('closing ends a held tone, discards later marks and releases the output', async () => {
  scheduleMark(10, 60);
  oscillator.setKeyed(true, 80);
  renderMs(30);

  const closing = oscillator.close();
  renderMs(30);
  const samples = renderMs(100);
  await closing;

  expect(Math.max(...samples.map(Math.abs))).toBeLessThan(0.001);
  expect(context.destination.inputs.size).toBe(0);
  expect(context.state).toBe('suspended');
});

test('reports a stopped audio clock, and still closes', async () => {
  await jest.advanceTimersByTimeAsync(STALL_TIMEOUT_MS);
  const closing = oscillator.close();
  await jest.advanceTimersByTimeAsync(1000);
  await closing;

  expect(onError).toHaveBeenCalledTimes(1);
  expect(context.state).toBe('closed');
});
