import type { SessionSummary } from '@/core/recordings/Session';
import type { SqlExecutor } from '@/services/database/SqlConnection';
import type { Services } from '@/services/Services';
import { CancellationError } from '@/services/system/TimeSlicer';

import { inspectRecording } from './inspectRecording';
import { getRecordingUri } from './recordingFile';
import { saveAutocorrectState, saveCorrection } from './sessionRepository';

export class UnusableAudioError extends Error {}

/**
 * Runs Autocorrect on the session's recording and saves the result. A failure
 * sets the state to `failed`, and cancellation restores `autocorrectState`.
 * Both reject, and keep any earlier correction.
 */
export async function correctSession(
  {
    autocorrectEngine,
    fileStore,
  }: Pick<Services, 'autocorrectEngine' | 'fileStore'>,
  executor: SqlExecutor,
  { id, audioUri, autocorrectState }: SessionSummary,
  onProgress: (fraction: number) => void,
  signal: AbortSignal,
): Promise<void> {
  try {
    await saveAutocorrectState(executor, id, 'running');
    const { status } = inspectRecording(fileStore, audioUri);
    if (audioUri === null || status !== 'available') {
      throw new UnusableAudioError(
        `Audio of session ${id} has status ${status}`,
      );
    }
    const uri = getRecordingUri(fileStore, audioUri);
    const text = await autocorrectEngine.run(uri, onProgress, signal);
    if (signal.aborted) {
      throw new CancellationError();
    }
    await saveCorrection(executor, id, text);
  } catch (error) {
    const isCancelled = error instanceof CancellationError;
    await saveAutocorrectState(
      executor,
      id,
      isCancelled ? autocorrectState : 'failed',
    );
    throw error;
  }
}
