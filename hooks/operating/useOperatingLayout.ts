import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';

import { planLayout } from '@/core/operating/planLayout';
import { useTextMetrics } from '@/hooks/transcript/useTextMetrics';
import { useIsKeyboardVisible } from '@/hooks/useIsKeyboardVisible';
import { fontSizes, spacing, TOUCH_TARGET_SIZE } from '@/theme/tokens';

import { useOperating } from './useOperating';

const ROW_HEIGHT = TOUCH_TARGET_SIZE + spacing.sm;
const MIN_LINE_COUNT = 3;

/** Fits the operating view into the view that receives `handleLayout`. */
export function useOperatingLayout(isEditingField: boolean) {
  const windowHeight = useWindowDimensions().height;
  const [height, setHeight] = useState(windowHeight);
  const { lineHeight } = useTextMetrics(fontSizes.lg);
  // Includes the switch between Transcript and Stations.
  const transcriptHeight = MIN_LINE_COUNT * lineHeight + ROW_HEIGHT;
  const layout = planLayout({
    freeRowCount: (height - transcriptHeight) / ROW_HEIGHT - 1,
    hasContact: useOperating((state) => state.contact !== null),
    hasLoggedContact: useOperating((state) => state.lastLogged !== null),
    isEditingField,
    isKeyboardVisible: useIsKeyboardVisible(),
  });
  return {
    layout,
    handleLayout: (event: LayoutChangeEvent) =>
      setHeight(event.nativeEvent.layout.height),
  };
}
