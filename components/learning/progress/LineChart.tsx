import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';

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
  /** Oldest first, and not empty. */
  values: number[];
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
  const lastIndex = values.length - 1;
  const lowest = Math.min(...values, target ?? Infinity);
  const highest = Math.max(...values, target ?? axisStep);
  const max = axisStep * Math.ceil(highest / axisStep);
  const min = Math.min(
    max - axisStep,
    axisStep * Math.floor(lowest / axisStep),
  );
  const getX = (index: number) =>
    formatPosition(lastIndex === 0 ? 0.5 : index / lastIndex, INSET.x);
  const getY = (value: number) =>
    formatPosition((max - value) / (max - min), INSET.y);
  const renderRule = (value: number, lineProps: object) => (
    <Line x1="0" x2="100%" y1={getY(value)} y2={getY(value)} {...lineProps} />
  );
  const [first, last] = [values[0], values[lastIndex]].map(formatValue);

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
            {renderRule(max, { stroke: colors.border })}
            {renderRule(min, { stroke: colors.border })}
            {target !== undefined &&
              renderRule(target, {
                stroke: colors.textMuted,
                strokeDasharray: [2, 4],
              })}
            {values.slice(1).map((value, index) => (
              <Line
                key={index}
                x1={getX(index)}
                y1={getY(values[index])}
                x2={getX(index + 1)}
                y2={getY(value)}
                stroke={colors[color]}
                strokeWidth={2}
                strokeLinecap="round"
              />
            ))}
            {values.length <= MAX_DOT_COUNT &&
              values.map((value, index) => (
                <Circle
                  key={index}
                  cx={getX(index)}
                  cy={getY(value)}
                  r={index === lastIndex ? 4 : 2.5}
                  fill={colors[color]}
                />
              ))}
          </Svg>
        </View>
      </View>
    </View>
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
