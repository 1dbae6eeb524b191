import { useNavigation } from '@react-navigation/native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { HeaderButton } from '@/components/HeaderButton';
import { EncodingSheet } from '@/components/logbook/import/EncodingSheet';
import { ImportReportSheet } from '@/components/logbook/import/ImportReportSheet';
import { LogbookBrowser } from '@/components/logbook/LogbookBrowser';
import { LogbookFooter } from '@/components/logbook/LogbookFooter';
import { QueryBoundary } from '@/components/logbook/QueryBoundary';
import { Screen } from '@/components/Screen';
import { useIsTransferring } from '@/hooks/logbook/useIsTransferring';
import { useLogbookQuery } from '@/hooks/logbook/useLogbookQuery';
import { useRunningActivation } from '@/hooks/logbook/useRunningActivation';
import { useIsKeyboardVisible } from '@/hooks/useIsKeyboardVisible';
import { useStores } from '@/hooks/useStores';
import { getLogbookStatistics } from '@/services/logbook/contactStatistics';

export function LogbookScreen() {
  const navigation = useNavigation();
  const isSearching = useIsKeyboardVisible();
  const isActivating = useRunningActivation() !== null;
  const query = useLogbookQuery('statistics', getLogbookStatistics);
  const hasContacts = Boolean(query.data?.contactCount);
  const importProps = {
    icon: 'download-outline',
    accessibilityLabel: 'Import ADIF',
    isDisabled: useIsTransferring(),
    onPress: useStores().logbook.getState().importLog,
  } as const;

  return (
    <Screen
      title="Logbook"
      actions={
        <>
          <HeaderButton
            icon={isActivating ? 'flag' : 'flag-outline'}
            color={isActivating ? 'gold' : undefined}
            label="Activations"
            onPress={() => navigation.navigate('Activations')}
          />
          {hasContacts && <HeaderButton label="Import" {...importProps} />}
        </>
      }
      footer={!isSearching && <LogbookFooter hasContacts={hasContacts} />}
    >
      <QueryBoundary query={query}>
        {(statistics) =>
          hasContacts ? (
            <LogbookBrowser statistics={statistics} />
          ) : (
            <EmptyState
              icon="book-outline"
              title="No contacts yet. Log one from the decoder or tap +"
              message="Already keep a log somewhere else?"
            >
              <Button label="Import ADIF" variant="outline" {...importProps} />
            </EmptyState>
          )
        }
      </QueryBoundary>
      <EncodingSheet />
      <ImportReportSheet />
    </Screen>
  );
}
