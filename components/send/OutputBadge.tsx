import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import type { OutputRoute } from '@/core/settings/settings';
import { useStores } from '@/hooks/useStores';
import { resolveOutputRoute } from '@/services/audio/resolveRoutes';
import { MAX_CHROME_FONT_SCALE, spacing, type ColorName } from '@/theme/tokens';

const APPEARANCES: Record<
  OutputRoute | 'missing',
  { label: string; icon: IconName; color: ColorName }
> = {
  speaker: {
    label: 'Speaker',
    icon: 'volume-medium-outline',
    color: 'textSecondary',
  },
  adapter: { label: 'Adapter', icon: 'radio-outline', color: 'gold' },
  missing: { label: 'No adapter', icon: 'warning-outline', color: 'warning' },
};

/** Names the output that sound meant for `route` really reaches. */
export function OutputBadge({ route }: { route: OutputRoute }) {
  const devices = useStore(useStores().audioDevices);
  const isMissing = route === 'adapter' && !devices.hasAdapterOutput;
  const { label, icon, color } =
    APPEARANCES[isMissing ? 'missing' : resolveOutputRoute(devices)];

  return (
    <View
      accessible
      role="status"
      aria-label={`Output: ${label}`}
      style={styles.badge}
    >
      <Icon name={icon} color={color} />
      <AppText
        variant="caption"
        color={color}
        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
  },
});
