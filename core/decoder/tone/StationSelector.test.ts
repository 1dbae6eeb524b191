import { StationSelector } from './StationSelector';

const OWN_PEAK = { toneHz: 700, power: 1 };
const STATION = { ...OWN_PEAK, hasCopied: true, idleFrames: 0 };
const WEAK_PEAK = { toneHz: 850, power: 0.2 };
const STRONG_PEAK = { toneHz: 500, power: 5 };

/** Returns a selector that has seen `peaks` for four seconds. */
function createSelectorAfter(peaks) {
  const selector = new StationSelector();
  for (let block = 0; block < 40; block++) selector.selectPeak(peaks, STATION);
  return selector;
}

test('starts on the strongest peak', () => {
  expect(new StationSelector().selectPeak([STRONG_PEAK, OWN_PEAK], null)).toBe(
    STRONG_PEAK,
  );
});

test.each([
  ['follows a reply after the over', [], 150, WEAK_PEAK],
  ['waits for the end of the over', [], 50, undefined],
  ['does not take a neighbour for a reply', [WEAK_PEAK], 150, undefined],
  ['follows the neighbour after a long silence', [WEAK_PEAK], 800, WEAK_PEAK],
])('%s', (_, otherPeaksDuringOver, idleFrames, expected) => {
  const selector = createSelectorAfter([OWN_PEAK, ...otherPeaksDuringOver]);

  expect(
    selector.selectPeak([OWN_PEAK, WEAK_PEAK], { ...STATION, idleFrames }),
  ).toBe(expected);
});

test.each([
  ['stays through a short call by a stronger station', [], undefined],
  [
    'gives way to a stronger station that keeps sending',
    [STRONG_PEAK],
    STRONG_PEAK,
  ],
])('%s', (_, earlierPeaks, expected) => {
  const selector = createSelectorAfter([...earlierPeaks, OWN_PEAK]);

  expect(selector.selectPeak([STRONG_PEAK, OWN_PEAK], STATION)).toBe(expected);
});

test('does not return to a strong tone that gave no text', () => {
  const selector = new StationSelector();
  const peaks = [STRONG_PEAK, OWN_PEAK];

  expect(
    selector.selectPeak(peaks, {
      ...STRONG_PEAK,
      hasCopied: false,
      idleFrames: 800,
    }),
  ).toBe(OWN_PEAK);
  expect(
    selector.selectPeak(peaks, {
      ...STATION,
      hasCopied: false,
      idleFrames: 100,
    }),
  ).toBeUndefined();
});

test('after several changes without text, waits for a peak that stays', () => {
  const selector = new StationSelector();
  for (const toneHz of [400, 500, 600]) {
    selector.selectPeak([{ toneHz, power: 1 }], null);
  }

  const selections = Array.from({ length: 20 }, () =>
    selector.selectPeak([OWN_PEAK], null),
  );

  expect(selections.indexOf(OWN_PEAK)).toBe(19);
});
