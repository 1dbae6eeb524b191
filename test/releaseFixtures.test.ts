import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { formatTranscript } from '@/core/transcript/text';
import { TranscriptPipeline } from '@/core/transcript/TranscriptPipeline';
import { WavReader } from '@/core/wav/WavReader';
import { listContacts } from '@/services/logbook/listContacts';
import { listSessions } from '@/services/recordings/sessionRepository';
import { createStores } from '@/store/createStores';

import { createFakeServices } from './fakes/createFakeServices';
import { getAudioUri, loadDetail } from './sessionFixtures';

/** Launches on what `release` stored. Never regenerate a released fixture. */
async function launchOnFixture(release) {
  const directory = path.join(__dirname, 'fixtures', `release-${release}`);
  const readFile = (...names) => readFileSync(path.join(directory, ...names));
  const services = createFakeServices();
  const { databaseFile, fileStore, settingsStorage } = services;

  databaseFile.bytes = readFile('zerobeat.db');
  settingsStorage.items.set('settings', readFile('settings.json').toString());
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
