import { Resampler } from '@/core/dsp/Resampler';
import { clamp } from '@/core/dsp/statistics';
import { createSilence } from '@/simulation/createSilence';
import { simulateContact } from '@/simulation/simulateContact';
import { simulateNoise } from '@/simulation/simulateNoise';
import { simulateSignal } from '@/simulation/simulateSignal';
import {
  decodeText,
  formatWords,
  splitIntoChunks,
} from '@/test/decoderFixtures';

import { LiveDecoder } from './LiveDecoder';

const OVER = { text: 'CQ DE K1ABC K', wpm: 20, toneHz: 700, snrDb: 10 };
const NARROW_RECEIVER = {
  filter: { centerHz: 700, bandwidthHz: 250 },
  agcDecayMs: 300,
};

const decodeOver = (changes) =>
  decodeText(simulateSignal({ ...OVER, ...changes }).samples);

test.each([
  ['band noise', {}],
  ['noise behind a 250 Hz filter with AGC', NARROW_RECEIVER],
  ['static crashes', { staticCrashesPerS: 2 }],
  [
    'static crashes behind a filter with AGC',
    { ...NARROW_RECEIVER, staticCrashesPerS: 1 },
  ],
  ['speech', { program: 'speech' }],
  ['music', { program: 'music' }],
  ['a steady carrier', { carrier: { toneHz: 700, levelDb: 0 } }],
])('%s gives no text', (_, channel) => {
  expect(
    decodeText(simulateNoise({ durationMs: 30_000, ...channel }).samples),
  ).toBe('');
});

test('digital silence gives no text, nor does the noise after it', () => {
  const decoder = new LiveDecoder();

  expect(decoder.process(createSilence(10_000).samples)).toEqual([]);
  expect(decodeText(simulateNoise({ durationMs: 5000 }).samples, decoder)).toBe(
    '',
  );
});

test.each([
  ['after a minute of noise', { leadMs: 60_000 }],
  ['after a minute of digital silence', { leadMs: 60_000, snrDb: undefined }],
  ['that starts with the input', { leadMs: 20 }],
  ['that ends with the input', { tailMs: 0 }],
  ['at 5 WPM and 300 Hz', { wpm: 5, toneHz: 300 }],
  ['at 50 WPM and 1200 Hz', { wpm: 50, toneHz: 1200 }],
  ['with characters at 20 WPM and gaps at 8 WPM', { farnsworthWpm: 8 }],
  ['from a bug key', { key: 'bug', wpm: 28 }],
  ['behind a 250 Hz filter with AGC', NARROW_RECEIVER],
  [
    'beside hum 20 Hz away and 15 dB down',
    { carrier: { toneHz: 720, levelDb: -15 } },
  ],
])('copies an over %s', (_, changes) => {
  expect(decodeOver(changes)).toBe(OVER.text);
});

test.each(['TU', 'R', 'HI'])('copies %s alone at 30 WPM', (text) => {
  expect(decodeOver({ text, wpm: 30, leadMs: 5000, tailMs: 5000 })).toBe(text);
});

test.each([
  ['single letters', { text: 'A B C D E F' }],
  ['code groups with gaps at 5 WPM', { text: '1M23A 9IB0F', farnsworthWpm: 5 }],
])('keeps the spacing of %s', (_, changes) => {
  expect(decodeOver(changes)).toBe(changes.text);
});

test('silence alone commits the last word', () => {
  const { samples } = simulateSignal({ ...OVER, tailMs: 1500 });

  expect(formatWords(new LiveDecoder().process(samples))).toBe(OVER.text);
});

test.each([
  [
    '100 Hz away, 8 dB weaker and faster',
    { toneHz: 800, levelDb: -8, wpm: 28 },
  ],
  ['65 Hz away and stronger', { toneHz: 635, levelDb: 6 }],
  ['80 Hz away', { toneHz: 780 }],
  ['on the same tone', {}],
])('a reply %s is copied on its own line', (_, changes) => {
  const reply = { ...OVER, text: 'DE W9XYZ W9XYZ K', ...changes };
  const contact = simulateContact({
    overs: [OVER, reply, { ...OVER, text: 'W9XYZ 5NN' }],
    snrDb: 12,
  });

  expect(decodeText(contact.samples)).toBe(contact.text);
});

test('stays on its station when a weaker neighbour starts 150 Hz away', () => {
  const neighbor = {
    text: 'TEST DL1ABC DL1ABC TEST',
    wpm: 26,
    toneHz: 850,
    levelDb: -4,
    startMs: 2500,
  };

  expect(decodeOver({ interference: [neighbor] })).toBe(OVER.text);
});

test.each([
  ['a DC offset', (sample) => sample + 0.4],
  ['clipping', (sample) => clamp(20 * sample, -1, 1)],
  ['a level of -60 dBFS', (sample) => sample / 500],
  ['a few NaN samples', (sample, index) => (index % 9000 === 0 ? NaN : sample)],
])('%s gives the same text', (_, distortSample) => {
  expect(decodeText(simulateSignal(OVER).samples.map(distortSample))).toBe(
    OVER.text,
  );
});

test.each([
  [[44_100], 1024],
  [[48_000], 333],
  [[48_000, 44_100], 4800],
])(
  'input at %j Hz, one rate after the other, in buffers of %d gives the same text',
  (ratesHz, bufferLength) => {
    const decoder = new LiveDecoder();

    const words = ratesHz.flatMap((sampleRateHz, index) => {
      const { samples } = simulateSignal({ ...OVER, sampleRateHz });
      const part = splitIntoChunks(
        samples,
        Math.ceil(samples.length / ratesHz.length),
      )[index];
      const resampler = new Resampler(sampleRateHz);
      return splitIntoChunks(part, bufferLength).flatMap((buffer) =>
        decoder.process(resampler.process(buffer)),
      );
    });

    expect(formatWords([...words, ...decoder.flush()])).toBe(OVER.text);
  },
);
