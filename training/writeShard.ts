import { closeSync, openSync, writeFileSync, writeSync } from 'node:fs';

import { BLOCK_MS, FRAMES_PER_BLOCK } from '@/core/autocorrect/blocks';
import {
  FEATURE_COUNT,
  FEATURE_LIMIT,
} from '@/core/autocorrect/frontEnd/features';
import { Random } from '@/simulation/Random';

import { augmentRecording, simulateExample } from './examples';
import type { RealAudio } from './readRealAudio';

const SHARD_DURATION_MS = 3_600_000;
const RECORDED_EXAMPLE_FRACTION = 0.18;
/** Features are stored as int8, which makes an hour 9 MB. */
const FEATURE_SCALE = 127 / FEATURE_LIMIT;

/** Writes one hour of examples to `basePath`.bin and `basePath`.json. */
export function writeShard(
  basePath: string,
  { bandNoises, recordings }: RealAudio,
  seed: number,
): void {
  const random = new Random(seed);
  const featureFile = openSync(`${basePath}.bin`, 'w');
  const quantized = new Int8Array(FRAMES_PER_BLOCK * FEATURE_COUNT);
  const examples = [];
  for (let durationMs = 0; durationMs < SHARD_DURATION_MS;) {
    const example =
      recordings.length > 0 && random.chance(RECORDED_EXAMPLE_FRACTION)
        ? augmentRecording(random.pick(recordings), random)
        : simulateExample(bandNoises, random);
    if (!example) continue;
    for (const { features } of example.blocks) {
      for (let index = 0; index < features.length; index++) {
        quantized[index] = Math.floor(features[index] * FEATURE_SCALE + 0.5);
      }
      writeSync(featureFile, quantized);
    }
    examples.push({ blockCount: example.blocks.length, edges: example.edges });
    durationMs += example.blocks.length * BLOCK_MS;
  }
  closeSync(featureFile);
  writeFileSync(
    `${basePath}.json`,
    JSON.stringify({
      featureCount: FEATURE_COUNT,
      featureScale: FEATURE_SCALE,
      examples,
    }),
  );
}
