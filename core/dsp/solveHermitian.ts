import { type ComplexArray, createComplexArray } from './complexArray';

/**
 * Solves A · x = b by Gaussian elimination, for a positive-definite Hermitian A.
 * `rows[i]` holds row i of A, followed by b[i]. Only the upper triangle is
 * read, and `rows` is overwritten.
 */
export function solveHermitian(rows: ComplexArray[]): ComplexArray {
  const size = rows.length;
  rows.forEach((pivotRow, pivot) => {
    const { real: pivotReal, imaginary: pivotImaginary } = pivotRow;
    for (let row = pivot + 1; row < size; row++) {
      const { real, imaginary } = rows[row];
      const factorReal = pivotReal[row] / pivotReal[pivot];
      const factorImaginary = -pivotImaginary[row] / pivotReal[pivot];
      for (let column = row; column <= size; column++) {
        const valueReal = pivotReal[column];
        const valueImaginary = pivotImaginary[column];
        real[column] -=
          factorReal * valueReal - factorImaginary * valueImaginary;
        imaginary[column] -=
          factorReal * valueImaginary + factorImaginary * valueReal;
      }
    }
  });
  return substituteBackward(rows);
}

function substituteBackward(rows: ComplexArray[]): ComplexArray {
  const size = rows.length;
  const solution = createComplexArray(size);
  for (let row = size - 1; row >= 0; row--) {
    const { real, imaginary } = rows[row];
    let sumReal = real[size];
    let sumImaginary = imaginary[size];
    for (let column = row + 1; column < size; column++) {
      const knownReal = solution.real[column];
      const knownImaginary = solution.imaginary[column];
      sumReal -= real[column] * knownReal - imaginary[column] * knownImaginary;
      sumImaginary -=
        real[column] * knownImaginary + imaginary[column] * knownReal;
    }
    solution.real[row] = sumReal / real[row];
    solution.imaginary[row] = sumImaginary / real[row];
  }
  return solution;
}
