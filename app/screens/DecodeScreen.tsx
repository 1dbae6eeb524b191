import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { CaptureFaultBanner } from '@/components/decode/CaptureFaultBanner';
import { DecodeControls } from '@/components/decode/DecodeControls';
import { SignalPanel } from '@/components/decode/SignalPanel';
import { StationBar } from '@/components/decode/StationBar';
import { TranscriptCard } from '@/components/decode/TranscriptCard';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { useDecoder } from '@/hooks/decode/useDecoder';
import { spacing } from '@/theme/tokens';

const HEADER_LINKS = [
  { route: 'Glossary', icon: 'school-outline' },
  { route: 'Recordings', icon: 'recording-outline' },
  { route: 'Settings', icon: 'settings-outline' },
] as const;

export function DecodeScreen() {
  const navigation = useNavigation();
  const fault = useDecoder((state) => state.fault);
  return (
    <Screen
      title="Decode"
      actions={HEADER_LINKS.map(({ route, icon }) => (
        <IconButton
          key={route}
          icon={icon}
          label={route}
          onPress={() => navigation.navigate(route)}
        />
      ))}
      footer={<DecodeControls />}
    >
      <View style={styles.content}>
        {fault ? <CaptureFaultBanner fault={fault} /> : <SignalPanel />}
        <TranscriptCard />
        <StationBar />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: spacing.md, paddingHorizontal: spacing.lg },
});
