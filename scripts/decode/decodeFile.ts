import { WavReader } from '@/core/wav/WavReader';
import { openNodeFile } from '@/scripts/node/createNodeFileStore';

import type { DecodeResult, Engine } from './engines';

/** Runs `engine` on the WAV file at `filePath`, which is read in chunks. */
export async function decodeFile(
  engine: Engine,
  filePath: string,
  includesStations = false,
): Promise<DecodeResult> {
  const file = openNodeFile(filePath, 'r');
  try {
    return await engine(new WavReader(file), { includesStations });
  } catch (error) {
    throw new Error(`${filePath}: ${(error as Error).message}`, {
      cause: error,
    });
  } finally {
    file.close();
  }
}
