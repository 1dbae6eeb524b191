import { BYTES_PER_MB, MIN_FREE_BYTES } from '@/constants/limits';
import { formatElapsedTime } from '@/core/recordings/formatSession';
import {
  MAX_SAMPLE_RATE_HZ,
  MIN_SAMPLE_RATE_HZ,
} from '@/core/wav/parseWavHeader';
import {
  ImportError,
  type ImportRefusal,
} from '@/services/recordings/import/ImportError';
import type { Notice } from '@/store/noticeStore';

const READABLE_FORMATS =
  'Zerobeat opens WAV, MP3, M4A, FLAC, Ogg, Opus, MP4, MOV and WebM.';

export function describeImportFailure(error: unknown): Notice {
  return {
    kind: 'error',
    title: 'File not opened',
    message:
      error instanceof ImportError
        ? describeRefusal(error.refusal)
        : 'It could not be read or saved. Check the free storage and try again.',
  };
}

function describeRefusal(refusal: ImportRefusal): string {
  switch (refusal.reason) {
    case 'notMedia':
      return `It is not audio or video. ${READABLE_FORMATS}`;
    case 'unsupportedFormat':
      return `Its format is ${refusal.formatName}. ${READABLE_FORMATS}`;
    case 'unsupportedCodec':
      return `Its sound is in ${refusal.codecName ?? 'a rare format'}, which Zerobeat cannot read. Convert it to MP3 or WAV.`;
    case 'unsupportedRate':
      return `Its sample rate is not supported. Save it again at ${MIN_SAMPLE_RATE_HZ / 1000} to ${MAX_SAMPLE_RATE_HZ / 1000} kHz.`;
    case 'noSoundTrack':
      return 'The video has no sound.';
    case 'damaged':
      return 'It is damaged or incomplete. Copy or export it again.';
    case 'empty':
      return 'The file holds no audio.';
    case 'tooLong':
      return `It lasts ${formatElapsedTime(refusal.durationMs)}, and its format is limited to ${refusal.maxMinutes / 60} hours. Split it into shorter files.`;
    case 'lowSpace':
      return `There is not enough storage. Zerobeat keeps ${MIN_FREE_BYTES / BYTES_PER_MB} MB free on the phone.`;
  }
}

export function describeDamage(unreadableMs: number): Notice {
  const duration = formatElapsedTime(Math.ceil(unreadableMs / 1000) * 1000);
  return {
    kind: 'warning',
    title: 'The file is damaged or incomplete',
    message: `${duration} of it could not be read. The rest was decoded.`,
  };
}
