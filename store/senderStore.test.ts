import {
  createSenderHarness,
  getTranscriptLines,
  sendRequest,
} from '@/test/createSenderHarness';
import { measurePlayedMarks } from '@/test/measureMarks';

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

test('the lead-in precedes the first mark', async () => {
  const app = await createSenderHarness({ voxLeadIn: true });
  await sendRequest(app, { kind: 'message', text: 'E' }, 1000);
  expect(getMarkDurationsMs(app)).toEqual([50, 60]);
});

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
  ])('%s', async (_, kind, elapsedMs, expectedLines) => {
    const app = await createSenderHarness();
    await app.decoder.getState().start();
    await sendRequest(app, { kind, text: 'TU <SK>' }, elapsedMs);
    await app.sender.getState().stop();
    expect(getTranscriptLines(app)).toEqual(expectedLines);
  });
});
