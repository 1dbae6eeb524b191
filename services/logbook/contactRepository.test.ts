import { createLogbookHarness } from '@/test/logbookFixtures';

import { findRecentTuning } from './contactRepository';

test('a second save of an id updates its row and keeps createdAt', async () => {
  const app = await createLogbookHarness();
  await app.saveContacts({ id: 'a' });
  await app.services.clock.advance(60_000);
  await app.saveContacts({ id: 'a', callsign: 'G4ABC' });
  expect(await app.getContacts()).toMatchObject([
    {
      callsign: 'G4ABC',
      countryName: 'England',
      createdAt: '2027-01-08T01:30:00.000Z',
      updatedAt: '2027-01-08T01:31:00.000Z',
    },
  ]);
});

test('saves a contact whose session has been deleted', async () => {
  const app = await createLogbookHarness();
  await app.saveContacts({ sessionId: 'deleted' });
  expect(await app.getContacts()).toMatchObject([{ sessionId: null }]);
});

test.each([
  ['2027-01-08T00:30Z', { freqMHz: 7.03, band: '40m' }],
  ['2027-01-08T00:31Z', null],
])('the recent frequency at %s is %j', async (time, expected) => {
  const app = await createLogbookHarness();
  await app.saveContacts(
    { qsoDateUtc: '20270107', timeOnUtc: '2330', freqMHz: 7.03, band: '40m' },
    { qsoDateUtc: '20270107', timeOnUtc: '2345', freqMHz: null, band: null },
    { qsoDateUtc: '20270109' },
  );
  expect(await findRecentTuning(app.database, Date.parse(time))).toEqual(
    expected,
  );
});
