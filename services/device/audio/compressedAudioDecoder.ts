import { decodeAudioData } from 'react-native-audio-api';

import type { CompressedAudioDecoder } from '@/services/audio/CompressedAudioDecoder';

import { readAudioBuffer } from './readAudioBuffer';

/** The native thread reads each through a pointer, which does not retain it. */
const buffersInUse = new Set<ArrayBuffer>();

/** Given bytes, the library selects its decoder by content, not by extension. */
export const compressedAudioDecoder: CompressedAudioDecoder = {
  async decodeBytes(bytes) {
    buffersInUse.add(bytes);
    try {
      // Decodes at the file's own rate, because the library's resampler aliases.
      return readAudioBuffer(await decodeAudioData(bytes));
    } finally {
      buffersInUse.delete(bytes);
    }
  },
};
