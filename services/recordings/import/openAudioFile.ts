import {
  MAX_COMPRESSED_IMPORT_MINUTES,
  MAX_WAV_IMPORT_MINUTES,
  MS_PER_MINUTE,
} from '@/constants/limits';
import { identifyFormat, type FormatName } from '@/core/media/identifyFormat';
import type { SegmentedAudio } from '@/core/media/MediaSegment';
import { splitAdpcmWav } from '@/core/media/splitAdpcmWav';
import type { ByteSource } from '@/core/wav/ByteSource';
import { hasMp3Data, isSupportedSampleRate } from '@/core/wav/parseWavHeader';
import { WavError } from '@/core/wav/WavError';
import { WavReader } from '@/core/wav/WavReader';
import type { CompressedAudioDecoder } from '@/services/audio/CompressedAudioDecoder';
import {
  CancellationError,
  type TimeSlicer,
} from '@/services/system/TimeSlicer';

import {
  CHUNK_DURATION_MS,
  type AudioChunk,
  type AudioStream,
} from './AudioStream';
import { decodeSegments } from './decodeSegments';
import { ImportError, type ImportRefusal } from './ImportError';
import { openMediaFile } from './openMediaFile';

const READABLE_FORMATS: FormatName[] = [
  'WAV',
  'MP3 or AAC',
  'MP4 or M4A',
  'FLAC',
  'Ogg',
  'WebM or Matroska',
];

/**
 * Opens `file`, whose content decides the format, whatever its name. Refuses
 * it with ImportError.
 */
export async function openAudioFile(
  file: ByteSource,
  decoder: CompressedAudioDecoder,
  slicer: TimeSlicer,
): Promise<AudioStream> {
  if (file.getSizeBytes() === 0) {
    throw new ImportError({ reason: 'empty' });
  }
  const formatName = identifyFormat(file);
  // A null name is not yet a refusal: a stream's recording can start anywhere.
  if (formatName !== null && !READABLE_FORMATS.includes(formatName)) {
    throw new ImportError({ reason: 'unsupportedFormat', formatName });
  }
  try {
    if (formatName !== 'WAV' || hasMp3Data(file)) {
      return openSegments(await openMediaFile(file, slicer), decoder);
    }
    const adpcmAudio = splitAdpcmWav(file);
    return adpcmAudio ? openSegments(adpcmAudio, decoder) : openWav(file);
  } catch (error) {
    if (error instanceof ImportError || error instanceof CancellationError) {
      throw error;
    }
    throw new ImportError(findRefusal(error, formatName), { cause: error });
  }
}

function findRefusal(
  error: unknown,
  formatName: FormatName | null,
): ImportRefusal {
  if (error instanceof WavError && error.reason === 'unsupportedRate') {
    return { reason: 'unsupportedRate' };
  }
  if (error instanceof WavError && error.reason === 'unsupportedEncoding') {
    return {
      reason: 'unsupportedCodec',
      codecName: error.encodingName ?? null,
    };
  }
  return { reason: formatName === null ? 'notMedia' : 'damaged' };
}

function openSegments(
  audio: SegmentedAudio,
  decoder: CompressedAudioDecoder,
): AudioStream {
  const { durationMs, sampleRateHz } = audio;
  if (!isSupportedSampleRate(sampleRateHz)) {
    throw new ImportError({ reason: 'unsupportedRate' });
  }
  assertDuration(durationMs, MAX_COMPRESSED_IMPORT_MINUTES);
  return { durationMs, chunks: decodeSegments(audio, decoder) };
}

function openWav(file: ByteSource): AudioStream {
  const reader = new WavReader(file);
  assertDuration(reader.durationMs, MAX_WAV_IMPORT_MINUTES);
  return { durationMs: reader.durationMs, chunks: readWavChunks(reader) };
}

function* readWavChunks(reader: WavReader): Generator<AudioChunk> {
  for (const samples of reader.readChunks(CHUNK_DURATION_MS)) {
    yield { samples, sampleRateHz: reader.sampleRateHz };
  }
}

function assertDuration(durationMs: number, maxMinutes: number): void {
  if (durationMs <= 0) {
    throw new ImportError({ reason: 'empty' });
  }
  // Encoder padding must not put a file of the stated length over the limit.
  if (Math.floor(durationMs / 1000) * 1000 > maxMinutes * MS_PER_MINUTE) {
    throw new ImportError({ reason: 'tooLong', durationMs, maxMinutes });
  }
}
