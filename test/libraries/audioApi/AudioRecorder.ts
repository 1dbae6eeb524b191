import { createBuffer } from './AudioContext';
import { audioHardware, invokeHandler, IS_IOS } from './audioHardware';

function findStartFailure() {
  if (audioHardware.recorder) {
    return 'Another recording is already in progress';
  }
  if (audioHardware.permission !== 'Granted') {
    return 'Microphone permissions are not granted';
  }
  if (IS_IOS && audioHardware.category !== 'playAndRecord') {
    return 'Audio input format is unavailable';
  }
  return audioHardware.isDeviceBusy ? 'Failed to open audio stream' : null;
}

function convertToMono(left, right) {
  return IS_IOS
    ? left
    : left.map((sample, index) => (sample + right[index]) / 2);
}

/** Like the library, resolves to an error result and never rejects. */
export class AudioRecorder {
  #format = null;
  #onAudioReady = null;
  #onError = null;

  onAudioReady(format, callback) {
    this.#format = format;
    this.#onAudioReady = callback;
  }

  clearOnAudioReady() {
    this.#onAudioReady = null;
  }

  onError(callback) {
    this.#onError = callback;
  }

  clearOnError() {
    this.#onError = null;
  }

  async start() {
    const message = findStartFailure();
    if (message) {
      return { status: 'error', message };
    }
    audioHardware.recorder = this;
    audioHardware.isEngineStopped = false;
    return { status: 'success' };
  }

  async stop() {
    if (audioHardware.recorder !== this) {
      return { status: 'error', message: 'Recorder is not in recording state' };
    }
    audioHardware.recorder = null;
    return { status: 'success' };
  }

  /** Delivers one buffer of a stereo input; by default a silent one. */
  emitBuffer(left = new Float32Array(this.#format.bufferLength), right = left) {
    if (audioHardware.isEngineStopped) {
      return;
    }
    const { channelCount, bufferLength, sampleRate } = this.#format;
    const buffer = createBuffer(channelCount, bufferLength, sampleRate);
    const channels =
      channelCount === 2 ? [left, right] : [convertToMono(left, right)];
    channels.forEach((samples, index) =>
      buffer.getChannelData(index).set(samples),
    );
    invokeHandler(this.#onAudioReady, { buffer });
  }

  /** Android reports a failed input. iOS only stops its engine. */
  failInput(message) {
    if (IS_IOS) {
      audioHardware.isEngineStopped = true;
    } else {
      invokeHandler(this.#onError, { message });
    }
  }
}
