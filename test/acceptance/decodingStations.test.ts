import { LiveDecoder } from '@/core/decoder/LiveDecoder';
import { buildTranscript } from '@/core/transcript/buildTranscript';
import { isUncertain } from '@/core/transcript/confidence';
import { getWordText } from '@/core/transcript/text';
import { readSessionContent } from '@/services/recordings/sessionContentRepository';
import { simulateScene } from '@/simulation/simulateScene';
import { simulateSignal } from '@/simulation/simulateSignal';
import {
  createDecoderHarness,
  createListeningHarness,
} from '@/test/createDecoderHarness';
import { killApp } from '@/test/fakes/createFakeServices';
import { flushPromises } from '@/test/flushPromises';
import { createTone } from '@/test/sessionFixtures';

afterEach(() => jest.restoreAllMocks());

const STRONG_TEXT = 'CQ CQ DE K1ABC K1ABC PSE K';
const WEAK_TEXT = 'CQ TEST G4XYZ G4XYZ TEST';
const NEIGHBORS = simulateScene({
  overs: [
    { text: STRONG_TEXT, wpm: 24, toneHz: 700, startMs: 500, levelDb: 6 },
    { text: WEAK_TEXT, wpm: 22, toneHz: 770, startMs: 900 },
  ],
  snrDb: 15,
  tailMs: 2000,
});

function sliceAudio({ samples, sampleRateHz }, startMs, endMs = Infinity) {
  const [start, end] = [startMs, endMs].map(
    (atMs) => (atMs * sampleRateHz) / 1000,
  );
  return { samples: samples.subarray(start, end), sampleRateHz };
}

function createSignal(text, options = {}) {
  return simulateSignal({
    text,
    wpm: 20,
    toneHz: 700,
    snrDb: 20,
    tailMs: 2000,
    ...options,
  });
}

async function takePhoneCall(app, durationMs) {
  app.audioSession.setInterrupted(true);
  await app.clock.advance(durationMs);
  app.audioSession.setInterrupted(false);
  await flushPromises();
}

const readContent = (app) =>
  readSessionContent(app.database, app.getState().transcriptSessionId);

describe('two stations 70 Hz apart', () => {
  test('leave the transcript with the stronger, and both have a chip', async () => {
    const app = await createListeningHarness();
    await app.playAudio(NEIGHBORS);
    expect(app.getLineTexts()).toEqual([STRONG_TEXT]);
    expect(app.getChips()).toEqual(['K1ABC', 'G4XYZ']);
  });

  test('a tap on the weaker, within a word, shows all of its text', async () => {
    const app = await createListeningHarness();
    await app.playAudio(sliceAudio(NEIGHBORS, 0, 6000));
    app.getState().followTone(765, 60);
    await app.playAudio(sliceAudio(NEIGHBORS, 6000));
    expect(app.getLineTexts()).toEqual([WEAK_TEXT]);
  });

  test('tapping one, the other and the first again saves no word twice', async () => {
    const app = await createListeningHarness();
    for (const [index, toneHz] of [700, 770, 700].entries()) {
      await app.playAudio(
        sliceAudio(NEIGHBORS, 3000 * index, 3000 * (index + 1)),
      );
      app.getState().followTone(toneHz, 60);
    }
    await app.playAudio(sliceAudio(NEIGHBORS, 9000));
    await app.getState().stop();
    const { overs } = buildTranscript((await readContent(app)).words);
    expect(overs.map((over) => over.text)).toEqual([STRONG_TEXT, WEAK_TEXT]);
  });

  test('either can be shown after Stop', async () => {
    const app = await createListeningHarness();
    await app.playAudio(NEIGHBORS);
    await app.getState().stop();
    const { stations, followStation } = app.getState();
    followStation(stations.find(({ callsign }) => callsign === 'G4XYZ').id);
    expect(app.getLineTexts()).toEqual([WEAK_TEXT]);
  });
});

describe('a cut word', () => {
  const signal = createSignal('CQ DE K1ABC');
  const lastMarks = signal.words[2].characters[4].marks;

  test.each([
    ['Stop', (app) => app.getState().stop()],
    ['a phone call', (app) => takePhoneCall(app, 20_000)],
    ['our transmission', (app) => app.getState().beginTransmission()],
  ])('gives no chip after %s', async (_name, cutInput) => {
    for (const cutMs of [lastMarks[0].startMs, lastMarks[0].endMs]) {
      const app = await createListeningHarness();
      await app.playAudio(sliceAudio(signal, 0, cutMs));
      await cutInput(app);
      expect(app.getState().lines[0].words[2].isCut).toBe(true);
      expect(app.getChips()).toEqual([]);
    }
  });

  test('gives no chip when its start was lost', async () => {
    const app = await createListeningHarness();
    const call = createSignal('DL4KCA K');
    await takePhoneCall(app, 20_000);
    await app.playAudio(
      sliceAudio(call, call.words[0].characters[0].marks[2].endMs),
    );
    expect(app.getLineTexts()).toEqual(['L4KCA K']);
    expect(app.getChips()).toEqual([]);
  });

  test('is kept as uncertain when the app is killed', async () => {
    const app = await createListeningHarness();
    await app.playAudio(createSignal('THE QUICK', { wpm: 8, tailMs: 300 }));
    const { sessionId } = app.getState();
    const { database } = await createDecoderHarness(killApp(app.services));
    const { words } = await readSessionContent(database, sessionId);
    expect(words.map(getWordText).join(' ')).toMatch(/^THE QUIC.?$/);
    expect(words[1].isCut && words[1].characters.some(isUncertain)).toBe(true);
  });
});

describe('a phone call between two stations on one tone', () => {
  async function decodeAroundCall() {
    const app = await createListeningHarness();
    await app.playText('W9XYZ DE K1ABC UR RST', { tailMs: 500 });
    await takePhoneCall(app, 20_000);
    await app.playText('339 NAME BOB');
    await app.getState().stop();
    return app;
  }

  test('ends the over, and the next has no sender', async () => {
    const app = await decodeAroundCall();
    expect(app.getState().transcript.overs).toMatchObject([
      { text: 'W9XYZ DE K1ABC UR RST', sender: 'K1ABC' },
      { text: '339 NAME BOB', sender: null },
    ]);
  });

  test('is the same in the saved session', async () => {
    const app = await decodeAroundCall();
    const [{ startedAt }] = await app.getRows('Session');
    const { words, pauses } = await readContent(app);
    const { overs } = buildTranscript(words, {
      startTimeMs: Date.parse(startedAt),
      pauses,
    });
    expect(app.getState().transcript).toMatchObject({
      pauses,
      overs: overs.map((over) => ({ ...over, words: expect.any(Array) })),
    });
  });
});

test('in the background the state does not change, and it then catches up', async () => {
  const app = await createListeningHarness();
  const listener = jest.fn();
  app.appLifecycle.setForeground(false);
  app.decoder.subscribe(listener);
  await app.playText('CQ DE K1ABC', { tailMs: 25_000 });
  expect(listener).not.toHaveBeenCalled();
  app.appLifecycle.setForeground(true);
  expect(app.getLineTexts()).toEqual(['CQ DE K1ABC']);
});

test('a decoder that keeps throwing is reported, and the recording is whole', async () => {
  const app = await createListeningHarness();
  jest.spyOn(LiveDecoder.prototype, 'process').mockImplementation(() => {
    throw new RangeError('frameIndex is out of range');
  });
  await app.playAudio({ samples: createTone(2), sampleRateHz: 8000 });
  await app.getState().stop();
  expect(app.getNoticeTitle()).toBe('The decoder had to restart');
  expect(await app.getRows('Session')).toMatchObject([
    { audioDurationMs: 2000 },
  ]);
});

test.each([
  ['silence', new Float32Array(80_000)],
  ['steadyTone', createTone(15)],
])(
  '%s is given as the reason for no text, live and saved',
  async (reason, samples) => {
    const app = await createListeningHarness();
    await app.playAudio({ samples, sampleRateHz: 8000 });
    expect(app.getState().noTextReason).toBe(reason);
    await app.getState().stop();
    expect(await app.getRows('Session')).toMatchObject([
      { noTextReason: reason },
    ]);
  },
);

test('the alphabet setting reaches the decoder', async () => {
  const setAlphabet = jest.spyOn(LiveDecoder.prototype, 'setAlphabet');
  const app = await createListeningHarness();
  app.updateSettings({ alphabet: 'cyrillic' });
  expect(setAlphabet).toHaveBeenLastCalledWith('cyrillic');
});
