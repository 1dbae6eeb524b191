import { copyPerfectly } from '@/scripts/conversations/scoreDrafts';
import { generateConversation } from '@/simulation/conversations/generateConversation';
import { Random } from '@/simulation/Random';
import { parseConversation } from '@/test/parseConversation';

import { draftContact } from './draftContact';
import { LiveConversation } from './LiveConversation';

const OVERS = parseConversation(
  'CQ DE K1ABC K\n> K1ABC DE W9XYZ K\nUR 449 BK\n> UR 579 BK\nNAME BOB BK',
);

const OTHER_OVERS = parseConversation(`+60${'\n@1500 TU'.repeat(60)}`);

test.each([
  ['fills with other stations', [...OVERS, ...OTHER_OVERS], 'first'],
  ['drops its first overs', OVERS.slice(3), 'first'],
  ['is replaced by that of a new session', [], 'second'],
])(
  'the open contact keeps its values when the transcript %s',
  (_, overs, sessionId) => {
    const conversation = new LiveConversation();
    conversation.update(
      { overs: OVERS, sessionId: 'first', ownCall: 'W9XYZ' },
      ['K1ABC'],
    );
    conversation.update({ overs, sessionId, ownCall: 'W9XYZ' }, ['K1ABC']);
    expect(conversation.getDraft()).toMatchObject({
      rstRcvd: '449',
      name: 'BOB',
    });
  },
);

test('the live draft of each generated contact equals that of all the overs', () => {
  const generated = generateConversation('pileUp', new Random(3));
  const overs = copyPerfectly(generated);
  for (const { callsign } of generated.contacts) {
    const conversation = new LiveConversation();
    overs.forEach((_, index) =>
      conversation.update(
        {
          overs: overs.slice(0, index + 1),
          sessionId: 'first',
          ownCall: 'W9XYZ',
        },
        [callsign],
      ),
    );
    expect(conversation.getDraft()).toEqual(
      draftContact(overs, callsign, 'W9XYZ'),
    );
  }
});
