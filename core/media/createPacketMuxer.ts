import {
  BufferTarget,
  EncodedAudioPacketSource,
  FlacOutputFormat,
  Mp4OutputFormat,
  OggOutputFormat,
  Output,
  WavOutputFormat,
  type AudioCodec,
  type EncodedPacket,
  type InputAudioTrack,
  type OutputFormat,
} from 'mediabunny';

import { concatenateBytes } from './bytes';

/** Makes a complete file, starting at time zero, of consecutive packets. */
export type PacketMuxer = (packets: EncodedPacket[]) => Promise<ArrayBuffer>;

/** Returns the container in which the platform's decoder reads `codec`. */
function selectContainer(codec: AudioCodec): OutputFormat | undefined {
  if (codec === 'aac') {
    return new Mp4OutputFormat();
  }
  return [
    new OggOutputFormat(),
    new FlacOutputFormat(),
    new WavOutputFormat(),
  ].find((format) => format.getSupportedAudioCodecs().includes(codec));
}

/** Resolves to null if the platform cannot decode the codec of `track`. */
export async function createPacketMuxer(
  track: InputAudioTrack,
): Promise<PacketMuxer | null> {
  const codec = await track.getCodec();
  if (codec === 'mp3') {
    // MP3 has no container: its frames are the file.
    return async (packets) =>
      concatenateBytes(packets.map(({ data }) => data)).buffer;
  }
  const decoderConfig = await track.getDecoderConfig();
  const format = codec && selectContainer(codec);
  if (!codec || !decoderConfig || !format) {
    return null;
  }
  return async (packets) => {
    const output = new Output({ format, target: new BufferTarget() });
    const source = new EncodedAudioPacketSource(codec);
    output.addAudioTrack(source);
    await output.start();
    let timestamp = 0;
    for (const packet of packets) {
      const metadata = timestamp === 0 ? { decoderConfig } : undefined;
      await source.add(packet.clone({ timestamp }), metadata);
      timestamp += packet.duration;
    }
    await output.finalize();
    return output.target.buffer!;
  };
}
