import { recoverSessions } from '@/services/recordings/recoverSessions';
import type { Services } from '@/services/Services';

import {
  createAutocorrectStore,
  type AutocorrectStore,
} from './autocorrectStore';
import { createDecoderStore, type DecoderStore } from './decoderStore';
import { createLogbookStore, type LogbookStore } from './logbookStore';
import { createRecordingsStore, type RecordingsStore } from './recordingsStore';
import { createSenderStore, type SenderStore } from './senderStore';
import { createStoreContext, type StoreContext } from './StoreContext';

export interface Stores extends StoreContext {
  autocorrect: AutocorrectStore;
  decoder: DecoderStore;
  logbook: LogbookStore;
  recordings: RecordingsStore;
  sender: SenderStore;
}

/** Does all the work of a launch. Rejects if the database does not open. */
export async function createStores(services: Services): Promise<Stores> {
  const context = await createStoreContext(services);
  await recoverAndNotify(context);

  const decoder = createDecoderStore(context);
  const autocorrect = createAutocorrectStore(context);
  return {
    ...context,
    autocorrect,
    decoder,
    logbook: createLogbookStore(context),
    recordings: createRecordingsStore(context, decoder, autocorrect),
    sender: createSenderStore(context, decoder),
  };
}

async function recoverAndNotify({
  services,
  database,
  notices,
}: StoreContext): Promise<void> {
  const { showNotice } = notices.getState();
  try {
    const { recoveredSessionCount } = await recoverSessions(services, database);
    if (recoveredSessionCount > 0) {
      showNotice({
        kind: 'info',
        title: 'Recording recovered',
        message:
          'Zerobeat was closed unexpectedly. What it had saved is under Recordings.',
      });
    }
  } catch {
    // A full disk must not lock the user out of the screens that free space.
    showNotice({
      kind: 'warning',
      title: 'Recordings could not be checked',
      message:
        'Nothing was removed. Free some storage, then open Zerobeat again.',
    });
  }
}
