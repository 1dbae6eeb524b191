import type { MediaSegment, SegmentedAudio } from '@/core/media/MediaSegment';
import { MemoryAudioSource } from '@/core/wav/AudioSource';
import { ChannelMixer } from '@/core/wav/ChannelMixer';
import type {
  CompressedAudioDecoder,
  DecodedAudio,
} from '@/services/audio/CompressedAudioDecoder';

import { CHUNK_DURATION_MS, type AudioChunk } from './AudioStream';
import { ImportError } from './ImportError';

/** A codec's delay, and rounded timestamps, shorten a segment by less. */
const MAX_SHORTFALL_MS = 500;
/** A file that starts with this many undecodable segments is refused. */
const MAX_LEADING_FAILURE_COUNT = 3;

/**
 * Decodes one segment at a time into continuous audio. Silence replaces a
 * damaged part, so that the rest keeps its time.
 */
export async function* decodeSegments(
  audio: SegmentedAudio,
  decoder: CompressedAudioDecoder,
): AsyncGenerator<AudioChunk> {
  const mixer = new ChannelMixer();
  let { sampleRateHz } = audio;
  let hasDecodedAudio = false;
  let segmentCount = 0;

  for await (const segment of audio.segments) {
    const decoded = await decodeSegment(segment, decoder);
    let missingMs = segment.durationMs;
    if (decoded) {
      hasDecodedAudio = true;
      sampleRateHz = decoded.sampleRateHz;
      const source = new MemoryAudioSource(
        decoded.channels,
        sampleRateHz,
        mixer,
      );
      missingMs -= source.durationMs;
      for (const samples of source.readChunks(CHUNK_DURATION_MS)) {
        yield { samples, sampleRateHz };
      }
    }
    if (!hasDecodedAudio && ++segmentCount === MAX_LEADING_FAILURE_COUNT) {
      break;
    }
    if (missingMs > MAX_SHORTFALL_MS) {
      yield* createSilence(missingMs, sampleRateHz);
    }
  }
  if (!hasDecodedAudio) {
    throw new ImportError({ reason: 'damaged' });
  }
}

/**
 * Resolves to the audio after the pre-roll, or to null. Each decoder drops a
 * different amount at the start of a file, so the pre-roll is measured by
 * decoding it alone.
 */
async function decodeSegment(
  { bytes, preRollBytes }: MediaSegment,
  decoder: CompressedAudioDecoder,
): Promise<DecodedAudio | null> {
  const tryDecoding = (file: ArrayBuffer | null) =>
    file && decoder.decodeBytes(file).catch(() => null);
  const [audio, preRoll] = await Promise.all(
    [bytes, preRollBytes].map(tryDecoding),
  );
  const preRollLength = preRoll?.channels[0].length ?? 0;
  return (
    audio && {
      ...audio,
      channels: audio.channels.map((channel) =>
        channel.subarray(preRollLength),
      ),
    }
  );
}

function* createSilence(
  durationMs: number,
  sampleRateHz: number,
): Generator<AudioChunk> {
  for (let startMs = 0; startMs < durationMs; startMs += CHUNK_DURATION_MS) {
    const chunkMs = Math.min(CHUNK_DURATION_MS, durationMs - startMs);
    const samples = new Float32Array(
      Math.round((chunkMs * sampleRateHz) / 1000),
    );
    yield { samples, sampleRateHz, isDamaged: true };
  }
}
