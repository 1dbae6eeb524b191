/** Ten redraws a second look continuous and leave the JS thread idle. */
export const ROW_DURATION_MS = 100;
/** Only the newest tile is drawn again for a new row. */
export const TILE_ROW_COUNT = 8;
/** Fills the tall waterfall. */
export const MAX_ROW_COUNT = 96;
/** A cell is drawn in the path of the highest of these values that it reaches. */
export const SHADE_THRESHOLDS = [0.1, 0.22, 0.34, 0.48, 0.64, 0.85];

/** Leaves a dark gap between two stations 45 Hz apart. */
const FLANK_SLOPE = 1.5;

/** TILE_ROW_COUNT spectra, newest on top. */
export interface WaterfallTile {
  id: number;
  rowCount: number;
  /** SVG path data for each shade, one unit a cell, to be stroked one unit wide. */
  paths: readonly string[];
}

/** Returns `tiles`, which are newest first, scrolled by one `spectrum`. */
export function addRow(
  tiles: readonly WaterfallTile[],
  spectrum: Float32Array,
): WaterfallTile[] {
  const hasRoom = tiles.length > 0 && tiles[0].rowCount < TILE_ROW_COUNT;
  const [{ id, rowCount, paths }, ...fullTiles] = hasRoom
    ? tiles
    : [createTile(tiles.length > 0 ? tiles[0].id + 1 : 0), ...tiles];
  const fragments = traceRuns(spectrum, TILE_ROW_COUNT - 1 - rowCount);
  return [
    {
      id,
      rowCount: rowCount + 1,
      paths: paths.map((path, shade) => path + fragments[shade]),
    },
    ...fullTiles.slice(0, MAX_ROW_COUNT / TILE_ROW_COUNT),
  ];
}

function createTile(id: number): WaterfallTile {
  return { id, rowCount: 0, paths: SHADE_THRESHOLDS.map(() => '') };
}

/** Draws one horizontal line for each run of bins that have the same shade. */
function traceRuns(spectrum: Float32Array, rowIndex: number): string[] {
  const fragments = SHADE_THRESHOLDS.map(() => '');
  let runShade = -1;
  let runStart = 0;
  for (let bin = 0; bin <= spectrum.length; bin++) {
    const shade =
      bin < spectrum.length ? findShade(sharpenBin(spectrum, bin)) : -1;
    if (shade !== runShade) {
      if (runShade >= 0) {
        fragments[runShade] += `M${runStart} ${rowIndex}h${bin - runStart}`;
      }
      runShade = shade;
      runStart = bin;
    }
  }
  return fragments;
}

/** Darkens the flanks of a peak, which would fill the gap to the next station. */
function sharpenBin(spectrum: Float32Array, bin: number): number {
  const value = spectrum[bin];
  const peak = Math.max(value, spectrum[bin - 1] ?? 0, spectrum[bin + 1] ?? 0);
  return value - FLANK_SLOPE * (peak - value);
}

/** Returns an index of SHADE_THRESHOLDS, or -1 for the background. */
function findShade(value: number): number {
  let count = 0;
  while (count < SHADE_THRESHOLDS.length && value >= SHADE_THRESHOLDS[count]) {
    count++;
  }
  return count - 1;
}
