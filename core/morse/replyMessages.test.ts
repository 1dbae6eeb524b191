import {
  advanceConversation,
  createConversation,
  getReceivedWpm,
  getReplyText,
  getReplyToneHz,
  setReplyText,
} from './replyMessages';

const STATION = { callsign: 'K1ABC', wpm: 24, toneHz: 650 };

test.each([
  ['answer', 'K1ABC DE W9XYZ W9XYZ K'],
  ['exchange', 'K1ABC DE W9XYZ R TNX UR RST 599 599 <KN>'],
  ['signOff', 'K1ABC DE W9XYZ TNX QSO 73 <SK>'],
  ['repeatRequest', 'K1ABC DE W9XYZ AGN? <KN>'],
  ['slowDownRequest', 'K1ABC DE W9XYZ PSE QRS <KN>'],
])('the %s carries both call signs', (kind, expectedText) => {
  expect(getReplyText(createConversation(STATION), kind, 'W9XYZ')).toBe(
    expectedText,
  );
});

test('a corrected call sign applies to a message that was edited before', () => {
  const conversation = setReplyText(
    createConversation(STATION),
    'answer',
    'K1ABC GM K1ABC K',
  );
  expect(
    getReplyText({ ...conversation, callsign: 'K1ABD' }, 'answer', 'W9XYZ'),
  ).toBe('K1ABD GM K1ABD K');
});

test.each([
  [[], 'answer'],
  [['answer'], 'exchange'],
  [['answer', 'repeatRequest', 'slowDownRequest'], 'exchange'],
  [['exchange'], 'signOff'],
  [['answer', 'exchange', 'signOff'], null],
])('after %j the next message is %s', (sentKinds, expectedKind) => {
  expect(
    sentKinds.reduce(advanceConversation, createConversation(STATION)).nextKind,
  ).toBe(expectedKind);
});

test('the sign-off ends a conversation that is already logged', () => {
  const conversation = { ...createConversation(STATION), isLogged: true };
  expect(advanceConversation(conversation, 'signOff')).toBeNull();
});

test.each([
  [320, 400],
  [653.4, 653],
  [1150, 1000],
])('a station at %d Hz is answered at %d Hz', (toneHz, expectedToneHz) => {
  expect(getReplyToneHz({ ...STATION, toneHz })).toBe(expectedToneHz);
});

test.each([
  [4.2, 5],
  [23.6, 24],
  [52, 40],
])('a station at %d WPM is offered %d WPM', (wpm, expectedWpm) => {
  expect(getReceivedWpm({ ...STATION, wpm })).toBe(expectedWpm);
});
