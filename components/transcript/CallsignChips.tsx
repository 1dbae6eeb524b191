import { memo, useCallback, useRef, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { PanelText } from '@/components/decode/PanelText';
import { useCallsignDetails } from '@/components/stations/useCallsignDetails';
import { Touchable } from '@/components/Touchable';
import type { DetectedCall } from '@/core/transcript/types';
import { colors, radii, spacing } from '@/theme/tokens';

type Call = Pick<DetectedCall, 'callsign' | 'isCertain'>;

interface CallsignChipsProps {
  calls: readonly Call[];
  /** Drawn first in the row, also when there are no calls. */
  header?: ReactElement | null;
  onPress: (callsign: string) => void;
}

/** One row of chips, which scrolls out to the edges of a padded screen. */
export function CallsignChips({ calls, header, onPress }: CallsignChipsProps) {
  const listRef = useRef<FlatList<Call>>(null);
  // New calls and the header appear at the start, which must be in view again.
  const handlePress = useCallback(
    (callsign: string) => {
      listRef.current?.scrollToOffset({ offset: 0 });
      onPress(callsign);
    },
    [onPress],
  );

  if (calls.length === 0 && !header) {
    return null;
  }
  return (
    <FlatList
      ref={listRef}
      horizontal
      data={calls}
      keyExtractor={({ callsign }) => callsign}
      renderItem={({ item: { callsign, isCertain } }) => (
        <CallsignChip
          callsign={callsign}
          isCertain={isCertain}
          onPress={handlePress}
        />
      )}
      ListHeaderComponent={header}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.content}
    />
  );
}

const CallsignChip = memo(function CallsignChip({
  callsign,
  isCertain,
  onPress,
}: Call & Pick<CallsignChipsProps, 'onPress'>) {
  const { badges, countryName, label } = useCallsignDetails(
    callsign,
    isCertain,
  );
  const badge = badges.at(0);
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress(callsign)}
      style={[styles.chip, !isCertain && styles.uncertainChip]}
    >
      <View style={styles.heading}>
        <PanelText
          variant="callsign"
          color={isCertain ? 'textPrimary' : 'textMuted'}
        >
          {callsign}
        </PanelText>
        {badge && <PanelText color={badge.color}>{badge.label}</PanelText>}
      </View>
      <PanelText>{countryName}</PanelText>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  chip: {
    paddingHorizontal: spacing.md,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radii.md,
  },
  uncertainChip: { borderStyle: 'dashed', borderColor: colors.textMuted },
  heading: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
});
