import fc from 'fast-check';

import { buildTranscript } from '@/core/transcript/buildTranscript';
import { getWordText, parseTranscript } from '@/core/transcript/text';

import { createSessionView } from './createSessionView';
import { formatSessionText } from './formatSessionText';
import { createSessionPrefill, listSessionCalls } from './sessionCalls';

/** Each character of `chart` is a second, and a `^` before a word starts an over. */
function parseChart(chart, fields = {}) {
  return [...chart.matchAll(/[^ ^]+/g)].map(
    ({ 0: text, index }, wordIndex) => ({
      ...parseTranscript(text)[0],
      atMs: 1000 * index,
      endMs: 1000 * (index + text.length) - 1,
      isOverStart: wordIndex === 0 || chart[index - 1] === '^',
      stationId: 0,
      toneHz: 700,
      wpm: 20,
      ...fields,
    }),
  );
}

function createText(
  words,
  correctedWords,
  { stationId = null, audioDurationMs = 1e6 } = {},
) {
  return {
    transcript: buildTranscript(words),
    corrections: [
      {
        stationId,
        words: correctedWords,
        transcript: buildTranscript(correctedWords),
      },
    ],
    timeline: {
      segments: [{ sessionStartMs: 0, audioStartMs: 0 }],
      audioDurationMs,
    },
  };
}

/** Returns "original | corrected" for each row, with changed words in brackets. */
function formatRows(text, stationId = null) {
  const { rows, correction } = createSessionView(text, stationId);
  const formatWords = (words = []) =>
    words
      .map((word) =>
        correction?.changedWords.has(word)
          ? `[${getWordText(word)}]`
          : getWordText(word),
      )
      .join(' ');
  return rows.map(
    ({ original, corrected }) =>
      formatWords(original?.words) +
      (corrected ? ` | ${formatWords(corrected)}` : ''),
  );
}

test.each([
  [
    'equal texts',
    'CQ DE ^R TU',
    'CQ DE ^R TU',
    ['CQ DE | CQ DE', 'R TU | R TU'],
  ],
  [
    'a replaced word',
    'DE K1ABD K',
    'DE K1ABC K',
    ['DE [K1ABD] K | DE [K1ABC] K'],
  ],
  ['a removed word', 'CQ E CQ', 'CQ   CQ', ['CQ [E] CQ | CQ CQ']],
  ['the first of two equal words as added', '   CQ', 'CQ CQ', ['CQ | [CQ] CQ']],
  ['joined words', 'DE K1 AB', 'DE K1ABC', ['DE [K1] [AB] | DE [K1ABC]']],
  [
    'a word added at the end of an over',
    'CQ   ^R',
    'CQ K ^R',
    ['CQ | CQ [K]', 'R | R'],
  ],
  [
    'a word added at the start of an over',
    'CQ   ^TU',
    'CQ ^R TU',
    ['CQ | CQ', 'TU | [R] TU'],
  ],
  [
    'an added over',
    'CQ       ^TU',
    'CQ ^W1AW ^TU',
    ['CQ | CQ', ' | [W1AW]', 'TU | TU'],
  ],
  [
    'other line breaks',
    'CQ DE^R TU',
    'CQ^DE R TU',
    ['CQ DE | CQ DE', 'R TU | R TU'],
  ],
  ['an empty original', '', 'CQ ^TU', [' | [CQ]', ' | [TU]']],
  ['an empty correction', 'E T', '', ['[E] [T] | ']],
])('lays out %s', (_, original, corrected, expected) => {
  expect(
    formatRows(createText(parseChart(original), parseChart(corrected))),
  ).toEqual(expected);
});

test('a word that was shown with a "?" counts as changed', () => {
  const words = parseChart('DE K1ABC');
  words[1].characters[2].confidence = 0.2;

  expect(formatRows(createText(words, parseChart('DE K1ABC')))).toEqual([
    'DE [K1ABC] | DE [K1ABC]',
  ]);
});

test('sent words and words without audio are not compared', () => {
  const words = [
    ...parseChart('CQ       ^TU'),
    ...parseChart('   W9XYZ', { direction: 'tx' }),
  ];

  expect(
    formatRows(createText(words, parseChart('CQ'), { audioDurationMs: 9000 })),
  ).toEqual(['CQ | CQ', 'W9XYZ', 'TU']);
});

test.each([
  [null, ['CQ']],
  [1, ['[TEXT] | [TEST]']],
])(
  "with station %s chosen, station 1's correction gives %j",
  (stationId, expected) => {
    const fields = { stationId: 1, toneHz: 900, isSelected: false };
    const words = [...parseChart('CQ'), ...parseChart('TEXT', fields)];

    const text = createText(words, parseChart('TEST', fields), {
      stationId: 1,
    });

    expect(formatRows(text, stationId)).toEqual(expected);
  },
);

test('the rows hold every corrected word, in order', () => {
  const chart = fc.string({
    unit: fc.constantFrom('CQ ', 'K1ABC ', '^TU ', 'K ', '    '),
    maxLength: 60,
    size: 'max',
  });
  fc.assert(
    fc.property(chart, chart, (original, corrected) => {
      const { rows } = createSessionView(
        createText(parseChart(original), parseChart(corrected)),
        null,
      );
      expect(rows.flatMap((row) => row.corrected)).toEqual(
        parseChart(corrected),
      );
    }),
    { seed: 1, numRuns: 100 },
  );
});

describe('a contact whose report has no audio', () => {
  const text = createText(
    parseChart('W9XYZ DE K1ABD UR RST 579 NAME ANN K'),
    parseChart('W9XYZ DE K1ABC'),
    { audioDurationMs: 14_000 },
  );
  const view = createSessionView(text, null);

  test('has a chip for the corrected call first, and none for the own call', () => {
    expect(
      listSessionCalls(text, view, 'W9XYZ').map(({ callsign }) => callsign),
    ).toEqual(['K1ABC', 'K1ABD']);
  });

  test('keeps its report and name after Autocorrect', () => {
    expect(createSessionPrefill(text, view, 'K1ABC', 'W9XYZ')).toMatchObject({
      rstRcvd: '579',
      name: 'ANN',
    });
  });
});

test('the shared text marks sent overs and ends with the correction', () => {
  const session = { startedAt: '2027-01-08T01:30:00.000Z' };
  const text = createText(
    [
      ...parseChart('DE K1ABD'),
      ...parseChart('         DE W9XYZ', { direction: 'tx' }),
    ],
    parseChart('DE K1ABC'),
  );

  expect(
    formatSessionText(
      { ...text, session },
      createSessionView(text, null),
      'latin',
    ),
  ).toBe(
    'CW session of 8 Jan 2027, 01:30 UTC\n\nDE K1ABD\nSent: DE W9XYZ\n\nAfter Autocorrect:\nDE K1ABC',
  );
});
