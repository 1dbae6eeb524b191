import { simulateNoise } from '@/simulation/simulateNoise';
import { simulateSignal } from '@/simulation/simulateSignal';
import {
  createSenderHarness,
  getTranscriptLines,
  sendRequest,
} from '@/test/createSenderHarness';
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

test('a macro is never repeated', async () => {
  const app = await createRepeatingApp();
  await sendRequest(app, { kind: 'macro', text: 'T' }, 30_000);
  expect(app.services.audioOutput.streams).toHaveLength(1);
});

describe('while decoding', () => {
  async function receiveDuringRepeat(signal) {
    const app = await createRepeatingApp({ ownCall: 'W9XYZ' });
    await app.decoder.getState().start();
    await sendRequest(app, MESSAGE, 0);
    await app.services.audioInput.playAudio(
      simulateSignal({ ...REPLY, leadMs: 1500, tailMs: 2500, ...signal }),
    );
    return app;
  }

  test.each([9000, 4000, 2000, 1500])(
    'a call that starts %i ms before the next repetition is copied whole and ends Repeat',
    async (remainingMs) => {
      const app = await receiveDuringRepeat({
        text: 'DL4KCA',
        leadMs: 10_185 - remainingMs,
      });
      expect(getTranscriptLines(app)).toEqual(['tx: T', 'rx: DL4KCA']);
      expect(app.sender.getState().endNotice.message).toBe(
        'A reply was heard.',
      );
    },
  );

  test.each([
    ['CQ CQ DE G3XYZ K', false],
    ['TEST G3XYZ', false],
    ['G3XYZ', true],
    ['CQ W9XYZ', true],
  ])('"%s" 450 Hz away ends Repeat: %s', async (text, isReply) => {
    const app = await receiveDuringRepeat({ text, toneHz: 1150 });
    expect(app.sender.getState().transmission === null).toBe(isReply);
  });

  test('a CQ 450 Hz away that our repetitions cut does not end Repeat', async () => {
    const text = 'CQ CQ DE G3XYZ G3XYZ G3XYZ PSE K '.repeat(2);
    const app = await receiveDuringRepeat({ text, toneHz: 1150 });
    expect(app.sender.getState().transmission).not.toBeNull();
  });

  test('Repeat waits for the end of a CQ within 200 Hz', async () => {
    const app = await receiveDuringRepeat({
      text: 'CQ CQ DE G3XYZ K',
      leadMs: 8000,
      tailMs: 0,
    });
    expect(app.services.audioOutput.streams).toHaveLength(1);
    expect(app.sender.getState().countdownS).toBe(0);
  });

  test('the message after a reply is sent once', async () => {
    const app = await receiveDuringRepeat({});
    await sendRequest(app, { kind: 'message', text: 'TU 73' }, 30_000);
    expect(app.services.audioOutput.streams).toHaveLength(2);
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
