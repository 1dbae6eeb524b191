/** Far above full scale: only a corrupt sample is larger. */
export const MAX_SAMPLE = 1e6;

/** The latest `capacity` samples of a stream, preceded by zeros. */
export class SampleHistory {
  /** Number of samples appended so far. */
  length = 0;
  /** Holds the ring twice, so that any window of it is contiguous. */
  private readonly buffer: Float32Array;

  constructor(private readonly capacity: number) {
    this.buffer = new Float32Array(2 * capacity);
  }

  /** Stores 0 for NaN or a corrupt sample, which would spread to every average. */
  append(samples: Float32Array): void {
    const { buffer, capacity } = this;
    let position = this.length % capacity;
    for (let index = 0; index < samples.length; index++) {
      const sample = samples[index];
      const value = sample > -MAX_SAMPLE && sample < MAX_SAMPLE ? sample : 0;
      buffer[position] = value;
      buffer[position + capacity] = value;
      if (++position === capacity) position = 0;
    }
    this.length += samples.length;
  }

  /** Returns a view of `count` samples from stream index `start`. */
  getWindow(start: number, count: number): Float32Array {
    const position = (start + this.capacity) % this.capacity;
    return this.buffer.subarray(position, position + count);
  }
}
