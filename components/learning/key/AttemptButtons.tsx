import { useStore } from 'zustand';

import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/learning/ButtonRow';
import { PlayButton } from '@/components/learning/PlayButton';
import {
  IDEAL_SOUND_ID,
  type AttemptStore,
} from '@/store/learning/attemptStore';
import type { PlayerStore } from '@/store/learning/playerStore';

const APPEARANCE = { variant: 'outline', size: 'small' } as const;

interface AttemptButtonsProps {
  attempt: AttemptStore;
  player: PlayerStore;
}

export function AttemptButtons({ attempt, player }: AttemptButtonsProps) {
  const isKeying = useStore(attempt, (state) => state.marks.length > 0);
  const hasReview = useStore(attempt, (state) => state.review !== null);
  const hasPrompt = useStore(attempt, (state) => state.prompt !== null);
  const { discard, finish, playIdeal, renewPrompt } = attempt.getState();

  if (isKeying) {
    return (
      <ButtonRow>
        <Button {...APPEARANCE} label="Start over" onPress={discard} />
        <Button {...APPEARANCE} label="Done" onPress={finish} />
      </ButtonRow>
    );
  }
  return (
    <ButtonRow>
      {hasReview && (
        <Button {...APPEARANCE} label="Try again" onPress={discard} />
      )}
      {hasPrompt && !hasReview && (
        <PlayButton
          {...APPEARANCE}
          player={player}
          soundId={IDEAL_SOUND_ID}
          label="Hear it"
          onPress={playIdeal}
        />
      )}
      {hasPrompt && (
        <Button {...APPEARANCE} label="New text" onPress={renewPrompt} />
      )}
    </ButtonRow>
  );
}
