import fc from 'fast-check';

import { createWords } from '@/test/transcriptFixtures';

import { buildTranscript } from './buildTranscript';
import { parseTranscript } from './text';
import { MAX_KEPT_WORD_COUNT, TranscriptBuilder } from './TranscriptBuilder';

const build = (...overs) =>
  buildTranscript(createWords(...overs), { ownCall: 'W9XYZ' });
const getTexts = ({ overs }) => overs.map((over) => over.text);
const getSenders = ({ overs }) => overs.map((over) => over.sender);

describe('overs', () => {
  test('of two stations that send at once stay apart', () => {
    const words = [
      ...createWords('CQ DE K1ABC'),
      ...createWords({ text: 'TEST G4XYZ', stationId: 1 }),
    ].sort((first, second) => first.atMs - second.atMs);
    expect(getTexts(buildTranscript(words))).toEqual([
      'CQ DE K1ABC',
      'TEST G4XYZ',
    ]);
  });

  test('are split where another operator signs on the same tone', () => {
    expect(getTexts(build('CQ DE K1ABC K K1ABC DE G4XYZ K'))).toEqual([
      'CQ DE K1ABC K',
      'K1ABC DE G4XYZ K',
    ]);
  });

  test('are not split at a miscopied second signature', () => {
    expect(build('CQ DE K1ABC CQ DE K1ABD K').overs).toHaveLength(1);
  });

  test('follow the selection of their last word', () => {
    const words = createWords('CQ TEST');
    words[1].isSelected = false;
    expect(buildTranscript(words).overs[0].isSelected).toBe(false);
  });

  test('hide uncertain characters and cut words from parsers', () => {
    const words = createWords('UR 579 BOB');
    words[1].characters[1].confidence = 0.2;
    words[2].isCut = true;
    expect(getTexts(buildTranscript(words))).toEqual(['UR 5*9 *']);
  });

  test('of schema 1 have a sender but no station', () => {
    expect(buildTranscript(parseTranscript('CQ DE K1ABC'))).toMatchObject({
      overs: [{ sender: 'K1ABC', toneHz: null }],
      stations: [],
    });
  });
});

describe('the sender', () => {
  test.each([
    ['follows DE', ['G4XYZ DE K1ABC K'], 'K1ABC'],
    ['follows CQ', ['CQ POTA K1ABC'], 'K1ABC'],
    ['is a call sent alone', ['K1ABC K1ABC K'], 'K1ABC'],
    ['is the call before TEST', ['TU K1ABC TEST'], 'K1ABC'],
    ['is not a call that is asked for', ['K1ABC?'], null],
    ['is not the own call', ['W9XYZ W9XYZ'], null],
    ['is not a call that gets a report', ['K1ABC 5NN 14'], null],
    ['carries over to an unsigned over', ['CQ DE K1ABC K', 'UR 579'], 'K1ABC'],
    ['stays while a runner repeats a call', ['CQ K1ABC', 'G4XYZ'], 'K1ABC'],
    [
      'changes with a new caller',
      ['DE K1ABC', 'N4DEF N4DEF', 'UR 449'],
      'N4DEF',
    ],
    ['stays while a DX station answers', ['TU VP8LP UP', 'K1ABC'], 'VP8LP'],
    [
      'is not a caller who is thanked',
      ['CQ N2NT', 'W1AW 5NN 5', 'TU W1AW'],
      'N2NT',
    ],
    ['is not a call that has had a report', ['G4XYZ', 'G4XYZ 5NN', 'TU'], null],
    ['is the corrected call', ['DE K1ABD <HH> W1AW K'], 'W1AW'],
    [
      'is unknown at another speed',
      ['DE K1ABC', { text: 'UR 579', wpm: 30 }],
      null,
    ],
    [
      'is unknown on another tone',
      ['DE K1ABC', { text: 'UR 579', stationId: 1 }],
      null,
    ],
    [
      'is not the call of another station',
      ['CQ K1ABC', { text: 'K1ABC K1ABC', stationId: 1 }],
      null,
    ],
    [
      'is unknown when both operators sound alike',
      ['CQ DE K1ABC', 'K1ABC DE G4XYZ', 'NAME TOM'],
      null,
    ],
  ])('%s', (_name, overs, expectedSender) => {
    expect(getSenders(build(...overs)).at(-1)).toBe(expectedSender);
  });

  test('of an earlier over is corrected by a clearer copy', () => {
    expect(getSenders(build('CQ DE K1AbD', 'CQ DE K1ABC'))).toEqual([
      'K1ABC',
      'K1ABC',
    ]);
  });
});

describe('a pause', () => {
  const transcript = buildTranscript(
    createWords('W9XYZ DE K1ABC UR RST 339 NAME BOB'),
    {
      startTimeMs: 100_000,
      pauses: [{ atMs: 4800, startTimeMs: 104_800, endTimeMs: 124_800 }],
    },
  );

  test('ends the over', () => {
    expect(getTexts(transcript)).toEqual([
      'W9XYZ DE K1ABC UR RST',
      '339 NAME BOB',
    ]);
  });

  test('leaves the next sender unknown', () => {
    expect(getSenders(transcript)).toEqual(['K1ABC', null]);
  });

  test('counts in the time of later overs', () => {
    expect(transcript.overs.map((over) => over.timeMs)).toEqual([
      100_000, 125_000,
    ]);
  });
});

describe('a station', () => {
  test.each([
    [['CQ CQ DE K1ABC'], true],
    [['K1ABC TEST'], true],
    [['QRZ?'], true],
    [['THIS IS A TEST'], false],
    [['CQ K1ABC', 'G4XYZ 5NN'], false],
  ])('that sent %j is calling CQ: %s', (overs, isExpected) => {
    expect(build(...overs).stations[0].isCallingCq).toBe(isExpected);
  });

  test('keeps its addressee through an unsigned over', () => {
    expect(build('W9XYZ DE K1ABC', 'UR 579').stations).toMatchObject([
      { callsign: 'K1ABC', calledCallsigns: ['W9XYZ'] },
    ]);
  });
});

test('a snapshot after every word ends as one built at once does', () => {
  const over = fc.record({
    stationId: fc.nat(2),
    text: fc
      .array(
        fc.constantFrom(
          'CQ',
          'DE',
          'K',
          '<HH>',
          'K1ABC',
          'K1AbD',
          'G4XYZ',
          '5NN',
        ),
        { minLength: 1 },
      )
      .map((words) => words.join(' ')),
  });
  fc.assert(
    fc.property(fc.array(over, { minLength: 1 }), (overs) => {
      const words = createWords(...overs);
      const builder = new TranscriptBuilder(null);
      const snapshots = words.map((word) => {
        builder.addWord(word);
        return builder.getTranscript();
      });
      const transcript = buildTranscript(words);
      expect(snapshots.at(-1)).toEqual(transcript);
      expect(transcript.overs.flatMap((built) => built.words)).toEqual(words);
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('trimming bounds a station that never ends its over', () => {
  const builder = new TranscriptBuilder(null);
  createWords('QST '.repeat(2 * MAX_KEPT_WORD_COUNT)).forEach((word) => {
    builder.addWord(word);
    builder.trim();
  });
  expect(
    builder.getTranscript().overs.flatMap((over) => over.words),
  ).toHaveLength(MAX_KEPT_WORD_COUNT);
});
