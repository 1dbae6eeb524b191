import { NotAdifError } from '@/services/logbook/import/AdifFileReader';
import type { Notice } from '@/store/noticeStore';

import type { TransferKind } from './logbookState';

export const EXPORT_SAVED_QUESTION = {
  title: 'Did you save or send the file?',
  message:
    'It is the only backup of your log. Contacts count as exported once you have.',
  confirmLabel: 'Yes, it is saved',
  cancelLabel: 'Not yet',
};

export function describeFailure(kind: TransferKind, error: unknown): Notice {
  if (kind === 'export') {
    return {
      kind: 'error',
      title: 'Log not exported',
      message: 'Check the free storage and try again.',
    };
  }
  return {
    kind: 'error',
    title: 'File not imported',
    message:
      error instanceof NotAdifError
        ? 'It is not an ADIF log. Export an .adi file, not ADX, CSV or Cabrillo.'
        : 'Your logbook is unchanged. Check the free storage and try again.',
  };
}
