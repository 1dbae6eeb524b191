/** Far above full scale: only a corrupt sample is larger. */
export const MAX_SAMPLE = 1e6;
const MAX_SQUARED_SAMPLE = MAX_SAMPLE ** 2;

/** The latest `capacity` samples of a stream, preceded by zeros. */
export class SampleHistory {
  /** Number of samples appended so far. */
  length = 0;
  /** Holds the ring twice, so that any window of it is contiguous. */
  private readonly buffer: Float32Array;

  constructor(private readonly capacity: number) {
    this.buffer = new Float32Array(2 * capacity);
  }

  /**
   * Takes at most `capacity` samples. Stores 0 for NaN or a corrupt sample, which
   * would spread to every average.
   */
  append(samples: Float32Array): void {
    const { buffer, capacity } = this;
    const start = this.length % capacity;
    const end = start + samples.length;
    buffer.set(samples, start);
    for (let position = start; position < end; position++) {
      const sample = buffer[position];
      if (!(sample * sample < MAX_SQUARED_SAMPLE)) buffer[position] = 0;
    }
    buffer.copyWithin(start + capacity, start, end);
    buffer.copyWithin(0, capacity, end);
    this.length += samples.length;
  }

  /** Returns a view of `count` samples from stream index `start`. */
  getWindow(start: number, count: number): Float32Array {
    const position = (start + this.capacity) % this.capacity;
    return this.buffer.subarray(position, position + count);
  }
}
