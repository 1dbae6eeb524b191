import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import type { SessionView } from '@/core/recordings/createSessionView';
import { NO_TEXT_EXPLANATIONS } from '@/core/transcript/noTextReason';
import type { SessionDetail } from '@/services/recordings/loadSessionDetail';
import { spacing } from '@/theme/tokens';

interface TranscriptNoteProps {
  detail: SessionDetail;
  view: SessionView;
}

/** Ends the transcript with what to do next, or with why it is empty. */
export function TranscriptNote({ detail, view }: TranscriptNoteProps) {
  const { session, transcript } = detail;
  const hasReceivedText =
    transcript.stations.length > 0 ||
    view.bestWords.some((word) => word.direction === 'rx');
  const explanation =
    session.noTextReason && NO_TEXT_EXPLANATIONS[session.noTextReason];
  const advice = getAdvice(detail, view, hasReceivedText);
  return (
    <View style={styles.note}>
      {!hasReceivedText && (
        <>
          <AppText variant="overline" color="warning">
            Nothing decoded
          </AppText>
          <AppText variant="heading">
            {explanation?.title ?? 'No Morse was found'}
          </AppText>
          {explanation && (
            <AppText color="textSecondary">{explanation.message}</AppText>
          )}
        </>
      )}
      {advice && (
        <AppText variant="caption" color="textMuted">
          {advice}
        </AppText>
      )}
    </View>
  );
}

function getAdvice(
  { audioStatus }: SessionDetail,
  { rows, correction }: SessionView,
  hasReceivedText: boolean,
): string | null {
  if (hasReceivedText && rows.length === 0) {
    return 'Choose a station under Stations.';
  }
  if (correction?.changedWords.size === 0) {
    return hasReceivedText
      ? 'Autocorrect found nothing to change.'
      : 'Autocorrect found no Morse in this recording.';
  }
  if (audioStatus !== 'available') {
    return null;
  }
  return hasReceivedText
    ? 'Tap a word to play from there.'
    : 'If you can hear Morse in it, try Autocorrect.';
}

const styles = StyleSheet.create({
  note: { gap: spacing.sm, padding: spacing.md },
});
