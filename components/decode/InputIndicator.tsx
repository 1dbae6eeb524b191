import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Icon, type IconName } from '@/components/Icon';
import type { InputSource } from '@/core/settings/settings';
import { useDecoder } from '@/hooks/decode/useDecoder';
import { useHasLargeText } from '@/hooks/decode/useHasLargeText';
import { useSetting } from '@/hooks/useSetting';
import { useStores } from '@/hooks/useStores';
import { resolveInputSource } from '@/services/audio/resolveRoutes';
import { isDecoding } from '@/store/decoder/decoderState';
import { spacing } from '@/theme/tokens';

import { PanelText } from './PanelText';

const INPUTS: Record<
  InputSource | 'sample',
  { label: string; icon: IconName }
> = {
  mic: { label: 'Microphone', icon: 'mic-outline' },
  adapter: { label: 'Adapter', icon: 'hardware-chip-outline' },
  sample: { label: 'Sample', icon: 'musical-note-outline' },
};

/** The input that is really in use, or would be after Start. */
export function InputIndicator() {
  const [preferredSource] = useSetting('inputSource');
  const source = useStore(useStores().audioDevices, (devices) =>
    resolveInputSource(preferredSource, devices),
  );
  const isSample = useDecoder((state) => state.status === 'sample');
  const color = useDecoder(isDecoding) ? 'accent' : 'textMuted';
  const { label, icon } = INPUTS[isSample ? 'sample' : source];
  const isAbbreviated = useHasLargeText() && label === INPUTS.mic.label;
  return (
    <View accessible aria-label={`Input: ${label}`} style={styles.indicator}>
      <Icon name={icon} color={color} size="sm" />
      <PanelText variant="caption" color={color} style={styles.label}>
        {isAbbreviated ? 'Mic' : label}
      </PanelText>
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  label: { flexShrink: 1 },
});
