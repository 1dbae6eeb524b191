import { pickDocument } from '@/services/device/pickDocument';
import type { FilePicker } from '@/services/files/FilePicker';

import { openBrowserFile } from './openBrowserFile';

/** The phone's picker, which in a browser returns a File. */
export function createBrowserPicker(): FilePicker {
  return {
    async pickFile(kind) {
      const file = (await pickDocument(kind))?.file;
      return file ? openBrowserFile(file) : null;
    },
  };
}
