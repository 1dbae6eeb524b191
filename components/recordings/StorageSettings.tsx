import { useQuery } from '@tanstack/react-query';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { SettingRow } from '@/components/SettingRow';
import { formatStorageSize } from '@/core/recordings/formatSession';
import { formatCount } from '@/core/text/formatCount';
import { useStores } from '@/hooks/useStores';
import { createStorageUsageQuery } from '@/store/recordings/recordingQueries';

const PENDING_DESCRIPTIONS = {
  pending: 'Measuring…',
  error: 'Could not be measured',
};

export function StorageSettings() {
  const stores = useStores();
  const usage = useQuery(createStorageUsageQuery(stores));
  const isLoaded = usage.status === 'success';
  return (
    <>
      <SettingRow
        title="Storage used"
        description={
          isLoaded
            ? formatCount(usage.data.sessionCount, 'session')
            : PENDING_DESCRIPTIONS[usage.status]
        }
      >
        {isLoaded && (
          <AppText variant="callsign" color="accent">
            {formatStorageSize(usage.data.audioBytes)}
          </AppText>
        )}
      </SettingRow>
      <Button
        label="Delete all recordings"
        icon="trash-outline"
        variant="outline"
        color="error"
        isDisabled={isLoaded && usage.data.sessionCount === 0}
        onPress={stores.recordings.getState().deleteAllSessions}
      />
    </>
  );
}
