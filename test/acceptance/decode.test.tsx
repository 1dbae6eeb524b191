import { fireEvent, screen, within } from '@testing-library/react-native';

import { ContactEditorScreen } from '@/app/screens/ContactEditorScreen';
import * as textMetrics from '@/hooks/transcript/useTextMetrics';
import { simulateContact } from '@/simulation/simulateContact';
import { simulateSignal } from '@/simulation/simulateSignal';
import {
  advanceTime,
  launchApp,
  launchWithSettings,
  openTab,
  playAudio,
  pressButton,
  runAndFlush,
} from '@/test/appDriver';

const MAX_LATENCY_MS = 2000;

function createSignal(text, options = {}) {
  return simulateSignal({
    text,
    wpm: 20,
    toneHz: 700,
    tailMs: MAX_LATENCY_MS,
    ...options,
  });
}

async function startDecoding(settings = {}) {
  const services = await launchWithSettings(settings);
  services.audioOutput.sampleRateHz = 8000;
  await pressButton('Start');
  return services;
}

async function decodeText(text) {
  const services = await startDecoding();
  await playAudio(services, createSignal(text, { wpm: 30 }));
  return services;
}

const getButton = (name) => screen.getByRole('button', { name });

test('a refused microphone shows the banner with a settings button, and no Session', async () => {
  const services = await launchApp();
  services.audioInput.isPermissionAllowed = false;
  const statements = jest.spyOn(services.databaseFile, 'onStatement');

  await pressButton('Start');
  await pressButton('Open settings');

  expect(
    screen.getByText('Microphone access needed to decode'),
  ).toBeOnTheScreen();
  expect(services.systemSettings.openCount).toBe(1);
  expect(statements).not.toHaveBeenCalledWith(
    expect.stringContaining('Session'),
  );
});

test('a clean CQ shows each word within 2 s, its speed and its chip', async () => {
  const services = await startDecoding();
  const sampleRateHz = 48_000;
  const { samples, words } = createSignal('CQ DE K1ABC', { sampleRateHz });

  let startIndex = 0;
  for (const word of words) {
    const endIndex = Math.floor(
      ((word.endMs + MAX_LATENCY_MS) * sampleRateHz) / 1000,
    );
    await playAudio(services, {
      samples: samples.subarray(startIndex, endIndex),
      sampleRateHz,
    });
    expect(screen.getAllByText(word.text)[0]).toBeOnTheScreen();
    startIndex = endIndex;
  }

  expect(screen.getByLabelText('Received: CQ DE K1ABC')).toBeOnTheScreen();
  expect(
    screen.getByLabelText(/^Speed: (18|19|20|21|22) WPM$/),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Tone: 700 Hz')).toBeOnTheScreen();
  expect(getButton('K1ABC, United States, New country')).toBeOnTheScreen();
});

test('a tap on QTH? shows the question meaning', async () => {
  await decodeText('QTH?');
  await pressButton('Meaning of QTH?');
  expect(screen.getByText('What is your location?')).toBeOnTheScreen();
});

test('a chip leads to a prefilled contact, which is listed under today', async () => {
  await decodeText('CQ DE K1ABC');

  await pressButton(/^K1ABC, /);
  await pressButton('Log contact');
  expect(screen.getByLabelText('Call sign')).toHaveDisplayValue('K1ABC');
  const editor = within(screen.UNSAFE_getByType(ContactEditorScreen));
  expect(editor.getByText('United States')).toBeOnTheScreen();
  expect(screen.getByLabelText('RST sent')).toHaveDisplayValue('599');
  expect(screen.getByLabelText('RST received')).toHaveDisplayValue('599');

  await pressButton('Save contact');
  expect(screen.getByText(/Fri 8 Jan 2027/)).toBeOnTheScreen();
  expect(getButton(/^K1ABC, United States, /)).toBeOnTheScreen();
});

test('a second contact from a chip also ends on the Logbook', async () => {
  await decodeText('DE K1ABC');

  for (let count = 0; count < 2; count++) {
    await openTab('Decode');
    await pressButton(/^K1ABC, /);
    await pressButton('Log contact');
    await pressButton('Save contact');
  }

  expect(screen.getByRole('heading', { name: 'Logbook' })).toBeOnTheScreen();
});

describe('rendering', () => {
  afterEach(() => jest.restoreAllMocks());

  /** Every render of a transcript line calls this hook once. */
  const spyOnLineRenders = () => jest.spyOn(textMetrics, 'useTextMetrics');

  test('the waterfall moves without a render of the transcript', async () => {
    const services = await decodeText('CQ');
    const lineRenders = spyOnLineRenders();
    await playAudio(services, {
      samples: new Float32Array(8000),
      sampleRateHz: 8000,
    });
    expect(lineRenders).not.toHaveBeenCalled();
  });

  test('new characters render only the last line', async () => {
    const services = await startDecoding();
    const overs = ['CQ DE K1ABC K', 'DE G4XYZ K', 'G4XYZ UR RST 599 599'].map(
      (text, index) => ({
        text,
        wpm: 30,
        toneHz: 600 + 150 * (index % 2),
      }),
    );
    const { samples, sampleRateHz } = simulateContact({ overs, tailMs: 0 });
    await playAudio(services, {
      samples: samples.subarray(0, -sampleRateHz),
      sampleRateHz,
    });

    const lineRenders = spyOnLineRenders();
    await playAudio(services, {
      samples: samples.subarray(-sampleRateHz),
      sampleRateHz,
    });

    expect(screen.getAllByLabelText(/^Received: /)).toHaveLength(3);
    expect(lineRenders).toHaveBeenCalledTimes(1);
  });
});

test('scrolling back offers a button that returns to the latest text', async () => {
  await decodeText('CQ');
  for (const y of [600, 200]) {
    await runAndFlush(() =>
      fireEvent.scroll(screen.getByLabelText('Transcript'), {
        nativeEvent: {
          contentOffset: { y },
          contentSize: { height: 1000 },
          layoutMeasurement: { height: 400 },
        },
      }),
    );
  }
  await pressButton('Scroll to the latest text');
  expect(screen.queryByLabelText('Scroll to the latest text')).toBeNull();
});

test('a phone call shows why decoding is paused', async () => {
  const services = await startDecoding();
  await runAndFlush(() => services.audioSession.setInterrupted(true));
  expect(
    screen.getByText('Paused for a call or another app'),
  ).toBeOnTheScreen();
});

test('a station of the sample cannot be logged or answered', async () => {
  const services = await launchApp();
  await pressButton('Hear a sample');
  await advanceTime(services, 11_000);
  await pressButton(/^K1ABC, /);
  expect(
    screen.getByText('This station is part of the sample'),
  ).toBeOnTheScreen();
  expect(
    screen.queryByRole('button', { name: /Log contact|Reply/ }),
  ).toBeNull();
});

test('the sample ends with what to do next', async () => {
  const services = await launchApp();
  services.audioOutput.sampleRateHz = 8000;
  await pressButton('Hear a sample');
  await advanceTime(services, 60_000);
  await pressButton('Listen');
  expect(screen.getByText('Listening…')).toBeOnTheScreen();
});

test('a microphone that is lost behind another tab gives a notice', async () => {
  const services = await startDecoding();
  await openTab('Logbook');
  services.audioInput.isPermissionAllowed = false;
  await runAndFlush(() => services.audioInput.emitError(new Error('Revoked')));
  expect(screen.getByText(/^Nothing is being decoded/)).toBeOnTheScreen();
});

test('manual gain is shown', async () => {
  await startDecoding({ autoGain: false });
  expect(screen.getByText('Manual gain')).toBeOnTheScreen();
});

test('silence is given as the reason for no text', async () => {
  const services = await startDecoding();
  await playAudio(services, {
    samples: new Float32Array(80_000),
    sampleRateHz: 8000,
  });
  expect(screen.getByText('No sound')).toBeOnTheScreen();
});

test('a phone call leaves a marked gap', async () => {
  const services = await decodeText('CQ');
  await runAndFlush(() => services.audioSession.setInterrupted(true));
  await advanceTime(services, 20_000);
  await runAndFlush(() => services.audioSession.setInterrupted(false));
  expect(screen.getByText('Paused for 20 s')).toBeOnTheScreen();
});

test('the header of an over leads to a copy of all the text, cleared or not', async () => {
  const services = await decodeText('QRL?');
  await pressButton('Clear');
  await playAudio(
    services,
    createSignal('DE K1ABC', { wpm: 30, leadMs: 2000 }),
  );
  await pressButton(/^Plain words: K1ABC, \d\d:\d\d UTC$/);
  await pressButton('Copy whole transcript');
  expect(services.clipboard.text).toBe('QRL?\nDE K1ABC');
});
