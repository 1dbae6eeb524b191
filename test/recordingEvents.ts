import { SAMPLE_RATE_HZ } from '@/core/dsp/sampleRate';
import { encodePcm16Wav } from '@/core/wav/encodeWav';
import { listSessions } from '@/services/recordings/sessionRepository';

import { createTone } from './sessionFixtures';

const WAV_BYTES = encodePcm16Wav(createTone(1.5), SAMPLE_RATE_HZ);

function withLatestSession(action) {
  return async (app) => {
    const [session] = await listSessions(app.database);
    if (session) {
      action(app, session);
    }
  };
}

/** Events for random sequences. Each starts its task and does not wait for it. */
export const RECORDING_EVENTS = {
  importFile(app) {
    app.services.filePicker.setNextFile('tone.wav', WAV_BYTES);
    app.recordings.getState().pickAndImportFile();
  },
  cancelImport: (app) => app.recordings.getState().cancelImport(),
  startAutocorrect: withLatestSession((app, session) =>
    app.autocorrect.getState().startJob(session),
  ),
  cancelAutocorrect: withLatestSession((app, { id }) =>
    app.autocorrect.getState().cancelJob(id),
  ),
  deleteSession: withLatestSession((app, { id }) => {
    app.recordings.getState().deleteSession(id);
    app.confirmations.getState().answerRequest(true);
  }),
};
