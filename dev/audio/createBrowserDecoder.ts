import type { CompressedAudioDecoder } from '@/services/audio/CompressedAudioDecoder';
import { readAudioBuffer } from '@/services/device/audio/readAudioBuffer';

import { decodeAudioBytes } from './decodeAudioBytes';

export function createBrowserDecoder(): CompressedAudioDecoder {
  return {
    decodeBytes: async (bytes) =>
      readAudioBuffer(await decodeAudioBytes(bytes)),
  };
}
