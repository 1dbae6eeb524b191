import { createStore, type StoreApi } from 'zustand/vanilla';

import type { PickedFile } from '@/services/files/FilePicker';
import { deleteSessions } from '@/services/recordings/deleteSessions';
import { importAudio } from '@/services/recordings/importAudio';
import { listSessions } from '@/services/recordings/sessionRepository';
import { CancellationError } from '@/services/system/TimeSlicer';

import type { AutocorrectStore } from './autocorrectStore';
import type { DecoderStore } from './decoderStore';
import { describeImportFailure } from './describeImportFailure';
import { roundProgress } from './roundProgress';
import type { StoreContext } from './StoreContext';

interface RecordingsState {
  /** Increases whenever the list of sessions may have changed. */
  revision: number;
  /** `progress` is 0 to 1. */
  activeImport: { fileName: string; progress: number } | null;
  /** Asks for a file and imports it. Resolves to the new session's ID, or null. */
  importFile(): Promise<string | null>;
  cancelImport(): void;
  /** Asks first. Resolves to whether the session was deleted. */
  deleteSession(sessionId: string): Promise<boolean>;
  /** Asks first. Keeps a session that is being decoded or imported. */
  deleteAllSessions(): Promise<void>;
}

export type RecordingsStore = StoreApi<RecordingsState>;

export function createRecordingsStore(
  context: StoreContext,
  decoder: DecoderStore,
  autocorrect: AutocorrectStore,
): RecordingsStore {
  const store = createStore<RecordingsState>((_set, _get, self) => ({
    revision: 0,
    activeImport: null,
    ...createImportActions(context, self),
    ...createDeletionActions(context, self, decoder, autocorrect),
  }));
  decoder.subscribe((state, previousState) => {
    if (state.sessionId !== previousState.sessionId) {
      increaseRevision(store);
    }
  });
  return store;
}

function increaseRevision(store: RecordingsStore): void {
  store.setState(({ revision }) => ({ revision: revision + 1 }));
}

function createImportActions(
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

function createDeletionActions(
  { services, database, confirmations, notices }: StoreContext,
  store: RecordingsStore,
  decoder: DecoderStore,
  autocorrect: AutocorrectStore,
): Pick<RecordingsState, 'deleteSession' | 'deleteAllSessions'> {
  async function confirmAndDelete(
    sessionIds: string[],
    question: DeletionQuestion,
  ): Promise<boolean> {
    const { requestConfirmation } = confirmations.getState();
    if (!(await requestConfirmation({ ...question, isDestructive: true }))) {
      return false;
    }
    await Promise.all(sessionIds.map(autocorrect.getState().cancelJob));
    try {
      await deleteSessions(services, database, sessionIds);
      return true;
    } finally {
      increaseRevision(store);
    }
  }

  // The sessions are listed before the question, so that one that ends while
  // the dialog is open is kept, as the dialog says.
  async function deleteFinishedSessions(): Promise<void> {
    const isSessionOpen =
      decoder.getState().sessionId !== null ||
      store.getState().activeImport !== null;
    const sessions = await listSessions(database);
    await confirmAndDelete(
      sessions.map(({ id }) => id),
      createDeleteAllQuestion(isSessionOpen),
    );
  }

  function reportFailure(): false {
    notices.getState().showNotice({
      kind: 'error',
      title: 'Deletion not finished',
      message: 'Something could not be removed. Restart Zerobeat to finish it.',
    });
    return false;
  }

  return {
    deleteSession: (sessionId) =>
      confirmAndDelete([sessionId], DELETE_ONE_QUESTION).catch(reportFailure),
    async deleteAllSessions() {
      await deleteFinishedSessions().catch(reportFailure);
    },
  };
}

const DELETE_ONE_QUESTION = {
  title: 'Delete this recording?',
  message:
    'Its audio and transcript are removed for good. Contacts logged from it stay in the logbook.',
  confirmLabel: 'Delete',
};

type DeletionQuestion = typeof DELETE_ONE_QUESTION;

function createDeleteAllQuestion(isSessionOpen: boolean): DeletionQuestion {
  const keptData = isSessionOpen
    ? 'Your logbook and the session in progress are kept.'
    : 'Your logbook is kept.';
  return {
    title: 'Delete all recordings?',
    message: `Their audio and transcripts are removed for good. ${keptData}`,
    confirmLabel: 'Delete all',
  };
}
