import { StationRegistry } from './StationRegistry';

function createWord(toneHz, startS) {
  return {
    characters: [],
    toneHz,
    wpm: 20,
    startMs: 1000 * startS,
    endMs: 1000 * startS + 600,
    wordGapMs: 400,
    resumedMs: 0,
  };
}

/** Commits each word on the channel with its index, and returns its station and boundary. */
function commitWords(words) {
  const registry = new StationRegistry();
  const channels = [{ toneHz: 700 }, { toneHz: 800 }];
  return words
    .flatMap(([toneHz, startS, channelIndex = 0]) =>
      registry.commitWords(channels[channelIndex], [
        createWord(toneHz, startS),
      ]),
    )
    .map(({ stationId, isOverStart }) => [stationId, isOverStart]);
}

test('a tone that moves within an over stays one station', () => {
  expect(
    commitWords([
      [700, 0],
      [790, 1],
    ]),
  ).toEqual([
    [0, true],
    [0, false],
  ]);
});

test('a reply 30 Hz away on the same channel is another station', () => {
  expect(
    commitWords([
      [700, 0],
      [730, 2],
      [705, 4],
    ]),
  ).toEqual([
    [0, true],
    [1, true],
    [0, true],
  ]);
});

test("a caller's over ends the over of the station that it answers", () => {
  expect(
    commitWords([
      [700, 0],
      [800, 1, 1],
      [700, 2],
    ]),
  ).toEqual([
    [0, true],
    [1, true],
    [0, true],
  ]);
});

test('a word that a second channel reads again is dropped', () => {
  expect(
    commitWords([
      [700, 0],
      [702, 0, 1],
    ]),
  ).toEqual([[0, true]]);
});

test('a channel that has moved away leaves its station to the one on that tone', () => {
  const words = commitWords([
    [800, 0, 0],
    [800, 1, 1],
    [700, 1, 0],
  ]);

  expect(words.map(([stationId]) => stationId)).toEqual([0, 0, 1]);
});
