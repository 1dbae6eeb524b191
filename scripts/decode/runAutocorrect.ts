import { computeMean } from '@/core/dsp/statistics';
import type { SearchWeights } from '@/core/autocorrect/search/weights';
import { detectCallsigns } from '@/core/callsign/detectCallsigns';
import { Resampler } from '@/core/dsp/Resampler';
import { formatTranscript } from '@/core/transcript/text';
import type { AudioSource } from '@/core/wav/AudioSource';
import {
  correctSamples,
  NETWORK_ONLY_WEIGHTS,
} from '@/scripts/autocorrect/correctSamples';

import type { DecodeResult } from './engines';

export async function runAutocorrect(
  audio: AudioSource,
  weights?: SearchWeights,
): Promise<DecodeResult> {
  const words = await correctSamples(
    new Resampler(audio.sampleRateHz).process(
      audio.readSamples(0, audio.frameCount),
    ),
    weights,
  );
  return {
    words,
    callsigns: detectCallsigns(formatTranscript(words)),
    wpm: Math.round(computeMean(words.map(({ wpm }) => wpm)) || 0),
    toneHz: Math.round(computeMean(words.map(({ toneHz }) => toneHz)) || 0),
  };
}

export function runNetwork(audio: AudioSource): Promise<DecodeResult> {
  return runAutocorrect(audio, NETWORK_ONLY_WEIGHTS);
}
