import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { formatStartTime } from '@/core/recordings/formatSession';
import type { SessionSummary } from '@/core/recordings/Session';
import { spacing } from '@/theme/tokens';

import { describeSource } from './sessionLabels';

export function SessionFacts({ session }: { session: SessionSummary }) {
  return (
    <View style={styles.facts}>
      <Badge label={formatStartTime(session.startedAt)} />
      {session.avgWpm > 0 && (
        <>
          <Badge label={`${session.avgWpm} WPM`} />
          <Badge label={`${session.toneHz} Hz`} />
        </>
      )}
      <Badge label={describeSource(session)} />
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
