import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { placeLabels } from '@/core/waterfall/placeLabels';
import { convertToneToFraction } from '@/core/waterfall/toneRange';
import { useDecoder } from '@/hooks/decode/useDecoder';
import { useTextMetrics } from '@/hooks/transcript/useTextMetrics';
import type { StationMarker } from '@/store/decoder/createMarkers';
import {
  colors,
  fonts,
  fontSizes,
  MAX_CHROME_FONT_SCALE,
  spacing,
  type ColorName,
} from '@/theme/tokens';

import { PanelText } from './PanelText';

const LABEL_HEIGHT = 15;
const LABEL_PADDING = 3;
/** The part of a tick that shows under each row of labels. */
const TICK_HEIGHT = 3;
/** Fewer stations rarely collide, and leave the panel as low as it can be. */
const MIN_COLLIDING_COUNT = 3;
const LABELS_PER_ROW = 5;

type LabelLayout = ReturnType<typeof useLabelLayout>;

/** Places the call signs over a waterfall that is `width` points wide. */
export function useLabelLayout(width: number, maxRowCount: number) {
  const markers = useDecoder((state) => state.markers);
  const range = useDecoder((state) => state.toneRange);
  const { fontScale } = useWindowDimensions();
  const scale = Math.min(fontScale, MAX_CHROME_FONT_SCALE);
  const characterWidth =
    (useTextMetrics(fontSizes.xs).characterWidth * scale) / fontScale;

  const ticks = markers.map((marker) => ({
    marker,
    anchorX: width * convertToneToFraction(range, marker.toneHz),
    width: Math.ceil(
      (marker.callsign?.length ?? 0) * characterWidth + 2 * LABEL_PADDING,
    ),
  }));
  const rowCount = Math.min(
    maxRowCount,
    markers.length < MIN_COLLIDING_COUNT
      ? 1
      : 1 + Math.round(markers.length / LABELS_PER_ROW),
  );
  const labelHeight = Math.ceil(LABEL_HEIGHT * scale);
  const rowHeight = labelHeight + TICK_HEIGHT;
  const requests = ticks.filter(({ marker }) => marker.callsign !== null);
  // With more rows, this order would make labels swap rows at each over.
  if (rowCount === 1) {
    requests.sort(
      (first, second) =>
        Number(isHighlighted(second.marker)) -
        Number(isHighlighted(first.marker)),
    );
  }
  const labels = placeLabels(requests, width, rowCount).map((label) => ({
    ...label,
    top: (rowCount - 1 - label.rowIndex) * rowHeight,
    height: labelHeight,
  }));
  return { ticks, labels, height: rowCount * rowHeight };
}

/** Each station has a tick over its trace, which reaches up to its call sign. */
export function WaterfallLabels({ layout }: { layout: LabelLayout }) {
  const { ticks, labels, height } = layout;
  return (
    <View style={[styles.strip, { height }]}>
      {ticks.map(({ marker, anchorX }) => {
        const label = labels.find((candidate) => candidate.marker === marker);
        const top = label ? label.top + label.height : height - TICK_HEIGHT;
        const backgroundColor = colors[getMarkerColor(marker)];
        return (
          <View
            key={marker.stationId}
            style={[styles.tick, { top, left: anchorX, backgroundColor }]}
          />
        );
      })}
      {labels.map(({ marker, top, left, width, height: labelHeight }) => (
        <View
          key={marker.stationId}
          style={[
            styles.label,
            { top, left, width, height: labelHeight },
            isFilled(marker) && {
              backgroundColor: colors[getMarkerColor(marker)],
            },
          ]}
        >
          <PanelText
            color={isFilled(marker) ? 'background' : getMarkerColor(marker)}
            style={styles.text}
          >
            {marker.callsign}
          </PanelText>
        </View>
      ))}
    </View>
  );
}

function isFilled({ isFollowed, isCallingUser }: StationMarker): boolean {
  return isFollowed || isCallingUser;
}

function isHighlighted(marker: StationMarker): boolean {
  return isFilled(marker) || marker.isShown;
}

function getMarkerColor(marker: StationMarker): ColorName {
  if (marker.isCallingUser && !marker.isFollowed) {
    return 'gold';
  }
  return marker.isShown ? 'accent' : 'textSecondary';
}

const styles = StyleSheet.create({
  strip: { pointerEvents: 'none' },
  tick: { position: 'absolute', bottom: 0, width: 2, marginLeft: -1 },
  label: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.card,
    borderRadius: spacing.xs,
  },
  text: { fontFamily: fonts.monoBold, lineHeight: LABEL_HEIGHT },
});
