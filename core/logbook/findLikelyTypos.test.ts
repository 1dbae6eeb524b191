import { createDetails } from '@/test/logbookFixtures';

import { findLikelyTypos } from './findLikelyTypos';

const NOW_MS = Date.parse('2027-01-08T01:30Z');

test.each([
  [{ qsoDateUtc: '20720108' }, '8 Jan 2072 01:30 UTC is in the future'],
  [{ timeOnUtc: '0230' }, 'is in the future'],
  [{ callsign: 'KIABC' }, 'KIABC does not look like a call sign'],
  [{ callsign: 'EA8/KOABC' }, 'does not look like a call sign'],
  [{ callsign: 'K1AB0' }, 'does not look like a call sign'],
])('questions %o', (overrides, expected) => {
  expect(findLikelyTypos(createDetails(overrides), null, NOW_MS)).toEqual([
    expect.stringContaining(expected),
  ]);
});

test.each(['3DA0RU', 'DL2025WWA', 'EA8/G4ABC/P', 'K3Y/9', 'S51A', '4U1UN'])(
  'does not question %s',
  (callsign) => {
    expect(findLikelyTypos(createDetails({ callsign }), null, NOW_MS)).toEqual(
      [],
    );
  },
);

test('does not question what was saved before', () => {
  const saved = createDetails({ callsign: 'RAEM', qsoDateUtc: '20720108' });
  expect(findLikelyTypos({ ...saved, name: 'Ernst' }, saved, NOW_MS)).toEqual(
    [],
  );
});
