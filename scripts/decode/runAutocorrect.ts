import type { SearchWeights } from '@/core/autocorrect/search/weights';
import type { AudioSource } from '@/core/wav/AudioSource';
import {
  correctSource,
  NETWORK_ONLY_WEIGHTS,
} from '@/scripts/autocorrect/correctSamples';

import { createDecodeResult, type DecodeResult } from './engines';

interface EngineOptions {
  includesStations?: boolean;
  weights?: SearchWeights;
}

export async function runAutocorrect(
  audio: AudioSource,
  { includesStations, weights }: EngineOptions = {},
): Promise<DecodeResult> {
  async function correctStations(includesAllStations: boolean) {
    const words = await correctSource(audio, { includesAllStations, weights });
    return createDecodeResult(
      words.map((word) => ({
        ...word,
        direction: 'rx',
        atMs: word.startMs,
        isSelected: true,
      })),
    );
  }

  const transcript = await correctStations(false);
  if (!includesStations) return transcript;
  return { ...transcript, stations: (await correctStations(true)).stations };
}

export function runNetwork(
  audio: AudioSource,
  options?: EngineOptions,
): Promise<DecodeResult> {
  return runAutocorrect(audio, { ...options, weights: NETWORK_ONLY_WEIGHTS });
}
