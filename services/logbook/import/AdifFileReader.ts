import { TextDecoder } from '@exodus/bytes/encoding.js';

import {
  AdifReader,
  isAdifText,
  type ParsedRecord,
} from '@/core/adif/AdifReader';
import { detectOrigin, type FileOrigin } from '@/core/adif/detectOrigin';
import {
  previewEncodings,
  type Encoding,
  type EncodingPreview,
} from '@/core/adif/encodings';
import type { ByteSource } from '@/core/wav/ByteSource';
import { CONTACT_BATCH_SIZE } from '@/services/logbook/contactRows';

/** Holds about one batch of records, which Hermes parses within a frame. */
const CHUNK_BYTES = 32_768;
/** Far longer than any logger's header. */
const PROBE_BYTES = 65_536;

export class NotAdifError extends Error {
  constructor() {
    super(`The first ${PROBE_BYTES} bytes contain no ADIF tag`);
  }
}

export class NotUtf8Error extends Error {
  constructor(readonly previews: EncodingPreview[]) {
    super(
      [
        'The file is not UTF-8. Pass the encoding in which it reads correctly:',
        ...previews.map(({ encoding, text }) => `  ${encoding}: ${text}`),
      ].join('\n'),
    );
  }
}

/** Reads a file in batches. Without an `encoding`, it must be valid UTF-8. */
export class AdifFileReader {
  readonly origin: FileOrigin;
  private readonly sizeBytes: number;
  private readonly decoder: InstanceType<typeof TextDecoder>;
  private readonly reader = new AdifReader();
  private records: ParsedRecord[] = [];
  private offset = 0;

  constructor(
    private readonly file: ByteSource,
    encoding?: Encoding,
  ) {
    this.sizeBytes = file.getSizeBytes();
    this.decoder = new TextDecoder(encoding, { fatal: !encoding });
    const startText = this.readText(PROBE_BYTES);
    if (!isAdifText(startText)) {
      throw new NotAdifError();
    }
    this.origin = detectOrigin(startText);
    this.parseText(startText);
  }

  /** The part of the file that has been read, 0 to 1. */
  getProgress(): number {
    return Math.min(1, this.offset / this.sizeBytes);
  }

  hasMore(): boolean {
    return this.records.length > 0 || this.offset < this.sizeBytes;
  }

  /** The batch is empty if no record ends in the next chunk. */
  readBatch(): ParsedRecord[] {
    if (
      this.records.length < CONTACT_BATCH_SIZE &&
      this.offset < this.sizeBytes
    ) {
      this.parseText(this.readText(CHUNK_BYTES));
    }
    return this.records.splice(0, CONTACT_BATCH_SIZE);
  }

  private parseText(text: string): void {
    this.records = this.records.concat(
      this.reader.read(text, this.offset >= this.sizeBytes),
    );
  }

  private readText(length: number): string {
    const { file, offset } = this;
    const bytes = file.readBytes(offset, length);
    this.offset += length;
    try {
      return this.decoder.decode(bytes, { stream: true });
    } catch {
      // The invalid sequence may begin in the previous chunk.
      const previews = previewEncodings(
        file.readBytes(0, PROBE_BYTES),
        file.readBytes(Math.max(0, offset - CHUNK_BYTES), PROBE_BYTES),
      );
      throw previews.length > 0
        ? new NotUtf8Error(previews)
        : new NotAdifError();
    }
  }
}
