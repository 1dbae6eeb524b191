import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { formatInteger } from '@/core/text/formatCount';
import { useIsTransferring } from '@/hooks/logbook/useIsTransferring';
import { useLogbookQuery } from '@/hooks/logbook/useLogbookQuery';
import { useStores } from '@/hooks/useStores';
import { countContacts } from '@/services/logbook/contactStatistics';
import { spacing } from '@/theme/tokens';

/** How many contacts a search finds, and a button that exports only those. */
export function SearchSummary({ searchQuery }: { searchQuery: string }) {
  const { exportSearchResult } = useStores().logbook.getState();
  const isTransferring = useIsTransferring();
  const count = useLogbookQuery('count', countContacts, { searchQuery }).data;
  return (
    <View style={styles.row}>
      <AppText variant="label" color="textSecondary">
        {count === undefined ? '' : `${formatInteger(count)} found`}
      </AppText>
      <Button
        label="Export these"
        icon="share-outline"
        variant="plain"
        size="small"
        isDisabled={count === 0 || isTransferring}
        onPress={() => exportSearchResult(searchQuery)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: spacing.xs,
  },
});
