import {
  BufferTarget,
  EncodedAudioPacketSource,
  FlacOutputFormat,
  Mp3OutputFormat,
  Mp4OutputFormat,
  OggOutputFormat,
  Output,
  WavOutputFormat,
  type AudioCodec,
  type EncodedPacket,
  type InputAudioTrack,
  type OutputFormat,
} from 'mediabunny';

/** Makes a complete file, starting at time zero, of consecutive packets. */
export type PacketMuxer = (packets: EncodedPacket[]) => Promise<ArrayBuffer>;

/** Returns the container in which the platform's decoder reads `codec`. */
function selectContainer(codec: AudioCodec): OutputFormat | undefined {
  if (codec === 'aac') {
    return new Mp4OutputFormat();
  }
  return [
    // A Xing header would make the decoder trim both ends.
    new Mp3OutputFormat({ xingHeader: false }),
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
      await source.add(packet.clone({ timestamp }), { decoderConfig });
      timestamp += packet.duration;
    }
    await output.finalize();
    return output.target.buffer!;
  };
}
