import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Slider } from '@/components/Slider';
import { formatElapsedTime } from '@/core/recordings/formatSession';
import type { PlaybackStore } from '@/store/playbackStore';
import { MAX_CHROME_FONT_SCALE, colors, radii, spacing } from '@/theme/tokens';

/**
 * Without a step, the Android slider has only 128 positions. The count is
 * fixed because the slider allocates an array of all steps in each render.
 */
const SEEK_STEP_COUNT = 1000;

interface PlayerControlsProps {
  playback: PlaybackStore;
  durationMs: number;
}

/** `children` are drawn above the controls, out to the card's edges. */
export function PlayerCard({
  children,
  ...controlProps
}: PlayerControlsProps & { children: ReactNode }) {
  return (
    <Card glow="accent" style={styles.card}>
      <View style={styles.picture}>{children}</View>
      <PlayerControls {...controlProps} />
    </Card>
  );
}

function PlayerControls({ playback, durationMs }: PlayerControlsProps) {
  const { isPlaying, positionMs, play, pause, seekTo } = useStore(playback);
  // While the thumb is held, playback must not move it.
  const [drag, setDrag] = useState<{
    startMs: number;
    currentMs: number;
  } | null>(null);
  const positionText = formatElapsedTime(drag?.currentMs ?? positionMs);
  const durationText = formatElapsedTime(durationMs);

  return (
    <View style={styles.controls}>
      <IconButton
        variant="solid"
        icon={isPlaying ? 'pause' : 'play'}
        label={isPlaying ? 'Pause' : 'Play'}
        onPress={isPlaying ? pause : play}
      />
      <View style={styles.seekBar}>
        <Slider
          label="Playback position"
          valueText={`${positionText} of ${durationText}`}
          range={{
            min: 0,
            max: durationMs,
            step: Math.ceil(durationMs / SEEK_STEP_COUNT),
          }}
          value={drag?.startMs ?? positionMs}
          onSlidingStart={() =>
            setDrag({ startMs: positionMs, currentMs: positionMs })
          }
          // A screen reader changes the value without a drag.
          onValueChange={(currentMs) =>
            drag
              ? setDrag((latest) => latest && { ...latest, currentMs })
              : seekTo(currentMs)
          }
          onSlidingComplete={(targetMs) => {
            seekTo(targetMs);
            setDrag(null);
          }}
        />
      </View>
      <View style={styles.times}>
        <AppText
          variant="monoCaption"
          color="accent"
          maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
        >
          {positionText}
        </AppText>
        <AppText
          variant="monoCaption"
          color="textMuted"
          maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
        >
          {durationText}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: 0,
    padding: 0,
    marginHorizontal: spacing.lg,
    marginTop: spacing.xs,
    marginBottom: spacing.sm,
  },
  picture: {
    overflow: 'hidden',
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  seekBar: { flex: 1 },
  times: { alignItems: 'flex-end' },
});
