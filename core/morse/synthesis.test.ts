import fc from 'fast-check';

import {
  measureEnvelope,
  measureMarks,
  measureToneHz,
} from '@/test/measureMarks';

import { createKeying } from './keying';
import { createToneSource } from './synthesis';

function createSource(
  text,
  { wpm = 20, toneHz = 700, level = 1, sampleRateHz = 48_000 } = {},
) {
  return createToneSource(createKeying(text, { wpm }).marks, {
    toneHz,
    level,
    sampleRateHz,
  });
}

function renderText(text, options) {
  const source = createSource(text, options);
  return source.renderSamples(0, source.sampleCount);
}

test.each([
  { wpm: 5, toneHz: 400, sampleRateHz: 48_000 },
  { wpm: 13, toneHz: 650, sampleRateHz: 44_100 },
  { wpm: 20, toneHz: 700, sampleRateHz: 48_000 },
  { wpm: 40, toneHz: 1000, sampleRateHz: 16_000 },
])(
  'at half amplitude a dit of $wpm WPM at $sampleRateHz Hz is exact to the sample',
  (options) => {
    const { wpm, toneHz, sampleRateHz } = options;
    const [mark] = measureMarks(renderText('E', options), sampleRateHz, toneHz);
    expect(Math.abs(mark.durationMs - 1200 / wpm)).toBeLessThan(
      1001 / sampleRateHz,
    );
  },
);

test('the last mark of 500 characters has not drifted by a sample', () => {
  const sampleRateHz = 44_100;
  const source = createSource(`${'PARIS '.repeat(83)}EE`, {
    wpm: 7,
    sampleRateHz,
  });
  const startIndex = source.sampleCount - sampleRateHz / 2;
  const [mark] = measureMarks(
    source.renderSamples(startIndex, sampleRateHz / 2),
    sampleRateHz,
  );

  const halfRampS = 0.0025;
  const expectedStartS = ((83 * 50 + 4) * 1.2) / 7 + halfRampS;
  const errorS =
    startIndex / sampleRateHz + mark.startMs / 1000 - expectedStartS;
  expect(Math.abs(errorS)).toBeLessThan(1.001 / sampleRateHz);
});

test.each([1, 2, 2.5, 4, 5])(
  '%d ms from either edge the gain is that of a 5 ms raised cosine',
  (offsetMs) => {
    const envelope = measureEnvelope(
      renderText('E', { toneHz: 1000 }),
      48_000,
      1000,
    );
    const expectedGain = Math.sin((Math.PI * offsetMs) / 10) ** 2;
    expect(envelope[48 * offsetMs]).toBeCloseTo(expectedGain, 2);
    expect(envelope[48 * (65 - offsetMs)]).toBeCloseTo(expectedGain, 2);
  },
);

test.each([400, 735, 1000])('the tone is %i Hz', (toneHz) => {
  expect(measureToneHz(renderText('T', { toneHz }), 48_000)).toBeCloseTo(
    toneHz,
    0,
  );
});

test('the level is the peak amplitude', () => {
  expect(Math.max(...renderText('E', { level: 0.25 }))).toBeCloseTo(0.25, 3);
});

test('any chunk equals the same range of the whole waveform', () => {
  const source = createSource('CQ 5', { wpm: 37, sampleRateHz: 8000 });
  const waveform = source.renderSamples(0, source.sampleCount + 1000);
  fc.assert(
    fc.property(
      fc.nat(source.sampleCount),
      fc.integer({ min: 1, max: 1000 }),
      (startIndex, sampleCount) =>
        source
          .renderSamples(startIndex, sampleCount)
          .every(
            (sample, index) =>
              Math.abs(sample - waveform[startIndex + index]) < 1e-6,
          ),
    ),
    { seed: 1, numRuns: 500 },
  );
});
