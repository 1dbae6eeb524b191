import {
  ADTS,
  CustomSource,
  FLAC,
  Input,
  MATROSKA,
  MP3,
  MP4,
  MPEG_TS,
  OGG,
  QTFF,
  WEBM,
  type InputAudioTrack,
} from 'mediabunny';

import { BYTES_PER_MB } from '@/constants/limits';
import { createAlacMuxer } from '@/core/media/createAlacMuxer';
import { createPacketMuxer } from '@/core/media/createPacketMuxer';
import type { MediaSegment, SegmentedAudio } from '@/core/media/MediaSegment';
import { readTrackDurationMs } from '@/core/media/readTrackDuration';
import { skipId3Tag } from '@/core/media/skipId3Tag';
import { splitTrack } from '@/core/media/splitTrack';
import type { ByteSource } from '@/core/wav/ByteSource';
import {
  CancellationError,
  type TimeSlicer,
} from '@/services/system/TimeSlicer';

import { ImportError } from './ImportError';

const CONTAINERS = [MP4, QTFF, MATROSKA, WEBM, OGG, FLAC, MP3, ADTS, MPEG_TS];

/** Common codecs that the platform lacks, by codec or by MP4 sample entry. */
const CODEC_NAMES: Partial<Record<string, string>> = {
  ac3: 'Dolby Digital',
  eac3: 'Dolby Digital Plus',
  samr: 'AMR',
  sawb: 'AMR',
};

/** Opens the sound track of a compressed audio or video file. */
export async function openMediaFile(
  taggedFile: ByteSource,
  slicer: TimeSlicer,
): Promise<SegmentedAudio> {
  // mediabunny would decode the tag's UTF-16, which Expo's TextDecoder refuses.
  const file = skipId3Tag(taggedFile);
  const input = new Input({
    formats: CONTAINERS,
    source: new CustomSource({
      getSize: () => file.getSizeBytes(),
      async read(start, end) {
        await slicer.yieldIfDue();
        return file.readBytes(start, end - start);
      },
      maxCacheSize: BYTES_PER_MB,
      prefetchProfile: 'fileSystem',
      // A prefetch that fails is read again if its bytes are needed.
      handleUnhandledError: () => undefined,
    }),
  });

  const tracks = await input.getAudioTracks();
  for (const track of tracks) {
    const sampleRateHz = await track.getSampleRate();
    const muxPackets =
      (await track.getInternalCodecId()) === 'alac'
        ? createAlacMuxer(file, sampleRateHz)
        : await createPacketMuxer(track);
    if (muxPackets) {
      return {
        durationMs: await readTrackDurationMs(track, file),
        sampleRateHz,
        segments: refuseOnError(splitTrack(track, muxPackets)),
      };
    }
  }
  if (tracks.length === 0 && (await input.getVideoTracks()).length > 0) {
    throw new ImportError({ reason: 'noSoundTrack' });
  }
  // The Ogg demuxer lists no track for a codec that it does not know.
  const codecName = tracks.length > 0 ? await readCodecName(tracks[0]) : null;
  throw new ImportError({ reason: 'unsupportedCodec', codecName });
}

async function* refuseOnError(
  segments: AsyncIterable<MediaSegment>,
): AsyncGenerator<MediaSegment> {
  try {
    yield* segments;
  } catch (error) {
    throw error instanceof CancellationError
      ? error
      : new ImportError({ reason: 'damaged' }, { cause: error });
  }
}

async function readCodecName(track: InputAudioTrack): Promise<string> {
  const codecId = String(
    (await track.getCodec()) ?? (await track.getInternalCodecId()),
  );
  return CODEC_NAMES[codecId] ?? codecId.toUpperCase();
}
