import { runTaskSync } from '@/core/autocorrect/task';
import { simulateSignal } from '@/simulation/simulateSignal';
import { measureMaxDifference } from '@/test/autocorrectFixtures';
import { createFixedTuning } from '@/training/fixedTuning';

import { extractFeatures } from './extractFeatures';
import { FEATURE_COUNT } from './features';

const STATION = {
  text: 'CQ K1ABC',
  wpm: 20,
  toneHz: 700,
  leadMs: 0,
  tailMs: 0,
};

function extractAtSpeed(samples, wpm) {
  return runTaskSync(
    extractFeatures(samples, createFixedTuning(700, 1200 / wpm)),
  );
}

function selectFeature(features, feature) {
  return features.filter((_, index) => index % FEATURE_COUNT === feature);
}

test('the features do not depend on the gain', () => {
  const { samples } = simulateSignal({ ...STATION, snrDb: 10 });
  const quiet = samples.map((sample) => sample / 100);

  expect(
    measureMaxDifference(
      extractAtSpeed(samples, 20),
      extractAtSpeed(quiet, 20),
    ),
  ).toBeLessThan(0.01);
});

test('the envelope does not depend on the speed', () => {
  const [slow, fast] = [10, 70].map((wpm) =>
    selectFeature(
      extractAtSpeed(
        simulateSignal({ ...STATION, wpm, rampMs: 1 }).samples,
        wpm,
      ),
      0,
    ),
  );

  expect(measureMaxDifference(slow, fast)).toBeLessThan(0.15);
});

test('each of FEATURE_COUNT features is written', () => {
  const { samples } = simulateSignal({ ...STATION, driftHzPerS: 1 });

  const features = extractAtSpeed(samples, 5);

  for (let feature = 0; feature < FEATURE_COUNT; feature++) {
    expect(selectFeature(features, feature).some(Boolean)).toBe(true);
  }
});

test('digital silence gives finite features', () => {
  expect(
    extractAtSpeed(new Float32Array(9000), 20).every(Number.isFinite),
  ).toBe(true);
});
