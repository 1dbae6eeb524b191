/** Triangular moving averages of any width, each in constant time. */
export class TriangularAverager {
  /** `integral[i]` is the sum of `(i - j) * value[j]` over `j < i`. */
  private readonly integral: Float64Array;
  private sum = 0;
  private length = 0;

  constructor(capacity: number) {
    this.integral = new Float64Array(capacity + 1);
  }

  clear(): void {
    this.sum = 0;
    this.length = 0;
  }

  append(value: number): void {
    this.sum += value;
    this.integral[this.length + 1] = this.integral[this.length] + this.sum;
    this.length++;
  }

  /** The weights fall from `index` to zero at `index ± radius`. */
  getAverage(index: number, radius: number): number {
    const { integral } = this;
    return (
      (integral[index + radius] -
        2 * integral[index] +
        integral[index - radius]) /
      (radius * radius)
    );
  }
}
