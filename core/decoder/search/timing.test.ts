import { DAH, DIT, ELEMENT_GAP, WORD_GAP } from './segmentKinds';
import { updateTiming } from './timing';
import { estimateWpm, TIMING_PRIORS } from './timingPriors';

function observeSegments(
  segments,
  repeatCount,
  timing = TIMING_PRIORS[0].timing,
) {
  return new Array(repeatCount)
    .fill(segments)
    .flat()
    .reduce(
      (estimate, [kind, frameCount]) =>
        updateTiming(estimate, kind, {
          frame: estimate.edgeFrame + frameCount,
          variance: 0.06,
        }),
      timing,
    );
}

const ELEMENTS_AT_12_WPM = [
  [DIT, 10],
  [ELEMENT_GAP, 10],
  [DAH, 30],
];

test('one character gives the speed, and with it the word gap', () => {
  const timing = observeSegments(ELEMENTS_AT_12_WPM, 1);

  expect(estimateWpm(timing)).toBeCloseTo(12, 0);
  expect(Math.exp(timing.means[WORD_GAP])).toBeCloseTo(70, -1);
});

test('a heavy weight does not change the speed', () => {
  expect(
    estimateWpm(
      observeSegments(
        [
          [DIT, 13],
          [ELEMENT_GAP, 7],
        ],
        10,
      ),
    ),
  ).toBeCloseTo(12, 0);
});

test('one overlong dah hardly moves a settled estimate', () => {
  const timing = observeSegments(
    [[DAH, 90]],
    1,
    observeSegments(ELEMENTS_AT_12_WPM, 10),
  );

  expect(Math.exp(timing.means[DAH])).toBeCloseTo(30, 0);
});

test('uneven sending raises the jitter', () => {
  const even = observeSegments(
    [
      [DIT, 10],
      [DIT, 10],
    ],
    30,
  );
  const uneven = observeSegments(
    [
      [DIT, 8],
      [DIT, 12],
    ],
    30,
  );

  expect(uneven.jitters[DIT]).toBeGreaterThan(10 * even.jitters[DIT]);
});

test('exact keying moves an uncertain edge to its expected time', () => {
  const timing = observeSegments(ELEMENTS_AT_12_WPM, 10);

  const { edgeFrame } = updateTiming(timing, ELEMENT_GAP, {
    frame: timing.edgeFrame + 12,
    variance: 3,
  });

  expect(edgeFrame - timing.edgeFrame).toBeCloseTo(10, 0);
});
