import { simulateNoise } from '@/simulation/simulateNoise';
import { simulateSignal } from '@/simulation/simulateSignal';
import { createSenderHarness, sendRequest } from '@/test/createSenderHarness';
import { measurePlayedMarks } from '@/test/measureMarks';

const IN_FIRST_DAH_MS = 90;
const IN_FIRST_PAUSE_MS = 1000;
const MESSAGE = { kind: 'message', text: 'T' };
const REPLY = { text: 'K1ABC', wpm: 22, toneHz: 620, snrDb: 6 };

async function createRepeatingApp(settings) {
  const app = await createSenderHarness(settings);
  app.sender.getState().setRepeatEnabled(true);
  return app;
}

describe.each([
  ['in the middle of a dah', IN_FIRST_DAH_MS],
  ['during the pause', IN_FIRST_PAUSE_MS],
])('%s', (_, elapsedMs) => {
  test.each([
    ['Stop', ({ sender }) => sender.getState().stop(), 'You stopped it.'],
    [
      'a phone call',
      ({ services }) => services.audioSession.setInterrupted(true),
      'A call or another app took the audio.',
    ],
    [
      'leaving the foreground',
      ({ services }) => services.appLifecycle.setForeground(false),
      'You left the app or locked the screen.',
    ],
  ])('%s ends Repeat and says why', async (_, causeEvent, message) => {
    const app = await createRepeatingApp();
    await sendRequest(app, MESSAGE, elapsedMs);

    causeEvent(app);
    await app.services.clock.advance(30_000);

    const playedDurationsMs = app.services.audioOutput.streams.map(
      (stream) => stream.getPlayedSampleCount() / 8,
    );
    expect(playedDurationsMs).toEqual([Math.min(elapsedMs, 185)]);
    expect(app.sender.getState().endNotice).toMatchObject({
      title: 'Repeat stopped',
      message,
    });
  });

  test('switching Repeat off lets the message finish and sends no other', async () => {
    const app = await createRepeatingApp();
    await sendRequest(app, MESSAGE, elapsedMs);
    app.sender.getState().setRepeatEnabled(false);
    await app.services.clock.advance(30_000);
    expect(measurePlayedMarks(app.services.audioOutput)).toMatchObject([
      { durationMs: expect.closeTo(180, 0) },
    ]);
  });
});

test('the countdown shows each second of the interval', async () => {
  const app = await createRepeatingApp({ repeatIntervalS: 5 });
  const countdownValues = new Set();
  app.sender.subscribe(({ countdownS }) => countdownValues.add(countdownS));
  await sendRequest(app, MESSAGE, 5200);
  expect([...countdownValues]).toEqual([null, 5, 4, 3, 2, 1]);
});

test('a new speed applies from the next repetition', async () => {
  const app = await createRepeatingApp();
  await sendRequest(app, MESSAGE, IN_FIRST_DAH_MS);
  app.settings.getState().updateSettings({ wpm: 40 });
  await app.services.clock.advance(11_000);
  expect(
    measurePlayedMarks(app.services.audioOutput).map((mark) =>
      Math.round(mark.durationMs),
    ),
  ).toEqual([180, 90]);
});

test('practice text is never repeated', async () => {
  const app = await createRepeatingApp();
  await sendRequest(app, { kind: 'practice', text: 'T' }, 30_000);
  expect(app.services.audioOutput.streams).toHaveLength(1);
});

describe('while decoding', () => {
  test.each([
    ['early in the pause', 1000],
    ['that runs into the next call', 7000],
  ])('a reply %s ends Repeat', async (_, leadMs) => {
    const app = await createRepeatingApp();
    await app.decoder.getState().start();
    await sendRequest(app, MESSAGE, 0);
    await app.services.audioInput.playAudio(
      simulateSignal({ ...REPLY, leadMs, tailMs: 2500 }),
    );
    expect(app.sender.getState()).toMatchObject({
      transmission: null,
      endNotice: { message: 'A reply was heard.' },
    });
  });

  test('a word heard just before Send is not a reply', async () => {
    const app = await createRepeatingApp();
    await app.decoder.getState().start();
    await app.services.audioInput.playAudio(
      simulateSignal({ ...REPLY, tailMs: 100 }),
    );
    await sendRequest(app, MESSAGE, IN_FIRST_PAUSE_MS);
    expect(app.sender.getState().countdownS).toBe(10);
  });

  test('ten minutes of band noise with static crashes do not end Repeat', async () => {
    const app = await createRepeatingApp();
    await app.decoder.getState().start();
    await sendRequest(app, MESSAGE, 0);
    await app.services.audioInput.playAudio(
      simulateNoise({ durationMs: 600_000, staticCrashesPerS: 1 }),
    );
    expect(app.services.audioOutput.streams.length).toBe(59);
  });
});

test('the audio focus is held during the pause, so that a call is reported', async () => {
  const app = await createRepeatingApp();
  await sendRequest(app, MESSAGE, IN_FIRST_PAUSE_MS);
  expect(app.services.audioSession.focusHolderCount).toBe(1);
});

test('Stop releases the audio focus', async () => {
  const app = await createRepeatingApp();
  await sendRequest(app, MESSAGE, IN_FIRST_PAUSE_MS);
  await app.sender.getState().stop();
  expect(app.services.audioSession.focusHolderCount).toBe(0);
});
