import { correctAudio } from '@/core/autocorrect/correctAudio';
import { formatTranscript } from '@/core/transcript/text';
import { WavReader } from '@/core/wav/WavReader';
import type { FileStore } from '@/services/files/FileStore';
import type { Clock } from '@/services/system/Clock';
import { CancellationError, TimeSlicer } from '@/services/system/TimeSlicer';

import type { AutocorrectEngine } from './AutocorrectEngine';
import type { InferenceModel, LoadInferenceModel } from './InferenceModel';

interface EngineServices {
  files: Pick<FileStore, 'openForReading'>;
  clock: Clock;
  loadModel: LoadInferenceModel;
}

/** Rejects as soon as `signal` is aborted, and leaves `promise` running. */
function rejectOnAbort<Value>(
  promise: Promise<Value>,
  signal: AbortSignal,
): Promise<Value> {
  return new Promise((resolve, reject) => {
    const cancelWait = () => reject(new CancellationError());
    if (signal.aborted) cancelWait();
    signal.addEventListener('abort', cancelWait);
    promise.then(resolve, reject);
  });
}

/** The model is loaded by the first run. Runs must not overlap. */
export function createAutocorrectEngine({
  files,
  clock,
  loadModel,
}: EngineServices): AutocorrectEngine {
  let modelPromise: Promise<InferenceModel> | undefined;

  function getModel(): Promise<InferenceModel> {
    modelPromise ??= loadModel().catch((error: unknown) => {
      modelPromise = undefined;
      throw error;
    });
    return modelPromise;
  }

  return {
    async run(audioUri, onProgress, signal, options) {
      const file = files.openForReading(audioUri);
      try {
        const audio = new WavReader(file);
        const model = await rejectOnAbort(getModel(), signal);
        const slicer = new TimeSlicer(clock, signal);
        const words = await correctAudio(audio, {
          ...options,
          runModel: (input) => model.run(input),
          onCheckpoint(progressFraction) {
            onProgress(progressFraction);
            return slicer.yieldIfDue();
          },
        });
        return { text: formatTranscript(words), words };
      } finally {
        file.close();
      }
    },
  };
}
