import { createBaseband, keyFrames } from '@/test/decoderFixtures';

import { BasebandSelector } from './BasebandSelector';

/** Detects 1.5 s of `amplitudes`, while the search reports `wpm`. */
function selectsWideBaseband(amplitudes, noisePower, wpm) {
  const selector = new BasebandSelector({
    baseband: createBaseband(amplitudes, { noisePower }),
    getToneHz: () => 700,
    measureBurstPower: () => 0,
    extendWideBaseband: () => {},
    hasNeighbor: () => false,
  });
  selector.hasText = wpm !== null;
  for (let block = 0; block < 15 && !selector.wideBaseband; block++) {
    selector.detector.detectBlock(null);
    selector.switchBaseband(wpm, (earliestFrame) => earliestFrame);
  }
  return selector.wideBaseband !== null;
}

test.each([
  ['keying that reads as 60 WPM', 60, 0.001, 60, true],
  ['keying too fast to be read', 100, 0.001, null, true],
  ['keying at 25 WPM', 25, 0.001, 25, false],
  ['noise', 25, 100, null, false],
])(
  'chooses the baseband for %s',
  (_, wpm, noisePower, readWpm, expectsWide) => {
    const key = keyFrames({ text: 'CQ DE K1ABC', wpm });

    expect(selectsWideBaseband(key, noisePower, readWpm)).toBe(expectsWide);
  },
);
