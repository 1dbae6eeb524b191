import fc from 'fast-check';

import { createListeningHarness } from '@/test/createDecoderHarness';
import { killApp } from '@/test/fakes/createFakeServices';
import {
  countByTopic,
  createAdifText,
  createLogbookHarness,
} from '@/test/logbookFixtures';

/** Spans several chunks of the file and several batches of contacts. */
const LONG_LOG_SIZE = 1000;

function createLongLog(fields = {}) {
  return createAdifText(
    Array.from({ length: LONG_LOG_SIZE }, (_, index) => ({
      CALL: `K${index}AB`,
      NAME: 'Юрий',
      ...fields,
    })),
  );
}

const LONG_LOG = createLongLog();

test('names the records that it added and skipped', async () => {
  const app = await createLogbookHarness();
  const text = createAdifText([{}, { CALL: 'W1AW', MODE: 'SSB' }]);
  const report = await app.importFile(
    `${text}<CALL:4>G4ABC <MODE:2>CW <EOR><CALL:5>DL1AB <QSO_DATE:8>20`,
  );
  expect(report).toMatchObject({
    fileName: 'log.adi',
    recordCount: 4,
    groups: {
      added: { names: [{ callsign: 'K1ABC', qsoDateUtc: '20270108' }] },
      otherMode: { names: [{ recordNumber: 2, callsign: 'W1AW' }] },
      wrongLength: { names: [{ recordNumber: 3, callsign: 'G4ABC' }] },
      incomplete: { names: [{ recordNumber: 4, callsign: 'DL1AB' }] },
    },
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

test.each([
  ['a spreadsheet', 'call,date\nK1ABC,20270108'],
  ['an empty file', ''],
  ['a binary file', Buffer.from([0xff, 0xd8, 0xff, 0xe0])],
])('%s is not ADIF', async (_kind, content) => {
  const app = await createLogbookHarness();
  await app.importFile(content);
  expect(app.getNotice().message).toMatch(/not an ADIF log/);
});

describe('a file that is not UTF-8', () => {
  /** Returns a record whose NAME is the bytes of `nameHex`. */
  function createRecordBytes(nameHex) {
    const name = Buffer.from(nameHex, 'hex');
    return Buffer.concat([
      Buffer.from(`<NAME:${name.length}>`),
      name,
      Buffer.from(createAdifText([{}]).split('<EOH>')[1]),
    ]);
  }

  /** Answers the question with what `choose` returns for its previews. */
  async function importWithChoice(bytes, choose) {
    const app = await createLogbookHarness();
    app.logbook.subscribe(({ encodingQuestion: question }) =>
      question?.chooseEncoding(choose(question.previews)),
    );
    await app.importFile(bytes);
    return app.getContacts();
  }

  test.each([
    ['Jürgen', createRecordBytes('4afc7267656e')],
    ['Сергей', createRecordBytes('d1e5f0e3e5e9')],
    ['山田太郎', createRecordBytes('8e52936391be9859')],
    [
      'Jörg',
      Buffer.from(`\ufeff${createAdifText([{ NAME: 'Jörg' }])}`, 'utf16le'),
    ],
  ])('is read in the encoding whose preview shows %s', async (name, bytes) => {
    const contacts = await importWithChoice(
      bytes,
      (previews) => previews.find(({ text }) => text === name).encoding,
    );
    expect(contacts).toMatchObject([{ callsign: 'K1ABC', name }]);
  });

  test('adds nothing without a choice, even if only its end is invalid', async () => {
    const bytes = Buffer.concat([
      Buffer.from(LONG_LOG),
      createRecordBytes('4af6'),
    ]);
    expect(await importWithChoice(bytes, () => null)).toEqual([]);
  });
});

describe('an import that fills one contact and adds others', () => {
  /** Calls `interrupt` at the first statement for which `isDue` is true. */
  async function startImport(isDue, interrupt) {
    const app = await createLogbookHarness();
    await app.saveContacts({ id: 'a', callsign: 'K1AB' });
    const original = await app.getContacts();
    // Each step then takes a transaction of its own.
    app.services.clock.monotonicStepMs = 200;
    app.services.databaseFile.onStatement = (sql) => {
      if (isDue(sql)) {
        app.services.databaseFile.onStatement = () => {};
        interrupt(app);
      }
    };
    return { app, original, finished: app.importFile(LONG_LOG) };
  }

  const isReplacing = (sql) => sql.includes('INTO ReplacedVersion');
  const isCleaningUp = (sql) => sql.includes('DELETE FROM ContactVersion');
  const listVersions = (app) =>
    app.database.getRows('SELECT id FROM ContactVersion');

  async function killAndRelaunch(isDue) {
    const services = await new Promise((resolve) =>
      startImport(isDue, (app) => resolve(killApp(app.services))),
    );
    const app = await createLogbookHarness(services);
    const contactsAtLaunch = await app.getContacts();
    // An import waits for the clean-up that the launch has started.
    await app.importFile('not a log');
    return { contactsAtLaunch, versions: await listVersions(app) };
  }

  test('changes nothing and says so when the disk fills', async () => {
    const { app, original, finished } = await startImport(
      isReplacing,
      ({ services }) => {
        services.databaseFile.isDiskFull = true;
      },
    );
    await finished;
    expect(await app.getContacts()).toEqual(original);
    expect(app.getNotice().message).toMatch(/Your logbook is unchanged/);
  });

  test('changes nothing when the user cancels', async () => {
    const { app, original, finished } = await startImport(
      isReplacing,
      ({ logbook }) => logbook.getState().cancelTransfer(),
    );
    await finished;
    expect(await app.getContacts()).toEqual(original);
    expect(app.getNotice()).toBeNull();
  });

  test('leaves nothing when the app is killed before it is published', async () => {
    const { contactsAtLaunch, versions } = await killAndRelaunch((sql) =>
      sql.includes('SET isImportPublished = 1'),
    );
    expect(contactsAtLaunch).toMatchObject([{ id: 'a', name: '' }]);
    expect(versions).toEqual([{ id: 'a' }]);
  });

  test('is whole when the app is killed after it is published', async () => {
    const { contactsAtLaunch, versions } = await killAndRelaunch(isCleaningUp);
    expect(contactsAtLaunch.map(({ name }) => name)).toEqual(
      Array(LONG_LOG_SIZE).fill('Юрий'),
    );
    expect(versions).toHaveLength(LONG_LOG_SIZE);
  });

  test('keeps an edit that the user makes meanwhile', async () => {
    const { app, finished } = await startImport(isReplacing, ({ logbook }) =>
      logbook.getState().updateContact('a', { notes: 'QRP' }),
    );
    await finished;
    expect(
      (await app.getContacts()).filter(({ id }) => id === 'a'),
    ).toMatchObject([{ name: 'Юрий', notes: 'QRP' }]);
  });

  test('does not bring back a contact that the user deletes meanwhile', async () => {
    const { app, finished } = await startImport(isReplacing, ({ logbook }) =>
      logbook.getState().deleteContact('a'),
    );
    await finished;
    expect(await app.getContacts()).toHaveLength(LONG_LOG_SIZE - 1);
  });
});

test('a live session saves its words while an import is under way', async () => {
  const app = await createListeningHarness();
  app.clock.monotonicStepMs = 200;
  app.filePicker.setNextFile('log.adi', Buffer.from(LONG_LOG));
  // The import stops at its first yield, as in the background on Android.
  await new Promise((resolve) => {
    app.clock.yieldToEventLoop = () => new Promise(() => resolve());
    app.logbook.getState().importLog();
  });
  app.clock.monotonicStepMs = 0;

  await app.playText('CQ DE K1ABC K');
  await app.getState().stop();

  expect(await app.getRows('Session')).toMatchObject([
    { transcript: 'CQ DE K1ABC K' },
  ]);
  expect(app.logbook.getState().activeTransfer).not.toBeNull();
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
      app.logbook.subscribe((state) =>
        state.encodingQuestion?.chooseEncoding('utf-8'),
      );
      const report = await app.importFile(damagedBytes);
      const recordNumbers = Object.values(report.groups).flatMap(({ names }) =>
        names.map((name) => name.recordNumber),
      );
      expect(new Set(recordNumbers).size).toBe(report.recordCount);
      expect(await app.getContacts()).toHaveLength(
        countByTopic(report).added ?? 0,
      );
    }),
    { seed: 1 },
  );
});
