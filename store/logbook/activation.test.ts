import {
  findNextGoal,
  isDuplicate,
  listProgress,
} from '@/core/logbook/activation';
import {
  getActivation,
  listActivations,
} from '@/services/logbook/activationRepository';
import { killApp } from '@/test/fakes/createFakeServices';
import { createLogbookHarness, readRecords } from '@/test/logbookFixtures';

const TODAY = '20270108';
const TOMORROW_MS = Date.parse('2027-01-09T00:01Z');
const PARK = {
  ownCall: 'W9XYZ/P',
  references: ['US-1234'],
  freqMHz: 14.06,
  band: '20m',
};
const ON_40M = { freqMHz: 7.03, band: '40m' };

let app;

beforeEach(async () => {
  app = await createLogbookHarness();
});

const getState = () => app.logbook.getState();
const startActivation = (overrides, id = 'first') =>
  getState().startActivation(id, { ...PARK, ...overrides });

async function logCalls(...callsigns) {
  for (const callsign of callsigns) {
    await getState().logContact({ callsign });
  }
}

async function exportUpload(reference) {
  await getState().exportActivation(
    await getActivation(app.database, 'first'),
    reference,
  );
  const { name, bytes } = app.services.sharing.sharedFiles.at(-1);
  return { name, records: readRecords(bytes) };
}

describe('a new contact', () => {
  beforeEach(() => startActivation());

  test('takes the call, references and frequency of the activation', async () => {
    await logCalls('K1ABC');
    expect(await app.getContacts()).toMatchObject([
      {
        ownCall: 'W9XYZ/P',
        ownReferences: ['US-1234'],
        freqMHz: 14.06,
        activationId: 'first',
      },
    ]);
  });

  test('takes no reference after the activation has ended', async () => {
    await getState().endActivation();
    await logCalls('K1ABC');
    expect(await app.getContacts()).toMatchObject([
      { ownReferences: [], activationId: null },
    ]);
  });

  test('takes no reference if it is from an earlier recording', async () => {
    await getState().logContact({
      callsign: 'K1ABC',
      timeMs: Date.parse('2027-01-01'),
    });
    expect(await app.getContacts()).toMatchObject([{ ownReferences: [] }]);
  });

  test('on another band moves the activation there', async () => {
    const { details, identity } = await getState().prepareContact({
      callsign: 'K1ABC',
    });
    await getState().saveContact({ ...details, ...ON_40M }, identity);
    expect(getState().activation).toMatchObject(ON_40M);
  });
});

describe('the count', () => {
  test.each([
    ['US-1234', [3, 1], 10],
    ['G/LD-001', [2], 4],
    ['KFF-1234', [4], 44],
  ])('of %s is %j toward %d', async (reference, counts, minimumCount) => {
    const details = { ...PARK, references: [reference] };
    await startActivation(details);
    await logCalls('K1ABC', 'K1ABC', 'G4ABC');
    await getState().correctActivation('first', { ...details, ...ON_40M });
    await logCalls('K1ABC');
    await getState().logContact({ callsign: 'K1ABC', timeMs: TOMORROW_MS });
    expect(listProgress(getState().activation, reference, TODAY)).toMatchObject(
      counts.map((count) => ({ count, minimumCount })),
    );
  });

  test('goes on in a second visit on the same day', async () => {
    await startActivation();
    await logCalls('K1ABC');
    await startActivation({}, 'second');
    await logCalls('G4ABC');
    expect(findNextGoal(getState().activation, TODAY).count).toBe(2);
  });

  test('of a WWFF reference includes each earlier day once for each station', async () => {
    const earlierVisit = {
      qsoDateUtc: '20260501',
      ownReferences: ['KFF-1234'],
    };
    const otherReference = {
      ...earlierVisit,
      callsign: 'G4ABC',
      ownReferences: ['VKFF-1234'],
    };
    await app.saveContacts(earlierVisit, earlierVisit, otherReference);
    await startActivation({ references: ['KFF-1234'] });
    await logCalls('K1ABC');
    expect(findNextGoal(getState().activation, TODAY).count).toBe(2);
  });

  test('turns to the park once the summit has its minimum', async () => {
    await startActivation({ references: ['US-1234', 'G/LD-001'] });
    await logCalls('K1A', 'K2A', 'K3A', 'K4A');
    expect(findNextGoal(getState().activation, TODAY).programme).toBe('POTA');
  });

  test('falls when a contact is deleted', async () => {
    await startActivation();
    await getState().deleteContact(
      await getState().logContact({ callsign: 'K1ABC' }),
    );
    expect(findNextGoal(getState().activation, TODAY).count).toBe(0);
  });
});

test.each([
  ['on this band and day', true, {}, undefined],
  ['on another band', false, ON_40M, undefined],
  ['on the next UTC day', false, {}, TOMORROW_MS],
  ['from the next park', false, { references: ['US-5678'] }, undefined],
])(
  'a second contact %s is a duplicate: %s',
  async (_case, expected, changes, timeMs) => {
    await startActivation();
    await logCalls('K1ABC');
    await startActivation(changes, 'second');
    expect(
      isDuplicate(
        getState().activation,
        'K1ABC',
        timeMs ?? app.services.clock.getTimeMs(),
      ),
    ).toBe(expected);
  },
);

test('an activation survives a restart', async () => {
  await startActivation();
  await logCalls('K1ABC');
  app = await createLogbookHarness(killApp(app.services));
  await logCalls('G4ABC');
  expect(findNextGoal(getState().activation, TODAY).count).toBe(2);
});

test('a restored log has its activations', async () => {
  await startActivation();
  await logCalls('K1ABC');
  await getState().logContact({ callsign: 'G4ABC', timeMs: TOMORROW_MS });
  const newPhone = await createLogbookHarness();
  await newPhone.importFile((await app.exportFile()).bytes);
  expect(await listActivations(newPhone.database)).toMatchObject([
    { references: ['US-1234'], contactCount: 2, isRunning: false },
  ]);
});

describe('a correction afterwards', () => {
  beforeEach(async () => {
    await startActivation({ freqMHz: null, band: null });
    await logCalls('K1ABC');
    await getState().endActivation();
  });

  test('changes the references, call and missing band of every contact', async () => {
    await getState().correctActivation('first', {
      ...ON_40M,
      ownCall: 'W1AW',
      references: ['US-4321'],
    });
    expect(await app.getContacts()).toMatchObject([
      { ...ON_40M, ownCall: 'W1AW', ownReferences: ['US-4321'] },
    ]);
  });

  test('adds a contact of that day that is given the same park', async () => {
    const id = await getState().logContact({ callsign: 'G4ABC' });
    await getState().updateContact(id, {
      ownCall: 'W9XYZ/P',
      ownReferences: ['US-1234'],
    });
    expect(await listActivations(app.database)).toMatchObject([
      { id: 'first', contactCount: 2 },
    ]);
  });
});

describe('an upload', () => {
  const COMMON_FIELDS = {
    CALL: 'K1ABC',
    QSO_DATE: TODAY,
    TIME_ON: '0130',
    BAND: '20m',
    FREQ: '14.060',
    MODE: 'CW',
    RST_SENT: '599',
    RST_RCVD: '599',
    STATION_CALLSIGN: 'W9XYZ/P',
    OPERATOR: 'W9XYZ',
  };

  beforeEach(async () => {
    await logCalls('G4ABC');
    await startActivation({
      references: ['US-1234', 'US-5678', 'W7Y/TT-172', 'KFF-1234'],
    });
    await getState().logContact({
      callsign: 'K1ABC',
      references: ['us0001', 'us0002', 'g/ld001', 'gff0001'],
    });
  });

  test('for POTA has one own park, and a record for each of the other station', async () => {
    const fields = {
      ...COMMON_FIELDS,
      MY_SIG: 'POTA',
      MY_SIG_INFO: 'US-5678',
      SIG: 'POTA',
    };
    expect(await exportUpload('US-5678')).toEqual({
      name: 'W9XYZ-P@US-5678-20270108.adi',
      records: [
        { ...fields, SIG_INFO: 'US-0001' },
        { ...fields, SIG_INFO: 'US-0002' },
      ],
    });
  });

  test('for SOTA has both summits', async () => {
    expect(await exportUpload('W7Y/TT-172')).toEqual({
      name: 'W9XYZ-P@W7Y-TT-172-20270108.adi',
      records: [
        { ...COMMON_FIELDS, MY_SOTA_REF: 'W7Y/TT-172', SOTA_REF: 'G/LD-001' },
      ],
    });
  });

  test('for WWFF has both references', async () => {
    expect(await exportUpload('KFF-1234')).toEqual({
      name: 'W9XYZ-P@KFF-1234 20270108.adi',
      records: [
        {
          ...COMMON_FIELDS,
          MY_SIG: 'WWFF',
          MY_SIG_INFO: 'KFF-1234',
          SIG: 'WWFF',
          SIG_INFO: 'GFF-0001',
        },
      ],
    });
  });
});
