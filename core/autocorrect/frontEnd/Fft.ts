/** In-place radix-2 FFT. Swapping `real` and `imaginary` inverts it. */
export class Fft {
  private readonly cosines: Float64Array;
  private readonly sines: Float64Array;
  private readonly reversedIndices: Uint32Array;

  constructor(private readonly size: number) {
    const angles = Float64Array.from(
      { length: size / 2 },
      (_, index) => (-2 * Math.PI * index) / size,
    );
    this.cosines = angles.map(Math.cos);
    this.sines = angles.map(Math.sin);
    this.reversedIndices = new Uint32Array(size);
    for (let index = 1; index < size; index++) {
      this.reversedIndices[index] =
        (this.reversedIndices[index >> 1] + (index & 1) * size) >> 1;
    }
  }

  transform(real: Float64Array, imaginary: Float64Array): void {
    const { size, cosines, sines } = this;
    this.reorder(real);
    this.reorder(imaginary);
    for (
      let half = 1, stride = size >> 1;
      half < size;
      half *= 2, stride >>= 1
    ) {
      for (let offset = 0; offset < half; offset++) {
        const cosine = cosines[offset * stride];
        const sine = sines[offset * stride];
        for (let even = offset; even < size; even += 2 * half) {
          const odd = even + half;
          const oddReal = real[odd] * cosine - imaginary[odd] * sine;
          const oddImaginary = real[odd] * sine + imaginary[odd] * cosine;
          real[odd] = real[even] - oddReal;
          imaginary[odd] = imaginary[even] - oddImaginary;
          real[even] += oddReal;
          imaginary[even] += oddImaginary;
        }
      }
    }
  }

  private reorder(values: Float64Array): void {
    for (let index = 1; index < this.size; index++) {
      const reversed = this.reversedIndices[index];
      if (index >= reversed) continue;
      const value = values[index];
      values[index] = values[reversed];
      values[reversed] = value;
    }
  }
}
