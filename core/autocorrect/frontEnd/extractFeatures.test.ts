import { BLOCK_MS } from '@/core/autocorrect/blocks';
import { MemoryAudioSource } from '@/core/wav/AudioSource';
import { simulateSignal } from '@/simulation/simulateSignal';

import { extractFeatures } from './extractFeatures';

const STATION = {
  text: 'CQ CQ DE K1ABC K1ABC',
  wpm: 20,
  toneHz: 703.3,
  snrDb: 10,
};

function extractBlocks(chunks) {
  return [...extractFeatures(chunks)].filter(Boolean);
}

function measureMaxDifference(first, second) {
  return Math.max(
    ...first.map(({ features }, block) =>
      Math.max(
        ...features.map((value, index) =>
          Math.abs(value - second[block].features[index]),
        ),
      ),
    ),
  );
}

test.each([
  ['at -12 dB', { snrDb: -12 }],
  ['while it drifts', { driftHzPerS: 2 }],
  ['beside a stronger carrier', { carrier: { toneHz: 850, levelDb: 10 } }],
  [
    'through its gaps beside a weaker station',
    {
      farnsworthWpm: 10,
      interference: [
        { text: 'TEST G4XYZ '.repeat(6), wpm: 25, toneHz: 850, levelDb: -6 },
      ],
    },
  ],
])('the tone is tracked within 1 Hz %s', (_, options) => {
  const { samples, words } = simulateSignal({ ...STATION, ...options });
  const blocks = extractBlocks([samples]);

  const errorsHz = words.map(({ startMs, endMs }) => {
    const middleMs = (startMs + endMs) / 2;
    const elapsedS = (middleMs - words[0].startMs) / 1000;
    const expectedHz = STATION.toneHz + (options.driftHzPerS ?? 0) * elapsedS;
    return Math.abs(
      blocks[Math.floor(middleMs / BLOCK_MS)].toneHz - expectedHz,
    );
  });
  expect(Math.max(...errorsHz)).toBeLessThan(1);
});

test('the features do not depend on the length of the chunks', () => {
  const { samples, sampleRateHz } = simulateSignal(STATION);
  const chunks = new MemoryAudioSource([samples], sampleRateHz).readChunks(37);

  expect(
    measureMaxDifference(extractBlocks([samples]), extractBlocks(chunks)),
  ).toBe(0);
});

test('the features do not depend on the gain', () => {
  const { samples } = simulateSignal(STATION);
  const quiet = samples.map((sample) => sample / 100);

  expect(
    measureMaxDifference(extractBlocks([samples]), extractBlocks([quiet])),
  ).toBeLessThan(0.01);
});
