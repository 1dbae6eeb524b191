/** Long enough that one garbage collection does not narrow the beam. */
const WINDOW_DURATION_MS = 2000;
/** Share of real time above which decoding delays touches and rendering. */
const MAX_LOAD = 0.4;
/** The margin below MAX_LOAD keeps the effort from oscillating. */
const RECOVERY_LOAD = 0.25;
const DECREASE_FACTOR = 0.5;
const INCREASE_STEP = 0.1;

/** Lowers the decoder's search effort while the phone is too slow for it. */
export class SearchEffortController {
  private effort = 1;
  private audioDurationMs = 0;
  private processingDurationMs = 0;

  constructor(private readonly setSearchEffort: (effort: number) => void) {}

  addMeasurement(audioDurationMs: number, processingDurationMs: number): void {
    this.audioDurationMs += audioDurationMs;
    this.processingDurationMs += processingDurationMs;
    if (this.audioDurationMs >= WINDOW_DURATION_MS) {
      this.adaptEffort(this.processingDurationMs / this.audioDurationMs);
      this.audioDurationMs = 0;
      this.processingDurationMs = 0;
    }
  }

  private adaptEffort(load: number): void {
    if (load > MAX_LOAD) {
      this.effort *= DECREASE_FACTOR;
    } else if (load < RECOVERY_LOAD) {
      this.effort = Math.min(1, this.effort + INCREASE_STEP);
    }
    this.setSearchEffort(this.effort);
  }
}
