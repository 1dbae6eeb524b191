import { CancellationError } from '@/services/system/TimeSlicer';

const STEP_COUNT = 10;

/** Returns `text` after `durationMs` of FakeClock time, or rejects with `error`. */
export class FakeAutocorrectEngine {
  text = 'CQ CQ DE K1ABC K';
  durationMs = 1000;
  error = null;

  constructor(
    private clock,
    private fileStore,
  ) {}

  async run(audioUri, onProgress, signal) {
    this.fileStore.openForReading(audioUri).close();
    for (let step = 1; step <= STEP_COUNT; step++) {
      await new Promise((resolve) =>
        this.clock.setTimer(resolve, this.durationMs / STEP_COUNT),
      );
      if (signal.aborted) {
        throw new CancellationError();
      }
      onProgress(step / STEP_COUNT);
    }
    if (this.error) {
      throw this.error;
    }
    return this.text;
  }
}
