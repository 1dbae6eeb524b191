import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ActivationRow } from '@/components/logbook/activation/ActivationRow';
import { QueryBoundary } from '@/components/logbook/QueryBoundary';
import { Screen } from '@/components/Screen';
import { useLogbookQuery } from '@/hooks/logbook/useLogbookQuery';
import { listActivations } from '@/services/logbook/activationRepository';
import { spacing } from '@/theme/tokens';

export function ActivationsScreen() {
  const navigation = useNavigation();
  const query = useLogbookQuery('activations', listActivations);
  return (
    <Screen
      title="Activations"
      footer={
        <Button
          label="New activation"
          icon="add"
          onPress={() => navigation.navigate('ActivationEditor')}
        />
      }
    >
      <QueryBoundary query={query}>
        {(summaries) =>
          summaries.length === 0 ? (
            <EmptyState
              icon="flag-outline"
              title="In a park or on a summit?"
              message="Start an activation. Zerobeat counts your contacts, warns of duplicates and writes the file for POTA, SOTA or WWFF."
            />
          ) : (
            <FlashList
              data={summaries}
              keyExtractor={(summary) => summary.id}
              renderItem={({ item }) => <ActivationRow summary={item} />}
              maintainVisibleContentPosition={{ disabled: true }}
              contentContainerStyle={styles.content}
            />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
