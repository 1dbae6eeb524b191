import type { IntervalKind } from './intervalKinds';

/** Negative log probabilities of starting and of continuing a run of edits. */
const EDIT_START_COST = 4;
const EDIT_CONTINUATION_COST = 1;
/** By kind. A dropped element seldom takes the space beside it along. */
const MISSING_KIND_COSTS = [0, 0, 0, 2, 3];
/** By kind: of stopping before such an interval, however much is left. */
const STOP_COSTS = [Infinity, Infinity, 6, 4, 3];
/** How many elements the keying may stray beyond the difference in length. */
const MIN_BAND_MARGIN = 16;
/** Divided by the number of intervals, this gives shorter keying a wider margin. */
const MARGIN_CELL_BUDGET = 30_000;

/** Bits of a cell's trace: how its best match and its best edit were reached. */
const MATCH_FOLLOWS_EDIT = 1;
const EDIT_FOLLOWS_EDIT = 2;
const EDIT_IS_EXTRA = 4;

export const EXTRA_INTERVAL = -1;

export interface IntervalCosts {
  /** Of each sent interval in the place of each kind. */
  matchCosts: number[][];
  /** Of each sent interval as one that the prompt does not have. */
  extraCosts: number[];
}

export interface Alignment {
  /** For each sent interval, its index in the prompt or EXTRA_INTERVAL. */
  promptIndices: Int32Array;
  cost: number;
}

/** The shifts, in elements, that the prompt may have against the keying. */
interface Band {
  minShift: number;
  width: number;
  endColumn: number;
}

/** The cell of the last row in which an alignment ends. */
interface PathEnd {
  column: number;
  isEdit: boolean;
  cost: number;
}

/**
 * Finds the cheapest alignment of the sent intervals with the prompt's, by
 * Gotoh's algorithm in a band. An edit adds or drops a mark with the gap before
 * or after it, so marks always meet marks. In row r and column c, r sent
 * intervals and r + 2 × (minShift + c) of the prompt's have been consumed.
 */
export function alignIntervals(
  { matchCosts, extraCosts }: IntervalCosts,
  promptKinds: readonly IntervalKind[],
): Alignment {
  const sentCount = extraCosts.length;
  const band = createBand(sentCount, promptKinds.length);
  const { minShift, width } = band;
  const cellCount = (sentCount + 1) * width;
  const matches = new Float32Array(cellCount).fill(Infinity);
  const edits = new Float32Array(cellCount).fill(Infinity);
  const traces = new Uint8Array(cellCount);
  const missingCosts = promptKinds.map((kind) => MISSING_KIND_COSTS[kind]);

  function relaxEdit(cell: number, from: number, cost: number, flags: number) {
    const startCost = matches[from] + EDIT_START_COST + cost;
    const continuationCost = edits[from] + EDIT_CONTINUATION_COST + cost;
    const isContinued = continuationCost < startCost;
    const totalCost = isContinued ? continuationCost : startCost;
    if (totalCost < edits[cell]) {
      edits[cell] = totalCost;
      traces[cell] = isContinued ? flags | EDIT_FOLLOWS_EDIT : flags;
    }
  }

  function relaxMatch(cell: number, cost: number) {
    const from = cell - width;
    if (edits[from] < matches[from]) {
      matches[cell] = edits[from] + cost;
      traces[cell] |= MATCH_FOLLOWS_EDIT;
    } else {
      matches[cell] = matches[from] + cost;
    }
  }

  matches[-minShift] = 0;
  for (let row = 0; row <= sentCount; row++) {
    // The first and the last column stay infinite, which bounds the band.
    for (let column = 1; column < width - 1; column++) {
      const promptCount = row + 2 * (minShift + column);
      if (promptCount < 0 || promptCount > promptKinds.length) continue;
      const cell = row * width + column;
      if (promptCount >= 2) {
        const cost =
          missingCosts[promptCount - 2] + missingCosts[promptCount - 1];
        relaxEdit(cell, cell - 1, cost, 0);
      }
      if (row >= 2) {
        const cost = extraCosts[row - 2] + extraCosts[row - 1];
        relaxEdit(cell, cell - 2 * width + 1, cost, EDIT_IS_EXTRA);
      }
      if (row >= 1 && promptCount >= 1) {
        const kind = promptKinds[promptCount - 1];
        relaxMatch(cell, matchCosts[row - 1][kind]);
      }
    }
  }

  let end: PathEnd = { column: 0, isEdit: false, cost: Infinity };
  for (let column = band.endColumn; column > 0; column--) {
    const cell = sentCount * width + column;
    const stopCost =
      STOP_COSTS[promptKinds[sentCount + 2 * (minShift + column)]] ?? 0;
    const cost = Math.min(matches[cell], edits[cell]) + stopCost;
    if (cost < end.cost) {
      end = { column, isEdit: edits[cell] < matches[cell], cost };
    }
  }
  return { promptIndices: traceAlignment(traces, band, end), cost: end.cost };
}

function createBand(sentCount: number, promptCount: number): Band {
  const endShift = (promptCount - sentCount) / 2;
  const fullMargin = Math.min(sentCount, promptCount) / 2 + 1;
  const margin = Math.ceil(
    Math.min(
      fullMargin,
      Math.max(MIN_BAND_MARGIN, MARGIN_CELL_BUDGET / sentCount),
    ),
  );
  const minShift = Math.min(0, endShift) - margin;
  return {
    minShift,
    width: Math.abs(endShift) + 2 * margin + 1,
    endColumn: endShift - minShift,
  };
}

function traceAlignment(
  traces: Uint8Array,
  { minShift, width }: Band,
  end: PathEnd,
): Int32Array {
  let row = traces.length / width - 1;
  let { column, isEdit } = end;
  const promptIndices = new Int32Array(row).fill(EXTRA_INTERVAL);
  while (row > 0) {
    const trace = traces[row * width + column];
    if (!isEdit) {
      row--;
      promptIndices[row] = row + 2 * (minShift + column);
    } else if (trace & EDIT_IS_EXTRA) {
      row -= 2;
      column++;
    } else {
      column--;
    }
    isEdit = (trace & (isEdit ? EDIT_FOLLOWS_EDIT : MATCH_FOLLOWS_EDIT)) !== 0;
  }
  return promptIndices;
}
