import { parseConversation } from '@/test/parseConversation';

import { attributeOvers } from './conversation/attributeOvers';
import { findCallers, findRole } from './findCallers';

const OWN_CALL = 'W9XYZ';
const CONTACT = '> K1ABC UR 599 BK\nTU 559 MA DE K1ABC\n> TU 73';

test.each([
  ['a bare call', 'K1ABC/P', ['K1ABC/P']],
  ['a call with ours', 'W9XYZ DE K1ABC K', ['K1ABC']],
  ['a park-to-park call', 'P2P P2P K1ABC', ['K1ABC']],
  ['a call that resembles ours', 'W9XYS W9XYS', ['W9XYS']],
  ['a pile-up', '@620 K1ABC\n@810 N4DEF', ['K1ABC', 'N4DEF']],
  ['two callers on one tone', 'K1ABC N4DEF', ['K1ABC', 'N4DEF']],
  ['a miscopy and its repeat', 'K1ABD K1ABC', ['K1ABC']],
  ['an uncertain call', 'K1A*C', []],
  ['another CQ and its caller', '@1150 CQ DE G3XYZ K\n@1170 F5ABC', []],
  ['a contact of two others', '@900 G3XYZ DE F5ABC K', []],
  ['a finished contact', `K1ABC\n${CONTACT}\nW9XYZ DE K1ABC 73`, []],
  [
    'a new caller and one that is still waiting',
    `K1ABC\n@800 N4DEF\n${CONTACT}\n@600 G3XYZ`,
    ['G3XYZ', 'N4DEF'],
  ],
  [
    'a station that called CQ here before us',
    'CQ K1ABC\n> CQ W9XYZ\nK1ABC',
    ['K1ABC'],
  ],
  ['a caller before our call to another', 'K1ABC\n> G3XYZ DE W9XYZ K', []],
  ['a caller before our next CQ', 'K1ABC\n> CQ DE W9XYZ K', []],
])('after our CQ, %s gives the right callers', (_, script, expected) => {
  const overs = parseConversation(`> CQ DE W9XYZ K\n${script}`);
  expect(findCallers(attributeOvers(overs, OWN_CALL), OWN_CALL)).toEqual(
    expected,
  );
});

test.each([
  ['> CQ W9XYZ\nK1ABC\n> K1ABC 599\nTU 599', 'running'],
  ['> CQ W9XYZ\nCQ DE K1ABC K', 'answering'],
  ['> K1ABC DE W9XYZ K\nW9XYZ DE K1ABC K', 'answering'],
  ['W9XYZ DE K1ABC K', 'answering'],
])('after %j our role with K1ABC is %s', (script, expected) => {
  const statements = attributeOvers(parseConversation(script), OWN_CALL);
  expect(findRole(statements, 'K1ABC')).toBe(expected);
});
