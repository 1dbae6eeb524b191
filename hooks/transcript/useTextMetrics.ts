import { useMemo } from 'react';
import { useWindowDimensions, type TextStyle } from 'react-native';

import { fonts } from '@/theme/tokens';

/** Advance of every Space Mono glyph, in ems. */
const CHARACTER_WIDTH_EM = 0.612;
/** Leaves room for underlines, and for a thumb between two lines. */
const LINE_HEIGHT_EM = 1.7;

export interface TextMetrics {
  textStyle: TextStyle;
  /** Both are in points on the screen, after the system's text scale. */
  characterWidth: number;
  lineHeight: number;
}

export function useTextMetrics(fontSize: number): TextMetrics {
  const { fontScale } = useWindowDimensions();
  return useMemo(() => {
    const lineHeight = Math.round(fontSize * LINE_HEIGHT_EM);
    return {
      textStyle: { fontFamily: fonts.mono, fontSize, lineHeight },
      characterWidth: fontSize * CHARACTER_WIDTH_EM * fontScale,
      lineHeight: lineHeight * fontScale,
    };
  }, [fontSize, fontScale]);
}
