import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { Icon } from '@/components/Icon';
import { ButtonRow } from '@/components/learning/ButtonRow';
import { PlayButton } from '@/components/learning/PlayButton';
import { describeCopy, describeReview } from '@/core/learning/describeReview';
import type { AttemptReview } from '@/core/learning/reviewAttempt';
import {
  ATTEMPT_SOUND_ID,
  IDEAL_SOUND_ID,
  type AttemptStore,
} from '@/store/learning/attemptStore';
import type { PlayerStore } from '@/store/learning/playerStore';
import { spacing } from '@/theme/tokens';

import { FistReadouts } from './FistReadouts';
import { MarkComparison } from './MarkComparison';

interface AttemptReportProps {
  review: AttemptReview;
  attempt: AttemptStore;
  player: PlayerStore;
}

export function AttemptReport({ review, attempt, player }: AttemptReportProps) {
  const { copy, text, analysis } = review;
  const { isGood, finding, advice } = describeReview(review);
  return (
    <>
      <Card glow="accent">
        <View accessible style={styles.verdict}>
          <Icon
            name={isGood ? 'checkmark-circle-outline' : 'bulb-outline'}
            color={isGood ? 'success' : 'warning'}
            size="lg"
          />
          <View style={styles.verdictText}>
            <AppText variant="heading">{finding}</AppText>
            <AppText variant="caption" color="textSecondary">
              {advice}
            </AppText>
          </View>
        </View>
        <Divider />
        <View accessible aria-label={describeCopy(review)}>
          <AppText variant="overline" color="textMuted">
            A listener copies
          </AppText>
          <AppText variant={copy ? 'readout' : 'body'}>
            {copy || 'Nothing'}
          </AppText>
        </View>
      </Card>
      <Card>
        <ButtonRow>
          {analysis && (
            <PlayButton
              player={player}
              soundId={IDEAL_SOUND_ID}
              label="Ideal"
              size="small"
              onPress={attempt.getState().playIdeal}
            />
          )}
          <PlayButton
            player={player}
            soundId={ATTEMPT_SOUND_ID}
            label="Yours"
            color="gold"
            size="small"
            onPress={attempt.getState().playAttempt}
          />
        </ButtonRow>
        {analysis && (
          <>
            <AppText variant="overline" color="textMuted">
              Ideal marks, over yours
            </AppText>
            <MarkComparison text={text} analysis={analysis} />
          </>
        )}
      </Card>
      {analysis && (
        <Card>
          <FistReadouts analysis={analysis} />
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  verdict: { flexDirection: 'row', gap: spacing.md },
  verdictText: { flex: 1, gap: spacing.xs },
});
