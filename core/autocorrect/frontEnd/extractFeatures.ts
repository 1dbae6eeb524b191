import { BLOCK_LENGTH } from '@/core/autocorrect/blocks';
import type { Stage } from '@/core/autocorrect/stage';

import { createBasebandStage } from './baseband';
import { createFeatureStage, type FeatureBlock } from './features';
import { createFineTuningStage } from './fineTuning';
import { createSpectrogramStage } from './spectrogram';
import { createToneScoreStage } from './toneScores';
import { createToneTrackStage, type GetToneHint } from './toneTrack';

function createFrontEnd(
  getToneHint?: GetToneHint,
): Stage<Float32Array, FeatureBlock> {
  const computeSpectrogram = createSpectrogramStage();
  const scoreTones = createToneScoreStage();
  const trackTone = createToneTrackStage(getToneHint);
  const refineTone = createFineTuningStage();
  const mixToBaseband = createBasebandStage();
  const computeFeatures = createFeatureStage();
  return (samples) => {
    const tracked = trackTone(scoreTones(computeSpectrogram(samples)));
    return computeFeatures(mixToBaseband(refineTone(tracked)));
  };
}

/**
 * Turns 8 kHz `chunks` of any length into the network's input. An iteration
 * handles at most one chunk and one block, and yields null if none is ready.
 */
export function* extractFeatures(
  chunks: Iterable<Float32Array>,
  getToneHint?: GetToneHint,
): Generator<FeatureBlock | null> {
  const runStages = createFrontEnd(getToneHint);
  let pendingCount = 0;
  const processBlock = (input: Float32Array | null) => {
    const output = runStages(input);
    pendingCount += (input ? 1 : 0) - (output ? 1 : 0);
    return output;
  };

  let samples = new Float32Array(BLOCK_LENGTH);
  let length = 0;
  for (let chunk of chunks) {
    while (length + chunk.length >= BLOCK_LENGTH) {
      samples.set(chunk.subarray(0, BLOCK_LENGTH - length), length);
      chunk = chunk.subarray(BLOCK_LENGTH - length);
      yield processBlock(samples);
      samples = new Float32Array(BLOCK_LENGTH);
      length = 0;
    }
    samples.set(chunk, length);
    length += chunk.length;
    yield null;
  }
  if (length > 0) yield processBlock(samples);
  while (pendingCount > 0) yield processBlock(null);
}
