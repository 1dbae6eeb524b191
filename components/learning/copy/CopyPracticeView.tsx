import { useFocusEffect } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ButtonRow } from '@/components/learning/ButtonRow';
import { PlayButton } from '@/components/learning/PlayButton';
import { PRACTICE_KIND_OPTIONS } from '@/components/learning/practiceKindOptions';
import { OptionsButton } from '@/components/learning/OptionsButton';
import { Screen } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { CardHeading } from '@/components/send/CardHeading';
import { TextField } from '@/components/TextField';
import { getOverallWpm } from '@/core/learning/learningSettings';
import type { Progress } from '@/core/learning/Progress';
import { useLearningSettings } from '@/hooks/learning/useLearningSettings';
import { usePlayer } from '@/hooks/learning/usePlayer';
import { useDiscardPrompt } from '@/hooks/logbook/useDiscardPrompt';
import { useStores } from '@/hooks/useStores';
import {
  createCopyPracticeStore,
  TEXT_SOUND_ID,
} from '@/store/learning/copyPracticeStore';

import { CopyPanel } from './CopyPanel';

/** Several times the longest text. */
const MAX_ANSWER_LENGTH = 100;

export function CopyPracticeView({ progress }: { progress: Progress }) {
  const stores = useStores();
  const player = usePlayer();
  const [settings] = useLearningSettings();
  const [practice] = useState(() =>
    createCopyPracticeStore(stores, player, progress),
  );
  const exercise = useStore(practice);
  const { playedText, answer, isRevealed } = exercise;
  const hasAnswer = answer.trim() !== '';
  const isPlaying = useStore(player, (state) => state.soundId !== null);
  const fieldRef = useRef<TextInput>(null);
  const needsKeyboard = isPlaying && !isRevealed && !exercise.isListeningOnly;
  useEffect(() => {
    if (needsKeyboard) {
      fieldRef.current?.focus();
    }
  }, [needsKeyboard]);
  useFocusEffect(exercise.open);
  useDiscardPrompt(hasAnswer && !isRevealed);

  const footer = (
    <ButtonRow>
      <PlayButton
        player={player}
        soundId={TEXT_SOUND_ID}
        label={playedText ? 'Replay' : 'Play'}
        variant={playedText ? 'outline' : 'solid'}
        onPress={exercise.play}
      />
      {isRevealed ? (
        <Button
          label="Next"
          icon="play-skip-forward-outline"
          onPress={exercise.playNextText}
        />
      ) : (
        <Button
          label={hasAnswer ? 'Check' : 'Reveal'}
          icon={hasAnswer ? 'checkmark-outline' : 'eye-outline'}
          variant={playedText ? 'solid' : 'outline'}
          isDisabled={!playedText}
          onPress={exercise.reveal}
        />
      )}
    </ButtonRow>
  );

  return (
    <Screen
      title="Copy practice"
      isScrollable
      actions={<OptionsButton />}
      footer={footer}
    >
      <SegmentedControl
        label="Practice text"
        options={PRACTICE_KIND_OPTIONS}
        value={exercise.kind}
        onChange={exercise.selectKind}
      />
      <Card glow="accent">
        <CardHeading
          title={isRevealed ? 'Played' : 'Your copy'}
          readout={`${getOverallWpm(settings)} WPM`}
        />
        {!isRevealed && (
          <TextField
            label="Your copy"
            isLabelHidden
            isCode
            ref={fieldRef}
            placeholder="Type what you hear"
            maxLength={MAX_ANSWER_LENGTH}
            returnKeyType="done"
            value={answer}
            onChangeText={exercise.setAnswer}
            onSubmitEditing={exercise.reveal}
          />
        )}
        <CopyPanel practice={practice} player={player} />
      </Card>
      {progress.bestPercents.size === 0 && settings.usesLearnedSymbolsOnly && (
        <AppText variant="caption" color="textMuted">
          New to Morse? These use every character. Finish lesson 1, and they
          follow what you have learned.
        </AppText>
      )}
      {exercise.hasUnlearnedSymbols && (
        <Banner
          kind="info"
          title="These use characters from later lessons"
          message="Groups use only the ones that you have learned."
        />
      )}
    </Screen>
  );
}
