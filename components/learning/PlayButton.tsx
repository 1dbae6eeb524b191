import { useStore } from 'zustand';

import { Button, type ButtonProps } from '@/components/Button';
import type { PlayerStore } from '@/store/learning/playerStore';

interface PlayButtonProps extends ButtonProps {
  player: PlayerStore;
  /** Of the sound that `onPress` plays. */
  soundId: string;
}

/** Turns into Stop while its sound plays. */
export function PlayButton({
  player,
  soundId,
  ...buttonProps
}: PlayButtonProps) {
  const isPlaying = useStore(player, (state) => state.soundId === soundId);
  const stopProps = {
    label: 'Stop',
    icon: 'stop-outline',
    onPress: player.getState().stop,
  } as const;
  return (
    <Button
      variant="outline"
      icon="play-outline"
      {...buttonProps}
      {...(isPlaying && stopProps)}
    />
  );
}
