import fc from 'fast-check';

import { BAND_NAMES, findBandName } from '@/core/logbook/bands';
import { getUtcDateTime } from '@/core/logbook/utcDateTime';
import { createLogbookHarness } from '@/test/logbookFixtures';

const RUN_OPTIONS = { seed: 1, numRuns: 40 };

const createText = (...extraUnits) =>
  fc.string({
    unit: fc.oneof(
      fc.constantFrom(
        '<EOR>',
        '<CALL:4>',
        ' ',
        "'",
        '//',
        'ü',
        '📻',
        ...extraUnits,
      ),
      fc.string({ unit: 'grapheme', maxLength: 2 }),
    ),
  });
const callsign = fc.stringMatching(/^(EA8\/)?[A-Z]{1,2}\d[A-Z]{1,3}(\/P)?$/);
const dateTime = fc.integer({ min: 0, max: 2e12 }).map(getUtcDateTime);
const mergeParts = (parts) => Object.assign({}, ...parts);

const typedText = createText().map((text) => text.trim());
const typedRst = fc.stringMatching(/^([1-5][1-9][1-9])?$/);
const references = fc.subarray(['US-0001', 'US-0002', 'G/LD-001', 'KFF-0001']);
const tuning = fc.oneof(
  fc
    .integer({ min: 1_800_000, max: 450_000_000 })
    .map((freqHz) => freqHz / 1e6)
    .map((freqMHz) => ({ freqMHz, band: findBandName(freqMHz) })),
  fc.constantFrom(null, ...BAND_NAMES).map((band) => ({ freqMHz: null, band })),
);
/** Some of what the editor can save. */
const typedDetails = fc
  .tuple(
    fc.option(tuning),
    fc.option(dateTime),
    fc.record(
      {
        callsign,
        rstSent: typedRst,
        rstRcvd: typedRst,
        name: typedText,
        qth: typedText,
        notes: createText('\n').map((text) => text.trim()),
        confirmed: fc.boolean(),
        dxccCode: fc.constantFrom(null, 0, 24, 218),
        serialRcvd: fc.stringMatching(/^\d{0,3}$/),
        references,
        ownCall: callsign,
        ownReferences: references,
      },
      { requiredKeys: [] },
    ),
  )
  .map(mergeParts);

const fieldName = fc.oneof(
  fc.stringMatching(/^APP_[A-Y]{1,5}_[A-Z0-9]{1,5}$/),
  fc.constantFrom(
    ...'BAND FREQ RST_SENT RST_RCVD NAME NAME_INTL COMMENT NOTES QTH STATE GRIDSQUARE SRX DXCC COUNTRY QSL_RCVD LOTW_QSL_RCVD SIG SIG_INFO POTA_REF MY_SOTA_REF STATION_CALLSIGN OPERATOR CNTY'.split(
      ' ',
    ),
  ),
);
const fieldValue = fc.oneof(
  createText('\r\n').filter(Boolean),
  fc.constantFrom(
    ...BAND_NAMES,
    ...'Y N V 20M 14.025000 7030 5NN 024 POTA us-0001 G/LD-001 w9xyz'.split(
      ' ',
    ),
  ),
);
/** What another logger may write, with any value in any optional field. */
const foreignRecord = fc
  .tuple(
    fc.record({ CALL: callsign, MODE: fc.constantFrom('CW', 'cw') }),
    fc
      .tuple(dateTime, fc.constantFrom('', '00', '59'))
      .map(([time, seconds]) => ({
        QSO_DATE: time.qsoDateUtc,
        TIME_ON: time.timeOnUtc + seconds,
      })),
    fc.dictionary(fieldName, fieldValue, { maxKeys: 20, size: 'max' }),
  )
  .map(mergeParts);
const foreignRecords = fc.uniqueArray(foreignRecord, {
  selector: (record) => record.CALL,
});

async function expectRestore(oldPhone) {
  const newPhone = await createLogbookHarness();
  const { bytes } = await oldPhone.exportFile();
  await newPhone.importFile(bytes);

  const listVisibleValues = async (phone) =>
    (await phone.getContacts()).map(
      ({ createdAt, importedRecord, ...contact }) => ({
        ...contact,
        references: contact.references.sort(),
        ownReferences: contact.ownReferences.sort(),
      }),
    );
  expect(await listVisibleValues(newPhone)).toEqual(
    await listVisibleValues(oldPhone),
  );
  expect(await newPhone.exportRecords()).toEqual(
    await oldPhone.exportRecords(),
  );
}

test('export returns every imported field as it came', () =>
  fc.assert(
    fc.asyncProperty(foreignRecords, async (records) => {
      const app = await createLogbookHarness();
      await app.importRecords(...records);
      expect(await app.exportRecords()).toEqual(
        expect.arrayContaining(
          records.map((record) => expect.objectContaining(record)),
        ),
      );
    }),
    RUN_OPTIONS,
  ));

test('a second import of a file, or of its export, changes nothing', () =>
  fc.assert(
    fc.asyncProperty(foreignRecords, async (records) => {
      const app = await createLogbookHarness();
      await app.importRecords(...records);
      const contacts = await app.getContacts();
      await app.importRecords(...records);
      await app.importFile((await app.exportFile()).bytes);
      expect(await app.getContacts()).toEqual(contacts);
    }),
    RUN_OPTIONS,
  ));

test('an export restores typed contacts', () =>
  fc.assert(
    fc.asyncProperty(fc.array(typedDetails), async (allDetails) => {
      const app = await createLogbookHarness();
      await app.saveContacts(...allDetails);
      await expectRestore(app);
    }),
    RUN_OPTIONS,
  ));

test('an export restores imported contacts with their edits', () =>
  fc.assert(
    fc.asyncProperty(foreignRecords, typedDetails, async (records, changes) => {
      const app = await createLogbookHarness();
      await app.importRecords(...records);
      for (const { id } of await app.getContacts()) {
        await app.logbook.getState().updateContact(id, changes);
      }
      await expectRestore(app);
    }),
    RUN_OPTIONS,
  ));
