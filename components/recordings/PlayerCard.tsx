import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Slider } from '@/components/Slider';
import { formatElapsedTime } from '@/core/recordings/formatSession';
import type { PlaybackStore } from '@/store/playbackStore';
import { MAX_CHROME_FONT_SCALE, spacing } from '@/theme/tokens';

/**
 * Without a step, the Android slider has only 128 positions. The count is
 * fixed because the slider allocates an array of all steps in each render.
 */
const SEEK_STEP_COUNT = 1000;

interface PlayerCardProps {
  playback: PlaybackStore;
  durationMs: number;
}

export function PlayerCard({ playback, durationMs }: PlayerCardProps) {
  const { isPlaying, positionMs, play, pause, seekTo } = useStore(playback);
  // While the thumb is held, playback must not move it.
  const [drag, setDrag] = useState<{
    startMs: number;
    currentMs: number;
  } | null>(null);
  const positionText = formatElapsedTime(drag?.currentMs ?? positionMs);
  const durationText = formatElapsedTime(durationMs);

  return (
    <Card glow="accent" style={styles.card}>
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
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.lg,
    marginTop: spacing.xs,
    marginBottom: spacing.md,
    paddingVertical: spacing.md,
  },
  seekBar: { flex: 1 },
  times: { alignItems: 'flex-end' },
});
