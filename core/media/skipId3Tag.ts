import { readText, type ByteSource } from '@/core/wav/ByteSource';

const HEADER_BYTES = 10;
/** Each byte of the field holds seven bits. */
const SIZE_FIELD = { offset: 6, length: 4 };

/** Returns the part of `source` after its leading ID3v2 tag, if it has one. */
export function skipId3Tag(source: ByteSource): ByteSource {
  if (readText(source, 0, 3) !== 'ID3') {
    return source;
  }
  const tagBytes =
    HEADER_BYTES +
    source
      .readBytes(SIZE_FIELD.offset, SIZE_FIELD.length)
      .reduce((size, byte) => (size << 7) | byte, 0);
  return {
    getSizeBytes: () => Math.max(0, source.getSizeBytes() - tagBytes),
    readBytes: (offset, length) => source.readBytes(tagBytes + offset, length),
  };
}
