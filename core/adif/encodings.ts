import { TextDecoder } from '@exodus/bytes/encoding.js';

import { isAdifText } from './AdifReader';

/** What loggers write, by the labels of the Encoding Standard. */
export const ENCODINGS = [
  'windows-1252',
  'windows-1251',
  'windows-1250',
  'windows-1257',
  'windows-1253',
  'windows-1254',
  'windows-1255',
  'windows-1256',
  'windows-874',
  'shift_jis',
  'gb18030',
  'big5',
  'euc-kr',
  'utf-16le',
  'utf-16be',
  'utf-8',
] as const;
export type Encoding = (typeof ENCODINGS)[number];

export interface EncodingPreview {
  encoding: Encoding;
  /** Values of the file that depend on the encoding; empty if it has none. */
  text: string;
}

const MAX_PREVIEW_LENGTH = 80;
const NON_ASCII_WORDS_PATTERN = /[^<>\r\n]{0,20}[^\0-~][^<>\r\n]{0,30}/g;

/** Decodes `sampleBytes` in each encoding under which `startBytes` are ADIF. */
export function previewEncodings(
  startBytes: Uint8Array,
  sampleBytes: Uint8Array,
): EncodingPreview[] {
  return ENCODINGS.flatMap((encoding) => {
    const decoder = new TextDecoder(encoding);
    if (!isAdifText(decoder.decode(startBytes))) {
      return [];
    }
    const values = decoder.decode(sampleBytes).match(NON_ASCII_WORDS_PATTERN);
    const text = [...new Set(values?.map((value) => value.trim()))].join(' · ');
    return { encoding, text: text.slice(0, MAX_PREVIEW_LENGTH) };
  });
}
