import { readText, type ByteSource } from '@/core/wav/ByteSource';

const SIGNATURE_BYTES = 12;

const SIGNATURES = {
  // RIFX is the big-endian form; RF64 and BW64 allow files over 4 GB.
  WAV: /^(RIFF|RIFX|RF64|BW64)[^]{4}WAVE/,
  'MP3 or AAC': /^(ID3|\xff[\xe0-\xfd])/,
  'MP4 or M4A': /^[^]{4}ftyp/,
  FLAC: /^fLaC/,
  Ogg: /^OggS/,
  'WebM or Matroska': /^\x1a\x45\xdf\xa3/,
  AIFF: /^FORM[^]{4}AIF[FC]/,
  AMR: /^#!AMR/,
  AU: /^\.snd/,
  AVI: /^RIFF[^]{4}AVI /,
  CAF: /^caff/,
  FLV: /^FLV\x01/,
  MIDI: /^MThd/,
  'MPEG-1 or MPEG-2 video': /^\0\0\x01[\xb3\xba]/,
  'Windows Media': /^\x30\x26\xb2\x75/,
  GIF: /^GIF8/,
  JPEG: /^\xff\xd8\xff/,
  PDF: /^%PDF/,
  PNG: /^\x89PNG/,
  ZIP: /^PK\x03\x04/,
};

export type FormatName = keyof typeof SIGNATURES;

/** Returns the format that the first bytes of `source` declare, or null. */
export function identifyFormat(source: ByteSource): FormatName | null {
  const start = readText(source, 0, SIGNATURE_BYTES);
  const formatNames = Object.keys(SIGNATURES) as FormatName[];
  return formatNames.find((name) => SIGNATURES[name].test(start)) ?? null;
}
