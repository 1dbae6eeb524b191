import { findSession } from '@/services/recordings/sessionRepository';
import { createFakeServices } from '@/test/fakes/createFakeServices';
import { getAudioUri, loadDetail, recordSession } from '@/test/sessionFixtures';

import { createAutocorrectStore, selectJobState } from './autocorrectStore';
import { createStoreContext } from './StoreContext';

const ORIGINAL_TEXT = 'DE K1ABD';
const CORRECTED_TEXT = 'DE K1ABC';

let app, engine, store, session;

beforeEach(async () => {
  app = await createStoreContext(createFakeServices());
  engine = app.services.autocorrectEngine;
  engine.text = CORRECTED_TEXT;
  store = createAutocorrectStore(app);
  session = await recordSession(app, ORIGINAL_TEXT);
});

function advanceJob(fraction) {
  return app.services.clock.advance(fraction * engine.durationMs);
}

function runJob(fraction = 1) {
  store.getState().startJob(session);
  return advanceJob(fraction);
}

/** Checks the state that the screens show and the one in the database. */
async function expectSession(autocorrectState, correctedTranscript) {
  expect(selectJobState(store.getState(), session)).toBe(autocorrectState);
  expect(await findSession(app.database, session.id)).toMatchObject({
    autocorrectState,
    correctedTranscript,
    preview: ORIGINAL_TEXT,
  });
}

test('a job reports its progress while it runs', async () => {
  await runJob(0.5);
  expect(store.getState().jobs[session.id].progress).toBe(0.5);
  await expectSession('running', null);
});

test('a finished job saves its text beside the original', async () => {
  await runJob();
  await expectSession('done', CORRECTED_TEXT);
});

test('the phone is kept awake until the job ends', async () => {
  await runJob(0.5);
  expect([...app.services.keepAwake.activeTags]).toEqual(['autocorrect']);
  await advanceJob(0.5);
  expect([...app.services.keepAwake.activeTags]).toEqual([]);
});

test('a job resumes after the app was suspended', async () => {
  await runJob(0.5);
  app.services.appLifecycle.setForeground(false);
  app.services.clock.stall(600_000);
  app.services.appLifecycle.setForeground(true);
  await advanceJob(0.5);
  await expectSession('done', CORRECTED_TEXT);
});

test.each([
  ['none', null, async () => {}],
  ['done', CORRECTED_TEXT, runJob],
])(
  'Cancel restores the state %s',
  async (state, correctedText, prepareSession) => {
    await prepareSession();
    await runJob(0.5);
    store.getState().cancelJob(session.id);
    await advanceJob(0.1);
    await expectSession(state, correctedText);
  },
);

test('a failed rerun keeps the earlier correction', async () => {
  await runJob();
  engine.error = new Error('Inference failed');
  await runJob();
  await expectSession('failed', CORRECTED_TEXT);
});

test.each([
  ['missing', (fileStore, uri) => fileStore.deleteFile(uri)],
  [
    'damaged',
    (fileStore, uri) => fileStore.setFileBytes(uri, new Uint8Array(99)),
  ],
])('a %s recording fails with that cause', async (cause, alterFile) => {
  alterFile(app.services.fileStore, getAudioUri(app, session.id));
  await runJob();
  expect(app.notices.getState().latestNotice.message).toContain(cause);
  await expectSession('failed', null);
});

test('a result that the disk refuses is shown as failed', async () => {
  await runJob(0.5);
  app.services.databaseFile.isDiskFull = true;
  await advanceJob(0.5);
  expect(selectJobState(store.getState(), session)).toBe('failed');
});

test('a second tap starts no second job', async () => {
  const run = jest.spyOn(engine, 'run');
  store.getState().startJob(session);
  await runJob(2);
  expect(run).toHaveBeenCalledTimes(1);
});

test('a job waits for the one before it', async () => {
  store.getState().startJob(await recordSession(app));
  await runJob(0.5);
  expect(selectJobState(store.getState(), session)).toBe('queued');
  await advanceJob(1.5);
  await expectSession('done', CORRECTED_TEXT);
});

test('a queued job is cancelled without waiting', async () => {
  store.getState().startJob(await recordSession(app));
  await runJob(0.5);
  await store.getState().cancelJob(session.id);
  await advanceJob(2);
  await expectSession('none', null);
});

test('a word that Stop cut is still cut after the correction', async () => {
  await app.database.run(
    "UPDATE TranscriptEvent SET isCut = 1 WHERE text = 'K1ABD'",
  );
  await runJob();
  const { corrections } = await loadDetail(app, session.id);
  expect(corrections[0].words.map(({ isCut }) => isCut)).toEqual([false, true]);
});

test('Cancel while the words are being loaded never starts the engine', async () => {
  const run = jest.spyOn(engine, 'run');
  app.services.databaseFile.onStatement = (sql) => {
    if (sql.includes('FROM TranscriptEvent')) {
      store.getState().cancelJob(session.id);
    }
  };
  await runJob();
  expect(run).not.toHaveBeenCalled();
});
