import { draftContact } from '@/core/operating/draftContact';
import { parseConversation } from '@/test/parseConversation';

import { selectNextStep } from './selectNextStep';

const CALLED = 'CQ DE K1ABC K\n> W9XYZ';
const ANSWERED = '> CQ DE W9XYZ K\nK1ABC\n> K1ABC UR 599 BK';

test.each([
  ['answering', 'CQ DE K1ABC K', 'call'],
  ['answering', `${CALLED}\nXYZ?`, 'call'],
  ['answering', `${CALLED}\nN4DEF 559 BK`, 'call'],
  ['answering', `${CALLED}\nW9XYZ 559 HW?`, 'exchange'],
  ['answering', `${CALLED}\nW9XYZ 559\n> TU 579`, 'signOff'],
  ['running', '> CQ DE W9XYZ K\nK1ABC', 'exchange'],
  ['running', `${ANSWERED}\nAGN?`, 'exchange'],
  ['running', `${ANSWERED}\nTU 5*9 MA`, 'repeatRequest'],
  ['running', `${ANSWERED}\nTU 559 MA`, 'signOff'],
])('while %s, %j is followed by the %s', (role, script, expected) => {
  const draft = draftContact(parseConversation(script), 'K1ABC', 'W9XYZ');
  expect(selectNextStep(role, draft)).toBe(expected);
});
