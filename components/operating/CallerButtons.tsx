import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useRunningActivation } from '@/hooks/logbook/useRunningActivation';
import { useWorkedStatus } from '@/hooks/logbook/useWorkedStatus';
import { useOperating } from '@/hooks/operating/useOperating';
import { useStores } from '@/hooks/useStores';
import { isOnAir } from '@/store/senderStore';
import { colors, spacing } from '@/theme/tokens';

import { TransmitKey } from './TransmitKey';

interface CallerButtonsProps {
  callers: string[];
  onLongPress: (callsign: string) => void;
}

export function CallerButtons({ callers, onLongPress }: CallerButtonsProps) {
  return (
    <View style={styles.row}>
      {callers.map((callsign, index) => (
        <CallerButton
          key={callsign}
          callsign={callsign}
          isFirst={index === 0}
          onLongPress={() => onLongPress(callsign)}
        />
      ))}
    </View>
  );
}

interface CallerButtonProps {
  callsign: string;
  isFirst: boolean;
  onLongPress: () => void;
}

function CallerButton({ callsign, isFirst, onLongPress }: CallerButtonProps) {
  const { operating, sender } = useStores();
  const isBusy = useStore(sender, isOnAir);
  const hasContact = useOperating((state) => state.contact !== null);
  const workedStatus = useWorkedStatus(callsign);
  const isLogged = useOperating((state) =>
    state.loggedCallsigns.includes(callsign),
  );
  // An activation has its own rule, by band and UTC day.
  const isDuplicate = useRunningActivation()
    ? workedStatus === 'duplicate'
    : isLogged;
  return (
    <TransmitKey
      caption={isDuplicate ? 'Duplicate · Send to' : 'Send to'}
      label={callsign}
      labelVariant="callsign"
      accessibilityLabel={`Send to ${callsign}${isDuplicate ? ', duplicate' : ''}`}
      isHighlighted={isFirst && !hasContact && !isDuplicate}
      isDisabled={isBusy}
      onPress={() => operating.getState().answerCaller(callsign)}
      onLongPress={onLongPress}
      style={[styles.button, isDuplicate && styles.duplicate]}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexDirection: 'row', gap: spacing.sm },
  button: { paddingHorizontal: spacing.lg },
  duplicate: { borderStyle: 'dashed', borderColor: colors.warning },
});
