import { SAMPLE_RATE_HZ } from '@/core/dsp/sampleRate';

import type { Waveform } from './types';

export function createSilence(
  durationMs: number,
  sampleRateHz = SAMPLE_RATE_HZ,
): Waveform {
  const sampleCount = Math.round((durationMs * sampleRateHz) / 1000);
  return { samples: new Float32Array(sampleCount), sampleRateHz };
}
