import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Card } from '@/components/Card';
import { useStores } from '@/hooks/useStores';
import { spacing } from '@/theme/tokens';

import { TaskProgress } from './TaskProgress';

/** Shown only while a file is being imported. */
export function ImportProgressCard() {
  const { activeImport, cancelImport } = useStore(useStores().recordings);
  return (
    activeImport && (
      <Card style={styles.card}>
        <TaskProgress
          title={`Decoding ${activeImport.fileName}`}
          progress={activeImport.progress}
          onCancel={cancelImport}
        />
      </Card>
    )
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.sm },
});
