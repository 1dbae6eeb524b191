import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line } from 'react-native-svg';

import { AppText } from '@/components/AppText';
import { CardHeading } from '@/components/send/CardHeading';
import {
  colors,
  MAX_CHROME_FONT_SCALE,
  spacing,
  type ColorName,
} from '@/theme/tokens';

const PLOT_HEIGHT = 88;
const AXIS_WIDTH = 52;
/** In percent of the plot, so that a point on its edge is drawn whole. */
const INSET = { x: 2, y: 8 };
/** With more points than this, the line alone is clearer. */
const MAX_DOT_COUNT = 40;

interface LineChartProps {
  title: string;
  color: ColorName;
  /** Oldest first. Nothing is drawn if all are null. */
  values: (number | null)[];
  /** The axis runs between multiples of this. */
  axisStep: number;
  /** Drawn as a dashed line. */
  target?: number;
  formatValue: (value: number) => string;
}

export function LineChart({
  title,
  color,
  values,
  axisStep,
  target,
  formatValue,
}: LineChartProps) {
  const numbers = values.filter((value) => value !== null);
  if (numbers.length === 0) {
    return null;
  }
  const highest = Math.max(...numbers, target ?? axisStep);
  const lowest = Math.min(...numbers, target ?? Infinity);
  const max = axisStep * Math.ceil(highest / axisStep);
  const min = Math.min(
    max - axisStep,
    axisStep * Math.floor(lowest / axisStep),
  );
  const getX = (index: number) =>
    formatPosition(
      values.length === 1 ? 0.5 : index / (values.length - 1),
      INSET.x,
    );
  const getY = (value: number) =>
    formatPosition((max - value) / (max - min), INSET.y);
  const points = values.flatMap((value, index) =>
    value === null ? [] : { x: getX(index), y: getY(value) },
  );
  const [first, last] = [numbers[0], numbers[numbers.length - 1]].map(
    formatValue,
  );

  return (
    <View
      accessible
      role="img"
      aria-label={`${title} chart: from ${first} to ${last}`}
      style={styles.chart}
    >
      <CardHeading title={title} readout={last} color={color} />
      <View style={styles.row}>
        <View style={styles.axis}>
          {[max, min].map((value) => (
            <AppText
              key={value}
              variant="footnote"
              color="textMuted"
              maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
            >
              {formatValue(value)}
            </AppText>
          ))}
        </View>
        <View style={styles.plot}>
          <Svg width="100%" height={PLOT_HEIGHT}>
            <Rule y={getY(max)} />
            <Rule y={getY(min)} />
            {target !== undefined && <Rule y={getY(target)} isTarget />}
            <Series points={points} color={colors[color]} />
          </Svg>
        </View>
      </View>
    </View>
  );
}

function Rule({ y, isTarget = false }: { y: string; isTarget?: boolean }) {
  return (
    <Line
      x1="0"
      x2="100%"
      y1={y}
      y2={y}
      stroke={isTarget ? colors.textMuted : colors.border}
      strokeDasharray={isTarget ? [2, 4] : undefined}
    />
  );
}

interface SeriesProps {
  /** In percentages, which need no layout pass but which a Path cannot take. */
  points: { x: string; y: string }[];
  color: string;
}

function Series({ points, color }: SeriesProps) {
  const dots = points.length <= MAX_DOT_COUNT ? points : points.slice(-1);
  return (
    <G fill={color} stroke={color} strokeWidth={2} strokeLinecap="round">
      {points.slice(1).map(({ x, y }, index) => (
        <Line key={x} x1={points[index].x} y1={points[index].y} x2={x} y2={y} />
      ))}
      {dots.map(({ x, y }) => (
        <Circle key={x} cx={x} cy={y} r={2} />
      ))}
    </G>
  );
}

function formatPosition(fraction: number, insetPercent: number): string {
  return `${(insetPercent + fraction * (100 - 2 * insetPercent)).toFixed(2)}%`;
}

const styles = StyleSheet.create({
  chart: { gap: spacing.xs },
  row: { flexDirection: 'row' },
  axis: { justifyContent: 'space-between', minWidth: AXIS_WIDTH },
  plot: { flex: 1 },
});
