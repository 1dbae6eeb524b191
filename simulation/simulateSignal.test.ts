import { simulateContact } from './simulateContact';
import { simulateSignal } from './simulateSignal';

const STATION = { text: 'PARIS PARIS', wpm: 20, toneHz: 700 };

function measurePower({ samples, sampleRateHz }, startMs, endMs) {
  const part = samples.subarray(
    (startMs * sampleRateHz) / 1000,
    (endMs * sampleRateHz) / 1000,
  );
  return part.reduce((sum, sample) => sum + sample * sample, 0) / part.length;
}

test('the same seed gives the same samples, and another seed does not', () => {
  const simulate = (seed) =>
    simulateSignal({ ...STATION, text: 'E', snrDb: 0, seed }).samples;

  expect(simulate(7)).toEqual(simulate(7));
  expect(simulate(7)[0]).not.toBe(simulate(8)[0]);
});

test.each([
  [{ wpm: 20 }, 3000],
  [{ wpm: 20, weightUnits: 0.3 }, 3000],
  [{ wpm: 20, farnsworthWpm: 8 }, 7500],
])('PARIS keyed with %j repeats every %d ms', (keying, expectedMs) => {
  const { words } = simulateSignal({ ...STATION, ...keying });

  expect(words[1].startMs - words[0].startMs).toBeCloseTo(expectedMs);
});

test.each([8000, 48000])('snrDb refers to 2500 Hz at %d Hz', (sampleRateHz) => {
  const signal = simulateSignal({
    ...STATION,
    text: 'T',
    wpm: 3,
    snrDb: 6,
    leadMs: 2000,
    sampleRateHz,
  });

  const noisePower = measurePower(signal, 0, 1900);
  const tonePower = measurePower(signal, 2050, 3150) - noisePower;
  const snr = tonePower / ((noisePower * 2500) / (sampleRateHz / 2));
  expect(10 * Math.log10(snr)).toBeCloseTo(6, 0);
});

test('a room prolongs a mark', () => {
  const room = { reverberationTimeS: 0.5, directToReverberantDb: 0 };
  const dry = simulateSignal({ ...STATION, text: 'E' });
  const echoed = simulateSignal({ ...STATION, text: 'E', room });

  expect(measurePower(dry, 580, 640)).toBe(0);
  expect(measurePower(echoed, 0, 480)).toBeCloseTo(0, 10);
  expect(measurePower(echoed, 580, 640)).toBeGreaterThan(1e-3);
});

test('a narrow filter suppresses a station outside its passband', () => {
  const signal = simulateContact({
    overs: [700, 1100].map((toneHz) => ({ text: 'T', wpm: 10, toneHz })),
    filter: { centerHz: 700, bandwidthHz: 250 },
  });

  const [inside, outside] = signal.words.map(({ startMs, endMs }) =>
    measurePower(signal, startMs, endMs),
  );
  expect(outside / inside).toBeLessThan(1e-3);
});

test('a symbol without a Morse pattern is rejected', () => {
  expect(() => simulateSignal({ ...STATION, text: 'A#' })).toThrow('"#"');
});

test('letters in angle brackets are keyed as one pattern', () => {
  const { text, words } = simulateSignal({ ...STATION, text: 'A<OO> <SS>' });

  expect(text).toBe('A* <HH>');
  expect(words[0].characters[1].pattern).toBe('------');
});

test('decayMs lowers the end of a mark, and releaseMs prolongs it', () => {
  const dah = { ...STATION, text: 'T', wpm: 10 };
  const decaying = simulateSignal({ ...dah, decayMs: 100 });
  const released = simulateSignal({ ...dah, releaseMs: 30 });

  expect(
    measurePower(decaying, 710, 730) / measurePower(decaying, 610, 630),
  ).toBeCloseTo(Math.exp(-2));
  expect(measurePower(released, 880, 900)).toBeGreaterThan(0.01);
});

test.each([
  ['a harmonic', { harmonicGains: [0, 1] }, 2100],
  ['a glide', { glide: { startMs: 0, durationMs: 100, offsetHz: 300 } }, 1000],
])('%s moves power to its frequency', (_, settings, centerHz) => {
  const filter = { centerHz, bandwidthHz: 50 };
  const dah = { ...STATION, text: 'T', wpm: 3, snrDb: 20, filter };
  const signal = simulateSignal({ ...dah, ...settings });

  expect(
    measurePower(signal, 900, 1600) / measurePower(signal, 0, 450),
  ).toBeGreaterThan(1000);
});
