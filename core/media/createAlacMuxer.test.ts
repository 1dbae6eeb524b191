import { createMemorySource } from '@/core/wav/ByteSource';
import { encodeFakeAac } from '@/test/fakes/fakeAacCodec';

import { createAlacMuxer } from './createAlacMuxer';

async function createMuxer(entryType) {
  const file = Buffer.from(await encodeFakeAac(new Float32Array(1)));
  file.write(entryType, file.indexOf('mp4a'));
  return createAlacMuxer(createMemorySource(file), 48_000);
}

test('the chunk offset and the sizes locate each packet', async () => {
  const muxPackets = await createMuxer('alac');

  const file = Buffer.from(
    await muxPackets(
      ['one', 'three'].map((text) => ({
        data: Buffer.from(text),
        duration: 0.1,
      })),
    ),
  );

  const start = file.readUInt32BE(file.indexOf('stco') + 12);
  const sizes = [16, 20].map((offset) =>
    file.readUInt32BE(file.indexOf('stsz') + offset),
  );
  expect(sizes).toEqual([3, 5]);
  expect(file.toString('ascii', start, start + 8)).toBe('onethree');
});

test('a file without an Apple Lossless track has no muxer', async () => {
  expect(await createMuxer('mp4a')).toBeNull();
});
