import { resolveInputSource } from '@/services/audio/resolveRoutes';
import { audioHardware, IS_IOS } from '@/test/libraries/audioApi/audioHardware';
import { createAudioFixture } from '@/test/libraries/audioApi/createAudioFixture';

jest.mock('react-native-audio-api', () =>
  jest.requireActual('@/test/libraries/audioApi'),
);
jest.mock('expo-audio', () => jest.requireActual('@/test/libraries/expoAudio'));

let audioInput, audioOutput, audioSession, captureListener, setForeground;

beforeEach(() => {
  ({ audioInput, audioOutput, audioSession, captureListener, setForeground } =
    createAudioFixture());
});

describe('requestPermission', () => {
  test.each([
    ['Granted', 'Granted', true, []],
    ['Undetermined', 'Granted', true, ['recording', 'notifications']],
    ['Undetermined', 'Denied', false, ['recording']],
    ['Denied', 'Denied', false, ['recording']],
  ])(
    'from %s, answered %s, resolves to %s after requesting %j',
    async (permission, permissionAnswer, isAllowed, requests) => {
      Object.assign(audioHardware, { permission, permissionAnswer });

      expect(await audioInput.requestPermission()).toBe(isAllowed);
      expect(audioHardware.permissionRequests).toEqual(requests);
    },
  );
});

describe('start', () => {
  test('delivers 100 ms buffers at 48 kHz', async () => {
    await audioInput.start('mic', captureListener);

    audioHardware.recorder.emitBuffer();

    expect(captureListener.onSamples).toHaveBeenCalledWith(
      new Float32Array(4800),
      48_000,
    );
  });

  test.each(['mic', 'adapter'])(
    'with an adapter and %s preferred, captures from the input that is shown',
    async (preferred) => {
      audioHardware.setAdapterConnected(true);
      const source = resolveInputSource(
        preferred,
        await audioSession.getDevices(),
      );

      await audioInput.start(source, captureListener);

      expect(audioHardware.getInputSource()).toBe(source);
    },
  );

  test('uses the microphone if the adapter has just been unplugged', async () => {
    await audioInput.start('adapter', captureListener);

    expect(audioHardware.getInputSource()).toBe('mic');
  });

  test.each([
    ['without permission', { permission: 'Denied' }],
    ['while another app holds the input', { isDeviceBusy: true }],
  ])('rejects and holds nothing %s', async (_condition, state) => {
    Object.assign(audioHardware, state);

    await expect(audioInput.start('mic', captureListener)).rejects.toThrow(
      'Cannot capture from mic',
    );
    expect(audioHardware.listHeldResources()).toEqual([]);
  });

  test('rejects a second call without disturbing the capture', async () => {
    await audioInput.start('mic', captureListener);
    const { recorder } = audioHardware;

    await expect(audioInput.start('mic', captureListener)).rejects.toThrow(
      'already started',
    );
    expect(audioHardware.recorder).toBe(recorder);
  });

  test('reports a failure of the running recorder', async () => {
    await audioInput.start('mic', captureListener);

    audioHardware.recorder.failInput('ErrorInternal');
    await jest.advanceTimersByTimeAsync(2000);

    expect(captureListener.onError).toHaveBeenCalled();
  });

  test('reports no failure while buffers arrive', async () => {
    await audioInput.start('mic', captureListener);

    for (let count = 0; count < 50; count++) {
      audioHardware.recorder.emitBuffer();
      await jest.advanceTimersByTimeAsync(100);
    }

    expect(captureListener.onError).not.toHaveBeenCalled();
  });

  test('reports an exception from onSamples', async () => {
    const error = new Error('listener failed');
    captureListener.onSamples.mockImplementation(() => {
      throw error;
    });
    await audioInput.start('mic', captureListener);

    audioHardware.recorder.emitBuffer();

    expect(captureListener.onError).toHaveBeenCalledWith(error);
  });

  test('delivers a signal that is on the right channel only', async () => {
    await audioInput.start('mic', captureListener);

    audioHardware.recorder.emitBuffer(
      new Float32Array(4800),
      new Float32Array(4800).fill(1),
    );

    expect(captureListener.onSamples.mock.calls[0][0][0]).toBe(0.5);
  });

  test('shows a notification whose button requests a stop, on Android only', async () => {
    await audioInput.start('mic', captureListener);

    audioHardware.emitEvent('recordingNotificationPause');

    expect(audioHardware.notification?.pauseActionTitle).toBe(
      IS_IOS ? undefined : 'Stop',
    );
    expect(captureListener.onStopRequested).toHaveBeenCalledTimes(
      IS_IOS ? 0 : 1,
    );
  });
});

describe('restart', () => {
  test('holds the same resources after a phone call on a locked phone', async () => {
    await audioInput.start('mic', captureListener);
    const resources = audioHardware.listHeldResources();
    setForeground(false);
    audioHardware.setCallActive(true);
    audioHardware.setCallActive(false);

    await audioInput.restart('mic');

    expect(audioHardware.listHeldResources()).toEqual(resources);
  });

  test('delivers only the buffers of the new recorder', async () => {
    await audioInput.start('mic', captureListener);
    const previousRecorder = audioHardware.recorder;

    await audioInput.restart('mic');
    previousRecorder.emitBuffer();
    audioHardware.recorder.emitBuffer();

    expect(captureListener.onSamples).toHaveBeenCalledTimes(1);
  });

  test('can be repeated after a rejection', async () => {
    await audioInput.start('mic', captureListener);
    audioHardware.isDeviceBusy = true;
    await expect(audioInput.restart('mic')).rejects.toThrow();
    audioHardware.isDeviceBusy = false;

    await audioInput.restart('mic');

    expect(audioHardware.recorder).not.toBeNull();
  });
});

describe('stop', () => {
  test('releases everything, even before start has resolved', async () => {
    await Promise.all([
      audioInput.start('mic', captureListener),
      audioInput.restart('mic'),
      audioInput.stop(),
    ]);

    expect(audioHardware.listHeldResources()).toEqual([]);
  });

  test('leaves the audio focus to a stream that is still open', async () => {
    await audioOutput.openStream(jest.fn());
    await audioInput.start('mic', captureListener);

    await audioInput.stop();
    await audioInput.stop();

    expect(audioHardware.listHeldResources()).toContain('focus');
  });
});
