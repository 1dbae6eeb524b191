import type { DecodedWord } from '@/core/decoder/types';
import {
  TranscriptPipeline,
  type TranscriptUpdate,
} from '@/core/transcript/TranscriptPipeline';
import type { AudioSource } from '@/core/wav/AudioSource';

/** The length of a capture buffer on the phone. */
const CHUNK_DURATION_MS = 100;

interface CommittedWord extends DecodedWord {
  /** Audio time at which the live decoder committed it, unless by the flush. */
  committedAtMs?: number;
}

export interface DecodeResult {
  words: CommittedWord[];
  callsigns: string[];
  wpm: number;
  toneHz: number;
}

export type Engine = (audio: AudioSource) => Promise<DecodeResult>;

async function runLiveDecoder(audio: AudioSource): Promise<DecodeResult> {
  const pipeline = new TranscriptPipeline();
  const words: CommittedWord[] = [];
  const callsigns = new Set<string>();
  const collectUpdate = (update: TranscriptUpdate, committedAtMs?: number) => {
    update.words.forEach((word) => words.push({ ...word, committedAtMs }));
    update.calls.forEach(({ callsign }) => callsigns.add(callsign));
  };

  let elapsedMs = 0;
  for (const chunk of audio.readChunks(CHUNK_DURATION_MS)) {
    elapsedMs += (chunk.length * 1000) / audio.sampleRateHz;
    collectUpdate(pipeline.process(chunk, audio.sampleRateHz), elapsedMs);
  }
  collectUpdate(pipeline.flush());
  return { words, callsigns: [...callsigns], ...pipeline.getSummary() };
}

export function getEngine(name: string): Engine {
  switch (name) {
    case 'live':
      return runLiveDecoder;
    case 'autocorrect':
      // Imported on demand, since the live engine needs no inference runtime.
      return async (audio) =>
        (await import('./runAutocorrect')).runAutocorrect(audio);
    case 'network':
      return async (audio) =>
        (await import('./runAutocorrect')).runNetwork(audio);
    default:
      throw new Error(
        `--engine must be live, autocorrect or network, got "${name}"`,
      );
  }
}
