import { MIN_READABLE_CONFIDENCE } from '@/core/transcript/confidence';
import { formatWords } from '@/test/decoderFixtures';
import { keyMarks } from '@/test/searchFixtures';

import { decodeMarks } from './decodeMarks';

test.each([
  ['a beginner at 5 WPM', { text: 'THE QUICK FOX', wpm: 5, key: 'straight' }],
  [
    'Farnsworth code groups',
    { text: 'TZT4A FTBTA KF11O', wpm: 25, farnsworthWpm: 5 },
  ],
  ['a drill', { text: 'K T Z G J I', wpm: 20, farnsworthWpm: 7 }],
  [
    'an uneven drill',
    { text: 'K T Z G J I', wpm: 20, farnsworthWpm: 7, key: 'paddle' },
  ],
])('reads %s', (_, keying) => {
  const words = decodeMarks(keyMarks(keying));

  expect(formatWords(words)).toBe(keying.text);
});

test('a lone mark at an unknown speed is an uncertain guess', () => {
  const [{ characters }] = decodeMarks([{ startMs: 0, endMs: 60 }]);

  expect(characters[0].symbol).toBe('E');
  expect(characters[0].confidence).toBeLessThan(MIN_READABLE_CONFIDENCE);
});

test('no marks give no words', () => {
  expect(decodeMarks([])).toEqual([]);
});
