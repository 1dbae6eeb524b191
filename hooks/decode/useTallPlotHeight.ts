import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { clamp } from '@/core/dsp/statistics';

/** The rest of Decode, with chips and a readable transcript, in points. */
const RESERVED_HEIGHT = 560;

/** Returns the tallest waterfall plot, within the limits, that Decode can fit. */
export function useTallPlotHeight(
  minHeight: number,
  maxHeight: number,
): number {
  const { height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const availableHeight = Math.round(height - top - bottom) - RESERVED_HEIGHT;
  return clamp(availableHeight, minHeight, maxHeight);
}
