import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { POINTS_PER_MS } from '@/core/spectrogram/plotScale';
import type { PlaybackStore } from '@/store/playbackStore';
import { colors } from '@/theme/tokens';

/** A larger step between two reported positions is a seek, and is not animated. */
const MAX_PLAYBACK_STEP_MS = 500;

export function Playhead({ playback }: { playback: PlaybackStore }) {
  const x = useSharedValue(playback.getState().positionMs * POINTS_PER_MS);
  useEffect(
    () =>
      playback.subscribe(({ positionMs }, previousState) => {
        const stepMs = positionMs - previousState.positionMs;
        const duration =
          stepMs > 0 && stepMs <= MAX_PLAYBACK_STEP_MS ? stepMs : 0;
        x.set(
          withTiming(positionMs * POINTS_PER_MS, {
            duration,
            easing: Easing.linear,
          }),
        );
      }),
    [playback, x],
  );
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: x.get() }],
  }));
  return <Animated.View style={[styles.playhead, positionStyle]} />;
}

const styles = StyleSheet.create({
  playhead: {
    position: 'absolute',
    left: -1,
    width: 2,
    height: '100%',
    backgroundColor: colors.gold,
  },
});
