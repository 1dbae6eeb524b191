// A mock of react-native-audio-api 0.13 with each platform's limitations.
import { CODEC_RATE_HZ, decodeFakeAac } from '@/test/fakes/fakeAacCodec';

import { createBuffer } from './AudioContext';
import { audioHardware, IS_IOS } from './audioHardware';

export { AudioContext } from './AudioContext';
export { AudioRecorder } from './AudioRecorder';

export const AudioManager = {
  addSystemEventListener: (name, listener) =>
    audioHardware.addListener(name, listener),

  getDevicesInfo: async () => audioHardware.getDevicesInfo(),

  checkRecordingPermissions: async () =>
    // Android cannot tell a permanent denial from a first request.
    audioHardware.permission === 'Denied' && !IS_IOS
      ? 'Undetermined'
      : audioHardware.permission,

  async requestRecordingPermissions() {
    audioHardware.permissionRequests.push('recording');
    audioHardware.permission = audioHardware.permissionAnswer;
    return audioHardware.permission;
  },

  async requestNotificationPermissions() {
    audioHardware.permissionRequests.push('notifications');
    return 'Denied';
  },

  observeAudioInterruptions(focusType) {
    audioHardware.isObservingInterruptions = Boolean(focusType);
  },

  setAudioSessionOptions({ iosCategory, iosMode }) {
    if (!iosCategory || !iosMode) {
      throw new Error('iosCategory and iosMode have no native default');
    }
    audioHardware.category = iosCategory;
  },

  async setAudioSessionActivity(isActive) {
    if (!IS_IOS) {
      return;
    }
    if (isActive && audioHardware.isCallActive) {
      throw new Error('Failed to set audio session active state');
    }
    if (!isActive) {
      await audioHardware.recorder?.stop();
    }
    audioHardware.isSessionActive = isActive;
  },

  async setInputDevice(id) {
    if (!IS_IOS) {
      return;
    }
    if (!audioHardware.isSessionActive) {
      throw new Error('Error while setting preferred input');
    }
    audioHardware.preferredInputId = id;
  },
};

export const RecordingNotificationManager = {
  addEventListener: AudioManager.addSystemEventListener,

  async show(notification) {
    if (IS_IOS) {
      throw new Error('Failed to show notification');
    }
    // Android refuses to start the service, and the library only logs that.
    if (audioHardware.isForeground) {
      audioHardware.notification = notification;
    }
  },

  async hide() {
    audioHardware.notification = null;
  },
};

/** Decodes the bytes of `encodeFakeAac`. A view is taken for a URI and refused. */
export async function decodeAudioData(input) {
  if (typeof input === 'string' || ArrayBuffer.isView(input)) {
    throw new TypeError('Input must be an ArrayBuffer');
  }
  const samples = await decodeFakeAac(input);
  const buffer = createBuffer(1, samples.length, CODEC_RATE_HZ);
  buffer.getChannelData(0).set(samples);
  return buffer;
}
