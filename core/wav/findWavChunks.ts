import { identifyFormat } from '@/core/media/identifyFormat';

import { readText, readView, type ByteSource } from './ByteSource';
import { WavError } from './WavError';

const ID_BYTES = 4;
const CHUNK_HEADER_BYTES = 8;
const FILE_HEADER_BYTES = 12;
const CHUNK_ID_PATTERN = /^[ -~]{4}$/;

interface Chunk {
  id: string;
  /** Offset of the chunk's body in the file. */
  offset: number;
  sizeBytes: number;
}

interface WavChunks {
  isLittleEndian: boolean;
  format: Chunk;
  data: Chunk;
}

interface RiffFile {
  source: ByteSource;
  sizeBytes: number;
  isLittleEndian: boolean;
}

/** Locates the format and data chunks, and corrects a wrong data size. */
export function findWavChunks(source: ByteSource): WavChunks {
  const file = openRiffFile(source);
  const format = findChunk(file, 'fmt ');
  const data = findChunk(file, 'data');
  return {
    isLittleEndian: file.isLittleEndian,
    format,
    data: { ...data, sizeBytes: measureDataSize(file, data) },
  };
}

function openRiffFile(source: ByteSource): RiffFile {
  if (identifyFormat(source) !== 'WAV') {
    throw new WavError('notWav', `Not a WAV file: ${describeFile(source)}`);
  }
  return {
    source,
    sizeBytes: source.getSizeBytes(),
    isLittleEndian: readText(source, 0, ID_BYTES) !== 'RIFX',
  };
}

function describeFile(source: ByteSource): string {
  if (source.getSizeBytes() === 0) {
    return 'it is empty';
  }
  const formatName = identifyFormat(source);
  return formatName
    ? `its format is ${formatName}`
    : 'it does not start with a RIFF WAVE header';
}

function findChunk(file: RiffFile, id: string): Chunk {
  let chunk = readChunk(file, FILE_HEADER_BYTES);
  while (chunk && chunk.id !== id) {
    chunk = readNextChunk(file, chunk);
  }
  if (!chunk) {
    throw new WavError(
      'damaged',
      `WAV file is damaged or truncated: it has no "${id}" chunk`,
    );
  }
  return chunk;
}

/**
 * A streamed or interrupted recording declares a size of zero, a placeholder
 * or a stale size. Unless another chunk follows, the data ends with the file.
 */
function measureDataSize(file: RiffFile, data: Chunk): number {
  const next = readNextChunk(file, data);
  const isDeclaredSizeValid =
    getPaddedEnd(data) === file.sizeBytes ||
    (next !== null && next.offset + next.sizeBytes <= file.sizeBytes);
  return isDeclaredSizeValid ? data.sizeBytes : file.sizeBytes - data.offset;
}

function readNextChunk(file: RiffFile, chunk: Chunk): Chunk | null {
  return readChunk(file, getPaddedEnd(chunk));
}

function getPaddedEnd({ offset, sizeBytes }: Chunk): number {
  return offset + sizeBytes + (sizeBytes % 2);
}

/** Returns null unless a chunk header starts at `offset`. */
function readChunk(file: RiffFile, offset: number): Chunk | null {
  if (offset + CHUNK_HEADER_BYTES > file.sizeBytes) {
    return null;
  }
  const id = readText(file.source, offset, ID_BYTES);
  if (!CHUNK_ID_PATTERN.test(id)) {
    return null;
  }
  const header = readView(file.source, offset, CHUNK_HEADER_BYTES);
  return {
    id,
    offset: offset + CHUNK_HEADER_BYTES,
    sizeBytes: header.getUint32(ID_BYTES, file.isLittleEndian),
  };
}
