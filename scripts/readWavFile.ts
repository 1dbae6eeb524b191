import { readFileSync } from 'node:fs';

import { createMemorySource } from '@/core/wav/ByteSource';
import { WavReader } from '@/core/wav/WavReader';

interface MonoAudio {
  samples: Float32Array;
  sampleRateHz: number;
}

export function readWavFile(path: string): MonoAudio {
  const reader = new WavReader(createMemorySource(readFileSync(path)));
  return {
    samples: reader.readSamples(0, reader.frameCount),
    sampleRateHz: reader.sampleRateHz,
  };
}
