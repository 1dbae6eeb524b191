import type { DecodedWord } from '@/core/decoder/types';
import {
  convertToAudioMs,
  convertToSessionMs,
  type AudioTimeline,
} from '@/core/recordings/audioTimeline';
import { isCorrectable } from '@/core/recordings/Correction';
import { createSessionView } from '@/core/recordings/createSessionView';
import type { SessionSummary } from '@/core/recordings/Session';
import type { Alphabet } from '@/core/settings/settings';
import type { TranscriptWord } from '@/core/transcript/types';
import type { TargetWord } from '@/services/autocorrect/AutocorrectEngine';
import type { Database } from '@/services/database/Database';
import type { Services } from '@/services/Services';
import { CancellationError } from '@/services/system/TimeSlicer';

import { saveCorrection } from './correctionRepository';
import { loadSessionDetail, type SessionDetail } from './loadSessionDetail';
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
  );
  if (detail?.audioStatus !== 'available') {
    throw new UnusableAudioError(
      `Audio of session ${session.id} has status ${detail?.audioStatus}`,
    );
  }
  const targetWords = listTargetWords(detail, stationId);
  const { words } = await services.autocorrectEngine.run(
    getRecordingUri(services.fileStore, getSessionFileName(session)),
    onProgress,
    signal,
    // Without measured words, the engine finds the stations itself.
    targetWords.length > 0 ? { alphabet, targetWords } : { alphabet },
  );
  return words.map((word) => convertToSessionWord(word, detail.timeline));
}

function listTargetWords(
  detail: SessionDetail,
  chosenStationId: number | null,
): TargetWord[] {
  const { timeline } = detail;
  return createSessionView(detail, chosenStationId)
    .originalWords.filter((word) =>
      isCorrectable(word, chosenStationId, timeline),
    )
    .flatMap(({ stationId, toneHz, atMs, endMs }) => {
      const startMs = convertToAudioMs(timeline, atMs);
      return stationId === null ||
        toneHz === null ||
        startMs === null ||
        endMs === null
        ? []
        : { stationId, toneHz, startMs, endMs: startMs + endMs - atMs };
    });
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
