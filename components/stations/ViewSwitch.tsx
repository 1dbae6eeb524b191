import { StyleSheet, View } from 'react-native';

import { PanelText } from '@/components/decode/PanelText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { colors, radii, spacing } from '@/theme/tokens';

export type SessionPane = 'transcript' | 'stations';

interface ViewSwitchProps {
  view: SessionPane;
  stationCount: number;
  /** Marks the Stations tab. */
  isUserCalled?: boolean;
  /** Names the followed station; null while the choice is automatic. */
  followedLabel: string | null;
  onViewChange: (view: SessionPane) => void;
  onUnfollow: () => void;
}

/** The Transcript and Stations tabs. A followed station names the first. */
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
          label={followedLabel ?? 'Transcript'}
          name="Transcript"
          isSelected={view === 'transcript'}
          onPress={() => onViewChange('transcript')}
        />
        <ViewTab
          label="Stations"
          name="Stations"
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
          style={styles.unfollowButton}
        >
          <Icon name="lock-open-outline" size="sm" />
          <PanelText color="textSecondary" style={styles.bold}>
            Auto
          </PanelText>
        </Touchable>
      )}
    </View>
  );
}

interface ViewTabProps {
  /** Read by screen readers. */
  name: string;
  label: string;
  count?: number;
  isMarked?: boolean;
  isSelected: boolean;
  onPress: () => void;
}

function ViewTab({
  name,
  label,
  count,
  isMarked,
  isSelected,
  onPress,
}: ViewTabProps) {
  return (
    <Touchable
      role="tab"
      aria-label={[`${name} view`, count, isMarked && 'one is calling you']
        .filter(Boolean)
        .join(', ')}
      aria-selected={isSelected}
      onPress={onPress}
      style={[
        styles.tab,
        count === undefined && styles.shrinkableTab,
        isSelected && styles.selectedTab,
      ]}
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
  tabs: { flexDirection: 'row', flexShrink: 1, paddingLeft: spacing.xs },
  tab: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
  shrinkableTab: { flexShrink: 1 },
  selectedTab: { borderColor: colors.accent },
  bold: { flexShrink: 1, fontWeight: '700' },
  count: {
    paddingHorizontal: spacing.sm,
    backgroundColor: colors.borderStrong,
    borderRadius: radii.pill,
  },
  markedCount: { backgroundColor: colors.gold },
  unfollowButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
  },
});
