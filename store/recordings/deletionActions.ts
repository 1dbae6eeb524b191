import { deleteSessions } from '@/services/recordings/deleteSessions';
import { listSessions } from '@/services/recordings/sessionRepository';
import { deleteSharedCopies } from '@/services/recordings/shareRecording';
import type { AutocorrectStore } from '@/store/autocorrectStore';
import type { DecoderStore } from '@/store/decoderStore';
import type { StoreContext } from '@/store/StoreContext';

import { refreshLibrary } from './recordingQueries';
import type { RecordingsState, RecordingsStore } from './RecordingsState';

const DELETE_ONE_QUESTION = {
  title: 'Delete this recording?',
  message:
    'Its audio and transcript are removed for good. Contacts logged from it stay in the logbook.',
  confirmLabel: 'Delete',
};

type DeletionQuestion = typeof DELETE_ONE_QUESTION;

export function createDeletionActions(
  context: StoreContext,
  store: RecordingsStore,
  decoder: DecoderStore,
  autocorrect: AutocorrectStore,
): Pick<RecordingsState, 'deleteSession' | 'deleteAllSessions'> {
  const { services, database, confirmations, notices } = context;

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
      deleteSharedCopies(services.fileStore);
      return true;
    } finally {
      refreshLibrary(context);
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
