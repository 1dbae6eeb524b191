/** Rate of all audio after capture: the decoder's input and the recordings. */
export const SAMPLE_RATE_HZ = 8000;

export function convertSamplesToMs(sampleCount: number): number {
  return (sampleCount * 1000) / SAMPLE_RATE_HZ;
}

export function convertMsToSamples(durationMs: number): number {
  return Math.round((durationMs * SAMPLE_RATE_HZ) / 1000);
}
