import { closeSync, fstatSync, openSync, readSync } from 'node:fs';

import type { ByteSource } from '@/core/wav/ByteSource';
import { WavReader } from '@/core/wav/WavReader';

import type { DecodeResult, Engine } from './engines';

function createFileSource(descriptor: number): ByteSource {
  return {
    getSizeBytes: () => fstatSync(descriptor).size,
    readBytes(offset, length) {
      const bytes = new Uint8Array(length);
      return bytes.subarray(0, readSync(descriptor, bytes, 0, length, offset));
    },
  };
}

/** Runs `engine` on the WAV file at `filePath`, which is read in chunks. */
export async function decodeFile(
  engine: Engine,
  filePath: string,
): Promise<DecodeResult> {
  const descriptor = openSync(filePath, 'r');
  try {
    return await engine(new WavReader(createFileSource(descriptor)));
  } catch (error) {
    throw new Error(`${filePath}: ${(error as Error).message}`, {
      cause: error,
    });
  } finally {
    closeSync(descriptor);
  }
}
