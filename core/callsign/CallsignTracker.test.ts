import { buildTranscript } from '@/core/transcript/buildTranscript';
import { createWords } from '@/test/transcriptFixtures';

/** An uncertain call is followed by a tilde. */
const listCalls = (words) =>
  buildTranscript(words).calls.map(
    ({ callsign, isCertain }) => callsign + (isCertain ? '' : '~'),
  );

test.each([
  ['a doubtful copy is uncertain', 'DE K1AbC', ['K1ABC~']],
  ['a doubtful repeat confirms nothing', 'DE K1AbC K1AbC', ['K1ABC~']],
  ['a clear repeat makes it certain', 'DE K1AbC K1ABC', ['K1ABC']],
  ['a miscopy merges into a later, clearer copy', 'K1AdC K1ABC', ['K1ABC']],
  ['a miscopy merges into an earlier, clearer copy', 'K1ABC K1ABnn', ['K1ABC']],
  ['two clear calls stay apart', 'K1ABD K1ABC', ['K1ABD', 'K1ABC']],
  [
    'a sender and its addressee stay apart',
    'DL1aB DE DL1XY DL1aB',
    ['DL1AB~', 'DL1XY'],
  ],
  ['unlike calls stay apart', 'G4XyZ K1ABC', ['G4XYZ~', 'K1ABC']],
  ['the error sign retracts the word before it', 'K1ABD <HH> K1ABC', ['K1ABC']],
  ['the error sign retracts its own word', 'K1ABD<HH> K1ABC', ['K1ABC']],
  ['the error sign leaves an earlier copy', 'K1ABC K1ABC <HH>', ['K1ABC']],
  ['a second error sign retracts no more', 'G4XYZ K1A <HH> <HH>', ['G4XYZ']],
])('%s', (_name, text, expectedCalls) => {
  expect(listCalls(createWords(text))).toEqual(expectedCalls);
});

test('a miscopy does not merge into the call of another station', () => {
  const words = createWords('K1ABd', { text: 'K1ABC', stationId: 1 });
  expect(listCalls(words)).toEqual(['K1ABD~', 'K1ABC']);
});

test('a cut word gives no call, even before DE', () => {
  const words = createWords('L4KCA DE K1ABC');
  words[0].isCut = true;
  expect(listCalls(words)).toEqual(['K1ABC']);
});

test('the DE of one station does not introduce the word of another', () => {
  const words = createWords('DE', {
    text: 'UR5NN',
    stationId: 1,
    isOverStart: false,
  });
  expect(listCalls(words)).toEqual([]);
});

describe('a confident copy of a weak signal', () => {
  const createWeakWords = (text) => createWords({ text, snrDb: 0 });

  test.each([
    ['is uncertain alone', 'K1ABC', ['K1ABC~']],
    ['outweighs an earlier miscopy', 'K1ABD K1AbC K1AbC K1ABC', ['K1ABC~']],
    ['is certain when repeated', 'K1ABC K1ABC', ['K1ABC']],
    ['is certain within a steady passage', 'CQ DE K1ABC', ['K1ABC']],
  ])('%s', (_name, text, expectedCalls) => {
    expect(listCalls(createWeakWords(text))).toEqual(expectedCalls);
  });

  test('is uncertain after a fade', () => {
    const words = createWeakWords('CQ DE K1ABC');
    words[1].snrDb = -8;
    expect(listCalls(words)).toEqual(['K1ABC~']);
  });
});
