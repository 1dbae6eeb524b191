import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { useDecoder } from '@/hooks/decode/useDecoder';
import { useIsCompact } from '@/hooks/decode/useIsCompact';
import { SAVING_NOTICES } from '@/store/decoder/decoderNotices';
import { getDisplayedToneHz } from '@/store/decoder/decoderState';
import { spacing } from '@/theme/tokens';

import { InputIndicator } from './InputIndicator';
import { LevelBar } from './LevelBar';
import { PanelText } from './PanelText';
import { Waterfall } from './Waterfall';

const PLOT_HEIGHT = 56;

export function SignalPanel() {
  const isCompact = useIsCompact();
  return (
    <Card glow="accent" style={isCompact ? styles.compactPanel : styles.panel}>
      <View style={styles.readouts}>
        <InputIndicator />
        <SignalReadouts />
      </View>
      <Waterfall plotHeight={isCompact ? PLOT_HEIGHT / 2 : PLOT_HEIGHT} />
      <LevelBar />
      <SavingWarning />
    </Card>
  );
}

function SignalReadouts() {
  const wpm = useDecoder(({ signal }) => signal.wpm && Math.round(signal.wpm));
  const toneHz = useDecoder(getDisplayedToneHz);
  const isLocked = useDecoder((state) => state.lockedToneHz !== null);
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
  panel: { gap: spacing.sm, paddingTop: spacing.sm, paddingBottom: spacing.md },
  compactPanel: {
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
  readouts: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  warning: { marginTop: spacing.xs },
  warningText: { flex: 1 },
});
