import {
  countByTopic,
  createAdifText,
  createLogbookHarness,
} from '@/test/logbookFixtures';

let app;

beforeEach(async () => {
  app = await createLogbookHarness();
});

const listValues = async (name) =>
  (await app.getContacts()).map((contact) => contact[name]);

describe('the records of one file', () => {
  test('are separate contacts if any field differs', async () => {
    expect(await app.importRecords({ TX_PWR: '5' }, { TX_PWR: '10' })).toEqual({
      added: 2,
    });
  });

  test('are one contact if they are identical, in any order of fields', async () => {
    expect(
      await app.importRecords(
        { NAME: 'Al', QTH: 'Rome' },
        { QTH: 'Rome', NAME: 'Al' },
      ),
    ).toEqual({ added: 1, repeated: 1 });
  });

  test('each find their own contact in a second import', async () => {
    await app.importRecords({ NAME: 'Al' }, {}, { NAME: 'Ed' });
    await app.importRecords(
      { TX_PWR: '5' },
      { NAME: 'Ed', TX_PWR: '5' },
      { NAME: 'Al', TX_PWR: '5' },
    );
    expect((await listValues('name')).sort()).toEqual(['', 'Al', 'Ed']);
  });
});

describe('a record', () => {
  test.each([
    ['30 minutes later', {}, { TIME_ON: '020059' }],
    [
      'after midnight',
      { QSO_DATE: '20270107', TIME_ON: '2358' },
      { TIME_ON: '0003' },
    ],
    ['with the band that it lacks', { BAND: '' }, { BAND: '40m' }],
    [
      'with one of its parks',
      { POTA_REF: 'US-0001,US-0002' },
      { SIG_INFO: 'K-0002' },
    ],
    [
      'with its county spelled another way',
      { CNTY: 'FL,St. Lucie' },
      { CNTY: 'SAINT LUCIE' },
    ],
    [
      'with a portable own call',
      { STATION_CALLSIGN: 'W9XYZ' },
      { STATION_CALLSIGN: 'W9XYZ/P' },
    ],
  ])('%s confirms the contact', async (_case, existing, incoming) => {
    await app.importRecords(existing);
    await app.importRecords({ ...incoming, LOTW_QSL_RCVD: 'Y' });
    expect(await listValues('confirmed')).toEqual([true]);
  });

  test.each([
    ['31 minutes later', {}, { TIME_ON: '0201' }],
    ['on another band', {}, { BAND: '40m' }],
    ['with another call', {}, { CALL: 'K1ABD' }],
    ['with another park', { SIG_INFO: 'US-0001' }, { POTA_REF: 'US-0002' }],
    [
      'from another park',
      { MY_SIG_INFO: 'US-0001' },
      { MY_SIG_INFO: 'US-0002' },
    ],
    ['with another county', { CNTY: 'FL,Lee' }, { CNTY: 'FL,Collier' }],
    [
      'of another own station',
      { STATION_CALLSIGN: 'W9XYZ' },
      { STATION_CALLSIGN: 'W1AW' },
    ],
    [
      'on the next UTC day of an activation',
      { QSO_DATE: '20270107', TIME_ON: '2358', MY_POTA_REF: 'US-0001' },
      { TIME_ON: '0001', MY_POTA_REF: 'US-0001' },
    ],
  ])('%s is another contact', async (_case, existing, incoming) => {
    await app.importRecords(existing);
    expect(await app.importRecords(incoming)).toEqual({ added: 1 });
  });

  test('matches only the nearest contact', async () => {
    await app.saveContacts(
      { timeOnUtc: '0110' },
      { timeOnUtc: '0135' },
      { timeOnUtc: '0150' },
    );
    await app.importRecords({ QSL_RCVD: 'Y' });
    expect(await listValues('confirmed')).toEqual([false, true, false]);
  });

  test('leaves a contact to a nearer record later in the file', async () => {
    await app.saveContacts({ timeOnUtc: '0130' });
    await app.importRecords(
      { TIME_ON: '0110', NAME: 'Far' },
      { TIME_ON: '0132', NAME: 'Near' },
    );
    expect(await app.getContacts()).toMatchObject([
      { timeOnUtc: '0110', name: 'Far' },
      { timeOnUtc: '0130', name: 'Near' },
    ]);
  });
});

describe('a match', () => {
  test('fills empty fields and keeps the others', async () => {
    await app.saveContacts({ name: 'Bob' });
    await app.importRecords({
      TIME_ON: '013045',
      NAME: 'Robert',
      QTH: 'Boston',
      TX_PWR: '5',
    });
    expect(await app.exportRecords()).toMatchObject([
      {
        TIME_ON: '013045',
        NAME: 'Bob',
        QTH: 'Boston',
        TX_PWR: '5',
        RST_RCVD: '579',
      },
    ]);
  });

  test('reports a value that it did not take', async () => {
    await app.saveContacts({ name: 'Bob' });
    expect(await app.importRecords({ NAME: 'Robert' })).toEqual({
      unchanged: 1,
      otherValues: 1,
    });
  });

  test('does not hide a name behind an international one', async () => {
    await app.saveContacts({ name: 'Bob' });
    await app.importRecords({ NAME: 'Jorg', NAME_INTL: 'Jörg' });
    expect(await listValues('name')).toEqual(['Bob']);
  });

  test.each([
    ['Jürgen', 'Jürgen'],
    ['Jörg', 'J\ufffdrgen'],
  ])('named %s leaves an unreadable name as %s', async (NAME, expectedName) => {
    await app.saveContacts({ name: 'J\ufffdrgen' });
    await app.importRecords({ NAME });
    expect(await listValues('name')).toEqual([expectedName]);
  });

  test('never clears Confirmed', async () => {
    await app.saveContacts({ confirmed: true });
    await app.importRecords({ QSL_RCVD: 'N' });
    expect(await listValues('confirmed')).toEqual([true]);
  });

  test('keeps the references of two programmes that both use SIG_INFO', async () => {
    await app.importRecords({ SIG: 'POTA', SIG_INFO: 'US-0001' });
    await app.importRecords({ SIG: 'WWFF', SIG_INFO: 'KFF-0001' });
    expect(await listValues('references')).toEqual([['KFF-0001', 'US-0001']]);
  });

  test('from a LoTW report is not a paper card', async () => {
    await app.saveContacts({});
    await app.importFile(
      `<PROGRAMID:4>LoTW\n<EOH>${createAdifText([{ QSL_RCVD: 'Y' }])}`,
    );
    expect(await app.exportRecords()).toMatchObject([
      { QSL_RCVD: 'N', LOTW_QSL_RCVD: 'Y' },
    ]);
  });
});

describe('an imported contact that the user has corrected', () => {
  const record = { CALL: 'K1ABD', NAME: 'Wrong' };
  const corrections = { callsign: 'K1ABC', band: '40m', name: '' };

  beforeEach(async () => {
    await app.importRecords(record);
    const [id] = await listValues('id');
    await app.logbook.getState().updateContact(id, corrections);
  });

  test('stays as it is when its file is imported again', async () => {
    await app.importRecords(record);
    expect(await app.getContacts()).toMatchObject([corrections]);
  });

  test('corrects another phone that has imported the same file', async () => {
    const otherPhone = await createLogbookHarness();
    await otherPhone.importRecords(record);
    await otherPhone.importFile((await app.exportFile()).bytes);
    expect(await otherPhone.getContacts()).toMatchObject([corrections]);
  });

  test("stays as it is when that phone's export is imported", async () => {
    const otherPhone = await createLogbookHarness();
    await otherPhone.importRecords(record);
    await app.importFile((await otherPhone.exportFile()).bytes);
    expect(await app.getContacts()).toMatchObject([corrections]);
  });
});

describe('an export of the app', () => {
  let olderBytes;
  let newerBytes;

  beforeEach(async () => {
    const phone = await createLogbookHarness();
    await phone.saveContacts({ id: 'a', callsign: 'K1ABD', notes: 'Wrong' });
    olderBytes = (await phone.exportFile()).bytes;
    await phone.logbook
      .getState()
      .updateContact('a', { callsign: 'K1ABC', notes: '' });
    newerBytes = (await phone.exportFile()).bytes;
  });

  test('updates the older version of a contact', async () => {
    await app.importFile(olderBytes);
    expect(countByTopic(await app.importFile(newerBytes))).toEqual({
      updated: 1,
    });
    expect(await app.getContacts()).toMatchObject([
      { id: 'a', callsign: 'K1ABC', notes: '' },
    ]);
  });

  test('leaves the newer version of a contact', async () => {
    await app.importFile(newerBytes);
    await app.importFile(olderBytes);
    expect(await app.getContacts()).toMatchObject([
      { callsign: 'K1ABC', notes: '' },
    ]);
  });

  test('updates a contact that another file has filled since, and keeps what it filled', async () => {
    await app.importFile(olderBytes);
    await app.importRecords({ CALL: 'K1ABD', NAME: 'Al', LOTW_QSL_RCVD: 'Y' });
    await app.importFile(newerBytes);
    expect(await app.getContacts()).toMatchObject([
      { callsign: 'K1ABC', notes: '', name: 'Al', confirmed: true },
    ]);
  });

  describe('with a confirmation of the older version', () => {
    let confirmedBytes;

    beforeEach(async () => {
      const tablet = await createLogbookHarness();
      await tablet.importFile(olderBytes);
      await tablet.importRecords({ CALL: 'K1ABD', LOTW_QSL_RCVD: 'Y' });
      confirmedBytes = (await tablet.exportFile()).bytes;
    });

    test('confirms that version', async () => {
      await app.importFile(olderBytes);
      await app.importFile(confirmedBytes);
      expect(await listValues('confirmed')).toEqual([true]);
    });

    test('confirms the newer version and keeps its edits', async () => {
      await app.importFile(newerBytes);
      await app.importFile(confirmedBytes);
      expect(await app.getContacts()).toMatchObject([
        { callsign: 'K1ABC', notes: '', confirmed: true },
      ]);
    });
  });

  test('gives a new ID to a copy of a record with another call', async () => {
    const text = Buffer.from(newerBytes).toString();
    await app.importFile(text + text.replace('K1ABC', 'G4ABC'));
    expect(new Set(await listValues('id')).size).toBe(2);
  });

  describe('that has passed through another logger', () => {
    const reexport = (bytes) =>
      Buffer.from(bytes).toString().replace('Zerobeat logbook', 'Other');

    test('adds the paper card to a contact that was edited since', async () => {
      await app.importFile(newerBytes);
      await app.importFile(
        reexport(olderBytes).replace('RCVD:1>N', 'RCVD:1>Y'),
      );
      expect(await listValues('confirmed')).toEqual([true]);
    });

    test('adds a contact that was made from a copy of a record, once', async () => {
      const copyText = reexport(newerBytes).replace('>20270108', '>20270109');
      await app.importFile(newerBytes);
      await app.importFile(copyText);
      await app.importFile(copyText);
      expect(await listValues('qsoDateUtc')).toEqual(['20270108', '20270109']);
    });
  });

  test('from version 1.0 is exported again as valid ADIF', async () => {
    await app.importFile(
      `Zerobeat logbook\n${createAdifText([{ COMMENT: 'QRP\n5 W' }])}`,
    );
    expect(await app.exportRecords()).toMatchObject([
      { COMMENT: 'QRP 5 W', NOTES: 'QRP\r\n5 W' },
    ]);
  });
});
