import { writeFileSync } from 'node:fs';

import {
  FEATURE_COUNT,
  FEATURE_LIMIT,
} from '@/core/autocorrect/frontEnd/features';
import { BLOCK_FRAME_COUNT } from '@/core/autocorrect/timeScale';
import { Random } from '@/simulation/Random';

import { augmentRecording, simulateExample } from './examples';
import type { RealAudio } from './readRealAudio';

/** One hour at 20 WPM. */
const SHARD_BLOCK_COUNT = 7500;
const RECORDED_EXAMPLE_FRACTION = 0.15;
/** Features are stored as int8, which makes a shard 8 MB. */
const FEATURE_SCALE = 127 / FEATURE_LIMIT;

function quantizeFeatures(features: Float32Array): Uint8Array {
  const quantized = new Int8Array(features.length);
  for (let index = 0; index < features.length; index++) {
    quantized[index] = Math.floor(features[index] * FEATURE_SCALE + 0.5);
  }
  return new Uint8Array(quantized.buffer);
}

/** Writes about an hour of examples to `basePath`.bin and `basePath`.json. */
export function writeShard(
  basePath: string,
  { bandNoises, recordings }: RealAudio,
  seed: number,
): void {
  const random = new Random(seed);
  const featureBytes = [];
  const examples = [];
  for (let totalBlockCount = 0; totalBlockCount < SHARD_BLOCK_COUNT;) {
    const { features, edges } =
      recordings.length > 0 && random.chance(RECORDED_EXAMPLE_FRACTION)
        ? augmentRecording(random.pick(recordings), random)
        : simulateExample(bandNoises, random);
    const blockCount = features.length / (BLOCK_FRAME_COUNT * FEATURE_COUNT);
    featureBytes.push(quantizeFeatures(features));
    examples.push({ blockCount, edges });
    totalBlockCount += blockCount;
  }
  writeFileSync(`${basePath}.bin`, Buffer.concat(featureBytes));
  writeFileSync(
    `${basePath}.json`,
    JSON.stringify({
      featureCount: FEATURE_COUNT,
      featureScale: FEATURE_SCALE,
      examples,
    }),
  );
}
