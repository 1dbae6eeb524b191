import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { formatTranscript, getWordText } from '@/core/transcript/text';
import { TranscriptPipeline } from '@/core/transcript/TranscriptPipeline';
import { WavReader } from '@/core/wav/WavReader';
import { loadProgress } from '@/services/learning/progressRepository';
import { listContacts } from '@/services/logbook/listContacts';
import { listMacroEdits } from '@/services/operating/macroRepository';
import { listSessions } from '@/services/recordings/sessionRepository';
import { createStores } from '@/store/createStores';

import { createFakeServices } from './fakes/createFakeServices';
import { readRecords } from './logbookFixtures';
import { answerQuestion, getAudioUri, loadDetail } from './sessionFixtures';

/** Launches on what `release` stored. Never regenerate a released fixture. */
async function launchOnFixture(release) {
  const directory = path.join(__dirname, 'fixtures', `release-${release}`);
  const readFile = (...names) => readFileSync(path.join(directory, ...names));
  const services = createFakeServices();
  const { databaseFile, fileStore, settingsStorage } = services;

  databaseFile.bytes = readFile('zerobeat.db');
  for (const name of readdirSync(directory).filter((file) =>
    file.endsWith('.json'),
  )) {
    settingsStorage.items.set(path.parse(name).name, readFile(name).toString());
  }
  for (const name of readdirSync(path.join(directory, 'recordings'))) {
    fileStore.setFileBytes(
      fileStore.getUri('recordings', name),
      readFile('recordings', name),
    );
  }
  return createStores(services);
}

describe('the data of release 1.0.0', () => {
  let app;
  let sessionId;

  beforeEach(async () => {
    app = await launchOnFixture('1.0.0');
    [{ id: sessionId }] = await listSessions(app.database);
  });

  test('keeps every setting', () => {
    expect(app.settings.getState().values).toMatchObject({
      ownCall: 'W9XYZ',
      wpm: 28,
      toneHz: 620,
      inputSource: 'adapter',
      outputRoute: 'adapter',
      autoGain: false,
      manualGainDb: 12,
      manualThreshold: 0.4,
      repeatIntervalS: 30,
      autoSaveAudio: false,
      outputLevel: 0.5,
      voxLeadIn: true,
    });
  });

  test('gives its Farnsworth speeds to Learn', () => {
    expect(app.learningSettings.getState().values).toMatchObject({
      characterWpm: 28,
      overallWpm: 12,
    });
  });

  test('keeps its contact, which a search finds', async () => {
    const rows = await listContacts(
      app.database,
      { grouping: 'date', searchQuery: 'jurgen' },
      { offset: 0, limit: 10 },
    );

    expect(rows.map((row) => row.contact)).toMatchObject([
      {
        callsign: 'DL1AB',
        countryName: 'Fed. Rep. of Germany',
        qsoDateUtc: '20270108',
        timeOnUtc: '0130',
        freqMHz: 14.025,
        band: '20m',
        rstSent: '599',
        rstRcvd: '579',
        name: 'Jürgen',
        notes: 'QRP\n5 W',
        confirmed: true,
        sessionId,
      },
    ]);
  });

  test('keeps its transcript', async () => {
    const { words } = await loadDetail(app, sessionId);

    expect(formatTranscript(words)).toBe('CQ DE DL1AB K\nW9XYZ <KN>');
  });

  test('keeps its session', async () => {
    expect(await loadDetail(app, sessionId)).toMatchObject({
      session: {
        correctedTranscript: 'CQ DE DL1AB K',
        autocorrectState: 'done',
      },
      words: ['rx', 'rx', 'rx', 'rx', 'tx', 'tx'].map((direction) => ({
        direction,
      })),
      callsigns: ['DL1AB'],
      audioStatus: 'available',
    });
  });

  test('keeps a recording that decodes again', () => {
    const reader = new WavReader(
      app.services.fileStore.openForReading(getAudioUri(app, sessionId)),
    );

    const words = new TranscriptPipeline()
      .execute({
        type: 'process',
        samples: reader.readSamples(0, reader.frameCount),
        sampleRateHz: reader.sampleRateHz,
      })
      .flatMap((event) => event.words ?? []);

    expect(formatTranscript(words)).toBe('CQ DE DL1AB K');
  });
});

describe('the data of release 2.0.0', () => {
  let app;
  let detail;

  beforeEach(async () => {
    app = await launchOnFixture('2.0.0');
    const [session] = await listSessions(app.database);
    detail = await loadDetail(app, session.id);
  });

  test('keeps its settings', () => {
    expect(app.settings.getState().values).toMatchObject({
      ownName: 'ANN',
      ownQth: 'GARY',
      macroSet: 'contest',
      nextSerial: 42,
      alphabet: 'cyrillic',
      announceWithAdapter: true,
    });
  });

  test('keeps the settings of Learn', () => {
    expect(app.learningSettings.getState().values).toMatchObject({
      characterWpm: 25,
      overallWpm: 9,
    });
  });

  test('keeps every station and the pause', () => {
    expect(detail.transcript).toMatchObject({
      stations: expect.arrayContaining(
        ['DL1AB', 'G3AE'].map((callsign) =>
          expect.objectContaining({ callsign }),
        ),
      ),
      pauses: [{ atMs: 4688 }],
    });
  });

  test('keeps the name and the audio of its recording', () => {
    expect(detail).toMatchObject({
      session: { name: 'Night net' },
      audioStatus: 'available',
    });
  });

  test('keeps its corrected words', () => {
    expect(detail.corrections[0].words.map(getWordText)).toEqual([
      'DE',
      'DL1AB',
      'TU',
    ]);
  });

  test('exports its imported contact and its activation contact whole', async () => {
    await answerQuestion(app, app.logbook.getState().exportLog());

    expect(
      readRecords(app.services.sharing.sharedFiles[0].bytes),
    ).toMatchObject([
      {
        CALL: 'G3XYZ',
        TIME_ON: '120034',
        BAND: '630m',
        LOTW_QSL_RCVD: 'Y',
        APP_X_KEY: 'bug',
      },
      { CALL: 'DL1AB', STATION_CALLSIGN: 'W9XYZ/P', MY_POTA_REF: 'US-1234' },
    ]);
  });

  test('keeps its running activation', () => {
    expect(app.logbook.getState().activation.references).toEqual(['US-1234']);
  });

  test('keeps its edited macro', async () => {
    expect(await listMacroEdits(app.database)).toEqual([
      { id: 'conversation.cq', label: 'CQ', template: 'CQ DX' },
    ]);
  });

  test('keeps its learning progress', async () => {
    expect(await loadProgress(app.database)).toMatchObject({
      suggestedLessonNumber: 2,
      answers: [{ symbol: 'K', chosenSymbol: 'M' }],
    });
  });
});
