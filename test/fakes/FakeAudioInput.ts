const BUFFER_DURATION_MS = 100;

export class FakeAudioInput {
  /** The user's answer to the prompt. Set it to false to revoke permission. */
  isPermissionAllowed = true;
  isHeldByAnotherApp = false;
  /** The source being captured, or null while the input is released. */
  activeSource = null;
  #wasPermissionRequested = false;
  #listener = null;

  constructor(
    private clock,
    private audioSession,
  ) {
    // The real recorder delivers nothing usable until it is restarted.
    audioSession.addDevicesListener(() => (this.#listener = null));
  }

  async requestPermission() {
    this.#wasPermissionRequested = true;
    return this.isPermissionAllowed;
  }

  async start(source, listener) {
    if (!this.#wasPermissionRequested || !this.isPermissionAllowed) {
      throw new Error('Recording permission is not granted');
    }
    if (this.activeSource !== null) {
      throw new Error('Capture is already started');
    }
    if (this.isHeldByAnotherApp || this.audioSession.isInterrupted) {
      throw new Error('The input is in use');
    }
    if (source === 'adapter' && !this.audioSession.devices.hasAdapterInput) {
      throw new Error('No adapter input is connected');
    }
    this.activeSource = source;
    this.#listener = listener;
  }

  async stop() {
    this.activeSource = null;
    this.#listener = null;
  }

  /** Delivers one buffer if capture is running. Time does not move. */
  emitSamples(samples, sampleRateHz) {
    this.#listener?.onSamples(samples.slice(), sampleRateHz);
  }

  /** Ends capture with an error. */
  emitError(error) {
    const listener = this.#listener;
    this.#listener = null;
    listener?.onError(error);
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
}
