import type { BrowserFileStore } from '@/dev/files/BrowserFileStore';
import type { CompressedAudioDecoder } from '@/services/audio/CompressedAudioDecoder';
import { readAudioBuffer } from '@/services/device/audio/readAudioBuffer';

import { decodeAudioBytes } from './decodeAudioBytes';

export function createBrowserDecoder(
  fileStore: BrowserFileStore,
): CompressedAudioDecoder {
  const readBuffer = async (uri: string) =>
    decodeAudioBytes(await fileStore.readFile(uri).arrayBuffer());

  return {
    getDurationMs: async (uri) => (await readBuffer(uri)).duration * 1000,
    decodeFile: async (uri) => readAudioBuffer(await readBuffer(uri)),
  };
}
