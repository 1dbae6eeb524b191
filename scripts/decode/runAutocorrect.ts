import { detectCallsigns } from '@/core/callsign/detectCallsigns';
import { Resampler } from '@/core/dsp/Resampler';
import { formatTranscript } from '@/core/transcript/text';
import type { AudioSource } from '@/core/wav/AudioSource';
import { computeMean } from '@/scripts/accuracy/computeMean';
import { correctSamples } from '@/scripts/autocorrect/correctSamples';

import type { DecodeResult } from './engines';

export async function runAutocorrect(
  audio: AudioSource,
): Promise<DecodeResult> {
  const words = await correctSamples(
    new Resampler(audio.sampleRateHz).process(
      audio.readSamples(0, audio.frameCount),
    ),
  );
  return {
    words,
    callsigns: detectCallsigns(formatTranscript(words)),
    wpm: Math.round(computeMean(words.map(({ wpm }) => wpm)) || 0),
    toneHz: Math.round(computeMean(words.map(({ toneHz }) => toneHz)) || 0),
  };
}
