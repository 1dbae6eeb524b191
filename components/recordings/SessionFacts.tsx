import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import type { SessionView } from '@/core/recordings/createSessionView';
import type { Alphabet } from '@/core/settings/settings';
import type { SessionDetail } from '@/services/recordings/loadSessionDetail';
import { spacing } from '@/theme/tokens';

import { AlphabetButton } from './AlphabetButton';
import { AudioStatusBanner } from './AudioStatusBanner';
import { RenameSheet } from './RenameSheet';
import { SessionCallsigns } from './SessionCallsigns';
import { describeOrigin } from './sessionLabels';

interface SessionFactsProps {
  detail: SessionDetail;
  view: SessionView;
  onAlphabetChange: (alphabet: Alphabet) => void;
}

/** When and how a session was recorded, and who was heard. */
export function SessionFacts({
  detail,
  view,
  onAlphabetChange,
}: SessionFactsProps) {
  const { session, transcript, audioStatus } = detail;
  const [isRenaming, setIsRenaming] = useState(false);
  // The mean of several stations describes none of them.
  const hasOneSignal = session.avgWpm > 0 && transcript.stations.length <= 1;
  return (
    <View style={styles.facts}>
      <View style={styles.summary}>
        <AppText variant="footnote" color="textMuted" style={styles.text}>
          {describeOrigin(session)}
          {hasOneSignal && `\n${session.avgWpm} WPM · ${session.toneHz} Hz`}
        </AppText>
        {view.rows.length > 0 && <AlphabetButton onChange={onAlphabetChange} />}
        <IconButton
          icon="pencil-outline"
          label="Rename recording"
          onPress={() => setIsRenaming(true)}
        />
      </View>
      <AudioStatusBanner session={session} audioStatus={audioStatus} />
      <SessionCallsigns detail={detail} view={view} />
      <RenameSheet
        session={session}
        isOpen={isRenaming}
        onClose={() => setIsRenaming(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  facts: {
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.sm,
  },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -spacing.sm,
  },
  text: { flex: 1, paddingVertical: spacing.sm },
});
