import { useIsFocused } from '@react-navigation/native';
import { useRef } from 'react';
import {
  StyleSheet,
  View,
  type AccessibilityActionEvent,
  type GestureResponderEvent,
  type ViewStyle,
} from 'react-native';

import { Touchable } from '@/components/Touchable';
import { SPECTRUM_MAX_HZ, SPECTRUM_MIN_HZ } from '@/core/dsp/spectrum';
import {
  clampTone,
  convertFractionToTone,
  convertToneToFraction,
} from '@/core/waterfall/waterfall';
import { useDecoder } from '@/hooks/decode/useDecoder';
import { getDisplayedToneHz, isDecoding } from '@/store/decoder/decoderState';
import { colors, radii, spacing } from '@/theme/tokens';

import { PanelText } from './PanelText';
import { WaterfallPlot } from './WaterfallPlot';

const AXIS_TONES_HZ = [400, 600, 800, 1000];
const AXIS_LABEL_WIDTH = 48;
const POINTER_SIZE = 6;

const CENTER_TONE_HZ = (SPECTRUM_MIN_HZ + SPECTRUM_MAX_HZ) / 2;
/** Screen reader actions, which move the lock by the width of a signal. */
const ACTION_STEPS_HZ: Record<string, number> = {
  'Lock higher': 100,
  'Lock lower': -100,
};
const ACTIONS = Object.keys(ACTION_STEPS_HZ).map((name) => ({
  name,
  label: name,
}));

/** Recent spectra, newest on top. A tap locks onto a signal; another unlocks. */
export function Waterfall({ plotHeight }: { plotHeight: number }) {
  const isFocused = useIsFocused();
  const isActive = useDecoder(isDecoding);
  const toneHz = useDecoder(getDisplayedToneHz);
  const isLocked = useDecoder((state) => state.lockedToneHz !== null);
  const setLockedTone = useDecoder((state) => state.setLockedTone);
  const widthRef = useRef(0);
  const touchedToneRef = useRef<number | null>(null);

  function readTouch({ nativeEvent }: GestureResponderEvent) {
    const fraction = nativeEvent.locationX / widthRef.current;
    touchedToneRef.current = Number.isFinite(fraction)
      ? convertFractionToTone(fraction)
      : null;
  }

  // A keyboard or a screen reader presses without a position.
  function toggleLock() {
    setLockedTone(isLocked ? null : (touchedToneRef.current ?? toneHz));
    touchedToneRef.current = null;
  }

  function stepLock({ nativeEvent }: AccessibilityActionEvent) {
    const stepHz = ACTION_STEPS_HZ[nativeEvent.actionName];
    setLockedTone(clampTone((toneHz ?? CENTER_TONE_HZ) + stepHz));
  }

  return (
    <Touchable
      aria-label={
        isLocked
          ? 'Waterfall: return to automatic'
          : 'Waterfall: lock onto a signal'
      }
      accessibilityActions={isActive ? ACTIONS : []}
      disabled={!isActive}
      onAccessibilityAction={stepLock}
      onLayout={(event) => (widthRef.current = event.nativeEvent.layout.width)}
      onPressIn={readTouch}
      onPress={toggleLock}
      style={styles.waterfall}
    >
      <View style={[styles.plot, { height: plotHeight }]}>
        {isFocused && <WaterfallPlot />}
        {toneHz !== null && (
          <View
            style={[
              styles.marker,
              isLocked && styles.lockedMarker,
              getPositionStyle(toneHz),
            ]}
          >
            <View style={styles.pointer} />
          </View>
        )}
      </View>
      <FrequencyAxis />
    </Touchable>
  );
}

function FrequencyAxis() {
  return (
    <View style={styles.axis}>
      {AXIS_TONES_HZ.map((toneHz) => (
        <PanelText
          key={toneHz}
          style={[styles.axisLabel, getPositionStyle(toneHz)]}
        >
          {toneHz}
        </PanelText>
      ))}
      <PanelText style={styles.axisUnit}>Hz</PanelText>
    </View>
  );
}

function getPositionStyle(toneHz: number): Pick<ViewStyle, 'left'> {
  return { left: `${100 * convertToneToFraction(toneHz)}%` };
}

const styles = StyleSheet.create({
  waterfall: {
    overflow: 'hidden',
    backgroundColor: colors.recessed,
    borderRadius: radii.sm,
  },
  // Without pointer events here, locationX is relative to the whole waterfall.
  plot: { pointerEvents: 'none' },
  axis: {
    pointerEvents: 'none',
    alignItems: 'flex-end',
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  axisUnit: { marginRight: spacing.sm },
  axisLabel: {
    position: 'absolute',
    width: AXIS_LABEL_WIDTH,
    marginLeft: -AXIS_LABEL_WIDTH / 2,
    textAlign: 'center',
  },
  // About 100 Hz, the width of one signal.
  marker: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: '12%',
    marginLeft: '-6%',
    alignItems: 'center',
  },
  lockedMarker: {
    borderWidth: 1,
    borderColor: colors.textPrimary,
    borderRadius: spacing.xs,
  },
  pointer: {
    borderWidth: POINTER_SIZE,
    borderBottomWidth: 0,
    borderColor: 'transparent',
    borderTopColor: colors.textPrimary,
  },
});
