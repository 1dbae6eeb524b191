// mediabunny reads the packets of Apple Lossless, the codec of lossless voice
// memos, but cannot write them. These are the MP4 boxes that a decoder needs.
import { readText, readView, type ByteSource } from '@/core/wav/ByteSource';

import { concatenateBytes, encodeAscii } from './bytes';
import type { PacketMuxer } from './createPacketMuxer';

const BOX_HEADER_BYTES = 8;
const DESCRIPTION_PATH = ['moov', 'trak', 'mdia', 'minf', 'stbl', 'stsd'];
/** From the start of a sample description to the type of its first entry. */
const ENTRY_TYPE_OFFSET = 20;
const MAX_DESCRIPTION_BYTES = 4096;

interface ByteRange {
  start: number;
  end: number;
}

/** Returns null unless the MP4 file in `source` has an Apple Lossless track. */
export function createAlacMuxer(
  source: ByteSource,
  sampleRateHz: number,
): PacketMuxer | null {
  const description = readSampleDescription(source);
  if (description === null) {
    return null;
  }
  const fileType = encodeBox('ftyp', encodeAscii('M4A '), encodeUint32s(0));
  return async (packets) => {
    const count = packets.length;
    const packetFrameCount = Math.round(packets[0].duration * sampleRateHz);
    const sizes = packets.map((packet) => packet.data.length);
    // Each table starts with its version, 0. All packets are in one chunk.
    const tables = [
      encodeBox('stts', encodeUint32s(0, 1, count, packetFrameCount)),
      encodeBox('stsc', encodeUint32s(0, 1, 1, count, 1)),
      encodeBox('stsz', encodeUint32s(0, 0, count, ...sizes)),
      encodeBox(
        'stco',
        encodeUint32s(0, 1, fileType.length + BOX_HEADER_BYTES),
      ),
    ];
    const media = encodeBox(
      'mdia',
      encodeBox(
        'mdhd',
        encodeUint32s(0, 0, 0, sampleRateHz, count * packetFrameCount, 0),
      ),
      encodeBox(
        'hdlr',
        encodeUint32s(0, 0),
        encodeAscii('soun'),
        encodeUint32s(0, 0, 0),
      ),
      encodeBox('minf', encodeBox('stbl', description, ...tables)),
    );
    return concatenateBytes([
      fileType,
      encodeBox('mdat', ...packets.map((packet) => packet.data)),
      encodeBox('moov', encodeBox('trak', media)),
    ]).buffer;
  };
}

function readSampleDescription(source: ByteSource): Uint8Array | null {
  const file = { start: 0, end: source.getSizeBytes() };
  const box = findBoxes(source, file, DESCRIPTION_PATH).find(
    ({ start }) => readText(source, start + ENTRY_TYPE_OFFSET, 4) === 'alac',
  );
  return box && box.end - box.start <= MAX_DESCRIPTION_BYTES
    ? source.readBytes(box.start, box.end - box.start)
    : null;
}

/** Returns the boxes at the path of `types` inside `parent`, with their headers. */
function findBoxes(
  source: ByteSource,
  parent: ByteRange,
  [type, ...innerTypes]: string[],
): ByteRange[] {
  const boxes: ByteRange[] = [];
  let { start } = parent;
  while (start + BOX_HEADER_BYTES <= parent.end) {
    const end = Math.min(parent.end, start + readBoxSize(source, start));
    if (readText(source, start + 4, 4) === type) {
      boxes.push({ start, end });
    }
    start = end;
  }
  return innerTypes.length === 0
    ? boxes
    : boxes.flatMap((box) =>
        findBoxes(
          source,
          { ...box, start: box.start + BOX_HEADER_BYTES },
          innerTypes,
        ),
      );
}

/** A size of 1 announces a 64-bit size, and 0 means the rest of the file. */
function readBoxSize(source: ByteSource, start: number): number {
  const header = readView(source, start, 2 * BOX_HEADER_BYTES);
  const size =
    header.getUint32(0) === 1
      ? header.getUint32(8) * 2 ** 32 + header.getUint32(12)
      : header.getUint32(0);
  return size < BOX_HEADER_BYTES ? Infinity : size;
}

function encodeBox(type: string, ...parts: ArrayLike<number>[]): Uint8Array {
  const box = concatenateBytes([encodeUint32s(0), encodeAscii(type), ...parts]);
  box.set(encodeUint32s(box.length));
  return box;
}

function encodeUint32s(...values: number[]): Uint8Array {
  const view = new DataView(new ArrayBuffer(4 * values.length));
  values.forEach((value, index) => view.setUint32(4 * index, value));
  return new Uint8Array(view.buffer);
}
