export function computePower(real: number, imaginary: number): number {
  return real * real + imaginary * imaginary;
}
