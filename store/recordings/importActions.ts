import type { ExternalFile } from '@/services/files/ExternalFile';
import { importAudio } from '@/services/recordings/import/importAudio';
import { SerialQueue } from '@/services/system/SerialQueue';
import { CancellationError } from '@/services/system/TimeSlicer';
import { roundProgress } from '@/store/roundProgress';
import type { StoreContext } from '@/store/StoreContext';

import { describeDamage, describeImportFailure } from './importNotices';
import { refreshLibrary } from './recordingQueries';
import type { RecordingsState, RecordingsStore } from './RecordingsState';

export function createImportActions(
  context: StoreContext,
  store: RecordingsStore,
): Pick<RecordingsState, 'pickAndImportFile' | 'importFile' | 'cancelImport'> {
  const { services, database, settings } = context;
  const { showNotice } = context.notices.getState();
  const queue = new SerialQueue();
  let controller: AbortController | null = null;
  let isPicking = false;

  async function runImport(file: ExternalFile): Promise<string> {
    const fileName = file.name;
    const onProgress = (fraction: number) => {
      const progress = roundProgress(fraction);
      if (progress !== store.getState().activeImport?.progress) {
        store.setState({ activeImport: { fileName, progress } });
      }
    };
    controller = new AbortController();
    onProgress(0);
    services.keepAwake.activate('import');
    try {
      const { sessionId, unreadableMs } = await importAudio(
        services,
        database,
        {
          file,
          settings: settings.getState().values,
          onProgress,
          signal: controller.signal,
        },
      );
      store.setState({ latestImport: { fileName, sessionId } });
      if (unreadableMs > 0) {
        showNotice(describeDamage(unreadableMs));
      }
      return sessionId;
    } finally {
      services.keepAwake.deactivate('import');
      store.setState({ activeImport: null });
      refreshLibrary(context);
      file.close();
    }
  }

  function reportFailure(error: unknown): null {
    if (!(error instanceof CancellationError)) {
      showNotice(describeImportFailure(error));
    }
    return null;
  }

  function importFile(file: ExternalFile): Promise<string | null> {
    return queue.enqueue(() => runImport(file)).catch(reportFailure);
  }

  return {
    async pickAndImportFile() {
      if (isPicking) {
        return null;
      }
      isPicking = true;
      const file = await services.filePicker
        .pickFile('media')
        .catch(reportFailure);
      isPicking = false;
      return file && importFile(file);
    },
    importFile,
    cancelImport: () => controller?.abort(),
  };
}
