import { clamp } from '@/core/dsp/statistics';

/** All lengths are in points. */
interface LabelRequest {
  /** Position of the station's trace. */
  anchorX: number;
  width: number;
}

interface LabelPosition {
  left: number;
  /** Row 0 is next to the plot. */
  rowIndex: number;
}

/** The anchor stays this far inside its label. */
const ANCHOR_INSET = 6;

/**
 * Places each label over its anchor, in the lowest row that has room. Earlier
 * `requests` have priority, and those without room are left out.
 */
export function placeLabels<Request extends LabelRequest>(
  requests: readonly Request[],
  totalWidth: number,
  rowCount: number,
): (Request & LabelPosition)[] {
  const labels: (Request & LabelPosition)[] = [];
  for (const request of requests) {
    for (let rowIndex = 0; rowIndex < rowCount; rowIndex++) {
      const neighbors = labels.filter((label) => label.rowIndex === rowIndex);
      const left = findFreeLeft(request, neighbors, totalWidth);
      if (left !== undefined) {
        labels.push({ ...request, left, rowIndex });
        break;
      }
    }
  }
  return labels;
}

/** Tries the centred position, and then the positions beside each neighbour. */
function findFreeLeft(
  { anchorX, width }: LabelRequest,
  neighbors: readonly (LabelRequest & LabelPosition)[],
  totalWidth: number,
): number | undefined {
  const shiftedLefts = neighbors
    .flatMap((label) => [label.left + label.width, label.left - width])
    .filter(
      (left) =>
        Math.abs(left + width / 2 - anchorX) <= width / 2 - ANCHOR_INSET,
    );
  return [Math.round(anchorX - width / 2), ...shiftedLefts]
    .map((left) => clamp(left, 0, totalWidth - width))
    .find((left) =>
      neighbors.every(
        (label) =>
          left + width <= label.left || label.left + label.width <= left,
      ),
    );
}
