import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/AppText';
import { listDurations } from '@/core/learning/keying/marks';
import { convertWpmToDitMs } from '@/core/morse/timing';
import { useLearningSettings } from '@/hooks/learning/useLearningSettings';
import type { AttemptStore } from '@/store/learning/attemptStore';
import { MAX_CHROME_FONT_SCALE, spacing } from '@/theme/tokens';

import { MarkTrack } from './MarkTrack';

/** More than the widest phone shows. */
const MAX_MARK_COUNT = 30;

/** The newest marks, which run off to the left like paper tape. */
export function LiveMarks({ attempt }: { attempt: AttemptStore }) {
  const marks = useStore(attempt, (state) => state.marks);
  const hasReview = useStore(attempt, (state) => state.review !== null);
  const [{ keyerWpm }] = useLearningSettings();
  const lengths = listDurations(marks.slice(-MAX_MARK_COUNT)).map(
    (durationMs) => durationMs / convertWpmToDitMs(keyerWpm),
  );

  return (
    <View style={styles.tape}>
      {marks.length > 0 ? (
        <MarkTrack lengths={lengths} color="gold" />
      ) : (
        <AppText
          variant="caption"
          color="textMuted"
          maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
          style={styles.status}
        >
          {hasReview
            ? 'Key again when you like'
            : 'Waiting for your first mark'}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tape: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    height: spacing.xl,
    overflow: 'hidden',
  },
  status: { flex: 1, textAlign: 'center' },
});
