import type { IncomingFiles } from '@/services/files/IncomingFiles';

import { openBrowserFile } from './openBrowserFile';

/** A file dropped on the page stands for one that another app passes. */
export function createDroppedFiles(): IncomingFiles {
  return {
    addListener(listener) {
      const controller = new AbortController();
      const options = { signal: controller.signal };
      addEventListener('dragover', (event) => event.preventDefault(), options);
      addEventListener(
        'drop',
        (event) => {
          event.preventDefault();
          for (const file of event.dataTransfer?.files ?? []) {
            listener(openBrowserFile(file));
          }
        },
        options,
      );
      return () => controller.abort();
    },
  };
}
