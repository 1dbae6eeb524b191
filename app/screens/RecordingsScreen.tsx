import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Banner } from '@/components/Banner';
import { ImportControl } from '@/components/recordings/ImportControl';
import { SessionList } from '@/components/recordings/SessionList';
import { Screen } from '@/components/Screen';
import { useStores } from '@/hooks/useStores';
import { spacing } from '@/theme/tokens';

export function RecordingsScreen() {
  const isSessionOpen = useStore(
    useStores().decoder,
    (state) => state.sessionId !== null,
  );
  return (
    <Screen title="Recordings" footer={<ImportControl />}>
      {isSessionOpen && (
        <View style={styles.banner}>
          <Banner
            kind="info"
            title="The current session is listed when you stop"
          />
        </View>
      )}
      <SessionList />
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
