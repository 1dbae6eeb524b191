import {
  correctAudio,
  type CorrectionOptions,
} from '@/core/autocorrect/correctAudio';
import type { SearchWeights } from '@/core/autocorrect/search/weights';
import type { DecodedWord } from '@/core/decoder/types';
import { SAMPLE_RATE_HZ } from '@/core/dsp/sampleRate';
import { type AudioSource, MemoryAudioSource } from '@/core/wav/AudioSource';
import type { InferenceModel } from '@/services/autocorrect/InferenceModel';

import { loadNodeModel } from './loadNodeModel';

/** Leaves the choice of text to the network, to measure its share. */
export const NETWORK_ONLY_WEIGHTS: SearchWeights = {
  symbol: 0,
  boundary: 0,
  elementBonus: 0,
  symbolBonus: 0,
  wordBonus: 0,
  minSymbolScore: 0,
  liveSymbol: 0,
  liveBoundaryBonus: 0,
  minLiveTransition: 0,
  newSymbol: 0,
  newWord: 0,
};

type NodeOptions = Omit<CorrectionOptions, 'runModel'>;

let modelPromise: Promise<InferenceModel> | undefined;

/** Runs Autocorrect under Node. */
export async function correctSource(
  audio: AudioSource,
  options?: NodeOptions,
): Promise<DecodedWord[]> {
  const model = await (modelPromise ??= loadNodeModel());
  return correctAudio(audio, {
    ...options,
    runModel: (input) => model.run(input),
  });
}

/** `samples` are at 8 kHz. */
export function correctSamples(
  samples: Float32Array,
  options?: NodeOptions,
): Promise<DecodedWord[]> {
  return correctSource(
    new MemoryAudioSource([samples], SAMPLE_RATE_HZ),
    options,
  );
}
