import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { PanelText } from '@/components/decode/PanelText';
import { HeaderButton } from '@/components/HeaderButton';
import { Icon } from '@/components/Icon';
import { OutgoingText } from '@/components/send/OutgoingText';
import { Touchable } from '@/components/Touchable';
import { getSendSignal } from '@/core/operating/stationSignal';
import { useDecoder } from '@/hooks/decode/useDecoder';
import { useOperating } from '@/hooks/operating/useOperating';
import { useTransmission } from '@/hooks/send/useTransmission';
import { useStores } from '@/hooks/useStores';
import { isOnAir } from '@/store/senderStore';
import {
  applyOpacity,
  opacities,
  radii,
  spacing,
  TOUCH_TARGET_SIZE,
} from '@/theme/tokens';

import { OperatingOptionsSheet } from './OperatingOptionsSheet';

/** What is going out, or else how the next message will. Nothing here sends. */
export function OperatingToolbar() {
  const { operating, sender } = useStores();
  const transmission = useTransmission();
  const isPlaying = useStore(sender, isOnAir);
  const hasContact = useOperating((state) => state.contact !== null);
  const [areOptionsOpen, setAreOptionsOpen] = useState(false);

  return (
    <View style={styles.toolbar}>
      {transmission && isPlaying ? (
        <View accessible style={[styles.summary, styles.outgoing]}>
          <Icon name="radio-outline" color="gold" />
          <View style={styles.fill}>
            <PanelText color="gold">Sending</PanelText>
            <OutgoingText transmission={transmission} />
          </View>
        </View>
      ) : (
        <>
          <OptionsButton onPress={() => setAreOptionsOpen(true)} />
          <ReportButton />
          {!hasContact && <RepeatSwitch />}
          <HeaderButton
            icon="headset-outline"
            label="Listen"
            accessibilityLabel="Back to listening"
            onPress={operating.getState().closeView}
          />
          <SessionButton />
        </>
      )}
      <OperatingOptionsSheet
        isOpen={areOptionsOpen}
        onClose={() => setAreOptionsOpen(false)}
      />
    </View>
  );
}

function OptionsButton({ onPress }: { onPress: () => void }) {
  const settings = useStore(useStores().settings, (state) => state.values);
  const answeredOver = useOperating((state) => state.answeredOver);
  const { toneHz, wpm } = getSendSignal(answeredOver, settings);
  return (
    <Touchable
      aria-label={`Macros and options. Sending at ${toneHz} Hz, ${wpm} WPM`}
      onPress={onPress}
      style={styles.summary}
    >
      <Icon name="options-outline" color="accent" />
      <View style={styles.fill}>
        <PanelText color="textPrimary">{toneHz} Hz</PanelText>
        <PanelText color="textPrimary">{wpm} WPM</PanelText>
      </View>
    </Touchable>
  );
}

function ReportButton() {
  const { selectNextReport } = useStores().operating.getState();
  const report = useOperating((state) => state.report);
  return (
    <Touchable
      aria-label="Report to send"
      aria-valuetext={report}
      onPress={selectNextReport}
      style={styles.control}
    >
      <PanelText variant="label" color="accent">
        {report}
      </PanelText>
      <PanelText color="textSecondary" allowFontScaling={false}>
        RST
      </PanelText>
    </Touchable>
  );
}

function describeRepeat(countdownS: number | null): string {
  if (countdownS === null) {
    return 'Repeat';
  }
  return countdownS === 0 ? 'Busy' : `In ${countdownS} s`;
}

function RepeatSwitch() {
  const { sender } = useStores();
  const isEnabled = useStore(sender, (state) => state.isCqRepeatEnabled);
  const countdownS = useStore(sender, (state) => state.countdownS);
  const color = isEnabled ? 'gold' : 'textSecondary';
  return (
    <Touchable
      role="switch"
      aria-label="Repeat CQ"
      aria-checked={isEnabled}
      onPress={() => sender.getState().setCqRepeatEnabled(!isEnabled)}
      style={[styles.control, styles.repeat, isEnabled && styles.enabled]}
    >
      <Icon name="repeat-outline" color={color} />
      <PanelText color={color} allowFontScaling={false}>
        {describeRepeat(countdownS)}
      </PanelText>
    </Touchable>
  );
}

function SessionButton() {
  const { decoder, operating } = useStores();
  const isIdle = useDecoder((state) => state.status === 'idle');

  async function endSession() {
    if (await operating.getState().closeView()) {
      await decoder.getState().stop();
    }
  }

  return isIdle ? (
    <HeaderButton
      icon="play-outline"
      label="Start"
      color="accent"
      onPress={decoder.getState().start}
    />
  ) : (
    <HeaderButton
      icon="power-outline"
      label="End"
      accessibilityLabel="End session"
      onPress={endSession}
    />
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', minHeight: TOUCH_TARGET_SIZE },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  outgoing: { gap: spacing.sm },
  fill: { flex: 1 },
  control: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: TOUCH_TARGET_SIZE,
  },
  repeat: { minWidth: TOUCH_TARGET_SIZE + spacing.sm, borderRadius: radii.sm },
  enabled: { backgroundColor: applyOpacity('gold', opacities.tint) },
});
