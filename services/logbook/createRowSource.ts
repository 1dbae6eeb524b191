import type { SqlValue } from '@/services/database/SqlConnection';

/**
 * Returns a subquery that yields `rows`, with columns `value0`, `value1` and
 * so on. Compiling and binding parameters takes most of a statement's time,
 * so a column that has one value throughout takes one parameter.
 */
export function createRowSource(rows: readonly SqlValue[][]) {
  const parameters: SqlValue[] = [];
  const varyingIndices: number[] = [];
  const columns = rows[0].map((firstValue, index) => {
    // VALUES needs at least one column.
    if (index > 0 && rows.every((row) => row[index] === firstValue)) {
      parameters.push(firstValue);
      return `? AS value${index}`;
    }
    varyingIndices.push(index);
    return `column${varyingIndices.length} AS value${index}`;
  });
  for (const row of rows) {
    for (const index of varyingIndices) {
      parameters.push(row[index]);
    }
  }
  const placeholders = `(${varyingIndices.map(() => '?').join()})`;
  const values = rows.map(() => placeholders).join();
  return {
    sql: `(SELECT ${columns.join()} FROM (VALUES ${values}))`,
    parameters,
  };
}
