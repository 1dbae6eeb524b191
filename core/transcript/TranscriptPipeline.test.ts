import { simulateSignal } from '@/simulation/simulateSignal';

import { getDisplayedText } from './text';
import { TranscriptPipeline } from './TranscriptPipeline';

function createSignal(text, sampleRateHz = 8000) {
  return simulateSignal({
    text,
    wpm: 20,
    toneHz: 700,
    snrDb: 20,
    sampleRateHz,
  });
}

function transcribe(signals, bufferLength = 800) {
  const pipeline = new TranscriptPipeline('W9XYZ');
  const updates = [];
  for (const { samples, sampleRateHz } of signals) {
    for (let offset = 0; offset < samples.length; offset += bufferLength) {
      updates.push(
        pipeline.process(
          samples.subarray(offset, offset + bufferLength),
          sampleRateHz,
        ),
      );
    }
  }
  updates.push(pipeline.flush());
  return {
    text: getDisplayedText(updates.flatMap((update) => update.words)),
    callsigns: updates
      .flatMap((update) => update.calls)
      .map((call) => call.callsign),
    summary: pipeline.getSummary(),
  };
}

test.each([
  [44_100, 1021],
  [48_000, 37],
  [8000, 100_000],
])(
  '%d Hz in buffers of %d samples gives the same text',
  (sampleRateHz, bufferLength) => {
    expect(
      transcribe([createSignal('CQ DE K1ABC', sampleRateHz)], bufferLength)
        .text,
    ).toBe('CQ DE K1ABC');
  },
);

test('the rate may change between buffers', () => {
  const signals = [
    createSignal('CQ CQ', 48_000),
    createSignal('DE K1ABC', 16_000),
  ];
  expect(transcribe(signals).text).toBe('CQ CQ DE K1ABC');
});

test('every mention is reported but those of the own call', () => {
  expect(transcribe([createSignal('W9XYZ DE K1ABC K1ABC')]).callsigns).toEqual([
    'K1ABC',
    'K1ABC',
  ]);
});

test('the summary has the speed and the tone of the input', () => {
  expect(transcribe([createSignal('CQ DE K1ABC')]).summary).toEqual({
    wpm: 20,
    toneHz: expect.closeTo(700, -1),
  });
});

test('the summary of no text is zero', () => {
  expect(transcribe([]).summary).toEqual({ wpm: 0, toneHz: 0 });
});

test('the muted start of a buffer is silent in the audio for the recording', () => {
  const { audio } = new TranscriptPipeline().process(
    new Float32Array(800).fill(0.5),
    8000,
    25,
  );
  expect(audio).toEqual(new Float32Array(800).fill(0.5, 200));
});
