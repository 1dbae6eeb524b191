/** ITU-T G.711 companding: one byte holds a sign, an exponent and a mantissa. */
const FULL_SCALE = 32768;
const SIGN_BIT = 0x80;

/** Added to a µ-law magnitude so that each segment starts at a power of two. */
const MU_LAW_BIAS = 0x84;
const MU_LAW_INVERTED_BITS = 0xff;
const A_LAW_INVERTED_BITS = 0x55;

function decodeMuLawByte(byte: number): number {
  const code = byte ^ MU_LAW_INVERTED_BITS;
  const exponent = (code >> 4) & 7;
  const mantissa = code & 0x0f;
  const magnitude = (((mantissa << 3) + MU_LAW_BIAS) << exponent) - MU_LAW_BIAS;
  return (code & SIGN_BIT ? -magnitude : magnitude) / FULL_SCALE;
}

function decodeALawByte(byte: number): number {
  const code = byte ^ A_LAW_INVERTED_BITS;
  const exponent = (code >> 4) & 7;
  const stepMidpoint = ((code & 0x0f) << 4) + 8;
  const magnitude =
    exponent === 0 ? stepMidpoint : (stepMidpoint + 0x100) << (exponent - 1);
  return (code & SIGN_BIT ? magnitude : -magnitude) / FULL_SCALE;
}

function createByteTable(decodeByte: (byte: number) => number): Float32Array {
  return new Float32Array(256).map((_, byte) => decodeByte(byte));
}

/** The sample, from -1 to 1, of each byte value. */
export const MU_LAW_SAMPLES = createByteTable(decodeMuLawByte);
export const A_LAW_SAMPLES = createByteTable(decodeALawByte);

/** Samples outside -1 to 1 are clipped. */
export function encodeMuLaw(samples: Float32Array): Uint8Array {
  const bytes = new Uint8Array(samples.length);
  for (let index = 0; index < samples.length; index++) {
    const sample = samples[index];
    const sign = sample < 0 ? SIGN_BIT : 0;
    const magnitude = (sign ? -sample : sample) * FULL_SCALE + MU_LAW_BIAS;
    const clipped = magnitude < FULL_SCALE ? magnitude : FULL_SCALE - 1;
    // The bias makes bit 7 the lowest possible leading bit.
    const exponent = 24 - Math.clz32(clipped);
    const mantissa = (clipped >> (exponent + 3)) & 0x0f;
    bytes[index] = (sign | (exponent << 4) | mantissa) ^ MU_LAW_INVERTED_BITS;
  }
  return bytes;
}
