import { simulateNoise } from '@/simulation/simulateNoise';
import { simulateSignal } from '@/simulation/simulateSignal';
import { surveyBand } from '@/test/decoderFixtures';

import { ToneVerifier } from './ToneVerifier';

const CQ = {
  text: 'CQ CQ DE K1ABC',
  wpm: 20,
  toneHz: 700,
  leadMs: 1000,
  snrDb: 40,
};
const durationMs = 5000;

function createVerifier({ samples }) {
  const { band, survey } = surveyBand(samples.subarray(0, 8 * durationMs));
  return new ToneVerifier(band, survey, 0);
}

test('finds the first mark of a keyed tone', () => {
  const tone = createVerifier(simulateSignal(CQ)).verifyTone(700, []);

  expect(tone.firstFrame).toBeCloseTo(100, -1);
});

test.each([
  ['at -14 dB', { snrDb: -14 }],
  ['at 3 WPM', { wpm: 3 }],
  ['at 100 WPM', { wpm: 100, rampMs: 2 }],
  ['of one dit', { text: 'E' }],
])('accepts a signal %s', (_, settings) => {
  const verifier = createVerifier(simulateSignal({ ...CQ, ...settings }));

  expect(verifier.verifyTone(700, [])).not.toBeNull();
});

test.each([
  ['noise', simulateNoise({ durationMs })],
  [
    'a carrier',
    simulateNoise({ durationMs, carrier: { toneHz: 1400, levelDb: 0 } }),
  ],
  ['a harmonic', simulateSignal({ ...CQ, harmonicGains: [0.3] })],
  [
    'a sideband',
    simulateSignal({
      ...CQ,
      toneHz: 1275,
      wpm: 100,
      rampMs: 0.1,
      text: '55555 55555',
    }),
  ],
])('refuses %s', (_, signal) => {
  expect(createVerifier(signal).verifyTone(1400, [])).toBeNull();
});

test('refuses a tone with fewer marks than asked for', () => {
  const verifier = createVerifier(simulateSignal({ ...CQ, text: 'M' }));

  expect(verifier.verifyTone(700, [], 3)).toBeNull();
});

test.each([
  [
    'a teleprinter',
    true,
    simulateNoise({ durationMs, program: 'rtty', programToneHz: 700 }),
  ],
  [
    'two stations',
    false,
    simulateSignal({
      ...CQ,
      interference: [{ text: 'TEST G4XYZ', wpm: 24, toneHz: 870 }],
    }),
  ],
])('isFsk of %s is %s', (_, expected, signal) => {
  expect(createVerifier(signal).isFsk({ toneHz: 700 })).toBe(expected);
});
