import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { useDecoder } from '@/hooks/decode/useDecoder';
import { useStores } from '@/hooks/useStores';
import { isShowingSample } from '@/store/decoder/decoderState';
import { colors, spacing } from '@/theme/tokens';

/** Follows the text of the sample once it has ended. */
export function SampleNextSteps() {
  const navigation = useNavigation();
  const { decoder, recordings } = useStores();
  const hasSampleEnded = useDecoder(
    (state) => isShowingSample(state) && state.status === 'idle',
  );
  if (!hasSampleEnded) {
    return null;
  }
  const steps = [
    { label: 'Listen', onPress: decoder.getState().start },
    { label: 'Open a file', onPress: recordings.getState().pickAndImportFile },
    {
      label: 'Learn',
      onPress: () => navigation.navigate('Tabs', { screen: 'Learn' }),
    },
  ];
  return (
    <View style={styles.container}>
      <AppText variant="caption" color="textSecondary">
        Tap{' '}
        <AppText variant="caption" color="accent">
          Plain words
        </AppText>{' '}
        above a line to see what it says. What next?
      </AppText>
      <View style={styles.steps}>
        {steps.map((step) => (
          <Button
            key={step.label}
            {...step}
            variant="outline"
            size="small"
            style={styles.step}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    gap: spacing.sm,
    marginTop: spacing.sm,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  steps: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  // One row at 320 pt leaves the last over in view.
  step: { flexGrow: 1, paddingHorizontal: spacing.xs },
});
