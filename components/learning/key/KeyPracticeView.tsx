import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { OptionsButton } from '@/components/learning/OptionsButton';
import { Screen } from '@/components/Screen';
import {
  SegmentedControl,
  type SegmentOption,
} from '@/components/SegmentedControl';
import type { KeyType } from '@/core/learning/learningSettings';
import type { Progress } from '@/core/learning/Progress';
import { useLearningSettings } from '@/hooks/learning/useLearningSettings';
import { usePlayer } from '@/hooks/learning/usePlayer';
import { useIsScreenReaderEnabled } from '@/hooks/useIsScreenReaderEnabled';
import { useStores } from '@/hooks/useStores';
import { createAttemptStore } from '@/store/learning/attemptStore';
import { spacing } from '@/theme/tokens';

import { AttemptButtons } from './AttemptButtons';
import { AttemptReport } from './AttemptReport';
import { StepButtons } from './StepButtons';
import { TextToSend } from './TextToSend';
import { TimedKey } from './TimedKey';

const KEY_TYPE_OPTIONS: SegmentOption<KeyType>[] = [
  { value: 'straight', label: 'Straight' },
  { value: 'paddles', label: 'Paddles' },
  { value: 'external', label: 'Own key' },
  { value: 'buttons', label: 'Buttons' },
];

export function KeyPracticeView({ progress }: { progress: Progress }) {
  const stores = useStores();
  const player = usePlayer();
  const [settings, updateSettings] = useLearningSettings();
  const [attempt] = useState(() =>
    createAttemptStore(stores, player, progress),
  );
  const review = useStore(attempt, (state) => state.review);
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  const keyType =
    settings.keyType ?? (isScreenReaderEnabled ? 'buttons' : 'straight');
  const offersButtons = isScreenReaderEnabled || keyType === 'buttons';

  const footer = (
    <>
      <AttemptButtons attempt={attempt} player={player} />
      {keyType === 'buttons' ? (
        <StepButtons attempt={attempt} />
      ) : (
        <TimedKey
          key={keyType}
          keyType={keyType}
          attempt={attempt}
          player={player}
        />
      )}
    </>
  );

  return (
    <Screen title="Key practice" actions={<OptionsButton />} footer={footer}>
      <ScrollView
        // A prompt and a report each start at their top.
        key={review ? 'report' : 'prompt'}
        contentContainerStyle={styles.content}
      >
        <SegmentedControl
          label="Type of key"
          options={KEY_TYPE_OPTIONS.filter(
            ({ value }) => value !== 'buttons' || offersButtons,
          )}
          value={keyType}
          onChange={(value) => updateSettings({ keyType: value })}
        />
        {review ? (
          <AttemptReport review={review} attempt={attempt} player={player} />
        ) : (
          <TextToSend attempt={attempt} />
        )}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
});
