import {
  addRow,
  convertFractionToTone,
  convertToneToFraction,
  getLayerPath,
  LAYER_THRESHOLDS,
  ROW_COUNT,
} from './waterfall';

/** Interprets path data, and returns each line as [row, first bin, bin count]. */
function readLines(path) {
  const lines = [];
  let [x, y] = [0, 0];
  for (const [, command, first, second = 0] of path.matchAll(
    /([mh])(-?\d+)(?: (\d+))?/g,
  )) {
    if (command === 'h') {
      lines.push([y, x, Number(first)]);
    }
    x += Number(first);
    y += Number(second);
  }
  return lines;
}

const createRows = (spectra) =>
  spectra.reduce((rows, values) => addRow(rows, Float32Array.from(values)), []);

test('each run of bins is one line, with the newest row on top', () => {
  const rows = createRows([
    [1, 1, 0, 1],
    [0, 0, 0, 0],
    [0, 1, 1, 0],
  ]);
  expect(readLines(getLayerPath(rows, 0))).toEqual([
    [0, 1, 2],
    [2, 0, 2],
    [2, 3, 1],
  ]);
});

test('the brightest layer leaves weak bins out', () => {
  const path = getLayerPath(
    createRows([[0.3, 1, 0.3]]),
    LAYER_THRESHOLDS.length - 1,
  );
  expect(readLines(path)).toEqual([[0, 1, 1]]);
});

test('the oldest row is dropped', () => {
  expect(createRows(Array(ROW_COUNT + 5).fill([1]))).toHaveLength(ROW_COUNT);
});

test.each([300, 712, 1200])(
  'a tap at the marker of %d Hz selects that tone',
  (toneHz) => {
    expect(convertFractionToTone(convertToneToFraction(toneHz))).toBe(toneHz);
  },
);

test('a tap at an edge stays inside the band', () => {
  expect([0, 1].map(convertFractionToTone)).toEqual([300, 1200]);
});
