import { useStore } from 'zustand';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { LoadingState } from '@/components/LoadingState';
import { ImportReportSheet } from '@/components/logbook/ImportReportSheet';
import { LogbookBrowser } from '@/components/logbook/LogbookBrowser';
import { LogbookErrorState } from '@/components/logbook/LogbookErrorState';
import { LogbookFooter } from '@/components/logbook/LogbookFooter';
import { Screen } from '@/components/Screen';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useIsKeyboardVisible } from '@/hooks/useIsKeyboardVisible';
import { useStores } from '@/hooks/useStores';
import { getLogbookStatistics } from '@/services/logbook/contactStatistics';

export function LogbookScreen() {
  const { logbook } = useStores();
  const isBusy = useStore(logbook, (state) => state.activeTransfer !== null);
  const lastAddedId = useStore(logbook, (state) => state.lastAddedContactId);
  const isSearching = useIsKeyboardVisible();
  const statistics = useDatabaseQuery('logbook', getLogbookStatistics);
  const isLoaded = statistics.status === 'success';
  const hasContacts = isLoaded && statistics.data.contactCount > 0;
  const importButtonProps = {
    icon: 'download-outline',
    label: 'Import ADIF',
    isDisabled: isBusy,
    onPress: logbook.getState().importLog,
  } as const;

  return (
    <Screen
      title="Logbook"
      actions={hasContacts && <IconButton {...importButtonProps} />}
      footer={!isSearching && <LogbookFooter hasContacts={hasContacts} />}
    >
      {statistics.status === 'loading' && <LoadingState />}
      {statistics.status === 'error' && (
        <LogbookErrorState onRetry={statistics.retry} />
      )}
      {hasContacts && (
        // The key resets a search or scroll position that would hide a new contact.
        <LogbookBrowser key={lastAddedId} statistics={statistics.data} />
      )}
      {isLoaded && !hasContacts && (
        <EmptyState
          icon="book-outline"
          title="No contacts yet. Log one from the decoder or tap +"
          message="Already keep a log somewhere else?"
        >
          <Button variant="outline" {...importButtonProps} />
        </EmptyState>
      )}
      <ImportReportSheet />
    </Screen>
  );
}
