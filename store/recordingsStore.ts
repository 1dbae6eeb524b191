import { createStore } from 'zustand/vanilla';

import { saveSessionName } from '@/services/recordings/sessionRepository';
import { shareRecording } from '@/services/recordings/shareRecording';

import type { AutocorrectStore } from './autocorrectStore';
import type { DecoderStore } from './decoderStore';
import { createDeletionActions } from './recordings/deletionActions';
import { createImportActions } from './recordings/importActions';
import {
  publishSessionName,
  refreshLibrary,
} from './recordings/recordingQueries';
import type {
  RecordingsState,
  RecordingsStore,
} from './recordings/RecordingsState';
import type { StoreContext } from './StoreContext';

export type { RecordingsStore };

export function createRecordingsStore(
  context: StoreContext,
  decoder: DecoderStore,
  autocorrect: AutocorrectStore,
): RecordingsStore {
  const { services, database, notices } = context;
  let isSharing = false;

  decoder.subscribe((state, previousState) => {
    if (state.sessionId !== previousState.sessionId) {
      refreshLibrary(context);
    }
  });

  return createStore<RecordingsState>((_set, _get, store) => ({
    activeImport: null,
    latestImport: null,
    ...createImportActions(context, store),
    ...createDeletionActions(context, store, decoder, autocorrect),

    async renameSession(sessionId, typedName) {
      const name = typedName.trim() || null;
      await saveSessionName(database, sessionId, name);
      publishSessionName(context, sessionId, name);
    },

    async shareAudio(session) {
      if (isSharing) {
        return;
      }
      isSharing = true;
      await shareRecording(services, session).catch(() =>
        notices.getState().showNotice({
          kind: 'error',
          title: 'The audio could not be shared',
          message: 'Check the free storage and try again.',
        }),
      );
      isSharing = false;
    },
  }));
}
