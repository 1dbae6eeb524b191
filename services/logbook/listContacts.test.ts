import { createLogbookHarness } from '@/test/logbookFixtures';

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

describe('a search for what a row shows or the editor accepts', () => {
  beforeEach(() =>
    app.saveContacts(
      {
        callsign: 'OZ1AB',
        band: '2m',
        freqMHz: 147.03,
        name: 'Søren',
        qsoDateUtc: '20260305',
      },
      {
        callsign: 'SP1AB',
        band: '12m',
        freqMHz: null,
        name: 'Łukasz',
        qsoDateUtc: '20250315',
      },
      {
        callsign: 'G4ABC',
        band: '60m',
        freqMHz: 5.3545,
        timeOnUtc: '2026',
        references: ['GB-0012'],
      },
      {
        callsign: 'Q1ABC',
        band: '160m',
        freqMHz: null,
        name: 'Mark',
        qth: 'Gießen',
        qsoDateUtc: '20260705',
      },
    ),
  );

  test.each([
    ['2m', 'OZ1AB'],
    ['60 M', 'G4ABC'],
    ['soren', 'OZ1AB'],
    ['SØREN', 'OZ1AB'],
    ['lukasz', 'SP1AB'],
    ['giessen', 'Q1ABC'],
    ['Mar 2026', 'OZ1AB'],
    ['5 march', 'OZ1AB'],
    ['Sat 15 Mar 2025 01:30 UTC', 'SP1AB'],
    ['20260705', 'Q1ABC'],
    ['0900', 'DL1AB'],
    ['7030', 'K0ABC'],
    ['7,030 MHz', 'K0ABC'],
    ['5354.5', 'G4ABC'],
    ['gb0012', 'G4ABC'],
    ['unknown country', 'Q1ABC'],
  ])('"%s" finds only %s', async (searchQuery, expected) => {
    const rows = await listRows({ grouping: 'callsign', searchQuery });
    expect(rows.map(([, callsign]) => callsign)).toEqual([expected]);
  });
});
