import { countPeerErrors } from './matchStations';

const REFERENCE = {
  text: '',
  stations: [{ toneHz: 700, text: 'CQ DE K1ABC' }],
};

test.each([
  [
    'joins the texts within 20 Hz',
    [
      [700, 'CQ DE'],
      [715, 'K1ABC'],
    ],
    0,
  ],
  [
    'counts every character of a ghost',
    [
      [700, 'CQ DE K1ABC'],
      [1400, 'CQ'],
    ],
    2,
  ],
  ['counts every character of a missed station', [], 11],
])('%s', (_, stations, expected) => {
  const decoded = stations.map(([toneHz, text]) => ({ toneHz, text }));

  expect(countPeerErrors(REFERENCE, decoded)).toBe(expected);
});
