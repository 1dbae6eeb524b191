import { Platform } from 'react-native';
import { AudioManager, AudioRecorder } from 'react-native-audio-api';

import type { InputSource } from '@/core/settings/settings';
import { ChannelMixer } from '@/core/wav/ChannelMixer';
import type { CaptureListener } from '@/services/audio/AudioInput';

import { CAN_SELECT_INPUT, findInput } from './classifyDevices';
import { readAudioBuffer } from './readAudioBuffer';
import { STALL_TIMEOUT_MS, watchForStall } from './watchForStall';

const CAPTURE_FORMAT = {
  // The usual hardware rate. Android's resampler aliases at a lower one.
  sampleRate: 48_000,
  // 100 ms, the interval at which the screen updates.
  bufferLength: 4800,
  // For one channel Android mixes, but iOS drops the right one, which some
  // interfaces use.
  channelCount: Platform.OS === 'ios' ? 2 : 1,
};

/** Starts one native recorder, and resolves to a function that stops it. */
export async function startRecorder(
  source: InputSource,
  listener: Pick<CaptureListener, 'onSamples' | 'onError'>,
): Promise<() => Promise<void>> {
  if (CAN_SELECT_INPUT) {
    await selectInput(source);
  }
  const recorder = new AudioRecorder();
  const mixer = new ChannelMixer();
  let bufferCount = 0;
  recorder.onError(({ message }) => listener.onError(new Error(message)));
  recorder.onAudioReady(CAPTURE_FORMAT, ({ buffer }) => {
    bufferCount++;
    // The library discards an exception from any of its callbacks.
    try {
      const { channels, sampleRateHz } = readAudioBuffer(buffer);
      listener.onSamples(mixer.mixToMono(channels), sampleRateHz);
    } catch (error) {
      listener.onError(error);
    }
  });

  const result = await recorder.start();
  if (result.status === 'error') {
    await stopRecorder(recorder);
    throw new Error(`Cannot capture from ${source}: ${result.message}`);
  }
  const stopWatching = watchForStall(
    () => bufferCount,
    () =>
      listener.onError(
        new Error(`No buffer from ${source} for ${STALL_TIMEOUT_MS} ms`),
      ),
  );
  return () => {
    stopWatching();
    return stopRecorder(recorder);
  };
}

/** Leaves the choice to the system if `source` has just been unplugged. */
async function selectInput(source: InputSource): Promise<void> {
  const input = findInput(await AudioManager.getDevicesInfo(), source);
  if (input) {
    await AudioManager.setInputDevice(input.id);
  }
}

async function stopRecorder(recorder: AudioRecorder): Promise<void> {
  // Without file output, an error result only means "already stopped".
  await recorder.stop();
  recorder.clearOnAudioReady();
  recorder.clearOnError();
}
