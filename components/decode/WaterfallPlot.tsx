import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { BIN_WIDTH_HZ } from '@/core/decoder/passband';
import type { ToneRange } from '@/core/waterfall/toneRange';
import { TILE_ROW_COUNT, type WaterfallTile } from '@/core/waterfall/waterfall';
import { useDecoder } from '@/hooks/decode/useDecoder';
import { applyOpacity, colors } from '@/theme/tokens';

export const ROW_HEIGHT = 2;
const TILE_HEIGHT = TILE_ROW_COUNT * ROW_HEIGHT;

/** One for each of SHADE_THRESHOLDS, from noise to a strong signal. */
const SHADE_COLORS = [
  applyOpacity('accentDeep', 0.12),
  applyOpacity('accentDeep', 0.28),
  applyOpacity('accentDeep', 0.5),
  applyOpacity('accentDeep', 0.85),
  applyOpacity('accent', 0.75),
  colors.accent,
];

/** The only component that renders with every audio buffer. */
export function WaterfallPlot({ height }: { height: number }) {
  const tiles = useDecoder((state) => state.waterfallTiles);
  const range = useDecoder((state) => state.toneRange);
  const emptyRowCount = TILE_ROW_COUNT - (tiles[0]?.rowCount ?? 0);
  return (
    <View style={{ transform: [{ translateY: -emptyRowCount * ROW_HEIGHT }] }}>
      {tiles.slice(0, Math.ceil(height / TILE_HEIGHT) + 1).map((tile) => (
        <Tile key={tile.id} tile={tile} range={range} />
      ))}
    </View>
  );
}

interface TileProps {
  tile: WaterfallTile;
  range: ToneRange;
}

const Tile = memo(function Tile({ tile, range: { minHz, maxHz } }: TileProps) {
  // Cell n reaches from n to n + 1, and its row is stroked around its index.
  const viewBox = [
    minHz / BIN_WIDTH_HZ + 0.5,
    -0.5,
    (maxHz - minHz) / BIN_WIDTH_HZ,
    TILE_ROW_COUNT,
  ];
  return (
    <Svg
      width="100%"
      height={TILE_HEIGHT}
      viewBox={viewBox.join(' ')}
      preserveAspectRatio="none"
    >
      {SHADE_COLORS.map((color, shade) => (
        <ShadePath
          key={color}
          d={tile.paths[shade]}
          stroke={color}
          fill="none"
        />
      ))}
    </Svg>
  );
});

const ShadePath = memo(Path);
