import { BYTES_PER_MB, MAX_ADIF_IMPORT_BYTES } from '@/constants/limits';
import { AdifRefusalError } from '@/services/logbook/importAdif';
import type { Notice } from '@/store/noticeStore';

const REFUSAL_MESSAGES: Record<AdifRefusalError['reason'], string> = {
  tooLarge: `It is larger than ${MAX_ADIF_IMPORT_BYTES / BYTES_PER_MB} MB. Export only the CW contacts, or a few years at a time.`,
  notAdif: 'It is not an ADIF log. Choose an .adi file saved as UTF-8 text.',
};

export const EXPORT_SAVED_QUESTION = {
  title: 'Did you save or send the file?',
  message:
    'It is the only backup of your log. Contacts count as exported once you have.',
  confirmLabel: 'Yes, it is saved',
  cancelLabel: 'Not yet',
};

export function describeImportFailure(error: unknown): Notice {
  return {
    kind: 'error',
    title: 'File not imported',
    message:
      error instanceof AdifRefusalError
        ? REFUSAL_MESSAGES[error.reason]
        : 'Your logbook is unchanged. Check the free storage and try again.',
  };
}

export function describeExportFailure(): Notice {
  return {
    kind: 'error',
    title: 'Log not exported',
    message: 'Check the free storage and try again.',
  };
}
