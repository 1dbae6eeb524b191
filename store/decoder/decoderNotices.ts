import { BYTES_PER_MB, MIN_FREE_BYTES } from '@/constants/limits';
import type { DecodingFailure } from '@/services/decoding/DecodingEvent';
import type { SavingState } from '@/services/recordings/SessionRecorder';
import type { Notice } from '@/store/noticeStore';

export const ADAPTER_LOST_NOTICE: Notice = {
  kind: 'warning',
  title: 'Adapter disconnected',
  message: 'Decoding continues with the microphone.',
};

export const DECODER_ERROR_NOTICE: Notice = {
  kind: 'error',
  title: 'The decoder had to restart',
  message:
    'A few words may be missing from the text. The recording is complete.',
};

export const SAVING_NOTICES: Partial<Record<SavingState, Notice>> = {
  lowSpace: {
    kind: 'warning',
    title: 'Low storage: audio is not being saved',
    message: `Decoding continues. Saving resumes when ${MIN_FREE_BYTES / BYTES_PER_MB} MB are free.`,
  },
  writeFailed: {
    kind: 'error',
    title: 'Storage is full: saving is paused',
    message: 'Decoding continues. Free some space to keep this session.',
  },
};

export const FAILURE_NOTICES: Record<DecodingFailure, Notice> = {
  closeFailed: {
    kind: 'error',
    title: 'The end of this session is not saved yet',
    message: 'Free some storage and keep Zerobeat open. It will then be saved.',
  },
  sampleFailed: {
    kind: 'error',
    title: 'The sample could not be played',
    message: 'A call or another app may be using the speaker.',
  },
};
