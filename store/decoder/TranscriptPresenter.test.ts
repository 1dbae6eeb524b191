import { getDisplayedText } from '@/core/transcript/text';
import { createWords } from '@/test/transcriptFixtures';

import { TranscriptPresenter } from './TranscriptPresenter';

function presentWords(words) {
  const state = {};
  const presenter = new TranscriptPresenter(0, 'W9XYZ', (changes) =>
    Object.assign(state, changes),
  );
  const addWords = (more) =>
    more.forEach((word) => presenter.addWords([word], []));
  addWords(words);
  return {
    state,
    presenter,
    addWords,
    getChips: () => state.chipCalls.map(({ callsign }) => callsign),
    getLineTexts: () => state.lines.map((line) => getDisplayedText(line.words)),
  };
}

const presentOvers = (...overs) => presentWords(createWords(...overs));
const createSideOver = (text, stationId) => ({
  text,
  stationId,
  isSelected: false,
});

describe('chips', () => {
  test('of a contact do not swap with each over', () => {
    const { getChips } = presentOvers('K1ABC DE G4XYZ', {
      text: 'G4XYZ DE K1ABC',
      stationId: 1,
    });
    expect(getChips()).toEqual(['G4XYZ', 'K1ABC']);
  });

  test('move to the front when an earlier call is heard again', () => {
    expect(presentOvers('K1ABC G4XYZ DL1AA', 'K1ABC').getChips()).toEqual([
      'K1ABC',
      'DL1AA',
      'G4XYZ',
    ]);
  });

  test('of side stations follow those of the transcript', () => {
    const { getChips } = presentOvers(
      'CQ K1ABC',
      createSideOver('G4XYZ', 1),
      createSideOver('DL1AA', 2),
    );
    expect(getChips()).toEqual(['K1ABC', 'G4XYZ', 'DL1AA']);
  });
});

describe('the Stations view', () => {
  test('is not offered for two stations in conversation', () => {
    const { state } = presentOvers('CQ K1ABC', { text: 'G4XYZ', stationId: 1 });
    expect(state.hasOtherStations).toBe(false);
  });

  test('is offered for a second station outside the transcript', () => {
    const { state } = presentOvers('CQ K1ABC', createSideOver('CQ G4XYZ', 1));
    expect(state.hasOtherStations).toBe(true);
  });
});

test('following shows all that a station has sent, with its partner', () => {
  const { presenter, getLineTexts } = presentOvers(
    createSideOver('CQ DE G4XYZ', 1),
    'CQ DE K1ABC',
    createSideOver('G4XYZ DE DL1AA', 2),
    createSideOver('DL1AA UR 579', 1),
  );
  presenter.followStation(1);
  expect(getLineTexts()).toEqual([
    'CQ DE G4XYZ',
    'G4XYZ DE DL1AA',
    'DL1AA UR 579',
  ]);
});

test('following a caller shows the station that answers it', () => {
  const { presenter, getLineTexts } = presentOvers(
    createSideOver('K3HVZ', 1),
    'K3HVZ 5NN 54',
    createSideOver('TU 5NN 77', 1),
  );
  presenter.followStation(1);
  expect(getLineTexts()).toEqual(['K3HVZ', 'K3HVZ 5NN 54', 'TU 5NN 77']);
});

test('a station that sends a miscopy of the own call is marked', () => {
  expect(presentOvers('W9XYS DE K1ABC').state.markers).toMatchObject([
    { callsign: 'K1ABC', isCallingUser: true },
  ]);
});

test('Clear within an over hides only the words so far', () => {
  const words = createWords('UR RST 579 579');
  const { presenter, addWords, getLineTexts } = presentWords(words.slice(0, 2));
  presenter.clear();
  addWords(words.slice(2));
  expect(getLineTexts()).toEqual(['579 579']);
});

test('Clear keeps a word in progress that began before a side word', () => {
  const [first, second, sideWord] = createWords(
    'DE K1ABC',
    createSideOver('TU', 1),
  );
  const { presenter, addWords, getLineTexts } = presentWords([first]);
  presenter.addWords([sideWord], [second]);
  presenter.clear();
  addWords([second]);
  expect(getLineTexts()).toEqual(['K1ABC']);
});

test('the word of a side station leaves the lines unchanged', () => {
  const words = createWords('CQ', createSideOver('TU', 1));
  const { state, addWords } = presentWords(words.slice(0, 1));
  const { lines } = state;
  addWords(words.slice(1));
  expect(state.lines).toBe(lines);
});

test('following shows an unsigned reply from the tone of the partner', () => {
  const { presenter, getLineTexts } = presentOvers(
    createSideOver('DL1AA', 1),
    'DL1AA DE G4XYZ PSE QRS',
    { ...createSideOver('OK', 1), wpm: 12 },
  );
  presenter.followStation(0);
  expect(getLineTexts().at(-1)).toBe('OK');
});
