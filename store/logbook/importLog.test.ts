import fc from 'fast-check';

import { MAX_ADIF_IMPORT_BYTES } from '@/constants/limits';
import { createListeningHarness } from '@/test/createDecoderHarness';
import { killApp } from '@/test/fakes/createFakeServices';
import { createAdifText, createLogbookHarness } from '@/test/logbookFixtures';

/** Spans several chunks of the file and several batches of the transaction. */
const LONG_LOG_SIZE = 350;
const LONG_LOG = createAdifText(
  Array.from({ length: LONG_LOG_SIZE }, (_, index) => ({
    CALL: `K${index}AB`,
    NAME: 'Юрий',
  })),
);

/** Calls `action` when the import has written one batch of contacts. */
function interruptSecondBatch({ databaseFile }, action) {
  let batchCount = 0;
  databaseFile.onStatement = (sql) => {
    if (sql.includes('INSERT INTO Contact') && ++batchCount === 2) {
      action();
    }
  };
}

test('reports what it imported, skipped and did not keep', async () => {
  const app = await createLogbookHarness();
  const text = createAdifText([
    { QTH: 'Boston', GRIDSQUARE: 'FN42' },
    { CALL: 'W1AW', MODE: 'SSB' },
  ]);
  const report = await app.importFile(
    `${text}<CALL:4>G4ABC <MODE:2>CW <EOR><CALL:5>DL1AB <QSO_DATE:8>20`,
  );
  expect(report).toMatchObject({
    fileName: 'log.adi',
    recordCount: 4,
    importedCount: 1,
    skipped: [
      { reason: 'otherMode', recordCount: 1 },
      { reason: 'wrongLength', recordCount: 1 },
      {
        reason: 'incomplete',
        examples: [{ recordNumber: 4, callsign: 'DL1AB' }],
      },
    ],
    discardedFieldNames: ['GRIDSQUARE', 'QTH'],
  });
});

test('reads every record of a file of several chunks', async () => {
  const app = await createLogbookHarness();
  await app.importFile(LONG_LOG);
  expect((await app.getContacts()).map(({ name }) => name)).toEqual(
    Array(LONG_LOG_SIZE).fill('Юрий'),
  );
});

test('shows rising progress', async () => {
  const app = await createLogbookHarness();
  const fractions = [];
  app.logbook.subscribe(
    ({ activeTransfer }) =>
      activeTransfer && fractions.push(activeTransfer.progress),
  );
  await app.importFile(LONG_LOG);
  expect(fractions.at(-1)).toBeGreaterThan(0.8);
  expect(fractions).toEqual([...fractions].sort());
});

test('closes and deletes the picked copy', async () => {
  const app = await createLogbookHarness();
  await app.importFile('not a log');
  expect(app.services.fileStore.openHandleCount).toBe(0);
  expect(app.services.fileStore.listFiles('picked')).toEqual([]);
});

describe('duplicates', () => {
  test('the same file twice adds nothing', async () => {
    const app = await createLogbookHarness();
    await app.importFile(LONG_LOG);
    await app.importFile(LONG_LOG);
    expect(await app.getContacts()).toHaveLength(LONG_LOG_SIZE);
  });

  test.each([
    ['5 minutes later, after midnight,', 0, { TIME_ON: '0003' }],
    ['6 minutes later', 1, { TIME_ON: '0004' }],
    ['on another band', 1, { TIME_ON: '0000', BAND: '40m' }],
    ['with another call', 1, { TIME_ON: '0000', CALL: 'K1ABD' }],
  ])('a record %s adds %d to the log', async (_case, expectedCount, fields) => {
    const app = await createLogbookHarness();
    await app.saveContacts({ qsoDateUtc: '20270107', timeOnUtc: '2358' });
    const report = await app.importFile(createAdifText([fields]));
    expect(report.importedCount).toBe(expectedCount);
  });

  test('a duplicate sets confirmed and changes nothing else', async () => {
    const app = await createLogbookHarness();
    await app.saveContacts({ name: 'Bob' });
    const [original] = await app.getContacts();
    await app.importFile(
      createAdifText([{ TIME_ON: '0132', NAME: 'Robert', QSL_RCVD: 'Y' }]),
    );
    expect(await app.getContacts()).toEqual([{ ...original, confirmed: true }]);
  });

  test('a duplicate never clears confirmed', async () => {
    const app = await createLogbookHarness();
    await app.saveContacts({ confirmed: true });
    await app.importFile(createAdifText([{ QSL_RCVD: 'N' }]));
    expect(await app.getContacts()).toMatchObject([{ confirmed: true }]);
  });

  test('a duplicate within the file confirms its first record', async () => {
    const app = await createLogbookHarness();
    await app.importFile(createAdifText([{}, { EQSL_QSL_RCVD: 'Y' }]));
    expect(await app.getContacts()).toMatchObject([{ confirmed: true }]);
  });
});

describe('refusals', () => {
  test.each([
    ['a spreadsheet', 'call,date\nK1ABC,20270108'],
    ['an empty file', ''],
    ['UTF-16 text', Buffer.from(createAdifText([{}]), 'utf16le')],
  ])('%s is not ADIF', async (_kind, content) => {
    const app = await createLogbookHarness();
    await app.importFile(content);
    expect(app.getNotice().message).toMatch(/not an ADIF log.*UTF-8/);
  });

  test('a file over 50 MB is too large', async () => {
    const app = await createLogbookHarness();
    await app.importFile(new ArrayBuffer(MAX_ADIF_IMPORT_BYTES + 1));
    expect(app.getNotice().message).toMatch(/larger than 50 MB/);
  });
});

describe('an interrupted import', () => {
  let app;

  beforeEach(async () => {
    app = await createLogbookHarness();
    await app.saveContacts({ callsign: 'W1AW' });
  });

  test('changes nothing and says so when the disk fills', async () => {
    interruptSecondBatch(app.services, () => {
      app.services.databaseFile.isDiskFull = true;
    });
    await app.importFile(LONG_LOG);
    expect(await app.getContacts()).toMatchObject([{ callsign: 'W1AW' }]);
    expect(app.getNotice().message).toMatch(/Your logbook is unchanged/);
  });

  test('changes nothing when the user cancels', async () => {
    interruptSecondBatch(app.services, app.logbook.getState().cancelTransfer);
    await app.importFile(LONG_LOG);
    expect(await app.getContacts()).toMatchObject([{ callsign: 'W1AW' }]);
    expect(app.getNotice()).toBeNull();
  });

  test('changes nothing when the app is killed', async () => {
    const nextServices = await new Promise((resolve) => {
      interruptSecondBatch(app.services, () => resolve(killApp(app.services)));
      app.importFile(LONG_LOG);
    });
    const nextApp = await createLogbookHarness(nextServices);
    expect(await nextApp.getContacts()).toMatchObject([{ callsign: 'W1AW' }]);
  });
});

test('live decoding loses no word during an import', async () => {
  const app = await createListeningHarness();
  // Every checkpoint yields, so audio arrives while the transaction is open.
  app.clock.monotonicStepMs = 20;
  let playback;
  interruptSecondBatch(app.services, () => {
    playback = app.playText('CQ DE K1ABC K');
  });
  app.filePicker.setNextFile('log.adi', Buffer.from(LONG_LOG));
  await app.logbook.getState().importLog();
  await playback;
  await app.getState().stop();
  expect(await app.getRows('Session')).toMatchObject([
    { transcript: 'CQ DE K1ABC K' },
  ]);
  expect(await app.getRows('Contact')).toHaveLength(LONG_LOG_SIZE);
});

test('every record of a damaged file is imported or reported', async () => {
  const bytes = Buffer.from(
    createAdifText([{ FREQ: '14.025', NAME: 'Jö' }, { CALL: 'G4ABC/P' }]),
  );
  const change = fc.tuple(
    fc.integer({ min: bytes.indexOf('<CALL'), max: bytes.length - 1 }),
    fc.nat(255),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(change, { maxLength: 4 }), async (changes) => {
      const damagedBytes = Buffer.from(bytes);
      changes.forEach(([offset, value]) => (damagedBytes[offset] = value));
      const app = await createLogbookHarness();
      const { recordCount, skipped } = await app.importFile(damagedBytes);
      expect(await app.getContacts()).toHaveLength(
        skipped.reduce((rest, group) => rest - group.recordCount, recordCount),
      );
    }),
    { seed: 1 },
  );
});
