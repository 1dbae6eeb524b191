import { watchOutput } from '@/services/sending/watchOutput';
import { confirmSpeakerOutput } from '@/store/confirmSpeakerOutput';
import type { Stores } from '@/store/createStores';

import { confirmRadioIdle } from './confirmRadioIdle';

/**
 * Asks the user what must be asked, then holds the audio focus until `lease`
 * aborts. Aborts it after a refusal, and when the output may have changed.
 * Rejects if another app holds the audio.
 */
export async function acquireExerciseOutput(
  stores: Stores,
  lease: AbortController,
): Promise<void> {
  const { services } = stores;
  const { signal } = lease;
  const runOnAbort = (cleanUp: () => unknown) =>
    signal.aborted ? cleanUp() : signal.addEventListener('abort', cleanUp);

  const devices = await services.audioSession.getDevices();
  runOnAbort(watchOutput(services, devices, () => lease.abort()));
  for (const confirm of [confirmRadioIdle, confirmSpeakerOutput]) {
    if (signal.aborted || !(await confirm(stores))) {
      lease.abort();
      return;
    }
  }
  runOnAbort(await services.audioSession.acquireFocus());
}
