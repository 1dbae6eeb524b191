import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { isMarkIndex } from '@/core/learning/keying/intervalKinds';
import { colors, opacities, type ColorName } from '@/theme/tokens';

/** The width of an ideal dit, which makes it a circle. */
const UNIT_WIDTH = 7;
/** A hesitation or a stuck key is drawn no longer than this. */
const MAX_INTERVAL_UNITS = 12;

interface MarkTrackProps {
  /** Marks and gaps in turn, in dits. */
  lengths: readonly number[];
  color: ColorName;
}

/** Draws marks to scale, on a thin line that shows the length of each gap. */
export function MarkTrack({ lengths, color }: MarkTrackProps) {
  const y = UNIT_WIDTH / 2;
  let marksPath = '';
  let width = 0;
  for (const [index, length] of lengths.entries()) {
    const intervalWidth = UNIT_WIDTH * Math.min(length, MAX_INTERVAL_UNITS);
    if (isMarkIndex(index)) {
      marksPath += createPillPath(width, intervalWidth);
    }
    width += intervalWidth;
  }
  return (
    <Svg width={Math.ceil(width) + 1} height={UNIT_WIDTH} style={styles.track}>
      <Path
        d={`M0 ${y}H${width}`}
        stroke={colors.textMuted}
        opacity={opacities.outline}
      />
      <Path d={marksPath} fill={colors[color]} />
    </Svg>
  );
}

/** A mark that is shorter than a dit becomes a narrow ellipse. */
function createPillPath(x: number, width: number): string {
  const radiusX = Math.min(width, UNIT_WIDTH) / 2;
  const side = width - 2 * radiusX;
  const arc = `a${radiusX} ${UNIT_WIDTH / 2} 0 0 1 0`;
  return `M${x + radiusX} 0h${side}${arc} ${UNIT_WIDTH}h${-side}${arc} ${-UNIT_WIDTH}z`;
}

const styles = StyleSheet.create({
  track: { flexShrink: 0 },
});
