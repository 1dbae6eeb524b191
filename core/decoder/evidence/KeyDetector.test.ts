import { createBaseband, keyFrames } from '@/test/decoderFixtures';

import { KeyDetector } from './KeyDetector';

const KEY = keyFrames({ text: 'CQ DE K1ABC', wpm: 20 }, { tailMs: 1000 });

const SOURCE = { getToneHz: () => 705, measureBurstPower: () => 0 };
const EDGE_FRAMES = KEY.flatMap((key, frame) =>
  frame > 0 && key !== KEY[frame - 1] ? [frame - 0.5] : [],
);

function detectEdges(amplitudes, noisePower, manualThreshold = null) {
  const detector = new KeyDetector(
    SOURCE,
    createBaseband(amplitudes, { noisePower, phaseStep: 0.4 }),
  );
  const steps = [];
  while (detector.hasBlock(true))
    steps.push(...detector.detectBlock(manualThreshold));
  return steps.flatMap(({ edge }) => (edge?.weight > 1 ? [edge] : []));
}

const countMissedEdges = (edges, toleranceFrames) =>
  EDGE_FRAMES.filter((frame) =>
    edges.every((edge) => Math.abs(edge.frame - frame) > toleranceFrames),
  ).length;

test.each([
  ['a clean signal', () => 1, 0],
  ['a signal at -100 dBFS', () => 1e-5, 1e-12],
  ['a fade of 20 dB', (frame) => 10 ** (-frame / KEY.length), 1e-4],
])('follows the key through %s', (_, getAmplitude, noisePower) => {
  const amplitudes = KEY.map((key, frame) => key * getAmplitude(frame));

  const edges = detectEdges(amplitudes, noisePower);

  expect(edges.filter(({ isRise }) => isRise)).toHaveLength(
    EDGE_FRAMES.length / 2,
  );
  expect(countMissedEdges(edges, 1)).toBe(0);
});

test('finds 90 % of the edges where one frame alone would be wrong in 30 %', () => {
  expect(countMissedEdges(detectEdges(KEY, 0.6), 3)).toBeLessThan(
    0.1 * EDGE_FRAMES.length,
  );
});

test('a manual threshold decides between gap and mark', () => {
  expect(countMissedEdges(detectEdges(KEY, 0, 0.7), 1)).toBe(0);
  expect(detectEdges(KEY, 0, 1.3).filter(({ isRise }) => isRise)).toEqual([]);
});

test('waits longer for a weak signal than for a strong one', () => {
  const hasBlock = (noisePower) =>
    new KeyDetector(
      SOURCE,
      createBaseband(KEY.slice(0, 100), { noisePower }),
    ).hasBlock(false);

  expect([hasBlock(0.01), hasBlock(1)]).toEqual([true, false]);
});
