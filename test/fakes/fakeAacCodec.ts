// Real containers around a stand-in for AAC, whose packets hold 8-bit samples.
import {
  BufferSource,
  BufferTarget,
  EncodedAudioPacketSource,
  EncodedPacket,
  EncodedPacketSink,
  Input,
  MP4,
  Mp4OutputFormat,
  Output,
} from 'mediabunny';

export const PACKET_FRAME_COUNT = 1024;
export const CODEC_RATE_HZ = 16_000;

const DECODER_CONFIG = {
  codec: 'mp4a.40.2',
  sampleRate: CODEC_RATE_HZ,
  numberOfChannels: 1,
  // The AudioSpecificConfig of AAC-LC, 16 kHz, mono.
  description: Uint8Array.of(0x14, 0x08),
};

/** Returns a file in the container `format`. `samples` are at CODEC_RATE_HZ. */
export async function encodeFakeAac(
  samples,
  { format = new Mp4OutputFormat(), damagedPacketIndex = -1 } = {},
) {
  const output = new Output({ format, target: new BufferTarget() });
  const source = new EncodedAudioPacketSource('aac');
  output.addAudioTrack(source);
  await output.start();
  const durationS = PACKET_FRAME_COUNT / CODEC_RATE_HZ;
  for (let index = 0; index * PACKET_FRAME_COUNT < samples.length; index++) {
    const data = Uint8Array.from(
      { length: index === damagedPacketIndex ? 1 : PACKET_FRAME_COUNT },
      (_, offset) =>
        128 +
        Math.round(127 * (samples[index * PACKET_FRAME_COUNT + offset] ?? 0)),
    );
    await source.add(
      new EncodedPacket(data, 'key', index * durationS, durationS),
      {
        decoderConfig: DECODER_CONFIG,
      },
    );
  }
  await output.finalize();
  return new Uint8Array(output.target.buffer);
}

/**
 * As the platform's decoder does, reads AAC only from MP4, yields nothing useful
 * for a packet without its predecessor, and stops at a damaged packet.
 */
export async function decodeFakeAac(bytes) {
  const input = new Input({ formats: [MP4], source: new BufferSource(bytes) });
  const sink = new EncodedPacketSink(await input.getPrimaryAudioTrack());
  const samples = [];
  for await (const { data } of sink.packets()) {
    if (data.length !== PACKET_FRAME_COUNT) {
      break;
    }
    const gain = samples.length === 0 ? 0 : 1 / 127;
    data.forEach((byte) => samples.push((byte - 128) * gain));
  }
  if (samples.length === 0) {
    throw new Error('Failed to decode any frames');
  }
  return Float32Array.from(samples);
}
