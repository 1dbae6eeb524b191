import { createLogbookHarness } from '@/test/logbookFixtures';

import { ContactPager } from './ContactPager';
import { listContacts } from './listContacts';

let app;

beforeEach(async () => {
  app = await createLogbookHarness();
  await app.saveContacts(
    { callsign: 'K0ABC', qsoDateUtc: '20261231', notes: '100% copy' },
    { callsign: 'DL1AB', timeOnUtc: '0900', name: 'Jürgen', notes: 'a_b' },
    { callsign: 'EI2AB', timeOnUtc: '0800', name: "O'Neil" },
    { callsign: 'K0ABC', timeOnUtc: '1000', band: '40m', freqMHz: 7.03 },
  );
});

async function listRows(filter, page = { offset: 0, limit: 50 }) {
  const items = await listContacts(app.database, filter, page);
  return items.map(({ contact, groupKey, groupSize }) => [
    `${contact.callsign} ${contact.timeOnUtc}`,
    groupKey,
    groupSize,
  ]);
}

test('groups by date, newest first', async () => {
  expect(await listRows({ grouping: 'date' })).toEqual([
    ['K0ABC 1000', '20270108', 3],
    ['DL1AB 0900', '20270108', 3],
    ['EI2AB 0800', '20270108', 3],
    ['K0ABC 0130', '20261231', 1],
  ]);
});

test('groups by call sign, in alphabetical order', async () => {
  expect(await listRows({ grouping: 'callsign' })).toEqual([
    ['DL1AB 0900', 'DL1AB', 1],
    ['EI2AB 0800', 'EI2AB', 1],
    ['K0ABC 1000', 'K0ABC', 2],
    ['K0ABC 0130', 'K0ABC', 2],
  ]);
});

test('counts the whole of a group that a page cuts', async () => {
  expect(await listRows({ grouping: 'date' }, { offset: 1, limit: 1 })).toEqual(
    [['DL1AB 0900', '20270108', 3]],
  );
});

test.each([
  ['%', 'K0ABC 0130'],
  ['_', 'DL1AB 0900'],
  ["'", 'EI2AB 0800'],
  ['o’neil', 'EI2AB 0800'],
  ['JÜRGEN', 'DL1AB 0900'],
  ['jurgen', 'DL1AB 0900'],
  ['ireland', 'EI2AB 0800'],
  ['2026-12', 'K0ABC 0130'],
  ['40m kØa', 'K0ABC 1000'],
])('a search for "%s" finds only %s', async (searchQuery, expected) => {
  expect(await listRows({ grouping: 'date', searchQuery })).toEqual([
    [expected, expect.any(String), 1],
  ]);
});

describe('ContactPager', () => {
  const getCallsigns = ({ items }) =>
    items.map((item) => item.contact.callsign);

  test('appends the next page', async () => {
    const pager = new ContactPager(app.database, { grouping: 'date' });
    await pager.loadItems(2, 0);
    expect(getCallsigns(await pager.loadItems(3, 0))).toEqual([
      'K0ABC',
      'DL1AB',
      'EI2AB',
    ]);
  });

  test('reloads its pages at a new revision', async () => {
    const pager = new ContactPager(app.database, { grouping: 'date' });
    await pager.loadItems(2, 0);
    await app.saveContacts({ callsign: 'W1AW', timeOnUtc: '2300' });
    expect(getCallsigns(await pager.loadItems(2, 1))).toEqual([
      'W1AW',
      'K0ABC',
    ]);
  });

  test('reports the end of the list', async () => {
    const pager = new ContactPager(app.database, { grouping: 'date' });
    expect((await pager.loadItems(5, 0)).hasMore).toBe(false);
  });
});
