import type { AdifFields, AdifRecord } from './AdifRecord';
import {
  findValueEnd,
  findValueEndBeforeTag,
  MAX_TAG_LENGTH,
} from './findValueEnd';

export interface ParsedRecord extends AdifRecord {
  /** False if the file ends, or the next record starts, before its `<EOR>`. */
  isComplete: boolean;
  /** Fields whose declared length ends in a word, which were read to the next tag. */
  overlongFieldNames: string[];
}

/** `<NAME>`, `<NAME:length>` or `<NAME:length:type>`. */
const TAG_PATTERN =
  /<([^<>:]{1,80})(?:: ?(\d{1,6}) ?(?::([A-Za-z](?=>))?[^<>]{0,20})?)?>/g;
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
    for (let tag = findTag(text, 0); tag; tag = findTag(text, index)) {
      const name = tag[1].trim().toUpperCase();
      index = tag.index + tag[0].length;
      if (tag[2] === undefined) {
        this.readMarker(name);
        continue;
      }
      const length = Number(tag[2]);
      // Under every convention a value has at most two code units per count.
      if (!isLastChunk && index + 2 * length + MAX_TAG_LENGTH > text.length) {
        return tag.index;
      }
      const endIndex = this.findFieldEnd(text, index, length);
      REMAINDER_PATTERN.lastIndex = endIndex;
      const remainder = REMAINDER_PATTERN.exec(text)?.[0].trimEnd() ?? '';
      this.addField(name, text.slice(index, endIndex) + remainder, tag[3]);
      if (remainder) {
        this.record.overlongFieldNames.push(name);
      }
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

  private addField(name: string, value: string, dataType?: string): void {
    const { fields, dataTypes } = this.record;
    if (name === 'CALL' && fields.CALL && fields.CALL !== value) {
      // Where one record ends and the next starts is unknown, so neither is used.
      this.record.isComplete = false;
      this.finishedRecords.push({ ...this.record, fields: { ...fields } });
    }
    fields[name] = value || fields[name] || '';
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

function findTag(text: string, startIndex: number): RegExpExecArray | null {
  TAG_PATTERN.lastIndex = startIndex;
  return TAG_PATTERN.exec(text);
}

function createEmptyRecord(): ParsedRecord {
  return {
    fields: {},
    dataTypes: {},
    isComplete: true,
    overlongFieldNames: [],
  };
}
