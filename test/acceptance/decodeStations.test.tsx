import { fireEvent, screen } from '@testing-library/react-native';

import { simulateScene } from '@/simulation/simulateScene';
import {
  launchWithSettings,
  playAudio,
  pressButton,
  pressElement,
  runAndFlush,
} from '@/test/appDriver';

const CALLER = {
  text: 'CQ CQ DE K1ABC K',
  toneHz: 700,
  startMs: 500,
  levelDb: 6,
};
const NEIGHBOR = { text: 'CQ DE G4XYZ K', toneHz: 900, startMs: 900 };
const ANSWER = { text: 'W9XYZ DE DL1AA', toneHz: 2200, startMs: 1200 };

async function decodeOvers(...overs) {
  const services = await launchWithSettings({ ownCall: 'W9XYZ' });
  await pressButton('Start');
  await playAudio(
    services,
    simulateScene({
      overs: overs.map((over) => ({ ...over, wpm: 30 })),
      snrDb: 20,
      tailMs: 2000,
    }),
  );
}

/** The default range, 300 to 1200 Hz, is laid out at one point a hertz. */
async function tapWaterfall(toneHz) {
  const waterfall = screen.getByRole('button', { name: /^Waterfall/ });
  fireEvent(waterfall, 'layout', { nativeEvent: { layout: { width: 900 } } });
  fireEvent(waterfall, 'pressIn', {
    nativeEvent: { locationX: toneHz - 300, locationY: 50 },
  });
  await pressButton(/^Waterfall/);
}

const getLineTexts = () =>
  screen
    .getAllByLabelText(/^Received: /)
    .map((line) => line.props['aria-label'].replace('Received: ', ''));

test('two stations in conversation need no Stations view', async () => {
  await decodeOvers(CALLER, { text: 'G4XYZ K', toneHz: 800, startMs: 8000 });
  expect(getLineTexts()).toEqual([CALLER.text, 'G4XYZ K']);
  expect(screen.queryByText('Stations')).toBeNull();
});

test('the Stations view describes each station, the one that calls us first', async () => {
  await decodeOvers(CALLER, NEIGHBOR, ANSWER);
  await pressElement('tab', 'Stations view, 3, one is calling you');
  expect(
    screen
      .getAllByRole('button', { name: /^Station / })
      .map((row) => row.props.accessibilityLabel),
  ).toEqual([
    expect.stringMatching(
      /^Station DL1AA, .*Germany, New country, calling you, 2200 Hz/,
    ),
    'Station K1ABC, United States, New country, calling CQ, 700 Hz, 30 WPM: CQ CQ DE K1ABC K',
    'Station G4XYZ, England, New country, calling CQ, 900 Hz, 30 WPM: CQ DE G4XYZ K',
  ]);
});

test('a station in the list is followed until Auto', async () => {
  await decodeOvers(CALLER, NEIGHBOR);
  await pressElement('tab', /^Stations view/);
  await pressButton(/^Station G4XYZ/);
  expect(getLineTexts()).toEqual([NEIGHBOR.text]);
  await pressButton('Stop following G4XYZ');
  expect(getLineTexts()).toEqual([CALLER.text]);
});

test('a double tap on a station does not open the over under it', async () => {
  await decodeOvers(CALLER, NEIGHBOR);
  await pressElement('tab', /^Stations view/);
  await pressButton(/^Station G4XYZ/);
  await runAndFlush(() =>
    fireEvent.press(screen.getByLabelText(/^Received: /)),
  );
  expect(screen.queryByText('In plain words')).toBeNull();
});

test('a tap on another signal moves the lock, and a second tap releases it', async () => {
  await decodeOvers(CALLER, NEIGHBOR);
  await tapWaterfall(705);
  await tapWaterfall(890);
  expect(getLineTexts()).toEqual([NEIGHBOR.text]);
  await tapWaterfall(890);
  expect(screen.queryByLabelText(/^Locked tone/)).toBeNull();
});

test('a tap where nothing sends locks onto that tone, and another unlocks', async () => {
  await decodeOvers(CALLER);
  await tapWaterfall(1000);
  expect(screen.getByLabelText('Locked tone: 1000 Hz')).toBeOnTheScreen();
  expect(getLineTexts()).toEqual([CALLER.text]);
  await tapWaterfall(1000);
  expect(screen.queryByLabelText(/^Locked tone/)).toBeNull();
});
