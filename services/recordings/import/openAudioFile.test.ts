import {
  AdtsOutputFormat,
  MkvOutputFormat,
  MovOutputFormat,
  Mp4OutputFormat,
} from 'mediabunny';

import { createMemorySource } from '@/core/wav/ByteSource';
import { TimeSlicer } from '@/services/system/TimeSlicer';
import {
  CODEC_RATE_HZ,
  decodeFakeAac,
  encodeFakeAac,
} from '@/test/fakes/fakeAacCodec';
import { FakeClock } from '@/test/fakes/FakeClock';
import { FakeCompressedAudioDecoder } from '@/test/fakes/FakeCompressedAudioDecoder';

import { openAudioFile } from './openAudioFile';

const TONE = new Float32Array(16 * CODEC_RATE_HZ).map(
  (_, index) => 0.5 * Math.sin(0.27 * index),
);

async function readChunks(bytes, decoder = new FakeCompressedAudioDecoder()) {
  const audio = await openAudioFile(
    createMemorySource(bytes),
    decoder,
    new TimeSlicer(new FakeClock()),
  );
  const chunks = [];
  for await (const chunk of audio.chunks) {
    chunks.push(chunk);
  }
  return chunks;
}

function joinSamples(chunks) {
  return chunks.flatMap(({ samples }) => [...samples]);
}

test.each([
  ['MP4', new Mp4OutputFormat()],
  ['fragmented MP4', new Mp4OutputFormat({ fastStart: 'fragmented' })],
  ['MOV', new MovOutputFormat()],
  ['Matroska', new MkvOutputFormat()],
  ['ADTS', new AdtsOutputFormat()],
])(
  'the segments of %s join into the samples of the whole',
  async (_, format) => {
    const expected = await decodeFakeAac(await encodeFakeAac(TONE));

    const samples = joinSamples(
      await readChunks(await encodeFakeAac(TONE, { format })),
    );

    expect(samples.length).toBe(expected.length);
    expect(
      samples.findIndex((sample, index) => sample !== expected[index]),
    ).toBe(-1);
  },
);

test('the decoder gets only seconds of audio at a time', async () => {
  const decoder = new FakeCompressedAudioDecoder();

  await readChunks(await encodeFakeAac(TONE), decoder);

  expect(Math.max(...decoder.frameCounts)).toBeLessThan(6 * CODEC_RATE_HZ);
});

test('the audio after a damaged packet keeps its time', async () => {
  const chunks = await readChunks(
    await encodeFakeAac(TONE, { damagedPacketIndex: 100 }),
  );

  expect(chunks.some(({ isDamaged }) => isDamaged)).toBe(true);
  expect(joinSamples(chunks).length).toBe(TONE.length);
});

test('a file of which nothing decodes is refused as damaged', async () => {
  const decoder = { decodeBytes: () => Promise.reject(new Error('No frames')) };

  await expect(
    readChunks(await encodeFakeAac(TONE), decoder),
  ).rejects.toMatchObject({
    refusal: { reason: 'damaged' },
  });
});
