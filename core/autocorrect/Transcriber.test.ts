import { formatTranscript } from '@/core/transcript/text';
import { createLiveWords } from '@/test/autocorrectFixtures';

import { KEY_STATE_COUNT } from './keyStates';
import { SEARCH_WEIGHTS } from './search/weights';
import { runTaskSync } from './task';
import { Transcriber } from './Transcriber';

/** Length in steps, and probability of each key state, of each kind of segment. */
const SEGMENTS = {
  '.': [2, [1, 0, 0, 0, 0]],
  '-': [6, [0, 1, 0, 0, 0]],
  '?': [4, [0.8, 0.2, 0, 0, 0]],
  _: [2, [0, 0, 1, 0, 0]],
  ' ': [6, [0, 0, 0, 1, 0]],
  '/': [14, [0, 0, 0, 0, 1]],
};
/** K1AS, or less probably K1AU. */
const AMBIGUOUS_CALL = '-.- .---- .- ..?';
/** Too late to be a second opinion on any symbol. */
const UNRELATED_WORDS = createWeakWords('K', { startMs: 50_000 });

function createWeakWords(text, options) {
  return createLiveWords(text, { ...options, snrDb: -10 });
}

function createTransitions(code) {
  const rows = [...code.replace(/([.?-])(?=[.?-])/g, '$1_')].flatMap((kind) => {
    const [stepCount, entry] = SEGMENTS[kind];
    return Array.from({ length: stepCount * KEY_STATE_COUNT }, (_, row) =>
      row < KEY_STATE_COUNT
        ? entry
        : entry.map((_, state) => Number(state === row % KEY_STATE_COUNT)),
    );
  });
  return new Float32Array(rows.flat());
}

function transcribeCode(code, liveWords = UNRELATED_WORDS) {
  const transcriber = new Transcriber(liveWords, SEARCH_WEIGHTS);
  const passage = { startMs: 0, ditMs: 60, liveWords };
  runTaskSync(transcriber.transcribePassage(passage, createTransitions(code)));
  return transcriber.listWords();
}

function readText(code, liveWords) {
  return formatTranscript(transcribeCode(code, liveWords));
}

test('the more probable reading wins where the language has no preference', () => {
  expect(readText(AMBIGUOUS_CALL)).toBe('K1AS');
});

test('the language model resolves an ambiguous element', () => {
  expect(readText('.-- . .- ? .... . .-.')).toBe('WEATHER');
});

test('a call sign that is sent again corrects its first copy', () => {
  expect(readText(`${AMBIGUOUS_CALL}/-.- .---- .- ..-`)).toBe('K1AU K1AU');
});

test('an ambiguous symbol stays uncertain, however much text follows', () => {
  const [call] = transcribeCode(AMBIGUOUS_CALL + '/-?? .?- ?.?'.repeat(8));

  expect(call.characters.map(({ confidence }) => confidence > 0.9)).toEqual([
    true,
    true,
    true,
    false,
  ]);
});

test('a confident live word decides', () => {
  expect(readText(AMBIGUOUS_CALL, createWeakWords('K1AU'))).toBe('K1AU');
});

test('a weak live word of which the network hears nothing is dropped', () => {
  expect(readText('/'.repeat(10), createWeakWords('K1AU'))).toBe('');
});

test('an unknown pattern is one symbol that keeps its elements', () => {
  const [word] = transcribeCode('- ------ ..-');

  expect(word.characters).toMatchObject([
    { symbol: 'T' },
    { symbol: '*', pattern: '------' },
    { symbol: 'U' },
  ]);
});

test('overs begin where those of the live decoder do', () => {
  const liveWords = [
    ...createWeakWords('R'),
    ...createWeakWords('K', { startMs: 840 }),
  ];

  expect(readText('.-./-.-', liveWords)).toBe('R\nK');
});
