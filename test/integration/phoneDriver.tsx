// Runs the real screens, stores and adapters on the mocks of the native libraries.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppState, Linking } from 'react-native';

import { DEFAULT_SETTINGS } from '@/core/settings/settings';
import { createDeviceServices } from '@/services/device/createDeviceServices';
import { saveSettings } from '@/services/settings/settingsRepository';
import { simulateSignal } from '@/simulation/simulateSignal';
import { launchApp, runAndFlush } from '@/test/appDriver';
import { ListenerSet } from '@/test/fakes/ListenerSet';
import { flushPromises } from '@/test/flushPromises';
import { audioHardware, IS_IOS } from '@/test/libraries/audioApi/audioHardware';
import { setUpDisk } from '@/test/libraries/expoFileSystem';
import { sqliteDisk } from '@/test/libraries/expoSqlite';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual(
    '@react-native-async-storage/async-storage/jest/async-storage-mock',
  ),
);
jest.mock('expo-audio', () => jest.requireActual('@/test/libraries/expoAudio'));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-document-picker', () =>
  jest.requireActual('@/test/libraries/expoDocumentPicker'),
);
jest.mock('expo-file-system', () =>
  jest.requireActual('@/test/libraries/expoFileSystem'),
);
jest.mock('expo-sharing', () =>
  jest.requireActual('@/test/libraries/expoSharing'),
);
jest.mock('expo-sqlite', () =>
  jest.requireActual('@/test/libraries/expoSqlite'),
);
jest.mock('react-native-audio-api', () =>
  jest.requireActual('@/test/libraries/audioApi'),
);
jest.mock('react-native-fast-tflite', () => ({}));
jest.mock('@/assets/models/autocorrect.tflite', () => 1);

const INPUT_RATE_HZ = 48_000;
const BUFFER_DURATION_MS = 100;
const BUFFER_LENGTH = (INPUT_RATE_HZ * BUFFER_DURATION_MS) / 1000;

let appStateListeners;
/** What the microphone has yet to receive, whether or not the app captures it. */
let pendingInput;

setUpDisk();

beforeEach(() => {
  audioHardware.reset();
  sqliteDisk.isFull = false;
  pendingInput = new Float32Array(0);
  appStateListeners = new ListenerSet();
  AppState.addEventListener.mockImplementation((_type, listener) => ({
    remove: appStateListeners.add(listener),
  }));
  Linking.getInitialURL.mockResolvedValue(null);
});

afterEach(() => expect(audioHardware.discardedErrors).toEqual([]));

export async function launchOnPhone(settings = {}) {
  await AsyncStorage.clear();
  await saveSettings(AsyncStorage, { ...DEFAULT_SETTINGS, ...settings });
  return launchApp(createDeviceServices());
}

/** A station starts to send `text`. Returns the duration of its signal in ms. */
export function startSignal(text) {
  pendingInput = simulateSignal({
    text,
    wpm: 30,
    toneHz: 700,
    sampleRateHz: INPUT_RATE_HZ,
  }).samples;
  return (1000 * pendingInput.length) / INPUT_RATE_HZ;
}

/** Runs the hardware and the timers, and resolves to the samples that were output. */
export async function runPhone(durationMs) {
  const output = [];
  await runAndFlush(async () => {
    for (let timeMs = 0; timeMs < durationMs; timeMs += BUFFER_DURATION_MS) {
      await advanceClock();
      audioHardware.recorder?.emitBuffer(
        pendingInput.subarray(0, BUFFER_LENGTH),
      );
      pendingInput = pendingInput.subarray(BUFFER_LENGTH);
      const context = audioHardware.contexts.at(-1);
      output.push(
        context?.renderFrames(
          (context.sampleRate * BUFFER_DURATION_MS) / 1000,
        ) ?? [],
      );
    }
  });
  return output.flat();
}

/** Runs the phone until a station has sent `text` and it has settled. */
export function receiveText(text) {
  return runPhone(startSignal(text) + 2000);
}

export function setScreenLocked(isLocked) {
  return runAndFlush(() => {
    audioHardware.isForeground = !isLocked;
    appStateListeners.emit(isLocked ? 'background' : 'active');
  });
}

/** Android runs no JS timer while the screen is locked. */
async function advanceClock() {
  if (IS_IOS || audioHardware.isForeground) {
    await jest.advanceTimersByTimeAsync(BUFFER_DURATION_MS);
  } else {
    jest.setSystemTime(Date.now() + BUFFER_DURATION_MS);
    await flushPromises();
  }
}
