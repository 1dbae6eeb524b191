import { LiveDecoder } from '@/core/decoder/LiveDecoder';
import {
  createDecoderHarness,
  createListeningHarness,
} from '@/test/createDecoderHarness';
import { flushPromises } from '@/test/flushPromises';

afterEach(() => jest.restoreAllMocks());

describe('a phone call', () => {
  test('pauses the session and saves the text so far', async () => {
    const app = await createListeningHarness();
    await app.playText('CQ TEST', { tailMs: 200 });
    app.audioSession.setInterrupted(true);
    await flushPromises();
    expect(app.getState()).toMatchObject({
      status: 'paused',
      fault: 'interrupted',
    });
    expect(await app.getRows('TranscriptEvent')).toHaveLength(2);
  });

  test('that moves the app to the background shows no word twice', async () => {
    const app = await createListeningHarness();
    await app.playText('CQ CQ TEST', { tailMs: 0 });
    app.appLifecycle.setForeground(false);
    app.audioSession.setInterrupted(true);
    await flushPromises();
    app.appLifecycle.setForeground(true);
    expect(app.getState().shownProvisionalWords).toEqual([]);
  });

  test('is left out of the session, which resumes after it', async () => {
    const app = await createListeningHarness();
    app.audioSession.setInterrupted(true);
    await app.playText('PRIVATE');
    app.audioSession.setInterrupted(false);
    await app.playText('CQ TEST');
    await app.getState().stop();
    expect(await app.getRows('Session')).toMatchObject([
      { transcript: 'CQ TEST' },
    ]);
  });
});

describe('another app with the microphone', () => {
  async function loseMicrophone() {
    const app = await createListeningHarness();
    await app.playText('CQ');
    app.audioInput.isHeldByAnotherApp = true;
    app.audioInput.emitError(new Error('The input was taken'));
    await flushPromises();
    return app;
  }

  test('prevents a Session at Start', async () => {
    const app = await createDecoderHarness();
    app.audioInput.isHeldByAnotherApp = true;
    await app.getState().start();
    await flushPromises();
    expect(app.getState()).toMatchObject({
      status: 'idle',
      fault: 'inputUnavailable',
    });
    expect(await app.getRows('Session')).toEqual([]);
  });

  test('pauses an open session', async () => {
    const app = await loseMicrophone();
    expect(app.getState()).toMatchObject({
      status: 'paused',
      fault: 'inputUnavailable',
    });
  });

  test('leaves no station keying, for which Repeat would wait', async () => {
    const app = await loseMicrophone();
    expect(app.getState().signals).toEqual([]);
  });

  test('is waited for until it releases the input', async () => {
    const app = await loseMicrophone();
    await app.clock.advance(60_000);
    app.audioInput.isHeldByAnotherApp = false;
    await app.clock.advance(2000);
    expect(app.getState()).toMatchObject({ status: 'listening', fault: null });
  });
});

test('revoked permission closes the session with its text', async () => {
  const app = await createListeningHarness();
  await app.playText('CQ TEST', { tailMs: 200 });
  app.audioInput.isPermissionAllowed = false;
  app.audioInput.emitError(new Error('Recording permission is not granted'));
  await flushPromises();
  expect(app.getState()).toMatchObject({
    status: 'idle',
    fault: 'permissionDenied',
  });
  expect(await app.getRows('Session')).toMatchObject([
    { transcript: 'CQ TEST', endedAt: expect.any(String) },
  ]);
});

describe('an adapter', () => {
  async function pullAdapter() {
    const app = await createDecoderHarness();
    app.audioSession.setAdapterConnected(true);
    app.updateSettings({ inputSource: 'adapter' });
    await app.getState().start();
    await app.playText('CQ TEST', { sampleRateHz: 44_100 });
    app.audioSession.setAdapterConnected(false);
    await flushPromises();
    return app;
  }

  test('that is pulled gives way to the microphone, with a notice', async () => {
    const app = await pullAdapter();
    expect(app.audioInput.activeSource).toBe('mic');
    expect(app.getNoticeTitle()).toBe('Adapter disconnected');
  });

  test('that is replaced continues the session, also at another rate', async () => {
    const app = await pullAdapter();
    app.audioSession.setAdapterConnected(true);
    await app.playText('DE K1ABC', { sampleRateHz: 48_000 });
    expect(app.audioInput.activeSource).toBe('adapter');
    expect(app.getLineTexts().join(' ')).toBe('CQ TEST DE K1ABC');
  });
});

describe('a locked screen, which stops all timers,', () => {
  async function lockScreen() {
    const app = await createListeningHarness();
    jest.spyOn(app.clock, 'advance').mockImplementation(flushPromises);
    app.appLifecycle.setForeground(false);
    await app.playText('CQ TEST');
    return app;
  }

  test('does not stop text and audio from being saved', async () => {
    const app = await lockScreen();
    expect(await app.getRows('TranscriptEvent')).toHaveLength(2);
    expect(app.fileStore.listFiles('recordings')[0].sizeBytes).toBeGreaterThan(
      4 * 8000,
    );
  });

  test('does not stop the recovery from a capture error', async () => {
    const app = await lockScreen();
    app.audioInput.emitError(new Error('The stream was disconnected'));
    await app.playText('DE K1ABC');
    app.appLifecycle.setForeground(true);
    expect(app.getChips()).toEqual(['K1ABC']);
  });

  test('draws no waterfall', async () => {
    const app = await lockScreen();
    expect(app.getState().waterfallTiles).toEqual([]);
  });

  test('offers Stop on its notification', async () => {
    const app = await lockScreen();
    app.audioInput.emitStopRequest();
    await flushPromises();
    expect(app.getState().status).toBe('idle');
  });
});

describe('a disk that fills', () => {
  test('below 200 MB warns, and decoding continues', async () => {
    const app = await createListeningHarness();
    app.fileStore.freeBytes = 199e6;
    await app.playText('CQ TEST');
    expect(app.getNoticeTitle()).toBe('Low storage: audio is not being saved');
    expect(app.getLineTexts()).toEqual(['CQ TEST']);
  });

  test('during a write warns, and the text is saved once there is room', async () => {
    const app = await createListeningHarness();
    app.databaseFile.isDiskFull = true;
    await app.playText('CQ TEST');
    app.databaseFile.isDiskFull = false;
    await app.getState().stop();
    expect(app.getNoticeTitle()).toBe('Storage is full: saving is paused');
    expect(await app.getRows('Session')).toMatchObject([
      { transcript: 'CQ TEST' },
    ]);
  });

  test('before Stop says what was not saved, and the input is released', async () => {
    const app = await createListeningHarness();
    app.databaseFile.isDiskFull = true;
    await app.getState().stop();
    expect(app.getNoticeTitle()).toBe(
      'The end of this session is not saved yet',
    );
    expect(app.audioInput.activeSource).toBeNull();
  });
});

test.each([
  ['start stop', 'idle', 0],
  ['start start', 'listening', 1],
  ['start stop start stop start', 'listening', 1],
])(
  '"%s" without waiting ends %s with %d sessions',
  async (actions, status, sessionCount) => {
    const app = await createDecoderHarness();
    await Promise.all(
      actions.split(' ').map((action) => app.getState()[action]()),
    );
    expect(app.getState().status).toBe(status);
    expect(await app.getRows('Session')).toHaveLength(sessionCount);
  },
);

test('a slow phone narrows the beam and drops no audio', async () => {
  const setSearchEffort = jest.spyOn(LiveDecoder.prototype, 'setSearchEffort');
  const app = await createListeningHarness();
  app.clock.monotonicStepMs = 90;
  await app.playText('CQ CQ DE K1ABC K');
  expect(setSearchEffort.mock.lastCall[0]).toBeLessThan(0.2);
  expect(app.getLineTexts()).toEqual(['CQ CQ DE K1ABC K']);
});

describe('the banner of a Start that failed', () => {
  async function failStart(causeFault) {
    const app = await createDecoderHarness();
    causeFault(app);
    await app.getState().start();
    await app.clock.advance(60_000);
    return app;
  }

  test('goes once the microphone is allowed', async () => {
    const app = await failStart(
      ({ audioInput }) => (audioInput.isPermissionAllowed = false),
    );
    expect(app.getState().fault).toBe('permissionDenied');
    app.audioInput.isPermissionAllowed = true;
    app.appLifecycle.setForeground(true);
    await flushPromises();
    expect(app.getState().fault).toBeNull();
  });

  test('goes once a call has ended, although no event reports it', async () => {
    const app = await failStart(({ audioSession }) =>
      audioSession.setInterrupted(true),
    );
    expect(app.getState().fault).toBe('inputUnavailable');
    app.audioSession.isInterrupted = false;
    await app.clock.advance(2000);
    expect(app.getState().fault).toBeNull();
    expect(app.audioSession.focusHolderCount).toBe(0);
  });
});
