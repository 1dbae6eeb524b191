import { parseTranscript } from '@/core/transcript/text';
import { CancellationError } from '@/services/system/TimeSlicer';

const STEP_COUNT = 10;
const WORD_INTERVAL_MS = 1000;

/** Returns `text` after `durationMs` of FakeClock time, or rejects with `error`. */
export class FakeAutocorrectEngine {
  text = 'CQ CQ DE K1ABC K';
  durationMs = 1000;
  error = null;
  /** Null: the words of `text`, at the times of the target words. */
  words = null;
  lastOptions = undefined;

  constructor(
    private clock,
    private fileStore,
  ) {}

  async run(audioUri, onProgress, signal, options) {
    this.lastOptions = options;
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
    return { text: this.text, words: this.words ?? this.createWords(options) };
  }

  private createWords(options) {
    return parseTranscript(this.text).map(
      ({ characters, isOverStart }, index) => ({
        characters,
        isOverStart,
        isCut: false,
        stationId: 0,
        toneHz: 700,
        wpm: 20,
        snrDb: 10,
        startMs: index * WORD_INTERVAL_MS,
        endMs: (index + 0.5) * WORD_INTERVAL_MS,
        ...options?.targetWords?.[index],
      }),
    );
  }
}
