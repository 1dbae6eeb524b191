import type { SignalStatus, StationStatus } from '@/core/decoder/types';
import { buildTranscript } from '@/core/transcript/buildTranscript';
import {
  formatTone,
  getStationLabel,
  roundTone,
} from '@/core/transcript/labels';
import type { NoTextReason } from '@/core/transcript/noTextReason';
import type { Transcript, TranscriptWord } from '@/core/transcript/types';
import { DEFAULT_TONE_RANGE, type ToneRange } from '@/core/waterfall/toneRange';
import type { WaterfallTile } from '@/core/waterfall/waterfall';
import type { CaptureFault } from '@/services/decoding/AudioCapture';
import type { SavingState } from '@/services/recordings/SessionRecorder';

import { EMPTY_VIEW, type TranscriptView } from './createTranscriptView';

/** While `paused` the Session is open, but a call or an app has the input. */
export type DecoderStatus =
  'idle' | 'starting' | 'listening' | 'paused' | 'sample';

/** What exists only while a session or the sample runs. */
interface ActivityState {
  status: DecoderStatus;
  sessionId: string | null;
  savingState: SavingState;
  /** Of the station in the transcript. */
  signal: SignalStatus;
  /** Every keyed tone, from low to high. */
  signals: StationStatus[];
}

/** What stays on the screen after Stop. It is not updated in the background. */
export interface TranscriptState extends TranscriptView {
  /** The recent overs of every station, which Clear does not affect. */
  transcript: Transcript;
  /** The words in progress that follow `lines`. */
  shownProvisionalWords: TranscriptWord[];
  followedStationId: number | null;
  noTextReason: NoTextReason | null;
  /** Gets no chip, and marks the stations that send it. */
  ownCall: string;
}

export interface DecoderState extends ActivityState, TranscriptState {
  /** The Session that the text belongs to, or null for the sample. */
  transcriptSessionId: string | null;
  toneRange: ToneRange;
  waterfallTiles: WaterfallTile[];
  fault: CaptureFault | null;
}

export const IDLE_ACTIVITY: ActivityState = {
  status: 'idle',
  sessionId: null,
  savingState: 'saving',
  signal: { level: 0, threshold: 0.5, wpm: null, toneHz: null },
  signals: [],
};

export const EMPTY_WATERFALL = {
  toneRange: DEFAULT_TONE_RANGE,
  waterfallTiles: [],
};

export const INITIAL_STATE: DecoderState = {
  ...IDLE_ACTIVITY,
  ...EMPTY_VIEW,
  ...EMPTY_WATERFALL,
  transcript: buildTranscript([]),
  shownProvisionalWords: [],
  followedStationId: null,
  noTextReason: null,
  ownCall: '',
  transcriptSessionId: null,
  fault: null,
};

export function isDecoding({ status }: DecoderState): boolean {
  return status === 'listening' || status === 'sample';
}

export function getDisplayedToneHz({
  signal,
  markers,
}: DecoderState): number | null {
  const toneHz =
    signal.toneHz ?? markers.find((marker) => marker.isFollowed)?.toneHz;
  return toneHz === undefined ? null : roundTone(toneHz);
}

export function hasText(state: DecoderState): boolean {
  return state.lines.length > 0 || state.shownProvisionalWords.length > 0;
}

/** A followed signal may have no word yet, and thus no Station. */
export function getFollowedLabel(state: DecoderState): string | null {
  if (state.followedStationId === null) {
    return null;
  }
  const station = state.transcript.stations.find(
    ({ id }) => id === state.followedStationId,
  );
  if (station) {
    return getStationLabel(station);
  }
  const { toneHz } = state.signal;
  return toneHz === null ? 'Signal' : formatTone(toneHz);
}

export function getKeyingStationIds({ signals }: DecoderState): number[] {
  return signals.flatMap(({ stationId, isKeying }) =>
    isKeying && stationId !== null ? stationId : [],
  );
}

export function isShowingSample(state: DecoderState): boolean {
  return state.transcriptSessionId === null;
}
