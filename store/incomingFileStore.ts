import { createStore, type StoreApi } from 'zustand/vanilla';

import { isAdifText } from '@/core/adif/AdifReader';
import { identifyFormat } from '@/core/media/identifyFormat';
import { readText } from '@/core/wav/ByteSource';
import type { ExternalFile } from '@/services/files/ExternalFile';

import type { LogbookStore } from './logbookStore';
import { describeImportFailure } from './recordings/importNotices';
import type { RecordingsStore } from './recordingsStore';
import type { StoreContext } from './StoreContext';

/** The copy of a large video takes longer than this, and needs a sign of life. */
const SLOW_OPENING_MS = 500;
const ADIF_SAMPLE_BYTES = 4096;
const ADIF_NAME_PATTERN = /\.ad(if?|x)$/i;

interface IncomingFileState {
  /** The screen that shows the newest file, until the app has gone there. */
  destination: 'Recordings' | 'Logbook' | null;
  clearDestination(): void;
}

export type IncomingFileStore = StoreApi<IncomingFileState>;

/** Imports each file that another app passes, as a log or as a recording. */
export function createIncomingFileStore(
  { services, notices }: StoreContext,
  recordings: RecordingsStore,
  logbook: LogbookStore,
): IncomingFileStore {
  const { showNotice } = notices.getState();
  const store = createStore<IncomingFileState>((set) => ({
    destination: null,
    clearDestination: () => set({ destination: null }),
  }));

  async function importFile(file: ExternalFile): Promise<void> {
    const isLog = isAdifFile(file);
    store.setState({ destination: isLog ? 'Logbook' : 'Recordings' });
    await (isLog ? logbook : recordings).getState().importFile(file);
  }

  services.incomingFiles.addListener((pendingFile) => {
    const cancelTimer = services.clock.setTimer(
      () => showNotice({ kind: 'info', title: 'Opening the file…' }),
      SLOW_OPENING_MS,
    );
    pendingFile
      .finally(cancelTimer)
      .then(importFile)
      .catch((error) => showNotice(describeImportFailure(error)));
  });
  return store;
}

function isAdifFile(file: ExternalFile): boolean {
  // Without its zero bytes, ASCII text in UTF-16 reads as ASCII.
  const start = readText(file, 0, ADIF_SAMPLE_BYTES).replaceAll('\0', '');
  return (
    identifyFormat(file) === null &&
    (ADIF_NAME_PATTERN.test(file.name) || isAdifText(start))
  );
}
