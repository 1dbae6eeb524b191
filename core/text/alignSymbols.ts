/** One column of the alignment. `symbol` is null for an extra symbol. */
export interface SymbolPair {
  symbol: string | null;
  chosenSymbol: string | null;
}

export function isMatch({ symbol, chosenSymbol }: SymbolPair): boolean {
  return symbol === chosenSymbol;
}

/**
 * Aligns a copy, `chosen`, with `symbols` by the fewest edits. In a tie, a
 * missing or extra symbol goes before a wrong one.
 */
export function alignSymbols(
  symbols: string[],
  chosen: string[],
): SymbolPair[] {
  const distances = computeDistances(symbols, chosen);
  const pairs: SymbolPair[] = [];
  let row = 0;
  let column = 0;
  while (row < symbols.length || column < chosen.length) {
    const isEqual = symbols[row] === chosen[column];
    const nextDistance = distances[row][column] - 1;
    if (!isEqual && distances[row + 1]?.[column] === nextDistance) {
      pairs.push({ symbol: symbols[row++], chosenSymbol: null });
    } else if (!isEqual && distances[row][column + 1] === nextDistance) {
      pairs.push({ symbol: null, chosenSymbol: chosen[column++] });
    } else {
      pairs.push({ symbol: symbols[row++], chosenSymbol: chosen[column++] });
    }
  }
  return pairs;
}

/** Row i, column j holds the edit distance from `symbols[i:]` to `chosen[j:]`. */
function computeDistances(symbols: string[], chosen: string[]): number[][] {
  const distances = Array.from({ length: symbols.length + 1 }, (_, row) =>
    Array.from(
      { length: chosen.length + 1 },
      (_, column) => symbols.length - row + chosen.length - column,
    ),
  );
  for (let row = symbols.length - 1; row >= 0; row--) {
    for (let column = chosen.length - 1; column >= 0; column--) {
      distances[row][column] = Math.min(
        distances[row + 1][column + 1] +
          Number(symbols[row] !== chosen[column]),
        distances[row + 1][column] + 1,
        distances[row][column + 1] + 1,
      );
    }
  }
  return distances;
}
