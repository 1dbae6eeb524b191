import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { ROW_DURATION_MS } from '@/core/waterfall/waterfall';
import { useSetting } from '@/hooks/useSetting';
import { useStores } from '@/hooks/useStores';
import { colors, radii, spacing } from '@/theme/tokens';

import { PanelText } from './PanelText';

const TIMING = { duration: ROW_DURATION_MS };

/** The level of the followed tone, with a marker where space turns to mark. */
export function LevelBar() {
  const { decoder } = useStores();
  const [isAutomatic] = useSetting('autoGain');
  const level = useSharedValue(0);
  const threshold = useSharedValue(decoder.getState().signal.threshold);

  // Shared values move the bar on the UI thread, without a React render.
  useEffect(
    () =>
      decoder.subscribe(({ signal }, previous) => {
        if (signal !== previous.signal) {
          level.set(withTiming(signal.level, TIMING));
          threshold.set(withTiming(signal.threshold, TIMING));
        }
      }),
    [decoder, level, threshold],
  );
  const fillStyle = useAnimatedStyle(() => ({
    width: `${100 * level.get()}%`,
  }));
  const markerStyle = useAnimatedStyle(() => ({
    left: `${100 * threshold.get()}%`,
  }));

  return (
    <View
      accessible
      role="img"
      aria-label={`Signal level and ${isAutomatic ? 'threshold' : 'manual threshold'}`}
      style={styles.row}
    >
      <PanelText color={isAutomatic ? 'textMuted' : 'warning'}>
        {isAutomatic ? 'Level' : 'Manual gain'}
      </PanelText>
      <View style={styles.track}>
        <Animated.View style={[styles.fill, fillStyle]} />
        <Animated.View style={[styles.marker, markerStyle]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  track: {
    flex: 1,
    height: spacing.xs,
    backgroundColor: colors.borderStrong,
    borderRadius: radii.pill,
  },
  fill: {
    height: '100%',
    // An animation can overshoot after a late frame.
    maxWidth: '100%',
    backgroundColor: colors.accent,
    borderRadius: radii.pill,
  },
  marker: {
    position: 'absolute',
    top: -spacing.xs,
    bottom: -spacing.xs,
    width: 2,
    marginLeft: -1,
    backgroundColor: colors.textPrimary,
    borderRadius: radii.pill,
  },
});
