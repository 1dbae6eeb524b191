import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ProgressBar } from '@/components/ProgressBar';
import { useStores } from '@/hooks/useStores';
import type { TransferKind } from '@/store/logbook/logbookState';
import { spacing } from '@/theme/tokens';

const TRANSFER_LABELS: Record<TransferKind, string> = {
  import: 'Importing',
  export: 'Exporting',
};

/** Export and Add, or the progress of a running import or export. */
export function LogbookFooter({ hasContacts }: { hasContacts: boolean }) {
  const navigation = useNavigation();
  const { logbook } = useStores();
  const transfer = useStore(logbook, (state) => state.activeTransfer);
  const { exportLog, cancelTransfer } = logbook.getState();

  if (transfer) {
    const label = TRANSFER_LABELS[transfer.kind];
    return (
      <View style={styles.row}>
        <View style={styles.progress}>
          <AppText variant="caption" color="textSecondary">
            {label} · {Math.round(transfer.progress * 100)} %
          </AppText>
          <ProgressBar label={label} fraction={transfer.progress} />
        </View>
        <Button label="Cancel" variant="outline" onPress={cancelTransfer} />
      </View>
    );
  }
  return (
    <View style={styles.row}>
      <Button
        label="Export ADIF"
        icon="share-outline"
        variant="outline"
        isDisabled={!hasContacts}
        onPress={exportLog}
        style={styles.exportButton}
      />
      <Button
        label="Add"
        accessibilityLabel="Add contact"
        icon="add"
        onPress={() => navigation.navigate('ContactEditor', { prefill: {} })}
        style={styles.addButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  progress: { flex: 1, gap: spacing.xs },
  exportButton: { flexGrow: 1, flexShrink: 1 },
  addButton: { flexGrow: 2 },
});
