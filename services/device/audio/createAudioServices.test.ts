import { createAudioPlayer } from 'expo-audio';

import { flushPromises } from '@/test/flushPromises';
import { audioHardware } from '@/test/libraries/audioApi/audioHardware';
import { createAudioFixture } from '@/test/libraries/audioApi/createAudioFixture';

jest.mock('react-native-audio-api', () =>
  jest.requireActual('@/test/libraries/audioApi'),
);
jest.mock('expo-audio', () => jest.requireActual('@/test/libraries/expoAudio'));

const WITH_ADAPTER = expect.objectContaining({
  hasAdapterInput: true,
  hasAdapterOutput: true,
});

let fixture;

beforeEach(() => {
  fixture = createAudioFixture();
});

describe('device changes', () => {
  let onDevices, unsubscribe;

  beforeEach(async () => {
    await fixture.audioSession.getDevices();
    onDevices = jest.fn();
    unsubscribe = fixture.audioSession.addDevicesListener(onDevices);
  });

  test('are reported once while no audio runs', async () => {
    audioHardware.setAdapterConnected(true);
    await jest.advanceTimersByTimeAsync(2000);

    expect(onDevices.mock.calls).toEqual([[WITH_ADAPTER]]);
  });

  test('are reported during capture while timers are suspended', async () => {
    await fixture.audioInput.start('mic', fixture.captureListener);

    audioHardware.setAdapterConnected(true);
    audioHardware.recorder.emitBuffer();
    await flushPromises();

    expect(onDevices.mock.calls).toEqual([[WITH_ADAPTER]]);
  });

  test('are reported during sending while timers are suspended', async () => {
    const stream = await fixture.audioOutput.openStream(jest.fn());
    stream.enqueue(new Float32Array(100));

    audioHardware.setAdapterConnected(true);
    audioHardware.contexts[0].renderFrames(100);
    await flushPromises();

    expect(onDevices.mock.calls).toEqual([[WITH_ADAPTER]]);
  });

  test('are reported before a new stream can play', async () => {
    audioHardware.setAdapterConnected(true);

    await fixture.audioOutput.openStream(jest.fn());

    expect(onDevices.mock.calls).toEqual([[WITH_ADAPTER]]);
  });

  test('are reported in time to cancel the playback of a file', async () => {
    const player = fixture.audioPlayback.createPlayer('file:///a.wav', {});
    const playNatively = jest.spyOn(
      createAudioPlayer.mock.results.at(-1).value,
      'play',
    );
    onDevices.mockImplementation(() => player.release());
    audioHardware.setAdapterConnected(true);

    await player.play();

    expect(playNatively).not.toHaveBeenCalled();
  });

  test('are not polled after the listener is removed', () => {
    unsubscribe();

    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('an interruption of capture', () => {
  let onInterruption;

  beforeEach(async () => {
    onInterruption = jest.fn();
    fixture.audioSession.addInterruptionListener(onInterruption);
    await fixture.audioInput.start('mic', fixture.captureListener);
  });

  test('by a phone call ends with the call', () => {
    audioHardware.setCallActive(true);
    audioHardware.setCallActive(false);

    expect(onInterruption.mock.calls).toEqual([[true], [false]]);
  });

  test('by an app that keeps the audio ends on return to the foreground', async () => {
    fixture.setForeground(false);
    audioHardware.emitInterruption('began');

    fixture.setForeground(true);
    await flushPromises();

    expect(onInterruption.mock.calls).toEqual([[true], [false]]);
  });

  test('takes nothing back once capture has stopped', async () => {
    audioHardware.emitInterruption('began');
    await fixture.audioInput.stop();

    fixture.setForeground(true);
    await flushPromises();

    expect(audioHardware.listHeldResources()).toEqual([]);
  });
});
