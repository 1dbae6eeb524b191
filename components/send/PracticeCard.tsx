import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import {
  SegmentedControl,
  type SegmentOption,
} from '@/components/SegmentedControl';
import type { PracticeKind } from '@/core/morse/practiceText';
import type { Practice } from '@/hooks/send/usePractice';
import { useTransmission } from '@/hooks/send/useTransmission';
import { colors, radii, spacing } from '@/theme/tokens';

import { MorsePreview } from './MorsePreview';

/** Three lines of text, so that revealing it moves no button. */
const PANEL_MIN_HEIGHT = 108;

const KIND_OPTIONS: SegmentOption<PracticeKind>[] = [
  { value: 'words', label: 'Words' },
  { value: 'callsigns', label: 'Call signs' },
  { value: 'groups', label: 'Groups' },
];

export function PracticeCard({ practice }: { practice: Practice }) {
  const { kind, text, isRevealed, startExercise, toggleRevealed } = practice;
  const isPlaying = useTransmission()?.kind === 'practice';

  return (
    <Card glow={isPlaying ? 'gold' : 'accent'}>
      <SegmentedControl
        label="Practice text"
        options={KIND_OPTIONS}
        value={kind}
        onChange={startExercise}
        isDisabled={isPlaying}
      />
      <View style={styles.panel}>
        {isRevealed ? (
          <AppText variant="callsign" style={styles.panelText}>
            {text}
          </AppText>
        ) : (
          <>
            <Icon
              name="ear-outline"
              color={isPlaying ? 'gold' : 'accent'}
              size="lg"
            />
            <AppText
              variant="caption"
              color="textSecondary"
              style={styles.panelText}
            >
              Play the hidden text and write down what you hear. Then reveal it
              to check.
            </AppText>
          </>
        )}
      </View>
      <View style={styles.buttons}>
        <Button
          label={isRevealed ? 'Hide' : 'Reveal'}
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          variant="outline"
          size="small"
          onPress={toggleRevealed}
          style={styles.button}
        />
        <Button
          label="New text"
          icon="shuffle-outline"
          variant="outline"
          size="small"
          isDisabled={isPlaying}
          onPress={() => startExercise(kind)}
          style={styles.button}
        />
      </View>
      {isRevealed && <MorsePreview kind="practice" text={text} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: PANEL_MIN_HEIGHT,
    padding: spacing.md,
    backgroundColor: colors.recessed,
    borderRadius: radii.md,
  },
  panelText: { textAlign: 'center' },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
