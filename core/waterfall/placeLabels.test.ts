import { placeLabels } from './placeLabels';

const getPositions = (anchors, rowCount) =>
  placeLabels(
    anchors.map((anchorX) => ({ anchorX, width: 40 })),
    300,
    rowCount,
  ).map(({ left, rowIndex }) => [left, rowIndex]);

test.each([
  ['a label is centred on its anchor', [100], [[80, 0]]],
  ['a label stays inside the edge', [295], [[260, 0]]],
  [
    'a label moves aside for its neighbour',
    [100, 130],
    [
      [80, 0],
      [120, 0],
    ],
  ],
  [
    'a label moves up if it would leave its anchor',
    [100, 110],
    [
      [80, 0],
      [90, 1],
    ],
  ],
  [
    'the last label is left out when the rows are full',
    [100, 110, 105],
    [
      [80, 0],
      [90, 1],
    ],
  ],
])('%s', (_name, anchors, expectedPositions) => {
  expect(getPositions(anchors, 2)).toEqual(expectedPositions);
});
