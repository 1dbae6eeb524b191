import { StyleSheet, View } from 'react-native';

import { PanelText } from '@/components/decode/PanelText';
import { Icon } from '@/components/Icon';
import { formatPause } from '@/core/transcript/labels';
import type { Pause } from '@/core/transcript/types';
import { colors, spacing } from '@/theme/tokens';

/** Marks where a phone call or a lost input left a gap in the transcript. */
export function PauseMarker({ pause }: { pause: Pause }) {
  return (
    <View style={styles.marker}>
      <View style={styles.rule} />
      <Icon name="pause-outline" color="warning" size="sm" />
      <PanelText color="warning">{formatPause(pause)}</PanelText>
      <View style={styles.rule} />
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
  },
  rule: { flex: 1, height: 1, backgroundColor: colors.borderStrong },
});
