import { useRef } from 'react';
import type {
  AccessibilityActionEvent,
  GestureResponderEvent,
} from 'react-native';

import { findNearestTone } from '@/core/stations/stationTones';
import { convertFractionToTone } from '@/core/waterfall/toneRange';
import { useStores } from '@/hooks/useStores';
import type { StationMarker } from '@/store/decoder/createMarkers';
import type { DecoderState } from '@/store/decoder/decoderState';
import { TOUCH_TARGET_SIZE } from '@/theme/tokens';

const ACTION_STEPS: Record<string, number> = {
  'Follow the next higher station': 1,
  'Follow the next lower station': -1,
};
const ACTIONS = Object.keys(ACTION_STEPS).map((name) => ({
  name,
  label: name,
}));

interface LabelBounds {
  marker: StationMarker;
  top: number;
  left: number;
  width: number;
  height: number;
}

/** Returns the props that make a waterfall of `width` points choose a station. */
export function useWaterfallActions(width: number, labels: LabelBounds[]) {
  const { decoder } = useStores();
  const touchRef = useRef<{ x: number; y: number } | null>(null);

  function toggleStation(stationId: number | null) {
    const { followedStationId, followStation } = decoder.getState();
    followStation(stationId === followedStationId ? null : stationId);
  }

  function chooseStationAt(x: number, y: number) {
    const state = decoder.getState();
    const { toneRange, followTone } = state;
    const toneHz = convertFractionToTone(toneRange, x / width);
    const toleranceHz =
      convertFractionToTone(toneRange, (x + TOUCH_TARGET_SIZE / 2) / width) -
      toneHz;
    const target =
      labels.find((label) => containsPoint(label, x, y))?.marker ??
      findNearestTone(listTargets(state), toneHz, toleranceHz);
    if (target === undefined || target.stationId === null) {
      followTone(toneHz, toleranceHz);
    } else {
      toggleStation(target.stationId);
    }
  }

  function readTouch({ nativeEvent }: GestureResponderEvent) {
    const { locationX: x, locationY: y } = nativeEvent;
    touchRef.current = Number.isFinite(x / width) ? { x, y } : null;
  }

  function handlePress() {
    const { markers, followedStationId } = decoder.getState();
    if (touchRef.current) {
      chooseStationAt(touchRef.current.x, touchRef.current.y);
    } else {
      // A keyboard or a screen reader presses without a position.
      const shownMarker = markers.find((marker) => marker.isShown);
      toggleStation(followedStationId ?? shownMarker?.stationId ?? null);
    }
    touchRef.current = null;
  }

  function followAdjacentStation({ nativeEvent }: AccessibilityActionEvent) {
    const { markers, followStation } = decoder.getState();
    const sorted = [...markers].sort((low, high) => low.toneHz - high.toneHz);
    const index = sorted.findIndex((marker) => marker.isShown);
    const target: StationMarker | undefined =
      sorted[index + ACTION_STEPS[nativeEvent.actionName]];
    if (target) {
      followStation(target.stationId);
    }
  }

  return {
    accessibilityActions: ACTIONS,
    onAccessibilityAction: followAdjacentStation,
    onPressIn: readTouch,
    onPress: handlePress,
  };
}

/** A followed tone is a target even while nothing sends on it. */
function listTargets({
  signal,
  signals,
  markers,
  followedStationId,
}: DecoderState) {
  const { toneHz } = signal;
  return followedStationId === null || toneHz === null
    ? [...signals, ...markers]
    : [...signals, ...markers, { stationId: followedStationId, toneHz }];
}

function containsPoint(bounds: LabelBounds, x: number, y: number): boolean {
  const { top, left, width, height } = bounds;
  return x >= left && x <= left + width && y >= top && y <= top + height;
}
