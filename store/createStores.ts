import type { Services } from '@/services/Services';

import { announceTranscript } from './announceTranscript';
import {
  createAutocorrectStore,
  type AutocorrectStore,
} from './autocorrectStore';
import { createDecoderStore, type DecoderStore } from './decoderStore';
import {
  createIncomingFileStore,
  type IncomingFileStore,
} from './incomingFileStore';
import { createLogbookStore, type LogbookStore } from './logbookStore';
import { createOperatingStores, type OperatingStores } from './operatingStore';
import { recoverAndNotify } from './recordings/recoverAndNotify';
import { createRecordingsStore, type RecordingsStore } from './recordingsStore';
import { createSenderStore, type SenderStore } from './senderStore';
import { createStoreContext, type StoreContext } from './StoreContext';

export interface Stores extends StoreContext, OperatingStores {
  autocorrect: AutocorrectStore;
  decoder: DecoderStore;
  incomingFile: IncomingFileStore;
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
  const logbook = createLogbookStore(context);
  const recordings = createRecordingsStore(context, decoder, autocorrect);
  const sender = createSenderStore(context, decoder);
  announceTranscript(context, decoder, sender);
  return {
    ...context,
    ...(await createOperatingStores({ ...context, decoder, logbook, sender })),
    autocorrect,
    decoder,
    incomingFile: createIncomingFileStore(context, recordings, logbook),
    logbook,
    recordings,
    sender,
  };
}
