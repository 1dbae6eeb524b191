export function concatenateBytes(
  parts: ArrayLike<number>[],
): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(
    parts.reduce((length, part) => length + part.length, 0),
  );
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}

export function encodeAscii(text: string): number[] {
  return Array.from(text, (character) => character.charCodeAt(0));
}
