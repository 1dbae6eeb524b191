import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { AppText } from '@/components/AppText';
import { getPercent, isPassing, type Score } from '@/core/learning/course';
import { colors, MAX_CHROME_FONT_SCALE } from '@/theme/tokens';

const DIAMETER = 176;
const STROKE_WIDTH = 14;
const CENTER = DIAMETER / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = {
  cx: CENTER,
  cy: CENTER,
  r: RADIUS,
  fill: 'none',
  strokeWidth: STROKE_WIDTH,
};

export function ScoreRing({ score }: { score: Score }) {
  const percent = getPercent(score);
  const color = isPassing(percent) ? 'gold' : 'accent';
  return (
    <View accessible style={styles.ring}>
      <Svg width={DIAMETER} height={DIAMETER} style={styles.arc}>
        <Circle {...CIRCLE_PROPS} stroke={colors.border} />
        <Circle
          {...CIRCLE_PROPS}
          stroke={colors[color]}
          strokeLinecap="round"
          strokeDasharray={[(CIRCUMFERENCE * percent) / 100, CIRCUMFERENCE]}
        />
      </Svg>
      <AppText
        variant="display"
        color={color}
        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
      >
        {percent} %
      </AppText>
      <AppText
        variant="caption"
        color="textMuted"
        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
      >
        {score.correctCount} of {score.totalCount} right
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: DIAMETER,
    height: DIAMETER,
  },
  // The arc starts at the top.
  arc: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
