const BUFFER_DURATION_MS = 100;

export class FakeAudioInput {
  /** The user's answer to the prompt. Set it to false to revoke permission. */
  isPermissionAllowed = true;
  isHeldByAnotherApp = false;
  /** The source being captured, or null while the input is released. */
  activeSource = null;
  #wasPermissionRequested = false;
  #isDelivering = false;
  #listener = null;

  constructor(
    private clock,
    private audioSession,
  ) {
    // The real recorder delivers nothing usable until it is restarted.
    audioSession.addDevicesListener(() => (this.#isDelivering = false));
  }

  async hasPermission() {
    return this.isPermissionAllowed;
  }

  async requestPermission() {
    this.#wasPermissionRequested = true;
    return this.isPermissionAllowed;
  }

  async start(source, listener) {
    if (this.activeSource !== null) {
      throw new Error('Capture is already started');
    }
    this.#openInput(source);
    this.#listener = listener;
  }

  async restart(source) {
    if (this.activeSource === null) {
      throw new Error('Capture is not started');
    }
    this.#isDelivering = false;
    this.#openInput(source);
  }

  async stop() {
    this.activeSource = null;
    this.#isDelivering = false;
    this.#listener = null;
  }

  /** Delivers one buffer if capture is running. Time does not move. */
  emitSamples(samples, sampleRateHz) {
    if (this.#isDelivering) {
      this.#listener.onSamples(samples.slice(), sampleRateHz);
    }
  }

  /** Ends the delivery of buffers with an error. */
  emitError(error) {
    this.#isDelivering = false;
    this.#listener?.onError(error);
  }

  /** Presses Stop on Android's notification. */
  emitStopRequest() {
    this.#listener?.onStopRequested();
  }

  /** Plays audio into the input buffer by buffer, advancing the clock. */
  async playAudio({ samples, sampleRateHz }) {
    const bufferLength = Math.round((sampleRateHz * BUFFER_DURATION_MS) / 1000);
    for (let offset = 0; offset < samples.length; offset += bufferLength) {
      const buffer = samples.subarray(offset, offset + bufferLength);
      await this.clock.advance((buffer.length * 1000) / sampleRateHz);
      this.emitSamples(buffer, sampleRateHz);
    }
  }

  #openInput(source) {
    if (!this.#wasPermissionRequested || !this.isPermissionAllowed) {
      throw new Error('Recording permission is not granted');
    }
    if (this.isHeldByAnotherApp || this.audioSession.isInterrupted) {
      throw new Error('The input is in use');
    }
    if (source === 'adapter' && !this.audioSession.devices.hasAdapterInput) {
      throw new Error('No adapter input is connected');
    }
    this.activeSource = source;
    this.#isDelivering = true;
  }
}
