import { SAMPLE_RATE_HZ } from '@/core/dsp/sampleRate';
import { parseTranscript } from '@/core/transcript/text';
import { loadSessionDetail } from '@/services/recordings/loadSessionDetail';
import { SessionRecorder } from '@/services/recordings/SessionRecorder';
import { findSession } from '@/services/recordings/sessionRepository';

import { flushPromises } from './flushPromises';

export function createTone(durationS) {
  return new Float32Array(durationS * SAMPLE_RATE_HZ).map(
    (_, index) => 0.5 * Math.sin(index * 0.55),
  );
}

export function startRecorder({ services, database }, options = {}) {
  return new SessionRecorder(services, database, {
    source: 'mic',
    isAudioEnabled: () => true,
    onSavingState: () => {},
    ...options,
  });
}

/** Records a second of audio for each word of `text`, and returns the session. */
export async function recordSession(
  app,
  text = 'CQ CQ DE K1ABD K',
  options = {},
) {
  const recorder = startRecorder(app, options);
  parseTranscript(text).forEach((word, index) => {
    recorder.appendAudio(createTone(1));
    recorder.appendWords([
      {
        ...word,
        atMs: index * 1000 + 500,
        endMs: index * 1000 + 900,
        stationId: 0,
        toneHz: 700,
        wpm: 20,
      },
    ]);
  });
  await recorder.finish();
  return findSession(app.database, recorder.sessionId);
}

/** Loads the session as its screen does, and lists its words and call signs. */
export async function loadDetail({ services, database }, sessionId) {
  const detail = await loadSessionDetail(services, database, sessionId, '');
  return (
    detail && {
      ...detail,
      words: detail.transcript.overs.flatMap((over) => over.words),
      callsigns: detail.transcript.calls.map((call) => call.callsign),
    }
  );
}

export function getAudioUri({ services }, sessionId) {
  return services.fileStore.getUri('recordings', `${sessionId}.wav`);
}

/** Answers the question that `action` raises, and resolves as `action` does. */
export async function answerQuestion(
  { confirmations },
  action,
  isConfirmed = true,
) {
  await flushPromises();
  confirmations.getState().answerRequest(isConfirmed);
  return action;
}
