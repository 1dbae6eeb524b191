import {
  ADTS,
  EncodedPacketSink,
  MatroskaInputFormat,
  MP3,
  type InputAudioTrack,
} from 'mediabunny';

import { MAX_COMPRESSED_IMPORT_MINUTES } from '@/constants/limits';
import { readText, type ByteSource } from '@/core/wav/ByteSource';

/** About a minute of audio. */
const SAMPLED_PACKET_COUNT = 3000;
/** The limit, and a margin for a bit rate that varies. */
const MAX_MEASURED_DURATION_S = 1.1 * MAX_COMPRESSED_IMPORT_MINUTES * 60;

const SAMPLED_FRAME_TIMES_S = [0, 1, 2, 4, 8, 16, 32, 64];
/** At a constant bit rate, MP3 frames differ only by this. */
const FRAME_PADDING_BYTES = 1;
/** The demuxer seeks the first MP3 frame this far into a file. */
const FIRST_FRAME_SEARCH_BYTES = 4096;

/** `file` is the source of `track`, and must not start with an ID3 tag. */
export async function readTrackDurationMs(
  track: InputAudioTrack,
  file: ByteSource,
): Promise<number> {
  const declaredEndS = (await isMetadataReliable(track, file))
    ? await track.getDurationFromMetadata()
    : null;
  const endS = declaredEndS || (await measureEndS(track, file));
  return 1000 * (endS - Math.max(0, await track.getFirstTimestamp()));
}

async function isMetadataReliable(
  track: InputAudioTrack,
  file: ByteSource,
): Promise<boolean> {
  const format = await track.input.getFormat();
  if (format instanceof MatroskaInputFormat) {
    // It declares only the length of its longest track.
    return (await track.input.getTracks()).length === 1;
  }
  if (format === MP3) {
    // Without a frame count, mediabunny extrapolates from the first frame.
    return hasFrameCountHeader(file) || hasConstantBitRate(track);
  }
  return true;
}

function hasFrameCountHeader(file: ByteSource): boolean {
  return /Xing|Info|VBRI/.test(readText(file, 0, FIRST_FRAME_SEARCH_BYTES));
}

async function hasConstantBitRate(track: InputAudioTrack): Promise<boolean> {
  const sink = new EncodedPacketSink(track);
  const frameSizes: number[] = [];
  for (const timeS of SAMPLED_FRAME_TIMES_S) {
    const packet = await sink.getPacket(timeS, { metadataOnly: true });
    frameSizes.push(packet?.byteLength ?? 0);
  }
  return (
    Math.max(...frameSizes) - Math.min(...frameSizes) <= FRAME_PADDING_BYTES
  );
}

/** A bare stream is measured by reading it all, unless it is clearly too long. */
async function measureEndS(
  track: InputAudioTrack,
  file: ByteSource,
): Promise<number> {
  const format = await track.input.getFormat();
  if (format === ADTS || format === MP3) {
    const { averageBitrate } =
      await track.computePacketStats(SAMPLED_PACKET_COUNT);
    const estimateS = (8 * file.getSizeBytes()) / averageBitrate;
    if (estimateS > MAX_MEASURED_DURATION_S) {
      return estimateS;
    }
  }
  return track.computeDuration();
}
