import type { SpectrogramTile } from './tiles';

const FILE_HEADER_BYTES = 14;
const INFO_HEADER_BYTES = 40;
const PALETTE_OFFSET = FILE_HEADER_BYTES + INFO_HEADER_BYTES;
const COLOR_COUNT = 256;
const BYTES_PER_COLOR = 4;
/** Darkens the middle of the scale, where the gaps between dits lie. */
const GAMMA = 1.5;

/** Returns a BMP palette that blends through the #RRGGBB `colors`. */
export function createPalette(colors: readonly string[]): Uint8Array {
  const stops = colors.map((color) => parseInt(color.slice(1), 16));
  const palette = new Uint8Array(COLOR_COUNT * BYTES_PER_COLOR);
  for (let index = 0; index < COLOR_COUNT; index++) {
    const position = (index / COLOR_COUNT) ** GAMMA * (stops.length - 1);
    const [low, high] = stops.slice(Math.floor(position));
    const weight = position % 1;
    const blueGreenRed = [0, 8, 16].map(
      (shift) =>
        (1 - weight) * ((low >> shift) & 0xff) +
        weight * ((high >> shift) & 0xff),
    );
    palette.set(blueGreenRed, index * BYTES_PER_COLOR);
  }
  return palette;
}

/**
 * Returns `tile` as the data URI of an 8-bit BMP, which every platform draws and
 * which needs no compression. The width must be a multiple of 4.
 */
export function encodeBitmap(
  { width, height, intensities }: SpectrogramTile,
  palette: Uint8Array,
): string {
  const header = new DataView(new ArrayBuffer(PALETTE_OFFSET));
  const pixelOffset = PALETTE_OFFSET + palette.length;
  header.setUint16(0, 0x424d); // "BM"
  header.setUint32(2, pixelOffset + intensities.length, true);
  header.setUint32(10, pixelOffset, true);
  header.setUint32(14, INFO_HEADER_BYTES, true);
  header.setUint32(18, width, true);
  header.setUint32(22, height, true);
  header.setUint16(26, 1, true); // Planes
  header.setUint16(28, 8, true); // Bits per pixel

  const rows = Array.from({ length: height }, (_, row) =>
    intensities.subarray(row * width, (row + 1) * width),
  );
  const binaryText = [new Uint8Array(header.buffer), palette, ...rows]
    .map((bytes) => Reflect.apply(String.fromCharCode, null, bytes))
    .join('');
  return `data:image/bmp;base64,${btoa(binaryText)}`;
}
