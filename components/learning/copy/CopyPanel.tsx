import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { ProgressBar } from '@/components/ProgressBar';
import { spellText } from '@/core/learning/symbolNames';
import type { CopyPracticeStore } from '@/store/learning/copyPracticeStore';
import type { PlayerStore } from '@/store/learning/playerStore';
import { spacing } from '@/theme/tokens';

import { CopyComparison } from './CopyComparison';

interface CopyPanelProps {
  practice: CopyPracticeStore;
  player: PlayerStore;
}

/** Says what to do while the text is hidden, and then shows what was played. */
export function CopyPanel({ practice, player }: CopyPanelProps) {
  const { text, playedText, isRevealed, score } = useStore(practice);
  const isPlaying = useStore(player, (state) => state.soundId !== null);

  if (!isRevealed) {
    return (
      <>
        <ProgressBar
          label="Played so far"
          fraction={playedText.length / text.length}
        />
        <View style={styles.instruction}>
          <Icon
            name={isPlaying ? 'volume-high-outline' : 'ear-outline'}
            color={isPlaying ? 'accent' : 'textMuted'}
            size="lg"
          />
          <AppText variant="caption" color="textSecondary" style={styles.fill}>
            Check your copy for a score, or only listen and then reveal the
            text.
          </AppText>
        </View>
      </>
    );
  }
  return (
    <>
      {score ? (
        <CopyComparison score={score} />
      ) : (
        <AppText
          variant="readout"
          aria-label={spellText(playedText)}
          style={[styles.centered, styles.text]}
        >
          {playedText}
        </AppText>
      )}
      {playedText !== text && (
        <AppText variant="caption" color="textMuted" style={styles.centered}>
          The text was stopped early. This is the part that was played.
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  instruction: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
  centered: { textAlign: 'center' },
  text: { paddingVertical: spacing.xl },
});
