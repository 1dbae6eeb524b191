import { LiveDecoder } from '@/core/decoder/LiveDecoder';
import { simulateScene } from '@/simulation/simulateScene';

import { addRow, MAX_ROW_COUNT, TILE_ROW_COUNT } from './waterfall';

const addRows = (count, tiles = []) =>
  Array.from({ length: count }, () => Float32Array.of(0, 1)).reduce(
    addRow,
    tiles,
  );

test('a run of equal cells is one line in the path of its shade', () => {
  const [{ paths }] = addRow([], Float32Array.of(0.15, 0, 1, 1));
  expect(paths).toEqual(['M0 7h1', '', '', '', '', 'M2 7h2']);
});

test('a new row leaves the full tiles unchanged', () => {
  const tiles = addRows(TILE_ROW_COUNT);
  expect(addRows(1, tiles)[1]).toBe(tiles[0]);
});

test('only the tiles that the tall waterfall shows are kept', () => {
  expect(addRows(3 * MAX_ROW_COUNT)).toHaveLength(
    MAX_ROW_COUNT / TILE_ROW_COUNT + 1,
  );
});

test('two tones 45 Hz apart have a darker cell between them', () => {
  const decoder = new LiveDecoder();
  const { samples } = simulateScene({
    overs: [700, 745].map((toneHz) => ({
      text: 'T',
      wpm: 5,
      toneHz,
      startMs: 1000,
    })),
    snrDb: 10,
  });
  decoder.process(samples.subarray(0, 10_400));
  decoder.readSpectrum();
  decoder.process(samples.subarray(10_400, 11_200));
  const [{ paths }] = addRow([], decoder.readSpectrum());
  expect(paths.findLast(Boolean).match(/M/g)).toHaveLength(2);
});
