import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useStore } from 'zustand';

import { Touchable } from '@/components/Touchable';
import type { PlayerStore } from '@/store/learning/playerStore';
import { spacing } from '@/theme/tokens';

import { getHighlightStyle, KEY_SURFACE } from './surfaceStyles';

interface SoundTileProps {
  player: PlayerStore;
  /** Is played by a press, unless `onPress` plays a sound with this ID. */
  text: string;
  /** Read by screen readers. */
  label: string;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A tile that plays its text, and is lit while it sounds. */
export function SoundTile({
  player,
  text,
  label,
  onPress = () => player.getState().playText(text),
  style,
  children,
}: SoundTileProps) {
  const isPlaying = useStore(player, (state) => state.soundId === text);
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.tile, isPlaying && getHighlightStyle('accent'), style]}
    >
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { ...KEY_SURFACE, gap: spacing.xs, padding: spacing.xs },
});
