import { filePicker } from '@/services/device/filePicker';
import type { FilePicker } from '@/services/files/FilePicker';

import type { BrowserFileStore } from './BrowserFileStore';

/** The phone's picker, which in a browser returns an object URL to copy. */
export function createBrowserPicker(fileStore: BrowserFileStore): FilePicker {
  return {
    async pickFile(kind) {
      const picked = await filePicker.pickFile(kind);
      if (!picked) {
        return null;
      }
      const bytes = await (await fetch(picked.uri)).arrayBuffer();
      URL.revokeObjectURL(picked.uri);

      const uri = fileStore.getUri('picked', picked.name);
      const copy = fileStore.createFile(uri);
      copy.writeBytes(0, new Uint8Array(bytes));
      copy.close();
      return { uri, name: picked.name };
    },
  };
}
