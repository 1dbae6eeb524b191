import { getLogbookStatistics } from '@/services/logbook/contactStatistics';
import { createLogbookHarness, readRecords } from '@/test/logbookFixtures';

let app;

beforeEach(async () => {
  app = await createLogbookHarness();
  await app.saveContacts({ id: 'a' }, { id: 'b', callsign: 'G4ABC' });
});

async function getUnexportedCount() {
  return (await getLogbookStatistics(app.database)).unexportedCount;
}

test('each contact names the own call that it was made under', async () => {
  for (const ownCall of ['W9XYZ', 'EA8/W9XYZ']) {
    app.settings.getState().updateSettings({ ownCall });
    await app.logbook.getState().logContact({ callsign: 'DL1AB' });
  }
  expect(
    (await app.exportRecords()).map((record) => record.STATION_CALLSIGN),
  ).toEqual([undefined, undefined, 'W9XYZ', 'EA8/W9XYZ']);
});

test('a search result is exported alone', async () => {
  await app.logbook.getState().exportSearchResult('england');
  const [{ name, bytes }] = app.services.sharing.sharedFiles;
  expect(name).toBe('log_20270108_search.adi');
  expect(readRecords(bytes)).toMatchObject([{ CALL: 'G4ABC' }]);
});

test('a full disk gives a message and leaves no partial file', async () => {
  app.services.fileStore.freeBytes = 100;
  expect(await app.exportFile()).toBeUndefined();
  expect(app.getNotice().title).toBe('Log not exported');
  expect(app.services.fileStore.listFiles('exports')).toEqual([]);
});

describe('the count of contacts not yet exported', () => {
  test('falls to zero when the file is saved', async () => {
    await app.exportFile();
    expect(await getUnexportedCount()).toBe(0);
  });

  test('stays when only a search result is exported', async () => {
    await app.logbook.getState().exportSearchResult('england');
    expect(await getUnexportedCount()).toBe(2);
  });

  test('is zero in a restored log', async () => {
    const { bytes } = await app.exportFile();
    app = await createLogbookHarness();
    await app.importFile(bytes);
    expect(await getUnexportedCount()).toBe(0);
  });

  test('stays when the user did not save the file', async () => {
    await app.exportFile({ isSaved: false });
    expect(await getUnexportedCount()).toBe(2);
  });

  test('includes a contact edited after the export', async () => {
    await app.exportFile();
    await app.saveContacts({ id: 'a', confirmed: true });
    expect(await getUnexportedCount()).toBe(1);
  });

  test('includes a contact saved after the file was written', async () => {
    app.services.sharing.shareFile = async () => {
      await app.services.clock.advance(1000);
      await app.saveContacts({ callsign: 'W1AW' });
    };
    await app.exportFile();
    expect(await getUnexportedCount()).toBe(1);
  });
});
