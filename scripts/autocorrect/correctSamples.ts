import { correctAudio } from '@/core/autocorrect/correctAudio';
import type { SearchWeights } from '@/core/autocorrect/search/weights';
import type { DecodedWord } from '@/core/decoder/types';
import type { InferenceModel } from '@/services/autocorrect/InferenceModel';

import { loadNodeModel } from './loadNodeModel';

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
