import { fireEvent, screen } from '@testing-library/react-native';

import { POINTS_PER_MS } from '@/core/spectrogram/plotScale';
import { parseTranscript } from '@/core/transcript/text';
import { encodePcm16Wav } from '@/core/wav/encodeWav';
import { simulateSignal } from '@/simulation/simulateSignal';
import { createStoreContext } from '@/store/StoreContext';
import {
  advanceTime,
  finishBackgroundTask,
  finishTransitions,
  launchApp,
  playAudio,
  pressButton,
  pressElement,
  restartApp,
  runAndFlush,
  typeText,
} from '@/test/appDriver';
import { createRealEngine } from '@/test/createRealEngine';
import { createFakeServices, killApp } from '@/test/fakes/createFakeServices';
import {
  createTone,
  recordSession,
  startRecorder,
} from '@/test/sessionFixtures';

const STATION = { wpm: 25, toneHz: 700, snrDb: 20 };
const CALL = simulateSignal({ ...STATION, text: 'CQ DE K1ABD K' });

/** The first call sign falls into a deep fade. */
function simulateFadedCall() {
  return simulateSignal({
    ...STATION,
    text: 'CQ DE K1ABC K1ABC K',
    fading: { rateHz: 0.7 },
    snrDb: 0,
    seed: 30,
  });
}

async function launchWithSession(text = CALL.text) {
  const context = await createStoreContext(createFakeServices());
  await recordSession(context, text);
  return launchApp(killApp(context.services));
}

async function openLatestSession() {
  await pressButton('Recordings');
  await pressButton(/UTC · Microphone/);
}

test('Autocorrect runs, then shows its text beside the unchanged original', async () => {
  const services = await launchWithSession();
  services.autocorrectEngine.text = 'CQ DE K1ABC K';
  await openLatestSession();

  await pressButton('Autocorrect');
  await advanceTime(services, 500);
  expect(screen.getByText('Autocorrecting')).toBeOnTheScreen();
  expect(screen.getByText('50%')).toBeOnTheScreen();

  await advanceTime(services, 500);
  expect(screen.getByLabelText('Received: CQ DE K1ABD K')).toBeOnTheScreen();
  expect(screen.getByLabelText('Corrected: CQ DE K1ABC K')).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: /^K1ABC, United States/ }),
  ).toBeOnTheScreen();
});

test('the real model recovers a call sign that the live decoder got wrong', async () => {
  const services = await launchApp();
  services.autocorrectEngine = createRealEngine(services);
  const signal = simulateFadedCall();
  await pressButton('Start');
  await playAudio(services, signal);
  await pressButton('Stop');
  await openLatestSession();

  await pressButton('Autocorrect');
  await finishBackgroundTask(services);
  expect(screen.getByLabelText(/^Received: /)).not.toHaveAccessibleName(
    `Received: ${signal.text}`,
  );
  expect(screen.getByLabelText(`Corrected: ${signal.text}`)).toBeOnTheScreen();
});

test('an Autocorrect that fails after the user has left offers Retry', async () => {
  const services = await launchWithSession();
  services.autocorrectEngine.error = new Error('Inference failed');
  await openLatestSession();
  await pressButton('Autocorrect');
  await pressButton('Back');
  await advanceTime(services, 1000);

  services.autocorrectEngine.error = null;
  await pressButton('Autocorrect failed');
  await pressButton('Retry');
  await advanceTime(services, 1000);
  expect(
    screen.getByRole('button', { name: 'Run Autocorrect again' }),
  ).toBeOnTheScreen();
});

test('a deleted recording and its file are gone after a restart', async () => {
  const services = await launchWithSession();
  await openLatestSession();
  await pressButton('Delete recording');
  await pressButton('Delete');
  await finishTransitions();
  expect(screen.getByText('No recordings yet')).toBeOnTheScreen();

  const nextServices = await restartApp(services);
  await pressButton('Recordings');
  expect(screen.getByText('No recordings yet')).toBeOnTheScreen();
  expect(nextServices.fileStore.listFiles('recordings')).toEqual([]);
});

test('tapping a word plays it, also after saving was paused', async () => {
  const services = await launchApp();
  const { freeBytes } = services.fileStore;
  await pressButton('Start');
  services.fileStore.freeBytes = 1e6;
  await playAudio(services, {
    samples: new Float32Array(3 * 8000),
    sampleRateHz: 8000,
  });
  services.fileStore.freeBytes = freeBytes;
  await playAudio(services, CALL);
  await pressButton('Stop');
  await openLatestSession();

  await pressButton('K1ABD');
  const { isPlaying, positionMs } = services.audioPlayback.players[0].status;
  const leadInMs = CALL.words[2].startMs - positionMs;
  expect(isPlaying).toBe(true);
  expect(leadInMs).toBeGreaterThan(0);
  expect(leadInMs).toBeLessThan(300);
});

test('the seek bar of a long recording has at most 1,000 steps', async () => {
  await launchWithSession('E '.repeat(101));
  await openLatestSession();
  const { maximumValue, step } =
    screen.getByLabelText('Playback position').props;
  expect(maximumValue / step).toBeLessThanOrEqual(1000);
});

test('an imported file opens as a session whose transcript can be shared', async () => {
  const services = await launchApp();
  services.filePicker.setNextFile(
    'call.wav',
    encodePcm16Wav(CALL.samples, CALL.sampleRateHz),
  );
  await pressButton('Recordings');
  await pressButton('Open audio or video');
  await finishBackgroundTask(services);

  await pressButton('Share');
  await pressButton('Share transcript');
  expect(services.sharing.sharedTexts).toEqual([
    expect.stringContaining(CALL.text),
  ]);
});

test('a session whose audio file is missing says so and stays readable', async () => {
  const services = await launchWithSession();
  const { fileStore } = services;
  const [file] = fileStore.listFiles('recordings');
  fileStore.deleteFile(fileStore.getUri('recordings', file.name));
  await openLatestSession();

  expect(screen.getByText('The audio file is missing')).toBeOnTheScreen();
  expect(screen.getByLabelText(`Received: ${CALL.text}`)).toBeOnTheScreen();
});

test('Settings shows the storage that "Delete all recordings" frees', async () => {
  await launchWithSession();
  await pressButton('Settings');
  expect(screen.getByText('0.1 MB')).toBeOnTheScreen();

  await pressButton('Delete all recordings');
  await pressButton('Delete all');
  expect(screen.getByText('0 MB')).toBeOnTheScreen();
});

test('a missing file is not counted as storage', async () => {
  const { fileStore } = await launchWithSession();
  const [file] = fileStore.listFiles('recordings');
  fileStore.deleteFile(fileStore.getUri('recordings', file.name));

  await pressButton('Recordings');

  expect(screen.getByText('1 session · 0 MB')).toBeOnTheScreen();
});

test('a file without Morse shows the reason and its spectrogram', async () => {
  const services = await launchApp();
  services.filePicker.setNextFile(
    'hum.wav',
    encodePcm16Wav(createTone(12), 8000),
  );
  await pressButton('Recordings');

  await pressButton('Open audio or video');
  await finishBackgroundTask(services);

  expect(screen.getByText('A steady tone')).toBeOnTheScreen();
  expect(screen.getByLabelText('Spectrogram')).toBeOnTheScreen();
});

test('a renamed recording is found by its name after a restart', async () => {
  const services = await launchWithSession();
  await openLatestSession();
  await pressButton('Rename recording');
  await typeText('Name', 'Sunday net');
  await pressButton('Save name');

  await restartApp(services);
  await pressButton('Recordings');
  await typeText('Search recordings', 'sunday');

  expect(screen.getByText('1 found')).toBeOnTheScreen();
  expect(screen.getByText('Sunday net')).toBeOnTheScreen();
});

describe('a session with two stations and a sent over', () => {
  let services;

  function createWord(text, atMs, fields) {
    const [word] = parseTranscript(text);
    return {
      ...word,
      atMs,
      endMs: atMs + 900,
      stationId: 0,
      toneHz: 500,
      wpm: 20,
      ...fields,
    };
  }

  function tapSpectrogram(positionMs, locationY) {
    const plot = screen.getByTestId('spectrogram');
    const nativeEvent = { locationX: positionMs * POINTS_PER_MS, locationY };
    return runAndFlush(() => {
      fireEvent(plot, 'pressIn', { nativeEvent });
      fireEvent.press(plot);
    });
  }

  beforeEach(async () => {
    const context = await createStoreContext(createFakeServices());
    const recorder = startRecorder(context);
    recorder.appendAudio(createTone(10));
    recorder.appendWords([
      createWord('LOWER', 1000),
      createWord('HIGHER', 2000, {
        stationId: 1,
        toneHz: 1000,
        isSelected: false,
      }),
      createWord('OURS', 4000, { direction: 'tx', stationId: null }),
    ]);
    await recorder.finish();
    services = await launchApp(killApp(context.services));
    await openLatestSession();
  });

  test('a tap on the spectrogram seeks', async () => {
    await tapSpectrogram(7000, 60);

    expect(screen.getByText('0:07')).toBeOnTheScreen();
  });

  test("a tap on the other station's trace shows its text", async () => {
    await tapSpectrogram(2500, 25);

    expect(screen.getByLabelText('Received: HIGHER')).toBeOnTheScreen();
  });

  test("the other station's first over has the Plain words label", async () => {
    await tapSpectrogram(2500, 25);

    expect(screen.getByText('Plain words')).toBeOnTheScreen();
  });

  test('Autocorrect gets only the words of the chosen station', async () => {
    await pressElement('tab', /^Stations view/);
    await pressButton(/1000 Hz/);
    await pressButton('Autocorrect');

    expect(services.autocorrectEngine.lastOptions.targetWords).toMatchObject([
      { stationId: 1, startMs: 2000 },
    ]);
  });

  test('a word that only Autocorrect found plays from its own time', async () => {
    services.autocorrectEngine.words = [
      createWord('FAINT', 8000, { startMs: 8000 }),
    ];
    await pressButton('Autocorrect');
    await advanceTime(services, 1000);

    await pressButton('FAINT');

    expect(services.audioPlayback.players[0].status.positionMs).toBe(7800);
  });

  test('a sent word says that it has no audio', async () => {
    await pressButton('OURS');

    expect(screen.getByText('No audio for this part')).toBeOnTheScreen();
  });
});
