import { StyleSheet, View } from 'react-native';

import { PanelText } from '@/components/decode/PanelText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { colors, fonts, radii, spacing } from '@/theme/tokens';

export type SessionView = 'transcript' | 'stations';

interface ViewSwitchProps {
  view: SessionView;
  stationCount: number;
  /** Marks the Stations tab. */
  isUserCalled?: boolean;
  /** Names the followed station; null while the choice is automatic. */
  followedLabel: string | null;
  onViewChange: (view: SessionView) => void;
  onUnfollow: () => void;
}

/** The Transcript and Stations tabs, and the station that is followed. */
export function ViewSwitch({
  view,
  stationCount,
  isUserCalled = false,
  followedLabel,
  onViewChange,
  onUnfollow,
}: ViewSwitchProps) {
  return (
    <View style={styles.bar}>
      <View role="tablist" style={styles.tabs}>
        <ViewTab
          label="Transcript"
          isSelected={view === 'transcript'}
          onPress={() => onViewChange('transcript')}
        />
        <ViewTab
          label="Stations"
          count={stationCount}
          isMarked={isUserCalled}
          isSelected={view === 'stations'}
          onPress={() => onViewChange('stations')}
        />
      </View>
      {followedLabel !== null && (
        <Touchable
          aria-label={`Stop following ${followedLabel}`}
          onPress={onUnfollow}
          style={styles.followed}
        >
          <PanelText color="accent" style={styles.followedLabel}>
            {followedLabel}
          </PanelText>
          <Icon name="close-circle-outline" color="accent" />
        </Touchable>
      )}
    </View>
  );
}

interface ViewTabProps {
  label: string;
  count?: number;
  isMarked?: boolean;
  isSelected: boolean;
  onPress: () => void;
}

function ViewTab({
  label,
  count,
  isMarked,
  isSelected,
  onPress,
}: ViewTabProps) {
  return (
    <Touchable
      role="tab"
      aria-label={[`${label} view`, count, isMarked && 'one is calling you']
        .filter(Boolean)
        .join(', ')}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.tab, isSelected && styles.selectedTab]}
    >
      <PanelText
        variant="caption"
        color={isSelected ? 'accent' : 'textSecondary'}
        style={styles.bold}
      >
        {label}
      </PanelText>
      {count !== undefined && (
        <View style={[styles.count, isMarked && styles.markedCount]}>
          <PanelText
            color={isMarked ? 'background' : 'textPrimary'}
            style={styles.bold}
          >
            {isMarked ? `${count} !` : count}
          </PanelText>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  tabs: { flexDirection: 'row', paddingLeft: spacing.xs },
  tab: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
  selectedTab: { borderColor: colors.accent },
  bold: { fontWeight: '700' },
  count: {
    paddingHorizontal: spacing.sm,
    backgroundColor: colors.borderStrong,
    borderRadius: radii.pill,
  },
  markedCount: { backgroundColor: colors.gold },
  followed: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
  },
  followedLabel: { flexShrink: 1, fontFamily: fonts.monoBold },
});
