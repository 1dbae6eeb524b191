/** A measure with nothing to measure, such as 0 / 0, is shown as a dash. */
export function formatNumber(value: number, decimalCount = 2): string {
  return Number.isFinite(value) ? value.toFixed(decimalCount) : '-';
}

/** Aligns the first column to the left and the others to the right. */
export function formatTable(rows: string[][]): string {
  const widths = rows[0].map((_, column) =>
    Math.max(...rows.map((row) => row[column].length)),
  );
  const padCell = (cell: string, column: number) =>
    column === 0 ? cell.padEnd(widths[0]) : cell.padStart(widths[column]);
  return rows.map((row) => row.map(padCell).join('  ')).join('\n');
}
