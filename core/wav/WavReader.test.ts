import fc from 'fast-check';

import { Random } from '@/simulation/Random';

import { createMemorySource } from './ByteSource';
import { WavError } from './WavError';
import { WavReader } from './WavReader';

const TONE = Array.from(
  { length: 800 },
  (_, index) => 0.5 * Math.sin(index * 0.55),
);

const SAMPLE_WRITERS = {
  '8-bit': [
    1,
    8,
    (buffer, sample, offset) =>
      buffer.writeUInt8(Math.round(sample * 2 ** 7) + 128, offset),
  ],
  '16-bit': [
    1,
    16,
    (buffer, sample, offset) => buffer.writeInt16LE(sample * 2 ** 15, offset),
  ],
  '24-bit': [
    1,
    24,
    (buffer, sample, offset) => buffer.writeIntLE(sample * 2 ** 23, offset, 3),
  ],
  '32-bit': [
    1,
    32,
    (buffer, sample, offset) => buffer.writeInt32LE(sample * 2 ** 31, offset),
  ],
  float: [
    3,
    32,
    (buffer, sample, offset) => buffer.writeFloatLE(sample, offset),
  ],
  double: [
    3,
    64,
    (buffer, sample, offset) => buffer.writeDoubleLE(sample, offset),
  ],
};

function createChunk(id, body, declaredSize = body.length) {
  const header = Buffer.from(`${id}size`);
  header.writeUInt32LE(declaredSize, 4);
  return Buffer.concat([header, body, Buffer.alloc(body.length % 2)]);
}

function createFormat({
  formatTag,
  bitCount,
  channelCount,
  sampleRateHz,
  isExtensible,
}) {
  const format = Buffer.alloc(isExtensible ? 40 : 16);
  format.writeUInt16LE(isExtensible ? 0xfffe : formatTag, 0);
  format.writeUInt16LE(channelCount, 2);
  format.writeUInt32LE(sampleRateHz, 4);
  format.writeUInt16LE(bitCount, 14);
  if (isExtensible) {
    format.writeUInt16LE(formatTag, 24);
  }
  return format;
}

function createWav(options = {}) {
  const {
    encoding = '16-bit',
    channels = [TONE],
    before = [],
    after = [],
    dataSize,
  } = options;
  const [formatTag, bitCount, writeSample] = SAMPLE_WRITERS[encoding];
  const samples = channels[0].flatMap((_, index) =>
    channels.map((channel) => channel[index]),
  );
  const data = Buffer.alloc((samples.length * bitCount) / 8);
  samples.forEach((sample, index) =>
    writeSample(data, sample, (index * bitCount) / 8),
  );
  const format = createFormat({
    formatTag,
    bitCount,
    channelCount: channels.length,
    sampleRateHz: 8000,
    ...options,
  });
  return createChunk(
    'RIFF',
    Buffer.concat([
      Buffer.from('WAVE'),
      ...before,
      createChunk('fmt ', format),
      createChunk('data', data, dataSize),
      ...after,
    ]),
  );
}

function readAllSamples(bytes) {
  const reader = new WavReader(createMemorySource(bytes));
  return [...reader.readChunks(30)].flatMap((chunk) => [...chunk]);
}

function scaleTone(gain, offset = 0) {
  return TONE.map((sample) => gain * sample + offset);
}

function expectSamples(samples, expected) {
  expect(samples).toEqual(expected.map((sample) => expect.closeTo(sample)));
}

test.each(Object.keys(SAMPLE_WRITERS))('reads %s samples', (encoding) => {
  expectSamples(readAllSamples(createWav({ encoding })), TONE);
});

test.each([
  ['an extensible header', { encoding: 'float', isExtensible: true }],
  [
    'an odd-sized chunk before the format',
    { before: [createChunk('JUNK', Buffer.alloc(3))] },
  ],
  [
    'a chunk after the data',
    { after: [createChunk('LIST', Buffer.from('INFO'))] },
  ],
  ['a data size of zero', { dataSize: 0 }],
  ['the data size of a stream', { dataSize: 0xffffffff }],
  ['a stale data size', { dataSize: 400 }],
  ['equal channels', { channels: [TONE, TONE] }],
  ['channels in opposite phase', { channels: [TONE, scaleTone(-1)] }],
  [
    'opposite phase under a common DC offset',
    { channels: [scaleTone(1, 0.45), scaleTone(-1, 0.45)] },
  ],
])('reads the same samples from a file with %s', (_, options) => {
  expectSamples(readAllSamples(createWav(options)), TONE);
});

test('keeps a signal that is only in the second channel', () => {
  const random = new Random(1);
  const noise = TONE.map(() => random.uniform(-0.005, 0.005));
  expectSamples(
    readAllSamples(createWav({ channels: [noise, TONE] })),
    scaleTone(0.5),
  );
});

test('reads the whole frames of a truncated file', () => {
  expectSamples(readAllSamples(createWav().subarray(0, -3)), TONE.slice(0, -2));
});

test('reads a range up to the end of the file', () => {
  const reader = new WavReader(createMemorySource(createWav()));
  expectSamples([...reader.readSamples(790, 100)], TONE.slice(790));
});

test('replaces float samples that are not finite with silence', () => {
  const bytes = createWav({
    encoding: 'float',
    channels: [[NaN, Infinity, 0.5]],
  });
  expect(readAllSamples(bytes)).toEqual([0, 0, 0.5]);
});

test.each([
  [/empty/, Buffer.alloc(0)],
  [/MP3/, Buffer.from('ID3 and some more bytes')],
  [/RIFF WAVE header/, Buffer.from('CQ CQ DE K1ABC')],
  [/no "data" chunk/, createWav().subarray(0, 40)],
  [/IMA ADPCM/, createWav({ formatTag: 0x11, bitCount: 4 })],
  [/sample rate .* got 1999 Hz/, createWav({ sampleRateHz: 1999 })],
  [/channel count .* got 0/, createWav({ channelCount: 0 })],
])('rejects a file with an error that matches %s', (cause, bytes) => {
  expect(() => readAllSamples(bytes)).toThrow(cause);
});

test('damaged bytes give finite samples or a WavError', () => {
  const files = Object.keys(SAMPLE_WRITERS).map((encoding, index) =>
    createWav({
      encoding,
      channels: [TONE.slice(0, 8), TONE],
      isExtensible: index % 2 === 0,
    }),
  );
  const damagedFile = fc
    .tuple(
      fc.constantFrom(...files),
      fc.array(fc.tuple(fc.nat(99), fc.nat(255)), { maxLength: 4 }),
      fc.nat(400),
    )
    .map(([file, changes, length]) => {
      const bytes = Uint8Array.from(file.subarray(0, length));
      changes.forEach(([offset, value]) => (bytes[offset] = value));
      return bytes;
    });
  const isHandled = (bytes) => {
    try {
      return readAllSamples(bytes).every(Number.isFinite);
    } catch (error) {
      return error instanceof WavError;
    }
  };
  fc.assert(fc.property(damagedFile, isHandled), { seed: 1, numRuns: 2000 });
});
