import fc from 'fast-check';

import { createMemorySource } from '@/core/wav/ByteSource';
import { WavReader } from '@/core/wav/WavReader';
import { simulateSignal } from '@/simulation/simulateSignal';
import { createDecoderHarness } from '@/test/createDecoderHarness';
import { killApp } from '@/test/fakes/createFakeServices';
import { flushPromises } from '@/test/flushPromises';
import { RECORDING_EVENTS } from '@/test/recordingEvents';

const AUDIO = simulateSignal({
  text: 'CQ',
  wpm: 35,
  toneHz: 700,
  leadMs: 200,
  tailMs: 400,
});

/** Promise callbacks that run before the next event, which lands between them. */
const MAX_MICROTASK_COUNT = 40;

function failCapture(app, changes) {
  Object.assign(app.audioInput, changes);
  app.audioInput.emitError(new Error('Capture failed'));
}

function setDiskState(app, freeBytes) {
  app.fileStore.freeBytes = freeBytes;
  app.databaseFile.isDiskFull = freeBytes === 0;
}

async function deleteAllRecordings(app) {
  app.recordings.getState().deleteAllSessions();
  await flushPromises();
  app.confirmations.getState().answerRequest(true);
}

const EVENTS = {
  start: (app) => void app.getState().start(),
  stop: (app) => void app.getState().stop(),
  audio: (app) => app.audioInput.playAudio(AUDIO),
  sample: (app) => void app.getState().playSample(),
  send: (app) =>
    void app.sender.getState().send({ kind: 'message', text: 'TU' }),
  beginCall: (app) => app.audioSession.setInterrupted(true),
  endCall: (app) => app.audioSession.setInterrupted(false),
  takeInput: (app) => failCapture(app, { isHeldByAnotherApp: true }),
  returnInput: (app) => (app.audioInput.isHeldByAnotherApp = false),
  revokePermission: (app) => failCapture(app, { isPermissionAllowed: false }),
  grantPermission: (app) => (app.audioInput.isPermissionAllowed = true),
  connectAdapter: (app) => app.audioSession.setAdapterConnected(true),
  pullAdapter: (app) => app.audioSession.setAdapterConnected(false),
  lockScreen: (app) => app.appLifecycle.setForeground(false),
  unlockScreen: (app) => app.appLifecycle.setForeground(true),
  lowerDiskSpace: (app) => setDiskState(app, 150e6),
  fillDisk: (app) => setDiskState(app, 0),
  freeDisk: (app) => setDiskState(app, 10e9),
  deleteAllRecordings,
  ...RECORDING_EVENTS,
};

const stepArbitrary = fc.record({
  eventName: fc.oneof(
    fc.constantFrom('start', 'audio'),
    fc.constantFrom('kill', ...Object.keys(EVENTS)),
  ),
  microtaskCount: fc.nat(MAX_MICROTASK_COUNT),
});

function relaunchApp(app) {
  return createDecoderHarness(killApp(app.services));
}

async function runSteps(steps) {
  let app = await createDecoderHarness();
  app.audioOutput.sampleRateHz = AUDIO.sampleRateHz;
  app.updateSettings({ inputSource: 'adapter' });
  for (const { eventName, microtaskCount } of steps) {
    if (eventName === 'kill') {
      app = await relaunchApp(app);
    } else {
      await EVENTS[eventName](app);
    }
    for (let count = 0; count < microtaskCount; count++) {
      await Promise.resolve();
    }
  }
  return app;
}

function assertAfterAnySteps(checkApp) {
  return fc.assert(
    fc.asyncProperty(
      fc.array(stepArbitrary, { maxLength: 20, size: 'max' }),
      async (steps) => checkApp(await runSteps(steps), steps),
    ),
    { seed: 73, numRuns: 40 },
  );
}

async function expectRowsToMatchFiles({ fileStore, getRows }) {
  const sessions = await getRows('Session');
  const fileDurations = fileStore.listFiles('recordings').map(({ name }) => {
    const bytes = fileStore.getFileBytes(fileStore.getUri('recordings', name));
    const { durationMs } = new WavReader(createMemorySource(bytes));
    return [name, expect.closeTo(durationMs, -1)];
  });
  const rowDurations = sessions
    .filter((session) => session.audioUri !== null)
    .map((session) => [session.audioUri, session.audioDurationMs]);

  expect(Object.fromEntries(rowDurations)).toEqual(
    Object.fromEntries(fileDurations),
  );
  expect(
    sessions.filter((session) => !session.endedAt || session.isDeleting),
  ).toEqual([]);
}

test('after any events, Stop releases every resource and rows match files', () =>
  assertAfterAnySteps(async (app, steps) => {
    EVENTS.freeDisk(app);
    await Promise.all([app.getState().stop(), app.sender.getState().stop()]);
    EVENTS.cancelImport(app);
    await app.clock.advance(10_000);

    expect(app.getState().status).toBe('idle');
    expect(app.audioInput.activeSource).toBeNull();
    expect(
      app.audioOutput.streams.filter((stream) => !stream.isClosed),
    ).toEqual([]);
    expect(app.keepAwake.activeTags.size).toBe(0);
    expect(app.fileStore.openHandleCount).toBe(0);
    // A session that ended on a full disk is closed at the next launch.
    const wasDiskFull = steps.some((step) => step.eventName === 'fillDisk');
    await expectRowsToMatchFiles(wasDiskFull ? await relaunchApp(app) : app);
  }));

test('after any events and a kill, rows match files at the next launch', () =>
  assertAfterAnySteps(async (app) =>
    expectRowsToMatchFiles(await relaunchApp(app)),
  ));
