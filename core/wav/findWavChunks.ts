import { readView, type ByteSource } from './ByteSource';
import { WavError } from './WavError';

const ID_BYTES = 4;
const CHUNK_HEADER_BYTES = 8;
const FILE_HEADER_BYTES = 12;
const CHUNK_ID_PATTERN = /^[ -~]{4}$/;

/** RIFX is the big-endian form; RF64 and BW64 allow files over 4 GB. */
const WAV_SIGNATURE = /^(RIFF|RIFX|RF64|BW64)[^]{4}WAVE/;
const OTHER_SIGNATURES: [formatName: string, signature: RegExp][] = [
  ['MP3 or AAC', /^(ID3|\xff[\xe0-\xfe])/],
  ['MP4 or M4A', /^[^]{4}ftyp/],
  ['FLAC', /^fLaC/],
  ['Ogg', /^OggS/],
  ['AIFF', /^FORM/],
];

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
  const signature = readText(source, 0, FILE_HEADER_BYTES);
  if (!WAV_SIGNATURE.test(signature)) {
    throw new WavError('notWav', `Not a WAV file: ${describeFile(signature)}`);
  }
  return {
    source,
    sizeBytes: source.getSizeBytes(),
    isLittleEndian: !signature.startsWith('RIFX'),
  };
}

function describeFile(signature: string): string {
  if (signature === '') {
    return 'it is empty';
  }
  const match = OTHER_SIGNATURES.find(([, pattern]) => pattern.test(signature));
  return match
    ? `its format is ${match[0]}`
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

function readText(source: ByteSource, offset: number, length: number): string {
  return String.fromCharCode(...source.readBytes(offset, length));
}
