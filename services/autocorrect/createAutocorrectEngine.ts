import { correctAudio } from '@/core/autocorrect/correctAudio';
import type { DecodedWord } from '@/core/decoder/types';
import { Resampler } from '@/core/dsp/Resampler';
import { convertMsToSamples } from '@/core/dsp/sampleRate';
import { formatTranscript } from '@/core/transcript/text';
import type { AudioSource } from '@/core/wav/AudioSource';
import { WavReader } from '@/core/wav/WavReader';
import type { FileStore } from '@/services/files/FileStore';
import type { Clock } from '@/services/system/Clock';
import { TimeSlicer } from '@/services/system/TimeSlicer';

import type { AutocorrectEngine } from './AutocorrectEngine';
import type { InferenceModel, LoadInferenceModel } from './InferenceModel';

/** Audio per unit of work, which then takes less than a frame on a phone. */
const CHUNK_LENGTH = convertMsToSamples(100);
const READ_DURATION_MS = 1000;

interface EngineServices {
  files: Pick<FileStore, 'openForReading'>;
  clock: Clock;
  loadModel: LoadInferenceModel;
}

function* readResampledChunks(audio: AudioSource): Generator<Float32Array> {
  const resampler = new Resampler(audio.sampleRateHz);
  for (const input of audio.readChunks(READ_DURATION_MS)) {
    const samples = resampler.process(input);
    for (let start = 0; start < samples.length; start += CHUNK_LENGTH) {
      yield samples.subarray(start, start + CHUNK_LENGTH);
    }
  }
}

/** The model is loaded by the first run. Runs must not overlap. */
export function createAutocorrectEngine({
  files,
  clock,
  loadModel,
}: EngineServices): AutocorrectEngine {
  let loadedModel: InferenceModel | undefined;

  return {
    async run(audioUri, onProgress, signal) {
      const file = files.openForReading(audioUri);
      try {
        const audio = new WavReader(file);
        const model = (loadedModel ??= await loadModel());
        const slicer = new TimeSlicer(clock, signal);
        const words: DecodedWord[] = [];
        await correctAudio(readResampledChunks(audio), {
          runModel: (input) => model.run(input),
          onWord: (word) => words.push(word),
          onCheckpoint(processedMs) {
            onProgress(Math.min(1, processedMs / audio.durationMs));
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
