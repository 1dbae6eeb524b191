import { impactAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { shareAsync } from 'expo-sharing';
import { AppState, Linking, Share } from 'react-native';

import { openDatabase } from '@/services/database/openDatabase';
import { CODEC_RATE_HZ, encodeFakeAac } from '@/test/fakes/fakeAacCodec';
import { audioHardware } from '@/test/libraries/audioApi/audioHardware';

import { createDeviceServices } from './createDeviceServices';

jest.mock('react-native-audio-api', () =>
  jest.requireActual('@/test/libraries/audioApi'),
);
jest.mock('expo-audio', () => jest.requireActual('@/test/libraries/expoAudio'));
jest.mock('expo-file-system', () =>
  jest.requireActual('@/test/libraries/expoFileSystem'),
);
jest.mock('expo-sqlite', () =>
  jest.requireActual('@/test/libraries/expoSqlite'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual(
    '@react-native-async-storage/async-storage/jest/async-storage-mock',
  ),
);
jest.mock('expo-document-picker');
jest.mock('expo-haptics');
jest.mock('expo-keep-awake');
jest.mock('expo-sharing');
jest.mock('react-native-fast-tflite', () => ({}));
jest.mock('@/assets/models/autocorrect.tflite', () => 1);

let services;

beforeEach(() => {
  audioHardware.reset();
  services = createDeviceServices();
});

describe('openSqlConnection', () => {
  test('migrates, writes and reads the database', async () => {
    const database = await openDatabase(services.openSqlConnection);
    await database.run('CREATE TABLE Note (text TEXT)');

    const changeCount = await database.run('INSERT INTO Note VALUES (?), (?)', [
      "O'Neil",
      null,
    ]);

    expect(changeCount).toBe(2);
    expect(await database.getRows('SELECT text FROM Note')).toEqual([
      { text: "O'Neil" },
      { text: null },
    ]);
  });

  test('a connection survives the closing of another', async () => {
    const first = await services.openSqlConnection();
    const second = await services.openSqlConnection();

    await first.close();

    expect(await second.getRows('SELECT 1 AS one')).toEqual([{ one: 1 }]);
  });
});

test('compressedAudioDecoder gives the channels at the rate of the file', async () => {
  const bytes = await encodeFakeAac(new Float32Array(2048));

  const { channels, sampleRateHz } =
    await services.compressedAudioDecoder.decodeBytes(bytes.buffer);

  expect(channels.map((channel) => channel.length)).toEqual([2048]);
  expect(sampleRateHz).toBe(CODEC_RATE_HZ);
});

describe('sharing', () => {
  test('passes a file to the share sheet', async () => {
    await services.sharing.shareFile('file:///log.adi');

    expect(shareAsync).toHaveBeenCalledWith('file:///log.adi');
  });

  test('passes text to the share sheet', async () => {
    jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

    await services.sharing.shareText('CQ');

    expect(Share.share).toHaveBeenCalledWith({ message: 'CQ' });
  });
});

test('appLifecycle treats the inactive state as the foreground', () => {
  const listener = jest.fn();
  services.appLifecycle.addForegroundListener(listener);
  const [, emitState] = AppState.addEventListener.mock.lastCall;

  ['inactive', 'active', 'inactive', 'background', 'active'].forEach(emitState);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test.each([
  ['activate', activateKeepAwakeAsync],
  ['deactivate', deactivateKeepAwake],
])(
  'keepAwake.%s passes its tag and tolerates a rejection',
  (method, libraryFunction) => {
    libraryFunction.mockRejectedValue(new Error('There is no activity'));

    services.keepAwake[method]('sending');

    expect(libraryFunction).toHaveBeenCalledWith('sending');
  },
);

test('haptics plays a light impact and tolerates a rejection', () => {
  impactAsync.mockRejectedValue(new Error('There is no vibrator'));

  services.haptics.playLightImpact();

  expect(impactAsync).toHaveBeenCalledWith('light');
});

test('systemSettings opens the page of the app', async () => {
  await services.systemSettings.open();

  expect(Linking.openSettings).toHaveBeenCalled();
});
