import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { SPECTRUM_BIN_COUNT } from '@/core/dsp/spectrum';
import { getLayerPath, ROW_COUNT } from '@/core/waterfall/waterfall';
import { useDecoder } from '@/hooks/decode/useDecoder';
import { applyOpacity, colors } from '@/theme/tokens';

/** One for each of LAYER_THRESHOLDS, from noise to a strong signal. */
const LAYER_COLORS = [
  applyOpacity('accentDeep', 0.1),
  applyOpacity('accentDeep', 0.2),
  applyOpacity('accentDeep', 0.45),
  applyOpacity('accent', 0.35),
  applyOpacity('accent', 0.55),
  colors.accent,
];

/** The only component that renders with every audio buffer. */
export function WaterfallPlot() {
  const rows = useDecoder((state) => state.waterfallRows);
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${SPECTRUM_BIN_COUNT} ${ROW_COUNT}`}
      preserveAspectRatio="none"
      style={StyleSheet.absoluteFill}
    >
      {LAYER_COLORS.map((color, layerIndex) => (
        <Path
          key={color}
          d={getLayerPath(rows, layerIndex)}
          stroke={color}
          fill="none"
        />
      ))}
    </Svg>
  );
}
