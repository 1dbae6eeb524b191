export interface TextScore {
  /** Edit distance, spaces included. */
  errorCount: number;
  /** Whether each character of the decoded text matches the reference. */
  isCorrect: boolean[];
}

/** Puts a reference or decoded text into the form in which it is scored. */
export function normalizeText(text: string): string {
  return text
    .toUpperCase()
    .replaceAll('<BT>', '=')
    .replaceAll('<AR>', '+')
    .replace(/[<>]/g, '')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Aligns two normalized texts with the fewest edits. */
export function scoreText(reference: string, decoded: string): TextScore {
  const distances = computeDistances(reference, decoded);
  const isCorrect = new Array<boolean>(decoded.length).fill(false);
  let row = reference.length;
  let column = decoded.length;
  const errorCount = distances[row][column];
  while (row > 0 && column > 0) {
    const isMatch = reference[row - 1] === decoded[column - 1];
    const distance = distances[row][column];
    if (isMatch || distance === distances[row - 1][column - 1] + 1) {
      isCorrect[column - 1] = isMatch;
      row--;
      column--;
    } else if (distance === distances[row - 1][column] + 1) {
      row--;
    } else {
      column--;
    }
  }
  return { errorCount, isCorrect };
}

export function countErrors(reference: string, decoded: string): number {
  return scoreText(normalizeText(reference), normalizeText(decoded)).errorCount;
}

/** Returns the edit distance between every two prefixes of the texts. */
function computeDistances(reference: string, decoded: string): Uint32Array[] {
  const rows = [new Uint32Array(decoded.length + 1).map((_, column) => column)];
  for (let row = 1; row <= reference.length; row++) {
    const above = rows[row - 1];
    const current = new Uint32Array(decoded.length + 1);
    current[0] = row;
    for (let column = 1; column <= decoded.length; column++) {
      const substitutionCost =
        reference[row - 1] === decoded[column - 1] ? 0 : 1;
      current[column] = Math.min(
        above[column - 1] + substitutionCost,
        above[column] + 1,
        current[column - 1] + 1,
      );
    }
    rows.push(current);
  }
  return rows;
}
