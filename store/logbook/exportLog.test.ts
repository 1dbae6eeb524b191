import fc from 'fast-check';

import { BAND_NAMES, findBandName } from '@/core/logbook/bands';
import { getUtcDateTime } from '@/core/logbook/utcDateTime';
import { getLogbookStatistics } from '@/services/logbook/contactStatistics';
import { createLogbookHarness } from '@/test/logbookFixtures';

let app;

beforeEach(async () => {
  app = await createLogbookHarness();
  await app.saveContacts({ id: 'a' }, { id: 'b', callsign: 'G4ABC' });
});

async function getUnexportedCount() {
  return (await getLogbookStatistics(app.database)).unexportedCount;
}

test('names the station once the own call is set', async () => {
  app.settings.getState().updateSettings({ ownCall: 'W9XYZ' });
  const { bytes } = await app.exportFile();
  expect(Buffer.from(bytes).toString()).toContain('<STATION_CALLSIGN:5>W9XYZ');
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

describe('export then import', () => {
  const text = fc
    .string({
      unit: fc.oneof(
        fc.constantFrom('<EOR>', '<CALL:4>', '\n', ' ', "'", '//', 'ü', '📻'),
        fc.string({ unit: 'grapheme', maxLength: 2 }),
      ),
    })
    .map((value) => value.trim());
  const tuning = fc.oneof(
    fc
      .integer({ min: 1_800_000, max: 450_000_000 })
      .map((freqHz) => freqHz / 1e6)
      .map((freqMHz) => ({ freqMHz, band: findBandName(freqMHz) })),
    fc
      .constantFrom(null, ...BAND_NAMES)
      .map((band) => ({ freqMHz: null, band })),
  );
  const rst = fc.stringMatching(/^([1-5][1-9][1-9])?$/);
  const details = fc
    .tuple(
      tuning,
      fc.integer({ min: 0, max: 2e12 }).map(getUtcDateTime),
      fc.record({
        callsign: fc.stringMatching(/^(EA8\/)?[A-Z]{1,2}\d[A-Z]{1,3}(\/P)?$/),
        rstSent: rst,
        rstRcvd: rst,
        name: text,
        notes: text,
        confirmed: fc.boolean(),
      }),
    )
    .map((parts) => Object.assign({}, ...parts));

  async function expectRoundTrip(allDetails) {
    const [oldPhone, newPhone] = await Promise.all([
      createLogbookHarness(),
      createLogbookHarness(),
    ]);
    await oldPhone.saveContacts(...allDetails);
    await newPhone.importFile((await oldPhone.exportFile()).bytes);
    const omitId = ({ id, ...contact }) => contact;
    expect((await newPhone.getContacts()).map(omitId)).toEqual(
      (await oldPhone.getContacts()).map(omitId),
    );
  }

  test('returns the same contacts', () =>
    fc.assert(fc.asyncProperty(fc.array(details), expectRoundTrip), {
      seed: 1,
      numRuns: 60,
    }));

  test('keeps two contacts with one station in the same minute', () =>
    expectRoundTrip([{ notes: 'First' }, { notes: 'Second' }]));
});
