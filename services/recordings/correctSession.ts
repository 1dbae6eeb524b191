import type { DecodedWord } from '@/core/decoder/types';
import {
  convertToAudioMs,
  convertToSessionMs,
  type AudioTimeline,
} from '@/core/recordings/audioTimeline';
import { isCorrectable } from '@/core/recordings/Correction';
import { createSessionView } from '@/core/recordings/createSessionView';
import type { SessionSummary } from '@/core/recordings/Session';
import { findSimultaneousWord } from '@/core/recordings/wordTimes';
import type { Alphabet } from '@/core/settings/settings';
import { isUncertain, markAsCut } from '@/core/transcript/confidence';
import type { TranscriptWord } from '@/core/transcript/types';
import type { TargetWord } from '@/services/autocorrect/AutocorrectEngine';
import type { Database } from '@/services/database/Database';
import type { Services } from '@/services/Services';
import { CancellationError } from '@/services/system/TimeSlicer';

import { saveCorrection } from './correctionRepository';
import { loadSessionDetail } from './loadSessionDetail';
import { getRecordingUri, getSessionFileName } from './recordingFile';
import type { RecordingServices } from './RecordingServices';
import { saveAutocorrectState } from './sessionRepository';

export class UnusableAudioError extends Error {}

type CorrectionServices = RecordingServices &
  Pick<Services, 'autocorrectEngine'>;

export interface CorrectionChoice {
  /** Null corrects the session's transcript. */
  stationId: number | null;
  alphabet: Alphabet;
}

interface CorrectionRequest extends CorrectionChoice {
  session: SessionSummary;
  ownCall: string;
  onProgress(fraction: number): void;
  signal: AbortSignal;
}

/**
 * Runs Autocorrect on the session's recording and saves the result. A failure
 * sets the state to `failed`, and cancellation restores `autocorrectState`.
 * Both reject, and keep any earlier correction.
 */
export async function correctSession(
  services: CorrectionServices,
  database: Database,
  request: CorrectionRequest,
): Promise<void> {
  const { session, stationId, signal } = request;
  try {
    await saveAutocorrectState(database, session.id, 'running');
    const words = await runEngine(services, database, request);
    if (signal.aborted) {
      throw new CancellationError();
    }
    await saveCorrection(database, session.id, { stationId, words });
  } catch (error) {
    const isCancelled = error instanceof CancellationError;
    await saveAutocorrectState(
      database,
      session.id,
      isCancelled ? session.autocorrectState : 'failed',
    );
    throw error;
  }
}

async function runEngine(
  services: CorrectionServices,
  database: Database,
  {
    session,
    stationId,
    alphabet,
    ownCall,
    onProgress,
    signal,
  }: CorrectionRequest,
): Promise<TranscriptWord[]> {
  const detail = await loadSessionDetail(
    services,
    database,
    session.id,
    ownCall,
    signal,
  );
  if (detail?.audioStatus !== 'available') {
    throw new UnusableAudioError(
      `Audio of session ${session.id} has status ${detail?.audioStatus}`,
    );
  }
  const { timeline } = detail;
  const originals = createSessionView(detail, stationId).originalWords.filter(
    (word) => isCorrectable(word, stationId, timeline),
  );
  const targetWords = originals.flatMap(
    (word) => convertToTargetWord(word, timeline) ?? [],
  );
  const { words } = await services.autocorrectEngine.run(
    getRecordingUri(services.fileStore, getSessionFileName(session)),
    onProgress,
    signal,
    // Without measured words, the engine finds the stations itself.
    targetWords.length > 0 ? { alphabet, targetWords } : { alphabet },
  );
  return words.map((word) =>
    inheritCut(convertToSessionWord(word, timeline), originals),
  );
}

/** Returns null for a word of schema 1, which has no measurements. */
function convertToTargetWord(
  { stationId, toneHz, atMs, endMs }: TranscriptWord,
  timeline: AudioTimeline,
): TargetWord | null {
  const startMs = convertToAudioMs(timeline, atMs);
  return stationId === null ||
    toneHz === null ||
    startMs === null ||
    endMs === null
    ? null
    : { stationId, toneHz, startMs, endMs: startMs + endMs - atMs };
}

/** The audio does not show where Stop, a pause or our transmission cut a word. */
function inheritCut(
  word: TranscriptWord,
  originals: TranscriptWord[],
): TranscriptWord {
  const original = findSimultaneousWord(originals, word);
  return original?.isCut
    ? markAsCut(word, original.characters.slice(-1).some(isUncertain))
    : word;
}

function convertToSessionWord(
  word: DecodedWord,
  timeline: AudioTimeline,
): TranscriptWord {
  const { startMs, endMs, ...content } = word;
  const atMs = Math.round(convertToSessionMs(timeline, startMs));
  return {
    ...content,
    direction: 'rx',
    isSelected: true,
    atMs,
    endMs: atMs + Math.round(endMs - startMs),
  };
}
