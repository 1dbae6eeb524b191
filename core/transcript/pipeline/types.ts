import type { SignalStatus, StationStatus } from '@/core/decoder/types';
import type { Settings } from '@/core/settings/settings';
import type { NoTextReason } from '@/core/transcript/noTextReason';
import type { Pause, SentText, TranscriptWord } from '@/core/transcript/types';

export type DecodingSettings = Pick<
  Settings,
  'alphabet' | 'autoGain' | 'manualGainDb' | 'manualThreshold'
>;

/** What the events report. Each level includes the ones before it. */
export type EventDetail = 'finalWords' | 'provisionalWords' | 'readings';

export type PipelineCommand =
  /** The length and the rate may change from one buffer to the next. */
  | { type: 'process'; samples: Float32Array; sampleRateHz: number }
  /** The input is complete, as at the end of a file, so no word is cut. */
  | { type: 'end' }
  /** The input stops or pauses, which cuts the words in progress. */
  | { type: 'cut' }
  /** The input continues after `cut`. Both times are wall-clock times. */
  | { type: 'resume'; startTimeMs: number; endTimeMs: number }
  /** Mutes the input, in the recording too. */
  | { type: 'beginTransmission' }
  /** `undeliveredMs` of input were captured, but are not yet processed. */
  | { type: 'endTransmission'; sent: SentText; undeliveredMs: number }
  /** Null returns to the selection policy's choice. */
  | { type: 'followStation'; stationId: number | null }
  /** Follows the nearest signal, or the next one to appear at `toneHz`. */
  | { type: 'followTone'; toneHz: number; toleranceHz: number }
  | { type: 'applySettings'; settings: DecodingSettings }
  | { type: 'setDetail'; detail: EventDetail }
  /** The latest `process` took `durationMs`. Too much narrows the search. */
  | { type: 'reportProcessingTime'; durationMs: number };

/** What changes with every buffer and is shown, but never stored. */
export interface Readings {
  /** Of the station in the transcript. */
  signal: SignalStatus;
  /** Every keyed tone, from low to high. */
  signals: StationStatus[];
  spectrum: Float32Array;
}

/** Both are null while there is text. */
export interface Diagnosis {
  /** Of the last seconds. */
  currentReason: NoTextReason | null;
  /** Of all the input so far. */
  overallReason: NoTextReason | null;
}

export type PipelineEvent =
  /** The input at 8 kHz, silent where it was muted. */
  | { type: 'audio'; samples: Float32Array }
  /** The new final words, ours included, and all that may still change. */
  | {
      type: 'words';
      words: TranscriptWord[];
      provisionalWords: TranscriptWord[];
    }
  | { type: 'pause'; pause: Pause }
  /** The result of `followTone`. */
  | { type: 'follow'; stationId: number; signal: SignalStatus }
  | { type: 'readings'; readings: Readings }
  /** The explanation for the lack of text has changed. */
  | { type: 'diagnosis'; diagnosis: Diagnosis }
  /** The decoder threw and was replaced. The `audio` events are complete. */
  | { type: 'decoderError'; error: unknown };
