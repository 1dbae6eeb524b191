import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';

import { useMinTranscriptHeight } from '@/hooks/decode/useMinTranscriptHeight';
import { useIsKeyboardVisible } from '@/hooks/useIsKeyboardVisible';
import { spacing, TOUCH_TARGET_SIZE } from '@/theme/tokens';

import { planLayout } from './planLayout';
import { useOperating } from './useOperating';

const COMPOSE_LINE_HEIGHT = TOUCH_TARGET_SIZE + spacing.sm;

/** Fits the operating view into the view that receives `handleLayout`. */
export function useOperatingLayout(isEditingField: boolean) {
  const windowHeight = useWindowDimensions().height;
  const [height, setHeight] = useState(windowHeight);
  const layout = planLayout({
    freeHeight: height - useMinTranscriptHeight() - COMPOSE_LINE_HEIGHT,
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
