import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { CountryLine } from '@/components/logbook/CountryLine';
import { Sheet } from '@/components/Sheet';
import type { ContactPrefill } from '@/core/logbook/ContactPrefill';
import { useWorkedStatus } from '@/hooks/logbook/useWorkedStatus';
import { useLastNonNull } from '@/hooks/useLastNonNull';
import { spacing } from '@/theme/tokens';

import { WORKED_STATUS_BADGES } from './workedStatusBadges';

interface StationSheetProps {
  callsign: string | null;
  /** A station of the sample offers no actions. */
  isSample?: boolean;
  getPrefill: (callsign: string) => ContactPrefill;
  onReply?: (callsign: string) => void;
  onClose: () => void;
}

/** What can be done with a call sign chip. */
export function StationSheet({
  callsign: openCallsign,
  isSample = false,
  getPrefill,
  onReply,
  onClose,
}: StationSheetProps) {
  const navigation = useNavigation();
  const callsign = useLastNonNull(openCallsign) ?? '';

  function logContact() {
    onClose();
    navigation.navigate('ContactEditor', { prefill: getPrefill(callsign) });
  }

  function startReply() {
    onClose();
    onReply?.(callsign);
  }

  function openStatistics() {
    onClose();
    navigation.navigate('CallsignDetail', { callsign });
  }

  return (
    <Sheet
      isOpen={openCallsign !== null}
      onClose={onClose}
      title={callsign}
      titleVariant="readout"
    >
      <StationSummary callsign={callsign} />
      {isSample ? (
        <Banner
          kind="info"
          title="This station is part of the sample"
          message="With a real one, you can reply and log the contact from here."
        />
      ) : (
        <View style={styles.actions}>
          {onReply && (
            <Button
              label="Reply"
              icon="arrow-undo-outline"
              variant="outline"
              color="gold"
              onPress={startReply}
              style={styles.action}
            />
          )}
          <Button
            label="Statistics"
            icon="stats-chart-outline"
            variant="outline"
            onPress={openStatistics}
            style={styles.action}
          />
          <Button
            label="Log contact"
            icon="create-outline"
            size="large"
            onPress={logContact}
            style={styles.mainAction}
          />
        </View>
      )}
    </Sheet>
  );
}

function StationSummary({ callsign }: { callsign: string }) {
  const workedStatus = useWorkedStatus(callsign);
  return (
    <View style={styles.summary}>
      <CountryLine callsign={callsign} />
      {workedStatus && <Badge {...WORKED_STATUS_BADGES[workedStatus]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    marginTop: -spacing.sm,
    marginBottom: spacing.sm,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  action: { flexGrow: 1, minWidth: '45%' },
  mainAction: { width: '100%' },
});
