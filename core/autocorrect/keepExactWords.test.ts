import { decodePattern } from '@/core/morse/alphabet';
import { getWordText } from '@/core/transcript/text';
import { createLiveWords } from '@/test/autocorrectFixtures';

import { keepExactWords } from './keepExactWords';
import { listLiveCharacters } from './liveCopy';

function mergeWords(liveWords, searchedText, ditMs = 60) {
  return keepExactWords({ liveWords, ditMs }, createLiveWords(searchedText))
    .map(getWordText)
    .join(' ');
}

test.each([
  ['another symbol of equal length', 'TU K1AU', 'TU K1AH'],
  ['nothing', '', 'TU K1AH'],
  ['one more word', 'TU K1AU K', 'TU K1AH K'],
  ['one more mark', 'TU K1A5', 'TU K1A5'],
])(
  'if the search reads %s, as "%s", an exact TU K1AH becomes "%s"',
  (_, searchedText, expected) => {
    expect(mergeWords(createLiveWords('TU K1AH'), searchedText)).toBe(expected);
  },
);

test('a weak live word is not kept', () => {
  const liveWords = createLiveWords('K1AH', { snrDb: -5 });

  expect(mergeWords(liveWords, 'K1AU')).toBe('K1AU');
});

test('a live word that standard timing does not fit is not kept', () => {
  expect(mergeWords(createLiveWords('K1AH'), 'K1AU', 70)).toBe('K1AU');
});

test('single letters whose gaps fit Farnsworth spacing are not kept', () => {
  const searchedWords = createLiveWords('LBV CJO', { farnsworthWpm: 6 });
  const liveWords = searchedWords
    .flatMap(listLiveCharacters)
    .flatMap(({ pattern, startMs }) =>
      createLiveWords(decodePattern(pattern), { startMs }),
    );

  expect(keepExactWords({ liveWords, ditMs: 60 }, searchedWords)).toEqual(
    searchedWords,
  );
});
