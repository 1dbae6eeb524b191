import type { DecodedWord } from '@/core/decoder/types';
import { Resampler } from '@/core/dsp/Resampler';
import { convertMsToSamples } from '@/core/dsp/sampleRate';
import { computeSum } from '@/core/dsp/statistics';
import type { AudioSource } from '@/core/wav/AudioSource';

import { extractFeatures } from './frontEnd/extractFeatures';
import { type CopyOptions, readLiveCopy } from './liveCopy';
import { NetworkStream, type RunModel } from './NetworkStream';
import { type Passage, planPassages } from './planPassages';
import { SEARCH_WEIGHTS, type SearchWeights } from './search/weights';
import { runTask, type Task } from './task';
import type { TimeRange } from './timeScale';
import { Transcriber } from './Transcriber';

/** Audio per unit of work, which then takes less than a frame on a phone. */
const CHUNK_LENGTH = convertMsToSamples(100);
/** The live decoder's share of the work. */
const LIVE_PROGRESS_FRACTION = 0.5;

export interface CorrectionOptions extends CopyOptions {
  runModel: RunModel;
  /** Awaited after each small unit of work. A rejection ends the correction. */
  onCheckpoint?: (progressFraction: number) => Promise<void>;
  weights?: SearchWeights;
}

/** Yields `range` of `audio` at 8 kHz. It reads one second at a time. */
function* readChunks(
  audio: AudioSource,
  range: TimeRange,
): Generator<Float32Array> {
  const { sampleRateHz } = audio;
  const resampler = new Resampler(sampleRateHz);
  const [startFrame, endFrame] = [range.startMs, range.endMs].map((timeMs) =>
    Math.round((timeMs * sampleRateHz) / 1000),
  );
  for (let frame = startFrame; frame < endFrame; frame += sampleRateHz) {
    const frameCount = Math.min(sampleRateHz, endFrame - frame);
    const samples = resampler.process(audio.readSamples(frame, frameCount));
    for (let start = 0; start < samples.length; start += CHUNK_LENGTH) {
      yield samples.subarray(start, start + CHUNK_LENGTH);
    }
  }
}

function countSamples({ startMs, endMs }: TimeRange): number {
  return convertMsToSamples(endMs - startMs);
}

function* readFeatures(
  chunks: Iterable<Float32Array>,
  passage: Passage,
): Task<Float32Array> {
  const samples = new Float32Array(countSamples(passage));
  let length = 0;
  for (const chunk of chunks) {
    const part = chunk.subarray(0, samples.length - length);
    samples.set(part, length);
    length += part.length;
    yield;
  }
  return yield* extractFeatures(samples, {
    ...passage,
    tones: passage.liveWords,
  });
}

/**
 * Decodes a recording in two passes, and returns its words over by over. It holds
 * the audio of only one passage at a time.
 */
export async function correctAudio(
  audio: AudioSource,
  options: CorrectionOptions,
): Promise<DecodedWord[]> {
  const { runModel, onCheckpoint, weights = SEARCH_WEIGHTS } = options;
  let progress = 0;
  const checkpoint = () => onCheckpoint?.(Math.min(1, progress));

  function* readWithProgress(range: TimeRange, progressPerSample: number) {
    for (const chunk of readChunks(audio, range)) {
      progress += progressPerSample * chunk.length;
      yield chunk;
    }
  }

  const recording = { startMs: 0, endMs: audio.durationMs };
  const liveChunks = readWithProgress(
    recording,
    LIVE_PROGRESS_FRACTION / countSamples(recording),
  );
  const liveCopy = await runTask(readLiveCopy(liveChunks, options), checkpoint);

  const passages = await runTask(
    planPassages(liveCopy, audio.durationMs),
    checkpoint,
  );
  const progressPerSample =
    (1 - LIVE_PROGRESS_FRACTION) / computeSum(passages.map(countSamples));
  const transcriber = new Transcriber(
    liveCopy.selectedWords,
    weights,
    options.alphabet,
  );
  const network = new NetworkStream(async (input) => {
    await checkpoint();
    return runModel(input);
  });
  let transcribedCount = 0;
  for (const passage of passages) {
    const chunks = readWithProgress(passage, progressPerSample);
    await network.appendPassage(
      await runTask(readFeatures(chunks, passage), checkpoint),
    );
    if (passage === passages[passages.length - 1]) await network.flush();
    for (const transitions of network.takeOutputs()) {
      await runTask(
        transcriber.transcribePassage(
          passages[transcribedCount++],
          transitions,
        ),
        checkpoint,
      );
    }
  }
  await onCheckpoint?.(1);
  return transcriber.listWords();
}
