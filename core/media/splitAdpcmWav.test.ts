import { createMemorySource } from '@/core/wav/ByteSource';
import { encodePcm16Wav, encodeWavFile } from '@/core/wav/encodeWav';
import { findWavChunks } from '@/core/wav/findWavChunks';

import { splitAdpcmWav } from './splitAdpcmWav';

/** IMA ADPCM, mono, 8 kHz, in blocks of 256 bytes and 505 samples. */
const FORMAT = Buffer.from('11000100401f0000d70f0000000104000200f901', 'hex');
const BLOCK_COUNT = 4000;

function splitFile() {
  return splitAdpcmWav(
    createMemorySource(
      encodeWavFile(FORMAT, new Uint8Array(256 * BLOCK_COUNT)),
    ),
  );
}

test('the duration follows from the blocks', () => {
  expect(splitFile().durationMs).toBe((BLOCK_COUNT * 505) / 8);
});

test('each segment is a WAV file of whole blocks', () => {
  const blockCounts = [...splitFile().segments].map(
    ({ bytes }) =>
      findWavChunks(createMemorySource(new Uint8Array(bytes))).data.sizeBytes /
      256,
  );

  expect(blockCounts).toEqual([1953, 1953, 94]);
});

test('a PCM file is left to WavReader', () => {
  expect(
    splitAdpcmWav(
      createMemorySource(encodePcm16Wav(new Float32Array(9), 8000)),
    ),
  ).toBeNull();
});
