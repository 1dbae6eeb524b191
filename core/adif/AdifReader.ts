import type { AdifFields, AdifRecord } from './AdifRecord';
import {
  findValueEnd,
  findValueEndBeforeTag,
  MAX_TAG_LENGTH,
} from './findValueEnd';
import { TagScanner, type Tag } from './TagScanner';

export interface ParsedRecord extends AdifRecord {
  /** False if the file ends, or the next record starts, before its `<EOR>`. */
  isComplete: boolean;
  /** Fields whose declared length ends in a word, which were read to the next tag. */
  overlongFieldNames: string[];
}

/** The rest of a word, and of its line up to the next tag. */
const REMAINDER_PATTERN = new RegExp(
  `(?!\\s)[\\w\\u00c0-\\uffff][^<\\r\\n]{0,${MAX_TAG_LENGTH - 1}}`,
  'y',
);

const MAX_BYTES_PER_CODE_UNIT = 3;
/** A length that exceeds its value's by more than this is not a miscount. */
const MAX_LENGTH_ERROR = 256;

/** Reads ADIF (.adi) text in chunks of any size, in memory that does not grow. */
export class AdifReader {
  header: AdifFields = {};
  private unreadText = '';
  private record = createEmptyRecord();
  private finishedRecords: ParsedRecord[] = [];
  /** False after a length that is far too large: no later value may hold a tag. */
  private areLengthsReliable = true;

  /** Returns the records that end in `chunk`, or that an earlier call held back. */
  read(chunk: string, isLastChunk: boolean): ParsedRecord[] {
    const text = this.unreadText + chunk;
    this.unreadText = text.slice(this.readTags(text, isLastChunk));
    if (isLastChunk) {
      this.record.isComplete = false;
      this.finishRecord();
    }
    return this.finishedRecords.splice(0);
  }

  /** Returns the index from which `text` must be read again with the next chunk. */
  private readTags(text: string, isLastChunk: boolean): number {
    let index = 0;
    const scanner = new TagScanner(text);
    for (let tag = scanner.findTag(0); tag; tag = scanner.findTag(index)) {
      index = scanner.endIndex;
      const length = tag.valueLength;
      if (length === null) {
        this.readMarker(tag.name);
        continue;
      }
      // Under every convention a value has at most two code units per count.
      if (!isLastChunk && index + 2 * length + MAX_TAG_LENGTH > text.length) {
        return scanner.startIndex;
      }
      const endIndex = this.findFieldEnd(text, index, length);
      this.addField(
        tag,
        text.slice(index, endIndex),
        readRemainder(text, endIndex),
      );
      index = endIndex;
    }
    return Math.max(index, text.length - MAX_TAG_LENGTH);
  }

  private findFieldEnd(text: string, index: number, length: number): number {
    if (!this.areLengthsReliable) {
      return findValueEndBeforeTag(text, index, length);
    }
    const endIndex = findValueEnd(text, index, length);
    this.areLengthsReliable =
      length <= MAX_BYTES_PER_CODE_UNIT * (endIndex - index) + MAX_LENGTH_ERROR;
    return endIndex;
  }

  private readMarker(name: string): void {
    if (name === 'EOR') {
      this.finishRecord();
    } else if (name === 'EOH') {
      this.header = this.record.fields;
      this.record = createEmptyRecord();
    }
  }

  private addField(
    { name, dataType }: Tag,
    value: string,
    remainder: string,
  ): void {
    const { fields, dataTypes, overlongFieldNames } = this.record;
    if (name === 'CALL' && fields.CALL && fields.CALL !== value) {
      // Where one record ends and the next starts is unknown, so neither is used.
      this.record.isComplete = false;
      this.finishedRecords.push({ ...this.record, fields: { ...fields } });
    }
    fields[name] = value + remainder || fields[name] || '';
    if (remainder) {
      overlongFieldNames.push(name);
    }
    if (dataType) {
      dataTypes[name] = dataType;
    }
  }

  private finishRecord(): void {
    if (Object.keys(this.record.fields).length > 0) {
      this.finishedRecords.push(this.record);
    }
    this.record = createEmptyRecord();
  }
}

/** True if `text`, the start of a file, has a tag that only ADIF has. */
export function isAdifText(text: string): boolean {
  return /<(EOH>|EOR>|CALL:\d)/i.test(text);
}

function readRemainder(text: string, index: number): string {
  if (' <\r\n'.includes(text.charAt(index))) {
    return '';
  }
  REMAINDER_PATTERN.lastIndex = index;
  return REMAINDER_PATTERN.exec(text)?.[0].trimEnd() ?? '';
}

function createEmptyRecord(): ParsedRecord {
  return {
    fields: {},
    dataTypes: {},
    isComplete: true,
    overlongFieldNames: [],
  };
}
