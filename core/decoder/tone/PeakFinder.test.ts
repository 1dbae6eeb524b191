import { simulateNoise } from '@/simulation/simulateNoise';
import { simulateSignal } from '@/simulation/simulateSignal';
import { fillBand } from '@/test/decoderFixtures';

import { BandHistory } from './BandHistory';
import { PeakFinder } from './PeakFinder';

const OVER = { text: 'CQ CQ', wpm: 20, toneHz: 700, snrDb: 0, tailMs: 0 };

function findFinalTones({ samples }) {
  const band = new BandHistory();
  const finder = new PeakFinder(band);
  let peaks;
  fillBand(samples, band, () => (peaks = finder.findPeaks()));
  return peaks.map((peak) => peak.toneHz);
}

test.each([300, 612, 1200])(
  'locates a tone at %d Hz between the bins',
  (toneHz) => {
    expect(findFinalTones(simulateSignal({ ...OVER, toneHz }))).toEqual([
      expect.closeTo(toneHz, -1),
    ]);
  },
);

test('finds a tone at -12 dB', () => {
  expect(findFinalTones(simulateSignal({ ...OVER, snrDb: -12 }))).toHaveLength(
    1,
  );
});

test('ignores a steady carrier that is stronger than the keyed tone', () => {
  const signal = simulateSignal({
    ...OVER,
    carrier: { toneHz: 900, levelDb: 15 },
  });

  expect(findFinalTones(signal)).toEqual([expect.closeTo(700, -1)]);
});

test('the passband of a narrow filter is no peak', () => {
  const noise = simulateNoise({
    durationMs: 4000,
    filter: { centerHz: 700, bandwidthHz: 250 },
  });

  expect(findFinalTones(noise)).toEqual([]);
});
