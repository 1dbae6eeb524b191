import { parseTranscript } from '@/core/transcript/text';

import { getSpokenText } from './getSpokenText';

test.each([
  ['DE K1ABC/P', 'de K 1 A B C stroke P,'],
  ['UR 5NN NAME BOB', 'ur 5 N N, name bob'],
  ['QTH? <KN>', 'Q T H question mark, K N,'],
])('%s is spoken as "%s"', (text, expected) => {
  expect(getSpokenText(parseTranscript(text), 'latin')).toBe(expected);
});

test('an uncertain character is not spoken as its guess', () => {
  const words = parseTranscript('BOB');
  words[0].characters[1].confidence = 0.2;

  expect(getSpokenText(words, 'latin')).toBe('B unknown B,');
});

test('a call sign stays Latin in Cyrillic text', () => {
  expect(getSpokenText(parseTranscript('DA UA3AB'), 'cyrillic')).toBe(
    'да U A 3 A B,',
  );
});
