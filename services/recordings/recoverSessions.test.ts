import { parseTranscript } from '@/core/transcript/text';
import { encodePcm16Wav } from '@/core/wav/encodeWav';
import { createStores } from '@/store/createStores';
import { createFakeServices, killApp } from '@/test/fakes/createFakeServices';
import { flushPromises } from '@/test/flushPromises';
import {
  createTone,
  getAudioUri,
  loadDetail,
  recordSession,
  startRecorder,
} from '@/test/sessionFixtures';

import { deleteSessions } from './deleteSessions';
import { RECORDING_HEADER_BYTES } from './recordingFile';
import { listSessions } from './sessionRepository';

let app;

beforeEach(async () => {
  app = await createStores(createFakeServices());
});

async function restartApp() {
  await flushPromises();
  app = await createStores(killApp(app.services));
}

function startLiveSession() {
  const recorder = startRecorder(app);
  recorder.appendAudio(createTone(3.5));
  recorder.appendWords(parseTranscript('CQ DE K1ABC'));
  return recorder;
}

test('a session that was killed is closed with its text and all but a second of audio', async () => {
  const recorder = startLiveSession();
  await flushPromises();
  recorder.appendAudio(createTone(3));
  await restartApp();
  expect(await loadDetail(app, recorder.sessionId)).toMatchObject({
    audioStatus: 'available',
    session: {
      preview: 'CQ DE K1ABC',
      durationMs: 6000,
      audioDurationMs: 6000,
    },
  });
});

test('the header of a killed recording declares its audio, as players need', async () => {
  const { sessionId } = startLiveSession();
  await restartApp();
  const bytes = Buffer.from(
    app.services.fileStore.getFileBytes(getAudioUri(app, sessionId)),
  );
  expect(bytes.readUInt32LE(RECORDING_HEADER_BYTES - 4)).toBe(
    bytes.length - RECORDING_HEADER_BYTES,
  );
});

test('the user is told of a recovery once', async () => {
  startLiveSession();
  await restartApp();
  expect(app.notices.getState().latestNotice.title).toBe('Recording recovered');
  await restartApp();
  expect(app.notices.getState().latestNotice).toBeNull();
});

test.each([
  ['available', encodePcm16Wav(createTone(2), 8000), 2000],
  ['damaged', new Uint8Array(9000), 0],
])(
  'a file with no row becomes a session whose audio is %s',
  async (audioStatus, bytes, durationMs) => {
    app.services.fileStore.setFileBytes(getAudioUri(app, 'orphan'), bytes);
    await restartApp();
    const [session] = await listSessions(app.database);
    expect(await loadDetail(app, session.id)).toMatchObject({
      audioStatus,
      session: { source: 'recovery', audioUri: 'orphan.wav', durationMs },
    });
  },
);

test.each([
  ['before the file is removed', /^SELECT id, audioUri/],
  ['after the file is removed', /^DELETE/],
])('a deletion killed %s is completed', async (_, killedStatement) => {
  const session = await recordSession(app);
  const { services, database } = app;
  const nextServices = await new Promise((resolve) => {
    services.databaseFile.onStatement = (sql) =>
      killedStatement.test(sql) && resolve(killApp(services));
    deleteSessions(services, database, [session.id]);
  });
  app = await createStores(nextServices);
  expect(await app.database.getRows('SELECT id FROM Session')).toEqual([]);
  expect(nextServices.fileStore.listFiles('recordings')).toEqual([]);
});

test('an Autocorrect that was killed is offered for retry', async () => {
  app.autocorrect.getState().startJob(await recordSession(app));
  await restartApp();
  expect(await listSessions(app.database)).toMatchObject([
    { autocorrectState: 'failed' },
  ]);
});

test('a recovery that the disk refuses is reported, and done at the next launch', async () => {
  startLiveSession();
  await flushPromises();
  const services = killApp(app.services);
  services.databaseFile.isDiskFull = true;
  app = await createStores(services);
  expect(app.notices.getState().latestNotice.kind).toBe('warning');
  await restartApp();
  expect(await listSessions(app.database)).toMatchObject([
    { preview: 'CQ DE K1ABC' },
  ]);
});

test('a file that cannot be deleted does not keep a killed session unlisted', async () => {
  await recordSession(app);
  await app.database.run('UPDATE Session SET isDeleting = 1');
  const { sessionId } = startLiveSession();
  await flushPromises();
  const services = killApp(app.services);
  services.fileStore.deleteFile = () => {
    throw new Error('EBUSY');
  };
  app = await createStores(services);
  expect(await listSessions(app.database)).toMatchObject([{ id: sessionId }]);
});
