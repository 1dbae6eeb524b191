import type { PickedFile } from '@/services/files/FilePicker';
import { importAudio } from '@/services/recordings/importAudio';
import { CancellationError } from '@/services/system/TimeSlicer';
import { increaseRevision } from '@/store/increaseRevision';
import { roundProgress } from '@/store/roundProgress';
import type { StoreContext } from '@/store/StoreContext';

import { describeImportFailure } from './describeImportFailure';
import type { RecordingsState, RecordingsStore } from './RecordingsState';

export function createImportActions(
  { services, database, settings, notices }: StoreContext,
  store: RecordingsStore,
): Pick<RecordingsState, 'importFile' | 'cancelImport'> {
  let controller: AbortController | null = null;

  async function importPickedFile(
    file: PickedFile,
    signal: AbortSignal,
  ): Promise<string> {
    const onProgress = (fraction: number) => {
      const progress = roundProgress(fraction);
      if (progress !== store.getState().activeImport?.progress) {
        store.setState({ activeImport: { fileName: file.name, progress } });
      }
    };
    onProgress(0);
    services.keepAwake.activate('import');
    try {
      const { ownCall } = settings.getState().values;
      const sessionId = await importAudio(services, database, {
        file,
        ownCall,
        onProgress,
        signal,
      });
      notices
        .getState()
        .showNotice({ kind: 'success', title: 'Audio imported' });
      return sessionId;
    } finally {
      services.keepAwake.deactivate('import');
      store.setState({ activeImport: null });
      increaseRevision(store);
    }
  }

  return {
    async importFile() {
      if (controller !== null) {
        return null;
      }
      controller = new AbortController();
      try {
        const file = await services.filePicker.pickFile('audio');
        return file && (await importPickedFile(file, controller.signal));
      } catch (error) {
        if (!(error instanceof CancellationError)) {
          notices.getState().showNotice(describeImportFailure(error));
        }
        return null;
      } finally {
        controller = null;
      }
    },
    cancelImport: () => controller?.abort(),
  };
}
