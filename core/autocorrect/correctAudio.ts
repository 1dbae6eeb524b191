import { LiveDecoder } from '@/core/decoder/LiveDecoder';
import type { DecodedWord } from '@/core/decoder/types';
import { convertSamplesToMs } from '@/core/dsp/sampleRate';

import { BLOCK_MS } from './blocks';
import { extractFeatures } from './frontEnd/extractFeatures';
import type { FeatureBlock } from './frontEnd/features';
import { LiveFallback } from './LiveFallback';
import { NetworkStream, type RunModel } from './NetworkStream';
import { LiveCopy } from './search/LiveCopy';
import { PrefixSearch } from './search/PrefixSearch';
import { SEARCH_WEIGHTS, type SearchWeights } from './search/weights';
import { Transcriber } from './Transcriber';

interface CorrectionOptions {
  runModel: RunModel;
  /** Receives each word once it is final, in order. */
  onWord: (word: DecodedWord) => void;
  /** Awaited after each small unit of work. A rejection ends the correction. */
  onCheckpoint?: (processedMs: number) => Promise<void>;
  weights?: SearchWeights;
}

/** Decodes a recording given as 8 kHz `chunks`, in constant memory. */
export async function correctAudio(
  chunks: Iterable<Float32Array>,
  {
    runModel,
    onWord,
    onCheckpoint,
    weights = SEARCH_WEIGHTS,
  }: CorrectionOptions,
): Promise<void> {
  const liveCopy = new LiveCopy();
  const fallback = new LiveFallback(onWord);
  const network = new NetworkStream(runModel);
  const transcriber = new Transcriber(
    new PrefixSearch(weights, liveCopy),
    (word) => fallback.emitWord(word),
  );
  // Reading and searching count half each, as the search runs behind.
  let processedMs = 0;

  function appendLiveWords(words: DecodedWord[]): void {
    liveCopy.appendWords(words);
    fallback.appendLiveWords(words);
  }

  function* decodeLive(): Generator<Float32Array> {
    const decoder = new LiveDecoder();
    for (const chunk of chunks) {
      appendLiveWords(decoder.process(chunk));
      processedMs += convertSamplesToMs(chunk.length) / 2;
      yield chunk;
    }
    appendLiveWords(decoder.flush());
  }

  async function processFeatures(features: FeatureBlock | null): Promise<void> {
    for (const block of await network.process(features)) {
      transcriber.process(block);
      processedMs += BLOCK_MS / 2;
      await onCheckpoint?.(processedMs);
    }
  }

  const getToneHint = (timeMs: number) => liveCopy.getToneHz(timeMs);
  for (const features of extractFeatures(decodeLive(), getToneHint)) {
    await onCheckpoint?.(processedMs);
    if (features) await processFeatures(features);
  }
  while (network.hasPendingBlocks()) await processFeatures(null);
  transcriber.flush();
  fallback.flush();
}
