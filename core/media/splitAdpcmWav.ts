import { readView, type ByteSource } from '@/core/wav/ByteSource';
import { encodeWavFile } from '@/core/wav/encodeWav';
import { findWavChunks } from '@/core/wav/findWavChunks';

import {
  SEGMENT_SAMPLE_COUNT,
  type MediaSegment,
  type SegmentedAudio,
} from './MediaSegment';

/** Microsoft ADPCM and IMA ADPCM. */
const FORMAT_TAGS = [0x0002, 0x0011];
const FIELD_OFFSETS = { sampleRateHz: 4, blockBytes: 12, blockFrameCount: 18 };
const MIN_FORMAT_BYTES = 20;
/** With a table of 256 predictor coefficients, the most that a block can index. */
const MAX_FORMAT_BYTES = 1046;
const SAMPLES_PER_BYTE = 2;

/**
 * Splits a WAV file between its ADPCM blocks, which need no pre-roll. Returns
 * null for any other encoding.
 */
export function splitAdpcmWav(source: ByteSource): SegmentedAudio | null {
  const { format, data } = findWavChunks(source);
  const formatLength = Math.min(format.sizeBytes, MAX_FORMAT_BYTES);
  const fields = readView(source, format.offset, formatLength);
  if (
    fields.byteLength < MIN_FORMAT_BYTES ||
    !FORMAT_TAGS.includes(fields.getUint16(0, true))
  ) {
    return null;
  }
  const sampleRateHz = fields.getUint32(FIELD_OFFSETS.sampleRateHz, true);
  const blockBytes = fields.getUint16(FIELD_OFFSETS.blockBytes, true);
  const blockFrameCount = fields.getUint16(FIELD_OFFSETS.blockFrameCount, true);
  const msPerByte = (1000 * blockFrameCount) / sampleRateHz / blockBytes;
  const segmentBytes =
    blockBytes *
    Math.floor(SEGMENT_SAMPLE_COUNT / SAMPLES_PER_BYTE / blockBytes);

  function* readSegments(): Generator<MediaSegment> {
    const formatBytes = source.readBytes(format.offset, formatLength);
    for (let start = 0; start < data.sizeBytes; start += segmentBytes) {
      const length = Math.min(segmentBytes, data.sizeBytes - start);
      const blocks = source.readBytes(data.offset + start, length);
      yield {
        bytes: encodeWavFile(formatBytes, blocks).buffer,
        preRollBytes: null,
        durationMs: length * msPerByte,
      };
    }
  }

  return Number.isFinite(msPerByte)
    ? {
        durationMs: data.sizeBytes * msPerByte,
        sampleRateHz,
        segments: readSegments(),
      }
    : null;
}
