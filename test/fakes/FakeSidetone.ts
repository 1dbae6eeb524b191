import { resolveOutputRoute } from '@/services/audio/resolveRoutes';

/** Records its marks on an audio clock that starts when it is opened. */
class FakeKeyedOscillator {
  isClosed = false;
  /** `endMs` is null while the tone sounds. */
  marks = [];
  #openedAtMs;
  #lastEventMs = 0;

  constructor(
    private clock,
    readonly toneHz,
    /** The route that the audio really takes. */
    readonly route,
    /** Reports a stalled output. */
    readonly emitError,
  ) {
    this.#openedAtMs = clock.getTimeMs();
  }

  getEarliestTimeMs() {
    return this.clock.getTimeMs() - this.#openedAtMs;
  }

  setKeyed(isKeyed, timeMs) {
    if (this.isClosed) {
      throw new Error('The oscillator is closed');
    }
    const minTimeMs = Math.max(this.#lastEventMs, this.getEarliestTimeMs());
    if (!(timeMs >= minTimeMs)) {
      throw new RangeError(
        `timeMs must be at least ${minTimeMs}, got ${timeMs}`,
      );
    }
    this.#lastEventMs = timeMs;
    const lastMark = this.marks.at(-1);
    const isSounding = lastMark?.endMs === null;
    if (isKeyed && !isSounding) {
      this.marks.push({ startMs: timeMs, endMs: null });
    } else if (!isKeyed && isSounding) {
      lastMark.endMs = timeMs;
    }
  }

  async close() {
    if (this.isClosed) {
      throw new Error('The oscillator is already closed');
    }
    const nowMs = this.getEarliestTimeMs();
    this.isClosed = true;
    this.marks = this.marks
      .filter(({ startMs }) => startMs < nowMs)
      .map(({ startMs, endMs }) => ({
        startMs,
        endMs: Math.min(endMs ?? nowMs, nowMs),
      }));
  }
}

export class FakeSidetone {
  /** Every oscillator that was opened, oldest first. */
  oscillators = [];

  constructor(
    private clock,
    private audioSession,
  ) {}

  async open({ toneHz }, onError) {
    if (this.audioSession.isInterrupted) {
      throw new Error('The audio session is interrupted');
    }
    const route = resolveOutputRoute(this.audioSession.devices);
    this.oscillators.push(
      new FakeKeyedOscillator(this.clock, toneHz, route, onError),
    );
    return this.oscillators.at(-1);
  }
}
