import { createStore } from 'zustand/vanilla';

import type { AutocorrectStore } from './autocorrectStore';
import type { DecoderStore } from './decoderStore';
import { increaseRevision } from './increaseRevision';
import { createDeletionActions } from './recordings/deletionActions';
import { createImportActions } from './recordings/importActions';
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
