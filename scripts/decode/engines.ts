import type { DecodedWord } from '@/core/decoder/types';
import { buildTranscript } from '@/core/transcript/buildTranscript';
import type { PipelineCommand } from '@/core/transcript/pipeline/types';
import { selectOvers } from '@/core/transcript/selectOvers';
import { SignalAverage } from '@/core/transcript/SignalAverage';
import { TranscriptPipeline } from '@/core/transcript/TranscriptPipeline';
import type { Over, TranscriptWord } from '@/core/transcript/types';
import type { AudioSource } from '@/core/wav/AudioSource';

/** The length of a capture buffer on the phone. */
const CHUNK_DURATION_MS = 100;
/** At lower speeds the word gap alone is most of a second. */
const MIN_LATENCY_WPM = 12;

/** The transcript, or all that one station sent. */
export interface DecodedText {
  words: Pick<DecodedWord, 'characters' | 'isOverStart'>[];
  callsigns: string[];
  wpm: number;
  toneHz: number;
}

export interface DecodeResult extends DecodedText {
  /** In order of first appearance. An engine may omit them unless asked. */
  stations?: DecodedText[];
  /** Audio time from the end of each word until the live decoder committed it. */
  latenciesMs?: number[];
}

export type Engine = (
  audio: AudioSource,
  options: { includesStations: boolean },
) => Promise<DecodeResult>;

function describeOvers(overs: readonly Over[]): DecodedText {
  const words = overs.flatMap((over) => over.words);
  const average = new SignalAverage();
  words.forEach((word) => average.addWord({ ...word, isSelected: true }));
  return {
    words,
    callsigns: [...new Set(overs.flatMap((over) => over.callsigns))],
    ...average.getReading(),
  };
}

/** Returns what the app shows for the words of every station. */
export function createDecodeResult(
  words: readonly TranscriptWord[],
): DecodeResult {
  const transcript = buildTranscript(words);
  const stationIds = new Set(transcript.overs.map((over) => over.stationId));
  return {
    ...describeOvers(selectOvers(transcript, null)),
    stations: [...stationIds].map((stationId) =>
      describeOvers(
        transcript.overs.filter((over) => over.stationId === stationId),
      ),
    ),
  };
}

async function runLiveDecoder(audio: AudioSource): Promise<DecodeResult> {
  const pipeline = new TranscriptPipeline();
  const executeCommand = (command: PipelineCommand) =>
    pipeline.execute(command).flatMap((event) => {
      if (event.type === 'decoderError') throw event.error;
      return event.type === 'words' ? event.words : [];
    });

  const { sampleRateHz } = audio;
  const words: TranscriptWord[] = [];
  const latenciesMs: number[] = [];
  let elapsedMs = 0;
  for (const samples of audio.readChunks(CHUNK_DURATION_MS)) {
    elapsedMs += (samples.length * 1000) / sampleRateHz;
    for (const word of executeCommand({
      type: 'process',
      samples,
      sampleRateHz,
    })) {
      words.push(word);
      if (word.endMs !== null && (word.wpm ?? 0) >= MIN_LATENCY_WPM) {
        latenciesMs.push(elapsedMs - word.endMs);
      }
    }
  }
  words.push(...executeCommand({ type: 'end' }));
  return { ...createDecodeResult(words), latenciesMs };
}

export function getEngine(name: string): Engine {
  switch (name) {
    case 'live':
      return runLiveDecoder;
    case 'autocorrect':
      // Imported on demand, since the live engine needs no inference runtime.
      return async (audio, options) =>
        (await import('./runAutocorrect')).runAutocorrect(audio, options);
    case 'network':
      return async (audio, options) =>
        (await import('./runAutocorrect')).runNetwork(audio, options);
    default:
      throw new Error(
        `--engine must be live, autocorrect or network, got "${name}"`,
      );
  }
}
