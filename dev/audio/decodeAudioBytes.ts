/** The rate at which a phone captures and plays. */
export const HARDWARE_RATE_HZ = 48_000;

/** Decodes any audio file that the browser reads. Detaches `bytes`. */
export function decodeAudioBytes(bytes: ArrayBuffer): Promise<AudioBuffer> {
  const context = new OfflineAudioContext(1, 1, HARDWARE_RATE_HZ);
  return context.decodeAudioData(bytes);
}
