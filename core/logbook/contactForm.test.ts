import fc from 'fast-check';
import * as v from 'valibot';

import { createDetails } from '@/test/logbookFixtures';

import { createContactFormSchema, createFormValues } from './contactForm';

function parseForm(typedValues, initial = createDetails()) {
  const result = v.safeParse(createContactFormSchema(initial), {
    ...createFormValues(initial),
    ...typedValues,
  });
  return result.success
    ? { data: result.output }
    : { invalidFields: result.issues.map(v.getDotPath) };
}

test('an untouched form gives its details back', () => {
  expect(parseForm({}).data).toEqual(createDetails());
});

test('normalises what the operator types', () => {
  expect(
    parseForm({ callsign: ' køabc ', rstRcvd: '5nn', name: ' Bob ' }).data,
  ).toMatchObject({ callsign: 'K0ABC', rstRcvd: '599', name: 'Bob' });
});

test.each([
  ['7030', '20m', { freqMHz: 7.03, band: '40m' }],
  ['9.5', '20m', { freqMHz: 9.5, band: null }],
  [' ', '30m', { freqMHz: null, band: '30m' }],
  ['', null, { freqMHz: null, band: null }],
])(
  'frequency "%s" with band %s picked gives %j',
  (frequency, band, expected) => {
    expect(parseForm({ frequency, band }).data).toMatchObject(expected);
  },
);

test.each([
  ['callsign', 'K1'],
  ['qsoDateUtc', '2027-13-01'],
  ['timeOnUtc', '25:00'],
  ['frequency', '451'],
  ['rstSent', '699'],
  ['rstSent', '509'],
  ['rstRcvd', '59'],
  ['rstRcvd', ''],
  ['gridSquare', 'ZZ99'],
  ['references', 'US-12'],
  ['ownReferences', 'G/LD-001 G/LD-002'],
  ['serialRcvd', '12a'],
  ['ownCall', 'W9'],
])('reports an invalid %s "%s" at that field', (name, text) => {
  expect(parseForm({ [name]: text }).invalidFields).toEqual([name]);
});

test('accepts the values of an imported contact until they are edited', () => {
  const imported = createDetails({
    callsign: 'F-12345',
    rstSent: '',
    rstRcvd: '579K',
    freqMHz: 0.4725,
    band: '630m',
    gridSquare: 'unknown',
    serialRcvd: '599 MA',
  });
  expect(parseForm({ name: 'Bob' }, imported).data).toEqual({
    ...imported,
    name: 'Bob',
  });
});

test('requires the call sign of a new contact', () => {
  expect(parseForm({}, createDetails({ callsign: '' })).invalidFields).toEqual([
    'callsign',
  ]);
});

test('whatever is accepted reads back unchanged from the form', () => {
  const fieldName = fc.constantFrom(
    'callsign',
    'qsoDateUtc',
    'timeOnUtc',
    'frequency',
    'rstSent',
  );
  const text = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.string({
      unit: fc.constantFrom(...'001245599.,:-/ Nkø٤'),
      maxLength: 8,
    }),
  );
  fc.assert(
    fc.property(fieldName, text, (name, value) => {
      const details = parseForm({ [name]: value }).data ?? createDetails();
      expect(parseForm(createFormValues(details)).data).toEqual(details);
    }),
    { seed: 1, numRuns: 500 },
  );
});
