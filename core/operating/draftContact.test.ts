import fc from 'fast-check';

import {
  copyPerfectly,
  scoreDrafts,
} from '@/scripts/conversations/scoreDrafts';
import { generateConversation } from '@/simulation/conversations/generateConversation';
import { CONTACT_SCRIPTS } from '@/simulation/conversations/scripts';
import { Random } from '@/simulation/Random';
import { parseConversation } from '@/test/parseConversation';

import { draftContact } from './draftContact';

const OWN_CALL = 'W9XYZ';

function draft(script, callsign = 'K1ABC', ownCall = OWN_CALL) {
  return draftContact(parseConversation(script), callsign, ownCall);
}

const ANSWERED_CQ = `CQ CQ DE K1ABC K1ABC K
  > K1ABC DE W9XYZ W9XYZ K`;
const ANSWERED_CALLER = `> CQ POTA DE W9XYZ K
  K1ABC
  > K1ABC GM UR 579 579 IL BK`;
const CONTEST_CALLER = `> CQ TEST W9XYZ
  K1ABC
  > K1ABC 5NN 012`;

test('a conversation gives both reports, the name, the town and the state', () => {
  expect(
    draft(`${ANSWERED_CQ}
      W9XYZ DE K1ABC GM TNX FER CALL = UR RST 57N 57N = NAME BOB BOB = QTH BOSTON, MA BOSTON, MA = HW? W9XYZ DE K1ABC <KN>
      > K1ABC DE W9XYZ R FB BOB UR RST 449 449 NAME ANN QTH CHICAGO IL <KN>
      R R TNX ANN FER 449 FROM CHICAGO 73 <SK>`),
  ).toMatchObject({
    rstSent: '449',
    rstRcvd: '579',
    name: 'BOB',
    qth: 'BOSTON',
    state: 'MA',
    reference: null,
    serialRcvd: null,
  });
});

describe('two callers 10 Hz apart', () => {
  const SCRIPT = `> CQ CQ DE W9XYZ K
    W9XYZ DE K1ABC K
    > K1ABC DE W9XYZ UR RST 599 599 <KN>
    R UR RST 579 NAME ANN BK
    > CQ CQ DE W9XYZ K
    @710 N4DEF N4DEF K
    > N4DEF DE W9XYZ UR RST 559 559 <KN>
    @710 R UR RST 449 NAME BOB BK`;

  test.each([
    ['K1ABC', { rstSent: '599', rstRcvd: '579', name: 'ANN' }],
    ['N4DEF', { rstSent: '559', rstRcvd: '449', name: 'BOB' }],
  ])('%s keeps its own values', (callsign, expected) => {
    expect(draft(SCRIPT, callsign)).toMatchObject(expected);
  });
});

describe('the received report is 449', () => {
  test.each([
    [
      'after the sign-off of an earlier station',
      `N4DEF DE G4AAA TU 73 <SK>\n${ANSWERED_CQ}\nW9XYZ GM UR RST 449 BK`,
    ],
    ['from a station that signs only later', 'W9XYZ 449 BK\n> 579\nTU K1ABC'],
    [
      'before a report to the next station',
      `${ANSWERED_CQ}\nW9XYZ UR 449 N4DEF UR 339`,
    ],
    [
      'in thanks for answering a CQ',
      `${ANSWERED_CQ}\nTNX FER ANSWERING CQ UR 449`,
    ],
    [
      'when the next contact is joined to its end',
      `${ANSWERED_CQ}\nW9XYZ 449\n> 579\n73 TU N4DEF DEF? UR 339`,
    ],
    [
      'after a CQ that a pause splits',
      'TU DE G3XYZ CQ POTA\nK1ABC K\n> W9XYZ\nW9XYZ 449',
    ],
    [
      'from a caller that was not copied',
      '> CQ\n@1500 GM TNX\n> K1ABC 599\n@1500 UR 339\nR 449',
    ],
    [
      'before a signed over to the next station',
      'W9XYZ DE K1ABC UR 449 N4DEF DE K1ABC UR 339',
    ],
    ['with our call miscopied', `${ANSWERED_CQ}\nW9XYS DE K1ABC UR RST 449`],
    ['with a character of our call lost', `${ANSWERED_CQ}\nW9XZ UR 449 BK`],
    ['with an uncertain own call', `${ANSWERED_CQ}\nW9*YZ DE K1ABC UR 449`],
    ['with an uncertain signature', `${ANSWERED_CQ}\nW9XYZ DE K1*BC UR 449`],
    ['to a part of our call', `${ANSWERED_CQ}\nXYZ? UR 449 449 BK`],
    ['after noise near its tone', `${ANSWERED_CQ}\n@745 *\n@690 R UR 449 BK`],
    [
      'after we got its call wrong',
      '> CQ\nK1ABC\n> K1ABD 579\nDE K1ABC K1ABC UR 449 BK',
    ],
    [
      'after a CQ that is joined to an exchange',
      'CQ G3XYZ\nN4DEF 5NN 29 TEST K1ABC\n> W9XYZ\nW9XYZ 449 7',
    ],
    ['after a small drift', `${ANSWERED_CQ}\n@740 R UR 449 BK`],
    ['split by a pause', `${ANSWERED_CQ}\nW9XYZ UR RST\n449 BK`],
    [
      'despite an echo of ours and a report to the next caller',
      `${ANSWERED_CQ}\nW9XYZ 449 449 BK\n> 579\nR R QSL 579 TU 73\nDEF? UR 339 339 BK`,
    ],
    [
      'despite an unaddressed report after the sign-off',
      `${ANSWERED_CQ}\nW9XYZ 449 BK\n> TU UR 579 73\nDEF 339 339 BK`,
    ],
    [
      'despite a labelled echo of ours',
      `${ANSWERED_CQ}\nW9XYZ 449 BK\n> UR 579 BK\nR UR 579 OK TU`,
    ],
    ['after an echo in the same over', `${ANSWERED_CALLER}\nR 579 TU 449 MA`],
    [
      'after another caller has been worked',
      `CQ POTA K1ABC\n> W9XYZ\nN4DEF UR 559 BK\nBK TU UR 339 GA BK\nTU 73 QRZ\n> W9XYZ\nW9XYZ 449 BK`,
    ],
    [
      'when a third station calls in between',
      `${ANSWERED_CALLER}\nN4DEF\nR UR 449 BK`,
    ],
    [
      'after the report of a caller that we did not answer',
      '> CQ\nK1ABC\n@740 N4DEF\n> K1ABC 579\n@740 N4DEF 599\nR 449',
    ],
    [
      'after a report to a third station on a nearby tone',
      `${ANSWERED_CALLER}\n@740 N4DEF 599\nR 449`,
    ],
    [
      'beside a contact on another tone',
      `${ANSWERED_CALLER}\nR UR 449 BK\n@1100 R UR RST 339 339 BK`,
    ],
    ['after the caller’s own call', `${ANSWERED_CALLER}\nK1ABC K1ABC 449 MA`],
    [
      'once it is repeated on request',
      `${ANSWERED_CALLER}\nUR RST 559 BK\n> AGN?\n449 449 BK`,
    ],
    [
      'once it is corrected',
      `${ANSWERED_CALLER}\nUR RST 559 559 BK\n> TU 73\nSRI 449 449`,
    ],
    [
      'when we answer a caller without its call',
      `> CQ DE W9XYZ K\n@640 K1ABC\n> UR 579 BK\n@640 TU 449`,
    ],
    [
      'when our sidetone is decoded',
      `CQ DE K1ABC K\n@600 K1ABC DE W9XYZ K\nR UR 449 BK\n@600 TU UR 579 BK`,
    ],
  ])('%s', (_, script) => {
    expect(draft(script).rstRcvd).toBe('449');
  });
});

describe('no report is received', () => {
  test.each([
    ['in an over to another station', `${ANSWERED_CQ}\nN4DEF UR 339 BK`],
    ['in an over to a part of another call', `${ANSWERED_CQ}\nN4? 339 BK`],
    [
      'from the station that was answered instead',
      `${ANSWERED_CQ}\nN4DEF GM BK\nBK TU UR 339 BK`,
    ],
    ['signed by another station', `${ANSWERED_CALLER}\nW9XYZ DE N4DEF UR 339`],
    ['signed at its end by another', `${ANSWERED_CALLER}\nUR 339 GA TU N4DEF`],
    ['addressed to our partner', `${ANSWERED_CQ}\nK1ABC UR 339 GA BK`],
    ['in an over to an unquestioned suffix', `${ANSWERED_CQ}\nDEF 339 339 BK`],
    [
      'after another station has taken the tone',
      `${ANSWERED_CALLER}\nW9XYZ DE N4DEF GM\nUR 339`,
    ],
    ['on another tone', `${ANSWERED_CQ}\n@850 UR RST 339 NAME TOM`],
    [
      'for a known station whose call resembles ours',
      `${ANSWERED_CQ}\n@800 K1ABC DE W9XYS K\nW9XYS DE K1ABC UR 339`,
    ],
    ['in a mere confirmation of ours', `${ANSWERED_CALLER}\nQSL 579 TU 73`],
    ['long after our call', `${ANSWERED_CQ}\n+1800\nUR RST 339 BK`],
  ])('%s', (_, script) => {
    expect(draft(script).rstRcvd).toBeNull();
  });

  test('in an unsigned over after a phone call', () => {
    const overs = parseConversation(
      `${ANSWERED_CQ}\nW9XYZ DE K1ABC UR RST\n339 NAME BOB`,
    ).map((over, index) => ({ ...over, pauseCount: index === 3 ? 1 : 0 }));
    expect(draftContact(overs, 'K1ABC', OWN_CALL).rstRcvd).toBeNull();
  });
});

test.each(['R UR 449\n@745 UR 339 NAME AL', '@745 UR 339 NAME AL\nR UR 449'])(
  'a partner that replies on its tone has not drifted: %j',
  (replies) => {
    expect(draft(`${ANSWERED_CALLER}\n${replies}`)).toMatchObject({
      rstRcvd: '449',
      name: null,
    });
  },
);

test('an exchange that is sent again replaces the one that Stop cut short', () => {
  expect(
    draft('> CQ TEST W9XYZ\nK1ABC\n> K1ABC 5NN 01\n> K1ABC 5NN 012').serialSent,
  ).toBe(12);
});

test('a station that slows down keeps its overs', () => {
  const overs = parseConversation(`${ANSWERED_CQ}\n> QRS\nUR RST 449`);
  overs[0].wpm = 24;
  overs[3].wpm = 12;
  expect(draftContact(overs, 'K1ABC', OWN_CALL).rstRcvd).toBe('449');
});

test.each([
  [
    'BK TU UR 55N 55N P2P US-4011 BK',
    { rstRcvd: '559', reference: 'US-4011', serialRcvd: null },
  ],
  ['BK RR TU IL UR 559 559 MA MA BK', { state: 'MA' }],
  ['559 559 ON ON BK', { state: 'ON' }],
  ['TU 559 IN IN BK', { state: 'IN' }],
  ['UR 559 IN ME BK', { state: 'ME', qth: null }],
  ['UR 559 IN BOSTON MA BK', { state: 'MA', qth: 'BOSTON' }],
  ['UR 559 DE K1ABC', { state: null }],
  ['UR 559 GA JIM', { state: null }],
  ['UR 559 73 SK', { state: null, serialRcvd: null }],
  ['559 MA BOB SKCC NR 1234T', { state: 'MA', name: 'BOB', serialRcvd: null }],
])('the caller’s "%s" gives %j', (text, expected) => {
  expect(draft(`${ANSWERED_CALLER}\n${text}`)).toMatchObject(expected);
});

test('our own park, confirmed by the caller, is not the caller’s', () => {
  expect(
    draft(`> CQ POTA W9XYZ\nK1ABC P2P\n> K1ABC 559 US-1234 BK
      QSL US-1234 UR 579 US-4011 US-4011 BK`).reference,
  ).toBe('US-4011');
});

test('a summit that a CQ announces belongs to the contact', () => {
  expect(
    draft('CQ SOTA DE G3XYZ/P ON G/LD-001 K\n> W9XYZ\nW9XYZ 339 BK', 'G3XYZ/P')
      .reference,
  ).toBe('G/LD-001');
});

test.each([
  ['5NN 239', 239],
  ['TU 5NN T23', 23],
  ['R ENN 1TT', 100],
  ['5NN A2N', 129],
  ['5NN TTN', 9],
  ['5NN TN', 9],
  ['599 73', 73],
  ['5NN 1234 1234', 1234],
  ['5NN NR 45', 45],
  ['5NN 123 <HH> 124', 124],
  ['5NN 123 SRI 124', 124],
  ['5NN 1*3\n> NR?\n239 239', 239],
  ['5NN 238\n> AGN?\n239 239', 239],
  ['5NN TU', null],
])('the contest exchange %j has the serial number %s', (text, serialRcvd) => {
  expect(draft(`${CONTEST_CALLER}\n${text}`)).toMatchObject({
    rstRcvd: '599',
    serialSent: 12,
    serialRcvd,
    state: null,
  });
});

test.each([
  ['NAME?', 'BOB BOB BK', { name: 'BOB' }],
  ['PSE UR QTH AGN', 'R NEW YORK NEW YORK K', { qth: 'NEW YORK' }],
  ['STATE?', 'OK OK BK', { state: 'OK' }],
  ['REF?', 'US 4011 BK', { reference: 'US-4011' }],
])('the answer to "%s" needs no label', (question, answer, expected) => {
  expect(
    draft(`${ANSWERED_CALLER}\nUR 559 BK\n> ${question}\n${answer}`),
  ).toMatchObject({ rstRcvd: '559', ...expected });
});

test.each([
  ['JIM IL', 'BOB MA', { name: 'BOB', state: 'MA' }],
  ['JIM IL', 'GE JIM BOB MA', { name: 'BOB', state: 'MA' }],
  ['JIM 12', 'TU BOB 345', { name: 'BOB', serialRcvd: 345 }],
  ['1D IL', 'R 3A CT', { name: null, state: 'CT', serialRcvd: null }],
  ['5 A W9XYZ 99 IL', '123 B K1ABC 72 CT', { state: 'CT', serialRcvd: 123 }],
])('after our "%s", "%s" needs no report', (sent, received, expected) => {
  expect(
    draft(`> CQ TEST W9XYZ\nK1ABC\n> K1ABC ${sent}\n${received}`),
  ).toMatchObject({ rstRcvd: null, ...expected });
});

test('a contest CQ makes a number like a report the serial number', () => {
  expect(draft('CQ TEST K1ABC\n> W9XYZ\nW9XYZ 5NN 1NN').serialRcvd).toBe(199);
});

describe('the sent report', () => {
  test('is not the one sent to another station', () => {
    expect(
      draft('> G4XYZ DE W9XYZ UR RST 339 K\nW9XYZ DE K1ABC K').rstSent,
    ).toBeNull();
  });

  test('is not the one for the next caller in the same over', () => {
    expect(
      draft(`${ANSWERED_CALLER}\nTU 449\n> TU 73 N4DEF UR 339 BK`).rstSent,
    ).toBe('579');
  });

  test.each(['K1ABD', 'K1A?', 'ABC?'])(
    'to %s counts for the station that corrects its call',
    (copiedCall) => {
      expect(
        draft(`> CQ DE W9XYZ K\nK1AB*\n> ${copiedCall} UR 579 BK
          DE K1ABC K1ABC UR 449 BK\n> K1ABC TU 73`),
      ).toMatchObject({ rstSent: '579', rstRcvd: '449' });
    },
  );
});

describe('after a finished contact', () => {
  const FIRST = `${ANSWERED_CALLER}\nUR 449 NAME BOB BK\n> TU 73`;

  test('a second one has only its own values', () => {
    expect(
      draft(`${FIRST}\n> CQ DE W9XYZ K\nK1ABC\n> K1ABC UR 559 BK`),
    ).toMatchObject({ rstSent: '559', rstRcvd: null, name: null });
  });

  test('a second one can start with its report', () => {
    expect(draft(`${FIRST}\nW9XYZ DE K1ABC GE AGN UR 339 K`)).toMatchObject({
      rstSent: null,
      rstRcvd: '339',
      name: null,
    });
  });

  test('a second one starts at its call', () => {
    expect(
      draft(`${FIRST}\n> CQ DE W9XYZ K\nK1ABC\n> K1ABC UR 559 BK`).atMs,
    ).toBe(60_000);
  });

  test.each(['CQ DE K1ABC K', 'W9XYZ DE K1ABC K\n> 73 EE'])(
    '%j leaves its values',
    (script) => {
      expect(draft(`${FIRST}\n${script}`)).toMatchObject({
        rstRcvd: '449',
        atMs: 10_000,
      });
    },
  );
});

test('a name given to a third station is only overheard', () => {
  expect(draft('G4XYZ DE K1ABC UR RST 339 NAME BOB K')).toMatchObject({
    rstRcvd: null,
    name: null,
    overheard: { name: 'BOB' },
  });
});

test('without an own call, a report to any station counts', () => {
  expect(draft('G4XYZ DE K1ABC UR RST 339 K', 'K1ABC', '').rstRcvd).toBe('339');
});

test('overs without a tone are attributed by their order', () => {
  const overs = parseConversation(`${ANSWERED_CALLER}\nTU 449 MA`).map(
    (over) => ({ ...over, toneHz: null, wpm: null }),
  );
  expect(draftContact(overs, 'K1ABC', OWN_CALL).rstRcvd).toBe('449');
});

test('our town, confirmed by the station, is not the station’s', () => {
  expect(
    draft(
      `${ANSWERED_CQ}\nUR 579\n> UR 449 QTH CHICAGO IL\nR OK QTH CHICAGO IL`,
    ),
  ).toMatchObject({ qth: null, state: null });
});

test.each(Object.keys(CONTACT_SCRIPTS))(
  'generated conversations of the style %s give no wrong value',
  (style) => {
    const random = new Random(7);
    const results = Array.from({ length: 20 }, () =>
      generateConversation(style, random),
    ).flatMap((conversation) =>
      scoreDrafts(conversation, copyPerfectly(conversation)),
    );
    expect(
      results.filter(
        ({ expected, drafted }) => drafted !== null && drafted !== expected,
      ),
    ).toEqual([]);
  },
);

test('any garbled conversation gives valid reports, or none', () => {
  const word = fc.constantFrom(
    ...'K1ABC W9XYZ N4DEF DE CQ UR 579 5NN NAME QTH BOB MA NR 12 ? * K TU 73 SRI <HH> US-1 \n \n>'.split(
      ' ',
    ),
  );
  fc.assert(
    fc.property(fc.array(word, { maxLength: 40, size: 'max' }), (words) => {
      const { rstSent, rstRcvd } = draft(words.join(' '));
      expect(`${rstSent} ${rstRcvd}`).toMatch(/^((null|5[79]9) ?){2}$/);
    }),
    { seed: 1, numRuns: 500 },
  );
});
