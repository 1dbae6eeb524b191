import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { MAX_ROW_COUNT } from '@/core/waterfall/waterfall';
import { useDecoder } from '@/hooks/decode/useDecoder';
import { useIsCompact } from '@/hooks/decode/useIsCompact';
import { useTallPlotHeight } from '@/hooks/decode/useTallPlotHeight';
import { SAVING_NOTICES } from '@/store/decoder/decoderNotices';
import { getDisplayedToneHz } from '@/store/decoder/decoderState';
import { spacing, TOUCH_TARGET_SIZE } from '@/theme/tokens';

import { InputIndicator } from './InputIndicator';
import { LevelBar } from './LevelBar';
import { PanelText } from './PanelText';
import { Waterfall } from './Waterfall';
import { ROW_HEIGHT } from './WaterfallPlot';

const PLOT_HEIGHT = 56;
const COMPACT_PLOT_HEIGHT = 28;
const MAX_PLOT_HEIGHT = MAX_ROW_COUNT * ROW_HEIGHT;
const PLOT_HEIGHT_PER_LABEL_ROW = 32;

/**
 * `isShort` fixes it at its size on a small phone, and `isCollapsed` leaves one
 * line: the level and the readouts.
 */
export function SignalPanel({ isShort = false, isCollapsed = false }) {
  const isCompact = useIsCompact() || isShort;
  const [isTallChosen, setIsTallChosen] = useState(false);
  const isTall = isTallChosen && !isShort;
  const shortHeight = isCompact ? COMPACT_PLOT_HEIGHT : PLOT_HEIGHT;
  const tallHeight = useTallPlotHeight(2 * shortHeight, MAX_PLOT_HEIGHT);
  const plotHeight = isTall ? tallHeight : shortHeight;
  if (isCollapsed) {
    return (
      <Card glow="accent" style={[styles.readouts, styles.collapsedPanel]}>
        <View style={styles.level}>
          <LevelBar />
        </View>
        <SignalReadouts />
      </Card>
    );
  }
  return (
    <Card glow="accent" style={isCompact ? styles.compactPanel : styles.panel}>
      <View style={styles.readouts}>
        <InputIndicator />
        <SignalReadouts />
      </View>
      <Waterfall
        plotHeight={plotHeight}
        maxLabelRowCount={Math.round(plotHeight / PLOT_HEIGHT_PER_LABEL_ROW)}
      />
      <View style={styles.footer}>
        <View style={styles.level}>
          <LevelBar />
        </View>
        {!isShort && (
          <Touchable
            aria-label={isTall ? 'Shorter waterfall' : 'Taller waterfall'}
            onPress={() => setIsTallChosen(!isTall)}
            style={styles.heightButton}
          >
            <Icon name={isTall ? 'contract-outline' : 'expand-outline'} />
          </Touchable>
        )}
      </View>
      <SavingWarning />
    </Card>
  );
}

function SignalReadouts() {
  const wpm = useDecoder(({ signal }) => signal.wpm && Math.round(signal.wpm));
  const toneHz = useDecoder(getDisplayedToneHz);
  const isLocked = useDecoder((state) => state.followedStationId !== null);
  return (
    <>
      <Readout label="Speed" value={wpm} unit="WPM" />
      <Readout
        label={isLocked ? 'Locked tone' : 'Tone'}
        value={toneHz}
        unit="Hz"
        isLocked={isLocked}
      />
    </>
  );
}

interface ReadoutProps {
  label: string;
  value: number | null;
  unit: string;
  isLocked?: boolean;
}

function Readout({ label, value, unit, isLocked = false }: ReadoutProps) {
  const valueText = value === null ? 'no signal' : `${value} ${unit}`;
  return (
    <View accessible aria-label={`${label}: ${valueText}`} style={styles.row}>
      {isLocked && <Icon name="lock-closed-outline" color="accent" size="sm" />}
      <PanelText>
        <PanelText
          variant="callsign"
          color={value === null ? 'textMuted' : 'textPrimary'}
        >
          {value ?? '--'}
        </PanelText>{' '}
        {unit}
      </PanelText>
    </View>
  );
}

/** Stays after the toast has gone, for as long as saving is paused. */
function SavingWarning() {
  const notice = useDecoder((state) => SAVING_NOTICES[state.savingState]);
  if (!notice) {
    return null;
  }
  return (
    <View accessible role="alert" style={[styles.row, styles.warning]}>
      <Icon name="warning-outline" color="warning" size="sm" />
      <PanelText color="warning" numberOfLines={2} style={styles.warningText}>
        {notice.title}
      </PanelText>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 0, paddingTop: spacing.sm, paddingBottom: 0 },
  compactPanel: {
    gap: 0,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.xs,
    paddingBottom: 0,
  },
  collapsedPanel: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: spacing.xl,
  },
  level: { flex: 1 },
  heightButton: {
    // The touch target overlaps the axis and the card's padding.
    marginVertical: -spacing.xs,
    marginRight: -spacing.md,
    width: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  readouts: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  warning: { marginBottom: spacing.sm },
  warningText: { flex: 1 },
});
