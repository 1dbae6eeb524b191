import { useNavigation } from '@react-navigation/native';
import { use } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Touchable } from '@/components/Touchable';
import { AlphabetContext } from '@/components/transcript/AlphabetContext';
import { getShownText } from '@/core/plainWords/presentWord';
import {
  formatElapsedTime,
  formatSessionTitle,
  formatStartDate,
  formatStartTime,
} from '@/core/recordings/formatSession';
import type { SessionSummary } from '@/core/recordings/Session';
import { parseTranscript } from '@/core/transcript/text';
import { useStores } from '@/hooks/useStores';
import { spacing, TOUCH_TARGET_SIZE } from '@/theme/tokens';

import { AutocorrectBadge } from './AutocorrectBadge';
import { describeMissingText, describeOrigin } from './sessionLabels';

export function SessionRow({ session }: { session: SessionSummary }) {
  const navigation = useNavigation();
  const { recordings } = useStores();
  const alphabet = use(AlphabetContext);
  const title = formatSessionTitle(session);
  const date = formatStartDate(session.startedAt);
  const time = formatStartTime(session.startedAt);
  return (
    <View style={styles.row}>
      <Touchable
        accessibilityHint="Opens the session"
        onPress={() =>
          navigation.navigate('SessionDetail', { sessionId: session.id })
        }
      >
        <Card>
          <View>
            <View style={styles.heading}>
              <AppText variant="label" numberOfLines={2} style={styles.title}>
                {title}
              </AppText>
              <AppText variant="mono" color="accent">
                {formatElapsedTime(session.durationMs)}
              </AppText>
            </View>
            <AppText variant="caption" color="textMuted" numberOfLines={2}>
              {describeOrigin(session)}
            </AppText>
          </View>
          {session.preview ? (
            <AppText
              variant="monoCaption"
              color="textSecondary"
              numberOfLines={2}
            >
              {getShownText(parseTranscript(session.preview), alphabet)}
            </AppText>
          ) : (
            <AppText variant="caption" color="textMuted">
              {describeMissingText(session)}
            </AppText>
          )}
          <View style={styles.status}>
            {session.audioUri === null ? (
              <Badge label="No audio saved" color="warning" />
            ) : (
              <AutocorrectBadge session={session} />
            )}
          </View>
        </Card>
      </Touchable>
      <View style={styles.deleteButton}>
        <IconButton
          icon="trash-outline"
          color="textMuted"
          label={`Delete recording of ${date}, ${time}`}
          onPress={() => recordings.getState().deleteSession(session.id)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { marginBottom: spacing.md },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: spacing.md,
  },
  title: { flex: 1 },
  status: {
    alignItems: 'flex-start',
    paddingRight: TOUCH_TARGET_SIZE - spacing.sm,
  },
  deleteButton: { position: 'absolute', right: spacing.xs, bottom: spacing.sm },
});
