// A mock of react-native-audio-api 0.13 with each platform's limitations.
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

function assertDecodable(uri) {
  if (!/^file:\/\/.*\.mp3$/.test(uri)) {
    throw new Error('Failed to decode audio data.');
  }
}

/** Every MP3 file holds 1.5 s of stereo at 44.1 kHz. */
export async function getAudioDuration(uri) {
  assertDecodable(uri);
  return 1.5;
}

export async function decodeAudioData(uri, sampleRate = 44_100) {
  return createBuffer(
    2,
    (await getAudioDuration(uri)) * sampleRate,
    sampleRate,
  );
}
