import type { DecodedAudio } from '@/services/audio/CompressedAudioDecoder';

interface ReadableAudioBuffer {
  numberOfChannels: number;
  sampleRate: number;
  getChannelData(channelIndex: number): Float32Array;
}

/** Returns views of the buffer's channels, without copying them. */
export function readAudioBuffer(buffer: ReadableAudioBuffer): DecodedAudio {
  return {
    channels: Array.from({ length: buffer.numberOfChannels }, (_, index) =>
      buffer.getChannelData(index),
    ),
    sampleRateHz: buffer.sampleRate,
  };
}
