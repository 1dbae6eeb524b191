import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/Touchable';
import { convertToneToFraction } from '@/core/waterfall/toneRange';
import { useDecoder } from '@/hooks/decode/useDecoder';
import { useWaterfallActions } from '@/hooks/decode/useWaterfallActions';
import { getDisplayedToneHz, isDecoding } from '@/store/decoder/decoderState';
import { colors, opacities, radii } from '@/theme/tokens';

import { FrequencyAxis } from './FrequencyAxis';
import { useLabelLayout, WaterfallLabels } from './WaterfallLabels';
import { WaterfallPlot } from './WaterfallPlot';

/** Half the width of a strong station's trace. */
const TRACE_RADIUS_HZ = 32;

interface WaterfallProps {
  plotHeight: number;
  maxLabelRowCount: number;
}

/** Recent spectra, newest on top. A tap follows a station; another releases it. */
export function Waterfall({ plotHeight, maxLabelRowCount }: WaterfallProps) {
  const isFocused = useIsFocused();
  const [width, setWidth] = useState(0);
  const range = useDecoder((state) => state.toneRange);
  const isFollowing = useDecoder((state) => state.followedStationId !== null);
  const isRunning = useDecoder(isDecoding);
  const layout = useLabelLayout(width, maxLabelRowCount);
  const actionProps = useWaterfallActions(width, layout.labels);

  return (
    <Touchable
      {...actionProps}
      aria-label={
        isFollowing
          ? 'Waterfall: return to automatic'
          : 'Waterfall: lock onto a signal'
      }
      disabled={!isRunning && layout.ticks.length === 0}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <WaterfallLabels layout={layout} />
      <View style={styles.screen}>
        <View
          style={[
            styles.plot,
            { height: plotHeight },
            !isRunning && styles.stoppedPlot,
          ]}
        >
          {isFocused && <WaterfallPlot height={plotHeight} />}
          {isFollowing && <FollowedBand />}
        </View>
        <FrequencyAxis range={range} />
      </View>
    </Touchable>
  );
}

/** Two lines around the trace of the followed station. */
function FollowedBand() {
  const range = useDecoder((state) => state.toneRange);
  const toneHz = useDecoder(getDisplayedToneHz);
  if (toneHz === null) {
    return null;
  }
  const [start, end] = [-TRACE_RADIUS_HZ, TRACE_RADIUS_HZ].map(
    (offsetHz) => 100 * convertToneToFraction(range, toneHz + offsetHz),
  );
  return (
    <View
      style={[styles.band, { left: `${start}%`, width: `${end - start}%` }]}
    />
  );
}

const styles = StyleSheet.create({
  // Without pointer events here, locationX is relative to the whole waterfall.
  screen: {
    pointerEvents: 'none',
    overflow: 'hidden',
    backgroundColor: colors.recessed,
    borderRadius: radii.sm,
  },
  plot: { overflow: 'hidden' },
  stoppedPlot: { opacity: opacities.disabled },
  band: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.textPrimary,
  },
});
