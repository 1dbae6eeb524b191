import { decodeAudioData, getAudioDuration } from 'react-native-audio-api';

import type { CompressedAudioDecoder } from '@/services/audio/CompressedAudioDecoder';

import { readAudioBuffer } from './readAudioBuffer';

export const compressedAudioDecoder: CompressedAudioDecoder = {
  getDurationMs: async (uri) => (await getAudioDuration(uri)) * 1000,

  // Decodes at the file's own rate, because the library's resampler aliases.
  decodeFile: async (uri) => readAudioBuffer(await decodeAudioData(uri)),
};
