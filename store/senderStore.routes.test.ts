import fc from 'fast-check';

import { createSenderHarness, sendRequest } from '@/test/createSenderHarness';

const MESSAGE = { kind: 'message', text: 'CQ' };
const TEST_TONE = { kind: 'testTone' };
const MACRO = { kind: 'macro', text: 'TU' };

async function createApp({ outputRoute = 'speaker', hasAdapter = true } = {}) {
  const app = await createSenderHarness({ outputRoute, ownCall: 'W9XYZ' });
  app.services.audioSession.setAdapterConnected(hasAdapter);
  return app;
}

/** Returns the real route of each stream that has made a sound. */
function getSoundedRoutes({ services }) {
  return services.audioOutput.streams
    .filter((stream) => stream.getPlayedSampleCount() > 0)
    .map((stream) => stream.route);
}

describe('with Adapter chosen', () => {
  test.each([MESSAGE, MACRO, TEST_TONE])(
    'a $kind goes to the adapter',
    async (request) => {
      const app = await createApp({ outputRoute: 'adapter' });
      await sendRequest(app, request);
      expect(getSoundedRoutes(app)).toEqual(['adapter']);
    },
  );

  test.each([MESSAGE, MACRO, TEST_TONE])(
    'and none present, a $kind is refused with the reason',
    async (request) => {
      const app = await createApp({
        outputRoute: 'adapter',
        hasAdapter: false,
      });
      await sendRequest(app, request);
      const notice =
        app.sender.getState().endNotice ?? app.notices.getState().latestNotice;
      expect(getSoundedRoutes(app)).toEqual([]);
      expect(notice.title).toBe('No adapter connected');
    },
  );

  test('choosing Speaker stops the transmission', async () => {
    const app = await createApp({ outputRoute: 'adapter' });
    await sendRequest(app, MESSAGE);
    app.settings.getState().updateSettings({ outputRoute: 'speaker' });
    await app.services.clock.advance(0);
    expect(app.services.audioOutput.streams[0].isClosed).toBe(true);
  });
});

describe('with an adapter connected', () => {
  test.each([MESSAGE, MACRO, TEST_TONE])(
    'a $kind with Speaker chosen asks before any sound',
    async (request) => {
      const app = await createApp();
      await sendRequest(app, request);
      expect(app.confirmations.getState().pendingRequest).not.toBeNull();
      expect(getSoundedRoutes(app)).toEqual([]);
    },
  );

  test.each([
    { isConfirmed: false, hasAdapter: true, routes: [] },
    { isConfirmed: true, hasAdapter: true, routes: ['adapter'] },
    { isConfirmed: true, hasAdapter: false, routes: ['speaker'] },
  ])(
    'the answer $isConfirmed with hasAdapter $hasAdapter plays on $routes',
    async ({ isConfirmed, hasAdapter, routes }) => {
      const app = await createApp();
      await sendRequest(app, MESSAGE);
      app.services.audioSession.setAdapterConnected(hasAdapter);
      app.confirmations.getState().answerRequest(isConfirmed);
      await app.services.clock.advance(500);
      expect(getSoundedRoutes(app)).toEqual(routes);
    },
  );
});

test.each([
  {
    outputRoute: 'adapter',
    hasAdapter: true,
    message: 'The adapter was unplugged.',
  },
  {
    outputRoute: 'speaker',
    hasAdapter: false,
    message: 'An adapter was plugged in.',
  },
])(
  'sending to the $outputRoute stops with $message',
  async ({ outputRoute, hasAdapter, message }) => {
    const app = await createApp({ outputRoute, hasAdapter });
    await sendRequest(app, MESSAGE);
    app.services.audioSession.setAdapterConnected(!hasAdapter);
    await app.services.clock.advance(0);
    expect(app.services.audioOutput.streams[0].isClosed).toBe(true);
    expect(app.sender.getState().endNotice.message).toBe(message);
  },
);

test('Repeat notices an adapter that no listener has reported yet', async () => {
  const app = await createApp({ hasAdapter: false });
  const { audioSession, clock } = app.services;
  app.sender.getState().setRepeatEnabled(true);
  await sendRequest(app, MESSAGE, 5000);
  audioSession.devices = { ...audioSession.devices, hasAdapterOutput: true };
  await clock.advance(30_000);
  expect(getSoundedRoutes(app)).toEqual(['speaker']);
});

test('with Speaker chosen and no consent, no sequence of events plays into an adapter', async () => {
  const events = fc.constantFrom(
    ...[MESSAGE, MACRO, TEST_TONE].map(
      (request) => (app) => app.sender.getState().send(request),
    ),
    (app) => app.sender.getState().stop(),
    (app) => app.sender.getState().setRepeatEnabled(true),
    (app) => app.confirmations.getState().answerRequest(false),
    (app) => app.services.audioSession.setAdapterConnected(true),
    (app) => app.services.audioSession.setAdapterConnected(false),
  );
  const steps = fc.array(fc.tuple(events, fc.constantFrom(0, 500, 12_000)), {
    minLength: 8,
  });

  await fc.assert(
    fc.asyncProperty(steps, async (sequence) => {
      const app = await createApp({ hasAdapter: false });
      const { audioOutput, audioSession, clock } = app.services;
      for (const [causeEvent, delayMs] of sequence) {
        causeEvent(app);
        await clock.advance(delayMs);
        const isPlaying = audioOutput.streams.some(
          (stream) => !stream.isClosed,
        );
        expect(isPlaying && audioSession.devices.hasAdapterOutput).toBe(false);
      }
    }),
    { seed: 1, numRuns: 30 },
  );
});
