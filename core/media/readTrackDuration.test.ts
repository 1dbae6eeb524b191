import {
  ALL_FORMATS,
  BufferSource,
  BufferTarget,
  EncodedAudioPacketSource,
  EncodedPacket,
  Input,
  MkvOutputFormat,
  Mp3OutputFormat,
  Output,
} from 'mediabunny';

import { createMemorySource } from '@/core/wav/ByteSource';

import { readTrackDurationMs } from './readTrackDuration';

const FRAME_DURATION_S = 0.072;
const DECODER_CONFIG = { codec: 'mp3', sampleRate: 8000, numberOfChannels: 1 };

/** Returns silent MP3 frames at 8 kHz. `kbps` is a multiple of 8, up to 64. */
function createFrames(frameCount, kbps) {
  const frame = Buffer.alloc(9 * kbps);
  frame.set([0xff, 0xe3, ((kbps / 8) << 4) | 0x08, 0xc0]);
  return Buffer.alloc(frameCount * frame.length, frame);
}

/** Returns a file with one MP3 track for each of `frameCounts`. */
async function muxTracks(format, frameCounts) {
  const output = new Output({ format, target: new BufferTarget() });
  const sources = frameCounts.map(() => new EncodedAudioPacketSource('mp3'));
  sources.forEach((source) => output.addAudioTrack(source));
  await output.start();
  for (const [trackIndex, source] of sources.entries()) {
    for (let index = 0; index < frameCounts[trackIndex]; index++) {
      const timeS = index * FRAME_DURATION_S;
      await source.add(
        new EncodedPacket(createFrames(1, 32), 'key', timeS, FRAME_DURATION_S),
        { decoderConfig: DECODER_CONFIG },
      );
    }
  }
  await output.finalize();
  return Buffer.from(output.target.buffer);
}

async function readFrameCount(bytes) {
  const input = new Input({
    formats: ALL_FORMATS,
    source: new BufferSource(bytes),
  });
  const [track] = await input.getAudioTracks();
  const durationMs = await readTrackDurationMs(
    track,
    createMemorySource(bytes),
  );
  return Math.round(durationMs / 1000 / FRAME_DURATION_S);
}

test.each([
  [8, 64],
  [64, 8],
  [32, 32],
])(
  'reads the length of a headerless MP3 that goes from %i to %i kbit/s',
  async (firstKbps, laterKbps) => {
    const bytes = Buffer.concat([
      createFrames(50, firstKbps),
      createFrames(150, laterKbps),
    ]);

    expect(await readFrameCount(bytes)).toBe(200);
  },
);

test('keeps the declared length of a truncated MP3, which reveals the loss', async () => {
  const bytes = await muxTracks(new Mp3OutputFormat(), [200]);

  expect(await readFrameCount(bytes.subarray(0, 20_000))).toBe(200);
});

test('ignores a longer track of the same Matroska file', async () => {
  const bytes = await muxTracks(new MkvOutputFormat(), [50, 200]);

  expect(await readFrameCount(bytes)).toBe(50);
});
