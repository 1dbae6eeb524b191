/** Random access to the bytes of a file. */
export interface ByteSource {
  getSizeBytes(): number;
  /** Returns fewer than `length` bytes at the end of the file. */
  readBytes(offset: number, length: number): Uint8Array;
}

export function createMemorySource(bytes: Uint8Array): ByteSource {
  return {
    getSizeBytes: () => bytes.length,
    readBytes: (offset, length) => bytes.subarray(offset, offset + length),
  };
}

/** The view is shorter than `length` at the end of the file. */
export function readView(
  source: ByteSource,
  offset: number,
  length: number,
): DataView {
  const bytes = source.readBytes(offset, length);
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

/** Returns one character for each byte. */
export function readText(
  source: ByteSource,
  offset: number,
  length: number,
): string {
  return String.fromCharCode(...source.readBytes(offset, length));
}
