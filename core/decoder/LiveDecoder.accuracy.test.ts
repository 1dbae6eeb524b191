import { computeQuantile, computeSum } from '@/core/dsp/statistics';
import { countErrors } from '@/scripts/accuracy/scoreText';
import { CONDITION_NAMES, simulateClip } from '@/simulation/conditions';
import { decodeText, splitIntoChunks } from '@/test/decoderFixtures';

import { LiveDecoder } from './LiveDecoder';

const SEEDS = [1, 2, 3];

/** Three clips hold about 100 characters, so one error is 1 %. */
const DEFAULT_MAX_ERROR_PERCENT = 2;
const MAX_ERROR_PERCENTS = {
  clean: 0,
  slow: 0,
  fast: 0,
  farnsworth: 0,
  'noise-0db': 0,
  'noise-minus-12db': 4,
  'noise-minus-14db': 18,
  'hand-key-minus-14db': 25,
  'short-minus-12db': 10,
  'straight-key-minus-12db': 6,
  'drift-minus-12db': 6,
  'static-minus-12db': 6,
  'fading-minus-10db': 14,
  'erratic-key': 6,
  'ringing-filter': 16,
  whistled: 15,
  'fading-6db': 3,
  'fading-minus-3db': 8,
  'deep-fading-6db': 5,
  'flutter-6db': 6,
  'straight-key-fading-3db': 6,
  'static-crashes': 3,
  'room-echo': 3,
};

const isNoSignal = (conditionName) => conditionName.startsWith('no-signal');
const simulateClips = (conditionName) =>
  SEEDS.map((seed) =>
    simulateClip(conditionName, seed, { durationMs: 12_000 }),
  );

test.each(CONDITION_NAMES.filter((name) => !isNoSignal(name)))(
  'holds its error rate on %s',
  (conditionName) => {
    const clips = simulateClips(conditionName);

    const errorCount = computeSum(
      clips.map(({ text, samples }) => countErrors(text, decodeText(samples))),
    );

    const errorPercent =
      (100 * errorCount) / computeSum(clips.map(({ text }) => text.length));
    expect(errorPercent).toBeLessThanOrEqual(
      MAX_ERROR_PERCENTS[conditionName] ?? DEFAULT_MAX_ERROR_PERCENT,
    );
  },
);

test.each(CONDITION_NAMES.filter(isNoSignal))(
  'gives no text on %s',
  (conditionName) => {
    expect(
      simulateClips(conditionName).map(({ samples }) => decodeText(samples)),
    ).toEqual(['', '', '']);
  },
);

test.each([
  ['clean', 2000],
  ['noise-minus-9db', 2000],
  ['room-echo', 2500],
])(
  'commits half the words within 1 s on %s, and 95 %% within %d ms',
  (conditionName, maxLatencyMs) => {
    const latenciesMs = simulateClips(conditionName).flatMap(({ samples }) => {
      const decoder = new LiveDecoder();
      return splitIntoChunks(samples, 800).flatMap((chunk, index) =>
        decoder.process(chunk).map((word) => 100 * (index + 1) - word.endMs),
      );
    });

    expect(computeQuantile(latenciesMs, 0.5)).toBeLessThan(1000);
    expect(computeQuantile(latenciesMs, 0.95)).toBeLessThan(maxLatencyMs);
  },
);
