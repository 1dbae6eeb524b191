// The transcript is virtualised, so its panel is drawn in parts: a top in the
// list's header, the sides in each row, and a bottom in its footer.
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import type { SessionDetail } from '@/services/recordings/loadSessionDetail';
import { colors, radii, spacing } from '@/theme/tokens';

import { ComparisonColumns, useHasTwoColumns } from './ComparisonColumns';

const LABELS = {
  transcript: { children: 'Transcript', color: 'textMuted' },
  original: { children: 'Original', color: 'textMuted' },
  corrected: { children: 'Corrected', color: 'success' },
} as const;

export function TranscriptLabel({ kind }: { kind: keyof typeof LABELS }) {
  return <AppText role="heading" variant="overline" {...LABELS[kind]} />;
}

export function TranscriptPanelTop({
  hasCorrection,
}: {
  hasCorrection: boolean;
}) {
  const hasTwoColumns = useHasTwoColumns();
  return (
    <View style={[panelStyles.row, panelStyles.top]}>
      {hasCorrection && hasTwoColumns ? (
        <ComparisonColumns
          original={<TranscriptLabel kind="original" />}
          corrected={<TranscriptLabel kind="corrected" />}
        />
      ) : (
        <TranscriptLabel kind="transcript" />
      )}
    </View>
  );
}

export function TranscriptPanelBottom({ detail }: { detail: SessionDetail }) {
  const note = describeTranscript(detail);
  return (
    <View style={[panelStyles.row, panelStyles.bottom]}>
      {note && (
        <AppText variant="caption" color="textMuted">
          {note}
        </AppText>
      )}
    </View>
  );
}

function describeTranscript({
  words,
  rows,
  correction,
  audioStatus,
}: SessionDetail): string | null {
  const hasAudio = audioStatus === 'available';
  if (rows.length === 0 && correction) {
    return 'Autocorrect found no Morse in this recording.';
  }
  if (rows.length === 0) {
    return hasAudio
      ? 'This session has no text. Autocorrect may find some in the audio.'
      : 'This session has no text.';
  }
  if (correction?.changedWords.size === 0) {
    return 'Autocorrect found nothing to change.';
  }
  return hasAudio && words.length > 0 ? 'Tap a word to play from there.' : null;
}

export const panelStyles = StyleSheet.create({
  row: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    backgroundColor: colors.recessed,
    borderColor: colors.border,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  top: {
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
    borderTopWidth: 1,
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
  },
  bottom: {
    marginBottom: spacing.md,
    paddingBottom: spacing.lg,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.lg,
    borderBottomRightRadius: radii.lg,
  },
});
