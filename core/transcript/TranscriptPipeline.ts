import { CallsignDetector } from '@/core/callsign/CallsignDetector';
import { haveSameHomeCall } from '@/core/callsign/compareCallsigns';
import { LiveDecoder } from '@/core/decoder/LiveDecoder';
import type { DecodedWord } from '@/core/decoder/types';
import { Resampler } from '@/core/dsp/Resampler';
import { convertMsToSamples, SAMPLE_RATE_HZ } from '@/core/dsp/sampleRate';

import type { DetectedCall, ReceivedWord, SignalReading } from './types';

export interface TranscriptUpdate {
  /** The input at 8 kHz, silent where it was muted. */
  audio: Float32Array;
  /** The words that became final. */
  words: ReceivedWord[];
  /** Every mention in `words`, repeats included. */
  calls: DetectedCall[];
}

/** Turns PCM of any rate into the words and call signs of a transcript. */
export class TranscriptPipeline {
  /** For its controls and readings. Audio must go through `process`. */
  readonly decoder = new LiveDecoder();
  private inputRateHz = SAMPLE_RATE_HZ;
  private resampler = new Resampler(SAMPLE_RATE_HZ);
  private readonly callsignDetector = new CallsignDetector();
  private readonly totals = { characterCount: 0, wpm: 0, toneHz: 0 };

  /** `ownCall` is never reported as a call, and may be changed at any time. */
  constructor(public ownCall = '') {}

  /**
   * The length and the rate may change between calls. The first
   * `mutedDurationMs` of `samples` only advance the time.
   */
  process(
    samples: Float32Array,
    sampleRateHz: number,
    mutedDurationMs = 0,
  ): TranscriptUpdate {
    const audio = this.resample(samples, sampleRateHz);
    const mutedCount = Math.min(
      audio.length,
      convertMsToSamples(mutedDurationMs),
    );
    const words = mutedCount > 0 ? this.decoder.skip(mutedCount) : [];
    words.push(...this.decoder.process(audio.subarray(mutedCount)));
    return this.createUpdate(words, audio.fill(0, 0, mutedCount));
  }

  /** Makes the provisional words final before a gap in the input. */
  commitPending(): TranscriptUpdate {
    return this.createUpdate(this.decoder.skip(0));
  }

  /** Ends the input. */
  flush(): TranscriptUpdate {
    return this.createUpdate(this.decoder.flush());
  }

  /** Returns the words after the last final one, which may still change. */
  getProvisionalWords(): ReceivedWord[] {
    return this.decoder.getProvisionalWords().map(createReceivedWord);
  }

  /** Returns the means over all characters so far, or zeros without any. */
  getSummary(): SignalReading {
    const characterCount = Math.max(1, this.totals.characterCount);
    return {
      wpm: Math.round(this.totals.wpm / characterCount),
      toneHz: Math.round(this.totals.toneHz / characterCount),
    };
  }

  private resample(samples: Float32Array, sampleRateHz: number): Float32Array {
    if (sampleRateHz !== this.inputRateHz) {
      this.resampler = new Resampler(sampleRateHz);
      this.inputRateHz = sampleRateHz;
    }
    return this.resampler.process(samples);
  }

  private createUpdate(
    decodedWords: DecodedWord[],
    audio: Float32Array = new Float32Array(0),
  ): TranscriptUpdate {
    const words = decodedWords.map(createReceivedWord);
    words.forEach((word) => this.addToTotals(word));
    const calls = words.flatMap((word) =>
      this.callsignDetector
        .addWord(word)
        .mentions.filter(
          ({ callsign }) => !haveSameHomeCall(callsign, this.ownCall),
        )
        .map(({ callsign }) => ({
          callsign,
          atMs: word.atMs,
          isCertain: true,
        })),
    );
    return { audio, words, calls };
  }

  private addToTotals({ characters, wpm, toneHz }: DecodedWord): void {
    this.totals.characterCount += characters.length;
    this.totals.wpm += wpm * characters.length;
    this.totals.toneHz += toneHz * characters.length;
  }
}

function createReceivedWord(word: DecodedWord): ReceivedWord {
  return {
    isCut: false,
    stationId: 0,
    snrDb: null,
    ...word,
    isSelected: true,
    direction: 'rx',
    atMs: Math.round(word.startMs),
  };
}
