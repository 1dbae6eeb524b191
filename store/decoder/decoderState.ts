import type { SignalStatus } from '@/core/decoder/types';
import { appendWords } from '@/core/transcript/lines';
import type {
  DetectedCall,
  TranscriptLine,
  TranscriptWord,
} from '@/core/transcript/types';
import type { WaterfallRow } from '@/core/waterfall/waterfall';
import type { CaptureFault } from '@/services/decoding/AudioCapture';
import type { SavingState } from '@/services/recordings/SessionRecorder';

/** These keep memory flat. The Session in the database keeps everything. */
export const MAX_LINE_COUNT = 200;
const MAX_CALLSIGN_COUNT = 20;
/** Over an hour at 20 WPM, which is longer than a contact. */
const MAX_RECENT_WORD_COUNT = 1500;

/** Larger than the jitter of the tone estimate. */
const TONE_STEP_HZ = 5;

/** While `paused` the Session is open, but a call or an app has the input. */
export type DecoderStatus =
  'idle' | 'starting' | 'listening' | 'paused' | 'sample';

/** What exists only while a session or the sample runs. */
interface ActivityState {
  status: DecoderStatus;
  sessionId: string | null;
  savingState: SavingState;
  provisionalWords: TranscriptWord[];
  signal: SignalStatus;
  waterfallRows: WaterfallRow[];
  lockedToneHz: number | null;
}

/** What stays on the screen after Stop. */
interface TranscriptState {
  lines: TranscriptLine[];
  /** Newest first. */
  callsigns: string[];
  /** The source of a contact's details, which Clear does not affect. */
  recentWords: TranscriptWord[];
  /** The Session that the text belongs to, or null for the sample. */
  transcriptSessionId: string | null;
}

export interface DecoderState extends ActivityState, TranscriptState {
  fault: CaptureFault | null;
}

export const IDLE_ACTIVITY: ActivityState = {
  status: 'idle',
  sessionId: null,
  savingState: 'saving',
  provisionalWords: [],
  signal: { level: 0, threshold: 0.5, wpm: null, toneHz: null },
  waterfallRows: [],
  lockedToneHz: null,
};

export const EMPTY_TRANSCRIPT: TranscriptState = {
  lines: [],
  callsigns: [],
  recentWords: [],
  transcriptSessionId: null,
};

export const INITIAL_STATE: DecoderState = {
  ...IDLE_ACTIVITY,
  ...EMPTY_TRANSCRIPT,
  fault: null,
};

export function isDecoding({ status }: DecoderState): boolean {
  return status === 'listening' || status === 'sample';
}

/** Returns the followed tone, rounded so that its readout does not flicker. */
export function getDisplayedToneHz(state: DecoderState): number | null {
  const toneHz = state.signal.toneHz ?? state.lockedToneHz;
  return toneHz && Math.round(toneHz / TONE_STEP_HZ) * TONE_STEP_HZ;
}

export function hasText({ lines, provisionalWords }: DecoderState): boolean {
  return lines.length > 0 || provisionalWords.length > 0;
}

export function isShowingSample(state: DecoderState): boolean {
  return state.transcriptSessionId === null;
}

export function extendTranscript(
  state: TranscriptState,
  words: readonly TranscriptWord[],
  calls: readonly DetectedCall[] = [],
): Omit<TranscriptState, 'transcriptSessionId'> {
  return {
    lines: appendWords(state.lines, words).slice(-MAX_LINE_COUNT),
    callsigns: calls.reduce(addCallsign, state.callsigns),
    recentWords: state.recentWords.concat(words).slice(-MAX_RECENT_WORD_COUNT),
  };
}

/** The first two keep their order, so that chips do not swap during a contact. */
function addCallsign(
  callsigns: string[],
  { callsign }: DetectedCall,
): string[] {
  if (callsigns.slice(0, 2).includes(callsign)) {
    return callsigns;
  }
  const otherCallsigns = callsigns.filter((other) => other !== callsign);
  return [callsign, ...otherCallsigns].slice(0, MAX_CALLSIGN_COUNT);
}
