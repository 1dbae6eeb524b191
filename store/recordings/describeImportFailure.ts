import {
  BYTES_PER_MB,
  MAX_COMPRESSED_IMPORT_MINUTES,
  MAX_WAV_IMPORT_MINUTES,
  MIN_FREE_BYTES,
} from '@/constants/limits';
import { WavError, type WavErrorReason } from '@/core/wav/WavError';
import {
  ImportError,
  type ImportErrorReason,
} from '@/services/recordings/ImportError';
import type { Notice } from '@/store/noticeStore';

const UNREADABLE_MESSAGE =
  'It is not audio that Zerobeat can read. Choose a WAV, MP3, M4A, FLAC or Ogg file.';
const WAV_LIMIT = `${MAX_WAV_IMPORT_MINUTES / 60} hours`;

const MESSAGES: Record<ImportErrorReason | WavErrorReason, string> = {
  unreadable: UNREADABLE_MESSAGE,
  notWav: UNREADABLE_MESSAGE,
  unsupportedEncoding: UNREADABLE_MESSAGE,
  damaged: 'The WAV file is damaged or incomplete. Copy or export it again.',
  empty: 'The file holds no audio.',
  unsupportedRate:
    'Its sample rate is not supported. Save it again at 8 to 96 kHz.',
  wavTooLong: `It is longer than ${WAV_LIMIT}. Split it into shorter files.`,
  compressedTooLong: `Compressed audio is limited to ${MAX_COMPRESSED_IMPORT_MINUTES} minutes. Trim it, or convert it to WAV, which may last ${WAV_LIMIT}.`,
  lowSpace: `There is not enough storage. Zerobeat keeps ${MIN_FREE_BYTES / BYTES_PER_MB} MB free on the phone.`,
};

export function describeImportFailure(error: unknown): Notice {
  return {
    kind: 'error',
    title: 'File not imported',
    message:
      error instanceof ImportError || error instanceof WavError
        ? MESSAGES[error.reason]
        : 'It could not be read or saved. Check the free storage and try again.',
  };
}
