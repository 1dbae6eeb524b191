import type { Sharing } from '@/services/files/Sharing';

import type { BrowserFileStore } from './BrowserFileStore';

/** Downloads what a phone would pass to its share sheet. */
export function createDownloadSharing(fileStore: BrowserFileStore): Sharing {
  return {
    shareFile: async (uri) => downloadFile(fileStore.readFile(uri)),
    shareText: async (text) => downloadFile(new File([text], 'zerobeat.txt')),
  };
}

function downloadFile(file: File): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = file.name;
  link.click();
  URL.revokeObjectURL(link.href);
}
