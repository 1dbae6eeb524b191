import { createBuffer } from './AudioContext';
import { audioHardware, IS_IOS } from './audioHardware';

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
    return { status: 'success' };
  }

  async stop() {
    if (audioHardware.recorder !== this) {
      return { status: 'error', message: 'Recorder is not in recording state' };
    }
    audioHardware.recorder = null;
    return { status: 'success' };
  }

  emitBuffer() {
    const { channelCount, bufferLength, sampleRate } = this.#format;
    this.#onAudioReady?.({
      buffer: createBuffer(channelCount, bufferLength, sampleRate),
    });
  }

  emitError(message) {
    this.#onError?.({ message });
  }
}
