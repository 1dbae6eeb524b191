import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { ProgressBar } from '@/components/ProgressBar';
import { useSetting } from '@/hooks/useSetting';
import { useStores } from '@/hooks/useStores';
import type { Transmission } from '@/store/senderStore';
import { spacing } from '@/theme/tokens';

import { CardHeading } from './CardHeading';

/** How much has been sent, or the countdown to the next repetition. */
export function TransmissionProgress({
  transmission,
}: {
  transmission: Transmission;
}) {
  const { sender } = useStores();
  const [repeatIntervalS] = useSetting('repeatIntervalS');
  const countdownS = useStore(sender, (state) => state.countdownS);
  const sentPercent = useStore(sender, ({ playedMs }) =>
    Math.min(
      100,
      Math.round((100 * playedMs) / transmission.keying.durationMs),
    ),
  );

  return (
    <View style={styles.progress}>
      {countdownS === null ? (
        <>
          <CardHeading
            title={transmission.kind === 'testTone' ? 'Test tone' : 'Sending'}
            readout={`${sentPercent} %`}
            color="gold"
          />
          <ProgressBar label="Sent so far" fraction={sentPercent / 100} />
        </>
      ) : (
        <>
          <CardHeading
            title={countdownS > 0 ? 'Repeats in' : 'Frequency busy'}
            readout={countdownS > 0 ? `${countdownS} s` : ''}
            color="gold"
          />
          <ProgressBar
            label="Time until the next call"
            fraction={Math.min(1, countdownS / repeatIntervalS)}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.xs, paddingBottom: spacing.xs },
});
