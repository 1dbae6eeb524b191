import { createConversation } from '@/core/morse/replyMessages';
import {
  createSenderHarness,
  getTranscriptLines,
  sendRequest,
} from '@/test/createSenderHarness';
import { measurePlayedMarks, measureToneHz } from '@/test/measureMarks';

const STATION = { callsign: 'K1ABC', wpm: 30, toneHz: 550 };

function getMarkDurationsMs({ services }) {
  return measurePlayedMarks(services.audioOutput).map((mark) =>
    Math.round(mark.durationMs),
  );
}

test('sending creates no session', async () => {
  const app = await createSenderHarness();
  await sendRequest(app, { kind: 'message', text: 'E' }, 100);
  expect(await app.database.getRows('SELECT * FROM Session')).toEqual([]);
});

test('sending leaves the microphone off', async () => {
  const app = await createSenderHarness();
  await sendRequest(app, { kind: 'message', text: 'T' }, 100);
  expect(app.services.audioInput.activeSource).toBeNull();
});

test('a second Send during a transmission does nothing', async () => {
  const app = await createSenderHarness();
  app.sender.getState().send({ kind: 'message', text: 'T' });
  await sendRequest(app, { kind: 'message', text: 'E' }, 1000);
  expect(getMarkDurationsMs(app)).toEqual([180]);
});

test.each([
  [100, true],
  [200, false],
])(
  '%i ms into a dah the screen is kept awake: %s',
  async (elapsedMs, isExpected) => {
    const app = await createSenderHarness();
    await sendRequest(app, { kind: 'message', text: 'T' }, elapsedMs);
    expect(app.services.keepAwake.activeTags.has('sending')).toBe(isExpected);
  },
);

test.each([
  ['message', [50, 60]],
  ['practice', [60]],
])(
  'with the lead-in on, the %s "E" has marks of %j ms',
  async (kind, expectedDurationsMs) => {
    const app = await createSenderHarness({ voxLeadIn: true });
    await sendRequest(app, { kind, text: 'E' }, 1000);
    expect(getMarkDurationsMs(app)).toEqual(expectedDurationsMs);
  },
);

test.each([
  [false, 180],
  [true, 654],
])(
  'with Farnsworth spacing %s the character gap is %i ms',
  async (farnsworthSpacing, expectedGapMs) => {
    const app = await createSenderHarness({
      farnsworthSpacing,
      farnsworthWpm: 10,
    });
    await sendRequest(app, { kind: 'practice', text: 'EE' }, 1000);
    const [first, second] = measurePlayedMarks(app.services.audioOutput);
    expect(second.startMs - first.endMs).toBeCloseTo(expectedGapMs, 0);
  },
);

test('the test tone is steady for 5 s', async () => {
  const app = await createSenderHarness();
  await sendRequest(app, { kind: 'testTone' }, 6000);
  expect(getMarkDurationsMs(app)).toEqual([5000]);
});

test('the test tone peaks at the output level', async () => {
  const app = await createSenderHarness({ outputLevel: 0.3 });
  await sendRequest(app, { kind: 'testTone' }, 6000);
  const peak = Math.max(
    ...app.services.audioOutput.streams[0].getPlayedSamples(),
  );
  expect(peak).toBeCloseTo(0.3);
});

test('an output that does not open is reported', async () => {
  const app = await createSenderHarness();
  app.services.audioSession.setInterrupted(true);
  await sendRequest(app, { kind: 'message', text: 'E' }, 0);
  expect(app.sender.getState()).toMatchObject({
    transmission: null,
    endNotice: { title: 'The sound could not play' },
  });
});

describe('the transcript of an open session', () => {
  test.each([
    ['gets a whole message', 'message', 3000, ['tx: TU <SK>']],
    [
      'gets only the whole characters of a stopped message',
      'message',
      700,
      ['tx: T'],
    ],
    [
      'gets nothing of a message stopped in its first character',
      'message',
      100,
      [],
    ],
    ['never gets practice text', 'practice', 3000, []],
  ])('%s', async (_, kind, elapsedMs, expectedLines) => {
    const app = await createSenderHarness();
    await app.decoder.getState().start();
    await sendRequest(app, { kind, text: 'TU <SK>' }, elapsedMs);
    await app.sender.getState().stop();
    expect(getTranscriptLines(app)).toEqual(expectedLines);
  });
});

describe('a reply', () => {
  async function startAnswer(durationMs, changes = {}) {
    const app = await createSenderHarness({ ownCall: 'W9XYZ' });
    app.sender
      .getState()
      .sendReply({ ...createConversation(STATION), ...changes }, 'answer');
    await app.services.clock.advance(durationMs);
    return app;
  }

  test('uses the received tone', async () => {
    const { services } = await startAnswer(150);
    expect(
      measureToneHz(services.audioOutput.streams[0].getPlayedSamples(), 8000),
    ).toBeCloseTo(550, 0);
  });

  test.each([
    [true, 120],
    [false, 180],
  ])(
    'with usesReceivedSpeed %s has dahs of %i ms',
    async (usesReceivedSpeed, expectedMs) => {
      const app = await startAnswer(200, { usesReceivedSpeed });
      expect(getMarkDurationsMs(app)[0]).toBe(expectedMs);
    },
  );

  test.each([
    [20_000, 'exchange'],
    [2000, 'answer'],
  ])(
    'that has played for %i ms leaves the %s as the next message',
    async (durationMs, expectedKind) => {
      const { sender, services } = await startAnswer(durationMs);
      await sender.getState().stop();
      await services.clock.advance(0);
      expect(sender.getState().conversation.nextKind).toBe(expectedKind);
    },
  );
});

describe('the next session', () => {
  async function sendAnswer({ sender, services }) {
    sender.getState().sendReply(createConversation(STATION), 'answer');
    await services.clock.advance(20_000);
  }

  async function stopDuringContact() {
    const app = await createSenderHarness({ ownCall: 'W9XYZ' });
    await app.decoder.getState().start();
    await sendAnswer(app);
    await app.decoder.getState().stop();
    return app;
  }

  test('ends a conversation that was left at Stop', async () => {
    const app = await stopDuringContact();
    await app.decoder.getState().start();
    expect(app.sender.getState().conversation).toBeNull();
  });

  test('keeps a conversation that was continued after Stop', async () => {
    const app = await stopDuringContact();
    await sendAnswer(app);
    await app.decoder.getState().start();
    expect(app.sender.getState().conversation.nextKind).toBe('exchange');
  });
});
