import { correctAudio } from '@/core/autocorrect/correctAudio';
import type { SearchWeights } from '@/core/autocorrect/search/weights';
import type { DecodedWord } from '@/core/decoder/types';
import type { InferenceModel } from '@/services/autocorrect/InferenceModel';

import { loadNodeModel } from './loadNodeModel';

/** Leaves the choice of text to the network, to measure its share. */
export const NETWORK_ONLY_WEIGHTS: SearchWeights = {
  symbol: 0,
  boundary: 0,
  elementBonus: 0,
  symbolBonus: 0,
  wordBonus: 0,
  clearLanguageScale: 0,
  liveSymbol: 0,
  liveBoundaryBonus: 0,
  repetitionBonus: 0,
};

let modelPromise: Promise<InferenceModel> | undefined;

/** Runs Autocorrect on 8 kHz `samples` under Node. */
export async function correctSamples(
  samples: Float32Array,
  weights?: SearchWeights,
): Promise<DecodedWord[]> {
  const model = await (modelPromise ??= loadNodeModel());
  const words: DecodedWord[] = [];
  await correctAudio([samples], {
    runModel: (input) => model.run(input),
    onWord: (word) => words.push(word),
    weights,
  });
  return words;
}
