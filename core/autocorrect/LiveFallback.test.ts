import { formatTranscript } from '@/core/transcript/text';

import { LiveFallback } from './LiveFallback';

function createWord(text, startMs, confidence = 0.99) {
  const characters = [...text].map((symbol) => ({ symbol, confidence }));
  return { characters, startMs, endMs: startMs + 800 };
}

function mergeWords(liveWords, networkWords) {
  const words = [];
  const fallback = new LiveFallback((word) => words.push(word));
  fallback.appendLiveWords(liveWords);
  networkWords.forEach((word) => fallback.emitWord(word));
  fallback.flush();
  return formatTranscript(words);
}

test('live words fill only the times at which the network hears nothing', () => {
  const liveWords = [
    createWord('CQ', 0),
    createWord('DI', 1000),
    createWord('K1A', 2000),
  ];

  expect(mergeWords(liveWords, [createWord('DE', 1100)])).toBe('CQ DE K1A');
});

test('doubtful words and stray letters are not kept', () => {
  expect(
    mergeWords([createWord('SEE', 0, 0.5), createWord('E', 1000)], []),
  ).toBe('');
});
