import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { listDurations } from '@/core/learning/keying/marks';
import { decodePattern } from '@/core/morse/alphabet';
import {
  advanceTime,
  launchWithSettings,
  moveSlider,
  openTab,
  pressButton,
  pressElement,
  restartApp,
  runAndFlush,
  typeText,
} from '@/test/appDriver';
import { simulateFist } from '@/test/learningFixtures';
import { measureMarks } from '@/test/measureMarks';

/** Between a dit and a dah at the default 20 WPM. */
const ELEMENT_LIMIT_MS = 120;
const LEFT_X = 20;
const RIGHT_X = Dimensions.get('window').width - 20;

let services;

beforeEach(async () => {
  services = await launchWithSettings();
  services.audioOutput.sampleRateHz = 8000;
  services.audioInput.isPermissionAllowed = false;
  await openTab('Learn');
});

/** Returns the symbols of the last sound, read from its samples. */
function getPlayedSymbols() {
  const stream = services.audioOutput.streams.at(-1);
  const marks = measureMarks(stream.getPlayedSamples(), stream.sampleRateHz);
  return listDurations(marks)
    .map((durationMs, index) => {
      const [short, long] = index % 2 === 0 ? ['.', '-'] : ['', ' '];
      return durationMs < ELEMENT_LIMIT_MS ? short : long;
    })
    .join('')
    .split(' ')
    .map(decodePattern);
}

/** Each touch is a responder event's name, its timestamp and its position. */
function touchKey(touches) {
  const key = screen.getByRole('button', { name: /^(Key|Paddles, .*)$/ });
  return runAndFlush(() => {
    for (const [eventName, timestamp, pageX = LEFT_X] of touches) {
      const changedTouches = [{ identifier: pageX, pageX }];
      fireEvent(key, eventName, { nativeEvent: { timestamp, changedTouches } });
    }
  });
}

function getSidetoneDurations() {
  return listDurations(services.sidetone.oscillators.at(-1).marks).map(
    Math.round,
  );
}

async function copyAllButFirstSymbol() {
  await pressButton('Copy practice');
  await pressElement('radio', 'Groups');
  await pressButton('Play');
  await advanceTime(services, 30_000);
  await typeText(
    'Your copy',
    getPlayedSymbols().slice(1).join('').toLowerCase(),
  );
  await pressButton('Check');
}

test('a beginner hears and answers a character in two taps', async () => {
  await pressButton('Start lesson 1');
  await advanceTime(services, 1000);

  await pressButton(getPlayedSymbols()[0]);

  expect(screen.getByText('Correct')).toBeOnTheScreen();
});

test('a lesson that is copied by ear leads to the next', async () => {
  await pressButton('Start lesson 1');
  for (const symbol of 'KM') {
    await advanceTime(services, 1000);
    await pressButton(symbol);
  }

  await advanceTime(services, 4000);
  while (!screen.queryByText('30 of 30 right')) {
    for (const symbol of getPlayedSymbols()) {
      fireEvent.press(screen.getByLabelText(symbol));
    }
    await advanceTime(services, 4000);
  }
  await pressButton('Next lesson');
  await advanceTime(services, 1000);

  expect(getPlayedSymbols()).toEqual(['U']);
});

test('one missed letter is one error in copy practice', async () => {
  await copyAllButFirstSymbol();

  expect(screen.getByText('1 error in 15 characters')).toBeOnTheScreen();
});

test('progress survives a restart', async () => {
  await copyAllButFirstSymbol();

  await restartApp(services);
  await openTab('Learn');
  await pressButton('Progress');

  expect(
    screen.getByLabelText(/^Accuracy chart: .* to 93 %/),
  ).toBeOnTheScreen();
});

test('progress can be reset', async () => {
  await copyAllButFirstSymbol();
  await pressButton('Back');
  await pressButton('Progress');

  await pressButton('Reset progress');
  await pressButton('Reset');

  expect(screen.getByText('No progress yet')).toBeOnTheScreen();
});

test('short dahs on the straight key are copied and named', async () => {
  await pressButton('Key practice');
  await pressElement('radio', 'Free');
  let timeMs = 0;

  await touchKey(
    [0, ...simulateFist('CQ TEST', { dah: 2.1 })].map((durationMs, index) => [
      index % 2 === 0 ? 'responderStart' : 'responderEnd',
      (timeMs += durationMs),
    ]),
  );
  await advanceTime(services, 3000);

  expect(screen.getByText('CQ TEST')).toBeOnTheScreen();
  expect(
    screen.getByText('Your dahs are 2.1 dits long. Aim for 3.'),
  ).toBeOnTheScreen();
});

test.each([
  ['a cancelled touch', () => touchKey([['responderTerminate', 200]])],
  ['going back', () => pressButton('Back')],
  ['opening another screen', () => pressButton('Options')],
])('%s releases the key', async (_, interrupt) => {
  await pressButton('Key practice');
  await touchKey([['responderStart', 0]]);
  await advanceTime(services, 200);

  await interrupt();
  await advanceTime(services, 1000);

  expect(getSidetoneDurations()).toEqual([200]);
});

test('a squeeze of reversed paddles in mode B sends K', async () => {
  await pressButton('Options');
  await moveSlider('Keyer speed', 12);
  await pressElement('radio', 'Mode B');
  await pressElement('switch', 'Reverse paddles');
  await pressButton('Back');
  await pressButton('Key practice');
  await pressElement('radio', 'Paddles');

  await touchKey([
    ['responderStart', 0, LEFT_X],
    ['responderStart', 50, RIGHT_X],
    ['responderEnd', 430, LEFT_X],
    ['responderEnd', 440, RIGHT_X],
  ]);
  await advanceTime(services, 1000);

  expect(getSidetoneDurations()).toEqual([300, 100, 100, 100, 300]);
});

test('a screen reader user keys with buttons and hears the copy', async () => {
  await runAndFlush(() => services.screenReader.setEnabled(true));
  await pressButton('Key practice');
  await pressElement('radio', 'Free');

  for (const name of ['Dah', 'Next letter', 'Dit', 'Dit', 'Dah', 'Done']) {
    await pressButton(name);
  }

  expect(services.screenReader.announcements.at(-1)).toMatch(
    /^A listener copies T, U\./,
  );
});

test('the alphabet chart plays a character', async () => {
  await pressButton('Alphabet');

  await pressButton('Q: dah dah dit dah');
  await advanceTime(services, 1500);

  expect(getPlayedSymbols()).toEqual(['Q']);
});

test('the Glossary opens from Learn', async () => {
  await pressButton('Glossary');

  expect(screen.getByLabelText('Search the glossary')).toBeOnTheScreen();
});
