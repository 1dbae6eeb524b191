import { MIN_FREE_BYTES } from '@/constants/limits';
import { parseTranscript } from '@/core/transcript/text';
import { encodePcm16Wav } from '@/core/wav/encodeWav';
import { listSessions } from '@/services/recordings/sessionRepository';
import { simulateSignal } from '@/simulation/simulateSignal';
import { createFakeExternalFile } from '@/test/fakes/createFakeExternalFile';
import { createFakeServices, killApp } from '@/test/fakes/createFakeServices';
import { CODEC_RATE_HZ, encodeFakeAac } from '@/test/fakes/fakeAacCodec';
import { flushPromises } from '@/test/flushPromises';
import { createDetails } from '@/test/logbookFixtures';
import {
  answerQuestion,
  getAudioUri,
  loadDetail,
  recordSession,
  startRecorder,
} from '@/test/sessionFixtures';

import { createStores } from './createStores';

const SIGNAL = simulateSignal({
  text: 'CQ DE K1ABC K1ABC',
  wpm: 25,
  toneHz: 700,
  snrDb: 20,
  sampleRateHz: CODEC_RATE_HZ,
});
const WAV_BYTES = encodePcm16Wav(SIGNAL.samples, SIGNAL.sampleRateHz);

/** Returns silent MP3 frames of 72 bytes and 72 ms: 8 kbit/s at 8 kHz. */
function createMp3(durationS) {
  const frame = Buffer.alloc(72);
  frame.set([0xff, 0xe3, 0x18, 0xc0]);
  return Buffer.alloc(durationS * 1000, frame);
}

let app, services;

beforeEach(async () => {
  services = createFakeServices();
  app = await createStores(services);
});

async function expectEmptyStorage() {
  expect(services.fileStore.listFiles('recordings')).toEqual([]);
  for (const table of [
    'Session',
    'TranscriptEvent',
    'DetectedCall',
    'AudioSegment',
  ]) {
    expect(await app.database.getRows(`SELECT * FROM ${table}`)).toEqual([]);
  }
}

describe('pickAndImportFile', () => {
  function importBytes(bytes, name = 'practice.wav') {
    services.filePicker.setNextFile(name, bytes);
    return app.recordings.getState().pickAndImportFile();
  }

  function runAtProgress(fraction, action) {
    const unsubscribe = app.recordings.subscribe(({ activeImport }) => {
      if (activeImport?.progress >= fraction) {
        unsubscribe();
        action();
      }
    });
  }

  test('decodes a WAV file into a session with audio, even with auto-save off', async () => {
    app.settings.getState().updateSettings({ autoSaveAudio: false });
    expect(await loadDetail(app, await importBytes(WAV_BYTES))).toMatchObject({
      session: { preview: SIGNAL.text, importedFileName: 'practice.wav' },
      callsigns: ['K1ABC'],
      audioStatus: 'available',
    });
  });

  test('decodes a compressed file, whatever its name', async () => {
    const bytes = await encodeFakeAac(SIGNAL.samples);
    const { session } = await loadDetail(
      app,
      await importBytes(bytes, 'memo.txt'),
    );
    expect(session.preview).toBe(SIGNAL.text);
  });

  test.each([
    ['success', WAV_BYTES],
    ['failure', Buffer.from('text')],
  ])('releases the file and the screen after %s', async (_, bytes) => {
    await importBytes(bytes);
    expect(services.fileStore.openHandleCount).toBe(0);
    expect(services.keepAwake.activeTags.size).toBe(0);
  });

  test.each([
    ['not audio', Buffer.from('<EOH>')],
    ['damaged', WAV_BYTES.subarray(0, 30)],
    ['no audio', encodePcm16Wav(new Float32Array(0), 8000)],
    ['sample rate', encodePcm16Wav(new Float32Array(99), 1999)],
    ['no audio', new Uint8Array(0)],
    ['format is AMR', Buffer.from('#!AMR\n')],
    ['damaged', Buffer.from('\0\0\0\x10ftypM4A \0\0\0\0')],
    ['lasts 2:01:12', createMp3(7272)],
  ])('refuses a file with the cause "%s"', async (cause, bytes) => {
    await importBytes(bytes);
    expect(app.notices.getState().latestNotice.message).toContain(cause);
    await expectEmptyStorage();
  });

  test.each([0, 0.5])(
    'fails if storage is low at progress %f',
    async (fraction) => {
      runAtProgress(
        fraction,
        () => (services.fileStore.freeBytes = MIN_FREE_BYTES + 1000),
      );
      await importBytes(WAV_BYTES);
      expect(app.notices.getState().latestNotice.message).toContain(
        'not enough storage',
      );
      await expectEmptyStorage();
    },
  );

  test('decodes a WAV file at 2 kHz', async () => {
    const samples = SIGNAL.samples.filter((_, index) => index % 8 === 0);
    const { session, transcript } = await loadDetail(
      app,
      await importBytes(encodePcm16Wav(samples, 2000)),
    );
    expect(session.preview).toBe(SIGNAL.text);
    expect(transcript.stations).toHaveLength(1);
  });

  test('warns of a damaged part', async () => {
    await importBytes(
      await encodeFakeAac(SIGNAL.samples, { damagedPacketIndex: 40 }),
    );
    expect(app.notices.getState().latestNotice.message).toContain(
      '0:03 of it could not be read',
    );
  });

  test('warns that a short file is truncated', async () => {
    const bytes = await encodeFakeAac(SIGNAL.samples);
    await importBytes(bytes.subarray(0, bytes.length / 2));
    expect(app.notices.getState().latestNotice.title).toContain('incomplete');
  });

  test('lets a live session commit its words while it runs', async () => {
    const recorder = startRecorder(app);
    runAtProgress(0.1, () => recorder.appendWords(parseTranscript('QRZ')));
    importBytes(WAV_BYTES);
    const nextServices = await new Promise((resolve) =>
      runAtProgress(0.5, () => resolve(killApp(services))),
    );
    app = await createStores(nextServices);
    expect(await listSessions(app.database)).toMatchObject([
      { preview: 'QRZ' },
    ]);
  });

  test('leaves nothing after Cancel', async () => {
    runAtProgress(0.5, app.recordings.getState().cancelImport);
    await importBytes(WAV_BYTES);
    expect(app.notices.getState().latestNotice).toBeNull();
    await expectEmptyStorage();
  });

  test('leaves nothing after Cancel during the last write', async () => {
    services.databaseFile.onStatement = (sql) => {
      if (sql.includes('SET endedAt')) {
        app.recordings.getState().cancelImport();
      }
    };
    await importBytes(WAV_BYTES);
    await expectEmptyStorage();
  });

  test('keeps the copy that another app is reading after Cancel', async () => {
    await app.recordings.getState().shareAudio(await recordSession(app));
    runAtProgress(0.5, app.recordings.getState().cancelImport);
    await importBytes(WAV_BYTES);
    expect(services.fileStore.listFiles('exports')).toHaveLength(1);
  });

  test('is removed at the launch after a kill, with a notice', async () => {
    importBytes(WAV_BYTES);
    const nextServices = await new Promise((resolve) =>
      runAtProgress(0.6, () => resolve(killApp(services))),
    );
    services = nextServices;
    app = await createStores(services);
    expect(app.notices.getState().latestNotice.title).toBe('File not finished');
    await expectEmptyStorage();
  });
});

test('files that arrive together are imported in turn', async () => {
  const files = ['a.wav', 'b.wav'].map((name) =>
    createFakeExternalFile(services.fileStore, name, WAV_BYTES),
  );
  await Promise.all(files.map(app.recordings.getState().importFile));
  expect(await listSessions(app.database)).toMatchObject([
    { preview: SIGNAL.text },
    { preview: SIGNAL.text },
  ]);
});

describe('shareAudio', () => {
  test('shares the whole recording under its name', async () => {
    const session = await recordSession(app);
    await app.recordings.getState().shareAudio({ ...session, name: 'Net' });
    expect(services.sharing.sharedFiles).toEqual([
      {
        name: 'Net.wav',
        bytes: services.fileStore.getFileBytes(getAudioUri(app, session.id)),
      },
    ]);
  });

  test('works on a full disk', async () => {
    const session = await recordSession(app);
    services.fileStore.freeBytes = 0;
    await app.recordings.getState().shareAudio(session);
    expect(services.sharing.sharedFiles).toMatchObject([
      { name: session.audioUri },
    ]);
  });

  test('leaves no copy once the recording is deleted', async () => {
    const session = await recordSession(app);
    await app.recordings.getState().shareAudio(session);
    await answerQuestion(
      app,
      app.recordings.getState().deleteSession(session.id),
    );
    expect(services.fileStore.listFiles('exports')).toEqual([]);
  });
});

describe('deleteSession', () => {
  function deleteSession({ id }, isConfirmed = true) {
    return answerQuestion(
      app,
      app.recordings.getState().deleteSession(id),
      isConfirmed,
    );
  }

  test('removes the file and every row', async () => {
    await deleteSession(await recordSession(app));
    await expectEmptyStorage();
  });

  test('removes nothing if the user declines', async () => {
    const session = await recordSession(app);
    await deleteSession(session, false);
    expect((await loadDetail(app, session.id)).audioStatus).toBe('available');
  });

  test('keeps a contact that was logged from the session', async () => {
    const session = await recordSession(app);
    await app.logbook
      .getState()
      .saveContact(createDetails(), { id: 'contact', sessionId: session.id });
    await deleteSession(session);
    expect(
      await app.database.getRows('SELECT id, sessionId FROM Contact'),
    ).toEqual([{ id: 'contact', sessionId: null }]);
  });

  test('works on a full disk', async () => {
    const session = await recordSession(app);
    services.databaseFile.isDiskFull = true;
    await deleteSession(session);
    await expectEmptyStorage();
  });

  test('cancels a running Autocorrect first', async () => {
    const session = await recordSession(app);
    app.autocorrect.getState().startJob(session);
    await services.clock.advance(300);
    await Promise.all([deleteSession(session), services.clock.advance(1000)]);
    expect(app.notices.getState().latestNotice).toBeNull();
    await expectEmptyStorage();
  });

  test('reports a file that it cannot remove, which the next launch removes', async () => {
    const session = await recordSession(app);
    services.fileStore.deleteFile = () => {
      throw new Error('EBUSY');
    };
    await deleteSession(session);
    expect(app.notices.getState().latestNotice.title).toBe(
      'Deletion not finished',
    );
    services = killApp(services);
    app = await createStores(services);
    await expectEmptyStorage();
  });
});

describe('deleteAllSessions', () => {
  test('removes every session', async () => {
    await recordSession(app);
    await recordSession(app);
    await answerQuestion(app, app.recordings.getState().deleteAllSessions());
    await expectEmptyStorage();
  });

  test('keeps the session in progress, and says so', async () => {
    await recordSession(app);
    await app.decoder.getState().start();
    await services.audioInput.playAudio(SIGNAL);
    const deletion = app.recordings.getState().deleteAllSessions();
    await flushPromises();
    expect(app.confirmations.getState().pendingRequest.message).toContain(
      'session in progress',
    );
    await answerQuestion(app, deletion);
    await app.decoder.getState().stop();

    const sessions = await listSessions(app.database);
    expect(sessions).toMatchObject([{ preview: SIGNAL.text }]);
    expect(services.fileStore.listFiles('recordings')).toMatchObject([
      { name: sessions[0].audioUri },
    ]);
  });
});
