import { MIN_FREE_BYTES } from '@/constants/limits';
import { convertToAudioMs } from '@/core/recordings/audioTimeline';
import { parseTranscript } from '@/core/transcript/text';
import { WavReader } from '@/core/wav/WavReader';
import { createStoreContext } from '@/store/StoreContext';
import { createFakeServices } from '@/test/fakes/createFakeServices';
import { flushPromises } from '@/test/flushPromises';
import {
  createTone,
  getAudioUri,
  loadDetail,
  recordSession,
  startRecorder,
} from '@/test/sessionFixtures';
import { createWords } from '@/test/transcriptFixtures';

import { readSessionContent } from './sessionContentRepository';

const AMPLE_FREE_BYTES = 10 * MIN_FREE_BYTES;

async function startSession() {
  const app = await createStoreContext(createFakeServices());
  const states = [];
  const recorder = startRecorder(app, {
    onSavingState: (state) => states.push(state),
  });
  return {
    app,
    states,
    recorder,
    recordWithFreeBytes(freeBytes, durationS) {
      app.services.fileStore.freeBytes = freeBytes;
      recorder.appendAudio(createTone(durationS));
    },
    readContent: () => readSessionContent(app.database, recorder.sessionId),
    async finishAndLoad() {
      await recorder.finish();
      return loadDetail(app, recorder.sessionId);
    },
  };
}

test('the recording holds every sample, whatever the buffer lengths', async () => {
  const { app, recorder } = await startSession();
  const tone = createTone(2.5);
  recorder.appendAudio(tone.subarray(0, 123));
  recorder.appendAudio(tone.subarray(123));
  await recorder.finish();

  const reader = new WavReader(
    app.services.fileStore.openForReading(getAudioUri(app, recorder.sessionId)),
  );
  const errors = reader
    .readSamples(0, reader.frameCount)
    .map((sample, index) => Math.abs(sample - tone[index]));
  expect(errors).toHaveLength(tone.length);
  expect(Math.max(...errors)).toBeLessThan(0.02);
});

test('words keep their direction, time and confidences', async () => {
  const { recorder, finishAndLoad } = await startSession();
  const words = [
    ...parseTranscript('CQ K1ABC<KN>', 'rx', 100),
    ...parseTranscript('TU', 'tx', 900),
  ];
  words[1].characters[5].confidence = 0.25;
  recorder.appendWords(words);
  expect((await finishAndLoad()).words).toEqual(words);
});

test('finishing stores the end, the summary and the transcript', async () => {
  const app = await createStoreContext(createFakeServices());
  await recordSession(app, 'CQ K1ABC\nR TU');
  expect(await app.database.getRows('SELECT * FROM Session')).toMatchObject([
    {
      endedAt: expect.any(String),
      durationMs: 4000,
      avgWpm: 20,
      toneHz: 700,
      transcript: 'CQ K1ABC\nR TU',
    },
  ]);
});

test('a call sign is stored once', async () => {
  const { recorder, readContent } = await startSession();
  recorder.appendWords(parseTranscript('K1ABC W1AW K1ABC'));
  await recorder.finish();
  expect(await readContent()).toMatchObject({
    calls: [{ callsign: 'K1ABC' }, { callsign: 'W1AW' }],
  });
});

test('with auto-save off the text is kept and no file is made', async () => {
  const app = await createStoreContext(createFakeServices());
  const session = await recordSession(app, 'CQ DE', {
    isAudioEnabled: () => false,
  });
  expect(session).toMatchObject({
    audioUri: null,
    durationMs: 2000,
    preview: 'CQ DE',
  });
  expect(app.services.fileStore.listFiles('recordings')).toEqual([]);
});

test('saving pauses under 200 MB and resumes once there is a margin', async () => {
  const { states, recordWithFreeBytes, finishAndLoad } = await startSession();
  recordWithFreeBytes(MIN_FREE_BYTES - 1, 1);
  recordWithFreeBytes(MIN_FREE_BYTES + 1, 1);
  recordWithFreeBytes(AMPLE_FREE_BYTES, 1);
  expect(states).toEqual(['lowSpace', 'saving']);
  expect((await finishAndLoad()).session).toMatchObject({
    durationMs: 3000,
    audioDurationMs: 1000,
  });
});

test('a time after a pause maps to its position in the audio', async () => {
  const { recordWithFreeBytes, finishAndLoad } = await startSession();
  recordWithFreeBytes(AMPLE_FREE_BYTES, 2);
  recordWithFreeBytes(0, 3);
  recordWithFreeBytes(AMPLE_FREE_BYTES, 2);
  const { timeline } = await finishAndLoad();
  expect(
    [1500, 3000, 5500].map((atMs) => convertToAudioMs(timeline, atMs)),
  ).toEqual([1500, null, 2500]);
});

test('a disk that fills during a write keeps the part written, and saving resumes', async () => {
  const { app, states, recordWithFreeBytes, finishAndLoad } =
    await startSession();
  app.services.fileStore.getFreeBytes = () => null;
  recordWithFreeBytes(AMPLE_FREE_BYTES, 1);
  recordWithFreeBytes(2000, 2);
  recordWithFreeBytes(AMPLE_FREE_BYTES, 1);
  expect(states).toEqual(['writeFailed', 'saving']);
  expect(convertToAudioMs((await finishAndLoad()).timeline, 3000)).toBe(1250);
});

test('a file that never received a sample is removed', async () => {
  const { app, recordWithFreeBytes, finishAndLoad } = await startSession();
  app.services.fileStore.getFreeBytes = () => null;
  recordWithFreeBytes(10, 2);
  expect((await finishAndLoad()).audioStatus).toBe('notSaved');
  expect(app.services.fileStore.listFiles('recordings')).toEqual([]);
});

test('words that the database refused are written once it has room', async () => {
  const { app, states, recorder, finishAndLoad } = await startSession();
  app.services.databaseFile.isDiskFull = true;
  recorder.appendWords(parseTranscript('CQ DE'));
  await flushPromises();
  app.services.databaseFile.isDiskFull = false;
  recorder.appendWords(parseTranscript('K1ABC'));
  expect((await finishAndLoad()).session.preview).toBe('CQ DE K1ABC');
  expect(states).toEqual(['writeFailed', 'saving']);
});

test('a session that ended on a full disk is saved once the user makes room', async () => {
  const { app, recorder } = await startSession();
  app.services.databaseFile.isDiskFull = true;
  recorder.appendWords(parseTranscript('CQ DE'));
  await expect(recorder.finish()).rejects.toThrow('disk is full');
  await app.services.clock.advance(60_000);
  app.services.databaseFile.isDiskFull = false;
  await app.services.clock.advance(5000);
  expect((await loadDetail(app, recorder.sessionId)).session.preview).toBe(
    'CQ DE',
  );
});

test('a word keeps its measurements, its cut and an unknown pattern', async () => {
  const { recorder, readContent } = await startSession();
  const words = createWords({
    text: 'IT*S',
    stationId: 3,
    isCut: true,
    isSelected: false,
  });
  words[0].characters[2].pattern = '.--.--.';
  recorder.appendWords(words);
  await recorder.finish();
  expect((await readContent()).words).toEqual(words);
});

test('a stored miscopy is replaced by the clearer call', async () => {
  const { recorder, readContent } = await startSession();
  for (const word of createWords('K1AdC K1ABC')) {
    recorder.appendWords([word]);
    await flushPromises();
  }
  expect((await readContent()).calls).toMatchObject([
    { callsign: 'K1ABC', isCertain: true },
  ]);
});

test('a final word replaces its provisional row', async () => {
  const { recorder, readContent } = await startSession();
  const words = createWords('QUICK');
  recorder.record({ type: 'words', words: [], provisionalWords: words });
  recorder.appendAudio(createTone(1));
  await flushPromises();
  recorder.record({ type: 'words', words, provisionalWords: [] });
  await flushPromises();
  expect((await readContent()).words).toEqual(words);
});
