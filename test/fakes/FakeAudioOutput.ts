import { resolveOutputRoute } from '@/services/audio/resolveRoutes';

/** Plays its queue in the time of a FakeClock. */
class FakeOutputStream {
  isClosed = false;
  /** Clock time of the first sample, or null before the first `enqueue`. */
  startedAtMs = null;
  /** How often a chunk arrived after the queue had run empty. */
  underrunCount = 0;
  #chunks = [];
  #queuedSampleCount = 0;
  #queueEndMs = 0;
  #closedAtMs = Infinity;

  constructor(
    private clock,
    readonly sampleRateHz,
    /** The route that the audio really takes. */
    readonly route,
    private onChunkEnded,
  ) {}

  enqueue(samples) {
    if (this.isClosed) {
      throw new Error('The stream is closed');
    }
    if (samples.length === 0) {
      throw new RangeError('samples must not be empty');
    }
    const nowMs = this.clock.getTimeMs();
    if (this.startedAtMs !== null && nowMs >= this.#queueEndMs) {
      this.underrunCount++;
    }
    this.startedAtMs ??= nowMs;
    this.#chunks.push(samples.slice());
    this.#queuedSampleCount += samples.length;
    this.#queueEndMs =
      Math.max(this.#queueEndMs, nowMs) +
      (samples.length * 1000) / this.sampleRateHz;
    this.clock.setTimer(() => {
      if (!this.isClosed) {
        this.onChunkEnded();
      }
    }, this.#queueEndMs - nowMs);
  }

  getPlayedSampleCount() {
    const nowMs = Math.min(this.clock.getTimeMs(), this.#closedAtMs);
    const remainingMs = Math.max(0, this.#queueEndMs - nowMs);
    return (
      this.#queuedSampleCount -
      Math.round((remainingMs * this.sampleRateHz) / 1000)
    );
  }

  async close() {
    this.#closedAtMs = Math.min(this.#closedAtMs, this.clock.getTimeMs());
    this.isClosed = true;
  }

  getPlayedSamples() {
    const samples = new Float32Array(this.#queuedSampleCount);
    let offset = 0;
    for (const chunk of this.#chunks) {
      samples.set(chunk, offset);
      offset += chunk.length;
    }
    return samples.slice(0, this.getPlayedSampleCount());
  }
}

export class FakeAudioOutput {
  sampleRateHz = 48000;
  /** Every stream that was opened, oldest first. */
  streams = [];

  constructor(
    private clock,
    private audioSession,
  ) {}

  async openStream(onChunkEnded) {
    if (this.audioSession.isInterrupted) {
      throw new Error('The audio session is interrupted');
    }
    const stream = new FakeOutputStream(
      this.clock,
      this.sampleRateHz,
      resolveOutputRoute(this.audioSession.devices),
      onChunkEnded,
    );
    this.streams.push(stream);
    return stream;
  }
}
