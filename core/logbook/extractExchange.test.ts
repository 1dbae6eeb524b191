import fc from 'fast-check';

import { extractExchange } from './extractExchange';

const getReport = (text) => extractExchange(text).rstRcvd;
const getName = (text) => extractExchange(text).name;

test('reads the report and the name of a typical over', () => {
  expect(
    extractExchange(
      'W9XYZ DE K1ABC GM JOHN TNX FER CALL = UR RST 579 579 = NAME BOB BOB = QTH BOSTON = HW? <KN>',
    ),
  ).toMatchObject({ rstRcvd: '579', name: 'BOB', qth: 'BOSTON' });
});

describe('report', () => {
  test.each([
    ['UR 5NN', '599'],
    ['RST 57N', '579'],
    ['ENN TU', '599'],
    ['ur rst is 44n', '449'],
  ])('expands the cut numbers of "%s"', (text, expected) => {
    expect(getReport(text)).toBe(expected);
  });

  test.each([
    'RST559',
    'UR55N BK',
    'RST 559559',
    'RST=559,559',
    'RST IS 5 5 9',
    'UR SIGS ARE 559 WID QSB',
    'W9XYZ GM 55N 55N MA BK',
    '559TU',
    'UR 559 W QSB',
    'RST 559QSB',
    'UR 55N/55N',
    'RST 559/123',
  ])('finds 559 in "%s"', (text) => {
    expect(getReport(text)).toBe('559');
  });

  test.each(['TU 5NN 239', 'UR 599 459 459', '5NN001', '599MA', '5NN TT7'])(
    'tells the report from the rest of the contest exchange "%s"',
    (text) => {
      expect(getReport(text)).toBe('599');
    },
  );

  test.each([
    ['the majority of repeats', 'RST 559 579 579'],
    ['the legible repeat', 'RST 5?9 579'],
    ['the value after an error signal', 'RST 559 <HH> 579'],
    ['a later correction', 'UR RST 559 K\nSRI UR RST 579'],
    ['the labelled number', 'UR 579 MEMBER 449'],
    ['their report, not ours', 'UR 579 = TNX FER UR 559 RPRT'],
    ['their report, not ours', 'TNX FER RPRT UR RST 579'],
  ])('takes %s in "%s"', (_rule, text) => {
    expect(getReport(text)).toBe('579');
  });

  test.each([
    '',
    'CQ DE UR5NN UR5NN K',
    'RST 579 559',
    'RST 699',
    'RST 590',
    'PSE MY RST 579?',
    'TNX FER 599',
    'PWR 159',
    'ABT 449 FT ASL',
    'QSY 14.339',
    'NR 239',
    'RIG FT-450 ANT 135',
    'OP ANN',
  ])('guesses nothing from "%s"', (text) => {
    expect(getReport(text)).toBeNull();
  });
});

describe('name', () => {
  test.each([
    'NAME BOB',
    'MY NAME IS BOB.',
    'NAME HR IS BOB BOB ES QTH',
    'OP BOB LONDON LONDON',
    'NAME = BOB, BOB',
    'NAME E BOB',
    'NAME BOBBOB',
    'NAMEIS BOB',
    'NAME BOB = EX NAVY OP LOVE CW',
    'NAME BOB QTH TAOS NM USA',
    'NAMEBOB BOB',
    'NAME ROB BOB BOB',
    'NAME B?B BOB',
    'NAME BOD EEEEEEE BOB',
    'TNX FER UR NAME JOHN OP BOB<KN>',
  ])('finds BOB in "%s"', (text) => {
    expect(getName(text)).toBe('BOB');
  });

  test.each(['AL', 'ED', 'ANN', 'JOJO'])('keeps the name %s', (name) => {
    expect(getName(`OP ${name} ${name} HW`)).toBe(name);
  });

  test('does not take a state for a miscopy of the name', () => {
    expect(getName('OP VAL VA VA')).toBe('VAL');
  });

  test.each([
    'GM JOHN UR 599',
    'NAME?',
    'PSE NAME AGN',
    'NAME IS = QTH BOSTON',
    'NAME BOB ROB',
    'NAME B?B LONDON',
    'TNX FB OP ES 73',
    'OP K1ABC',
    'NAME IS',
    'SRI NAME NOT COPIED',
    'NAME PLEASE',
    'TU 55N NM NM BK',
  ])('guesses nothing from "%s"', (text) => {
    expect(getName(text)).toBeNull();
  });
});

test('garbled text gives a valid report and name, or none', () => {
  const fragment = fc.oneof(
    fc.constantFrom('RST ', 'UR ', 'NAME ', 'BOB', '579', '<HH>', ...'05NE?= '),
    fc.string({ unit: 'binary', maxLength: 2 }),
  );
  fc.assert(
    fc.property(fc.string({ unit: fragment }), (text) => {
      const { rstRcvd, name } = extractExchange(text);
      expect(`${rstRcvd} ${name}`).toMatch(
        /^(null|[1-5][1-9]{2}) (null|[A-Z ]+)$/,
      );
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test.each([
  ['UR 579 NM JOE JOE', 'JOE'],
  ['QTH TAOS NM USA USA', null],
])('NM in "%s" gives the name %s', (text, expected) => {
  expect(extractExchange(text).name).toBe(expected);
});

test.each([
  ['QTH BOSTON BOSTON NAME BOB', 'BOSTON', null],
  ['QTH IS NR LEEDS LEEDS ES', 'LEEDS', null],
  ['QTH NEW YORK NEW YORK =', 'NEW YORK', null],
  ['QTH NEW YORK NY NEW YORK NY', 'NEW YORK', 'NY'],
  ['QTH SALT LAKE CITY, UT HW?', 'SALT LAKE CITY', 'UT'],
  ['QTH ST. LOUIS MO', 'ST LOUIS', 'MO'],
  ['QTH DAYTON OHIO OP BOB', 'DAYTON', 'OH'],
  ['QTH PORTLAND OR PORTLAND OR', 'PORTLAND', 'OR'],
  ['QTH TULSA, OK RIG K3', 'TULSA', 'OK'],
  ['QTH RIO DE JANEIRO =', 'RIO DE JANEIRO', null],
  ['QTH PARIS, FRANCE', 'PARIS', null],
  ['QTH 20 KM N OF OSLO OSLO', 'OSLO', null],
  ['QTH BO*TON BOSTON', 'BOSTON', null],
  ['QTH BOSTN <HH> BOSTON DE K1ABC', 'BOSTON', null],
  ['QTH MA MA', null, 'MA'],
  ['QTH BOSTON BOSTEN', null, null],
  ['UR QTH CHICAGO', null, null],
  ['QTH?', null, null],
])('"%s" gives the town %s and the state %s', (text, qth, state) => {
  expect(extractExchange(text)).toMatchObject({ qth, state });
});

test.each([
  ['P2P US-4011 US-4011', 'US-4011'],
  ['AT K-1234 BK', 'K-1234'],
  ['559 US4011', 'US-4011'],
  ['PARK US-4T1N', 'US-4019'],
  ['P2P DE 0123', 'DE-0123'],
  ['US-4011 ES US-4012', 'US-4011'],
  ['REF DLFF-0123', 'DLFF-0123'],
  ['S2S W7A/MN-001', 'W7A/MN-001'],
  ['ON G/LD001 K', 'G/LD-001'],
  ['S2S W4G NG001', 'W4G/NG-001'],
  ['US-4011 US-4012', null],
  ['US-40*1', null],
  ['US-4011?', null],
  ['RIG IC-7300 ES FT-1000', null],
  ['DE F/DL1AT', null],
])('"%s" gives the reference %s', (text, expected) => {
  expect(extractExchange(text).reference).toBe(expected);
});
